import micMode from '@/features/audio/mic-mode/descriptor';
import morse from '@/features/audio/morse/descriptor';
import musicPlayer from '@/features/audio/music-player/descriptor';
import recorder from '@/features/audio/recorder/descriptor';
import speechToText from '@/features/audio/speech-to-text/descriptor';
import textToSpeech from '@/features/audio/text-to-speech/descriptor';
import toneGenerator from '@/features/audio/tone-generator/descriptor';
import blankCam from '@/features/camera/blank-cam/descriptor';
import codeScanner from '@/features/camera/code-scanner/descriptor';
import colorDetector from '@/features/camera/color-detector/descriptor';
import distance from '@/features/camera/distance/descriptor';
import documentScanner from '@/features/camera/document-scanner/descriptor';
import frontFlashCam from '@/features/camera/front-flash-cam/descriptor';
import heartRate from '@/features/camera/heart-rate/descriptor';
import height from '@/features/camera/height/descriptor';
import magnifier from '@/features/camera/magnifier/descriptor';
import motionCam from '@/features/camera/motion-cam/descriptor';
import nightCam from '@/features/camera/night-cam/descriptor';
import textRecognition from '@/features/camera/text-recognition/descriptor';
import torch from '@/features/camera/torch/descriptor';
import cctv from '@/features/connect/cctv/descriptor';
import controlDevice from '@/features/connect/control-device/descriptor';
import fileTransfer from '@/features/connect/file-transfer/descriptor';
import internetSpeed from '@/features/connect/internet-speed/descriptor';
import irRemote from '@/features/connect/ir-remote/descriptor';
import musicGroup from '@/features/connect/music-group/descriptor';
import walkieTalkie from '@/features/connect/walkie-talkie/descriptor';
import wifiCall from '@/features/connect/wifi-call/descriptor';
import codeGenerator from '@/features/create/code-generator/descriptor';
import paint from '@/features/create/paint/descriptor';
import screenRecorder from '@/features/create/screen-recorder/descriptor';
import scribbler from '@/features/create/scribbler/descriptor';
import stopMotion from '@/features/create/stop-motion/descriptor';
import billing from '@/features/office/billing/descriptor';
import bmi from '@/features/office/bmi/descriptor';
import daysCounter from '@/features/office/days-counter/descriptor';
import notes from '@/features/office/notes/descriptor';
import reminders from '@/features/office/reminders/descriptor';
import speedCalculator from '@/features/office/speed-calculator/descriptor';
import unitConverter from '@/features/office/unit-converter/descriptor';
import vault from '@/features/office/vault/descriptor';
import altitude from '@/features/sensors/altitude/descriptor';
import compass from '@/features/sensors/compass/descriptor';
import emfDetector from '@/features/sensors/emf-detector/descriptor';
import gMeter from '@/features/sensors/g-meter/descriptor';
import humidity from '@/features/sensors/humidity/descriptor';
import leveler from '@/features/sensors/leveler/descriptor';
import lightMeter from '@/features/sensors/light-meter/descriptor';
import metalDetector from '@/features/sensors/metal-detector/descriptor';
import myLocation from '@/features/sensors/my-location/descriptor';
import pendulum from '@/features/sensors/pendulum/descriptor';
import pressure from '@/features/sensors/pressure/descriptor';
import rpmMeter from '@/features/sensors/rpm-meter/descriptor';
import ruler from '@/features/sensors/ruler/descriptor';
import soundLevel from '@/features/sensors/sound-level/descriptor';
import speedometer from '@/features/sensors/speedometer/descriptor';
import steps from '@/features/sensors/steps/descriptor';
import temperature from '@/features/sensors/temperature/descriptor';
import vibrometer from '@/features/sensors/vibrometer/descriptor';
import type { ToolDescriptor } from '@/runtime/descriptor';

/** Every tool, in the order that Home shows them. */
export const tools: ToolDescriptor[] = [
  fileTransfer,
  musicGroup,
  cctv,
  controlDevice,
  walkieTalkie,
  wifiCall,
  internetSpeed,
  irRemote,
  gMeter,
  lightMeter,
  compass,
  leveler,
  pendulum,
  speedometer,
  altitude,
  myLocation,
  temperature,
  humidity,
  pressure,
  soundLevel,
  vibrometer,
  rpmMeter,
  emfDetector,
  metalDetector,
  steps,
  ruler,
  torch,
  codeScanner,
  textRecognition,
  documentScanner,
  colorDetector,
  magnifier,
  motionCam,
  nightCam,
  frontFlashCam,
  blankCam,
  heartRate,
  height,
  distance,
  scribbler,
  paint,
  stopMotion,
  codeGenerator,
  screenRecorder,
  recorder,
  musicPlayer,
  micMode,
  toneGenerator,
  textToSpeech,
  speechToText,
  morse,
  notes,
  reminders,
  billing,
  vault,
  daysCounter,
  unitConverter,
  bmi,
  speedCalculator,
];

export function toolById(id: string): ToolDescriptor | undefined {
  return tools.find((tool) => tool.id === id);
}
