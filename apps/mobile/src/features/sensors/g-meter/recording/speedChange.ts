import { statsOf } from '@/core/signal/stats';
import { STANDARD_GRAVITY } from '@/core/units';
import type { Envelope } from '../../kit/recordings/store/envelope';
import type { TimeSpan } from '../../kit/recordings/store/rows';

/** In m/s from the start of a range: the change by its end, and the largest on the way. */
export interface SpeedChange {
  change: number;
  largest: number;
}

/** A second whose mean is this close to the level at rest, in g, is at a constant speed too. */
const NEAR_REST = 0.004;
const AROUND_S = 10;
const MOST_BLOCKS = 60;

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
