import type { FileSource, Keychain } from '../ports';
import type { Journal, JournalPage } from '../transfer/types';

export class MemoryKeychain implements Keychain {
  constructor(readonly entries = new Map<string, string>()) {}

  write = (name: string, text: string) => void this.entries.set(name, text);
  remove = (name: string) => void this.entries.delete(name);
  copy = () => new MemoryKeychain(new Map(this.entries));
}

export class MemoryJournal implements Journal {
  /** Set to false for a device whose sources cannot be opened again, as in a browser. */
  canReopen = true;
  private stored = new Map<string, JournalPage>();
  private sources: FileSource[] = [];

  get pages() {
    return [...this.stored.values()];
  }

  write(page: JournalPage) {
    if (page.files.length > 0) this.stored.set(page.id, page);
    else this.stored.delete(page.id);
  }

  referenceTo(source: FileSource) {
    return this.canReopen ? String(this.sources.push(source)) : undefined;
  }

  reopen(reference: string) {
    return this.sources[Number(reference) - 1];
  }

  copy(): MemoryJournal {
    const copy = Object.assign(new MemoryJournal(), this);
    copy.stored = new Map(this.stored);
    return copy;
  }
}
