import { linearFit, sumOfProducts } from '@/core/signal/leastSquares';
import { median, statsOf, stepsOf } from '@/core/signal/stats';

/** In steps. Less is the rounding of the times. */
const LEAST_LATENESS = 1e-4;
/** A real speed gives 1, or 0 where only the timestamps are uneven. An alias gives 4 or more. */
const MOST_SPEED_RATIO = 2.5;
/** By chance, this withholds at most one reading in 400. */
const STANDARD_ERRORS = 3;
const HARMONICS = 8;
/** The share of a turn, on each side of a sample, that gives the slope there. */
const SLOPE_REACH = 1 / 24;

/** How late each sample is, in steps, against the even steps that fit best. */
function latenessOf(times: number[]): number[] {
  const steps = stepsOf(times);
  const usual = median(steps);
  let place = 0;
  const places = [0, ...steps.map((step) => (place += Math.max(1, Math.round(step / usual))))];
  const since = times.map((t) => t - (times[0] as number));
  const [start = NaN, stepS = NaN] = linearFit([places.map(() => 1), places], since);
  return since.map((t, at) => (t - start) / stepS - (places[at] as number));
}

function slopesOf(levels: number[], reach: number): number[] {
  return levels.map((_, at) => {
    let rise = 0;
    for (let step = 1; step <= reach; step++) {
      rise += (levels[at + step] ?? NaN) - (levels[at - step] ?? NaN);
    }
    return rise / (reach * (reach + 1)) || 0;
  });
}

/** What is left once the first harmonics of the pulses are taken out. */
function withoutPulses(levels: number[], turns: number[]): number[] {
  const { mean } = statsOf(levels);
  const left = levels.map((level) => level - mean);
  for (let harmonic = 1; harmonic <= HARMONICS; harmonic++) {
    for (const part of [Math.cos, Math.sin]) {
      const wave = turns.map((turn) => part(2 * Math.PI * harmonic * turn));
      const size = sumOfProducts(wave, left) / sumOfProducts(wave, wave) || 0;
      wave.forEach((value, at) => ((left[at] as number) -= size * value));
    }
  }
  return left;
}

/**
 * Near a multiple of the sample rate, a fast turn gives the pulses of a slow one. But a sample that
 * comes late then finds the field much further on than so slow a turn allows. Perfectly even
 * samples cannot tell.
 */
export function isAlias(hz: number, times: number[], levels: number[]): boolean {
  const lateness = latenessOf(times);
  const { rms } = statsOf(lateness);
  if (rms < LEAST_LATENESS) return false;
  const stepS = median(stepsOf(times));
  const slopes = slopesOf(levels, Math.ceil(SLOPE_REACH / (hz * stepS)));
  const evenTurns = times.map((t, at) => hz * (t - stepS * (lateness[at] as number)));
  // Taking steps removes what is slow, such as the effect of a changing speed.
  const due = stepsOf(slopes.map((slope, at) => slope * (lateness[at] as number)));
  const found = withoutPulses(stepsOf(levels), evenTurns.slice(1));
  const agreement = Math.abs(sumOfProducts(due, found));
  const byChance =
    rms * Math.hypot(...stepsOf(found).map((step, at) => step * (slopes[at + 1] as number)));
  return (
    agreement > Math.max(STANDARD_ERRORS * byChance, MOST_SPEED_RATIO * sumOfProducts(due, due))
  );
}
