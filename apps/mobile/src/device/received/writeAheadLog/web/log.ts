/**
 * Chromium never flushes the names in a site's private file system, so even a flushed file can
 * vanish in a power cut. A strict IndexedDB transaction does reach the disk. So received files are
 * copied into one, with their paths, and stay there until the system has written its cache out.
 */
import { openDB, type IDBPDatabase } from 'idb';
import { isDiskFull } from '@/core/errors';
import { files } from '../../../files';
import { blobSource } from '../../../files/web/blobSource';
import { report } from '../../../report';

/** Linux, the slowest, writes within 35 s. */
export const KEPT_MS = 90_000;
const COMPARE_STEP = 4 * 2 ** 20;

interface Entry {
  path: string;
  size: number;
}

interface Group {
  copies: Entry[];
  /** The copies end to end, since each Blob costs a flush of its own. */
  content: Blob;
  /** A file that was flushed under an earlier name. */
  renamed?: Entry & { from: string };
  at: number;
}

type Schema = { groups: { key: number; value: Group } };

export type LoggedFiles = ReadonlyMap<string, Blob | Uint8Array<ArrayBuffer>>;

let opened: Promise<IDBPDatabase<Schema>> | undefined;

const database = (): Promise<IDBPDatabase<Schema>> =>
  (opened ??= openDB<Schema>('toolkit-received', 1, {
    upgrade: (created) => void created.createObjectStore('groups', { autoIncrement: true }),
  }));

function removeLater(log: IDBPDatabase<Schema>, key: number, ageMs = 0): void {
  setTimeout(() => void log.delete('groups', key).catch(report), KEPT_MS - ageMs);
}

async function append(group: Omit<Group, 'at'>): Promise<void> {
  const log = await database();
  const { store, done } = log.transaction('groups', 'readwrite', { durability: 'strict' });
  const [key] = await Promise.all([store.add({ ...group, at: Date.now() }), done]);
  removeLater(log, key);
}

/** Resolves once the files, given by path, are on disk. */
export function logCopies(logged: LoggedFiles): Promise<void> {
  const copies = [...logged].map(([path, data]) => ({
    path,
    size: data instanceof Blob ? data.size : data.length,
  }));
  return append({ copies, content: new Blob([...logged.values()]) });
}

export const logRename = (renamed: Group['renamed']): Promise<void> =>
  append({ copies: [], content: new Blob(), renamed });

export const hasLoggedFiles = async (): Promise<boolean> =>
  (await (await database()).count('groups')) > 0;

async function isIntact(path: string, copy: Blob): Promise<boolean> {
  if ((await files.size(path)) !== copy.size) return false;
  for (let at = 0; at < copy.size; at += COMPARE_STEP) {
    const logged = await copy.slice(at, at + COMPARE_STEP).arrayBuffer();
    if (indexedDB.cmp(await files.read(path, at, COMPARE_STEP), logged) !== 0) return false;
  }
  return true;
}

/** Returns whether it had to. What is left of an unwanted file would keep its name from the next. */
async function repair(path: string, copy: Blob, isWanted: boolean): Promise<boolean> {
  try {
    if (await isIntact(path, copy)) return false;
    await (isWanted ? files.copyIn(blobSource(copy, path), path) : files.remove(path));
  } catch (error) {
    // The log then stays for the next launch.
    if (isDiskFull(error)) throw error;
    report(error);
  }
  return true;
}

export async function replayLog(isWanted: (path: string) => boolean): Promise<void> {
  const log = await database();
  const [keys, groups] = await Promise.all([log.getAllKeys('groups'), log.getAll('groups')]);
  const newest = new Map<string, Blob>();
  for (const { copies, content, renamed } of groups) {
    let offset = 0;
    for (const { path, size } of copies) newest.set(path, content.slice(offset, (offset += size)));
    if (!renamed) continue;
    const { from, path, size } = renamed;
    newest.delete(path);
    if (isWanted(path) && (await files.size(from)) === size) await files.move(from, path);
  }
  let writtenAt = groups.at(-1)?.at ?? 0;
  for (const [path, copy] of newest) {
    if (await repair(path, copy, isWanted(path))) writtenAt = Date.now();
  }
  for (const key of keys) removeLater(log, key, Math.max(0, Date.now() - writtenAt));
}
