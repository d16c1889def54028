import { concatBytes } from '@noble/hashes/utils.js';
import type { Cipher, FileSource } from '@toolkit/link';
import { FormatError } from './errors';
import { freeBuffer } from './freeBuffer';
import { encodeText } from './text';

export const CHUNK_BYTES = 2 ** 20;
/** Reading, the cipher and writing each wait on another thread, so a few steps overlap. */
export const AT_ONCE = 3;
/** Enough for a few files that are read at once, each across the edges of chunks. */
const CHUNKS_KEPT = 2 * AT_ONCE;
/** A cipher may keep its nonce and tag in a chunk's buffer. */
const CIPHER_EXTRA_BYTES = 28;

/** A whole chunk that `read` gives is the reader's own, to `release`. */
export interface ByteSource extends Pick<FileSource, 'size' | 'read'> {
  /** For a part of a backup: how many of its bytes come before the backup's next chunk begins. */
  untilChunk?: number;
}

export type Append = (bytes: Uint8Array) => Promise<void>;
/** Told the bytes done after each chunk. It stops the work by throwing. */
export type Step = (bytes: number) => Promise<void> | void;

export const chunkCount = (size: number): number => Math.ceil(size / CHUNK_BYTES);
export const chunkLength = (size: number, index: number): number =>
  Math.min(CHUNK_BYTES, size - index * CHUNK_BYTES);

/**
 * Frees a spent chunk at once, since a busy browser's collector falls hundreds of
 * megabytes behind. A part of a larger buffer is left, since the rest may be in use.
 */
export function release({ length, buffer }: Uint8Array): void {
  if (length >= CHUNK_BYTES && buffer.byteLength - length <= CIPHER_EXTRA_BYTES)
    freeBuffer(buffer as ArrayBuffer);
}

/** Prepares a few steps ahead, and takes them in order. Nothing is left running when it ends. */
export async function inOrder<T>(
  count: number,
  prepare: (index: number) => Promise<T>,
  take: (prepared: T, index: number) => unknown,
): Promise<void> {
  const ahead: Promise<T>[] = [];
  try {
    for (let index = 0; index < count; index++) {
      while (ahead.length < Math.min(AT_ONCE, count - index)) {
        const preparing = prepare(index + ahead.length);
        // Its failure is thrown when its turn comes.
        preparing.catch(() => {});
        ahead.push(preparing);
      }
      await take(await ahead.shift()!, index);
    }
  } finally {
    await Promise.allSettled(ahead);
  }
}

export async function readChunk(source: ByteSource, index: number): Promise<Uint8Array> {
  const length = chunkLength(source.size, index);
  const chunk = await source.read(index * CHUNK_BYTES, length);
  if (chunk.length !== length) throw new FormatError('changed');
  return chunk;
}

export function eachChunk(source: ByteSource, take: (chunk: Uint8Array) => unknown): Promise<void> {
  return inOrder(chunkCount(source.size), (index) => readChunk(source, index), take);
}

export async function copyChunks(source: ByteSource, append: Append, step: Step): Promise<void> {
  async function take(chunk: Uint8Array): Promise<void> {
    await step(chunk.length);
    await append(chunk);
    release(chunk);
  }
  // A read across two chunks would have to join them in a new buffer.
  const first = Math.min(source.size, source.untilChunk ?? 0);
  if (first > 0) await eachChunk(sliceOf(source, 0, first), take);
  await eachChunk(sliceOf(source, first, source.size - first), take);
}

/** Refuses more than `limit` bytes as damage. */
export async function readWhole(source: ByteSource, limit: number): Promise<Uint8Array> {
  if (source.size > limit) throw new FormatError('damaged');
  const chunks: Uint8Array[] = [];
  await eachChunk(source, (chunk) => chunks.push(chunk));
  return concatBytes(...chunks);
}

/** SHA-256 of the chunks' SHA-256, since the native hash takes no stream. */
export async function digestOf(cipher: Cipher, source: ByteSource, step: Step): Promise<string> {
  let digests = '';
  await inOrder(
    chunkCount(source.size),
    async (index) => {
      const chunk = await readChunk(source, index);
      return cipher.sha256(chunk).finally(() => release(chunk));
    },
    (digest, index) => {
      digests += digest;
      return step(chunkLength(source.size, index));
    },
  );
  return cipher.sha256(encodeText(digests));
}

export function bytesSource(bytes: Uint8Array): ByteSource {
  return {
    size: bytes.length,
    read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
  };
}

export function sliceOf(source: ByteSource, start: number, size: number): ByteSource {
  return {
    size,
    read: (offset, length) => source.read(start + offset, Math.min(length, size - offset)),
  };
}

/** Reads any range of bytes that can be loaded, or checked, only a whole chunk at a time. */
export function fromChunks(size: number, load: (index: number) => Promise<Uint8Array>): ByteSource {
  const kept = new Map<number, Promise<Uint8Array>>();

  function chunkAt(index: number): Promise<Uint8Array> {
    const chunk = kept.get(index) ?? load(index);
    chunk.catch(() => kept.delete(index));
    kept.delete(index);
    kept.set(index, chunk);
    if (kept.size > CHUNKS_KEPT) kept.delete(kept.keys().next().value!);
    return chunk;
  }

  return {
    size,
    async read(offset, length) {
      const end = Math.min(size, offset + length);
      const loading: Promise<Uint8Array>[] = [];
      for (let start = offset - (offset % CHUNK_BYTES); start < end; start += CHUNK_BYTES) {
        const [from, to] = [Math.max(0, offset - start), end - start];
        loading.push(chunkAt(start / CHUNK_BYTES).then((chunk) => chunk.subarray(from, to)));
        // Reads mostly run forwards, and a chunk that is let go early is collected cheaply.
        if (to >= CHUNK_BYTES) kept.delete(start / CHUNK_BYTES);
      }
      const pieces = await Promise.all(loading);
      return pieces.length === 1 ? pieces[0]! : concatBytes(...pieces);
    },
  };
}
