import type { Inbox } from '@toolkit/link';
import { files } from '../../../files';
import type { Bytes } from '../../../files/types';
import { fileAt, folderAt, releaseAll } from '../../../files/web/handles';
import { report } from '../../../report';
import { privateLocation, receivedPath } from '../../privateTarget';
import { appendToLog, type LoggedFiles } from './log';

/** A first chunk that is shorter than this is its whole file. */
const CHUNK_BYTES = 2 ** 20;
const MOST_HELD_BYTES = 32 * CHUNK_BYTES;
const HELD_BEFORE_WAITING = 500;

async function writeWhole(path: string, bytes: Bytes): Promise<void> {
  await files.writeAt(path, 0, bytes).catch(async (error: unknown) => {
    await files.remove(path);
    throw error;
  });
}

async function commit(group: LoggedFiles): Promise<void> {
  const isLogged = await appendToLog(group).then(() => true, report);
  await Promise.all(
    [...group].map(async ([path, data]) => data instanceof Blob || writeWhole(path, data)),
  );
  // With no room for a copy, this is the most that can be done.
  if (!isLogged) await files.flush(...group.keys());
}

/**
 * Flushes an inbox of the private target through the log, a group of files at a time. A small file
 * needs no part: it waits in memory, and is written under its own name once the log has it.
 */
export function withWriteAheadLog(inbox: Inbox, replayed: Promise<void>): Inbox {
  const held = new Map<string, Bytes>();
  let heldBytes = 0;
  let group = new Map<string, Blob | Bytes>();
  let committing: Promise<void> | undefined;

  function release(key: string): boolean {
    heldBytes -= held.get(key)?.length ?? 0;
    return held.delete(key);
  }

  return {
    ...inbox,
    // The link lists a folder before it gives any name in it.
    list: (folders) => replayed.then(() => inbox.list(folders)),
    async writePart(key, offset, bytes) {
      // Or the progress shown would run far ahead of the disk.
      if (held.size > HELD_BEFORE_WAITING) await committing?.catch(() => undefined);
      if (offset > 0 || bytes.length >= CHUNK_BYTES || heldBytes > MOST_HELD_BYTES)
        return inbox.writePart(key, offset, bytes);
      held.set(key, bytes.slice());
      heldBytes += bytes.length;
    },
    removePart: async (key) => (release(key) ? undefined : inbox.removePart(key)),
    async finish(key, destination) {
      const path = receivedPath(...destination.folders, destination.name);
      const bytes = held.get(key);
      const isFree = bytes
        ? (await files.size(path)) === null
        : await inbox.finish(key, destination);
      if (!isFree) return null;
      const data = bytes ?? (await (await fileAt(path).finally(releaseAll)).getFile());
      group.set(path, data);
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
