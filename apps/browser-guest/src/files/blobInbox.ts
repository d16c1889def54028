import type { Destination, Inbox, InboxEntry, Part } from '@toolkit/link';

/** A private Chromium window keeps Blobs in memory only, and breaks them past 2 GiB. */
export const MOST_BYTES = 2e9;

export const readBlob = async (blob: Blob, offset: number, length: number): Promise<Uint8Array> =>
  new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());

const sizeOf = (blobs: Iterable<Blob>): number =>
  [...blobs].reduce((sum, { size }) => sum + size, 0);

/** Received files, held as Blobs: such a page has no file system. A location is a file's path. */
export class BlobInbox implements Inbox {
  private readonly parts = new Map<string, Blob[]>();
  private readonly files = new Map<string, File>();

  fileAt(location: string): File | undefined {
    return this.files.get(location);
  }

  release(location: string): void {
    this.files.delete(location);
  }

  async freeSpace(): Promise<number> {
    return MOST_BYTES - sizeOf(this.files.values()) - sizeOf([...this.parts.values()].flat());
  }

  async listParts(): Promise<Part[]> {
    return [...this.parts].map(([key, pieces]) => ({
      key,
      size: sizeOf(pieces),
      modifiedAt: Date.now(),
    }));
  }

  readPart(key: string, offset: number, length: number): Promise<Uint8Array> {
    return readBlob(new Blob(this.parts.get(key)), offset, length);
  }

  async writePart(key: string, offset: number, bytes: Uint8Array): Promise<void> {
    const held = this.parts.get(key) ?? [];
    const before = sizeOf(held) === offset ? held : [new Blob(held).slice(0, offset)];
    this.parts.set(key, [...before, new Blob([bytes as Uint8Array<ArrayBuffer>])]);
  }

  async removePart(key: string): Promise<void> {
    this.parts.delete(key);
  }

  /** A browser that had no room for a Blob says so only when it is read. */
  async flushParts(keys: readonly string[]): Promise<void> {
    await Promise.all(
      keys.map((key) => readBlob(new Blob(this.parts.get(key)).slice(-1), 0, 1)),
    ).catch(() => {
      throw new Error('No space left in the browser');
    });
  }

  async list(folders: readonly string[]): Promise<InboxEntry[]> {
    const prefix = [...folders, ''].join('/');
    const entries = new Map<string, InboxEntry>();
    for (const [location, blob] of this.files) {
      const [name, ...deeper] = location.slice(prefix.length).split('/');
      if (!location.startsWith(prefix) || !name) continue;
      const file = { location, size: blob.size, read: readBlob.bind(null, blob) };
      entries.set(
        name,
        deeper.length > 0
          ? { name, isFolder: true }
          : { name, isFolder: false, open: async () => file },
      );
    }
    return [...entries.values()];
  }

  async finish(key: string, { folders, name, modifiedAt }: Destination): Promise<string | null> {
    const location = [...folders, name].join('/');
    if (this.files.has(location)) return null;
    this.files.set(
      location,
      new File(this.parts.get(key) ?? [], name, { lastModified: modifiedAt ?? undefined }),
    );
    this.parts.delete(key);
    return location;
  }

  async makeFolder(folders: readonly string[]): Promise<string> {
    const location = [...folders, ''].join('/');
    this.files.set(location, new File([], ''));
    return location;
  }
}
