import { sleep } from '@/core/async';
import type { ScalarSample, SensorSource, VectorSample } from '@/core/signal/source';
import { sensors } from '@/device/sensors';
import type { Sensors } from '@/device/sensors/types';
import type { Defer } from '../runChecks';

export type CheckedSensor = Exclude<keyof Sensors, 'rawMagnetometer'>;
type Sample = ScalarSample | VectorSample;

const LISTEN_MS = 2000;

const sizeOf = (sample: Sample): number =>
  'value' in sample ? sample.value : Math.hypot(sample.x, sample.y, sample.z);

export async function checkSensor(name: CheckedSensor, defer: Defer): Promise<string> {
  // On iOS the calibrated one stays silent until the phone has been turned about.
  const source: SensorSource<Sample> = sensors[name === 'magnetometer' ? 'rawMagnetometer' : name];
  const samples: Sample[] = [];
  const wanted = source.onChange ? 1 : 2;
  await new Promise<void>((resolve, reject) =>
    defer(source.subscribe((sample) => samples.push(sample) >= wanted && resolve(), reject)),
  );
  if (!source.onChange) await sleep(LISTEN_MS);

  const mean = samples.reduce((sum, sample) => sum + sizeOf(sample), 0) / samples.length;
  if (!Number.isFinite(mean)) throw new Error('Its readings are not numbers.');
  if (name === 'accelerometer' && Math.abs(mean - 1) > 0.5)
    throw new Error(`It reads ${mean.toFixed(2)} g, and a phone at rest feels 1 g.`);
  if (source.onChange) return 'Reports on change';
  const seconds = (samples.at(-1)?.t ?? NaN) - (samples[0]?.t ?? NaN);
  return `${Math.round((samples.length - 1) / seconds)} Hz`;
}
