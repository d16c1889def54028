import { recordingRate } from '@/features/camera/heart-rate/pulse';
import { readTrace } from '@/features/camera/heart-rate/readTrace';
import { openFileSource } from '../lib/fileSource';

export default async function analyse(filePath: string): Promise<{ bpm: number | null }> {
  const bpm = recordingRate(await readTrace(await openFileSource(filePath)));
  return { bpm: bpm === null ? null : Number(bpm.toFixed(1)) };
}
