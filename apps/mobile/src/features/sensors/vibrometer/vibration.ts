import type { VectorSample } from '@/core/signal/source';
import { peakOf, type Spectrum } from '@/core/signal/spectrum';
import { median } from '@/core/signal/stats';
import { STANDARD_GRAVITY } from '@/core/units';
import { bestTimed } from './timing';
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
const MOST_TONES = 4;
/** A tone stands this many times above the spectrum's median. Noise does not. */
const PROMINENCE = 5;
/** The worst of sensors: its noise over three axes in g², and its timestamps' error in seconds. */
const SENSOR_NOISE = 3 * 0.025 ** 2;
const TIMING_ERROR = 1e-3;
/** Noise is as strong below this as above it. A machine's rumble is not. */
const QUIET_BELOW_HZ = 8;
/** By chance, a band of noise can exceed its usual power by this many times, over √(Hz × seconds). */
const NOISE_MARGIN = 9;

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
  function band(lowHz: number, highHz: number): Part[] {
    const first = Math.ceil(lowHz / hzPerBin);
    const sizes = amplitudes.subarray(first, Math.ceil(Math.min(highHz, highestHz) / hzPerBin));
    return Array.from(sizes, (size, index) => ({
      hz: (first + index) * hzPerBin,
      power: size ** 2 / powerScale,
    }));
  }
  const usual = (highHz: number): number =>
    median(band(LOWEST_HZ, highHz).map(({ power }) => power));
  const jitter = sum(tones.map(({ hz, power }) => power * (2 * Math.PI * hz * TIMING_ERROR) ** 2));
  const noise = Math.min(
    ((SENSOR_NOISE + jitter) / highestHz) * hzPerBin,
    usual(highestHz) / Math.LN2,
    2 * usual(QUIET_BELOW_HZ),
  );

  let squared = 0;
  let top: Part | undefined;
  for (let lowHz = LOWEST_HZ; lowHz < highestHz; lowHz *= 2) {
    const bins = band(lowHz, 2 * lowHz);
    const all = sum(bins.map(squaredVelocity));
    const ofNoise = sum(bins.map(({ hz }) => squaredVelocity({ hz, power: noise })));
    if (all <= (1 + NOISE_MARGIN / Math.sqrt(lowHz * span)) * ofNoise) continue;
    squared += all - ofNoise;
    top = strongest(top ? [top, ...bins] : bins);
  }
  return { top: top && { hz: top.hz, power: (top.power * powerScale) / 2 }, squared };
}

/** For a few seconds of acceleration in g, at any spacing. Null if they are too few or too slow. */
export function vibrationOf(samples: readonly VectorSample[]): Vibration | null {
  const span = (samples.at(-1)?.t ?? NaN) - (samples[0]?.t ?? NaN);
  if (!(span >= SHORTEST_S) || samples.length < FEWEST_SAMPLES) return null;
  const [signal, whole] = bestTimed(samples, LOWEST_HZ);
  const { highestHz } = signal;
  if (highestHz < 2 * LOWEST_HZ) return null;

  const tones: Part[] = [];
  let rest = whole;
  while (tones.length < MOST_TONES) {
    const peak = peakOf(rest, 1 / span, highestHz - 1 / span);
    const floor = median(rest.amplitudes.subarray(0, highestHz / rest.hzPerBin));
    if (!peak || peak.amplitude <= PROMINENCE * floor) break;
    tones.push({ hz: peak.hz, power: signal.removeTone(peak.hz) });
    rest = signal.spectrum();
  }

  const noisy = broadband(rest, tones, signal);
  const counted = tones.filter(({ hz }) => hz >= LOWEST_HZ * 0.98);
  const dominant = strongest(noisy.top ? [...counted, noisy.top] : counted);
  const velocityMmS = Math.sqrt(sum(counted.map(squaredVelocity)) + noisy.squared);
  return { velocityMmS, hz: dominant?.hz ?? null, highestHz };
}
