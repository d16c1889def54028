import type { CapabilityProbes } from './types';

interface GenericSensor {
  onactivate: (() => void) | null;
  onerror: ((event: { error: DOMException }) => void) | null;
  start(): void;
  stop(): void;
}

/** A browser has the class whether or not the sensor exists: only starting it tells. */
function hasSensor(className: string): Promise<boolean> | false {
  const Sensor = (window as unknown as Record<string, (new () => GenericSensor) | undefined>)[
    className
  ];
  if (!Sensor) return false;
  const sensor = new Sensor();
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
  microphone: () => hasInput('audioinput'),
  torch: never,
  infrared: never,
  screenRecording: () => 'getDisplayMedia' in navigator.mediaDevices,
  speechSynthesis: () => 'speechSynthesis' in window,
};
