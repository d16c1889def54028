import { isUtf8 } from 'node:buffer';
import { readdirSync, statSync, type Stats } from 'node:fs';
import { basename, resolve, sep } from 'node:path';
import type { FileSource, FileStamp } from '@toolkit/link';
import { emptyFolder } from '@toolkit/link/fileSource';
import { codeOf, readAt } from './io';

const SEPARATOR = Buffer.from(sep);

const REASONS: Record<string, string> = {
  EACCES: 'This user is not allowed to read it.',
  ENAMETOOLONG: 'Its path is longer than the system allows.',
};

const stampOf = ({ size, mtimeMs }: Stats): FileStamp => ({ size, modifiedAt: mtimeMs });

/** Paths are kept as bytes, since a name from an old disk may be Latin-1. */
const textOf = (name: Buffer): string => name.toString(isUtf8(name) ? 'utf8' : 'latin1');

const sourceAt = (file: Buffer, folders: string[], name: string, stats: Stats): FileSource => ({
  name,
  folders,
  size: stats.size,
  modifiedAt: stats.mtimeMs,
  mode: process.platform === 'win32' ? undefined : stats.mode & 0o777,
  read: (offset, length) => readAt(file, offset, length),
  stamp: async () => stampOf(statSync(file)),
});

export interface Selection {
  sources: FileSource[];
  /** Links and special files. */
  skipped: string[];
  unreadable: { path: string; reason: string }[];
}

/** Inside a folder, symbolic links are not followed: they may loop, or lead to private files. */
function walk(selection: Selection, folder: Buffer, folders: string[]): void {
  const entries = readdirSync(folder, { withFileTypes: true, encoding: 'buffer' });
  if (entries.length === 0) selection.sources.push(emptyFolder(folders));
  for (const entry of entries.sort((a, b) => a.name.compare(b.name))) {
    const [file, own] = [Buffer.concat([folder, SEPARATOR, entry.name]), textOf(entry.name)];
    try {
      if (entry.isDirectory()) walk(selection, file, [...folders, own]);
      else if (entry.isFile()) selection.sources.push(sourceAt(file, folders, own, statSync(file)));
      else selection.skipped.push(textOf(file));
    } catch (error) {
      const reason = REASONS[codeOf(error)] ?? `It cannot be read (${codeOf(error)}).`;
      selection.unreadable.push({ path: textOf(file), reason });
    }
  }
}

export function selectFiles(paths: readonly string[]): Selection {
  const selection: Selection = { sources: [], skipped: [], unreadable: [] };
  for (const given of paths) {
    const [file, name] = [Buffer.from(resolve(given)), basename(resolve(given))];
    const stats = statSync(file, { throwIfNoEntry: false });
    // Node puts this character in place of an argument's bytes that are not UTF-8.
    if (!stats && given.includes('\ufffd')) {
      throw new Error(`The name ${given} is not UTF-8. Send the folder that holds it instead.`);
    }
    if (!stats) throw new Error(`There is no file or folder at ${given}.`);
    if (stats.isDirectory()) walk(selection, file, [name || 'Files']);
    else if (stats.isFile()) selection.sources.push(sourceAt(file, [], name, stats));
    else throw new Error(`${given} is neither a file nor a folder.`);
  }
  return selection;
}
