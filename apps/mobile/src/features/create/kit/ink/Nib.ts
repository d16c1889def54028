import { clamp } from '@/core/numbers/format';
import { distance, mix, side, whole, type Point } from './geometry';
import type { InkPoint } from './mark';

export interface Sample extends Point {
  /** Milliseconds. */
  time: number;
  /** From 0 to 1, for a stylus. Without it, speed stands in. */
  pressure?: number;
}

export interface NibOptions {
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
const STEP = 1.5;
const LONGEST_LAG = 12;
const STRAY = 0.3;
const PRESSURE_LAG = 3;
const SPEED_LAG = 24;
/** In points a millisecond: a finger this fast draws at half pressure. */
const BRISK = 0.5;
const SPEED_WINDOW_MS = 4;
const LONGEST_GAP_MS = 150;

function direction(from: Point, to: Point): Point {
  const length = distance(from, to) || 1;
  return { x: (to.x - from.x) / length, y: (to.y - from.y) / length };
}

/**
 * Turns samples into a stroke's spine, at a fixed cost for each. It follows a curve through them
 * and smooths by distance along it, so the line is the same at any event rate.
 */
export class Nib {
  /** Only grows. */
  readonly spine: InkPoint[] = [];
  private readonly began: number;
  /** The curve is drawn up to `from`. The stretch to `to` waits for the sample after it. */
  private before: InkPoint;
  private from: InkPoint;
  private to: InkPoint;
  private ink: InkPoint;
  /** A point on the straight run since the spine's end, which gives that run's direction. */
  private run?: Point;
  private travelled = 0;
  private readonly pace = { distance: 0, since: 0, speed: BRISK };
  private readonly widthLag: number;

  constructor(
    first: Sample,
    private readonly options: NibOptions,
  ) {
    this.began = first.time;
    this.widthLag = (first.pressure === undefined ? SPEED_LAG : PRESSURE_LAG) * options.pixel;
    const start = { x: first.x, y: first.y, r: this.radiusAt(first), t: 0 };
    this.before = this.from = this.to = this.ink = start;
    this.keep(start);
  }

  add(sample: Sample): void {
    const { pace, options } = this;
    const moved = distance(this.to, sample) / options.pixel;
    if (!(moved >= LEAST_MOVE)) return;
    const t = Math.max(this.to.t, sample.time - this.began);
    pace.distance += moved;
    if (t - pace.since >= SPEED_WINDOW_MS) {
      Object.assign(pace, { speed: pace.distance / (t - pace.since), distance: 0, since: t });
    }
    this.advance({ x: sample.x, y: sample.y, r: this.radiusAt(sample), t });
  }

  /** What lies between the spine's end and the pen. */
  tip(): InkPoint[] {
    return [this.ink, this.from, this.to].map((point) => ({ ...point, r: this.ink.r }));
  }

  finish(): InkPoint[] {
    const { radius, pixel } = this.options;
    this.advance(this.to);
    // A tap is over before the pressure builds.
    if (this.travelled < 2 * pixel)
      return [{ ...this.spine[0]!, r: whole(Math.max(radius, this.to.r)) }];
    this.keep(this.ink);
    this.keep({ ...this.to, r: this.ink.r });
    return this.spine;
  }

  private radiusAt({ pressure }: Sample): number {
    const { radius, varies } = this.options;
    const force = pressure ?? 0.25 + (0.5 * BRISK) / (BRISK + this.pace.speed);
    return varies ? radius * (0.3 + 1.4 * clamp(force || 0, 0, 1)) : radius;
  }

  private advance(next: InkPoint): void {
    const { before, from, to } = this;
    const length = distance(from, to);
    const [earlier, along, later] = [
      direction(before, from),
      direction(from, to),
      direction(to, next),
    ];
    const steps = Math.ceil(length / (STEP * this.options.pixel));
    for (let step = 1; step <= steps; step++) {
      // A Hermite curve whose tangents shrink at a sharp turn, so that corners do not overshoot.
      const share = step / steps;
      const reach = share * share * (3 - 2 * share);
      const leave = (length * share * (1 - share) ** 2) / 2;
      const arrive = (length * share * share * (share - 1)) / 2;
      const at = (axis: 'x' | 'y'): number =>
        mix(from[axis], to[axis], reach) +
        leave * (earlier[axis] + along[axis]) +
        arrive * (along[axis] + later[axis]);
      const [r, t] = [mix(from.r, to.r, share), mix(from.t, to.t, share)];
      this.pull({ x: at('x'), y: at('y'), r, t }, length / steps);
    }
    [this.before, this.from, this.to] = [from, to, next];
  }

  private pull(target: InkPoint, step: number): void {
    const { ink, options } = this;
    this.travelled += step;
    // The lag builds with the stroke's length, which leaves small letters their shape.
    const lag = Math.min(options.smoothing * LONGEST_LAG * options.pixel, this.travelled / 10);
    const share = 1 - Math.exp(-step / lag);
    const next = {
      x: mix(ink.x, target.x, share),
      y: mix(ink.y, target.y, share),
      r: mix(ink.r, target.r, 1 - Math.exp(-step / this.widthLag)),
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
        Math.abs(next.r - end.r) > Math.max(end.r * 0.08, stray / 2) ||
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
