import { VectorLowPass } from '@/core/signal/lowPass';
import { derivedSource, type SensorSource, type VectorSample } from '@/core/signal/source';
import { subtract, ZERO } from '@/core/signal/vector';
import { magneticField } from '@/core/units';
import { sensors } from '@/device/sensors';
import { calibrations } from '../calibration.records';
import type { UnitTable } from '../shownUnit';

/** The key of the one calibration that the magnetic tools share. */
export const MAGNETOMETER = 'magnetometer';

export const FIELD_UNITS: UnitTable = [
  { ...magneticField.microtesla, digits: 1 },
  { ...magneticField.milligauss, digits: 0 },
];

const CORNER_HZ = 2;

/** The field around the phone in µT, smoothed: by the user's calibration, or else the system's. */
export const ambientField: SensorSource<VectorSample> = {
  subscribe(...subscriber) {
    const bias = calibrations.peek(MAGNETOMETER)?.bias;
    const filter = new VectorLowPass(CORNER_HZ);
    return derivedSource(bias ? sensors.rawMagnetometer : sensors.magnetometer, () => (sample) => ({
      t: sample.t,
      ...filter.next(sample.t, subtract(sample, bias ?? ZERO)),
    })).subscribe(...subscriber);
  },
};
