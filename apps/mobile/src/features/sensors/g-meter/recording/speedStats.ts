import type { Stat } from '@/ui/display/Reading';
import type { TimeSpan } from '../../kit/recordings/store/rows';
import type { SelectedRange } from '../../kit/recordings/view/ChartPanel';
import type { Analysis } from '../events/events';
import { formatRoad } from '../gps/roadUnits';
import { LONGEST_STEP_S, type TrackFix } from '../gps/track';
import { speedChangeIn, type SpeedChange } from './speedChange';

/** Over a longer range, hills mislead the accelerometer by more than a late fix does GPS. */
const LONGEST_INTEGRAL_S = 15;

function changeByGps(track: readonly TrackFix[], { from, to }: TimeSpan): SpeedChange | undefined {
  const fixes = track.filter(({ t, speed }) => t >= from && t <= to && speed >= 0);
  const [first, last] = [fixes[0], fixes.at(-1)];
  if (
    !first ||
    !last ||
    last.t - first.t < Math.max(LONGEST_INTEGRAL_S, to - from - LONGEST_STEP_S)
  )
    return undefined;
  const largest = fixes.reduce(
    (most, { speed }) =>
      Math.abs(speed - first.speed) > Math.abs(most) ? speed - first.speed : most,
    0,
  );
  return { change: last.speed - first.speed, largest };
}

const statsOf = (unit: 'speed' | 'slow', { change, largest }: SpeedChange): Stat[] => [
  { label: 'Change of speed', value: formatRoad(unit, change) },
  { label: 'Largest on the way', value: formatRoad(unit, largest) },
];

/** None where the trace's integral is no speed, or its level at rest is unknown. */
export function speedStats(
  selected: SelectedRange,
  { rest, drive }: Analysis,
  track: readonly TrackFix[] = [],
): Stat[] {
  const { trace, range } = selected;
  if (trace.label === 'Forward')
    return statsOf('speed', changeByGps(track, range) ?? speedChangeIn(selected, 0));
  if (drive || !rest || trace.unit) return [];
  const atRest = trace.value(Float64Array.of(range.from, rest.x, rest.y, rest.z), 0);
  return statsOf('slow', speedChangeIn(selected, atRest));
}
