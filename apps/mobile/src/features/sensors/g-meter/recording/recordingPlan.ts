import type { VectorSample } from '@/core/signal/source';
import { sensors } from '@/device/sensors';
import type { RecordingPlan } from '../../kit/recordings/store/running';
import { storedAxes, type AxisCorrection } from '../calibration/correction';
import type { Levelled } from '../mount/mount';
import { gRecordings, notesOf } from './recordingKind';

export function recordingPlan(
  correction: AxisCorrection,
  mount: Levelled | null,
): RecordingPlan<VectorSample> {
  const range = sensors.accelerometer.range?.() ?? null;
  return {
    format: gRecordings,
    source: sensors.accelerometer,
    values: (raw) => storedAxes(raw, correction, range),
    notes: notesOf({ mount, range }),
  };
}
