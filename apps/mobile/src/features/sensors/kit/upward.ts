import { VectorLowPass } from '@/core/signal/lowPass';
import { derivedSource, type SensorSource, type VectorSample } from '@/core/signal/source';
import { sensors } from '@/device/sensors';

/** Below the shake of a hand. */
const CORNER_HZ = 1.5;

/** Which way is up, in the phone's axes and in g. */
export const upward: SensorSource<VectorSample> = derivedSource(sensors.accelerometer, () => {
  const filter = new VectorLowPass(CORNER_HZ);
  return (sample) => ({ t: sample.t, ...filter.next(sample.t, sample) });
});
