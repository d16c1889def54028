import type { Answers } from '@/core/tables/questions';
import { recordingRate } from '@/features/camera/heart-rate/pulse';
import { readTrace } from '@/features/camera/heart-rate/readTrace';
import { openFileSource } from '../lib/fileSource';

export default async function analyse(
  filePath: string,
  answers?: Answers,
): Promise<{ bpm: number | null }> {
  const bpm = recordingRate(await readTrace(await openFileSource(filePath), answers));
  return { bpm: bpm === null ? null : Number(bpm.toFixed(1)) };
}
