import type { VectorSample } from '@/core/signal/source';
import { spectrumOf, type Spectrum } from '@/core/signal/spectrum';

/** Grid points for each sample. */
const OVERSAMPLING = 2;

/**
 * Three axes sampled at uneven times. Nothing is interpolated between samples, which would weaken
 * a tone of a few samples a cycle and smear it across the spectrum.
 */
export class UnevenSignal {
  private readonly times: Float64Array;
  private readonly axes: Float64Array[];
  /** A Hann window, as the spectrum has. */
  private readonly weights: Float64Array;
  private readonly span: number;

  constructor(
    samples: readonly VectorSample[],
    private readonly rateHz: number,
  ) {
    const start = samples[0]?.t ?? 0;
    this.times = Float64Array.from(samples, ({ t }) => t - start);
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
    const gridHz = this.rateHz * OVERSAMPLING;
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
    return spectra.reduce((all, { amplitudes }) => {
      const sizes = all.amplitudes;
      for (let bin = 0; bin < sizes.length; bin++) {
        const a = sizes[bin] ?? 0;
        const b = amplitudes[bin] ?? 0;
        sizes[bin] = Math.sqrt(a * a + b * b);
      }
      return all;
    });
  }

  /** Takes the best-fitting tone of a frequency out of the signal, and gives its mean square. */
  removeTone(hz: number): number {
    const phases = this.times.map((t) => 2 * Math.PI * hz * t);
    return this.removeFit(phases.map(Math.cos), phases.map(Math.sin)) / 2;
  }

  /** Subtracts the least-squares mix of two shapes, and gives the sum of its squared amounts. */
  private removeFit(first: Float64Array, second: Float64Array): number {
    const [aa, ab, bb] = [
      this.product(first, first),
      this.product(first, second),
      this.product(second, second),
    ];
    let squares = 0;
    for (const values of this.axes) {
      const [va, vb] = [this.product(values, first), this.product(values, second)];
      const a = (va * bb - vb * ab) / (aa * bb - ab * ab);
      const b = (vb * aa - va * ab) / (aa * bb - ab * ab);
      for (let index = 0; index < values.length; index++) {
        values[index] = (values[index] ?? 0) - a * (first[index] ?? 0) - b * (second[index] ?? 0);
      }
      squares += a * a + b * b;
    }
    return squares;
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
