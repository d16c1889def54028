import type { Bytes, FileEntry } from '../types';
import { close, fileAt, folderAt, handleAt, locate, openHandle, releaseAll } from './handles';

const isMissing = (error: unknown): boolean =>
  error instanceof Error && error.name === 'NotFoundError';

async function unlessMissing<T>(work: Promise<T>, fallback: T): Promise<T> {
  try {
    return await work;
  } catch (error) {
    if (isMissing(error)) return fallback;
    throw error;
  }
}

async function entriesOf(path: string): Promise<FileEntry[]> {
  const entries: FileEntry[] = [];
  for await (const entry of (await folderAt(path.split('/').filter(Boolean), false)).values()) {
    const file = entry.kind === 'file' ? await entry.getFile() : undefined;
    entries.push({
      name: entry.name,
      isFolder: !file,
      size: file?.size ?? 0,
      modifiedAt: file?.lastModified ?? 0,
    });
  }
  return entries;
}

/** What the file worker can do. Only a worker may write in place: a page copies the file each time. */
export const operations = {
  async writeAt(path: string, offset: number | 'end', bytes: Uint8Array): Promise<void> {
    const handle = await handleAt(path, true);
    const size = handle.getSize();
    if (handle.write(bytes, { at: offset === 'end' ? size : offset }) !== bytes.length) {
      handle.truncate(size);
      throw new DOMException('No space left', 'QuotaExceededError');
    }
  },
  async write(path: string, bytes: Uint8Array): Promise<void> {
    const draft = `tmp/draft-${crypto.randomUUID()}`;
    try {
      await operations.writeAt(draft, 0, bytes);
      await operations.move(draft, path);
    } catch (error) {
      await operations.remove(draft);
      throw error;
    }
  },
  async read(path: string, offset: number, length: number): Promise<Bytes> {
    const handle = await handleAt(path, false);
    const bytes = new Uint8Array(Math.max(0, Math.min(length, handle.getSize() - offset)));
    handle.read(bytes, { at: offset });
    return bytes;
  },
  size: async (path: string): Promise<number | null> =>
    openHandle(path)?.getSize() ?? (await operations.file(path))?.size ?? null,
  file(path: string): Promise<File | null> {
    close(path);
    return unlessMissing(
      fileAt(path).then((handle) => handle.getFile()),
      null,
    );
  },
  async move(from: string, to: string): Promise<void> {
    const file = await fileAt(from);
    close(from);
    close(to);
    await file.move(...(await locate(to, true)));
  },
  async flush(paths: string[]): Promise<void> {
    for (const path of paths) (await handleAt(path, false)).flush();
  },
  remove: (path: string): Promise<void> =>
    unlessMissing(
      locate(path, false).then(([folder, name]) => {
        releaseAll();
        return folder.removeEntry(name, { recursive: true });
      }),
      undefined,
    ),
  list: (path: string): Promise<FileEntry[]> => unlessMissing(entriesOf(path), []),
};

export type Operations = typeof operations;
export interface Request {
  id: number;
  name: keyof Operations;
  args: unknown[];
}
/** `spent` hands back the bytes that were written. */
export type Reply = { id: number; spent?: Uint8Array } & (
  { value: unknown } | { error: { name: string; message: string } }
);
