import { lastPart, mimeTypeOf, toBytes } from '@/device/files/names';
import type { LocalFile, FileStore } from '@/device/files/types';

/** What is on "disk", by path. */
export const storedBytes = new Map<string, Uint8Array>();

export function memorySource(name: string, content: Uint8Array | string): LocalFile {
  const bytes = toBytes(content);
  return {
    name,
    size: bytes.length,
    mimeType: mimeTypeOf(name),
    read: async (offset, length) => Uint8Array.from(bytes.subarray(offset, offset + length)),
    uri: () => `file:///memory/${name}`,
  };
}

function bytesAt(path: string) {
  if (!storedBytes.has(path)) throw new Error('The file is missing.');
  return storedBytes.get(path);
}

export const files: FileStore = {
  write: async (path, content) => void storedBytes.set(path, toBytes(content).slice()),
  async writeAt(path, offset, bytes) {
    const before = storedBytes.get(path) ?? new Uint8Array();
    const after = new Uint8Array(Math.max(before.length, offset + bytes.length));
    after.set(before);
    after.set(bytes, offset);
    storedBytes.set(path, after);
  },
  append: (path, content) =>
    files.writeAt(path, storedBytes.get(path)?.length ?? 0, toBytes(content)),
  read: async (path, offset = 0, length = Infinity) => bytesAt(path).slice(offset, offset + length),
  readText: async (path) => new TextDecoder().decode(bytesAt(path)),
  size: async (path) => storedBytes.get(path)?.length ?? null,
  open: async (path, name = lastPart(path)) => memorySource(name, bytesAt(path)),
  copyIn: async (source, path) => files.write(path, await source.read(0, source.size)),
  async move(from, to) {
    storedBytes.set(to, bytesAt(from));
    storedBytes.delete(from);
  },
  flush: async () => undefined,
  async remove(path) {
    for (const key of storedBytes.keys())
      if (`${key}/`.startsWith(`${path}/`)) storedBytes.delete(key);
  },
  async list(folder) {
    const entries = new Map();
    for (const [path, bytes] of storedBytes) {
      if (!path.startsWith(`${folder}/`)) continue;
      const [name, ...below] = path.slice(folder.length + 1).split('/');
      const isFolder = below.length > 0;
      entries.set(name, {
        name,
        isFolder,
        size: isFolder ? 0 : bytes.length,
        modifiedAt: Date.now(),
      });
    }
    return [...entries.values()];
  },
  freeBytes: async () => 64e9,
  makeRoom: () => files.freeBytes(),
  usedBytes: async () => [...storedBytes.values()].reduce((sum, { length }) => sum + length, 0),
};
