import type { Answers } from '@/core/tables/questions';
import { openTable } from '@/core/tables/table';
import { doseAnalyser } from '@/features/sensors/light-meter/recording/dose';
import { importLux } from '@/features/sensors/light-meter/recording/importLux';
import { openFileSource } from '../lib/fileSource';

const rounded = (value: number): number => Number(value.toFixed(6));

export default async function analyse(filePath: string, answers?: Answers): Promise<unknown> {
  const analyser = doseAnalyser(null);
  await importLux(await openTable(await openFileSource(filePath), { answers }), analyser.add);
  const { samples, durationS, minLux, maxLux, meanLux, luxHours } = analyser.result();
  return {
    samples,
    durationS,
    minLux: rounded(minLux),
    maxLux: rounded(maxLux),
    meanLux: rounded(meanLux),
    luxHours: rounded(luxHours),
  };
}
