import { linearFit, sumOfProducts } from '@/core/signal/leastSquares';
import { statsOf } from '@/core/signal/stats';
import {
  across,
  degreesBetween,
  direction,
  magnitude,
  ZERO,
  type Vector,
} from '@/core/signal/vector';
import type { AccelerationLog } from '../gps/accelerationLog';
import {
  isSharp,
  loadBetween,
  LONGEST_STEP_S,
  pairsOf,
  STILL_SPEED,
  thinned,
  type TrackFix,
} from '../gps/track';
import { couldBeRest, levelledBy, type Levelled, type Mount } from './mount';

const DELAYS_S = [0, 0.3, 0.6, 0.9];
const STOP_DEGREES = 8;
const MOST_STEPS = 240;
/** The squares of the changes of speed, in g², must add up to about one launch. */
const LEAST_CHANGE = 0.05;
/** The accelerometer should feel about as much as GPS shows. */
const GAIN = { least: 0.6, most: 1.5 };
/** Holds the sideways axis at zero on a drive with no turn. */
const SIDEWAYS_DOUBT = 0.01;

/** The accelerometer as a reading at rest, plus a direction for each of GPS's two loads. */
function fitWithDelay(
  steps: [TrackFix, TrackFix][],
  log: AccelerationLog,
  delayS: number,
): { rest: Vector; forward: Vector; misfit: number } {
  const loads = steps.map(([from, to]) => loadBetween(from, to));
  const felt = steps.map(([from, to]) => log.meanBetween(from.t - delayS, to.t - delayS));
  const columns = [
    [...loads.map(() => 1), 0],
    [...loads.map(({ ahead }) => ahead), 0],
    [...loads.map(({ right }) => right), SIDEWAYS_DOUBT],
  ];
  const fit = { rest: { ...ZERO }, forward: { ...ZERO }, misfit: 0 };
  for (const axis of ['x', 'y', 'z'] as const) {
    const values = [...felt.map((mean) => mean[axis]), 0];
    const terms = linearFit(columns, values);
    [fit.rest[axis] = 0, fit.forward[axis] = 0] = terms;
    fit.misfit +=
      sumOfProducts(values, values) -
      sumOfProducts(
        terms,
        columns.map((column) => sumOfProducts(column, values)),
      );
  }
  return fit;
}

/**
 * The mount that makes the accelerometer agree with GPS's changes of speed and bearing. A known
 * level is kept. Null if the speed changed too little, or the two do not agree.
 */
export function mountFromGps(
  track: readonly TrackFix[],
  log: AccelerationLog,
  level?: Levelled,
): Mount | null {
  const steps = pairsOf(thinned(track, 0.9).filter((fix) => fix.speed >= 0 && isSharp(fix)))
    .filter(([from, to]) => to.t - from.t <= LONGEST_STEP_S)
    .filter((_, index, { length }) => index % Math.ceil(length / MOST_STEPS) === 0);
  const { spread } = statsOf(steps.map(([from, to]) => loadBetween(from, to).ahead));
  if (!(spread ** 2 * steps.length > LEAST_CHANGE)) return null;

  const fit = DELAYS_S.map((delayS) => fitWithDelay(steps, log, delayS)).reduce((best, each) =>
    each.misfit < best.misfit ? each : best,
  );
  const stops = steps.filter((ends) => ends.every(({ speed }) => speed < STILL_SPEED));
  // A car that slides or leans far gives a level which none of its stops bears out.
  const agrees = ([from, to]: [TrackFix, TrackFix]): boolean =>
    degreesBetween(log.meanBetween(from.t, to.t), fit.rest) < STOP_DEGREES;
  if (!level && !(couldBeRest(fit.rest) && (stops.length === 0 || stops.some(agrees)))) return null;
  const { up, restG } = level ?? levelledBy(fit.rest);
  const push = across(fit.forward, up);
  const forward = magnitude(push) > GAIN.least && magnitude(push) < GAIN.most && direction(push);
  return forward ? { up, restG, forward } : null;
}
