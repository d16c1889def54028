import { clamp } from '@/core/numbers/format';
import { meanRate } from '@/core/signal/resample';
import type { VectorSample } from '@/core/signal/source';
import { peakOf, type Spectrum } from '@/core/signal/spectrum';
import { median } from '@/core/signal/stats';
import { UnevenSignal } from './unevenSignal';

/** Of a step. A smaller error in timing weakens no tone by 1%. */
const EVEN_WITHIN = 0.05;
/** The timestamps are believed unless even steps fit this much better. */
const CLEARLY = 1.02;

/** Dropped samples lower the mean rate, but not what the rest can show. */
function stampedRate(times: Float64Array): number {
  const mean = meanRate(times);
  const usualStep = median(times.subarray(1).map((t, index) => t - (times[index] ?? NaN)));
  const isBatched = usualStep * mean < 0.5;
  return isBatched ? mean : clamp(1 / usualStep, mean, mean * 1.3);
}

/** The slope of the line that fits the times best. */
function evenStep(times: Float64Array): number {
  const count = times.length;
  const moment = times.reduce((total, t, index) => total + t * (index - (count - 1) / 2), 0);
  return (12 * moment) / (count ** 3 - count);
}

/**
 * Many apps stamp a sample when it arrives, or round its time, though the sensor ticks evenly.
 * The true timing is the one under which a stronger tone fits.
 */
export function bestTimed(
  samples: readonly VectorSample[],
  lowestHz: number,
): [UnevenSignal, Spectrum] {
  function timed(times: Float64Array, rateHz: number, isEven: boolean): [UnevenSignal, Spectrum] {
    const signal = new UnevenSignal(samples, times, rateHz / 2, isEven);
    return [signal, signal.spectrum()];
  }
  function strength(signal: UnevenSignal, spectrum: Spectrum): number {
    const peak = peakOf(spectrum, lowestHz, signal.highestHz - 1 / signal.span);
    return peak ? signal.toneAt(peak.hz).power : 0;
  }

  const times = new Float64Array(samples.map(({ t }) => t - (samples[0]?.t ?? NaN)));
  const step = evenStep(times);
  const isEven = times.every((t, index) => Math.abs(t / step - index) < EVEN_WITHIN);
  if (isEven) return timed(times, 1 / step, true);
  const stamped = timed(times, stampedRate(times), false);
  const ticks = times.map((_, index) => index * step);
  const even = timed(ticks, 1 / step, true);
  return strength(...even) > CLEARLY * strength(...stamped) ? even : stamped;
}
