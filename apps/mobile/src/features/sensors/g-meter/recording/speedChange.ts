import { statsOf } from '@/core/signal/stats';
import { magnitude, type Vector } from '@/core/signal/vector';
import { STANDARD_GRAVITY } from '@/core/units';
import type { Envelope, TraceValue } from '../../kit/recordings/store/envelope';
import type { TimeSpan } from '../../kit/recordings/store/rows';
import { LONGEST_STEP_S, type TrackFix } from '../gps/track';
import { totalAt } from './traces';

/** In m/s from the start of a range: the change by its end, and the largest on the way. */
export interface SpeedChange {
  change: number;
  largest: number;
}

/** A second whose mean is this close to the level at rest, in g, is at a constant speed too. */
const NEAR_REST = 0.004;
const AROUND_S = 10;
const MOST_BLOCKS = 60;
/** Over a longer range, hills mislead the accelerometer by more than a late fix does GPS. */
const LONGEST_INTEGRAL_S = 15;
/** What level pushes may add to the total: in g, or as a share of the change of speed. */
const HARMLESS_EXCESS = { g: 0.002, share: 0.05 };

/** An error of 0.001 g is 0.3 m/s after half a minute, so all the quiet seconds nearby refine the level. */
function restLevel(overview: Envelope, { from, to }: TimeSpan, roughly: number): number {
  const blockS = Math.max(1, (to - from + 2 * AROUND_S) / MOST_BLOCKS);
  const quiet = [roughly];
  for (let t = from - AROUND_S; t < to + AROUND_S; t += blockS) {
    const { mean } = overview.figuresOf({ from: t, to: t + blockS });
    if (Math.abs(mean - roughly) < NEAR_REST) quiet.push(mean);
  }
  return statsOf(quiet).mean;
}

/** Counts from what the trace reads at rest, so a sensor that reads high does not seem to speed up. */
export function speedChangeIn(
  { envelope, overview, range }: { envelope: Envelope; overview: Envelope; range: TimeSpan },
  atRest: number,
): SpeedChange {
  const { sums, weights, sliceS } = envelope;
  const level = restLevel(overview, range, atRest);
  const [first, end] = envelope.slicesOf(range);
  let [change, largest] = [0, 0];
  for (let slice = first; slice < end; slice++) {
    change +=
      ((sums[slice] as number) - level * (weights[slice] as number)) * sliceS * STANDARD_GRAVITY;
    if (change * change > largest * largest) largest = change;
  }
  return { change, largest };
}

/** For a long range that the fixes cover. */
export function changeByGps(
  track: readonly TrackFix[],
  { from, to }: TimeSpan,
): SpeedChange | undefined {
  let first: TrackFix | undefined;
  let [coveredS, change, largest] = [0, 0, 0];
  for (const fix of track) {
    if (fix.t > to) break;
    if (!(fix.t >= from && fix.speed >= 0)) continue;
    first ??= fix;
    coveredS = fix.t - first.t;
    change = fix.speed - first.speed;
    if (change * change > largest * largest) largest = change;
  }
  const isCovered = coveredS >= Math.max(LONGEST_INTEGRAL_S, to - from - LONGEST_STEP_S);
  return isCovered ? { change, largest } : undefined;
}

/** What a level push adds to the total. A tilted phone adds nothing, since its total stays as at rest. */
export function levelExcess(rest: Vector): TraceValue {
  const { x, y, z } = rest;
  const restG = magnitude(rest);
  return (rows, row) => {
    const along =
      (rows[row + 1] as number) * x + (rows[row + 2] as number) * y + (rows[row + 3] as number) * z;
    const upward = along / restG - restG;
    const total = totalAt(rows, row) - restG;
    return total > -upward ? total - upward : 0;
  };
}

/** Whether the total's integral is an upward speed, given the outline of `levelExcess`. */
export function isUpward({ largest }: SpeedChange, excess: Envelope, range: TimeSpan): boolean {
  const { mean } = excess.figuresOf(range);
  const added = mean * STANDARD_GRAVITY * (range.to - range.from);
  return !(mean > HARMLESS_EXCESS.g && added > HARMLESS_EXCESS.share * Math.abs(largest));
}
