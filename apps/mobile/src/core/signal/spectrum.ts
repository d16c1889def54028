import FFT from 'fft.js';

export interface Spectrum {
  /** Scaled so that a sine of amplitude 1 peaks at 1. */
  amplitudes: Float64Array;
  hzPerBin: number;
  /** Divide a sum of squared amplitudes by this to get that band's mean square. */
  powerScale: number;
}

export interface SpectralPeak {
  hz: number;
  amplitude: number;
}

/** Zero padding puts several bins on each peak, for callers that draw or compare single bins. */
const PADDING = 2;
/** The noise bandwidth of a Hann window, in bins. */
const HANN_BANDWIDTH = 1.5;
/** Raised to this power, the peak of a Hann window is nearest to a parabola. */
const PARABOLIC_POWER = 0.22;

// Callers ask for the same lengths again and again, so what depends only on those is kept.
const workspaces = new Map<number, { fft: FFT; input: Float64Array; output: Float64Array }>();
let hann = new Float64Array();

/**
 * The spectrum of one or more axes together. Each holds evenly spaced values, already under a Hann
 * window whose mean is 1.
 */
export function spectrumOfWindowed(axes: Float64Array[], rateHz: number, padding = 1): Spectrum {
  const count = Math.max(1, axes[0]?.length ?? 0);
  const size = 2 ** Math.ceil(Math.log2(Math.max(4, count * padding)));
  const workspace = workspaces.get(size) ?? {
    fft: new FFT(size),
    input: new Float64Array(size),
    output: new Float64Array(2 * size),
  };
  workspaces.set(size, workspace);
  const { fft, input, output } = workspace;

  const bins = size / 2 + 1;
  const amplitudes = new Float64Array(bins);
  for (const values of axes) {
    input.fill(0, values.length).set(values);
    fft.realTransform(output, input);
    for (let bin = 0; bin < bins; bin++) {
      const real = output[2 * bin] ?? 0;
      const imaginary = output[2 * bin + 1] ?? 0;
      amplitudes[bin] = (amplitudes[bin] ?? 0) + real * real + imaginary * imaginary;
    }
  }
  const gain = 2 / count;
  for (let bin = 0; bin < bins; bin++) amplitudes[bin] = gain * Math.sqrt(amplitudes[bin] ?? 0);
  return { amplitudes, hzPerBin: rateHz / size, powerScale: HANN_BANDWIDTH * size * gain };
}

/** The spectrum of evenly spaced values, with their mean removed and a Hann window. */
export function spectrumOf(values: ArrayLike<number>, rateHz: number): Spectrum {
  const count = values.length;
  if (hann.length !== count) {
    hann = new Float64Array(count).map(
      (_, index) => 1 - Math.cos((2 * Math.PI * (index + 0.5)) / count),
    );
  }
  let mean = 0;
  for (let index = 0; index < count; index++) mean += (values[index] ?? 0) / count;
  const windowed = hann.map((weight, index) => weight * ((values[index] ?? 0) - mean));
  return spectrumOfWindowed([windowed], rateHz, PADDING);
}

/** The most of a tone's amplitude that a Hann window leaks to a frequency so many cycles away. */
export function leakageAt(cycles: number): number {
  return cycles < 2 ? 1 : 1 / (Math.PI * cycles * (cycles * cycles - 1));
}

/** The highest summit in a band, placed between bins by a parabola. Null if the band has none. */
export function peakOf(
  { amplitudes, hzPerBin }: Pick<Spectrum, 'amplitudes' | 'hzPerBin'>,
  lowHz = 0,
  highHz = Infinity,
): SpectralPeak | null {
  const at = (bin: number): number => amplitudes[bin] ?? 0;
  const last = Math.min(amplitudes.length - 2, Math.round(highHz / hzPerBin));
  let [top, highest] = [-1, 0];
  for (let bin = Math.max(1, Math.round(lowHz / hzPerBin)); bin <= last; bin++) {
    const here = amplitudes[bin] ?? 0;
    if (here > highest && here > at(bin - 1) && here >= at(bin + 1)) [top, highest] = [bin, here];
  }
  if (top < 0) return null;
  const level = (bin: number): number => at(bin) ** PARABOLIC_POWER;
  const [left, middle, right] = [level(top - 1), level(top), level(top + 1)];
  const shift = (left - right) / (2 * (left - 2 * middle + right)) || 0;
  return {
    hz: (top + shift) * hzPerBin,
    amplitude: (middle - ((left - right) * shift) / 4) ** (1 / PARABOLIC_POWER),
  };
}
