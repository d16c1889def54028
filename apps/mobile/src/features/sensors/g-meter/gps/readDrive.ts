import { checkpoint, type Job } from '@/core/async';
import { readFixRows } from '../../kit/recordings/store/fixes';
import type { Recording } from '../../kit/recordings/store/recording.records';
import { scanRows, type TimeSpan } from '../../kit/recordings/store/rows';
import { AccelerationLog } from './accelerationLog';
import { trackOf, type TrackFix } from './track';

export const readTrack = async (recording: Recording): Promise<TrackFix[]> =>
  trackOf(await readFixRows(recording));

export async function readLog(
  recording: Recording,
  { span, stepS, job }: { span?: TimeSpan; stepS?: number; job?: Job },
): Promise<AccelerationLog> {
  const log = new AccelerationLog(stepS);
  await scanRows(
    recording,
    (rows, fraction) => {
      log.addRows(rows);
      return checkpoint(job, fraction);
    },
    span,
  );
  return log;
}
