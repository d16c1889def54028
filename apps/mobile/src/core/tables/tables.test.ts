import fc from 'fast-check';
import { memorySource } from '@/testing/memory/files';
import { readSeries, valueColumns } from './series';
import { findColumn, numberField, openTable, readColumns } from './table';
import { csvFile } from './writeCsv';

async function series(content) {
  const table = await openTable(memorySource('log.csv', content));
  const column = findColumn(table, /^lux/) ?? valueColumns(table)[0];
  const rows = [];
  const facts = await readSeries(table, [numberField(column)], (some) => {
    for (const value of some) rows.push(value);
  });
  return { rows, column, ...facts };
}

const CLEAN = [0, 1.5, 10, 1200.25, 20, 0];

test.each([
  ['plain', 'time,lux\n0,1.5\n10,1200.25\n20,0\n'],
  ['a BOM, CR LF and capitals', '\uFEFFTIME,LUX\r\n0,1.5\r\n10,1200.25\r\n20,0'],
  ['CR alone', 'time,lux\r0,1.5\r10,1200.25\r20,0'],
  ['semicolons and decimal commas', 'Time;Lux\n0;1,5\n10;1.200,25\n20;0\n'],
  ['tabs and decimal commas', 'Time\tLux\n0\t1,5\n10\t1200,25\n20\t0\n'],
  ['quotes and grouping', '"t","lux"\n"0","1.5"\n"10","1,200.25"\n"20","0"\n'],
  ['spaces and no header', ' 5 1.5\n15  1200.25\n25 0\n'],
  ['a title, notes and blank rows', 'Log 2\nRate,10\n,\ntime,lux\n\n0,1.5\n,\n10,1200.25\n20,0\n'],
  ['a title and no header', 'My light log\n0,1.5\n10,1200.25\n20,0\n'],
  ['another order and text', 'note,lux,t\n"a,\nb",1.5,0\n6" tube,1200.25,10\n,0,20\n'],
  ['a row of units', 'time,lux\nms,lx\n0,1.5\n10000,1200.25\n20000,0\n'],
  ['comments and a total', '# by me\ntime,lux\n0,1.5\n# x\n10,1200.25\n20,0\nTotal,1201.75\n'],
  ['its unit in each cell', 'time,lux (lx)\n0,1.5 lx\n10,1200.25\n20,0\n'],
  ['a title of numbers', '2024-05-06,10:00\nRun,3,2024\nt,lux,a\n0,1.5,1\n10,1200.25,1\n20,0,1\n'],
  ['notes beneath', 't,lux\n0,1.5\n10,1200.25\n20,0\n\nMax,1200.25\nSaved by my meter\n'],
  ['a physicist’s headings', 't/ms,lux/lx\n0,1.5\n10000,1200.25\n20000,0\n'],
  ['time in another language', 'Tijd (s),lux\n0,1.5\n10,1200.25\n20,0\n'],
  ['an Arduino’s millis', 'millis,lux\n0,1.5\n10000,1200.25\n20000,0\n'],
  ['a stopwatch passing the hour', 't,lux\n59:50.5,1.5\n00:00.5,1200.25\n00:10.5,0\n'],
  ['milliseconds after a colon', 't,lux\n9:00:00:250,1.5\n9:00:10:250,1200.25\n9:00:20:250,0\n'],
  ['a repeated header', 'time,lux\n0,1.5\ntime,lux\n10,1200.25\n20,0\n'],
  ['times of day over midnight', 'time,lux\n23:59:50,1.5\n00:00:00,1200.25\n00:00:10,0\n'],
])('reads %s', async (_, content) => {
  expect(await series(content)).toMatchObject({ rows: CLEAN, samples: 3, durationS: 20 });
});

test.each([
  ['2023-08-28T20:00:SS', true],
  ['28/08/2023 20:00:SS', true],
  ['8/28/23 8:00:SS PM', true],
  ['28.08.2023 20:00:SS', true],
  ['28 Aug 2023 20:00:SS', true],
  ['"Aug 28, 2023 20:00:SS"', true],
  ['2023-08-28T20:00:SS.000Z', false],
  ['2023-08-29 01:30:SS+05:30', false],
  ['16932528SS', false],
  ['16932528SS000', false],
])('dates a series from %s', async (form, written) => {
  const at = (second) => form.replace('SS', second);
  const read = await series(`time,lux\n${at('00')},1.5\n${at('10')},1200.25\n${at('20')},0\n`);
  expect(read).toMatchObject({
    rows: CLEAN,
    start: { epochMs: Date.UTC(2023, 7, 28, 20), written },
  });
});

test('joins a column of dates to one of times, and reads a spreadsheet’s days', async () => {
  const split = await series('Date,Time,Lux\n2023-08-28,23:59:50,1\n2023-08-29,00:00:00,2\n');
  expect(split.rows).toEqual([0, 1, 10, 2]);
  const days = await series('date,lux\n45166.5,1\n45166.75,2\n');
  expect(days).toMatchObject({ rows: [0, 1, 21600, 2], start: { epochMs: 1693224000000 } });
});

