import { StorageFull } from '@/core/errors';
import { formatBytes } from '@/core/numbers/format';
import { files } from '@/device/files';

export interface StoredFile {
  path: string;
  size: number;
}

/** Left free by work that keeps what it writes, so that the app can still save. */
export const SPARE_BYTES = 20e6;

export function needRoom(bytes: number, room: number): void {
  if (bytes > room)
    throw new StorageFull(`It needs ${formatBytes(bytes - room)} more free storage.`);
}

/** Every file in these folders, and in the folders below them. */
export async function filesInFolders(folders: readonly string[]): Promise<StoredFile[]> {
  const found: StoredFile[][] = [];
  for (const folder of folders) {
    for (const { name, isFolder, size } of await files.list(folder)) {
      const path = `${folder}/${name}`;
      found.push(isFolder ? await filesInFolders([path]) : [{ path, size }]);
    }
  }
  return found.flat();
}

/** Of a file, or of all the files in a folder. */
export async function bytesAt(path: string): Promise<number> {
  // A browser refuses to give a folder's size.
  const size = await files.size(path).catch(() => null);
  return size ?? totalSize(await filesInFolders([path]));
}

export function totalSize(all: readonly { size: number }[]): number {
  return all.reduce((sum, { size }) => sum + size, 0);
}

/** A path and each folder above it: `a/b/c`, `a/b`, `a`. */
export function withParents(path: string): string[] {
  const end = path.lastIndexOf('/');
  return end < 0 ? [path] : [path, ...withParents(path.slice(0, end))];
}
