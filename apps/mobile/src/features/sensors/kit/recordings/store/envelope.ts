import { clamp } from '@/core/numbers/format';
import type { Rows, TimeSpan } from './rows';

/** The value to chart from the row that starts at `rows[row]`, which is its time. */
export type TraceValue = (rows: Rows, row: number) => number;

export interface TraceShape {
  stride: number;
  holds: boolean;
  value: TraceValue;
}

/** Means are weighted by time. In a gap, none of these is finite. */
export interface Figures {
  min: number;
  max: number;
  mean: number;
  rms: number;
}

/**
 * The lowest and highest value in each of some equal slices of time, so that a chart of any length
 * keeps every peak, and the sums that give any range's figures. A slice that lies in a gap has its
 * low above its high.
 */
export class Envelope {
  /** All that follows, in one block. */
  readonly data: Float64Array;
  readonly low: Float64Array;
  readonly high: Float64Array;
  /** The share of each slice that has a value, and the value and its square summed over that share. */
  readonly weights: Float64Array;
  readonly sums: Float64Array;
  private readonly squares: Float64Array;
  private lastPlace = 0;
  private lastValue = NaN;

  constructor(
    readonly span: TimeSpan,
    slices: number,
  ) {
    this.data = new Float64Array(5 * slices);
    const part = (index: number): Float64Array =>
      this.data.subarray(index * slices, (index + 1) * slices);
    this.low = part(0).fill(Infinity);
    this.high = part(1).fill(-Infinity);
    this.weights = part(2);
    this.sums = part(3);
    this.squares = part(4);
  }

  get sliceS(): number {
    return (this.span.to - this.span.from) / this.low.length;
  }

  add(rows: Rows, { stride, holds, value: valueAt }: TraceShape): void {
    const { from, to } = this.span;
    const perSecond = 1 / this.sliceS;
    const endPlace = this.low.length - 1e-6;
    let { lastPlace, lastValue } = this;
    // Phones have no JIT, so each slice is summed in local variables and stored once.
    for (let row = 0, end = rows.length; row < end;) {
      const time = rows[row] as number;
      let place = time === to ? endPlace : (time - from) * perSecond;
      const slice = Math.floor(place);
      let value = valueAt(rows, row);
      if (lastValue === lastValue) {
        this.join(lastPlace, lastValue, place, holds || value !== value ? lastValue : value);
      }
      let low = Infinity;
      let high = -Infinity;
      let weight = 0;
      let sum = 0;
      let squares = 0;
      for (const next = slice + 1; ; value = valueAt(rows, row)) {
        if (value < low) low = value;
        if (value > high) high = value;
        lastPlace = place;
        row += stride;
        if (row >= end) break;
        place = ((rows[row] as number) - from) * perSecond;
        if (place >= next) break;
        if (value !== value) continue;
        weight += place - lastPlace;
        sum += (place - lastPlace) * value;
        squares += (place - lastPlace) * value * value;
      }
      lastValue = value;
      this.touch(slice, low, high);
      this.weigh(slice, weight, sum, squares);
    }
    this.lastPlace = lastPlace;
    this.lastValue = lastValue;
  }

  /** The slices that a range touches: the first, and the one after the last. */
  slicesOf({ from, to }: TimeSpan): [number, number] {
    const place = (seconds: number): number =>
      clamp((seconds - this.span.from) / this.sliceS, 0, this.low.length);
    return [Math.floor(place(from) + 1e-6), Math.ceil(place(to) - 1e-6)];
  }

  figuresOf(range: TimeSpan): Figures {
    const { low, high, weights, sums, squares } = this;
    let [min, max, weight, sum, square] = [Infinity, -Infinity, 0, 0, 0];
    const [first, end] = this.slicesOf(range);
    for (let slice = first; slice < end; slice++) {
      if ((low[slice] as number) < min) min = low[slice] as number;
      if ((high[slice] as number) > max) max = high[slice] as number;
      weight += weights[slice] as number;
      sum += sums[slice] as number;
      square += squares[slice] as number;
    }
    return { min, max, mean: sum / weight, rms: Math.sqrt(square / weight) };
  }

  /** The same outline over another span or in fewer slices, without the sums. */
  resliced(span: TimeSpan, slices: number): Envelope {
    const other = new Envelope(span, slices);
    const ratio = other.sliceS / this.sliceS;
    const offset = (span.from - this.span.from) / this.sliceS;
    for (let slice = 0; slice < slices; slice++) {
      const first = Math.floor(offset + slice * ratio + 1e-9);
      const end = Math.max(first + 1, Math.floor(offset + (slice + 1) * ratio + 1e-9));
      for (let index = Math.max(0, first); index < Math.min(end, this.low.length); index++) {
        other.touch(slice, this.low[index] as number, this.high[index] as number);
      }
    }
    return other;
  }

  /** Draws the line between two samples through the edge of each slice that it crosses. */
  private join(fromPlace: number, fromValue: number, toPlace: number, toValue: number): void {
    const slope = (toValue - fromValue) / (toPlace - fromPlace);
    const lastEdge = Math.min(this.low.length, Math.floor(toPlace));
    for (let edge = Math.max(0, Math.floor(fromPlace) + 1); edge <= lastEdge; edge++) {
      const value = fromValue + slope * (edge - fromPlace);
      this.touch(edge - 1, value, value);
      this.touch(edge, value, value);
    }
    // In the sums a value stands until the next, since a slope would weaken fast changes.
    for (let slice = Math.max(0, Math.floor(fromPlace)); slice <= lastEdge; slice++) {
      const weight = Math.min(toPlace, slice + 1) - Math.max(fromPlace, slice);
      this.weigh(slice, weight, weight * fromValue, weight * fromValue * fromValue);
    }
  }

  private weigh(slice: number, weight: number, sum: number, squares: number): void {
    if (slice < 0 || slice >= this.sums.length) return;
    (this.weights[slice] as number) += weight;
    (this.sums[slice] as number) += sum;
    (this.squares[slice] as number) += squares;
  }

  private touch(slice: number, low: number, high: number): void {
    if (low < (this.low[slice] ?? -Infinity)) this.low[slice] = low;
    if (high > (this.high[slice] ?? Infinity)) this.high[slice] = high;
  }
}
