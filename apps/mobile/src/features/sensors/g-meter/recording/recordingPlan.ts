import { derivedSource, type SensorSource, type VectorSample } from '@/core/signal/source';
import type { RecordingPlan } from '../../kit/recordings/store/running';
import { storedAxes, type AxisCorrection } from '../calibration/correction';
import { fixValues, type TrackFix } from '../gps/track';
import type { StartLine } from '../laps/startLine';
import type { Levelled } from '../mount/mount';
import { withCircumstances } from './circumstances';
import { gRecordings } from './recordingKind';

export interface RecordedSetup {
  mount?: Levelled | null;
  fixes?: SensorSource<TrackFix>;
  line?: StartLine | null;
}

export function recordingPlan(
  source: SensorSource<VectorSample>,
  correction: AxisCorrection,
  { mount, fixes, line = null }: RecordedSetup,
): RecordingPlan<VectorSample> {
  const range = source.range?.() ?? null;
  return {
    format: gRecordings,
    source,
    values: (raw) => storedAxes(raw, correction, range),
    fixes: fixes && derivedSource(fixes, () => (fix) => ({ t: fix.t, values: fixValues(fix) })),
    notes: withCircumstances({}, { mounts: mount ? [{ ...mount, fromS: 0 }] : [], range, line }),
  };
}
