import { meanRate, resample } from '@/core/signal/resample';
import { median } from '@/core/signal/stats';

/** Grey levels, and the seconds at which their frames were taken. */
export interface Trace {
  times: number[];
  levels: number[];
}

export const RATE_HZ = 30;
/** 40 to 200 a minute, with a little room. */
export const LOW_HZ = 38 / 60;
export const HIGH_HZ = 205 / 60;

/** Steps each way that together hold a slow beat. */
const BEAT_REACH = 18;
/** A change this many times what nine frames in ten stay under is a step of exposure, or a glitch. */
const JUMP = 4;
/** A stretch this many times as lively as most is a moving finger. */
const JOLT = 1.5;

export function movingMean(values: Float64Array, reach: number): Float64Array {
  const sums = new Float64Array(values.length + 1);
  values.forEach((value, at) => (sums[at + 1] = sums[at]! + value));
  return values.map((_value, at) => {
    const from = Math.max(0, at - reach);
    const to = Math.min(values.length, at + reach + 1);
    return (sums[to]! - sums[from]!) / (to - from);
  });
}

const overABeat = (values: Float64Array): Float64Array =>
  movingMean(movingMean(values, BEAT_REACH), BEAT_REACH);

function withoutJumps(levels: number[]): number[] {
  const changes = levels.map((level, at) => level - (levels[at - 1] ?? level));
  const sizes = Float64Array.from(changes, Math.abs).filter(Boolean).sort();
  const limit = JUMP * (sizes[Math.floor(0.9 * sizes.length)] ?? 0);
  let level = 0;
  return changes.map((change) => (level += Math.abs(change) > limit ? 0 : change));
}

/** Faster frames are averaged, or a lamp's flicker would fold down to a pulse's rate. */
function atEvenSteps({ times, levels }: Trace): Float64Array {
  const reach = Math.round((meanRate(times) || 0) / RATE_HZ) >> 1;
  const stride = 2 * reach + 1;
  let fine = resample(times, withoutJumps(levels), RATE_HZ * stride);
  if (reach === 0) return fine;
  for (let pass = 0; pass < 3; pass++) fine = movingMean(fine, reach);
  return fine.filter((_level, at) => at % stride === 0);
}

/** What is slower than a beat is breathing, pressure and exposure. */
function withoutDrift(values: Float64Array): Float64Array {
  const drift = overABeat(values);
  return values.map((value, at) => value - drift[at]!);
}

/** The trace at `RATE_HZ`, without its drift. */
export function pulseWave(trace: Trace): Float64Array {
  return withoutDrift(atEvenSteps(trace));
}

/** The wave's slope, in which beats stand out from breathing, with jolts turned down. */
export function pulseSlope(trace: Trace): Float64Array {
  const even = atEvenSteps(trace);
  const slope = withoutDrift(even.subarray(1).map((level, at) => level - even[at]!));
  const squares = movingMean(slope, 1).map((value) => value ** 2);
  const power = overABeat(squares);
  const most = JOLT ** 2 * median(power);
  return slope.map((value, at) => (power[at]! > most ? (value * most) / power[at]! : value));
}
