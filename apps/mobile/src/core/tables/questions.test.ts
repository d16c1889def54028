import { strToU8, zipSync } from 'fflate';
import { memorySource } from '@/testing/memory/files';
import { readSeries, valueColumns } from './series';
import { findColumn, numberField, openTable } from './table';

async function times(content, answers?) {
  const table = await openTable(memorySource('log.csv', content), { answers });
  const column = findColumn(table, /lux/) ?? valueColumns(table)[0];
  const seen = [];
  await readSeries(table, [numberField(column)], (rows) => {
    seen.push(...rows.filter((_, at) => at % 2 === 0));
  });
  return seen;
}
const log = (...moments) => `time,lux\n${moments.join(',1\n')},1\n`;

test.each([
  [
    'a coarse clock before a fine one',
    'gps time (s),time (s),lux\n7,1,5\n7,2,5\n7,3,5\n',
    [0, 1, 2],
  ],
  [
    'a lap’s time before the session’s',
    'lap time (s),time (s),lux\n8,1,5\n9,2,5\n0,3,5\n',
    [0, 1, 2],
  ],
  ['rows of units and sources', 'time,lux\nms,lx\nclock,sensor\n0,5\n500,5\n', [0, 0.5]],
  [
    'a header in a comment',
    ';Rate, 2,Hz\n;Headers, time,lux\n0,5\n0.5,5\n;stopped, full\n',
    [0, 0.5],
  ],
  ['headings that are numbers', 'time,lux,400,450,500\n0,5,1,1,1\n2,5,1,1,1\n', [0, 2]],
  ['the time before the date', log('23:59:00 25/3/24', '0:00:00 26/3/24'), [0, 60]],
  [
    'dots, month first',
    log('03.04.24 11:00 PM', '03.05.24 12:00 AM', '03.05.24 1:00 AM'),
    [0, 3600, 7200],
  ],
  ['dots, day first', log('03.04.24', '04.04.24'), [0, 86_400]],
])('needs no question for %s', async (_, content, expected) => {
  expect(await times(content)).toEqual(expected);
});

test('settles the order of dates from far down the file', async () => {
  const opening = Array(9000).fill('01/02/2024 10:00:00');
  expect((await times(log(...opening, '01/13/2024 10:00:00'))).at(-1)).toBe(11 * 86_400);
});

const AUTUMN = log('2024-10-27 02:58', '2024-10-27 02:59', '2024-10-27 02:00');
const SPRING = log('2024-03-31 01:58', '2024-03-31 01:59', '2024-03-31 03:00');
const zipOf = (files, level?) =>
  zipSync(Object.fromEntries(files.map((text, at) => [`${at}.csv`, strToU8(text)])), { level });

test.each([
  ['date-order', 'month-first', log('03.04.24', '03.05.24'), [0, 86_400]],
  ['date-order', 'day-first', log('01/01/24', '01/02/24'), [0, 31 * 86_400]],
  ['clock-back', 'join', AUTUMN, [0, 60, 120]],
  ['clock-back', 'stop', AUTUMN, [0, 60]],
  [
    'clock-back',
    'join',
    log('2024-11-03 00:00', '2024-11-03 01:00', '2024-11-03 01:00'),
    [0, 3600, 7200],
  ],
  ['clock-forward', 'join', SPRING, [0, 60, 120]],
  ['clock-forward', 'keep', SPRING, [0, 60, 3720]],
  ['decimal-mark', 'comma', 't;lux\n1,000;5\n1,500;5\n', [0, 0.5]],
  ['decimal-mark', 'point', 't;level\n0;6.000\n1;6.000\n', [0, 1]],
  ['time-column', '2', 'lux,aika\n5,1\n4,3\n', [0, 2]],
  ['table', '2', zipOf([log(0, 1), log(0, 2)]), [0, 2]],
])('asks for the %s, and takes %s', async (key, value, content, expected) => {
  await expect(times(content, { [key]: 'other' })).rejects.toMatchObject({ question: { key } });
  expect(await times(content, { [key]: value })).toEqual(expected);
});

test('a question carries the first rows', async () => {
  await expect(times('lux,aika\n5,1\n4,3\n')).rejects.toMatchObject({
    preview: [
      ['lux', '5', '4'],
      ['aika', '1', '3'],
    ],
  });
});

test('a stored zip with one byte changed is damaged', async () => {
  const zip = Buffer.from(zipOf([log(0, 1, 2)], 0));
  expect(await times(zip)).toEqual([0, 1, 2]);
  zip.write('9', zip.indexOf('2,1\n'));
  await expect(times(zip)).rejects.toThrow(/damaged/);
});

test.each([
  ['30,000 headings', `${'a,'.repeat(30_000)}b\n${'1,2\n'.repeat(9000)}`, /over 1,000 columns/],
  ['a long cell', log(0, `1${' '.repeat(60_000)}x`, 2, 3), /Line 3 has a cell of over/],
  ['a long heading', `t${' '.repeat(60_000)}x,lux\n0,1\n1,1\n`, /Line 1 has a cell of over/],
  ['escape codes', 't,lux\u001B[2J\n0,1\n1,\u009B1m\n2,1\n3,1\n', /^Line 3, lux \[2J: " 1m"/],
])('refuses %s in plain words', async (_, content, message) => {
  await expect(times(content)).rejects.toThrow(message);
});
