import { openAsBlob, statSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { mimeTypeOf } from '@/device/files/names';
import type { LocalFile } from '@/device/files/types';
import { ROOT } from './run';

export const dataPath = (...parts: string[]): string => path.join(ROOT, '../shared/data', ...parts);

/** A file on this computer, as the app's importers take it. */
export async function openFileSource(filePath: string): Promise<LocalFile> {
  const found = statSync(filePath, { throwIfNoEntry: false });
  if (!found) throw new Error(`There is no file at ${filePath}`);
  if (!found.isFile()) throw new Error(`${filePath} is not a file. Name the table itself.`);
  const blob = await openAsBlob(filePath);
  return {
    name: path.basename(filePath),
    size: blob.size,
    mimeType: mimeTypeOf(filePath),
    read: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
    uri: () => pathToFileURL(filePath).href,
  };
}
