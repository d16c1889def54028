import * as v from 'valibot';
import { files } from '@/device/files';
import { deleteRecording } from './library';
import { bytesOf, rowsPath, summariesPath } from './rows';
import { summariseRecording } from './summary';

const COUNT = 40_000;
const recording = {
  id: 'long',
  channels: [{ name: 'Level', unit: 'lx' }],
  start: null,
  holds: false,
  durationS: COUNT - 1,
  notes: {},
};
const level = { label: 'Level', value: (rows, row) => rows[row + 1] };
let walks = 0;

function summarise({ trace = level, inputs = 1, notes = {} } = {}) {
  let rowCount = 0;
  const analyser = {
    add: (rows) => (rowCount += rows.length / 2),
    result: () => (walks++, { rowCount, inputs }),
  };
  const schema = v.object({ rowCount: v.number(), inputs: v.number() });
  return summariseRecording({ ...recording, notes }, { trace, analyser, schema, inputs });
}

beforeEach(async () => {
  walks = 0;
  await deleteRecording(recording);
  const levelAt = (t) => (t > 1000 && t < 2000 ? NaN : Math.sin(t) * 100);
  const rows = Float64Array.from({ length: 2 * COUNT }, (_, at) =>
    at % 2 ? levelAt(at >> 1) : at >> 1,
  );
  await files.write(rowsPath(recording.id), bytesOf(rows));
});
afterEach(() => jest.restoreAllMocks());

test('a second opening gives the same outline, gaps and figures without walking the rows', async () => {
  const [first, second] = [await summarise(), await summarise()];
  expect(walks).toBe(1);
  expect(second.result).toEqual({ rowCount: COUNT, inputs: 1 });
  expect(second.overview.low).toContain(Infinity);
  for (const part of ['span', 'low', 'high'])
    expect(second.overview[part]).toEqual(first.overview[part]);
});

test('another setting, note, trace or length has them worked out again', async () => {
  await summarise();
  expect((await summarise({ inputs: 2 })).result.inputs).toBe(2);
  await summarise({ inputs: 2, notes: { range: 8 } });
  const flat = await summarise({ trace: { label: 'Flat', value: () => 7 } });
  expect(flat.overview.high[0]).toBe(7);
  await summarise();
  await files.append(rowsPath(recording.id), bytesOf(Float64Array.of(COUNT, 0)));
  expect((await summarise()).result.rowCount).toBe(COUNT + 1);
  expect(walks).toBe(6);
});

test('a damaged summary or a full disk costs only time', async () => {
  const { result } = await summarise();
  const path = `${summariesPath(recording.id)}/Level`;
  await files.write(path, (await files.read(path)).slice(0, -3));
  jest.spyOn(files, 'write').mockRejectedValue(new Error('No space left'));
  expect((await summarise()).result).toEqual(result);
  expect(walks).toBe(2);
});

test('deleting a recording deletes its summaries', async () => {
  await summarise();
  expect(await files.list(summariesPath(recording.id))).toHaveLength(1);
  await deleteRecording(recording);
  expect(await files.list(summariesPath(recording.id))).toEqual([]);
});
