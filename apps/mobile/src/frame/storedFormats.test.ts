import path from 'node:path';
import { sourceFiles } from '@/testing/sourceFiles';
import { restoreRecords, samplePath } from '@/testing/storedSamples';
import { storedPreferences } from '@/records/preferences';
import { RecordSet } from '@/records/recordSet';

const fixtures = samplePath('records');
const sets = sourceFiles(path.join(__dirname, '..'), /\.records\.ts$/)
  .flatMap((file) => Object.values(require(file)))
  .filter((value) => value instanceof RecordSet)
  .concat(storedPreferences);

test.each(sets.map((set) => [set.format.kind, set]))(
  '%s records of format 1 open whole',
  async (kind, set) => {
    const stored = await restoreRecords(kind);
    expect(await set.all()).toHaveLength(stored.length);
    for (const { v, data } of stored) {
      if (v === set.format.version) expect(await set.get(data.id)).toMatchObject(data);
    }
  },
);

test('every kind that was ever stored still has its reader', () => {
  const kinds = sourceFiles(fixtures, /\.json$/).map((file) => path.basename(file, '.json'));
  expect(sets.map((set) => set.format.kind).sort()).toEqual(kinds.sort());
});
