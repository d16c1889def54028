import { magnitude } from '@/core/signal/vector';
import { STANDARD_GRAVITY } from '@/core/units';
import type { TimeSpan } from '../../kit/recordings/store/rows';
import type { AccelerationLog } from '../gps/accelerationLog';
import { loadBetween, pairsOf, STILL_SPEED, travelBetween, type TrackFix } from '../gps/track';
import type { SpeedFit } from './speedFit';

/** No road is steeper, so more means a jump in altitude or a phone that moved. */
const STEEPEST = 0.3;

const sumOf = (values: number[]): number => values.reduce((sum, value) => sum + value, 0);

/**
 * Rise over distance, from the fixes' altitudes. Where they have none, or one that never changes,
 * it comes from the size of the mean load: uphill, gravity adds to the push along the road.
 */
export function slopeOf(
  { from, to }: TimeSpan,
  fit: SpeedFit,
  fixes: readonly TrackFix[],
  log: AccelerationLog,
): number | null {
  const { delayS, usesAccelerometer } = fit.tuning;
  const steps = pairsOf(fixes).filter(([a, b]) => b.t > from + delayS && a.t < to + delayS);
  const rises = steps.map(([a, b]) => b.altitude - a.altitude);
  const byAltitude = sumOf(rises) / sumOf(steps.map(([a, b]) => travelBetween(a, b)));

  const [stopped, stillStopped] =
    pairsOf(fixes)
      .filter((pair) => pair.every(({ speed }) => speed < STILL_SPEED))
      .slice(-2)[0] ?? [];
  const restG =
    stopped && stillStopped
      ? magnitude(log.meanBetween(stopped.t - delayS, stillStopped.t - delayS))
      : NaN;
  const ahead = (fit.speedAt(to) - fit.speedAt(from)) / (to - from) / STANDARD_GRAVITY;
  const right = sumOf(steps.map(([a, b]) => loadBetween(a, b).right * (b.t - a.t))) / (to - from);
  const felt = magnitude(log.meanBetween(from, to)) / restG;
  const byLoad = (felt ** 2 - 1 - ahead ** 2 - right ** 2) / (2 * ahead);

  const slope = rises.some(Boolean) || !usesAccelerometer || !restG ? byAltitude : byLoad;
  return Math.abs(slope) < STEEPEST ? slope : null;
}
