import { foldFileName, numberedFileName } from '../../fileNames';
import type { FinishedFile, Inbox, InboxEntry } from '../../ports';

// So that a run of files with one name stays linear.
const MAX_NAMESAKES_COMPARED = 50;

/** A file that may be an earlier copy of one that is offered. */
export interface Namesake extends FinishedFile {
  savedAs: string;
}

interface Folder {
  /** By folded name. Those that were given out since the folder was listed are `isNew`. */
  entries: Map<string, InboxEntry & { isNew?: boolean }>;
  /** For each wanted name, the number to try next. */
  numbers: Map<string, number>;
}

/** What an inbox's folders hold, listed once, and the names that are still free in them. */
export class InboxNames {
  private readonly folders = new Map<string, Folder>();

  constructor(private readonly inbox: Inbox) {}

  forgetListings(): void {
    this.folders.clear();
  }

  /** The files of this size that have this path, or a numbered form of it. */
  async namesakesOf(names: readonly string[], size: number): Promise<Namesake[]> {
    const elsewhere = (await this.inbox.findElsewhere?.(names, size)) ?? [];
    const found = elsewhere.map((file) => ({ ...file, savedAs: names.join('/') }));
    const folders = await this.existingFolders(names.slice(0, -1));
    if (!folders) return found;
    for (const entry of await this.numberedEntries(folders, names.at(-1) ?? '')) {
      const file = await entry.open?.().catch(() => null);
      if (file?.size === size) found.push({ ...file, savedAs: [...folders, entry.name].join('/') });
    }
    return found;
  }

  /** A folder merges with one of its name, and takes a number where a file has that name. */
  async reserveFolders(names: readonly string[]): Promise<string[]> {
    const folders: string[] = [];
    for (const wanted of names) {
      const folder = await this.open(folders);
      const entry = this.folderEntry(folder, wanted);
      folder.entries.set(foldFileName(entry.name), entry);
      folders.push(entry.name);
    }
    return folders;
  }

  async reserveName(folders: readonly string[], wanted: string): Promise<string> {
    const { entries, numbers } = await this.open(folders);
    for (let number = numbers.get(wanted) ?? 0; ; number++) {
      const name = numberedFileName(wanted, number);
      const folded = foldFileName(name);
      if (entries.has(folded)) continue;
      entries.set(folded, { name, isFolder: false, isNew: true });
      if (number > 0) numbers.set(wanted, number + 1);
      return name;
    }
  }

  private async existingFolders(names: readonly string[]): Promise<string[] | null> {
    const folders: string[] = [];
    for (const wanted of names) {
      const folder = await this.open(folders);
      const { name } = this.folderEntry(folder, wanted);
      if (!folder.entries.has(foldFileName(name))) return null;
      folders.push(name);
    }
    return folders;
  }

  private folderEntry({ entries }: Folder, wanted: string): InboxEntry {
    for (let number = 0; ; number++) {
      const name = numberedFileName(wanted, number);
      const entry = entries.get(foldFileName(name)) ?? { name, isFolder: true };
      if (entry.isFolder) return entry;
    }
  }

  private async numberedEntries(folders: string[], wanted: string): Promise<InboxEntry[]> {
    const { entries } = await this.open(folders);
    const found: InboxEntry[] = [];
    for (let number = 0; number < MAX_NAMESAKES_COMPARED; number++) {
      const name = numberedFileName(wanted, number);
      const entry = entries.get(foldFileName(name));
      if (!entry) break;
      if (entry.isNew) {
        // Only a listing gives a way to read it.
        this.folders.delete(folders.join('/'));
        return this.numberedEntries(folders, wanted);
      }
      if (entry.name === name && !entry.isFolder) found.push(entry);
    }
    return found;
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
}
