import { median, statsOf } from '@/core/signal/stats';
import { movingMean, RATE_HZ } from './wave';

/** Blood arrives much faster than it drains. Noise and swaying rise as they fall, with no skew. */
const LEAST_SKEW = 0.8;
/** Steps each way in which a beat is the steepest: under the fastest pulse's interval. */
const ALONE = 7;
/** Breathing stretches and shortens healthy intervals by up to this ratio. */
const STRETCH = 1.5;
/** The share of the time that such intervals must fill. */
const LEAST_COVER = 0.65;
/** How well a beat must correlate with the usual beat, and by what ratio its size may differ. */
const LEAST_LIKENESS = 0.8;
const SWELL = 1.8;

const isWithin = (ratio: number, value: number, usual: number): boolean =>
  value < usual * ratio && value > usual / ratio;

function resembles(beat: Float64Array, usual: Float64Array): boolean {
  const [size, usualSize] = [Math.hypot(...beat), Math.hypot(...usual)];
  const product = beat.reduce((sum, value, at) => sum + value * usual[at]!, 0);
  return isWithin(SWELL, size, usualSize) && product >= LEAST_LIKENESS * size * usualSize;
}

/** The steepest places, leaving out the weaker echo that follows each beat. */
function onsetsOf(slope: Float64Array): number[] {
  const steepest = (at: number, reach: number): number =>
    Math.max(...slope.subarray(Math.max(0, at - reach), at + reach + 1));
  return Array.from(slope.keys())
    .slice(ALONE, -ALONE)
    .filter((at) => slope[at] === steepest(at, ALONE) && slope[at] > steepest(at, RATE_HZ) / 2);
}

/**
 * The mean rate in hertz of beats that can be told one by one, however their pace wanders. Null
 * unless they have a pulse's sudden onset, resemble each other and fill most of the time.
 */
export function countedRate(rough: Float64Array): number | null {
  const smooth = movingMean(movingMean(rough, 1), 1);
  const { spread } = statsOf(smooth);
  const skew = statsOf(smooth.map((value) => (value / spread) ** 3)).mean;
  if (!(Math.abs(skew) >= LEAST_SKEW)) return null;
  const slope = smooth.map((value) => value * Math.sign(skew));

  const onsets = onsetsOf(slope);
  const shapes = onsets.map((at) => slope.subarray(at - ALONE, at + ALONE + 1));
  const usualShape = new Float64Array(2 * ALONE + 1).map((_value, at) =>
    median(shapes.map((shape) => shape[at]!)),
  );
  const alike = onsets.filter((_at, n) => resembles(shapes[n]!, usualShape));
  const intervals = alike.slice(1).map((at, n) => at - alike[n]!);
  const usual = median(intervals);
  const { mean, count } = statsOf(intervals.filter((steps) => isWithin(STRETCH, steps, usual)));
  return mean * count >= LEAST_COVER * slope.length ? RATE_HZ / mean : null;
}
