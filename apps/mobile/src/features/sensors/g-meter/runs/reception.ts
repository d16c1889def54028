import { statsOf, stepsOf } from '@/core/signal/stats';
import type { TimeSpan } from '../../kit/recordings/store/rows';
import { distanceBetween, LONGEST_STEP_S, pairsOf, type TrackFix } from '../gps/track';
import type { Tuning } from './speedFit';

/** Whether sharp fixes run from one end of a span to the other. */
export function isUnbroken(sharp: readonly TrackFix[], { from, to }: TimeSpan): boolean {
  const times = sharp.map(({ t }) => t).filter((t) => t >= from && t <= to);
  return (
    times[0] === from &&
    times.at(-1) === to &&
    stepsOf(times).every((step) => step <= LONGEST_STEP_S)
  );
}

/**
 * A receiver may claim more accuracy than it has. The less the accelerometer bears out its speeds,
 * the closer they must be to those that its own positions give.
 */
export function agreesWithPositions(
  fixes: readonly TrackFix[],
  { noise, wander, usesAccelerometer }: Tuning,
): boolean {
  const differences = pairsOf(fixes).map(
    ([from, to]) => distanceBetween(from, to) / (to.t - from.t) - (from.speed + to.speed) / 2,
  );
  // In m/s, and NaN for a recording without positions.
  const { rms } = statsOf(differences);
  if (!usesAccelerometer || noise > 0.4) return rms < 0.8;
  return (noise < 0.2 && wander < 1) || !(rms > 1.5);
}
