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

/** Zero padding puts several bins on each peak, which makes its interpolation accurate. */
const PADDING = 2;
/** The noise bandwidth of a Hann window, in bins. */
const HANN_BANDWIDTH = 1.5;

// Callers ask for one length again and again, so what depends only on it is kept.
let workspace: { transform: FFT; windowed: Float64Array; complex: Float64Array } | undefined;
let hann = new Float64Array();

/** The spectrum of evenly spaced values, with their mean removed and a Hann window. */
export function spectrumOf(values: ArrayLike<number>, rateHz: number): Spectrum {
  const count = values.length;
  const size = 2 ** Math.ceil(Math.log2(Math.max(4, count * PADDING)));
  if (workspace?.transform.size !== size) {
    const [windowed, complex] = [new Float64Array(size), new Float64Array(2 * size)];
    workspace = { transform: new FFT(size), windowed, complex };
  }
  if (hann.length !== count) {
    hann = new Float64Array(count).map(
      (_, index) => 0.5 - 0.5 * Math.cos((2 * Math.PI * (index + 0.5)) / count),
    );
  }
  const { transform, windowed, complex } = workspace;

  let mean = 0;
  for (let index = 0; index < count; index++) mean += (values[index] ?? 0) / count;
  for (let index = 0; index < count; index++) {
    windowed[index] = ((values[index] ?? 0) - mean) * (hann[index] ?? 0);
  }
  windowed.fill(0, count);

  transform.realTransform(complex, windowed);
  const amplitudes = new Float64Array(size / 2 + 1);
  const gain = 4 / Math.max(1, count);
  for (let bin = 0; bin < amplitudes.length; bin++) {
    const real = complex[2 * bin] ?? 0;
    const imaginary = complex[2 * bin + 1] ?? 0;
    amplitudes[bin] = gain * Math.sqrt(real * real + imaginary * imaginary);
  }
  return { amplitudes, hzPerBin: rateHz / size, powerScale: (HANN_BANDWIDTH * size * gain) / 2 };
}

/** The highest summit in a band, placed between bins by a parabola. Null if the band has none. */
export function peakOf(
  { amplitudes, hzPerBin }: Pick<Spectrum, 'amplitudes' | 'hzPerBin'>,
  lowHz = 0,
  highHz = Infinity,
): SpectralPeak | null {
  const at = (bin: number): number => amplitudes[bin] ?? 0;
  const last = Math.min(amplitudes.length - 2, Math.round(highHz / hzPerBin));
  let top = -1;
  for (let bin = Math.max(1, Math.round(lowHz / hzPerBin)); bin <= last; bin++) {
    if (at(bin) > at(top) && at(bin) > at(bin - 1) && at(bin) >= at(bin + 1)) top = bin;
  }
  if (top < 0) return null;
  const level = (bin: number): number => Math.log(Math.max(at(bin), at(top) * 1e-3));
  const [left, middle, right] = [level(top - 1), level(top), level(top + 1)];
  const shift = (left - right) / (2 * (left - 2 * middle + right)) || 0;
  return {
    hz: (top + shift) * hzPerBin,
    amplitude: Math.exp(middle - ((left - right) * shift) / 4),
  };
}
