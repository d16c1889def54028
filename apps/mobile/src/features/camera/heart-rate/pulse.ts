import { clamp } from '@/core/numbers/format';
import { meanRate, resample } from '@/core/signal/resample';
import { peakOf, spectrumOf, type SpectralPeak, type Spectrum } from '@/core/signal/spectrum';
import { median } from '@/core/signal/stats';

export const MEASURE_S = 15;

/** Grey levels, and the seconds at which their frames were taken. */
export interface Trace {
  times: number[];
  levels: number[];
}

const RATE_HZ = 30;
const SHORTEST_S = 8;
/** Fewer frames a second could not follow the fastest pulse. */
const LEAST_RATE_HZ = 7;
/** 40 to 200 a minute, with a little room. */
const LOW_HZ = 38 / 60;
const HIGH_HZ = 205 / 60;
/** What is slower than this is breathing, pressure and exposure. */
const TREND_S = 1.5;
/** Half the width of a pulse's line in the spectrum, as its rate wanders. */
const LINE_HZ = 0.15;

/** A line this much above the spectrum around it is not noise. */
const CLEAR = 3.4;
/** And each beat of a pulse correlates with the next at least this well. */
const LEAST_LIKENESS = 0.58;
/** A line at a half or a third of the strongest is the real rate, if it is this strong and clear. */
const FUNDAMENTAL_STRENGTH = 0.25;
const FUNDAMENTAL_CLEAR = 4;

function movingMean(values: Float64Array, reach: number): Float64Array {
  let total = 0;
  const sums = [0, ...values.map((value) => (total += value))];
  return values.map((_value, at) => {
    const [from, to] = [Math.max(0, at - reach), Math.min(values.length, at + reach + 1)];
    return (sums[to]! - sums[from]!) / (to - from);
  });
}

/** The trace at even steps, without its drift, and with the jolts of a moving finger cut down. */
export function pulseWave({ times, levels }: Trace): Float64Array {
  const even = resample(times, levels, RATE_HZ);
  const trend = movingMean(even, Math.floor((TREND_S * RATE_HZ) / 2));
  const wave = even.map((level, at) => level - trend[at]!);
  const limit = 4 * median(wave.map(Math.abs));
  return wave.map((value) => clamp(value, -limit, limit));
}

function band({ amplitudes, hzPerBin }: Spectrum, lowHz: number, highHz: number): Float64Array {
  return amplitudes.subarray(Math.ceil(lowHz / hzPerBin), Math.floor(highHz / hzPerBin) + 1);
}

/** How far a line stands above the higher of its two sides. A slope of noise has one high side. */
function clarity(spectrum: Spectrum, { hz, amplitude }: SpectralPeak): number {
  const reach = Math.max(0.45, hz / 4);
  const below = median(band(spectrum, hz - reach, hz - LINE_HZ));
  const above = median(band(spectrum, hz + LINE_HZ, hz + reach));
  return amplitude / Math.max(below, above);
}

/** Which harmonic the strongest line is: a deep notch in each beat can make the second the strongest. */
function harmonicNumber(spectrum: Spectrum, top: SpectralPeak): number {
  for (const number of [2, 3]) {
    const hz = top.hz / number;
    const line = hz >= LOW_HZ ? peakOf(spectrum, hz - 0.05, hz + 0.05) : null;
    if (
      line &&
      line.amplitude >= FUNDAMENTAL_STRENGTH * top.amplitude &&
      clarity(spectrum, line) >= FUNDAMENTAL_CLEAR
    )
      return number;
  }
  return 1;
}

function correlation(values: Float64Array, lag: number): number {
  let [product, early, late] = [0, 0, 0];
  for (let at = lag; at < values.length; at++) {
    product += values[at]! * values[at - lag]!;
    early += values[at - lag]! ** 2;
    late += values[at]! ** 2;
  }
  return product / Math.sqrt(early * late);
}

/** How well the wave's slope repeats after one beat. Drift can mimic a line, but not that. */
function beatLikeness(wave: Float64Array, hz: number): number {
  const period = RATE_HZ / hz;
  const reach = Math.max(1, Math.round(period / 10));
  const smooth = movingMean(wave, reach);
  const slope = smooth.subarray(2 * reach).map((value, at) => value - smooth[at]!);
  let best = 0;
  for (let lag = Math.floor(period * 0.95); lag <= Math.ceil(period * 1.05); lag++) {
    best = Math.max(best, correlation(slope, lag));
  }
  return best;
}

/** Beats a minute over one measurement, or null when there is no clear pulse. */
export function pulseRate(trace: Trace): number | null {
  const rate = meanRate(trace.times);
  if (!(rate >= LEAST_RATE_HZ) || trace.times.length / rate < SHORTEST_S) return null;
  const wave = pulseWave(trace);
  const spectrum = spectrumOf(wave, RATE_HZ);
  const top = peakOf(spectrum, LOW_HZ, 2 * HIGH_HZ);
  // Less than this is the rounding of a picture that does not change.
  if (!top || top.amplitude < 1e-3 || clarity(spectrum, top) < CLEAR) return null;
  const hz = top.hz / harmonicNumber(spectrum, top);
  return hz >= LOW_HZ && hz <= HIGH_HZ && beatLikeness(wave, hz) >= LEAST_LIKENESS ? hz * 60 : null;
}

/** A longer trace, cut into measurements. The last one reaches back to be whole. */
function measurementsOf({ times, levels }: Trace): Trace[] {
  const end = times.at(-1) ?? 0;
  const parts: Trace[] = [];
  let from = 0;
  for (let to = 1; to <= times.length; to++) {
    if (to < times.length && times[to]! - times[from]! < MEASURE_S) continue;
    if (to === times.length) while (from > 0 && end - times[from - 1]! < MEASURE_S) from--;
    parts.push({ times: times.slice(from, to), levels: levels.slice(from, to) });
    from = to;
  }
  return parts;
}

/** The median rate of a recording, or null unless most of it has a clear pulse. */
export function recordingRate(trace: Trace): number | null {
  const rates = measurementsOf(trace).map(pulseRate);
  const clear = rates.filter((rate) => rate !== null);
  return clear.length > 0 && clear.length * 2 >= rates.length ? median(clear) : null;
}
