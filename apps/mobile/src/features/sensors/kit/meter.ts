import type { ScalarSample } from '@/core/signal/source';
import { RunningStats } from '@/core/signal/stats';
import { RateGauge } from './rateGauge';
import { Trace } from './trace';

export interface MeterRules {
  /** The span of the chart. 10 s unless given, or 60 s for an on-change source. */
  windowS?: number;
  /** A longer silence shows "waiting" and counts in no mean. 3 s, or never for an on-change source. */
  staleAfterS?: number;
  /** For angles: 360 makes 359 and 1 neighbours, in the statistics and the chart. */
  wrap?: number;
  /** For levels in dB: the mean is that of their energy, which is Leq. */
  decibels?: boolean;
}

export interface MeterView<S extends ScalarSample = ScalarSample> {
  /** Null while waiting: before a first value, and while the last is stale or not a number. */
  sample: S | null;
  /** These four are NaN until there is a value. The mean is weighted by time. */
  min: number;
  mean: number;
  max: number;
  rms: number;
  rateHz: number;
  points: readonly number[];
  windowS: number;
}

export const wrapped = (value: number, turn: number): number => ((value % turn) + turn) % turn;

/** The maths behind a live reading. `now` is in seconds, on any steady clock. */
export class Meter<S extends ScalarSample = ScalarSample> {
  private readonly staleAfterS: number;
  private readonly wrap?: number;
  private readonly decibels?: boolean;
  private readonly trace: Trace;
  private readonly rate = new RateGauge();
  private stats = new RunningStats();
  /** The time-weighted sum of directions, whose angle is the mean of values that wrap. */
  private heading = { sin: 0, cos: 0 };
  private energy = 0;
  private sample: S | null = null;
  private arrivedAt = 0;
  /** The latest value, with whole turns added so that it never jumps. */
  private level = NaN;
  private countedUntil = 0;

  constructor(
    { windowS, staleAfterS, wrap, decibels }: MeterRules = {},
    private readonly onChange = false,
  ) {
    this.staleAfterS = staleAfterS ?? (onChange ? Infinity : 3);
    this.trace = new Trace(windowS ?? (onChange ? 60 : 10));
    this.wrap = wrap;
    this.decibels = decibels;
  }

  add(sample: S, now: number): void {
    const silence = this.sample ? sample.t - this.sample.t : NaN;
    if (silence >= 0 && silence <= this.staleAfterS) this.countUntil(sample.t);
    else this.trace.clear();
    this.sample = Number.isFinite(sample.value) ? sample : null;
    if (!this.sample) return;

    const turns = this.wrap ? Math.round((this.level - sample.value) / this.wrap) * this.wrap : 0;
    this.level = sample.value + (turns || 0);
    this.arrivedAt = now;
    this.countedUntil = sample.t;
    this.stats.add(this.level, 0);
    this.trace.add(sample.t, this.level);
    this.rate.add(sample.t);
  }

  /** The source has stopped: nothing is known until its next sample. */
  pause(now: number): void {
    if (this.onChange) this.countUntil(this.sampleTime(now));
    this.sample = null;
  }

  /** Starts the minimum, mean and maximum again from the current value. */
  resetStats(now: number): void {
    this.stats = new RunningStats();
    this.heading = { sin: 0, cos: 0 };
    this.energy = 0;
    if (!this.sample) return;
    this.stats.add(this.level, 0);
    this.countedUntil = this.sampleTime(now);
  }

  sampleAt(now: number): S | null {
    return now - this.arrivedAt <= this.staleAfterS ? this.sample : null;
  }

  view(now: number): MeterView<S> {
    const { stats, wrap, heading, level } = this;
    const sample = this.sampleAt(now);
    const until = sample && this.onChange ? this.sampleTime(now) : this.countedUntil;
    const standing = Math.max(0, until - this.countedUntil);
    const shown = (value: number): number => (wrap ? wrapped(value, wrap) : value);
    let { mean } = stats;
    if (standing > 0) mean += ((level - mean) * standing) / (stats.weight + standing);
    if (wrap && stats.weight > 0) {
      mean = (Math.atan2(heading.sin, heading.cos) * wrap) / (2 * Math.PI);
    }
    if (this.energy > 0) mean = 10 * Math.log10(this.energy / stats.weight);
    const fullTurn = wrap !== undefined && stats.max - stats.min >= wrap;
    return {
      sample,
      min: fullTurn ? 0 : shown(stats.min),
      mean: shown(mean),
      max: fullTurn ? wrap : shown(stats.max),
      rms: stats.rms,
      rateHz: this.rate.hz,
      points: this.trace.pointsUntil(until),
      windowS: this.trace.windowS,
    };
  }

  private sampleTime(now: number): number {
    return (this.sample?.t ?? NaN) + now - this.arrivedAt;
  }

  private countUntil(t: number): void {
    const seconds = t - this.countedUntil;
    if (!(seconds > 0)) return;
    this.stats.add(this.level, seconds);
    if (this.decibels) this.energy += seconds * 10 ** (this.level / 10);
    if (!this.wrap) return;
    const angle = (2 * Math.PI * this.level) / this.wrap;
    this.heading.sin += seconds * Math.sin(angle);
    this.heading.cos += seconds * Math.cos(angle);
  }
}
