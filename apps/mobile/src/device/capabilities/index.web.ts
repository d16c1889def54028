import { createSensor } from '../sensors/web/genericSensor';
import type { CapabilityProbes } from './types';

/** A browser has the class whether or not the sensor exists: only starting it tells. */
function hasSensor(className: string): Promise<boolean> | false {
  const sensor = createSensor(className);
  if (!sensor) return false;
  return new Promise<boolean>((resolve) => {
    sensor.onactivate = () => resolve(true);
    sensor.onerror = () => resolve(false);
    sensor.start();
  }).finally(() => sensor.stop());
}

async function hasInput(kind: MediaDeviceKind): Promise<boolean> {
  return (await navigator.mediaDevices.enumerateDevices()).some((device) => device.kind === kind);
}

const never = (): boolean => false;

export const probes: CapabilityProbes = {
  accelerometer: () => hasSensor('Accelerometer'),
  gyroscope: () => hasSensor('Gyroscope'),
  magnetometer: () => hasSensor('Magnetometer'),
  light: () => hasSensor('AmbientLightSensor'),
  barometer: never,
  thermometer: never,
  hygrometer: never,
  stepCounter: never,
  location: () => 'geolocation' in navigator,
  camera: () => hasInput('videoinput'),
  cameraExposure: never,
  microphone: () => hasInput('audioinput'),
  torch: never,
  infrared: never,
  screenRecording: () => 'getDisplayMedia' in navigator.mediaDevices,
  speechSynthesis: () => 'speechSynthesis' in window,
};
