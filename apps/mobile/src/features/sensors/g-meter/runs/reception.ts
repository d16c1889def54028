import { statsOf, stepsOf } from '@/core/signal/stats';
import type { TimeSpan } from '../../kit/recordings/store/rows';
import {
  distanceBetween,
  LONGEST_STEP_S,
  pairsOf,
  thinned,
  travelBetween,
  type TrackFix,
} from '../gps/track';
import type { Tuning } from './speedFit';

const LOOK_BACK_S = 120;
/** A good speed may lag the positions by `lagS`, and their noise may add `noiseM`. */
const SLOW_READING = {
  stepS: 0.9,
  fromSpeed: 5,
  share: 0.03,
  lagS: 0.5,
  noiseM: 8,
};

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
    excessM += distanceBetween(from, to) - travelBetween(from, to);
    gained += to.speed - from.speed;
  }
  return excessM > noiseM + share * travelM + lagS * Math.abs(gained);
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
    ([from, to]) => (distanceBetween(from, to) - travelBetween(from, to)) / (to.t - from.t),
  );
  // In m/s, and NaN for a recording without positions.
  const { rms } = statsOf(differences);
  if (!usesAccelerometer || noise > 0.4) return rms < 0.8;
  return (noise < 0.2 && wander < 1) || !(rms > 1.5);
}
