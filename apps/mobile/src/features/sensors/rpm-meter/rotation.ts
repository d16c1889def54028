import { meanRate } from '@/core/signal/resample';
import type { ScalarSample, VectorSample } from '@/core/signal/source';
import { median, statsOf, VectorStats } from '@/core/signal/stats';
import { magnitude } from '@/core/signal/vector';
import { RecentSamples } from '../kit/recentSamples';

export const RPM_PER_RADIAN_S = 60 / (2 * Math.PI);

export interface RpmSample extends ScalarSample {
  /** The fastest that this way of measuring can follow. */
  highest: number;
}

type Tachometer = (sample: VectorSample) => RpmSample | null;

const EVERY_S = 0.2;

/** 2,000° a second, which nearly all phones' gyroscopes have. Used where the system does not say. */
const USUAL_RANGE = (2000 * Math.PI) / 180;
const MEAN_OVER_S = 1;
const SATURATED = 0.99;

/** For a phone on the turning part, at any angle. `range` is in rad/s. NaN once it saturates. */
export function gyroTachometer(range: number | null): Tachometer {
  const limit = range ?? USUAL_RANGE;
  const recent = new RecentSamples<VectorSample>(MEAN_OVER_S, EVERY_S);
  return (sample) => {
    const samples = recent.add(sample);
    if (!samples) return null;
    // The vectors are averaged, not their sizes, so that noise and wobble cancel.
    const stats = new VectorStats();
    for (const each of samples) stats.add(each);
    const peak = Math.max(...[stats.x, stats.y, stats.z].flatMap(({ min, max }) => [-min, max]));
    const rpm = magnitude(stats.mean) * RPM_PER_RADIAN_S;
    const value = peak < limit * SATURATED ? rpm : NaN;
    return { t: sample.t, value, highest: limit * RPM_PER_RADIAN_S };
  };
}

const WINDOW_S = 9;
export const SLOWEST_PULSED_RPM = 20;
const SAMPLES_A_TURN = 5;
/** In µT: well above noise. */
const LEAST_SWING = 8;
const LATEST_S = 2;
const FEWEST_PULSES = 3;
/** How far an interval may be from a whole number of turns. */
const IRREGULARITY = 0.3;

/** The times at which the axis that swings most rises through its upper threshold. */
function pulseTimes(samples: readonly VectorSample[]): number[] {
  const swings = (['x', 'y', 'z'] as const).map((axis) => {
    const { min, max } = statsOf(samples.map((sample) => sample[axis]));
    return { axis, min, swing: max - min };
  });
  const { axis, min, swing } = swings.reduce((a, b) => (b.swing > a.swing ? b : a));
  if (swing < LEAST_SWING) return [];
  const [low, high] = [min + 0.4 * swing, min + 0.6 * swing];
  const times: number[] = [];
  let armed = false;
  samples.forEach((sample, index) => {
    const before = samples[index - 1];
    if (sample[axis] < low) armed = true;
    if (!armed || !before || sample[axis] < high) return;
    armed = false;
    const share = (high - before[axis]) / (sample[axis] - before[axis]);
    times.push(before.t + share * (sample.t - before.t));
  });
  return times;
}

function pulsedRpm(samples: readonly VectorSample[], now: number): number {
  const all = pulseTimes(samples);
  const times = all.filter((t, index) => t > now - LATEST_S || index >= all.length - FEWEST_PULSES);
  if (times.length < FEWEST_PULSES) return NaN;
  const gaps = times.slice(1).map((t, index) => t - (times[index] ?? NaN));
  const usual = median(gaps);
  // A pulse that fell between two samples leaves a gap of two turns.
  const turns = gaps.map((gap) => gap / usual);
  const regular = turns.every(
    (each) => each > 0.5 && Math.abs(each - Math.round(each)) < IRREGULARITY,
  );
  const [first = NaN, last = NaN] = [times[0], times.at(-1)];
  if (!regular || now - last > 2.5 * usual) return NaN;
  return (60 * turns.reduce((sum, each) => sum + Math.round(each), 0)) / (last - first);
}

/** For a still phone that a magnet passes once a turn. NaN without steady pulses. */
export function magnetTachometer(): Tachometer {
  const recent = new RecentSamples<VectorSample>(WINDOW_S, EVERY_S);
  return (sample) => {
    const samples = recent.add(sample);
    if (!samples) return null;
    const highest = (60 * meanRate(samples.map(({ t }) => t))) / SAMPLES_A_TURN;
    // The last seconds alone where they are enough, so that an earlier, closer pass is forgotten.
    const latest = samples.filter(({ t }) => t > sample.t - LATEST_S);
    const value = pulsedRpm(latest, sample.t) || pulsedRpm(samples, sample.t);
    return { t: sample.t, value, highest };
  };
}
