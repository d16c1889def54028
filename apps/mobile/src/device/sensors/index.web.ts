import { UserError } from '@/core/errors';
import {
  sharedSource,
  type SensorSource,
  type Subscribe,
  type VectorSample,
} from '@/core/signal/source';
import { STANDARD_GRAVITY } from '@/core/units';
import type { Sensors } from './types';
import { createSensor, type GenericSensor } from './web/genericSensor';

/** The highest rates that Chromium allows. */
const MOTION_HZ = 60;
const FIELD_HZ = 10;

const unavailable = (): UserError => new UserError('This browser cannot read that sensor.');

function listen<S>(
  className: string,
  frequency: number,
  toSample: (sensor: GenericSensor, t: number) => S,
): Subscribe<S> {
  return (onSample, onError) => {
    const sensor = createSensor(className, frequency);
    if (!sensor) {
      onError?.(unavailable());
      return () => undefined;
    }
    sensor.onreading = () => onSample(toSample(sensor, sensor.timestamp / 1000));
    sensor.onerror = () => onError?.(unavailable());
    sensor.start();
    return () => sensor.stop();
  };
}

function vectors(className: string, frequency: number, unit = 1): SensorSource<VectorSample> {
  return sharedSource(
    listen(className, frequency, ({ x, y, z }, t) => ({
      t,
      x: x / unit,
      y: y / unit,
      z: z / unit,
    })),
  );
}

const missing: SensorSource = {
  subscribe(_onSample, onError) {
    onError?.(unavailable());
    return () => undefined;
  },
};

const magnetometer = vectors('Magnetometer', FIELD_HZ);

export const sensors: Sensors = {
  accelerometer: vectors('Accelerometer', MOTION_HZ, STANDARD_GRAVITY),
  gyroscope: vectors('Gyroscope', MOTION_HZ),
  magnetometer,
  // Browsers offer only the one.
  rawMagnetometer: magnetometer,
  light: sharedSource(
    listen('AmbientLightSensor', FIELD_HZ, ({ illuminance }, t) => ({ t, value: illuminance })),
    { onChange: true },
  ),
  barometer: missing,
  thermometer: missing,
  hygrometer: missing,
};
