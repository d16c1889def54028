import type { Answers } from '@/core/tables/questions';
import { openTable } from '@/core/tables/table';
import { Analyser, type Analysis } from '@/features/sensors/g-meter/events/events';
import {
  ACCELERATION_IN_ZIP,
  readAcceleration,
} from '@/features/sensors/kit/acceleration/readAcceleration';
import { openFileSource } from '../lib/fileSource';

const rounded = (value: number, digits: number): number => Number(value.toFixed(digits));

export async function analysisOf(filePath: string, answers?: Answers): Promise<Analysis> {
  const analyser = new Analyser();
  const table = await openTable(await openFileSource(filePath), {
    zipped: ACCELERATION_IN_ZIP,
    answers,
  });
  await readAcceleration(table, (rows) => analyser.add(rows));
  return analyser.result();
}

export default async function analyse(filePath: string, answers: Answers): Promise<unknown> {
  const { samples, durationS, rateHz, peakG, clipped, events } = await analysisOf(
    filePath,
    answers,
  );
  return {
    samples,
    durationS: rounded(durationS, 6),
    rateHz: rounded(rateHz, 3),
    peakG: rounded(peakG, 4),
    clipped,
    events: events.map((event) => ({
      kind: event.kind,
      atS: rounded(event.atS, 4),
      durationS: rounded(event.durationS, 4),
    })),
  };
}
