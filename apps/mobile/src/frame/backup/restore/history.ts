import { files } from '@/device/files';
import { toBytes } from '@/device/files/names';
import { secrets } from '@/device/secrets';
import type { DataFile, StoredRecord } from '../contents';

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

/**
 * The versions that one source has already brought here. If one differs from the item now, only this
 * side has changed it, and a second restore has nothing to add. Another backup does bring it again,
 * since that may be how its owner undoes a change.
 */
export interface History {
  has: (version: string) => boolean;
  add: (versions: string[]) => Promise<void>;
}

export async function historyOf(source: string): Promise<History> {
  const path = `restored/${source}.txt`;
  const known = new Set((await files.size(path)) ? (await files.readText(path)).split('\n') : []);
  return {
    has: (version) => known.has(version),
    async add(versions) {
      // The line break comes first, so that a line cut short by a kill spoils no other.
      if (versions.length > 0) await files.append(path, `\n${versions.join('\n')}`);
    },
  };
}
