import type { Bytes, FileEntry } from '../types';

// Available in workers only, and so missing from TypeScript's DOM types.
interface SyncHandle {
  write(bytes: Uint8Array, options: { at: number }): number;
  read(into: Uint8Array, options: { at: number }): number;
  getSize(): number;
  truncate(size: number): void;
  close(): void;
}
interface WorkerFileHandle extends FileSystemFileHandle {
  createSyncAccessHandle(): Promise<SyncHandle>;
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
}

const isMissing = (error: unknown): boolean =>
  error instanceof Error && error.name === 'NotFoundError';

async function folderAt(parts: string[], create: boolean): Promise<FileSystemDirectoryHandle> {
  let folder = await navigator.storage.getDirectory();
  for (const part of parts) folder = await folder.getDirectoryHandle(part, { create });
  return folder;
}

async function locate(path: string, create: boolean): Promise<[FileSystemDirectoryHandle, string]> {
  const parts = path.split('/');
  const name = parts.pop() ?? '';
  return [await folderAt(parts, create), name];
}

async function fileAt(path: string, create = false): Promise<WorkerFileHandle> {
  const [folder, name] = await locate(path, create);
  return (await folder.getFileHandle(name, { create })) as WorkerFileHandle;
}

async function withHandle<T>(
  path: string,
  create: boolean,
  work: (handle: SyncHandle) => T,
): Promise<T> {
  const handle = await (await fileAt(path, create)).createSyncAccessHandle();
  try {
    return work(handle);
  } finally {
    handle.close();
  }
}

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
  writeAt: (path: string, offset: number | 'end', bytes: Uint8Array): Promise<void> =>
    withHandle(path, true, (handle) => {
      const size = handle.getSize();
      if (handle.write(bytes, { at: offset === 'end' ? size : offset }) !== bytes.length) {
        handle.truncate(size);
        throw new DOMException('No space left', 'QuotaExceededError');
      }
    }),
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
  read: (path: string, offset: number, length: number): Promise<Bytes> =>
    withHandle(path, false, (handle) => {
      const bytes = new Uint8Array(Math.max(0, Math.min(length, handle.getSize() - offset)));
      handle.read(bytes, { at: offset });
      return bytes;
    }),
  file: (path: string): Promise<File | null> =>
    unlessMissing(
      fileAt(path).then((handle) => handle.getFile()),
      null,
    ),
  async move(from: string, to: string): Promise<void> {
    await (await fileAt(from)).move(...(await locate(to, true)));
  },
  remove: (path: string): Promise<void> =>
    unlessMissing(
      locate(path, false).then(([folder, name]) => folder.removeEntry(name, { recursive: true })),
      undefined,
    ),
  list: (path: string): Promise<FileEntry[]> => unlessMissing(entriesOf(path), []),
};

export type Operations = typeof operations;
export interface Request {
  name: keyof Operations;
  args: unknown[];
}
export type Reply = { value: unknown } | { error: { name: string; message: string } };