test.each(['02/02', '01/03'])('tells day from month when 01/02 is followed by %s', async (next) => {
  const rows = ['01/02/2024 23:58', '01/02/2024 23:59', `${next}/2024 00:00`];
  expect((await series(`t,lux\n${rows.join(',1\n')},1`)).durationS).toBe(120);
});

test('a row without its value marks a gap', async () => {
  const read = await series('t,lux\n0,5\n1,\n2,NA\n3,7\n');
  expect(read).toMatchObject({ rows: [0, 5, 1, NaN, 2, NaN, 3, 7], samples: 2 });
});

test('a sample logged just out of turn takes the time above it', async () => {
  expect((await series('t,lux\n0,5\n1,6\n0.99,7\n2,8\n')).rows).toEqual([0, 5, 1, 6, 1, 7, 2, 8]);
});

test('a log that is newest first is turned round, and keeps its title', async () => {
  const log =
    'Porch\ntime,lux\n2023-08-28 20:00:20,0\n2023-08-28 20:00:10,unavailable\n2023-08-28 20:00:00,5\n';
  expect(await series(log)).toMatchObject({
    rows: [0, 5, 10, NaN, 20, 0],
    start: { epochMs: Date.UTC(2023, 7, 28, 20) },
  });
  expect((await openTable(memorySource('log.csv', log))).title).toBe('Porch');
});

test('takes name and unit from a heading', async () => {
  const { column } = await series('t,LightLevel [FC]\n0,5\n1,6\n');
  expect(column).toMatchObject({ name: 'light level', unit: 'fc' });
});

test.each([
  ['', /empty/],
  ['time,lux\n', /No rows of numbers/],
  ['t,lux\n0,1\n\n1,oops\n2,3\n3,4\n', /Line 4, lux: "oops" is not a number/],
  ['t,lux\n0,1\n1,2 klx\n2,3\n3,4\n', /Line 3.*A unit belongs in the heading/],
  ['t,lux\n0,1\n1,Infinity\n2,3\n3,4\n', /Line 3/],
  ['t,lux\n0,1\n#REF!,1\n2,1\n3,1\n', /Line 3, t: "#REF!"/],
  ['t,lux\n0,1\n2,1\n1,1\n', /Line 4, t: "1" is earlier/],
  ['t,lux\n0,1,5\n1,2,5\n', /Line 2 has 3 cells/],
  ['t;lux\n0;1,234\n1;2,345\n', /could be 1234 or 1.234/],
  ['t,lux\n01/02/2024 10:00,1\n01/02/2024 10:01,1\n', /day first or month first/],
  ['t,lux\n2024-02-30 10:00,1\n2024-02-30 10:01,1\n', /not a date/],
  ['a,lux\n0,1\n1,1\n', /No column of time.*"a", "lux"/],
  ['t,lux,n\n0,1,a\n1,1,"b\n2,1,c\n3,1,c\n', /Line 3 opens a quote/],
  [Buffer.from('\uFEFFt,lux\n0,1\n', 'utf16le'), /UTF-8/],
])('refuses %j, naming the cause', async (content, message) => {
  await expect(series(content)).rejects.toThrow(message);
});

test('refuses a file past the limit without reading it', async () => {
  await expect(openTable({ size: 5e9, read: null })).rejects.toThrow(/limit is 4.0 GB/);
});

test('rows and line numbers hold across chunks', async () => {
  const lines = Array.from({ length: 90_000 }, (_, row) => `${row},${row % 977}.5,é`);
  const content = `t,lux,note\r\n${lines.join('\r\n')}\r\n`;
  const { rows } = await series(content);
  expect(rows.every((value, at) => value === (at % 2 ? ((at >> 1) % 977) + 0.5 : at / 2))).toBe(
    true,
  );
  expect(rows).toHaveLength(180_000);
  await expect(series(`${content}90000,x`)).rejects.toThrow(/Line 90002/);
});

test('any numbers written come back exactly', async () => {
  const number = fc.double({ noNaN: true, noDefaultInfinity: true }).map((value) => value + 0);
  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(number, number), { minLength: 1 }), async (rows) => {
      const table = await openTable(memorySource('a.csv', csvFile([['a', 'b'], ...rows])));
      const fields = table.columns.map((column) => numberField(column));
      expect(await readColumns(table, fields)).toEqual([0, 1].map((n) => rows.map((r) => r[n])));
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('text stays text in a spreadsheet', () => {
  expect(csvFile([['=1+1', '@a\nb', 'a,"b"', -2]])).toBe(
    '\uFEFF"\'=1+1","\'@a\nb","a,""b""",-2\r\n',
  );
});
