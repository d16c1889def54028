import * as fs from 'node:fs';
import { dirname, join, resolve, sep } from 'node:path';
import type { Destination, FinishedFile, Inbox, InboxEntry, Part } from '@toolkit/link';
import { codeOf, flushFiles, flushFolders, readAt, writeAt } from './io';

const PARTS = '.phone-toolkit-parts';
const FLUSH_AHEAD_BYTES = 8 * 2 ** 20;
const OWNER_MAY_WRITE = 0o600;

const UNUSABLE: Record<string, string> = {
  ENOTDIR: 'A file is in the way.',
  EACCES: 'This user is not allowed to write there.',
  EROFS: 'Its disk is read-only.',
};

const entriesOf = (path: string): fs.Dirent[] =>
  fs.existsSync(path) ? fs.readdirSync(path, { withFileTypes: true }) : [];

const finishedFileAt = async (location: string): Promise<FinishedFile> => ({
  location,
  size: fs.statSync(location).size,
  read: (offset, length) => readAt(location, offset, length),
});

function readUmask(): number {
  const umask = process.umask(0o077);
  process.umask(umask);
  return umask;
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
  private readonly unflushedFolders = new Set<string>();
  /** By part, the flush that runs beside its writes. One that has failed stays. */
  private readonly flushes = new Map<string, Promise<void>>();
  private readonly umask = readUmask();

  constructor(folder: string) {
    this.root = resolve(folder);
    this.parts = join(this.root, PARTS);
    try {
      this.create(this.root);
      // The separator makes it fail for a file.
      fs.accessSync(this.root + sep, fs.constants.W_OK);
    } catch (cause) {
      const reason = UNUSABLE[codeOf(cause)] ?? `It cannot be opened (${codeOf(cause)}).`;
      throw new Error(`Files cannot be saved in ${folder}. ${reason}`, { cause });
    }
  }

  async freeSpace(): Promise<number> {
    const { bavail, bsize } = await this.inFolder(this.root, () => fs.statfsSync(this.root));
    return bavail * bsize;
  }

  async listParts(): Promise<Part[]> {
    return entriesOf(this.parts).flatMap(({ name: key }) => {
      const stats = fs.statSync(this.pathOf(key), { throwIfNoEntry: false });
      if (stats && stats.nlink < 2) return [{ key, size: stats.size, modifiedAt: stats.mtimeMs }];
      // A kill half-way through a move leaves a second name for a finished file.
      fs.rmSync(this.pathOf(key), { force: true, recursive: true });
      return [];
    });
  }

  readPart(key: string, offset: number, length: number): Promise<Uint8Array> {
    return readAt(this.pathOf(key), offset, length);
  }

  async writePart(key: string, offset: number, bytes: Uint8Array): Promise<void> {
    const path = this.pathOf(key);
    // Making a deleted part afresh would leave a hole where its first chunks were.
    if (offset > 0 && fs.statSync(path).size < offset) throw new Error('The part was cut short');
    await this.inFolder(this.parts, () => writeAt(path, offset, bytes));
    if (offset > 0 && offset % FLUSH_AHEAD_BYTES === 0) this.flushAhead(key);
  }

  async removePart(key: string): Promise<void> {
    this.flushes.delete(key);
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

  async finish(
    key: string,
    { folders, name, modifiedAt, mode }: Destination,
  ): Promise<string | null> {
    const part = this.pathOf(key);
    const folder = [this.root, ...folders].join(sep);
    const permissions = ((mode ?? 0o666) | OWNER_MAY_WRITE) & 0o777 & ~this.umask;
    try {
      if (permissions !== (0o666 & ~this.umask)) fs.chmodSync(part, permissions);
    } catch {
      // FAT has no permissions.
    }
    try {
      if (modifiedAt !== null) fs.utimesSync(part, new Date(), new Date(modifiedAt));
    } catch {
      // Not every file system lets a time be set, and the bytes matter more.
    }
    const path = folder + sep + name;
    const isMoved = await this.inFolder(folder, () => moveUnlessTaken(part, path));
    this.unflushedFolders.add(folder);
    return isMoved ? path : null;
  }

  async makeFolder(folders: readonly string[]): Promise<string> {
    const folder = join(this.root, ...folders);
    this.create(folder);
    return folder;
  }

  async flushParts(keys: readonly string[]): Promise<void> {
    const ahead = keys.flatMap((key) => this.flushes.get(key) ?? []);
    for (const key of keys) this.flushes.delete(key);
    await Promise.all([...ahead, flushFiles(keys.map((key) => this.pathOf(key)))]);
  }

  async flushNames(): Promise<void> {
    const folders = [...this.unflushedFolders].filter((folder) => fs.existsSync(folder));
    this.unflushedFolders.clear();
    await flushFolders(folders);
  }

  /** Leaves no hidden folder behind unless it holds something to resume. */
  tidy(): void {
    try {
      fs.rmdirSync(this.parts);
    } catch {
      // It holds a part, is not there, or may not be removed.
    }
  }

  /** Leaves little to wait for at the end of a large file. */
  private flushAhead(key: string): void {
    if (this.flushes.has(key)) return;
    const flushing = flushFiles([this.pathOf(key)]);
    this.flushes.set(key, flushing);
    flushing.then(
      () => this.flushes.delete(key),
      () => {},
    );
  }

  /** Makes the folder only if the work misses it, which saves a system call for most files. */
  private async inFolder<T>(folder: string, work: () => T | Promise<T>): Promise<T> {
    try {
      return await work();
    } catch (error) {
      if (codeOf(error) !== 'ENOENT') throw error;
      this.create(folder);
      return work();
    }
  }

  private create(folder: string): void {
    if (fs.existsSync(folder) || folder === dirname(folder)) return;
    this.create(dirname(folder));
    // A private file must not be readable while it is a part.
    fs.mkdirSync(folder, { mode: folder === this.parts ? 0o700 : 0o777, recursive: true });
    this.unflushedFolders.add(dirname(folder));
  }

  private pathOf(key: string): string {
    return this.parts + sep + key;
  }
}
