import { peakOf, spectrumOf } from '@/core/signal/spectrum';

/** One level for each line of a frame. */
export type Profile = Float64Array;

export interface Complex {
  real: number;
  imaginary: number;
}

export const TURN = 2 * Math.PI;

export const sizeOf = ({ real, imaginary }: Complex): number => Math.hypot(real, imaginary);
export const turnsOf = ({ real, imaginary }: Complex): number => Math.atan2(imaginary, real) / TURN;

export function meanOf(values: Profile): number {
  let sum = 0;
  for (let at = 0; at < values.length; at++) sum += values[at]!;
  return sum / values.length;
}

export function meanProfile(profiles: Profile[]): Profile {
  const mean = new Float64Array(profiles[0]?.length ?? 0);
  for (const profile of profiles)
    for (let line = 0; line < mean.length; line++) mean[line]! += profile[line]! / profiles.length;
  return mean;
}

/** The nearest parabola, which is all that a lens's vignetting and a lamp off to one side give. */
export function smoothField(profile: Profile): Profile {
  const slope = profile.map((_, line) => line - (profile.length - 1) / 2);
  const meanSquare = meanOf(slope.map((x) => x * x));
  const bend = slope.map((x) => x * x - meanSquare);
  const shareOf = (shape: Profile): number =>
    meanOf(shape.map((x, line) => x * profile[line]!)) / meanOf(shape.map((x) => x * x));
  const [mean, sloped, bent] = [meanOf(profile), shareOf(slope), shareOf(bend)];
  return slope.map((x, line) => Math.max(mean / 10, mean + sloped * x + bent * bend[line]!));
}

/** The RMS of what its smooth field leaves of a profile, as a share of the mean. */
export function roughnessOf(profile: Profile): number {
  const squares = smoothField(profile).map((level, line) => (profile[line]! - level) ** 2);
  return Math.sqrt(meanOf(squares)) / meanOf(profile) || 0;
}

/** The wave in a profile that has so many bands to the frame. */
export function waveIn(profile: Profile, bands: number): Complex {
  const step = (-TURN * bands) / profile.length;
  const wave = { real: 0, imaginary: 0 };
  for (let line = 0; line < profile.length; line++) {
    wave.real += profile[line]! * Math.cos(step * line);
    wave.imaginary += profile[line]! * Math.sin(step * line);
  }
  return wave;
}

/** Short pulses have harmonics as strong as their first, to within this share. */
const AS_STRONG = 0.75;

/** How many bands to a frame the profiles have most strongly. It is rough below two. */
export function strongestBands(profiles: Profile[]): number {
  const spectra = profiles.map((profile) => spectrumOf(profile, profile.length));
  const amplitudes = meanProfile(spectra.map((spectrum) => spectrum.amplitudes));
  const spectrum = { amplitudes, hzPerBin: spectra[0]?.hzPerBin ?? 1 };
  const highest = peakOf(spectrum);
  if (!highest) return 1;
  for (let harmonic = 6; harmonic > 1; harmonic--) {
    const lower = peakOf(spectrum, highest.hz / harmonic - 0.3, highest.hz / harmonic + 0.3);
    if (lower && lower.amplitude > AS_STRONG * highest.amplitude) return lower.hz;
  }
  return highest.hz;
}

/** Where `score` is highest: a search by `step`, and then finer ones around the best. */
export function bestOf(
  score: (x: number) => number,
  low: number,
  high: number,
  step: number,
): number {
  let best = { x: low, score: -Infinity };
  for (let [round, from, to, by] = [0, low, high, step]; round < 3; round++) {
    for (let x = from; x <= to; x += by) {
      const value = score(x);
      if (value > best.score) best = { x, score: value };
    }
    [from, to, by] = [best.x - by, best.x + by, by / 6];
  }
  return best.x;
}
