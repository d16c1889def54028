import { clamp } from '@/core/numbers/format';
import { indexAtOrBefore, interpolate } from '@/core/signal/interpolate';
import { scale, subtract, type Vector } from '@/core/signal/vector';

/** The running integral of each axis, which gives the mean acceleration between any two moments. */
export class AccelerationLog {
  private readonly times: number[] = [];
  private readonly sums: Record<keyof Vector, number[]> = { x: [], y: [], z: [] };
  private readonly sum = { x: 0, y: 0, z: 0 };
  private readonly last = { t: NaN, x: 0, y: 0, z: 0 };
  private keptAt = -Infinity;

  /** The integrals are kept at least `stepS` apart. */
  constructor(private readonly stepS = 0.015) {}

  add(t: number, x: number, y: number, z: number): void {
    const { sum, last, sums } = this;
    const half = (t - last.t) / 2 || 0;
    sum.x += half * (last.x + x);
    sum.y += half * (last.y + y);
    sum.z += half * (last.z + z);
    last.t = t;
    last.x = x;
    last.y = y;
    last.z = z;
    if (t - this.keptAt < this.stepS) return;
    this.times.push((this.keptAt = t));
    sums.x.push(sum.x);
    sums.y.push(sum.y);
    sums.z.push(sum.z);
  }

  /** Rows of seconds, x, y and z in g. */
  addRows(rows: ArrayLike<number>): void {
    for (let at = 0; at < rows.length; at += 4) {
      const x = rows[at + 1] as number;
      if (x === x) this.add(rows[at] as number, x, rows[at + 2] as number, rows[at + 3] as number);
    }
  }

  covers(t: number): boolean {
    return t >= (this.times[0] ?? Infinity) && t <= this.last.t;
  }

  forgetBefore(t: number): void {
    const count = indexAtOrBefore(this.times, t);
    for (const values of [this.times, ...Object.values(this.sums)]) values.splice(0, count);
  }

  /** In g·s. With no samples it is zero, which leaves GPS to work alone. */
  integralAt(t: number): Vector {
    const { times, sums } = this;
    // Past either end the log is mirrored, since its last step alone may be mostly vibration.
    const edge = clamp(t, times[0] ?? t, times.at(-1) ?? t);
    const at = (time: number): Vector => {
      const before = indexAtOrBefore(times, time);
      const along = (values: number[]): number => interpolate(times, values, time, before) || 0;
      return { x: along(sums.x), y: along(sums.y), z: along(sums.z) };
    };
    return t === edge ? at(t) : subtract(scale(at(edge), 2), at(2 * edge - t));
  }

  meanBetween(from: number, to: number): Vector {
    return scale(subtract(this.integralAt(to), this.integralAt(from)), 1 / (to - from));
  }
}
