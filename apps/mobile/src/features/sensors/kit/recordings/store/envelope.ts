import type { Rows, TimeSpan } from './rows';

/** The value to chart from the row that starts at `rows[row]`, which is its time. */
export type TraceValue = (rows: Rows, row: number) => number;

export interface TraceShape {
  stride: number;
  holds: boolean;
  value: TraceValue;
}

/**
 * The lowest and highest value in each of some equal slices of time, so that a chart of any length
 * keeps every peak. A slice that lies in a gap has its low above its high.
 */
export class Envelope {
  readonly low: Float64Array;
  readonly high: Float64Array;
  private lastPlace = 0;
  private lastValue = NaN;

  constructor(
    readonly span: TimeSpan,
    slices: number,
  ) {
    this.low = new Float64Array(slices).fill(Infinity);
    this.high = new Float64Array(slices).fill(-Infinity);
  }

  get sliceS(): number {
    return (this.span.to - this.span.from) / this.low.length;
  }

  add(rows: Rows, { stride, holds, value: valueAt }: TraceShape): void {
    const { low, high, span } = this;
    const { from, to } = span;
    const perSecond = 1 / this.sliceS;
    const lastSlice = low.length - 1;
    let { lastPlace, lastValue } = this;
    let lastIndex = Math.floor(lastPlace);
    for (let row = 0; row < rows.length; row += stride) {
      const time = rows[row] as number;
      const place = time === to ? lastSlice + 0.999 : (time - from) * perSecond;
      const index = Math.floor(place);
      const value = valueAt(rows, row);
      if (index !== lastIndex && lastValue === lastValue) {
        this.join(lastPlace, lastValue, place, holds || value !== value ? lastValue : value);
      }
      if (index >= 0 && index <= lastSlice) {
        if (value < (low[index] as number)) low[index] = value;
        if (value > (high[index] as number)) high[index] = value;
      }
      lastPlace = place;
      lastIndex = index;
      lastValue = value;
    }
    this.lastPlace = lastPlace;
    this.lastValue = lastValue;
  }

  /** The same picture over another span or in fewer slices. */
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
  }

  private touch(slice: number, low: number, high: number): void {
    if (low < (this.low[slice] ?? -Infinity)) this.low[slice] = low;
    if (high > (this.high[slice] ?? Infinity)) this.high[slice] = high;
  }
}
