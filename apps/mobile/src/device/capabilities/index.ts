import {
  Accelerometer,
  Barometer,
  Gyroscope,
  LightSensor,
  Magnetometer,
  Pedometer,
} from 'expo-sensors';
import { Platform } from 'react-native';
import { hardware } from '../hardware';
import type { CapabilityProbes } from './types';

export const probes: CapabilityProbes = {
  accelerometer: () => Accelerometer.isAvailableAsync(),
  gyroscope: () => Gyroscope.isAvailableAsync(),
  magnetometer: () => Magnetometer.isAvailableAsync(),
  light: () => Platform.OS === 'android' && LightSensor.isAvailableAsync(),
  barometer: () => Barometer.isAvailableAsync(),
  thermometer: () => hardware().features().thermometer,
  hygrometer: () => hardware().features().hygrometer,
  stepCounter: () => Pedometer.isAvailableAsync(),
  location: () => hardware().features().location,
  camera: () => hardware().features().camera,
  cameraExposure: () => hardware().features().camera,
  microphone: () => hardware().features().microphone,
  torch: () => hardware().features().torch,
  infrared: () => hardware().features().infrared,
  screenRecording: () => true,
  speechSynthesis: () => true,
};
