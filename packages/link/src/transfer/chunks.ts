import type { Cipher, FileSource } from '../ports';
import { CHUNK_BYTES } from '../wire/messages';

const encoder = new TextEncoder();

/** An empty file is one empty chunk. */
export const chunkCount = (size: number): number => Math.max(1, Math.ceil(size / CHUNK_BYTES));

export const chunkLength = (size: number, index: number): number =>
  Math.min(CHUNK_BYTES, size - index * CHUNK_BYTES);

/** The checksum of a file, or of its start: its only chunk's, or a hash over all its chunks' in hex. */
export const checksumOfChunks = async (
  cipher: Cipher,
  checksums: readonly string[],
): Promise<string> =>
  checksums.length === 1 ? checksums.join('') : cipher.sha256(encoder.encode(checksums.join('')));

/** The checksums of the chunks in the first `size` bytes. Null if unreadable, or no longer wanted. */
export async function readChecksums(
  cipher: Cipher,
  { size, read }: Pick<FileSource, 'size' | 'read'>,
  isWanted: () => boolean,
): Promise<string[] | null> {
  const checksums: string[] = [];
  for (let index = 0; index < chunkCount(size); index++) {
    const length = chunkLength(size, index);
    const bytes = isWanted() ? await read(index * CHUNK_BYTES, length).catch(() => null) : null;
    if (bytes?.length !== length) return null;
    checksums.push(await cipher.sha256(bytes));
  }
  return checksums;
}
