import { clamp } from '@/core/numbers/format';
import { linearFit, sumOfProducts } from '@/core/signal/leastSquares';
import { statsOf, stepsOf } from '@/core/signal/stats';
import type { TimeSpan } from '../../kit/recordings/store/rows';
import {
  distanceBetween,
  hasPlace,
  isStill,
  LONGEST_STEP_S,
  pairsOf,
  RADIANS,
  thinned,
  travelBetween,
  turnBetween,
  type TrackFix,
} from '../gps/track';
import type { Tuning } from './speedFit';

/** In m/s, as an RMS: between speeds and positions, and between speeds and the accelerometer. */
const DIFFERENCE = { usual: 0.5, worst: 0.7 };
const NOISE = { usual: 0.3, worst: 0.4 };
/** Faster fixes are thinned to this, since a short step is mostly the positions' noise. */
const STEP_S = 0.9;
/** How far a good receiver's speeds may lag its positions. */
const LONGEST_LAG_S = 1;
const LOOK_BACK_S = 120;
const SLOW_READING = { fromSpeed: 5, share: 0.03, noiseM: 8 };
/** Pure jitter has a correlation of −0.5 from step to step. */
const JITTER = { fewestSteps: 6, correlation: -0.25 };

/** How much further the positions moved, along an arc, than the speeds say. */
function excessBetween(from: TrackFix, to: TrackFix): number {
  const halfTurn = (turnBetween(from.bearing, to.bearing) * RADIANS) / 2;
  return distanceBetween(from, to) * (halfTurn / Math.sin(halfTurn) || 1) - travelBetween(from, to);
}

/** Whether sharp fixes run from one end of a span to the other. */
export function isUnbroken(sharp: readonly TrackFix[], { from, to }: TimeSpan): boolean {
  const times = sharp.map(({ t }) => t).filter((t) => t >= from && t <= to);
  return (
    times[0] === from &&
    times.at(-1) === to &&
    stepsOf(times).every((step) => step <= LONGEST_STEP_S)
  );
}

/** Whether, up to a time, the positions have lately covered more ground than the speeds allow. */
export function readsSlow(track: readonly TrackFix[], untilS: number): boolean {
  const { fromSpeed, share, noiseM } = SLOW_READING;
  const lately = track.filter(({ t }) => t > untilS - LOOK_BACK_S && t <= untilS);
  let [excessM, travelM, gained] = [0, 0, 0];
  for (const [from, to] of pairsOf(thinned(lately, STEP_S))) {
    if (Math.min(from.speed, to.speed) < fromSpeed || to.t - from.t > LONGEST_STEP_S) continue;
    travelM += travelBetween(from, to);
    excessM += excessBetween(from, to);
    gained += to.speed - from.speed;
  }
  return excessM > noiseM + share * travelM + LONGEST_LAG_S * Math.abs(gained);
}

export const fitsWell = ({ usesAccelerometer, noise, wander }: Tuning): boolean =>
  usesAccelerometer && noise < NOISE.usual && wander < 1;

/** How much faster the positions moved than the speeds say, at each step in motion. */
function differencesOf(fixes: readonly TrackFix[]): number[] {
  // A parked receiver holds its position however poor the reception, so rest shows nothing.
  const steps = pairsOf(thinned(fixes.filter(hasPlace), STEP_S)).filter(
    (pair) => !pair.every(isStill),
  );
  if (steps.every(([from, to]) => distanceBetween(from, to) === 0)) return [];
  const differences = steps.map(([from, to]) => excessBetween(from, to) / (to.t - from.t));
  // A speed that only lags the positions differs in step with the acceleration.
  const pushes = steps.map(([from, to]) => (to.speed - from.speed) / (to.t - from.t));
  const lagS = clamp(linearFit([pushes], differences)[0] || 0, -LONGEST_LAG_S, LONGEST_LAG_S);
  return differences.map((each, step) => each - lagS * (pushes[step] ?? 0));
}

/** Rounded positions or times put one step out and the next one back. Poor reception lasts longer. */
function isJitter(differences: number[]): boolean {
  const carried = sumOfProducts(differences.slice(1), differences);
  return (
    differences.length >= JITTER.fewestSteps &&
    carried < JITTER.correlation * sumOfProducts(differences, differences)
  );
}

/**
 * A receiver may claim more accuracy than it has. So around a run, the accelerometer or the
 * receiver's own positions must bear out its speeds, and neither may contradict them.
 */
export function isBorneOut(around: readonly TrackFix[], tuning: Tuning): boolean {
  if (tuning.usesAccelerometer && tuning.noise > NOISE.worst) return false;
  const differences = differencesOf(around);
  if (differences.length === 0) return tuning.usesAccelerometer;
  const { rms } = statsOf(differences);
  return fitsWell(tuning)
    ? rms < DIFFERENCE.worst || isJitter(differences)
    : rms < DIFFERENCE.usual;
}
