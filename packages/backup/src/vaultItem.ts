import { concatBytes } from '@noble/hashes/utils.js';
import type { Cipher, CipherKey } from '@toolkit/link';
import * as v from 'valibot';
import {
  CHUNK_BYTES,
  chunkCount,
  chunkLength,
  inOrder,
  type Append,
  type ByteSource,
  type Step,
} from './chunks';
import { FormatError } from './errors';
import { BLOCK_OVERHEAD, openBlock, sealBlock } from './sealing';
import { ByteCount, decodeText, encodeText, padded } from './text';

// One file an item: a signature, then sealed blocks for its facts, its thumbnail and each chunk.
const SIGNATURE = encodeText('PTV1');
/** Facts are padded to this, which hides the length of the name. */
const FACTS_BYTES = 1024;
const HEAD_BYTES = SIGNATURE.length + FACTS_BYTES + BLOCK_OVERHEAD;

const FactsSchema = v.object({
  type: v.picklist(['image', 'video', 'audio']),
  originalName: v.string(),
  addedAt: v.number(),
  size: ByteCount,
  thumbnailBytes: ByteCount,
});

export type VaultItem = v.InferOutput<typeof FactsSchema> & { id: string };

/** An item's file, sealed under the vault's key. It holds only a few chunks at once. */
export class SealedItem {
  constructor(
    private readonly key: CipherKey,
    private readonly read: ByteSource['read'],
    readonly item: VaultItem,
  ) {}

  /** Null for a file that is damaged, or that another key or a later release wrote. */
  static async open(
    key: CipherKey,
    read: ByteSource['read'],
    id: string,
  ): Promise<SealedItem | null> {
    const head = await read(0, HEAD_BYTES);
    if (!SIGNATURE.every((byte, index) => head[index] === byte)) return null;
    const plain = await openBlock(key, `${id}/facts`, head.subarray(SIGNATURE.length));
    const facts = plain && v.safeParse(FactsSchema, JSON.parse(decodeText(plain)));
    return facts?.success ? new SealedItem(key, read, { ...facts.output, id }) : null;
  }

  async write(
    cipher: Cipher,
    { source, thumbnail }: { source: ByteSource; thumbnail: Uint8Array },
    append: Append,
    step: Step,
  ): Promise<void> {
    const { id, ...facts } = this.item;
    const seal = (place: string | number, plain: Uint8Array): Promise<Uint8Array> =>
      sealBlock(cipher, this.key, `${id}/${place}`, plain);
    const head = [SIGNATURE, await seal('facts', padded(JSON.stringify(facts), FACTS_BYTES))];
    if (thumbnail.length > 0) head.push(await seal('thumbnail', thumbnail));
    await append(concatBytes(...head));

    const sealChunk = async (index: number): Promise<Uint8Array> => {
      const length = chunkLength(facts.size, index);
      const plain = await source.read(index * CHUNK_BYTES, length);
      if (plain.length !== length) throw new FormatError('mismatch');
      return seal(index, plain);
    };
    await this.eachChunk(sealChunk, step, append);
  }

  /** Reads the file back, and the source again, and throws unless they hold the same bytes. */
  async verify(cipher: Cipher, source: ByteSource, step: Step): Promise<void> {
    const { id, size } = this.item;
    const digest = async (bytes: Promise<Uint8Array>): Promise<string> =>
      cipher.sha256(await bytes);
    await this.eachChunk(async (index) => {
      // A byte more at the end shows up a source that is longer than it claimed.
      const length = chunkLength(size, index) + (index === chunkCount(size) - 1 ? 1 : 0);
      const [copy, original] = await Promise.all([
        digest(this.chunk(index)),
        digest(source.read(index * CHUNK_BYTES, length)),
      ]);
      if (copy !== original) throw new FormatError('mismatch');
    }, step);
    if (!(await SealedItem.open(this.key, this.read, id))) throw new FormatError('mismatch');
  }

  async thumbnail(): Promise<Uint8Array | null> {
    const { id, thumbnailBytes } = this.item;
    if (thumbnailBytes === 0) return null;
    const block = await this.read(HEAD_BYTES, thumbnailBytes + BLOCK_OVERHEAD);
    return openBlock(this.key, `${id}/thumbnail`, block);
  }

  decrypt(append: Append, step: Step): Promise<void> {
    return this.eachChunk(this.chunk, step, append);
  }

  readonly chunk = async (index: number): Promise<Uint8Array> => {
    const { id, size, thumbnailBytes } = this.item;
    const first = HEAD_BYTES + (thumbnailBytes > 0 ? thumbnailBytes + BLOCK_OVERHEAD : 0);
    const block = await this.read(
      first + index * (CHUNK_BYTES + BLOCK_OVERHEAD),
      chunkLength(size, index) + BLOCK_OVERHEAD,
    );
    const plain = await openBlock(this.key, `${id}/${index}`, block);
    if (!plain) throw new FormatError('damaged-item');
    return plain;
  };

  private eachChunk<T>(
    prepare: (index: number) => Promise<T>,
    step: Step,
    take?: (prepared: T) => Promise<void>,
  ): Promise<void> {
    const { size } = this.item;
    return inOrder(chunkCount(size), prepare, async (prepared, index) => {
      await step(chunkLength(size, index));
      await take?.(prepared);
    });
  }
}
