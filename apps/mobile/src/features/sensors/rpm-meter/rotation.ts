import { meanRate } from '@/core/signal/resample';
import type { ScalarSample, VectorSample } from '@/core/signal/source';
import { median, stepsOf, VectorStats } from '@/core/signal/stats';
import { magnitude } from '@/core/signal/vector';
import { RecentSamples } from '../kit/recentSamples';
import { isAlias } from './alias';

export const RPM_PER_RADIAN_S = 60 / (2 * Math.PI);

export interface RpmSample extends ScalarSample {
  /** The fastest that this way of measuring can follow. */
  highest: number;
  /** Why a magnet gives no reading: passes fall between samples, or have since it last stood still. */
  beyond?: 'tooBrief' | 'tooFast' | 'lostCount';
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
/** Over less than this, passes caught by luck can look steady. */
const FIRST_READING_S = 1.5;
const FEWEST_PULSES = 3;
/** How far an interval may be from the usual one. */
const IRREGULARITY = 0.3;
/** A pulse counts as it rises through the one, if it has been under the other. */
const [HIGH, LOW] = [0.4, 0.2];
/** Of the strongest pulse, in samples at its full height. Any narrower, and others fall between samples. */
const LEAST_WIDTH = 1.45;
/** Keeps a speed at the very top of the range from flickering out. */
const RANGE_MARGIN = 1.02;

/** The axis that swings most, as 0 at rest and 1 at its furthest. Empty where none swings. */
function pulseLevels(samples: readonly VectorSample[]): number[] {
  const swings = (['x', 'y', 'z'] as const).map((axis) => {
    const values = samples.map((sample) => sample[axis]);
    return { values, min: Math.min(...values), max: Math.max(...values) };
  });
  const { values, min, max } = swings.reduce((a, b) => (b.max - b.min > a.max - a.min ? b : a));
  if (max - min < LEAST_SWING) return [];
  const rest = median(values);
  const peak = max - rest >= rest - min ? max : min;
  return values.map((value) => (value - rest) / (peak - rest));
}

function isTooBrief(levels: number[]): boolean {
  // Where pulses fill much of each turn, the median is well above their foot.
  const foot = Float64Array.from(levels).sort()[levels.length >> 2] ?? 0;
  const heightAt = (at: number): number => ((levels[at] ?? foot) - foot) / (1 - foot);
  const top = levels.indexOf(1);
  let width = 1;
  for (const step of [-1, 1]) {
    for (let at = top + step; heightAt(at) > LOW; at += step) width += heightAt(at);
  }
  return width < LEAST_WIDTH;
}

/** How many pulses were caught by just one sample. */
function lonePeaksIn(levels: number[]): number {
  const isLow = (at: number): boolean => (levels[at] ?? 1) < LOW;
  return levels.filter((level, at) => level > HIGH && isLow(at - 1) && isLow(at + 1)).length;
}

/** The times at which the level rises through its upper threshold. */
function pulseTimes(sampleTimes: number[], levels: number[]): number[] {
  const times: number[] = [];
  let armed = false;
  levels.forEach((level, index) => {
    if (level < LOW) armed = true;
    if (!armed || level < HIGH) return;
    armed = false;
    const before = levels[index - 1] ?? NaN;
    const [from = NaN, to = NaN] = [sampleTimes[index - 1], sampleTimes[index]];
    times.push(from + ((HIGH - before) / (level - before)) * (to - from));
  });
  return times;
}

function pulsedRpm(all: number[], now: number): number {
  const times = all.filter((t, index) => t > now - LATEST_S || index >= all.length - FEWEST_PULSES);
  if (times.length < FEWEST_PULSES) return NaN;
  const gaps = stepsOf(times);
  const usual = median(gaps);
  const regular = gaps.every((gap) => Math.abs(gap / usual - 1) < IRREGULARITY);
  const [first = NaN, last = NaN] = [times[0], times.at(-1)];
  if (!regular || now - last > 2.5 * usual) return NaN;
  return (60 * gaps.length) / (last - first);
}

interface Count extends Pick<RpmSample, 'value' | 'beyond'> {
  isStill?: boolean;
  missesPasses?: boolean;
}

function countPulses(samples: readonly VectorSample[], now: number, highest: number): Count {
  const levels = pulseLevels(samples);
  if (levels.length === 0) return { value: NaN, isStill: true };
  const times = samples.map(({ t }) => t);
  const pulses = pulseTimes(times, levels);
  const value = pulsedRpm(pulses, now);
  const isWithin = value <= highest * RANGE_MARGIN;
  const missesPasses = !isWithin && lonePeaksIn(levels) >= FEWEST_PULSES;
  if (isTooBrief(levels)) return { value: NaN, beyond: 'tooBrief', missesPasses };
  if (!value) return { value, missesPasses };
  return isWithin && !isAlias(value / 60, times, levels)
    ? { value }
    : { value: NaN, beyond: 'tooFast', missesPasses };
}

/** For a still phone that a magnet passes once a turn. NaN without steady pulses. */
export function magnetTachometer(): Tachometer {
  const recent = new RecentSamples<VectorSample>(WINDOW_S, EVERY_S);
  // Slowing back into the range looks the same as speeding up far past it. Only a stop tells.
  let hasLostCount = false;
  return (sample) => {
    const samples = recent.add(sample);
    if (!samples || sample.t - samples[0]!.t < FIRST_READING_S) return null;
    const highest = (60 * meanRate(samples.map(({ t }) => t))) / SAMPLES_A_TURN;
    // The last seconds alone where they are enough, so that an earlier, closer pass is forgotten.
    const latest = samples.filter(({ t }) => t > sample.t - LATEST_S);
    const quick = countPulses(latest, sample.t, highest);
    const { value, beyond, isStill, missesPasses } =
      quick.value || quick.beyond ? quick : countPulses(samples, sample.t, highest);
    hasLostCount = missesPasses || (hasLostCount && !isStill);
    return hasLostCount
      ? { t: sample.t, highest, value: NaN, beyond: quick.beyond ?? 'lostCount' }
      : { t: sample.t, highest, value, beyond };
  };
}
