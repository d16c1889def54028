import { Directory, File } from 'expo-file-system';
import { getFreeDiskStorageAsync } from 'expo-file-system/legacy';
import { hardware } from '../hardware';
import { lastPart, toBytes } from './names';
import {
  nativeFile,
  privateRoot,
  readRange,
  recordsFolder,
  scratchFile,
  sourceAt,
  uriUnder,
  writeRange,
} from './native';
import { makeRoom } from './reserve';
import type { FileStore } from './types';

const WHOLE = '.whole';

/**
 * The library overwrites by deleting, then moving. The new content waits beside the old under a
 * known name, so that a kill between those two steps is mended at the next read.
 */
function replaceWith(draft: File, path: string): void {
  const target = nativeFile(path);
  if (target.exists) draft.moveSync(nativeFile(path + WHOLE), { overwrite: true });
  draft.moveSync(target, { overwrite: true });
}

function storedFile(path: string): File {
  const file = new File(uriUnder(privateRoot(), path));
  if (file.exists) return file;
  const waiting = new File(uriUnder(privateRoot(), path + WHOLE));
  if (waiting.exists) waiting.moveSync(file);
  return file;
}

function existingFile(path: string): File {
  const file = storedFile(path);
  if (!file.exists) throw new Error('The file is missing.');
  return file;
}

async function fillDraft(path: string, fill: (draft: File) => Promise<void> | void): Promise<void> {
  const draft = scratchFile();
  try {
    // Awaiting a plain write would let a later call overtake this one.
    const filling = fill(draft);
    if (filling) await filling;
  } catch (error) {
    if (draft.exists) draft.delete();
    throw error;
  }
  replaceWith(draft, path);
}

/** The library's own copy of an Android pipe succeeds with no bytes. */
async function copyFrom(uri: string, draft: File): Promise<void> {
  const seekable = uri.startsWith('content:') ? await hardware().makeSeekable(uri, draft.uri) : uri;
  if (seekable === uri) await new File(uri).copy(draft);
}

const sizeOf = (folder: Directory): number => (folder.exists ? (folder.size ?? 0) : 0);

export const files: FileStore = {
  write: (path, content) => fillDraft(path, (draft) => writeRange(draft, 0, toBytes(content))),
  writeAt: async (path, offset, bytes) => writeRange(nativeFile(path), offset, bytes),
  append: async (path, content) => writeRange(nativeFile(path), 'end', toBytes(content)),
  async read(path, offset = 0, length) {
    const file = existingFile(path);
    return readRange(file, offset, length ?? Math.max(0, file.size - offset));
  },
  readText: async (path) => existingFile(path).textSync(),
  async size(path) {
    const file = storedFile(path);
    return file.exists ? file.size : null;
  },
  open: async (path, name = lastPart(path)) => sourceAt(existingFile(path).uri, { name }),
  copyIn: (source, path) => fillDraft(path, (draft) => copyFrom(source.uri(), draft)),
  move: async (from, to) => replaceWith(existingFile(from), to),
  async flush(...paths) {
    const stored = paths.map(existingFile).map(({ uri }) => uri);
    const folders = new Set(stored.map((uri) => uri.slice(0, uri.lastIndexOf('/') + 1)));
    if (stored.length > 0) await hardware().flushToDisk([...stored, ...folders]);
  },
  async remove(path) {
    const uri = uriUnder(privateRoot(), path);
    for (const entry of [new File(uri + WHOLE), new File(uri), new Directory(uri)]) {
      if (entry.exists) entry.delete();
    }
  },
  async list(path) {
    const folder = new Directory(uriUnder(privateRoot(), path));
    return (folder.exists ? folder.list() : []).map((entry) =>
      entry instanceof File
        ? {
            name: entry.name,
            isFolder: false,
            size: entry.size,
            modifiedAt: entry.lastModified ?? 0,
          }
        : { name: entry.name, isFolder: true, size: 0, modifiedAt: 0 },
    );
  },
  // `Paths.availableDiskSpace` leaves out what iOS would purge to make room.
  freeBytes: getFreeDiskStorageAsync,
  makeRoom,
  usedBytes: async () => sizeOf(privateRoot()) + sizeOf(recordsFolder()),
};
