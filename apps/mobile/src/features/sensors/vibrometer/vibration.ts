import type { VectorSample } from '@/core/signal/source';
import type { Spectrum } from '@/core/signal/spectrum';
import { median } from '@/core/signal/stats';
import { STANDARD_GRAVITY } from '@/core/units';
import { bestTimed } from './timing';
import { removeTones } from './tones';
import type { UnevenSignal } from './unevenSignal';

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
/** The worst of sensors: its noise over three axes in g², and its timestamps' error in seconds. */
const SENSOR_NOISE = 3 * 0.025 ** 2;
const TIMING_ERROR = 1e-3;
/** Noise is as strong below this as above it. A machine's rumble is not. */
const QUIET_BELOW_HZ = 8;
/** By chance, a band of noise can exceed its usual power by this many times, over √(Hz × seconds). */
const NOISE_MARGIN = 9;
/** Under a Hann window, a mere peak of broad vibration takes this much more with it than its fit shows. */
const UNFITTED = 2 / 9;

interface Part {
  hz: number;
  /** Mean square, in g². */
  power: number;
}

const squaredVelocity = ({ hz, power }: Part): number =>
  power * ((1000 * STANDARD_GRAVITY) / (2 * Math.PI * hz)) ** 2;

const strongest = ([first, ...others]: Part[]): Part | undefined =>
  first && others.reduce((a, b) => (squaredVelocity(b) > squaredVelocity(a) ? b : a), first);

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

/**
 * The velocity of what is left once the tones are out. An octave counts only where it stands above
 * the flat noise of the sensor and its clock, since at low frequencies a little is a lot of velocity.
 */
function broadband(
  rest: Spectrum,
  tones: Part[],
  { highestHz, span }: UnevenSignal,
): { top?: Part; squared: number } {
  const { amplitudes, hzPerBin, powerScale } = rest;
  const binAt = (hz: number): number => Math.ceil(Math.min(hz, highestHz) / hzPerBin);
  const usual = (highHz: number): number =>
    median(amplitudes.subarray(binAt(LOWEST_HZ), binAt(highHz))) ** 2 / powerScale;
  const jitter = sum(tones.map(({ hz, power }) => power * (2 * Math.PI * hz * TIMING_ERROR) ** 2));
  const noise = Math.min(
    ((SENSOR_NOISE + jitter) / highestHz) * hzPerBin,
    usual(highestHz) / Math.LN2,
    2 * usual(QUIET_BELOW_HZ),
  );

  // These are powers over the square of the bin's number, as squared velocities are.
  let [excess, top] = [0, { bin: 0, share: 0 }];
  for (let lowHz = LOWEST_HZ; lowHz < highestHz; lowHz *= 2) {
    let [all, ofNoise, highest] = [0, 0, top];
    for (let bin = binAt(lowHz), end = binAt(2 * lowHz); bin < end; bin++) {
      const share = ((amplitudes[bin] ?? 0) / bin) ** 2 / powerScale;
      all += share;
      ofNoise += noise / (bin * bin);
      if (share > highest.share) highest = { bin, share };
    }
    if (all <= (1 + NOISE_MARGIN / Math.sqrt(lowHz * span)) * ofNoise) continue;
    const peaks = tones
      .filter(({ hz }) => hz >= lowHz && hz < 2 * lowHz)
      .map(({ hz, power }) => power * (hzPerBin / hz) ** 2);
    excess += all - ofNoise + UNFITTED * sum(peaks.filter((share) => share < all));
    top = highest;
  }
  const strongestBin = { hz: top.bin * hzPerBin, power: (amplitudes[top.bin] ?? 0) ** 2 / 2 };
  return {
    top: excess > 0 ? strongestBin : undefined,
    squared: squaredVelocity({ hz: hzPerBin, power: excess }),
  };
}

/** For a few seconds of acceleration in g, at any spacing. Null if they are too few or too slow. */
export function vibrationOf(samples: readonly VectorSample[]): Vibration | null {
  const span = (samples.at(-1)?.t ?? NaN) - (samples[0]?.t ?? NaN);
  if (!(span >= SHORTEST_S) || samples.length < FEWEST_SAMPLES) return null;
  const [signal, whole] = bestTimed(samples, LOWEST_HZ);
  const { highestHz } = signal;
  if (highestHz < 2 * LOWEST_HZ) return null;

  const { tones, rest } = removeTones(signal, whole);
  const noisy = broadband(rest, tones, signal);
  const counted = tones.filter(({ hz }) => hz >= LOWEST_HZ * 0.98);
  const dominant = strongest(noisy.top ? [...counted, noisy.top] : counted);
  const velocityMmS = Math.sqrt(sum(counted.map(squaredVelocity)) + noisy.squared);
  const hz = counted.find((tone) => tone === dominant)?.exactHz() ?? dominant?.hz ?? null;
  return { velocityMmS, hz, highestHz };
}
