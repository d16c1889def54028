import { peakOf, spectrumOf, type SpectralPeak } from '@/core/signal/spectrum';
import { median } from '@/core/signal/stats';
import { HIGH_HZ, LOW_HZ, RATE_HZ } from './wave';

interface Line extends SpectralPeak {
  /** How many times higher it is than the spectrum around it. */
  clarity: number;
}

const AROUND_HZ = 1.3;
/** Noise never has lines as clear as the first, and seldom as clear as the second. */
const CERTAIN = 9;
const CLEAR = 5.2;
/** The same two, for a line looked for at one given place. */
const PRESENT = 3.6;
const DOUBTFUL = 2.2;
/** Weaker than this beside the spectrum's highest point, a line is only that point's echo. */
const LEAST_STRENGTH = 0.04;
/** A beat's second harmonic is at most this many times as strong as its first. */
const STRONGEST_HARMONIC = 10;
/** A second rhythm this strong leaves it open which is the pulse. */
const RIVAL_STRENGTH = 0.6;
/** A pulse keeps this share of its strength in each third of the time. */
const LASTING = 0.55;
/** Slower than this, a line is breathing, even if it divides the pulse's rate. */
const BREATHING_HZ = 0.48;
const SAME_HZ = 0.03;

function linesOf(slope: Float64Array, highHz: number): Line[] {
  const { amplitudes: raw, hzPerBin } = spectrumOf(slope, RATE_HZ);
  // In a slope, drift is level and a sensor's noise rises with frequency. This splits the difference.
  const amplitudes = raw.map((amplitude, bin) => amplitude / Math.sqrt(bin + 1));
  const least = LEAST_STRENGTH * Math.max(...amplitudes);
  const [first, reach] = [Math.round(BREATHING_HZ / hzPerBin), Math.round(AROUND_HZ / hzPerBin)];
  const lines: Line[] = [];
  for (let bin = first; bin * hzPerBin <= highHz; bin++) {
    const peak = peakOf({ amplitudes, hzPerBin }, bin * hzPerBin, bin * hzPerBin);
    if (!peak || peak.amplitude < least) continue;
    const around = median(amplitudes.subarray(Math.max(first, bin - reach), bin + reach + 1));
    lines.push({ ...peak, clarity: peak.amplitude / around });
  }
  return lines;
}

/** Whether a rhythm runs from start to end, as a chance run of noise does not. */
function lasts(slope: Float64Array, hz: number): boolean {
  const third = Math.floor(slope.length / 3);
  const strengths = [0, third, 2 * third].map((from) => {
    const { amplitudes, hzPerBin } = spectrumOf(slope.subarray(from, from + third), RATE_HZ);
    return amplitudes[Math.round(hz / hzPerBin)] ?? 0;
  });
  return Math.min(...strengths) >= LASTING * Math.max(...strengths);
}

const strengthOf = (lines: Line[]): number => Math.hypot(...lines.map((line) => line.amplitude));

/**
 * The rate in hertz of a pulse that keeps its pace, even deep in noise, from the lines in its
 * slope's spectrum. Null if there is none, or if the lines could be those of two rates.
 */
export function steadyRate(slope: Float64Array, frameHz: number): number | null {
  const lines = linesOf(slope, Math.min(2 * HIGH_HZ, frameHz / 2));
  const lineAt = (hz: number, harmonic: number, clarity = PRESENT): Line | undefined =>
    lines.find((line) => Math.abs(line.hz / harmonic - hz) < SAME_HZ && line.clarity >= clarity);
  const present = lines.filter(({ clarity }) => clarity >= PRESENT);

  // A deep notch in each beat makes a harmonic the strongest line, so they are weighed together.
  const families = present.map((line) => {
    const second = lineAt(line.hz, 2);
    if (!second || second.amplitude > STRONGEST_HARMONIC * line.amplitude) return [line];
    return [line, second].concat(lineAt(line.hz, 3) ?? []);
  });
  const [family = []] = families.sort((a, b) => strengthOf(b) - strengthOf(a));
  const [top] = [...family].sort((a, b) => b.amplitude - a.amplitude);
  const clarity = Math.hypot(...family.map((line) => line.clarity));
  if (!top || clarity < CLEAR || (clarity < CERTAIN && !lasts(slope, top.hz))) return null;
  const hz = top.hz / (family.indexOf(top) + 1);

  const mayBeHarmonic = family.length === 1 && lineAt(hz / 2, 1, DOUBTFUL);
  // With few frames a second, a faster pulse's harmonic folds down to here.
  const faster = frameHz - hz < 2 * HIGH_HZ && lineAt((frameHz - hz) / 2, 1);
  const mayBeFolded =
    faster && faster !== top && STRONGEST_HARMONIC * faster.amplitude > top.amplitude;
  const hasRival = present.some(
    (line) =>
      !family.includes(line) &&
      line.hz >= LOW_HZ &&
      // Beyond this lie the side lines that breathing gives the second harmonic.
      line.hz < Math.min(HIGH_HZ, 1.7 * hz) &&
      line.amplitude > RIVAL_STRENGTH * top.amplitude,
  );
  return mayBeHarmonic || mayBeFolded || hasRival ? null : hz;
}
