import { formatSigned } from '@/core/numbers/format';
import type { Stat } from '@/ui/display/Reading';
import { formatIn } from '../../kit/shownUnit';
import { formatRoad, roadUnits, unbroken } from '../gps/roadUnits';
import { isBraking, type Goal } from './goal';
import type { Run } from './timeRun';

export type RunFigures = Omit<Run, 'atS'>;

export const formatRunTime = ({ timeS, uncertaintyS }: RunFigures): string =>
  `${timeS.toFixed(2)} ± ${uncertaintyS.toFixed(2)} s`;

/** What the goal leaves to be measured, besides the time. */
export function runFigures(
  goal: Goal,
  { distanceM, uncertaintyM, endSpeed, slope }: RunFigures,
): Stat[] {
  const distance = isBraking(goal)
    ? `${formatIn(roadUnits().distance, distanceM)} ${unbroken(`± ${formatRoad('distance', uncertaintyM)}`)}`
    : formatRoad('distance', distanceM);
  return [
    'to' in goal
      ? { label: 'Distance', value: distance }
      : { label: 'Finish', value: formatRoad('speed', endSpeed) },
    { label: 'Slope', value: slope === null ? 'unknown' : `${formatSigned(slope * 100, 1)}%` },
  ];
}

/** The quickest, or for braking the shortest. */
export function bestRun<R extends RunFigures>(goal: Goal, runs: readonly R[]): R | undefined {
  const measure = isBraking(goal) ? 'distanceM' : 'timeS';
  return [...runs].sort((a, b) => a[measure] - b[measure])[0];
}
