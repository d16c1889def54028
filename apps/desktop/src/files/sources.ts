import { readdirSync, statSync, type Stats } from 'node:fs';
import { basename, join, resolve } from 'node:path';
import type { FileSource, FileStamp } from '@toolkit/link';
import { readAt } from './io';

const stampOf = ({ size, mtimeMs }: Stats): FileStamp => ({ size, modifiedAt: mtimeMs });

const sourceAt = (file: string, folders: string[], stats: Stats): FileSource => ({
  name: basename(file),
  folders,
  size: stats.size,
  modifiedAt: stats.mtimeMs,
  read: (offset, length) => readAt(file, offset, length),
  stamp: async () => stampOf(statSync(file)),
});

export interface Selection {
  sources: FileSource[];
  /** Links, special files and empty folders, which have no bytes to send. */
  skipped: string[];
  unreadable: string[];
}

/** Inside a folder, symbolic links are not followed: they may loop, or lead to private files. */
export function selectFiles(paths: readonly string[]): Selection {
  const selection: Selection = { sources: [], skipped: [], unreadable: [] };
  const walk = (folder: string, folders: string[]): void => {
    const entries = readdirSync(folder, { withFileTypes: true });
    if (entries.length === 0) selection.skipped.push(folder);
    for (const entry of entries.sort((a, b) => (a.name < b.name ? -1 : 1))) {
      const file = join(folder, entry.name);
      try {
        if (entry.isDirectory()) walk(file, [...folders, entry.name]);
        else if (entry.isFile()) selection.sources.push(sourceAt(file, folders, statSync(file)));
        else selection.skipped.push(file);
      } catch {
        selection.unreadable.push(file);
      }
    }
  };
  for (const given of paths) {
    const file = resolve(given);
    const stats = statSync(file, { throwIfNoEntry: false });
    if (!stats) throw new Error(`There is no file or folder at ${given}.`);
    if (stats.isDirectory()) walk(file, [basename(file) || 'Files']);
    else if (stats.isFile()) selection.sources.push(sourceAt(file, [], stats));
    else throw new Error(`${given} is neither a file nor a folder.`);
  }
  return selection;
}
