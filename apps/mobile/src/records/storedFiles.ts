import { files } from '@/device/files';

export interface StoredFile {
  path: string;
  size: number;
}

/** Every file in a folder and the folders below it, by path. */
export async function filesInFolder(folder: string): Promise<StoredFile[]> {
  const found: StoredFile[][] = [];
  for (const { name, isFolder, size } of await files.list(folder)) {
    const path = `${folder}/${name}`;
    found.push(isFolder ? await filesInFolder(path) : [{ path, size }]);
  }
  return found.flat();
}

/** Of a file, or of all the files in a folder. */
export async function bytesAt(path: string): Promise<number> {
  // A browser refuses to give a folder's size.
  const size = await files.size(path).catch(() => null);
  return size ?? totalSize(await filesInFolder(path));
}

export function totalSize(all: readonly { size: number }[]): number {
  return all.reduce((sum, { size }) => sum + size, 0);
}

/** A path and each folder above it: `a/b/c`, `a/b`, `a`. */
export function withParents(path: string): string[] {
  const end = path.lastIndexOf('/');
  return end < 0 ? [path] : [path, ...withParents(path.slice(0, end))];
}
