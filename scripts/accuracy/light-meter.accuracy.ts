import { existsSync, readFileSync } from 'node:fs';
import * as v from 'valibot';
import { openTable } from '@/core/tables/table';
import { doseAnalyser } from '@/features/sensors/light-meter/recording/dose';
import { importLux } from '@/features/sensors/light-meter/recording/importLux';
import { wallClock } from '@/features/sensors/kit/recordings/store/wallClock';
import { dataPath, openFileSource } from '../lib/fileSource';
import { atMost, judge } from '../lib/targets';
import { judgeFlickerCheck } from './light-meter/flicker';
import { judgeExposureTags, judgeSpots } from './light-meter/spots';

const Computed = v.record(
  v.string(),
  v.object({ rows: v.number(), lux_hours_by_day: v.record(v.string(), v.number()) }),
);

async function luxHoursByDate(
  name: string,
): Promise<{ samples: number; days: Map<string, number> }> {
  const blocks: Float64Array[] = [];
  const table = await openTable(await openFileSource(dataPath('lux-logs', name)));
  const { start } = await importLux(table, (rows) => void blocks.push(rows));
  if (!start) throw new Error(`${name} gave no dates.`);
  const analyser = doseAnalyser(start);
  blocks.forEach(analyser.add);
  const { samples, days } = analyser.result();
  const dateOf = (seconds: number): string => wallClock(start, seconds).toISOString().slice(0, 10);
  return { samples, days: new Map(days.map(({ fromS, luxHours }) => [dateOf(fromS), luxHours])) };
}

async function main(): Promise<void> {
  judgeSpots();
  const answers = dataPath('lux-logs/computed.json');
  if (!existsSync(answers)) return console.log('Skipped, since ../shared/data is absent');
  const logs = v.parse(Computed, JSON.parse(readFileSync(answers, 'utf8')));
  for (const [name, { rows, lux_hours_by_day: expected }] of Object.entries(logs)) {
    const { samples, days } = await luxHoursByDate(name);
    const errors = Object.entries(expected).map(([date, luxHours]) =>
      Math.abs((days.get(date) ?? 0) / luxHours - 1),
    );
    judge(`${name}, samples`, String(samples), String(rows), samples === rows);
    atMost(
      `${name}, worst of ${errors.length} daily lux-hours`,
      100 * Math.max(...errors),
      0.1,
      '%',
      4,
    );
  }
  await judgeExposureTags();
  judgeFlickerCheck();
}

void main();
