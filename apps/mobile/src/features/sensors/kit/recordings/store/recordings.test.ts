import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { secondsNow } from '@/core/signal/source';
import { readSeries, valueColumns } from '@/core/tables/series';
import { numberField } from '@/core/tables/table';
import { files } from '@/device/files';
import { keyValue } from '@/device/keyValue';
import { memorySource, storedBytes } from '@/testing/memory/files';
import { samplePath } from '@/testing/storedSamples';
import { Envelope } from './envelope';
import { writeFile } from '@/runtime/writeFile';
import { recordingCsv } from './exportCsv';
import { hasFixes, readFixRows } from './fixes';
import { deleteRecording, importRecording, recoverRecordings } from './library';
import { traceRecording } from './open';
import { recordings } from './recording.records';
import { rowsPath, scanRows } from './rows';
import { RecordingWriter } from './writer';

const FORMAT = { tool: 'test', channels: [{ name: 'Level', unit: 'lx' }], holds: true };
const first = (rows, row) => rows[row + 1];
const importer = (table, sink) => readSeries(table, [numberField(valueColumns(table)[0])], sink);
const onFailure = jest.fn();
const newWriter = (onChange) => new RecordingWriter({ ...FORMAT, onChange }, onFailure);
const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

async function rowsOf(recording) {
  const all = [];
  await scanRows(recording, (rows) => rows.forEach((value) => all.push(value)));
  return all;
}

beforeEach(() => jest.useFakeTimers({ now: Date.UTC(2027, 0, 6, 12) }));
afterEach(() => jest.restoreAllMocks());

test('a recording made at 100 ms steps reads back at those times', async () => {
  const writer = newWriter(false);
  const steps = Array.from({ length: 5000 }, (_, step) => step);
  for (const step of steps) writer.add(86_400.7 + step / 10, [step]);
  const saved = await writer.finish();
  expect(await rowsOf(saved)).toEqual(steps.flatMap((step) => [step / 10, step]));
  expect(saved).toMatchObject({ durationS: 499.9, state: 'saved' });
});

test('fixes and amended notes are on the recording’s clock, and survive a crash', async () => {
  const writer = newWriter(false);
  const values = [9, 4, 1, 2, 90, NaN];
  writer.addFix(secondsNow(), values);
  writer.add(500, [1]);
  await pass(2);
  writer.add(502, [1]);
  writer.addFix(secondsNow() - 0.5, values);
  writer.amend((notes, atS) => ({ ...notes, atS }));
  await pass(1);
  const growing = await recordings.get(writer.id);
  expect([hasFixes(growing), growing.notes.atS]).toEqual([true, 2]);
  expect([...(await readFixRows(growing))]).toEqual([1.5, ...values]);
  await deleteRecording(growing);
  expect(await readFixRows(growing)).toHaveLength(0);
});

test('a pause is a gap, though the sensor’s clock restarts, and survives the CSV', async () => {
  const writer = newWriter(true);
  writer.add(500, [100]);
  await pass(10);
  writer.markGap();
  await pass(5);
  writer.add(3, [200]);
  await pass(2);
  const saved = await writer.finish();
  const expected = [0, 100, 10, NaN, 15, 200, 17, NaN];
  expect(await rowsOf(saved)).toEqual(expected);

  const csv = await writeFile(recordingCsv(saved));
  const lines = new TextDecoder().decode(await csv.read(0, csv.size)).split('\r\n');
  expect(lines[0]).toBe('Time (s),Level (lx),Date,Mark');
  expect(lines[2]).toMatch(/^10,,2027-01-0\dT\d\d:\d\d:10.000[+-]\d\d:\d\d,gap$/);
  const again = await importRecording(FORMAT, importer, csv);
  expect(await rowsOf(again)).toEqual(expected);
  expect(again.start).toEqual(saved.start);
});

test('a steady source that falls silent leaves a gap', async () => {
  const writer = newWriter(false);
  for (const t of [0, 1, 9]) writer.add(t, [5]);
  expect(await rowsOf(await writer.finish())).toEqual([0, 5, 1, 5, 1, NaN, 9, 5]);
});

