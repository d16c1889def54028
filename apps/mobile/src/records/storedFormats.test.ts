import { readFileSync } from 'node:fs';
import path from 'node:path';
import { keyValue } from '@/device/keyValue';
import { sourceFiles } from '@/testing/sourceFiles';
import { storedPreferences } from './preferences';
import { RecordSet } from './recordSet';

const fixtures = path.resolve(__dirname, '../../../../contracts/stored/v1/records');
const sets = sourceFiles(path.join(__dirname, '..'), /\.records\.ts$/)
  .flatMap((file) => Object.values(require(file)))
  .filter((value) => value instanceof RecordSet)
  .concat(storedPreferences);

test.each(sets.map((set) => [set.format.kind, set]))(
  '%s records of format 1 open whole',
  async (kind, set) => {
    const stored = JSON.parse(readFileSync(path.join(fixtures, `${kind}.json`), 'utf8'));
    await keyValue.put(
      kind,
      stored.map((envelope) => [envelope.data.id, JSON.stringify(envelope)]),
    );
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
