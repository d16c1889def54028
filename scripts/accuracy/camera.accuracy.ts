import { existsSync, readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import * as v from 'valibot';
import { greyOf } from '@/core/images/pixels';
import { median, statsOf } from '@/core/signal/stats';
import { numberField, openTable, readColumns } from '@/core/tables/table';
import { MEASURE_S, pulseRate } from '@/features/camera/heart-rate/pulse';
import { recogniseImage, scanImage, withApp } from '../lib/cameraTools';
import { dataPath, openFileSource } from '../lib/fileSource';
import { atMost, judge } from '../lib/targets';

const FRAME_HZ = 30;
const PEOPLE = ['100001', '100002', '100004', '100006'];
const ENGLISH_PAGES = ['', '-rotated-L', '-rotated-R', '-rotated-180'].map(
  (end) => `phototest${end}`,
);
const Expected = v.array(v.object({ file: v.string(), text: v.string() }));

/** The labels leave out Codabar's start and stop letters, and DataBar's identifier. */
function asLabelled(file: string, text: string): string {
  if (file.startsWith('codabar')) return text.replace(/^[A-D]|[A-D]$/g, '');
  return file.startsWith('rss14') ? text.replace(/^01(?=\d{14}$)/, '') : text;
}

async function barcodes(page: Page): Promise<void> {
  const labels = readFileSync(dataPath('barcodes-zxing/expected.json'), 'utf8');
  const expected = v.parse(Expected, JSON.parse(labels));
  const [missed, wrong]: [string[], string[]] = [[], []];
  await page.goto('/tool/code-scanner');
  for (const { file, text } of expected) {
    const found = (await scanImage(page, dataPath('barcodes-zxing', file))).map((each) =>
      asLabelled(file, each),
    );
    if (!found.includes(text)) missed.push(file);
    wrong.push(...found.filter((each) => each !== text).map((each) => `${file} as ${each}`));
  }
  const read = expected.length - missed.length;
  const unread = missed.length > 0 ? `; not ${missed.join(', ')}` : '';
  judge('Barcodes read', `${read} of ${expected.length}${unread}`, '45 at least', read >= 45);
  judge('Barcodes read wrongly', wrong.join(', ') || 'none', 'none', wrong.length === 0);
}

function editDistance(from: string, to: string): number {
  let row = Array.from({ length: to.length + 1 }, (_cell, at) => at);
  for (let line = 0; line < from.length; line++) {
    const next = [line + 1];
    for (let at = 0; at < to.length; at++) {
      next.push(
        Math.min(next[at]! + 1, row[at + 1]! + 1, row[at]! + Number(from[line] !== to[at])),
      );
    }
    row = next;
  }
  return row[to.length]!;
}

async function printedText(page: Page): Promise<void> {
  const collapsed = (text: string): string => text.replace(/\s+/g, ' ').trim();
  async function percentWrong(image: string, labels: string): Promise<number> {
    const right = collapsed(readFileSync(dataPath('ocr-tesseract', `${labels}.txt`), 'utf8'));
    const read = await recogniseImage(page, dataPath('ocr-tesseract', `${image}.png`));
    return (100 * editDistance(right, collapsed(read))) / right.length;
  }
  await page.goto('/tool/text-recognition');
  for (const name of ENGLISH_PAGES) {
    atMost(`Character error, ${name}`, await percentWrong(name, 'phototest'), 1, '%', 2);
  }
  const mixed = await percentWrong('eurotext', 'eurotext');
  console.log(`     Character error, eurotext (six languages): ${mixed.toFixed(2)} % (no target)`);
}

async function columnsOf(file: string): Promise<number[][]> {
  const table = await openTable(await openFileSource(dataPath('ppg-phone-camera', file)));
  return readColumns(
    table,
    table.columns.map((column) => numberField(column)),
  );
}

async function heartRate(): Promise<void> {
  const times = Array.from({ length: MEASURE_S * FRAME_HZ }, (_time, frame) => frame / FRAME_HZ);
  const errors: number[] = [];
  for (const person of PEOPLE) {
    const [reds = [], greens = [], blues = []] = await columnsOf(`${person}_left_rgb.csv`);
    const [seconds = [], ...oximeters] = await columnsOf(`${person}_pulse.csv`);
    const grey = reds.map((red, frame) => greyOf(red, greens[frame]!, blues[frame]!));
    for (let from = 0; from + MEASURE_S <= seconds.length; from += MEASURE_S) {
      const readings = oximeters.flatMap((pulses) => pulses.slice(from, from + MEASURE_S));
      const levels = grey.slice(from * FRAME_HZ, (from + MEASURE_S) * FRAME_HZ);
      const found = pulseRate({ times, levels }) ?? Infinity;
      errors.push(Math.abs(found - median(readings.filter((pulse) => pulse > 0))));
    }
  }
  const close = errors.filter((error) => error <= 5).length;
  judge(
    'Heart rate within 5 bpm',
    `${close} of ${errors.length} windows`,
    '97%',
    close >= 0.97 * errors.length,
  );
  atMost('Heart rate, mean error', statsOf(errors.filter(Number.isFinite)).mean, 1.5, 'bpm', 2);
}

async function main(): Promise<void> {
  if (!existsSync(dataPath())) return console.log('Skipped, since ../shared/data is absent.');
  await heartRate();
  await withApp(async (page) => {
    await barcodes(page);
    await printedText(page);
  });
}

void main();
