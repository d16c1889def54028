import type { Destination, Inbox } from '@toolkit/link';
import { files } from '../../../files';
import type { Bytes } from '../../../files/types';
import { fileAt, folderAt, releaseAll } from '../../../files/web/handles';
import { report } from '../../../report';
import { PARTS_FOLDER, privateLocation, receivedPath } from '../../privateTarget';
import { KEPT_MS, logCopies, logRename, type LoggedFiles } from './log';

/** A first chunk that is shorter than this is its whole file. */
const CHUNK_BYTES = 2 ** 20;
const MOST_HELD_BYTES = 32 * CHUNK_BYTES;
const HELD_BEFORE_WAITING = 500;
const FLUSH_AHEAD_BYTES = 16 * CHUNK_BYTES;

async function writeWhole(path: string, bytes: Bytes): Promise<void> {
  await files.writeAt(path, 0, bytes).catch(async (error: unknown) => {
    await files.remove(path);
    throw error;
  });
}

async function commit(group: LoggedFiles): Promise<void> {
  const isLogged = await logCopies(group).then(() => true, report);
  await Promise.all(
    [...group].map(async ([path, data]) => data instanceof Blob || writeWhole(path, data)),
  );
  // With no room for a copy, this is the most that can be done.
  if (!isLogged) await files.flush(...group.keys());
}

async function commitRename(key: string, path: string, size: number): Promise<void> {
  const renamed = { from: `${PARTS_FOLDER}/${key}`, path, size };
  await Promise.all([files.flush(path), logRename(renamed).catch(report)]);
}

/**
 * Flushes an inbox of the private target through the log, a group of files at a time. A small file
 * needs no part: it waits in memory, and is written under its own name once the log has it.
 */
export function withWriteAheadLog(inbox: Inbox, replayed: Promise<void>): Inbox {
  const held = new Map<string, Bytes>();
  const begunAt = new Map<string, number>();
  let heldBytes = 0;
  let group = new Map<string, Blob | Bytes>();
  let committing: Promise<void> | undefined;

  function release(key: string): boolean {
    heldBytes -= held.get(key)?.length ?? 0;
    begunAt.delete(key);
    return held.delete(key);
  }

  /** Its name is on disk by now, so it needs a flush and no copy. */
  const isOld = (key: string): boolean =>
    performance.now() - (begunAt.get(key) ?? Infinity) > KEPT_MS;

  async function finishPart(
    key: string,
    destination: Destination,
    path: string,
  ): Promise<string | null> {
    const location = await inbox.finish(key, destination);
    if (location === null) return null;
    const file = await (await fileAt(path).finally(releaseAll)).getFile();
    if (isOld(key)) await commitRename(key, path, file.size);
    else group.set(path, file);
    release(key);
    return location;
  }

  return {
    ...inbox,
    // The link lists a folder before it gives any name in it.
    list: (folders) => replayed.then(() => inbox.list(folders)),
    async writePart(key, offset, bytes) {
      // Or the progress shown would run far ahead of the disk.
      if (held.size > HELD_BEFORE_WAITING) await committing?.catch(() => undefined);
      if (offset === 0 && bytes.length < CHUNK_BYTES && heldBytes < MOST_HELD_BYTES) {
        heldBytes += bytes.length;
        return void held.set(key, bytes.slice());
      }
      await inbox.writePart(key, offset, bytes);
      if (!begunAt.has(key)) begunAt.set(key, performance.now());
      if (isOld(key) && offset % FLUSH_AHEAD_BYTES === 0) inbox.flushParts?.([key]).catch(report);
    },
    removePart: async (key) => (release(key) ? undefined : inbox.removePart(key)),
    async finish(key, destination) {
      const path = receivedPath(...destination.folders, destination.name);
      const bytes = held.get(key);
      if (!bytes) return finishPart(key, destination, path);
      if ((await files.size(path)) !== null) return null;
      group.set(path, bytes);
      release(key);
      return privateLocation(path);
    },
    async makeFolder(folders) {
      const path = receivedPath(...folders);
      await folderAt(path.split('/'), true).finally(releaseAll);
      return privateLocation(path);
    },
    flushParts: undefined,
    async flushNames() {
      if (group.size === 0) return;
      committing = commit(group);
      group = new Map();
      await committing;
    },
  };
}
