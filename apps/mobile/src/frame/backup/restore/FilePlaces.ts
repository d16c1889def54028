import { copyChunks, digestOf, type Append, type Step } from '@toolkit/backup/chunks';
import { numberedFileName } from '@toolkit/link/fileNames';
import { files } from '@/device/files';
import { secrets } from '@/device/secrets';
import { filesInFolders, withParents } from '@/records/storedFiles';
import type { DataFile } from '../contents';

/** A file that a restore will make, at a path that is free. */
export interface NewFile {
  path: string;
  size: number;
  write: (append: Append, step: Step) => Promise<void>;
}

/** Finds each arriving file a path at which it replaces nothing. It changes nothing itself. */
export class FilePlaces {
  /** What is at each path, or will be. */
  private readonly taken = new Map<string, DataFile>();
  private readonly folders = new Set<string>();
  private readonly digests = new Map<DataFile, Promise<string>>();

  private constructor(private readonly step: Step) {}

  static async in(folders: string[], step: Step): Promise<FilePlaces> {
    const places = new FilePlaces(step);
    for (const { path, size } of await filesInFolders(folders)) {
      const read: DataFile['read'] = (offset, length) => files.read(path, offset, length);
      places.take(path.normalize('NFC'), { name: path, size, read });
    }
    return places;
  }

  /** Whether its own path holds, or is blocked by, something else. */
  async clashes(file: DataFile): Promise<boolean> {
    return (await this.obstacle(file, file.name)) !== undefined;
  }

  /** `wanted`, or that with a number. `made` is empty if the same bytes are there already. */
  async place(file: DataFile, wanted = file.name): Promise<{ path: string; made: NewFile[] }> {
    const blocked = await this.obstacle(file, wanted);
    let path = wanted;
    for (let number = 1; blocked && (await this.obstacle(file, path)); number++) {
      const numbered = blocked.replace(/[^/]+$/, (name) => numberedFileName(name, number));
      path = numbered + wanted.slice(blocked.length);
    }
    if (this.taken.has(path)) return { path, made: [] };
    this.take(path, file);
    const write: NewFile['write'] = (append, step) => copyChunks(file, append, step);
    return { path, made: [{ path, size: file.size, write }] };
  }

  private take(path: string, file: DataFile): void {
    this.taken.set(path, file);
    for (const folder of withParents(path).slice(1)) this.folders.add(folder);
  }

  /** The path, or the folder above it, whose name is in use for something else. */
  private async obstacle(file: DataFile, path: string): Promise<string | undefined> {
    const there = this.taken.get(path);
    if (there && (await this.areSame(there, file))) return undefined;
    return this.folders.has(path) ? path : withParents(path).find((each) => this.taken.has(each));
  }

  private async areSame(one: DataFile, other: DataFile): Promise<boolean> {
    if (one === other || one.size !== other.size) return one === other;
    const [first, second] = await Promise.all([this.digest(one), this.digest(other)]);
    return first === second;
  }

  private digest(file: DataFile): Promise<string> {
    // Two files are read for each that would have been copied.
    const digest =
      this.digests.get(file) ??
      file.digest?.() ??
      digestOf(secrets.cipher, file, (bytes) => this.step(bytes / 2));
    this.digests.set(file, digest);
    return digest;
  }
}