test('a crash keeps all up to the last flush, even of a value that never changed', async () => {
  const writer = newWriter(true);
  writer.add(0, [40]);
  for (let second = 0; second < 60; second++) {
    await pass(1);
    writer.flush();
  }
  await pass(0.9);
  await files.append(rowsPath(writer.id), new Uint8Array(5));
  await recoverRecordings((id) => id === writer.id);
  expect((await recordings.get(writer.id)).state).toBe('growing');
  await recoverRecordings(() => false);
  const recovered = await recordings.get(writer.id);
  expect(recovered).toMatchObject({ state: 'recovered', durationS: 60 });
  expect(await rowsOf(recovered)).toEqual([0, 40, 60, NaN]);
});

test('a full disk is told once, and what was written is kept', async () => {
  const writer = newWriter(false);
  for (const t of [0, 1]) writer.add(t, [7]);
  writer.flush();
  await pass(1);
  jest.spyOn(files, 'writeAt').mockRejectedValue(new Error('ENOSPC'));
  for (const t of [2, 3]) {
    writer.add(t, [8]);
    writer.flush();
  }
  expect(await writer.finish()).toBeNull();
  expect(onFailure).toHaveBeenCalledTimes(1);
  jest.spyOn(keyValue, 'put').mockRejectedValueOnce(new Error('ENOSPC'));
  await recoverRecordings(() => false);
  expect((await recordings.get(writer.id)).state).toBe('recovered');
  expect(await rowsOf(await recordings.get(writer.id))).toEqual([0, 7, 1, 7]);
});

test('a refused import and a deletion leave nothing behind', async () => {
  const before = [storedBytes.size, (await recordings.all()).length];
  const good = `t,v\n${Array.from({ length: 80_000 }, (_, t) => `${t},1\n`).join('')}`;
  const bad = memorySource('a.csv', `${good}80000,x\n`);
  await expect(importRecording(FORMAT, importer, bad)).rejects.toThrow(/Line 80002/);
  await deleteRecording(await importRecording(FORMAT, importer, memorySource('a.csv', good)));
  expect([storedBytes.size, (await recordings.all()).length]).toEqual(before);
});

test('a zoomed span is read exactly, with the value that stood before it', async () => {
  const lines = Array.from({ length: 30_000 }, (_, t) => `${t * 10},${t}\n`).join('');
  const recording = await importRecording(FORMAT, importer, memorySource('a.csv', `t,v\n${lines}`));
  const span = { from: 150_005, to: 150_025 };
  const { low, high } = (await traceRecording(recording, first, { span })).resliced(span, 1);
  expect([low[0], high[0]]).toEqual([15_000, 15_002]);
});

test('the chart keeps every peak at any width, and draws nothing in a gap', () => {
  const values = fc.array(fc.integer({ min: -999, max: 999 }), { minLength: 2, maxLength: 900 });
  fc.assert(
    fc.property(values, fc.integer({ min: 1, max: 400 }), fc.boolean(), (all, slices, holds) => {
      const span = { from: 0, to: all.length - 1 };
      const envelope = new Envelope(span, 512);
      envelope.add(Float64Array.from(all.flatMap((value, t) => [t, value])), {
        stride: 2,
        holds,
        value: first,
      });
      const { low, high } = envelope.resliced(span, slices);
      expect(Math.min(...low)).toBeCloseTo(Math.min(...all), 6);
      expect(Math.max(...high)).toBeCloseTo(Math.max(...all), 6);
      expect(low.every(Number.isFinite)).toBe(true);
    }),
    { seed: 2, numRuns: 80 },
  );
  const gapped = new Envelope({ from: 0, to: 5 }, 5);
  gapped.add(Float64Array.of(0, 1, 1.5, NaN, 4.5, 2), { stride: 2, holds: true, value: first });
  expect([...gapped.high]).toEqual([1, 1, -Infinity, -Infinity, 2]);
});

test('a recording of format 1 opens', async () => {
  const stored = (name) => readFileSync(samplePath(name));
  const [{ data }] = JSON.parse(stored('records/sensorRecording.json').toString());
  await files.write(rowsPath(data.id), Uint8Array.from(stored(`files/${rowsPath(data.id)}`)));
  expect(await rowsOf(data)).toEqual([0, 120.5, 10, 900, 20, NaN, 30, 0, 40, NaN]);
});
