import type { VectorSample } from '@/core/signal/source';
import { spectrumOf, type Spectrum } from '@/core/signal/spectrum';

/** Grid points for each sample. */
const OVERSAMPLING = 2;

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
  ) {
    this.span = this.times.at(-1) ?? 0;
    this.weights = this.times.map((t) => Math.sin((Math.PI * t) / this.span) ** 2);
    this.axes = (['x', 'y', 'z'] as const).map((axis) =>
      Float64Array.from(samples, (sample) => sample[axis]),
    );
    // Gravity, and its drift as the phone settles.
    this.removeFit(
      this.times.map(() => 1),
      this.times,
    );
  }

  /** Of the three axes together. */
  spectrum(): Spectrum {
    const { times, span } = this;
    const gridHz = 2 * this.highestHz * OVERSAMPLING;
    const points = Math.floor(span * gridHz) + 2;
    const spectra = this.axes.map((values) => {
      const grid = new Float64Array(points);
      for (let index = 0; index < times.length; index++) {
        const place = (times[index] ?? 0) * gridHz;
        const left = Math.floor(place);
        const value = ((values[index] ?? 0) * points) / times.length;
        grid[left] = (grid[left] ?? 0) + value * (left + 1 - place);
        grid[left + 1] = (grid[left + 1] ?? 0) + value * (place - left);
      }
      return spectrumOf(grid, gridHz);
    });
    const together = spectra.reduce((all, { amplitudes }) => {
      const sizes = all.amplitudes;
      for (let bin = 0; bin < sizes.length; bin++) {
        const a = sizes[bin] ?? 0;
        const b = amplitudes[bin] ?? 0;
        sizes[bin] = Math.sqrt(a * a + b * b);
      }
      return all;
    });
    // Sharing a sample between two grid points blurs it, which weakens the faster bins.
    const shares = times.map((t) => (t * gridHz) % 1);
    const blur = shares.reduce((sum, share) => sum + share * (1 - share), 0) / times.length;
    const radiansPerBin = (2 * Math.PI * together.hzPerBin) / gridHz;
    const amplitudes = together.amplitudes
      .subarray(0, this.highestHz / together.hzPerBin + 2)
      .map((size, bin) => size / (1 - (blur * (bin * radiansPerBin) ** 2) / 2));
    return { ...together, amplitudes };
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
    const phases = this.times.map((t) => 2 * Math.PI * hz * t);
    return [phases.map(Math.cos), phases.map(Math.sin)];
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
