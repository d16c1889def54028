import { files } from '@/device/files';
import { toBytes } from '@/device/files/names';
import { secrets } from '@/device/secrets';
import type { DataFile, StoredRecord } from '../contents';

// A line for each version of an item that was ever restored here. If such a version differs from
// the item now, only this side has changed it, and a second restore has nothing to add.
const PATH = 'restored/versions.txt';
const VERSION_DIGITS = 24;

/** Names one version of an item. It is also the id under which that version is kept beside another. */
export async function versionOf(
  kind: string,
  record: StoredRecord,
  own: DataFile[],
): Promise<string> {
  const sizes = own.map(({ name, size }) => `${name} ${size}`).sort();
  const digest = await secrets.cipher.sha256(toBytes(JSON.stringify([kind, record, sizes])));
  return digest.slice(0, VERSION_DIGITS);
}

export async function restoredVersions(): Promise<Set<string>> {
  return new Set((await files.size(PATH)) ? (await files.readText(PATH)).split('\n') : []);
}

export async function noteRestored(versions: string[]): Promise<void> {
  // The line break comes first, so that a line cut short by a kill spoils no other.
  if (versions.length > 0) await files.append(PATH, `\n${versions.join('\n')}`);
}
