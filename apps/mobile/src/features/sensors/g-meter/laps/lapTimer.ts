import * as v from 'valibot';
import { clamp } from '@/core/numbers/format';
import {
  distanceBetween,
  hasPlace,
  isSharp,
  isStill,
  LONGEST_STEP_S,
  offsetOf,
  RADIANS,
  turnBetween,
  type TrackFix,
} from '../gps/track';

/** The middle of the start line, and the direction of travel over it in degrees from north. */
export const GateSchema = v.object({
  latitude: v.number(),
  longitude: v.number(),
  heading: v.number(),
});

export type Gate = v.InferOutput<typeof GateSchema>;

export interface Lap {
  atS: number;
  timeS: number;
}

/** Metres beyond the line and to the right of its middle. */
interface Approach {
  fix: TrackFix;
  ahead: number;
  aside: number;
}

/** The line is wider on a larger circuit: 5 m each side for a model car's, and 25 m for a car's. */
const halfWidthFor = (sizeM: number): number => clamp(0.8 * Math.sqrt(sizeM), 5, 25);
/** A parked receiver's position wanders less than this. */
const LEAST_LAP_REACH_M = 15;
/** A course further than 70° from the line's heading only grazes it. */
const LEAST_ALIGNMENT = Math.cos(70 * RADIANS);
/** In degrees. A lap turns through 360, or 0 on a figure of eight. */
const MOST_TURNING = 540;
/** A sharper turn within a second may have gone either way. */
const SHARPEST_TURN = 120;

/** The cubic with these values and slopes at 0 and 1. */
function hermite(
  from: number,
  to: number,
  slopeFrom: number,
  slopeTo: number,
): (share: number) => number {
  const rise = to - from;
  const [early = 0, late = 0] = [slopeFrom, slopeTo].map((slope) => slope - rise || 0);
  return (share) =>
    from + rise * share + share * (1 - share) * (early * (1 - share) - late * share);
}

/** When the path passes the line, and how far from its middle. */
function crossingBetween(
  from: Approach,
  to: Approach,
  heading: number,
): { t: number; aside: number } {
  const stepS = to.fix.t - from.fix.t;
  const curve = (
    axis: 'ahead' | 'aside',
    part: (angle: number) => number,
  ): ((share: number) => number) => {
    const slope = ({ fix }: Approach): number =>
      fix.speed * stepS * part((fix.bearing - heading) * RADIANS);
    return hermite(from[axis], to[axis], slope(from), slope(to));
  };
  const ahead = curve('ahead', Math.cos);
  let share = 0.5;
  for (let step = 0.25; step > 1e-5; step /= 2) share += ahead(share) < 0 ? step : -step;
  return { t: from.fix.t + share * stepS, aside: Math.abs(curve('aside', Math.sin)(share)) };
}

/** Whether a silence was long enough to drive by way of the line. */
function mayHaveCrossedUnseen(from: Approach, to: Approach): boolean {
  const silenceS = to.fix.t - from.fix.t;
  const wayM = Math.hypot(from.ahead, from.aside) + Math.hypot(to.ahead, to.aside);
  return (
    silenceS > LONGEST_STEP_S && !(wayM > 2 * silenceS * Math.max(from.fix.speed, to.fix.speed))
  );
}

/** NaN where the bearings cannot tell. */
function turnOf(from: TrackFix, to: TrackFix): number {
  if (isStill(from) || isStill(to)) return 0;
  const turn = turnBetween(from.bearing, to.bearing);
  return Math.abs(turn) < SHARPEST_TURN * Math.max(1, to.t - from.t) ? turn : NaN;
}

/** Times crossings of a line. Between fixes the path is the curve that their speeds and bearings give. */
export class LapTimer {
  /** A new array after each lap, so that a screen sees the change. */
  laps: Lap[] = [];
  /** When the lap in hand began. NaN before the first crossing, and after one that could not be timed. */
  startedAt = NaN;
  private last: Approach | undefined;
  /** The furthest from the line, ever and since it was last crossed. */
  private sizeM = 0;
  private reachM = Infinity;
  /** A pass that was too wide for the circuit as far as it was then known. */
  private wide: { t: number; aside: number; turned: number } | undefined;
  /** Since the lap began. Together they show a second round, after a pass beside the line. */
  private turned = 0;
  private passedBeside = false;

  constructor(private readonly gate: Gate) {}

  add(fix: TrackFix): void {
    if (!hasPlace(fix)) return;
    const { east, north } = offsetOf(this.gate, fix);
    const [sin, cos] = [
      Math.sin(this.gate.heading * RADIANS),
      Math.cos(this.gate.heading * RADIANS),
    ];
    const { last } = this;
    const next = (this.last = {
      fix,
      ahead: east * sin + north * cos,
      aside: east * cos - north * sin,
    });
    const awayM = Math.hypot(east, north);
    // A start from the line itself begins a lap, on whichever side of it the fixes fall.
    if (isStill(fix) && awayM < LEAST_LAP_REACH_M / 2) next.ahead = Math.min(0, next.ahead);
    this.sizeM = Math.max(this.sizeM, awayM);
    if (last) this.turned += turnOf(last.fix, fix);
    // Two laps must not pass for one.
    if (last && mayHaveCrossedUnseen(last, next)) this.startLap(NaN);
    else if (last && last.ahead <= 0 && next.ahead > 0) this.cross(last, next);
    this.reachM = Math.max(this.reachM, awayM);
  }

  private cross(from: Approach, to: Approach): void {
    const { t, aside } = crossingBetween(from, to, this.gate.heading);
    const halfWidth = halfWidthFor(this.sizeM);
    const stepM = distanceBetween(from.fix, to.fix);
    if (this.reachM < Math.max(LEAST_LAP_REACH_M, 2 * halfWidth)) return;
    if (isStill(to.fix) || to.ahead - from.ahead < LEAST_ALIGNMENT * stepM) return;
    if (!isSharp(from.fix) || !isSharp(to.fix)) {
      if (aside < halfWidth + 2 * Math.max(from.fix.accuracy, to.fix.accuracy)) this.startLap(NaN);
      return;
    }
    if (aside > halfWidth) {
      this.passedBeside = true;
      if (this.reachM === Infinity && aside < (this.wide?.aside ?? Infinity))
        this.wide = { t, aside, turned: this.turned };
      return;
    }
    this.finishLap(t, halfWidth);
  }

  private finishLap(t: number, halfWidth: number): void {
    const first = this.wide && this.wide.aside <= halfWidth ? this.wide : undefined;
    const atS = first?.t ?? this.startedAt;
    const turned = Math.abs(this.turned - (first?.turned ?? 0));
    if (t > atS && !(this.passedBeside && turned > MOST_TURNING))
      this.laps = [...this.laps, { atS, timeS: t - atS }];
    this.startLap(t);
  }

  private startLap(t: number): void {
    this.startedAt = t;
    this.reachM = 0;
    this.wide = undefined;
    this.turned = 0;
    this.passedBeside = false;
  }
}

export function lapsOf(track: readonly TrackFix[], gate: Gate): Lap[] {
  const timer = new LapTimer(gate);
  for (const fix of track) timer.add(fix);
  return timer.laps;
}

export const bestOf = <Timed extends { timeS: number }>(
  laps: readonly Timed[],
): Timed | undefined =>
  laps.reduce<Timed | undefined>(
    (best, lap) => (best && best.timeS <= lap.timeS ? best : lap),
    undefined,
  );
