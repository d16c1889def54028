import { magnitude } from '@/core/signal/vector';
import { STANDARD_GRAVITY } from '@/core/units';
import type { TimeSpan } from '../../kit/recordings/store/rows';
import type { AccelerationLog } from '../gps/accelerationLog';
import { isStill, loadBetween, pairsOf, travelBetween, type TrackFix } from '../gps/track';
import type { SpeedFit } from './speedFit';

/** No road is steeper, so more means a jump in altitude or a phone that moved. */
const STEEPEST = 0.3;
/** Altitudes drift by a metre during a run, and loads by 0.002 g, so less than this tells no slope. */
const LEAST = { distanceM: 40, g: 0.08 };

const sumOf = (values: number[]): number => values.reduce((sum, value) => sum + value, 0);

/**
 * Rise over distance, from the fixes' altitudes. Where they have none, or one that never changes,
 * and on a short run, it comes from the size of the mean load: uphill, gravity adds to the push.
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
  const distanceM = sumOf(steps.map(([a, b]) => travelBetween(a, b)));
  const byAltitude = distanceM < LEAST.distanceM ? NaN : sumOf(rises) / distanceM;

  const [stopped, stillStopped] =
    pairsOf(fixes)
      .filter((pair) => pair.every(isStill))
      .slice(-2)[0] ?? [];
  const restG =
    stopped && stillStopped
      ? magnitude(log.meanBetween(stopped.t - delayS, stillStopped.t - delayS))
      : NaN;
  const ahead = (fit.speedAt(to) - fit.speedAt(from)) / (to - from) / STANDARD_GRAVITY;
  const right = sumOf(steps.map(([a, b]) => loadBetween(a, b).right * (b.t - a.t))) / (to - from);
  const felt = magnitude(log.meanBetween(from, to)) / restG;
  const byLoad = (felt ** 2 - 1 - ahead ** 2 - right ** 2) / (2 * ahead);

  const hasAltitudes = rises.some(Boolean) && !Number.isNaN(byAltitude);
  const hasLoad = usesAccelerometer && restG > 0 && Math.abs(ahead) > LEAST.g;
  const slope = hasLoad && !hasAltitudes ? byLoad : byAltitude;
  return Math.abs(slope) < STEEPEST ? slope : null;
}
