import { linearFit } from '@/core/signal/leastSquares';
import { statsOf, stepsOf } from '@/core/signal/stats';
import type { TimeSpan } from '../../kit/recordings/store/rows';
import {
  distanceBetween,
  hasPlace,
  loadBetween,
  LONGEST_STEP_S,
  pairsOf,
  RADIANS,
  thinned,
  travelBetween,
  turnBetween,
  type TrackFix,
} from '../gps/track';
import type { Tuning } from './speedFit';

/** In m/s, as an RMS. */
const LARGEST_DIFFERENCE = 0.7;
const LOOK_BACK_S = 120;
/** A good speed may lag the positions by `lagS`, and their noise may add `noiseM`. */
const SLOW_READING = {
  stepS: 0.9,
  fromSpeed: 5,
  share: 0.03,
  lagS: 0.5,
  noiseM: 8,
};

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
  const { stepS, fromSpeed, share, lagS, noiseM } = SLOW_READING;
  const lately = track.filter(({ t }) => t > untilS - LOOK_BACK_S && t <= untilS);
  let [excessM, travelM, gained] = [0, 0, 0];
  for (const [from, to] of pairsOf(thinned(lately, stepS))) {
    if (Math.min(from.speed, to.speed) < fromSpeed || to.t - from.t > LONGEST_STEP_S) continue;
    travelM += travelBetween(from, to);
    excessM += excessBetween(from, to);
    gained += to.speed - from.speed;
  }
  return excessM > noiseM + share * travelM + lagS * Math.abs(gained);
}

export const fitsWell = ({ usesAccelerometer, noise, wander }: Tuning): boolean =>
  usesAccelerometer && noise < 0.2 && wander < 1;

/** A receiver may claim more accuracy than it has, so the accelerometer or its own positions must bear out its speeds. */
export function isBorneOut(fixes: readonly TrackFix[], tuning: Tuning): boolean {
  const { noise, usesAccelerometer } = tuning;
  if (fitsWell(tuning)) return true;
  if (usesAccelerometer && noise > 0.4) return false;
  const steps = pairsOf(fixes.filter(hasPlace));
  if (steps.length === 0) return usesAccelerometer;
  const differences = steps.map(([from, to]) => excessBetween(from, to) / (to.t - from.t));
  // A speed that only lags the positions differs in step with the acceleration.
  const pushes = steps.map(([from, to]) => loadBetween(from, to).ahead);
  const [lag = 0] = linearFit([pushes], differences);
  return (
    statsOf(differences.map((each, step) => each - lag * (pushes[step] ?? 0))).rms <
    LARGEST_DIFFERENCE
  );
}
