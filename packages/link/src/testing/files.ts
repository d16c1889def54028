import { randomBytes } from 'node:crypto';
import type { Destination, FileSource, Inbox } from '../ports';

export const MIB = 2 ** 20;

/** A file in memory, of the given bytes or of so many random ones. Set `content` to change it. */
export function fileOf(path: string, content: Uint8Array | number, modifiedAt = 1e12) {
  const bytes = typeof content === 'number' ? randomBytes(content) : content;
  const file = {
    path,
    name: path,
    size: bytes.length,
    modifiedAt,
    content: bytes as Uint8Array | null,
    changedAt: modifiedAt,
    async read(offset: number, length: number) {
      if (!file.content) throw new Error('No such file');
      return new Uint8Array(file.content.subarray(offset, offset + length));
    },
    stamp: async () => file.content && { size: file.content.length, modifiedAt: file.changedAt },
  };
  return file satisfies FileSource;
}

export class MemoryInbox implements Inbox {
  readonly parts = new Map<string, { chunks: Uint8Array[]; modifiedAt: number }>();
  readonly files = new Map<string, { bytes: Buffer; modifiedAt: number | null }>();
  readonly folders = new Set<string>();
  room = Infinity;
  /** Runs before each write, to stall it or make it fail. */
  beforeWrite: (offset: number) => unknown = () => {};

  freeSpace = async () => this.room;

  listParts = async () =>
    [...this.parts].map(([key, { chunks, modifiedAt }]) => ({
      key,
      modifiedAt,
      size: chunks.reduce((sum, chunk) => sum + chunk.length, 0),
    }));

  readPart = async (key: string, offset: number, _length: number) =>
    this.parts.get(key)!.chunks[offset / MIB]!;

  async writePart(key: string, offset: number, bytes: Uint8Array) {
    await this.beforeWrite(offset);
    if (bytes.length > this.room) throw new Error('The write failed');
    this.room -= bytes.length;
    const chunks = this.parts.get(key)?.chunks ?? [];
    chunks[offset / MIB] = bytes;
    this.parts.set(key, { chunks, modifiedAt: Date.now() });
  }

  removePart = async (key: string) => void this.parts.delete(key);

  async list(folders: readonly string[]) {
    const prefix = folders.map((name) => `${name}/`).join('');
    return [...this.files.keys()]
      .filter((path) => path.startsWith(prefix))
      .map((path) => path.slice(prefix.length).split('/'))
      .map((names) => ({
        name: names[0]!,
        isFolder: names.length > 1,
        open: () => this.open(prefix + names[0]),
      }));
  }

  private async open(path: string) {
    const { bytes } = this.files.get(path)!;
    const read = async (offset: number, length: number) => bytes.subarray(offset, offset + length);
    return { location: `memory:${path}`, size: bytes.length, read };
  }

  async finish(key: string, { folders, name, modifiedAt }: Destination) {
    const path = [...folders, name].join('/');
    if (this.files.has(path)) return null;
    this.files.set(path, { bytes: Buffer.concat(this.parts.get(key)!.chunks), modifiedAt });
    this.parts.delete(key);
    return `memory:${path}`;
  }

  async makeFolder(folders: readonly string[]) {
    this.folders.add(folders.join('/'));
    return `memory:${folders.join('/')}`;
  }

  holds(path: string, file: { content: Uint8Array | null }) {
    return this.files.get(path)?.bytes.equals(file.content!) ?? false;
  }
}
