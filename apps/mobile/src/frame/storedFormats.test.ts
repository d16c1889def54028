import { existsSync } from 'node:fs';
import path from 'node:path';
import { keyValue } from '@/device/keyValue';
import { RecordSet } from '@/records/recordSet';
import { sourceFiles } from '@/testing/sourceFiles';
import { restoreRecords, SAMPLE_FORMATS, samplePath } from '@/testing/storedSamples';
import { declaredRecordSets as declaredSets } from './storedData';

const kindsOf = (sets) => sets.map((set) => set.format.kind).sort();

const samples = SAMPLE_FORMATS.filter((format) =>
  existsSync(samplePath('records', format)),
).flatMap((format) =>
  sourceFiles(samplePath('records', format), /\.json$/).map((file) => [
    path.basename(file, '.json'),
    format,
  ]),
);

test.each(samples)('%s records of %s open whole', async (kind, format) => {
  const set = new RecordSet(
    (await declaredSets()).find((each) => each.format.kind === kind).format,
  );
  const stored = await restoreRecords(kind, format);
  expect(await set.all()).toHaveLength(stored.length);
  for (const { v, data } of stored) {
    if (v === set.format.version) expect(await set.get(data.id)).toMatchObject(data);
  }
  await keyValue.remove(
    kind,
    stored.map(({ data }) => data.id),
  );
});

test('each declared kind has a sample, and each kind ever stored is still declared', async () => {
  expect(kindsOf(await declaredSets())).toEqual([...new Set(samples.map(([kind]) => kind))].sort());
});

test('each kind of record in the source is declared', async () => {
  const defined = sourceFiles(path.join(__dirname, '..'), /\.records\.ts$/)
    .flatMap((file) => Object.values(require(file)))
    .filter((value) => value instanceof RecordSet);
  expect(kindsOf(await declaredSets())).toEqual(expect.arrayContaining(kindsOf(defined)));
});
