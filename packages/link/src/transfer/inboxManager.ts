import { foldFileName, numberedFileName } from '../fileNames';
import type { Cipher, Inbox, InboxEntry } from '../ports';
import { checksumOfChunks, chunkCount, readChecksums } from './chunks';

const ABANDONED_AFTER_MS = 3 * 24 * 60 * 60 * 1000;
// An inbox that calls every name taken must not hold up the rest for ever.
const MAX_NAME_CLASHES = 100;

/** A transfer that is writing to a part. */
export interface Holder {
  /** Gives the part up if its peer is away, since a restarted app comes back as a new peer. */
  yieldPart(): Promise<unknown> | undefined;
}

/** A part that is whole and verified. */
interface VerifiedPart {
  key: string;
  names: readonly string[];
  size: number;
  modifiedAt: number | null;
  checksum: string;
  /** A batch that was cut short is sent again whole, and what had arrived must not be doubled. */
  isOfBatch: boolean;
}

interface Folder {
  entries: Map<string, InboxEntry>;
  /** For each wanted name, the number to try next, so that a run of namesakes stays linear. */
  numbers: Map<string, number>;
}

/** The rules around one inbox, which all peers share: space, parts in use, and free names. */
export class InboxManager {
  /** Bytes of accepted files that are not written yet. */
  promised = 0;
  private readonly holders = new Map<string, Holder>();
  private readonly folders = new Map<string, Folder>();
  private finishing: Promise<unknown> = Promise.resolve();

  constructor(
    readonly inbox: Inbox,
    private readonly cipher: Cipher,
  ) {}

  async sweep(): Promise<void> {
    for (const { key, modifiedAt } of await this.inbox.listParts()) {
      const isAbandoned = Date.now() - modifiedAt > ABANDONED_AFTER_MS && !this.holders.has(key);
      if (isAbandoned) await this.inbox.removePart(key);
    }
  }

  /** Readies the inbox for an offer, and returns the sizes of the parts in it. */
  async survey(): Promise<Map<string, number>> {
    this.folders.clear();
    await this.sweep().catch(() => {});
    return new Map((await this.inbox.listParts()).map(({ key, size }) => [key, size]));
  }

  async hasRoomFor(bytes: number): Promise<boolean> {
    return bytes + this.promised <= (await this.inbox.freeSpace());
  }

  /** The wanted key, or a numbered one while another file of that name and size is arriving. */
  async claim(wanted: string, holder: Holder): Promise<string> {
    for (let number = 0; ; number++) {
      const key = number === 0 ? wanted : `${wanted}-${number}`;
      if (this.holders.has(key)) await this.holders.get(key)?.yieldPart();
      if (this.holders.has(key)) continue;
      this.holders.set(key, holder);
      return key;
    }
  }

  release(key: string): void {
    this.holders.delete(key);
  }

  async discard(key: string): Promise<void> {
    if (!this.holders.has(key)) await this.inbox.removePart(key).catch(() => {});
  }

  /** Gives a part its final name, never that of anything already there. */
  finish(whole: VerifiedPart): Promise<{ savedAs: string; location: string }> {
    const { key, names, modifiedAt } = whole;
    const wanted = names.at(-1) ?? '';
    const finished = this.finishing.then(async () => {
      const folders: string[] = [];
      for (const name of names.slice(0, -1)) {
        folders.push(this.pickName(await this.open(folders), name, true));
      }
      const folder = await this.open(folders);
      const namesake = folder.entries.get(foldFileName(wanted));
      if (whole.isOfBatch && namesake?.name === wanted && !namesake.isFolder) {
        const location = await this.locateIfSame(namesake, whole).catch(() => null);
        if (location !== null) {
          await this.inbox.removePart(key);
          return { savedAs: [...folders, wanted].join('/'), location };
        }
      }
      for (let clashes = 0; clashes < MAX_NAME_CLASHES; clashes++) {
        const name = this.pickName(folder, wanted, false);
        const location = await this.inbox.finish(key, { folders, name, modifiedAt });
        if (location !== null) return { savedAs: [...folders, name].join('/'), location };
      }
      throw new Error('No free name');
    });
    this.finishing = finished.catch(() => this.folders.clear());
    return finished;
  }

  private async locateIfSame(
    entry: InboxEntry,
    { size, checksum }: VerifiedPart,
  ): Promise<string | null> {
    const file = await entry.open?.();
    if (file?.size !== size) return null;
    const read = (offset: number, length: number) =>
      file.read(offset, Math.min(length, size - offset));
    const checksums = await readChecksums(this.cipher, chunkCount(size), read, () => true);
    return (await checksumOfChunks(this.cipher, checksums)) === checksum ? file.location : null;
  }

  private async open(folders: readonly string[]): Promise<Folder> {
    const path = folders.join('/');
    const known = this.folders.get(path);
    if (known) return known;
    const listed = await this.inbox.list([...folders]);
    const entries = new Map(listed.map((entry) => [foldFileName(entry.name), entry]));
    const folder = { entries, numbers: new Map<string, number>() };
    this.folders.set(path, folder);
    return folder;
  }

  /** A folder merges with one of its name; anything else takes the next free number. */
  private pickName({ entries, numbers }: Folder, wanted: string, isFolder: boolean): string {
    for (let number = isFolder ? 0 : (numbers.get(wanted) ?? 0); ; number++) {
      const name = numberedFileName(wanted, number);
      const folded = foldFileName(name);
      const taken = entries.get(folded);
      if (taken && isFolder && taken.isFolder) return taken.name;
      if (taken) continue;
      entries.set(folded, { name, isFolder });
      if (!isFolder && number > 0) numbers.set(wanted, number + 1);
      return name;
    }
  }
}
