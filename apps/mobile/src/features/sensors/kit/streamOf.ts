import { sharedSource, type SensorSource, type Timed } from '@/core/signal/source';
import type { Calibration } from './calibration.records';

const streams = new WeakMap<object, { calibratedAt?: number; stream: unknown }>();

/**
 * The one stream that the reading, the alert and another phone share. It is new only after a
 * calibration or a failure, which both need the sensor opened again.
 */
export function streamOf<S extends Timed>(
  own: SensorSource<S>,
  calibration: Calibration | null,
): SensorSource<S> {
  const kept = streams.get(own);
  if (kept && kept.calibratedAt === calibration?.at) return kept.stream as SensorSource<S>;
  const stream = sharedSource<S>(
    (onSample, onError) =>
      own.subscribe(onSample, (error) => {
        streams.delete(own);
        onError?.(error);
      }),
    own,
  );
  streams.set(own, { calibratedAt: calibration?.at, stream });
  return stream;
}
