import type { Answers } from '@/core/tables/questions';
import { openTable } from '@/core/tables/table';
import {
  ACCELERATION_IN_ZIP,
  readAcceleration,
} from '@/features/sensors/kit/acceleration/readAcceleration';
import {
  RecordingVibration,
  type VibrationSummary,
} from '@/features/sensors/vibrometer/recordingVibration';
import { openFileSource } from '../lib/fileSource';

const rounded = (value: number | null): number | null => value && Number(value.toFixed(3));

export default async function analyse(
  filePath: string,
  answers?: Answers,
): Promise<VibrationSummary> {
  const recording = new RecordingVibration();
  const table = await openTable(await openFileSource(filePath), {
    zipped: ACCELERATION_IN_ZIP,
    answers,
  });
  await readAcceleration(
    table,
    (rows) => {
      for (let at = 0; at < rows.length; at += 4) {
        const [t = NaN, x = NaN, y = NaN, z = NaN] = rows.subarray(at, at + 4);
        if (!Number.isNaN(x)) recording.add({ t, x, y, z });
      }
    },
    { needsGravity: false },
  );
  const { hz, velocityMmS } = recording.summary();
  return { hz: rounded(hz), velocityMmS: rounded(velocityMmS) };
}
