import {
  Accelerometer,
  Barometer,
  Gyroscope,
  LightSensor,
  Magnetometer,
  MagnetometerUncalibrated,
} from 'expo-sensors';
import { Platform } from 'react-native';
import {
  sharedSource,
  type ScalarSample,
  type SensorSource,
  type Subscribe,
  type VectorSample,
} from '@/core/signal/source';
import type { Vector } from '@/core/signal/vector';
import { STANDARD_GRAVITY } from '@/core/units';
import { hardware } from '../hardware';
import type { RangedSensor } from '../hardware/types';
import type { Sensors } from './types';

interface ExpoSensor<E> {
  addListener: (listener: (event: E) => void) => { remove: () => void };
  setUpdateInterval: (interval: number) => void;
}

type VectorEvent = Vector & { timestamp: number };

const ios = Platform.OS === 'ios';

/**
 * Android drops a sample unless the wall clock has moved on by more than the interval. Even 0
 * would lose the end of a burst, and everything after the clock is set back.
 */
const KEEP_EVERY_SAMPLE = -0x7fffffff;
/** iOS rounds this up to the hardware's shortest interval. */
const FASTEST_MS = 5;
/** iOS states no range. Without this, a true peak of 2 or 4 g would be taken for the limit. */
const LEAST_IPHONE_RANGE_G = 8;

function listen<E, S>(
  sensor: ExpoSensor<E>,
  toSample: (event: E) => S | null,
  iosInterval = FASTEST_MS,
): Subscribe<S> {
  return (onSample) => {
    sensor.setUpdateInterval(ios ? iosInterval : KEEP_EVERY_SAMPLE);
    const subscription = sensor.addListener((event) => {
      const sample = toSample(event);
      if (sample) onSample(sample);
    });
    return () => subscription.remove();
  };
}

function rangeOf(sensor: RangedSensor, unit = 1): () => number | null {
  return () => {
    const range = hardware().sensorRange(sensor);
    return range ? range / unit : null;
  };
}

const asSent = ({ timestamp, x, y, z }: VectorEvent): VectorSample => ({ t: timestamp, x, y, z });
const negated = ({ timestamp, x, y, z }: VectorEvent): VectorSample => ({
  t: timestamp,
  x: -x,
  y: -y,
  z: -z,
});
/** iOS sends zeros until it has calibrated the magnetometer. */
const onceCalibrated = (event: VectorEvent): VectorSample | null =>
  event.x || event.y || event.z ? asSent(event) : null;

function ambient(sensor: 'temperature' | 'humidity'): SensorSource {
  return sharedSource<ScalarSample>(
    (onSample) => {
      const subscription = hardware().addListener('onSensor', (event) => {
        if (event.sensor === sensor) onSample({ t: event.timestamp, value: event.value });
      });
      hardware().startSensor(sensor);
      return () => {
        subscription.remove();
        hardware().stopSensor(sensor);
      };
    },
    { onChange: true },
  );
}

export const sensors: Sensors = {
  accelerometer: sharedSource(listen(Accelerometer, ios ? negated : asSent), {
    range: ios ? () => LEAST_IPHONE_RANGE_G : rangeOf('accelerometer', STANDARD_GRAVITY),
  }),
  gyroscope: sharedSource(listen(Gyroscope, asSent), { range: rangeOf('gyroscope') }),
  magnetometer: sharedSource(listen(Magnetometer, onceCalibrated), {
    range: rangeOf('magnetometer'),
  }),
  // The Swift of this one sensor takes its interval in seconds.
  rawMagnetometer: sharedSource(listen(MagnetometerUncalibrated, asSent, FASTEST_MS / 1000), {
    range: rangeOf('magnetometer'),
  }),
  light: sharedSource(
    listen(LightSensor, (event) => ({ t: event.timestamp, value: event.illuminance })),
    { onChange: true, range: rangeOf('light') },
  ),
  barometer: sharedSource(
    listen(Barometer, (event) => ({ t: event.timestamp, value: event.pressure })),
  ),
  thermometer: ambient('temperature'),
  hygrometer: ambient('humidity'),
};
