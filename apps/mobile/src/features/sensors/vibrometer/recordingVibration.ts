import { UserError } from '@/core/errors';
import type { VectorSample } from '@/core/signal/source';
import { statsOf } from '@/core/signal/stats';
import { RecentSamples } from '../kit/recentSamples';
import { EVERY_S, FAINTEST_MM_S, vibrationOf, WINDOW_S, type Vibration } from './vibration';

/** Both are null where the vibration is too faint to measure. */
export interface VibrationSummary {
  hz: number | null;
  velocityMmS: number | null;
}

/** The vibration of a whole recording, from the same windows as the live reading. */
export class RecordingVibration {
  private readonly recent = new RecentSamples<VectorSample>(WINDOW_S, EVERY_S);
  private readonly full: Vibration[] = [];
  /** Stands in where no stretch of the recording fills a window. */
  private longest: readonly VectorSample[] = [];

  add(sample: VectorSample): void {
    const samples = this.recent.add(sample);
    if (this.recent.held.length > this.longest.length) this.longest = this.recent.held;
    if (!samples || sample.t - (samples[0]?.t ?? NaN) < WINDOW_S - EVERY_S / 2) return;
    const vibration = vibrationOf(samples);
    if (vibration) this.full.push(vibration);
  }

  summary(): VibrationSummary {
    const windows = this.full.length > 0 ? this.full : [vibrationOf(this.longest) ?? []].flat();
    if (windows.length === 0) {
      throw new UserError('Vibration needs a second or more of samples, at 8 or more a second.');
    }
    const velocityMmS = statsOf(windows.map((each) => each.velocityMmS)).rms;
    if (velocityMmS < FAINTEST_MM_S) return { hz: null, velocityMmS: null };

    // The median of the windows' frequencies, weighted by their energy.
    let left = (velocityMmS ** 2 * windows.length) / 2;
    const rising = windows.slice().sort((a, b) => (a.hz ?? 0) - (b.hz ?? 0));
    const middle = rising.find((each) => (left -= each.velocityMmS ** 2) <= 0);
    return { hz: middle?.hz ?? null, velocityMmS };
  }
}
