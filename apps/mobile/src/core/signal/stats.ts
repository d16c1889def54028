import type { Vector } from './vector';

/** Statistics of a stream, in constant memory. Each figure is NaN until there is a value. */
export class RunningStats {
  count = 0;
  min = NaN;
  max = NaN;
  mean = NaN;
  weight = 0;
  private squaredSpread = 0;

  /** A value of weight 0 counts for the minimum and maximum, and for the mean only while alone. */
  add(value: number, weight = 1): void {
    this.count++;
    if (!(value >= this.min)) this.min = value;
    if (!(value <= this.max)) this.max = value;
    if (this.weight === 0) this.mean = value;
    if (weight <= 0) return;
    this.weight += weight;
    const offset = value - this.mean;
    this.mean += (offset * weight) / this.weight;
    this.squaredSpread += weight * offset * (value - this.mean);
  }

  /** The standard deviation. */
  get spread(): number {
    if (this.count === 0) return NaN;
    return this.weight > 0 ? Math.sqrt(Math.max(0, this.squaredSpread) / this.weight) : 0;
  }

  get rms(): number {
    return Math.hypot(this.mean, this.spread);
  }
}

export class VectorStats {
  readonly x = new RunningStats();
  readonly y = new RunningStats();
  readonly z = new RunningStats();

  add({ x, y, z }: Vector): void {
    this.x.add(x);
    this.y.add(y);
    this.z.add(z);
  }

  get count(): number {
    return this.x.count;
  }

  get mean(): Vector {
    return { x: this.x.mean, y: this.y.mean, z: this.z.mean };
  }

  /** The RMS distance from the mean. */
  get spread(): number {
    return Math.hypot(this.x.spread, this.y.spread, this.z.spread);
  }
}

export function statsOf(values: Iterable<number>): RunningStats {
  const stats = new RunningStats();
  for (const value of values) stats.add(value);
  return stats;
}

/** NaN when there are no values. */
export function median(values: ArrayLike<number>): number {
  const sorted = new Float64Array(values).sort();
  const middle = (sorted.length - 1) / 2;
  return ((sorted[Math.floor(middle)] ?? NaN) + (sorted[Math.ceil(middle)] ?? NaN)) / 2;
}

/** From each value to the next. */
export function stepsOf(values: readonly number[]): number[] {
  return values.slice(1).map((value, index) => value - (values[index] ?? value));
}
