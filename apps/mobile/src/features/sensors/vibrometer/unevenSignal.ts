import type { VectorSample } from '@/core/signal/source';
import { spectrumOfWindowed, type Spectrum } from '@/core/signal/spectrum';

/** How much of each of two shapes an axis holds. */
interface Mix {
  values: Float64Array;
  a: number;
  b: number;
}

export interface Tone {
  hz: number;
  /** Mean square. */
  power: number;
  /** Takes it out of the signal. */
  remove: () => void;
  /** Once it is out, what it left behind places it better than a spectrum can. */
  exactHz: () => number;
}

/** Points of the even grid for each uneven sample. */
const OVERSAMPLING = 2;

/**
 * Three axes sampled at uneven times. Nothing is interpolated between samples, which would weaken
 * a tone of a few samples a cycle and smear it across the spectrum.
 */
export class UnevenSignal {
  /** Multiplied by the weights. */
  private readonly axes: Float64Array[];
  /** A Hann window. */
  private readonly weights: Float64Array;
  readonly span: number;

  constructor(
    samples: readonly VectorSample[],
    /** From 0. */
    private readonly times: Float64Array,
    /** Half the sample rate. */
    readonly highestHz: number,
    /** Such samples are transformed as they are, with no grid. */
    private readonly isNearlyEven: boolean,
  ) {
    const count = times.length;
    const column = (): Float64Array => new Float64Array(count);
    const [xs, ys, zs, weights] = [column(), column(), column(), column()];
    this.span = times.at(-1) ?? 0;
    this.weights = weights;
    this.axes = [xs, ys, zs];
    const turn = (2 * Math.PI) / this.span;
    for (let index = 0; index < count; index++) {
      const { x, y, z } = samples[index] as VectorSample;
      const weight = 1 - Math.cos(turn * (times[index] ?? 0));
      weights[index] = weight;
      xs[index] = weight * x;
      ys[index] = weight * y;
      zs[index] = weight * z;
    }
    // Gravity, and its drift as the phone settles.
    const level = column().fill(1);
    this.remove(this.fit(level, times), level, times);
  }

  /** Of the three axes together, up to `highestHz`. */
  spectrum(): Spectrum {
    const { times, axes, highestHz } = this;
    if (this.isNearlyEven) return spectrumOfWindowed(axes, 2 * highestHz);

    const gridHz = 2 * highestHz * OVERSAMPLING;
    const lefts = new Int32Array(times.map((t) => t * gridHz));
    const shares = times.map((t, index) => t * gridHz - (lefts[index] ?? 0));
    const points = (lefts.at(-1) ?? 0) + 2;
    const grids = axes.map((values) => {
      const grid = new Float64Array(points);
      for (let index = 0, count = values.length; index < count; index++) {
        const left = lefts[index] ?? 0;
        const value = values[index] ?? 0;
        const toRight = value * (shares[index] ?? 0);
        grid[left] = (grid[left] ?? 0) + value - toRight;
        grid[left + 1] = (grid[left + 1] ?? 0) + toRight;
      }
      return grid;
    });
    const spectrum = spectrumOfWindowed(grids, gridHz);

    // Sharing a sample between two grid points blurs it, which weakens the faster bins.
    const blur = shares.reduce((sum, share) => sum + share * (1 - share), 0) / times.length;
    const loss = (blur * ((2 * Math.PI * spectrum.hzPerBin) / gridHz) ** 2) / 2;
    const gain = points / times.length;
    const amplitudes = spectrum.amplitudes
      .subarray(0, highestHz / spectrum.hzPerBin + 2)
      .map((amplitude, bin) => (gain * amplitude) / (1 - loss * bin * bin));
    return { ...spectrum, amplitudes };
  }

  /** The tone of a frequency that fits best. */
  toneAt(hz: number): Tone {
    const { times } = this;
    const count = times.length;
    const [cos, sin] = [new Float64Array(count), new Float64Array(count)];
    const turn = 2 * Math.PI * hz;
    for (let index = 0; index < count; index++) {
      const phase = turn * (times[index] ?? 0);
      cos[index] = Math.cos(phase);
      sin[index] = Math.sin(phase);
    }
    const mixes = this.fit(cos, sin);
    const power = mixes.reduce((sum, { a, b }) => sum + (a * a + b * b) / 2, 0);
    const exactHz = (): number => {
      // A wrong frequency leaves the same tone a quarter turn on, growing from the middle out.
      const growing = (shape: Float64Array): Float64Array =>
        shape.map((value, index) => value * ((times[index] ?? 0) - this.span / 2));
      const drift = this.fit(growing(cos), growing(sin)).reduce((sum, left, axis) => {
        const { a, b } = mixes[axis] as Mix;
        return sum + left.a * b - left.b * a;
      }, 0);
      return hz + drift / (4 * Math.PI * power);
    };
    return { hz, power, exactHz, remove: () => this.remove(mixes, cos, sin) };
  }

  /** For each axis, the least-squares mix of two shapes. */
  private fit(first: Float64Array, second: Float64Array): Mix[] {
    const { weights } = this;
    const count = weights.length;
    let [aa, ab, bb] = [0, 0, 0];
    for (let index = 0; index < count; index++) {
      const weight = weights[index] ?? 0;
      const a = first[index] ?? 0;
      const b = second[index] ?? 0;
      aa += weight * a * a;
      ab += weight * a * b;
      bb += weight * b * b;
    }
    const determinant = aa * bb - ab * ab;
    return this.axes.map((values) => {
      let [va, vb] = [0, 0];
      for (let index = 0; index < count; index++) {
        const value = values[index] ?? 0;
        va += value * (first[index] ?? 0);
        vb += value * (second[index] ?? 0);
      }
      return { values, a: (va * bb - vb * ab) / determinant, b: (vb * aa - va * ab) / determinant };
    });
  }

  private remove(mixes: Mix[], first: Float64Array, second: Float64Array): void {
    const { weights } = this;
    for (const { values, a, b } of mixes) {
      for (let index = 0, count = values.length; index < count; index++) {
        const fitted = a * (first[index] ?? 0) + b * (second[index] ?? 0);
        values[index] = (values[index] ?? 0) - (weights[index] ?? 0) * fitted;
      }
    }
  }
}
