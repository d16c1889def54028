import { isDiskFull, StorageFull } from '@/core/errors';
import { lastPart, toBytes } from '../names';
import type { Bytes, FileStore } from '../types';
import { blobSource } from './blobSource';

/** Browsers hold about this much in blobs, which do not count against a site's storage. */
const BLOB_ROOM = 2e9;

/** A draft is on its way to being stored, so it is of no use elsewhere. */
const mayOverflow = (path: string): boolean => /^tmp\/(?!draft-)/.test(path);

/** Holds temporary files that storage has no room for as blobs, so that exports work when it is full. */
export function withOverflow(disk: Omit<FileStore, 'makeRoom' | 'readText'>): FileStore {
  const blobs = new Map<string, Blob>();
  const writing = new Map<string, number>();

  /** The bytes are copied, since a stored file's own blob ends with the file. */
  async function takeOffDisk(path: string): Promise<void> {
    const [size, step] = [(await disk.size(path)) ?? 0, 2 ** 22];
    const parts: Blob[] = [];
    for (let at = 0; at < size; at += step) parts.push(new Blob([await disk.read(path, at, step)]));
    blobs.set(path, new Blob(parts));
    await disk.remove(path);
  }

  async function write(
    path: string,
    toDisk: () => Promise<void>,
    change: (old: Blob) => BlobPart[],
  ): Promise<void> {
    if (!mayOverflow(path)) return toDisk();
    if (!blobs.has(path)) {
      writing.set(path, (writing.get(path) ?? 0) + 1);
      try {
        return await toDisk();
      } catch (error) {
        // Among several writes at once, a later one may have landed where this one should have.
        if (!isDiskFull(error) || writing.get(path) !== 1) throw error;
        await takeOffDisk(path);
      } finally {
        const others = (writing.get(path) ?? 1) - 1;
        if (others > 0) writing.set(path, others);
        else writing.delete(path);
      }
    }
    blobs.set(path, new Blob(change(blobs.get(path) ?? new Blob())));
  }

  const store: FileStore = {
    ...disk,
    write: (path, content) =>
      write(
        path,
        () => disk.write(path, content),
        () => [toBytes(content) as Bytes],
      ),
    append: (path, content) =>
      write(
        path,
        () => disk.append(path, content),
        (old) => [old, toBytes(content) as Bytes],
      ),
    writeAt: (path, offset, bytes) =>
      write(
        path,
        () => disk.writeAt(path, offset, bytes),
        (old) => [
          old.slice(0, offset),
          new Uint8Array(Math.max(0, offset - old.size)),
          bytes as Bytes,
          old.slice(offset + bytes.length),
        ],
      ),
    read(path, offset = 0, length) {
      const blob = blobs.get(path);
      return blob
        ? blobSource(blob, path).read(offset, length ?? blob.size)
        : disk.read(path, offset, length);
    },
    readText: async (path) => new TextDecoder().decode(await store.read(path)),
    size: async (path) => blobs.get(path)?.size ?? disk.size(path),
    async open(path, name = lastPart(path)) {
      const blob = blobs.get(path);
      if (!blob) return disk.open(path, name);
      // A blob that the browser had no room for fails only when it is read.
      await blob
        .slice(-1)
        .arrayBuffer()
        .catch(() => Promise.reject(new StorageFull()));
      return blobSource(blob, name);
    },
    async move(from, to) {
      if (blobs.has(from)) throw new StorageFull();
      return disk.move(from, to);
    },
    remove(path) {
      for (const held of blobs.keys()) if (`${held}/`.startsWith(`${path}/`)) blobs.delete(held);
      return disk.remove(path);
    },
    makeRoom: async () => Math.max(BLOB_ROOM, await disk.freeBytes()),
  };
  return store;
}
