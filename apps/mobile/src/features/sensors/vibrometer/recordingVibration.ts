import { UserError } from '@/core/errors';
import type { VectorSample } from '@/core/signal/source';
import { RunningStats } from '@/core/signal/stats';
import { RecentSamples } from '../kit/recentSamples';
import { EVERY_S, FAINTEST_MM_S, vibrationOf, WINDOW_S, type Vibration } from './vibration';

/** Both are null where the vibration is too faint to measure. */
export interface VibrationSummary {
  hz: number | null;
  velocityMmS: number | null;
}

/** A shorter one would take a hand's sway for vibration. */
const END_WINDOW_S = 2;

/** A window's result. It stands for the time that is nearer to its middle than to another's. */
interface Interval extends Vibration {
  middle: number;
  from: number;
  to: number;
}

/**
 * The vibration of a whole recording, from the same windows as the live reading. A window's taper
 * hides its ends, so windows grow from the start of each unbroken stretch and shrink to its end.
 */
export class RecordingVibration {
  private readonly recent = new RecentSamples<VectorSample>(WINDOW_S, EVERY_S);
  private readonly intervals: Interval[] = [];
  private previous?: Interval;

  add(sample: VectorSample): void {
    const before = this.recent.held;
    const samples = this.recent.add(sample);
    if (samples?.[0] && sample.t - samples[0].t >= END_WINDOW_S) this.measure(samples);
    else if (this.recent.held.length === 1) this.endStretch(before);
  }

  /** Call it once, after the last sample. */
  summary(): VibrationSummary {
    this.endStretch(this.recent.held);
    if (this.intervals.length === 0) {
      throw new UserError('Vibration needs a second or more of samples, at 8 or more a second.');
    }
    const velocity = new RunningStats();
    for (const { velocityMmS, from, to } of this.intervals) velocity.add(velocityMmS, to - from);
    if (velocity.rms < FAINTEST_MM_S) return { hz: null, velocityMmS: null };

    // The median of the frequencies, weighted by their energy.
    let left = (velocity.rms ** 2 * velocity.weight) / 2;
    const median = this.intervals
      .sort((a, b) => (a.hz ?? 0) - (b.hz ?? 0))
      .find(({ velocityMmS, from, to }) => (left -= velocityMmS ** 2 * (to - from)) <= 0);
    return { hz: median?.hz ?? null, velocityMmS: velocity.rms };
  }

  private measure(samples: readonly VectorSample[]): void {
    const [first = NaN, last = NaN] = [samples[0]?.t, samples.at(-1)?.t];
    const { previous } = this;
    const middle = (first + last) / 2;
    const vibration = previous && middle <= previous.middle ? null : vibrationOf(samples);
    if (!vibration) return;
    if (previous) previous.to = (previous.middle + middle) / 2;
    this.previous = { ...vibration, middle, from: previous?.to ?? first, to: last };
    this.intervals.push(this.previous);
  }

  private endStretch(samples: readonly VectorSample[]): void {
    const end = samples.at(-1)?.t ?? NaN;
    for (let seconds = WINDOW_S; seconds >= END_WINDOW_S; seconds -= EVERY_S) {
      this.measure(samples.filter(({ t }) => t >= end - seconds));
    }
    this.previous = undefined;
  }
}
