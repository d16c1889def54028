import * as fs from 'node:fs';
import { join, resolve, sep } from 'node:path';
import type { Destination, FinishedFile, Inbox, InboxEntry, Part } from '@toolkit/link';
import { readAt, writeAt } from './io';

const PARTS = '.phone-toolkit-parts';

const codeOf = (error: unknown): unknown =>
  typeof error === 'object' && error !== null && 'code' in error ? error.code : undefined;

const entriesOf = (path: string): fs.Dirent[] =>
  fs.existsSync(path) ? fs.readdirSync(path, { withFileTypes: true }) : [];

const finishedFileAt = async (location: string): Promise<FinishedFile> => ({
  location,
  size: fs.statSync(location).size,
  read: (offset, length) => readAt(location, offset, length),
});

/** Makes the folder only if the work misses it, which saves a system call for most files. */
async function inFolder<T>(folder: string, work: () => T | Promise<T>): Promise<T> {
  try {
    return await work();
  } catch (error) {
    if (codeOf(error) !== 'ENOENT') throw error;
    fs.mkdirSync(folder, { recursive: true });
    return work();
  }
}

/** Renaming would replace what is there, and linking refuses to. Returns false if it is taken. */
function moveUnlessTaken(from: string, to: string): boolean {
  try {
    fs.linkSync(from, to);
  } catch (error) {
    if (codeOf(error) === 'EEXIST' || fs.lstatSync(to, { throwIfNoEntry: false })) return false;
    // FAT, exFAT and some network drives have no links.
    fs.renameSync(from, to);
    return true;
  }
  fs.unlinkSync(from);
  return true;
}

/** A folder on disk. Parts wait in a hidden folder inside it, so finishing one copies nothing. */
export class FolderInbox implements Inbox {
  private readonly root: string;
  private readonly parts: string;

  constructor(folder: string) {
    this.root = resolve(folder);
    this.parts = join(this.root, PARTS);
    fs.mkdirSync(this.root, { recursive: true });
    fs.accessSync(this.root, fs.constants.W_OK);
  }

  async freeSpace(): Promise<number> {
    const { bavail, bsize } = fs.statfsSync(this.root);
    return bavail * bsize;
  }

  async listParts(): Promise<Part[]> {
    return entriesOf(this.parts).flatMap(({ name: key }) => {
      const stats = fs.statSync(this.pathOf(key), { throwIfNoEntry: false });
      return stats ? [{ key, size: stats.size, modifiedAt: stats.mtimeMs }] : [];
    });
  }

  readPart(key: string, offset: number, length: number): Promise<Uint8Array> {
    return readAt(this.pathOf(key), offset, length);
  }

  async writePart(key: string, offset: number, bytes: Uint8Array): Promise<void> {
    const path = this.pathOf(key);
    // Making a deleted part afresh would leave a hole where its first chunks were.
    if (offset > 0 && fs.statSync(path).size < offset) throw new Error('The part was cut short');
    await inFolder(this.parts, () => writeAt(path, offset, bytes));
  }

  async removePart(key: string): Promise<void> {
    fs.rmSync(this.pathOf(key), { force: true });
  }

  /** A symbolic link and the parts' folder count as files, so nothing is written into them. */
  async list(folders: readonly string[]): Promise<InboxEntry[]> {
    const folder = join(this.root, ...folders);
    const entries = entriesOf(folder).map((entry) => ({
      name: entry.name,
      isFolder: entry.isDirectory(),
      open: entry.isFile() ? () => finishedFileAt(join(folder, entry.name)) : undefined,
    }));
    return folders.length > 0 ? entries : [...entries, { name: PARTS, isFolder: false }];
  }

  async finish(key: string, { folders, name, modifiedAt }: Destination): Promise<string | null> {
    const part = this.pathOf(key);
    const folder = [this.root, ...folders].join(sep);
    try {
      if (modifiedAt !== null) fs.utimesSync(part, new Date(), new Date(modifiedAt));
    } catch {
      // Not every file system lets a time be set, and the bytes matter more.
    }
    const path = folder + sep + name;
    const isMoved = await inFolder(folder, () => moveUnlessTaken(part, path));
    return isMoved ? path : null;
  }

  /** Leaves no hidden folder behind unless it holds something to resume. */
  tidy(): void {
    if (fs.existsSync(this.parts) && entriesOf(this.parts).length === 0) fs.rmdirSync(this.parts);
  }

  private pathOf(key: string): string {
    return this.parts + sep + key;
  }
}
