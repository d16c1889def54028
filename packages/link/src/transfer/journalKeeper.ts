import type { Journal, JournalFile, JournalPage } from './types';

// A page is rewritten whenever one of its files is done.
const FILES_PER_PAGE = 200;

interface Page {
  id: string;
  files: Map<string, JournalFile>;
}

/** Keeps the journal's pages for one peer and direction in step with its unfinished files. */
export class JournalKeeper {
  private readonly pageOf = new Map<string, Page>();
  private readonly changed = new Set<Page>();
  private last: Page | undefined;

  constructor(
    private readonly journal: Journal | undefined,
    private readonly owner: Pick<JournalPage, 'peerId' | 'direction'>,
    private readonly newId: () => string,
    stored: readonly JournalPage[],
  ) {
    for (const { id, direction, files } of stored) {
      if (direction !== owner.direction) continue;
      const page = { id, files: new Map(files.map((file) => [file.id, file])) };
      for (const file of files) this.pageOf.set(file.id, page);
    }
  }

  files(): JournalFile[] {
    return [...new Set(this.pageOf.values())].flatMap(({ files }) => [...files.values()]);
  }

  keep(file: JournalFile): void {
    if (!this.journal || this.pageOf.get(file.id)?.files.get(file.id)?.bytes === file.bytes) return;
    if (!this.last || this.last.files.size >= FILES_PER_PAGE) {
      this.last = { id: this.newId(), files: new Map() };
    }
    const page = this.pageOf.get(file.id) ?? this.last;
    page.files.set(file.id, file);
    this.pageOf.set(file.id, page);
    this.writeSoon(page);
  }

  drop(id: string): void {
    const page = this.pageOf.get(id);
    if (!page) return;
    this.pageOf.delete(id);
    page.files.delete(id);
    this.writeSoon(page);
  }

  clear(): void {
    for (const id of this.pageOf.keys()) this.drop(id);
  }

  private writeSoon(page: Page): void {
    if (this.changed.size === 0) void Promise.resolve().then(() => this.write());
    this.changed.add(page);
  }

  private write(): void {
    for (const { id, files } of this.changed) {
      this.journal?.write({ id, ...this.owner, files: [...files.values()] });
    }
    this.changed.clear();
    this.last = undefined;
  }
}
