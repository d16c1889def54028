import type { Vector } from '@/core/signal/vector';
import { AccelerationLog } from './accelerationLog';
import { isSharp, type TrackFix } from './track';

/** The longest run, and what comes before it. */
const KEPT_S = 150;
const FIX_LASTS_S = 3.5;
/** A sample that seems later than this shows that the sensor started again. */
const LATEST_S = 2;

/** The last minutes of the accelerometer and GPS, on the clock of `secondsNow`. */
export class RecentDrive {
  readonly log = new AccelerationLog();
  track: TrackFix[] = [];
  private offset = Infinity;
  private trimmedAt = 0;

  addSample(t: number, now: number, { x, y, z }: Vector): void {
    // The first samples wait for the screen to open, so the promptest one sets the clock.
    const lag = now - t;
    if (lag < this.offset || lag > this.offset + LATEST_S) this.offset = lag;
    this.log.add(t + this.offset, x, y, z);
    if (now - this.trimmedAt < KEPT_S / 10) return;
    this.trimmedAt = now;
    this.log.forgetBefore(now - KEPT_S - LATEST_S);
  }

  addFix(fix: TrackFix): void {
    this.track = [...this.track.filter(({ t }) => t > fix.t - KEPT_S), fix];
  }

  /** The last fix, while it is fresh. */
  fixAt(now: number): TrackFix | undefined {
    const fix = this.track.at(-1);
    return fix && now - fix.t < FIX_LASTS_S ? fix : undefined;
  }

  /** What stands in the way of timing, if anything. */
  troubleAt(now: number): string | undefined {
    const fix = this.fixAt(now);
    if (!fix) return 'Waiting for GPS';
    return isSharp(fix) && fix.speed >= 0 ? undefined : 'GPS reception is too poor for timing';
  }
}
