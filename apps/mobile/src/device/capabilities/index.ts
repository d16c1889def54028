import { Platform } from 'react-native';
import { hardware } from '../hardware';
import { loadLate } from '../loadLate';
import type { CapabilityProbes } from './types';

type Sensors = typeof import('expo-sensors');

const sensors = (): Sensors => loadLate(() => require('expo-sensors') as Sensors);

export const probes: CapabilityProbes = {
  accelerometer: () => sensors().Accelerometer.isAvailableAsync(),
  gyroscope: () => sensors().Gyroscope.isAvailableAsync(),
  magnetometer: () => sensors().Magnetometer.isAvailableAsync(),
  light: () => Platform.OS === 'android' && sensors().LightSensor.isAvailableAsync(),
  barometer: () => sensors().Barometer.isAvailableAsync(),
  thermometer: () => hardware().features().thermometer,
  hygrometer: () => hardware().features().hygrometer,
  stepCounter: () => sensors().Pedometer.isAvailableAsync(),
  location: () => hardware().features().location,
  camera: () => hardware().features().camera,
  cameraExposure: () => hardware().features().camera,
  microphone: () => hardware().features().microphone,
  torch: () => hardware().features().torch,
  infrared: () => hardware().features().infrared,
  screenRecording: () => true,
  speechSynthesis: () => true,
};
