import { checkpoint, type Job } from '@/core/async';
import type { TimeSpan } from '../../kit/recordings/store/rows';
import type { AccelerationLog } from '../gps/accelerationLog';
import type { TrackFix } from '../gps/track';
import type { Goal } from './goal';
import { RunFinder } from './runFinder';
import { contextOf, timeRun, type Run } from './timeRun';

export interface FoundRuns {
  runs: Run[];
  /** How many more had too poor a reception to be timed. */
  untimed: number;
}

export async function findRuns(
  goal: Goal,
  track: readonly TrackFix[],
  logOf: (span: TimeSpan) => AccelerationLog | Promise<AccelerationLog>,
  job?: Job,
): Promise<FoundRuns> {
  const finder = new RunFinder(goal);
  const fixes = track.filter(({ speed }) => speed >= 0);
  const spans = fixes.flatMap((fix) => finder.add(fix) ?? []);
  const runs: Run[] = [];
  for (const [index, seen] of spans.entries()) {
    await checkpoint(job, index / spans.length);
    const run = timeRun(goal, seen, fixes, await logOf(contextOf(seen)));
    if (run) runs.push(run);
  }
  return { runs, untimed: spans.length - runs.length };
}
