import * as v from 'valibot';
import { interpolate } from '@/core/signal/interpolate';
import { median, stepsOf } from '@/core/signal/stats';
import type { TimeSpan } from '../../kit/recordings/store/rows';
import type { AccelerationLog } from '../gps/accelerationLog';
import { isSharp, STILL_SPEED, thinned, type TrackFix } from '../gps/track';
import { fitsWell, isBorneOut, isUnbroken, readsSlow } from './reception';
import { slopeOf } from './slope';
import { isBraking, type Goal } from './goal';
import type { SpeedFit } from './speedFit';
import { fitSpeed } from './tuneFit';

export const RunSchema = v.object({
  timeS: v.number(),
  distanceM: v.number(),
  /** The truth is within these about 19 times in 20. */
  uncertaintyS: v.number(),
  uncertaintyM: v.number(),
  /** In m/s. */
  endSpeed: v.number(),
  /** Rise over distance, where it can be told. */
  slope: v.nullable(v.number()),
});

export type Run = v.InferOutput<typeof RunSchema> & { atS: number };

/** The fixes around a run settle the mount and the delay. A live result waits for those after it. */
export const contextOf = ({ from, to }: TimeSpan): TimeSpan => ({ from: from - 15, to: to + 2.5 });

const SHORT_LEAD_S = 2.5;
const MOST_FIXES = 48;
const STEP_S = 0.04;
/** Gentler than this, in m/s², is not yet moving off or no longer stopping. */
const LEAST_PUSH = 0.3;
/** A body that rocks back after a stop feels like up to this share of the braking. */
const REBOUND = 0.3;
/** For what the model leaves out, such as the sensor's own lag. */
const LEAST_SPREAD_S = 0.015;
const WORST_UNCERTAINTY_S = 1;

/** The fitted speed at even steps. */
interface Curve {
  times: number[];
  speeds: number[];
}

function curveOf(fit: SpeedFit, { from, to }: TimeSpan): Curve {
  const times = Array.from({ length: (to - from) / STEP_S }, (_, step) => from + step * STEP_S);
  return { times, speeds: times.map((t) => fit.speedAt(t)) };
}

/** When the curve passes `speed`, between a step and the next. */
function passing({ times, speeds }: Curve, step: number, speed: number): number {
  const [before = NaN, after = NaN] = [speeds[step], speeds[step + 1]];
  return (times[step] ?? NaN) + (STEP_S * (speed - before)) / (after - before);
}

/** Follows a slow speed down to rest: back in time to the first movement, or on to the full stop. */
function restFrom(curve: Curve, slow: number, way: 1 | -1): number {
  const speedAt = (step: number): number => curve.speeds[step] ?? NaN;
  const braking = (speedAt(slow - 5) - speedAt(slow)) / (5 * STEP_S);
  const least = Math.max(LEAST_PUSH, REBOUND * braking);
  const stillFalls = (step: number): boolean =>
    [1, 2, 3].some((steps) => speedAt(step) - speedAt(step + way * steps) > least * steps * STEP_S);
  let step = slow;
  for (; stillFalls(step); step += way) {
    if (speedAt(step + way) <= 0) return passing(curve, Math.min(step, step + way), 0);
  }
  return curve.times[step] ?? NaN;
}

/** The distance from the curve's start to each step. */
function distancesOf({ speeds }: Curve): number[] {
  let distance = 0;
  return speeds.map(
    (speed, step) => (distance += Math.max(0, ((speeds[step - 1] ?? -speed) + speed) / 2) * STEP_S),
  );
}

/** Where a run starts and ends on one fit, near where GPS alone saw it. NaN if it is not there. */
function locate(fit: SpeedFit, goal: Goal, seen: TimeSpan): TimeSpan & { distanceM: number } {
  const { delayS } = fit.tuning;
  const curve = curveOf(fit, { from: seen.from - delayS - 3, to: seen.to - delayS + 1.5 });
  const { times, speeds } = curve;
  const sign = isBraking(goal) ? -1 : 1;
  const isPast = (speed: number, mark: number): boolean =>
    sign * (speed - (mark || STILL_SPEED)) > 0;
  const distances = distancesOf(curve);

  const ready = speeds.findIndex((speed) => !isPast(speed, goal.from));
  const past =
    'to' in goal
      ? speeds.findIndex((speed, step) => step > ready && isPast(speed, goal.to))
      : Infinity;
  const first = speeds.findLastIndex((speed, step) => step < past && !isPast(speed, goal.from));
  const from = goal.from > 0 ? passing(curve, first, goal.from) : restFrom(curve, first, -1);
  const startM = interpolate(times, distances, from);
  if ('distanceM' in goal) {
    return {
      from,
      to: interpolate(distances, times, startM + goal.distanceM),
      distanceM: goal.distanceM,
    };
  }
  const to = goal.to > 0 ? passing(curve, past - 1, goal.to) : restFrom(curve, past - 1, 1);
  return { from, to, distanceM: interpolate(times, distances, to) - startM };
}

