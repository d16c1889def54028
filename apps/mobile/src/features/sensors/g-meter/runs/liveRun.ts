import { magnitude, subtract } from '@/core/signal/vector';
import type { TimeSpan } from '../../kit/recordings/store/rows';
import type { AccelerationLog } from '../gps/accelerationLog';
import type { RecentDrive } from '../gps/recentDrive';
import type { TrackFix } from '../gps/track';
import type { Goal } from './goal';
import { RunFinder } from './runFinder';
import { contextOf, timeRun, type Run } from './timeRun';

export type RunPhase = RunFinder['phase'] | 'finishing';

/** A push this hard for this long starts the stopwatch, until GPS fails to bear it out. */
const LAUNCH = { g: 0.1, seconds: 0.25, trustedS: 3 };

function isPushedAt(log: AccelerationLog, now: number): boolean {
  const before = log.meanBetween(now - 1.5, now - 0.5);
  const lately = log.meanBetween(now - LAUNCH.seconds, now);
  // The end of a brake is a change too, but to a lighter load.
  return magnitude(subtract(lately, before)) > LAUNCH.g && magnitude(lately) > magnitude(before);
}

/** A run as it happens. The stopwatch is only for show: `timeRun` gives the result. */
export class LiveRun {
  private readonly finder: RunFinder;
  private finished: TimeSpan | null = null;
  private launchedAt = -Infinity;

  constructor(private readonly goal: Goal) {
    this.finder = new RunFinder(goal);
  }

  addFix(fix: TrackFix): void {
    if (fix.speed >= 0) this.finished = this.finder.add(fix) ?? this.finished;
  }

  /** Gives each result once, when the fixes after the run are in: null if it could not be timed. */
  takeResult(drive: RecentDrive, now: number): Run | null | undefined {
    const { finished } = this;
    if (!finished || now < contextOf(finished).to) return undefined;
    this.finished = null;
    return timeRun(
      this.goal,
      finished,
      drive.track.filter(({ speed }) => speed >= 0),
      drive.log,
    );
  }

  stateAt({ log }: RecentDrive, now: number): { phase: RunPhase; elapsedS?: number } {
    const { phase, startS } = this.finder;
    if (this.finished) return { phase: 'finishing' };
    if (
      phase === 'armed' &&
      this.goal.from === 0 &&
      now - this.launchedAt > LAUNCH.trustedS &&
      isPushedAt(log, now)
    ) {
      this.launchedAt = now - LAUNCH.seconds;
    }
    const isLaunched = (phase === 'running' ? startS : now) - this.launchedAt < LAUNCH.trustedS;
    const isRunning = phase === 'running' || (phase === 'armed' && isLaunched);
    return isRunning
      ? { phase: 'running', elapsedS: now - (isLaunched ? this.launchedAt : startS) }
      : { phase, elapsedS: phase === 'armed' ? 0 : undefined };
  }
}
