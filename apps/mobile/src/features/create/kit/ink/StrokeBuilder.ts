import { clamp } from '@/core/numbers/format';
import { curveThrough } from './curve';
import { distance, mix, side, whole, type Point } from './geometry';
import type { InkPoint } from './mark';

export interface Sample extends Point {
  /** Milliseconds. */
  time: number;
  /** From 0 to 1, for a stylus. Without it, speed stands in. */
  pressure?: number;
}

export interface StrokeOptions {
  /** At half pressure, in paper units. */
  radius: number;
  /** Whether pressure or speed changes the width. */
  varies: boolean;
  /** From 0 to 1. */
  smoothing: number;
  /** The paper units in a point of the screen. */
  pixel: number;
}

// Lengths are in points of the screen.
const LEAST_MOVE = 0.5;
const SHORTEST_CHORD = 1.5;
const STEP = 1.5;
const FIRST_LAG = 1.5;
const LONGEST_LAG = 16;
const STRAY = 0.15;
const LONGEST_RUN = 14;
const PRESSURE_LAG = 2;
const SPEED_LAG = 16;
/** In points a millisecond: a finger this fast draws at half pressure. */
const BRISK = 0.5;
const SPEED_WINDOW_MS = 4;
const LONGEST_GAP_MS = 150;
/** A finger that lifts in motion thins the ink of its last moments, down to `tip` at `speed`. */
const FLICK = { ms: 30, reach: 48, speed: 1.5, tip: 0.3 };
const TIP_STEPS = 4;
/** A sample within this share of the step before it, in both time and distance, came in a burst. */
const BURST = 0.3;

/**
 * Turns samples into a stroke's spine, at a fixed cost for each. It follows a curve through them
 * and smooths by distance along it, so the line is the same at any event rate.
 */
export class StrokeBuilder {
  /** Only grows. */
  readonly spine: InkPoint[] = [];
  private readonly began: number;
  /** The curve is drawn up to `from`. The stretch to `to` waits for the sample after it. */
  private before: InkPoint;
  private from: InkPoint;
  private to: InkPoint;
  /** The newest sample, which may be too near `to` to steer the curve. */
  private pen: InkPoint;
  private ink: InkPoint;
  /** A point on the straight run since the spine's end, which gives that run's direction. */
  private run?: Point;
  private travelled = 0;
  private readonly pace = { distance: 0, since: 0, speed: BRISK };
  private readonly bySpeed: boolean;

  constructor(
    first: Sample,
    private readonly options: StrokeOptions,
  ) {
    this.began = first.time;
    this.bySpeed = options.varies && first.pressure === undefined;
    const start = { x: first.x, y: first.y, r: this.radiusAt(first), t: 0 };
    this.before = this.from = this.to = this.pen = this.ink = start;
    this.keep(start);
  }

  add(sample: Sample): void {
    const { from, to, pace } = this;
    const { pixel } = this.options;
    const moved = distance(to, sample);
    const t = Math.max(this.pen.t, sample.time - this.began);
    const inBurst = moved < BURST * distance(from, to) && t - to.t < BURST * (to.t - from.t);
    const steers = moved >= SHORTEST_CHORD * pixel && !inBurst;
    if (steers) pace.distance += moved / pixel;
    if (steers && t - pace.since >= SPEED_WINDOW_MS) {
      Object.assign(pace, { speed: pace.distance / (t - pace.since), distance: 0, since: t });
    }
    this.pen = { x: sample.x, y: sample.y, r: this.radiusAt(sample), t };
    if (steers) this.advance(this.pen);
  }

  /** What lies between the spine's end and the pen. */
  tip(): InkPoint[] {
    const { ink, before, from, to, pen } = this;
    const ahead = curveThrough([before, from, to, to], Math.min(TIP_STEPS, this.stepsAhead()));
    return [ink, ...ahead, pen].map((point) => ({ ...point, r: ink.r }));
  }

  finish(): InkPoint[] {
    const { radius, pixel } = this.options;
    if (distance(this.to, this.pen) >= LEAST_MOVE * pixel) this.advance(this.pen);
    this.advance(this.to);
    if (this.travelled < 2 * pixel) {
      // A tap is over before the pressure builds.
      const r = Math.max(radius * (this.bySpeed ? 1.3 : 1), this.to.r);
      return [{ ...this.spine[0]!, r: whole(r) }];
    }
    this.keep(this.ink);
    this.keep({ ...this.to, r: this.ink.r });
    if (this.bySpeed) this.taper();
    return this.spine;
  }

  private taper(): void {
    const { spine, pen, pace } = this;
    const depth = (1 - FLICK.tip) * clamp((pace.speed - BRISK) / (FLICK.speed - BRISK), 0, 1);
    const reach = FLICK.reach * this.options.pixel;
    for (const point of spine) {
      const far = Math.max((pen.t - point.t) / FLICK.ms, distance(point, pen) / reach);
      const share = Math.max(0, 1 - far);
      point.r = whole(point.r * (1 - depth * share * share));
    }
  }

  private radiusAt({ pressure }: Sample): number {
    const { radius, varies } = this.options;
    const force = pressure ?? 0.15 + 0.7 / (1 + this.pace.speed / (1.5 * BRISK));
    return varies ? radius * (0.3 + 1.4 * clamp(force || 0, 0, 1)) : radius;
  }

  private stepsAhead(): number {
    return Math.ceil(distance(this.from, this.to) / (STEP * this.options.pixel));
  }

  private advance(next: InkPoint): void {
    const { before, from, to } = this;
    let last = from;
    for (const point of curveThrough([before, from, to, next], this.stepsAhead())) {
      this.pull(point, distance(last, point));
      last = point;
    }
    [this.before, this.from, this.to] = [from, to, next];
  }

  private pull(target: InkPoint, step: number): void {
    const { ink, options } = this;
    this.travelled += step;
    // The lag builds with the stroke's length, which leaves small letters their shape.
    const lag = Math.min(
      options.smoothing * LONGEST_LAG * options.pixel,
      Math.max(FIRST_LAG * options.pixel, this.travelled / 7),
    );
    const share = lag > 0 ? 1 - Math.exp(-step / lag) : 1;
    const widthLag = (this.bySpeed ? SPEED_LAG : PRESSURE_LAG) * options.pixel;
    const next = {
      x: mix(ink.x, target.x, share),
      y: mix(ink.y, target.y, share),
      r: mix(ink.r, target.r, 1 - Math.exp(-step / widthLag)),
      t: target.t,
    };
    if (this.leavesRun(next)) this.keep(ink);
    this.run ??= next;
    this.ink = next;
  }

  private leavesRun(next: InkPoint): boolean {
    const end = this.spine[this.spine.length - 1]!;
    const { run, ink } = this;
    const stray = STRAY * this.options.pixel;
    return (
      run !== undefined &&
      (Math.abs(side(end, run, next)) > stray * distance(end, run) ||
        distance(end, next) < distance(end, ink) ||
        distance(end, next) > LONGEST_RUN * this.options.pixel ||
        Math.abs(next.r - end.r) > Math.max(end.r * 0.08, stray) ||
        next.t - end.t > LONGEST_GAP_MS)
    );
  }

  private keep({ x, y, r, t }: InkPoint): void {
    const point = { x: whole(x), y: whole(y), r: whole(r), t: whole(t) };
    const end = this.spine[this.spine.length - 1];
    if (!end || distance(end, point) > 0) this.spine.push(point);
    this.run = undefined;
  }
}
