import { clamp } from '@/core/numbers/format';
import { meanRate } from '@/core/signal/resample';
import type { VectorSample } from '@/core/signal/source';
import { peakOf, type Spectrum } from '@/core/signal/spectrum';
import { median } from '@/core/signal/stats';
import { STANDARD_GRAVITY } from '@/core/units';
import { UnevenSignal } from './unevenSignal';

export interface Vibration {
  /** RMS over the three axes, from `LOWEST_HZ` up. */
  velocityMmS: number;
  /** The frequency with the most velocity. Null where nothing stands out from the noise. */
  hz: number | null;
  /** Half the sample rate. */
  highestHz: number;
}

export const WINDOW_S = 4;
/** Windows overlap, so that each moment counts alike under their tapers. */
export const EVERY_S = 1;
/** Slower movement is handling, and its velocity would swamp the rest. */
export const LOWEST_HZ = 2;
/** A weaker reading is not told apart from a sensor's noise. */
export const FAINTEST_MM_S = 0.3;

const SHORTEST_S = 0.95;
const FEWEST_SAMPLES = 16;
const MOST_TONES = 4;
/** A tone stands this many times above the spectrum's median. Noise does not. */
const PROMINENCE = 5;
/** A poor phone's noise over three axes, in g²/Hz, and the error of its timestamps in seconds. */
const SENSOR_NOISE = 3 * 400e-6 ** 2;
const TIMING_ERROR = 1e-3;
/** The velocity of noise rests on a few low bins, so its square can be this many times the usual. */
const NOISE_MARGIN = 3.5;

interface Part {
  hz: number;
  /** Mean square, in g². */
  power: number;
}

const squaredVelocity = ({ hz, power }: Part): number =>
  power * ((1000 * STANDARD_GRAVITY) / (2 * Math.PI * hz)) ** 2;

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

/** Dropped samples lower the mean rate, but not what the rest can show. */
function sampleRate(samples: readonly VectorSample[]): number {
  const times = samples.map(({ t }) => t);
  const mean = meanRate(times);
  const usualStep = median(times.slice(1).map((t, index) => t - (times[index] ?? NaN)));
  return clamp(1 / usualStep, mean, mean * 1.3);
}

/**
 * The velocity of what is left once the tones are out. Flat noise counts only beyond what a sensor
 * and its clock can explain, since at low frequencies a little of it is a lot of velocity.
 */
function broadband(rest: Spectrum, tones: Part[], highestHz: number): Part & { squared: number } {
  const { amplitudes, hzPerBin, powerScale } = rest;
  const first = Math.ceil(LOWEST_HZ / hzPerBin);
  const bins = Array.from(amplitudes.subarray(first, highestHz / hzPerBin), (size, index) => ({
    hz: (first + index) * hzPerBin,
    power: size ** 2 / powerScale,
  }));
  const jitter = sum(tones.map(({ hz, power }) => power * (2 * Math.PI * hz * TIMING_ERROR) ** 2));
  const explained = (SENSOR_NOISE + jitter / highestHz) * hzPerBin;
  const noise = Math.min(explained, median(bins.map(({ power }) => power)) / Math.LN2);
  const all = sum(bins.map(squaredVelocity));
  const ofNoise = sum(bins.map(({ hz }) => squaredVelocity({ hz, power: noise })));
  const squared = all > NOISE_MARGIN * ofNoise ? all - ofNoise : 0;
  const top = bins.reduce((a, b) => (squaredVelocity(b) > squaredVelocity(a) ? b : a));
  return { hz: top.hz, power: (top.power * powerScale) / 2, squared };
}

/** For a few seconds of acceleration in g, at any spacing. Null if they are too few or too slow. */
export function vibrationOf(samples: readonly VectorSample[]): Vibration | null {
  const span = (samples.at(-1)?.t ?? NaN) - (samples[0]?.t ?? NaN);
  if (!(span >= SHORTEST_S) || samples.length < FEWEST_SAMPLES) return null;
  const highestHz = sampleRate(samples) / 2;
  if (highestHz < 2 * LOWEST_HZ) return null;

  const signal = new UnevenSignal(samples, 2 * highestHz);
  const tones: Part[] = [];
  let rest = signal.spectrum();
  while (tones.length < MOST_TONES) {
    const peak = peakOf(rest, 1 / span, highestHz - 1 / span);
    const floor = median(rest.amplitudes.subarray(0, highestHz / rest.hzPerBin));
    if (!peak || peak.amplitude <= PROMINENCE * floor) break;
    tones.push({ hz: peak.hz, power: signal.removeTone(peak.hz) });
    rest = signal.spectrum();
  }

  const noisy = broadband(rest, tones, highestHz);
  const counted = tones.filter(({ hz }) => hz >= LOWEST_HZ * 0.98);
  const candidates = noisy.squared > 0 ? [...counted, noisy] : counted;
  const [dominant] = candidates.slice().sort((a, b) => squaredVelocity(b) - squaredVelocity(a));
  const velocityMmS = Math.sqrt(sum(counted.map(squaredVelocity)) + noisy.squared);
  return { velocityMmS, hz: dominant?.hz ?? null, highestHz };
}
