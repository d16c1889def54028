import { files } from '@/device/files';
import { keyForBackup } from '@/features/office/vault/keyring';
import { deletedPaths } from '@/records/deleted/recentlyDeleted';
import type { StoredData } from '@/records/storedData';
import { filesInFolders, withParents } from '@/records/storedFiles';
import { deviceName } from '@/runtime/deviceName';
import { declaredRecordSets } from '../storedData';
import {
  belongsToUser,
  hasData,
  isVault,
  kindsOf,
  usersData,
  type Contents,
  type KindData,
  type ToolData,
} from './contents';

/** What the user chose to back up or to send. */
export interface Selection {
  /** Titles of tools. */
  leftOut?: ReadonlySet<string>;
  vaultPassword?: string;
}

async function dataOf(store: StoredData, deleted: ReadonlySet<string>): Promise<ToolData> {
  // Records before files: a tool writes them the other way round, so no record lacks its files.
  const kinds: KindData[] = [];
  for (const { set, rules } of await kindsOf(store)) {
    const records = (await set.all()).filter((record) => belongsToUser(set, record));
    kinds.push({ set, rules, records });
  }
  const kept = (await filesInFolders(store.folders ?? [])).filter(
    ({ path }) => !store.caches?.test(path) && !withParents(path).some((each) => deleted.has(each)),
  );
  return {
    store,
    kinds,
    files: kept.map(({ path, size }) => ({
      // iOS lists a name with its accents apart, though records hold it as it was given.
      name: path.normalize('NFC'),
      size,
      read: (offset, length) => files.read(path, offset, length),
    })),
  };
}

/** The user's data on this device, for each tool that has any. Files are only listed. */
export async function dataHere(): Promise<ToolData[]> {
  const deleted = await deletedPaths(await declaredRecordSets());
  return (await Promise.all(usersData.map((store) => dataOf(store, deleted)))).filter(hasData);
}

export async function takeSnapshot({ leftOut, vaultPassword = '' }: Selection): Promise<Contents> {
  const tools = (await dataHere()).filter(({ store }) => !leftOut?.has(store.title));
  const vaultKey = tools.some(isVault) ? await keyForBackup(vaultPassword) : undefined;
  return { createdAt: Date.now(), deviceName: deviceName(), tools, vaultKey };
}