/** Standard deviations under one fit. An error in speed moves an end by that error over the acceleration there. */
function spreadsOf(fit: SpeedFit, goal: Goal, { from, to }: TimeSpan): { s: number; m: number } {
  type Terms = [t: number, factor: number][];
  const times = (terms: Terms, by: number): Terms => terms.map(([t, factor]) => [t, factor * by]);
  const pushAt = (t: number): number => (fit.speedAt(t + 0.2) - fit.speedAt(t - 0.2)) / 0.4;
  const atSpeed = (t: number): Terms => [[t, -1 / pushAt(t)]];
  // Rest is found from the bend in the curve, which an error on both sides of it does not move.
  const atRest = (t: number, moving: number): Terms =>
    times(
      [
        [t + moving, -1],
        [t - moving, 1],
      ],
      1 / pushAt(t + moving),
    );
  const PARTS = 8;
  const partS = (to - from) / PARTS;
  const along = Array.from({ length: PARTS }, (_, part): Terms[0] => [
    from + (part + 0.5) * partS,
    partS,
  ]);

  const start = goal.from > 0 ? atSpeed(from) : atRest(from, 0.3);
  if ('distanceM' in goal) {
    return { s: fit.spreadOf([...start, ...times(along, 1 / fit.speedAt(to))]), m: 0 };
  }
  const end = goal.to > 0 ? atSpeed(to) : atRest(to, -0.3);
  return {
    s: fit.spreadOf([...end, ...times(start, -1)]),
    m: fit.spreadOf([...along, ...times(end, goal.to), ...times(start, -goal.from)]),
  };
}

/**
 * Null where reception was too poor for a time. `seen` runs from the last fix before the start to
 * the first after the end.
 */
export function timeRun(
  goal: Goal,
  seen: TimeSpan,
  track: readonly TrackFix[],
  log: AccelerationLog,
): Run | null {
  const { from, to } = contextOf(seen);
  const sharp = track.filter((fix) => fix.t >= from && fix.t <= to && isSharp(fix));
  if (!isUnbroken(sharp, seen) || readsSlow(track, to)) return null;
  const fitFrom = (fromS: number): ReturnType<typeof fitSpeed> & { fixes: TrackFix[] } => {
    const fixes = thinned(
      sharp.filter(({ t }) => t >= fromS),
      (to - fromS) / MOST_FIXES,
    );
    return { fixes, ...fitSpeed(fixes, log, isBraking(goal) ? seen.from : seen.to) };
  };
  const whole = fitFrom(from);
  // The phone may have gone into its mount only just before a standing start.
  const { fixes, best, rivals } =
    goal.from > 0 || fitsWell(whole.best.tuning) ? whole : fitFrom(seen.from - SHORT_LEAD_S);
  if (!isBorneOut(sharp, best.tuning)) return null;
  const run = locate(best, goal, seen);
  const others = rivals.map((rival) => locate(rival, goal, seen));
  const timeS = run.to - run.from;
  const spreads = spreadsOf(best, goal, run);
  // By GPS alone, each end still lies between two fixes.
  const spreadS = best.tuning.usesAccelerometer
    ? spreads.s
    : Math.min(spreads.s, median(stepsOf(fixes.map(({ t }) => t))) / Math.sqrt(6));
  const uncertaintyS =
    2 *
    Math.hypot(
      spreadS,
      ...others.map((other) => other.to - other.from - timeS || 0),
      LEAST_SPREAD_S,
    );
  if (!(uncertaintyS <= WORST_UNCERTAINTY_S)) return null;
  return {
    atS: run.from,
    timeS,
    distanceM: run.distanceM,
    uncertaintyS,
    uncertaintyM:
      2 * Math.hypot(spreads.m, ...others.map((other) => other.distanceM - run.distanceM || 0)),
    endSpeed: 'to' in goal ? goal.to : best.speedAt(run.to),
    slope: slopeOf(
      run,
      best,
      thinned(
        track.filter(({ t }) => t <= to && log.covers(t - best.tuning.delayS)),
        0.9,
      ),
      log,
    ),
  };
}
