import type { FileErrorCode } from '../../errors';
import type { Cipher, Destination, Inbox } from '../../ports';
import { CHUNK_BYTES } from '../../wire/messages';
import { groupBy } from '../actions';
import { checksumOfChunks, readChecksums } from '../chunks';
import { InboxNames, type Namesake } from './inboxNames';
import { InboxParts } from './inboxParts';

// An inbox that calls every name taken must not hold up the rest for ever.
const MAX_NAME_CLASHES = 100;
const MAX_FILES_PER_FLUSH = 500;

interface OfferedFile {
  names: readonly string[];
  size: number;
}

/** A part that is whole and verified. */
export interface VerifiedPart extends OfferedFile, Pick<Destination, 'modifiedAt' | 'mode'> {
  key: string;
  checksum: string;
  /** The locations of namesakes that are already known to differ. */
  unlike?: readonly string[];
}

export type Saved = Pick<Namesake, 'savedAs' | 'location'>;

interface Finishing {
  part: VerifiedPart;
  resolve: (saved: Saved | Promise<Saved>) => void;
  reject: (error: unknown) => void;
}

/** The rules around one inbox, which all peers share: space, parts, names, and reaching the disk. */
export class InboxManager {
  /** Bytes of accepted files that are not written yet. */
  promised = 0;
  readonly parts: InboxParts;
  private readonly names: InboxNames;
  private readonly finishing: Finishing[] = [];
  private naming: Promise<unknown> = Promise.resolve();

  constructor(
    readonly inbox: Inbox,
    private readonly cipher: Cipher,
  ) {
    this.parts = new InboxParts(inbox, cipher);
    this.names = new InboxNames(inbox);
  }

  async hasRoomFor(bytes: number): Promise<boolean> {
    const free = await this.inbox.freeSpace();
    return bytes === 0 || bytes + this.promised <= free;
  }

  /** Inboxes report a full disk in many ways, so this asks how much room is left as well. */
  async causeOf(error: unknown, size = 0): Promise<FileErrorCode> {
    if (/ENOSPC|EDQUOT|quota|no space|enough space/i.test(String(error))) return 'no-space';
    if (/EACCES|EPERM|EROFS/.test(String(error))) return 'read-only';
    const free = await this.inbox.freeSpace().catch(() => Infinity);
    return free < Math.min(size, CHUNK_BYTES) ? 'no-space' : 'write-failed';
  }

  /** As the inbox stands now. Files with none are left out. */
  findNamesakes<File extends OfferedFile>(files: readonly File[]): Promise<Map<File, Namesake[]>> {
    return this.inTurn(async () => {
      const found = new Map<File, Namesake[]>();
      this.names.forgetListings();
      for (const file of files) {
        const namesakes = await this.names.namesakesOf(file.names, file.size);
        if (namesakes.length > 0) found.set(file, namesakes);
      }
      return found;
    });
  }

  /** Null if it cannot be read, or is no longer wanted. */
  async checksumOf(file: Namesake, isWanted = (): boolean => true): Promise<string | null> {
    const checksums = await readChecksums(this.cipher, file, isWanted);
    return checksums && checksumOfChunks(this.cipher, checksums);
  }

  /** In the order given. An inbox with no folders of its own gives each an empty location. */
  makeFolders(paths: readonly (readonly string[])[]): Promise<Saved[]> {
    return this.inTurn(async () => {
      const made: Saved[] = [];
      for (const names of paths) {
        const folders = await this.names.reserveFolders(names);
        const location = (await this.inbox.makeFolder?.(folders)) ?? '';
        made.push({ savedAs: folders.join('/'), location });
      }
      await this.inbox.flushNames?.();
      return made;
    });
  }

  /**
   * Gives a part its final name, never that of anything already there, unless that is the same
   * file. Resolves once data and name are on disk. Files that wait together are flushed together.
   */
  finish(part: VerifiedPart): Promise<Saved> {
    return new Promise((resolve, reject) => {
      if (this.finishing.push({ part, resolve, reject }) === 1) this.finishNextGroup();
    });
  }

  private inTurn<T>(work: () => Promise<T>): Promise<T> {
    const result = this.naming.then(work);
    this.naming = result.then(
      () => {},
      () => this.names.forgetListings(),
    );
    return result;
  }

  private finishNextGroup(): void {
    void this.inTurn(async () => {
      const group = this.finishing.splice(0, MAX_FILES_PER_FLUSH);
      if (this.finishing.length > 0) this.finishNextGroup();
      await this.finishGroup(group).catch((error: unknown) => {
        this.names.forgetListings();
        for (const { reject } of group) reject(error);
      });
    });
  }

  /** Data goes to disk first, or a power cut could leave a final name on an empty file. */
  private async finishGroup(group: Finishing[]): Promise<void> {
    const fresh: Finishing[] = [];
    for (const each of group) {
      const copy = await this.copyOf(each.part);
      if (copy) each.resolve(this.useCopy(each.part, copy));
      else fresh.push(each);
    }
    await this.inbox.flushParts?.(fresh.map(({ part }) => part.key));
    const alike = groupBy(fresh, ({ part }) => `${part.checksum}/${part.names.join('/')}`);
    const placings: [Finishing[], Promise<Saved>][] = [];
    for (const same of alike.values()) {
      const [{ part }] = same;
      const folders = await this.names.reserveFolders(part.names.slice(0, -1));
      const name = await this.names.reserveName(folders, part.names.at(-1) ?? '');
      const placing = this.place(part, folders, name);
      placing.catch(() => {});
      placings.push([same, placing]);
    }
    await Promise.allSettled(placings.map(([, placing]) => placing));
    await this.inbox.flushNames?.();
    for (const [[first, ...others], placing] of placings) {
      first?.resolve(placing);
      for (const { part, resolve } of others) resolve(placing.then((at) => this.useCopy(part, at)));
    }
  }

  private async copyOf({ names, size, checksum, unlike }: VerifiedPart): Promise<Saved | null> {
    for (const namesake of await this.names.namesakesOf(names, size)) {
      if (unlike?.includes(namesake.location)) continue;
      if ((await this.checksumOf(namesake)) === checksum) return namesake;
    }
    return null;
  }

  private async useCopy({ key }: VerifiedPart, copy: Saved): Promise<Saved> {
    await this.inbox.removePart(key);
    return copy;
  }

  private async place(part: VerifiedPart, folders: string[], firstName: string): Promise<Saved> {
    const { key, names, modifiedAt, mode } = part;
    for (let name = firstName, clashes = 0; clashes < MAX_NAME_CLASHES; clashes++) {
      const location = await this.inbox.finish(key, { folders, name, modifiedAt, mode });
      if (location !== null) return { savedAs: [...folders, name].join('/'), location };
      name = await this.names.reserveName(folders, names.at(-1) ?? '');
    }
    throw new Error('No free name');
  }
}
