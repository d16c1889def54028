// Available in workers only, and so missing from TypeScript's DOM types.
export interface SyncHandle {
  write(bytes: Uint8Array, options: { at: number }): number;
  read(into: Uint8Array, options: { at: number }): number;
  getSize(): number;
  truncate(size: number): void;
  flush(): void;
  close(): void;
}
interface WorkerFileHandle extends FileSystemFileHandle {
  createSyncAccessHandle(): Promise<SyncHandle>;
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
}

/** Enough for a copy from one file to another, beside a recording that runs on. */
const MOST_OPEN = 4;

// Each step to a handle is a trip to the browser's own process, which costs more than a small write.
const folders = new Map<string, FileSystemDirectoryHandle>();
const open = new Map<string, { file: WorkerFileHandle; handle: SyncHandle }>();

export async function folderAt(
  parts: string[],
  create: boolean,
): Promise<FileSystemDirectoryHandle> {
  const [path, name] = [parts.join('/'), parts.at(-1)];
  const folder =
    folders.get(path) ??
    (name === undefined
      ? await navigator.storage.getDirectory()
      : await (await folderAt(parts.slice(0, -1), create)).getDirectoryHandle(name, { create }));
  folders.set(path, folder);
  return folder;
}

export async function locate(
  path: string,
  create: boolean,
): Promise<[FileSystemDirectoryHandle, string]> {
  const parts = path.split('/');
  const name = parts.pop() ?? '';
  return [await folderAt(parts, create), name];
}

export async function fileAt(path: string, create = false): Promise<WorkerFileHandle> {
  const known = open.get(path)?.file;
  if (known) return known;
  const [folder, name] = await locate(path, create);
  return (await folder.getFileHandle(name, { create })) as WorkerFileHandle;
}

export const openHandle = (path: string): SyncHandle | undefined => open.get(path)?.handle;

/** The file stays open, and so locked, until it is closed or everything is released. */
export async function handleAt(path: string, create: boolean): Promise<SyncHandle> {
  const known = openHandle(path);
  if (known) return known;
  const file = await fileAt(path, create);
  const handle = await file.createSyncAccessHandle();
  const [oldest] = open.keys();
  if (oldest !== undefined && open.size >= MOST_OPEN) close(oldest);
  open.set(path, { file, handle });
  return handle;
}

export function close(path: string): void {
  openHandle(path)?.close();
  open.delete(path);
}

export function releaseAll(): void {
  for (const path of open.keys()) close(path);
  folders.clear();
}
