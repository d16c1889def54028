import { concatBytes } from '@noble/hashes/utils.js';
import type { CipherKey } from '@toolkit/link';
import * as v from 'valibot';
import { UserError } from '@/core/errors';
import { files } from '@/device/files';
import { toBytes } from '@/device/files/names';
import type { LocalFile } from '@/device/files/types';
import { secrets } from '@/device/secrets';
import { BLOCK_OVERHEAD, openBlock, sealBlock } from './sealing';

// One file an item: a signature, then sealed blocks for its facts, its thumbnail and each chunk.
const SIGNATURE = toBytes('PTV1');
/** Facts are padded to this, which hides the length of the name. */
const FACTS_BYTES = 1024;
const HEAD_BYTES = SIGNATURE.length + FACTS_BYTES + BLOCK_OVERHEAD;
export const CHUNK_BYTES = 2 ** 20;

const FactsSchema = v.object({
  type: v.picklist(['image', 'video', 'audio']),
  originalName: v.string(),
  addedAt: v.number(),
  size: v.number(),
  thumbnailBytes: v.number(),
});

export type VaultItem = v.InferOutput<typeof FactsSchema> & { id: string };

/** Told the bytes done after each chunk. It stops the work by throwing. */
export type Step = (bytes: number) => void;

const chunkCount = ({ size }: VaultItem): number => Math.ceil(size / CHUNK_BYTES);
const chunkLength = ({ size }: VaultItem, index: number): number =>
  Math.min(CHUNK_BYTES, size - index * CHUNK_BYTES);

const changedUnderfoot = (): UserError =>
  new UserError('The copy did not match the original, so nothing was changed. Try again.');

/** Reading, the cipher and writing each wait on another thread, so a few chunks overlap. */
const CHUNKS_AT_ONCE = 3;

/** Prepares a few chunks ahead, and takes them in order. Nothing is left running when it ends. */
async function eachChunk<T>(
  item: VaultItem,
  prepare: (index: number) => Promise<T>,
  take: (prepared: T, length: number) => Promise<void> | void,
): Promise<void> {
  const ahead: Promise<T>[] = [];
  const count = chunkCount(item);
  try {
    for (let index = 0; index < count; index++) {
      while (ahead.length < Math.min(CHUNKS_AT_ONCE, count - index)) {
        const preparing = prepare(index + ahead.length);
        // Its failure is thrown when its turn comes.
        preparing.catch(() => {});
        ahead.push(preparing);
      }
      await take(await ahead.shift()!, chunkLength(item, index));
    }
  } finally {
    await Promise.allSettled(ahead);
  }
}

/** An item's file, sealed under the vault's key. It holds only a few chunks at once. */
export class Container {
  constructor(
    private readonly key: CipherKey,
    private readonly path: string,
    readonly item: VaultItem,
  ) {}

  /** Null for a file that is damaged, or that another key or a later release wrote. */
  static async open(key: CipherKey, path: string, id: string): Promise<Container | null> {
    const head = await files.read(path, 0, HEAD_BYTES);
    if (!SIGNATURE.every((byte, index) => head[index] === byte)) return null;
    const plain = await openBlock(key, `${id}/facts`, head.subarray(SIGNATURE.length));
    const facts = plain && v.safeParse(FactsSchema, JSON.parse(new TextDecoder().decode(plain)));
    return facts?.success ? new Container(key, path, { ...facts.output, id }) : null;
  }

  async write(source: LocalFile, thumbnail: Uint8Array, step: Step): Promise<void> {
    const { id, ...facts } = this.item;
    const padded = new Uint8Array(FACTS_BYTES).fill(0x20);
    padded.set(toBytes(JSON.stringify(facts)));
    const head = [SIGNATURE, await sealBlock(this.key, `${id}/facts`, padded)];
    if (thumbnail.length > 0) head.push(await sealBlock(this.key, `${id}/thumbnail`, thumbnail));
    await files.append(this.path, concatBytes(...head));

    await eachChunk(
      this.item,
      (index) => this.sealChunk(source, index),
      (block, length) => {
        step(length);
        return files.append(this.path, block);
      },
    );
  }

  /** Reads the file back, and the source again, and throws unless they hold the same bytes. */
  async verify(source: LocalFile, step: Step): Promise<void> {
    const digest = async (bytes: Promise<Uint8Array>): Promise<string> =>
      secrets.cipher.sha256(await bytes);
    const count = chunkCount(this.item);
    const compare = async (index: number): Promise<void> => {
      // A byte more at the end shows up a source that is longer than it claimed.
      const length = chunkLength(this.item, index) + (index === count - 1 ? 1 : 0);
      const [copy, original] = await Promise.all([
        digest(this.chunk(index)),
        digest(source.read(index * CHUNK_BYTES, length)),
      ]);
      if (copy !== original) throw changedUnderfoot();
    };
    await eachChunk(this.item, compare, (_, length) => step(length));
    if (!(await Container.open(this.key, this.path, this.item.id))) throw changedUnderfoot();
  }

  async thumbnail(): Promise<Uint8Array | null> {
    const { id, thumbnailBytes } = this.item;
    if (thumbnailBytes === 0) return null;
    const block = await files.read(this.path, HEAD_BYTES, thumbnailBytes + BLOCK_OVERHEAD);
    return openBlock(this.key, `${id}/thumbnail`, block);
  }

  async decryptTo(target: string, step: Step): Promise<void> {
    await eachChunk(
      this.item,
      (index) => this.chunk(index),
      (plain, length) => {
        step(length);
        return files.append(target, plain);
      },
    );
  }

  private async sealChunk(source: LocalFile, index: number): Promise<Uint8Array> {
    const length = chunkLength(this.item, index);
    const plain = await source.read(index * CHUNK_BYTES, length);
    if (plain.length !== length) throw changedUnderfoot();
    return sealBlock(this.key, `${this.item.id}/${index}`, plain);
  }

  private async chunk(index: number): Promise<Uint8Array> {
    const { id, thumbnailBytes } = this.item;
    const first = HEAD_BYTES + (thumbnailBytes > 0 ? thumbnailBytes + BLOCK_OVERHEAD : 0);
    const block = await files.read(
      this.path,
      first + index * (CHUNK_BYTES + BLOCK_OVERHEAD),
      chunkLength(this.item, index) + BLOCK_OVERHEAD,
    );
    const plain = await openBlock(this.key, `${id}/${index}`, block);
    if (!plain) throw new UserError('This item is damaged, and cannot be opened.');
    return plain;
  }
}
