import type { VectorSample } from '@/core/signal/source';
import { spectrumOf, type Spectrum } from '@/core/signal/spectrum';

/** How much of each of two shapes an axis holds. */
interface Mix {
  values: Float64Array;
  a: number;
  b: number;
}

const powerOf = (tone: Mix[]): number =>
  tone.reduce((sum, { a, b }) => sum + (a * a + b * b) / 2, 0);

/**
 * Three axes sampled at uneven times. Nothing is interpolated between samples, which would weaken
 * a tone of a few samples a cycle and smear it across the spectrum.
 */
export class UnevenSignal {
  private readonly axes: Float64Array[];
  /** A Hann window, as the spectrum has. */
  private readonly weights: Float64Array;
  readonly span: number;

  constructor(
    samples: readonly VectorSample[],
    /** From 0. */
    private readonly times: Float64Array,
    /** Half the sample rate. */
    readonly highestHz: number,
    /** Grid points for each sample. Even samples need only one, which halves the transforms. */
    private readonly oversampling: 1 | 2,
  ) {
    const count = times.length;
    const column = (): Float64Array => new Float64Array(count);
    const [xs, ys, zs] = [column(), column(), column()];
    this.span = times.at(-1) ?? 0;
    this.weights = column();
    this.axes = [xs, ys, zs];
    for (let index = 0; index < count; index++) {
      const { x, y, z } = samples[index] as VectorSample;
      xs[index] = x;
      ys[index] = y;
      zs[index] = z;
      this.weights[index] = 1 - Math.cos((2 * Math.PI * (times[index] ?? 0)) / this.span);
    }
    // Gravity, and its drift as the phone settles.
    this.removeFit(column().fill(1), times);
  }

  /** Of the three axes together, up to `highestHz`. */
  spectrum(): Spectrum {
    const { times } = this;
    const gridHz = 2 * this.highestHz * this.oversampling;
    const [x, y, z] = this.axes.map((values) =>
      spectrumOf(this.onGrid(values, gridHz), gridHz),
    ) as [Spectrum, Spectrum, Spectrum];
    // Sharing a sample between two grid points blurs it, which weakens the faster bins.
    let blur = 0;
    for (let index = 0; index < times.length; index++) {
      const place = (times[index] ?? 0) * gridHz;
      const share = place - Math.floor(place);
      blur += (share * (1 - share)) / times.length;
    }
    const loss = (blur * ((2 * Math.PI * x.hzPerBin) / gridHz) ** 2) / 2;
    const amplitudes = new Float64Array(Math.floor(this.highestHz / x.hzPerBin) + 2);
    for (let bin = 0; bin < amplitudes.length; bin++) {
      const a = x.amplitudes[bin] ?? 0;
      const b = y.amplitudes[bin] ?? 0;
      const c = z.amplitudes[bin] ?? 0;
      amplitudes[bin] = Math.sqrt(a * a + b * b + c * c) / (1 - loss * bin * bin);
    }
    return { ...x, amplitudes };
  }

  private onGrid(values: Float64Array, gridHz: number): Float64Array {
    const { times } = this;
    const grid = new Float64Array(Math.floor(this.span * gridHz) + 2);
    const gain = grid.length / times.length;
    for (let index = 0; index < times.length; index++) {
      const place = (times[index] ?? 0) * gridHz;
      const left = Math.floor(place);
      const value = (values[index] ?? 0) * gain;
      grid[left] = (grid[left] ?? 0) + value * (left + 1 - place);
      grid[left + 1] = (grid[left + 1] ?? 0) + value * (place - left);
    }
    return grid;
  }

  /** The mean square of the best-fitting tone of a frequency. */
  tonePower(hz: number): number {
    return powerOf(this.fit(...this.tone(hz)));
  }

  /** Takes that tone out of the signal, and gives its mean square. */
  removeTone(hz: number): number {
    return powerOf(this.removeFit(...this.tone(hz)));
  }

  private tone(hz: number): [Float64Array, Float64Array] {
    const { times } = this;
    const [cos, sin] = [new Float64Array(times.length), new Float64Array(times.length)];
    for (let index = 0; index < times.length; index++) {
      const phase = 2 * Math.PI * hz * (times[index] ?? 0);
      cos[index] = Math.cos(phase);
      sin[index] = Math.sin(phase);
    }
    return [cos, sin];
  }

  /** For each axis, the least-squares mix of two shapes. */
  private fit(first: Float64Array, second: Float64Array): Mix[] {
    const [aa, ab, bb] = [
      this.product(first, first),
      this.product(first, second),
      this.product(second, second),
    ];
    return this.axes.map((values) => {
      const [va, vb] = [this.product(values, first), this.product(values, second)];
      const determinant = aa * bb - ab * ab;
      return { values, a: (va * bb - vb * ab) / determinant, b: (vb * aa - va * ab) / determinant };
    });
  }

  private removeFit(first: Float64Array, second: Float64Array): Mix[] {
    const mixes = this.fit(first, second);
    for (const { values, a, b } of mixes) {
      for (let index = 0; index < values.length; index++) {
        values[index] = (values[index] ?? 0) - a * (first[index] ?? 0) - b * (second[index] ?? 0);
      }
    }
    return mixes;
  }

  private product(a: Float64Array, b: Float64Array): number {
    const { weights } = this;
    let sum = 0;
    for (let index = 0; index < weights.length; index++) {
      sum += (weights[index] ?? 0) * (a[index] ?? 0) * (b[index] ?? 0);
    }
    return sum;
  }
}
