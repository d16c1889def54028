import { openTable } from '@/core/tables/table';
import { readAcceleration } from '@/features/sensors/kit/acceleration/readAcceleration';
import {
  RecordingVibration,
  type VibrationSummary,
} from '@/features/sensors/vibrometer/recordingVibration';
import { openFileSource } from '../lib/fileSource';

const rounded = (value: number | null): number | null => value && Number(value.toFixed(3));

export default async function analyse(filePath: string): Promise<VibrationSummary> {
  const recording = new RecordingVibration();
  await readAcceleration(await openTable(await openFileSource(filePath)), (rows) => {
    for (let at = 0; at < rows.length; at += 4) {
      const [t = NaN, x = NaN, y = NaN, z = NaN] = rows.subarray(at, at + 4);
      if (!Number.isNaN(x)) recording.add({ t, x, y, z });
    }
  });
  const { hz, velocityMmS } = recording.summary();
  return { hz: rounded(hz), velocityMmS: rounded(velocityMmS) };
}
