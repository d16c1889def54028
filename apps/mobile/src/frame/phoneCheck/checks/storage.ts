import { formatBytes } from '@/core/numbers/format';
import { files } from '@/device/files';
import { keyValue } from '@/device/keyValue';
import { storedPreferences } from '@/records/preferences';
import { expectSame, type Defer } from '../runChecks';

const NAME = 'phone-check';
const TEXT = 'Zoë’s 記録 🙂';

export async function checkRecords(defer: Defer): Promise<string> {
  defer(() => storedPreferences.remove(NAME));
  await storedPreferences.put({ id: NAME, value: TEXT });
  const stored = new Map(await keyValue.entries(storedPreferences.format.kind)).get(NAME);
  if (!stored?.includes(TEXT)) throw new Error('A saved record did not come back.');
  return 'Saved and read back';
}

export async function checkFiles(defer: Defer): Promise<string> {
  const folder = `tmp/${NAME}`;
  const [first, copy, moved] = [`${folder}/a`, `${folder}/b`, `${folder}/50% #1 é.txt`];
  defer(() => files.remove(folder));
  await files.write(first, 'xb');
  await files.writeAt(first, 0, new TextEncoder().encode('a'));
  await files.append(first, TEXT);
  await files.copyIn(await files.open(first), copy);
  await files.move(copy, moved);
  await files.flush(moved);
  expectSame('Reading', await files.readText(moved), `ab${TEXT}`);
  expectSame('Listing', (await files.list(folder)).length, 2);
  return `${formatBytes(await files.freeBytes())} free`;
}
