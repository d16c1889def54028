import type { Cipher } from '../ports';
import { CHUNK_BYTES } from '../wire/messages';

const encoder = new TextEncoder();

/** An empty file is one empty chunk. */
export const chunkCount = (size: number): number => Math.max(1, Math.ceil(size / CHUNK_BYTES));

export const chunkLength = (size: number, index: number): number =>
  Math.min(CHUNK_BYTES, size - index * CHUNK_BYTES);

/** The checksum of a file, or of its start: a hash over its chunks' checksums, written in hex. */
export const checksumOfChunks = (cipher: Cipher, checksums: readonly string[]): Promise<string> =>
  cipher.sha256(encoder.encode(checksums.join('')));

/** The checksums of a file's first chunks. It stops short once they are no longer wanted. */
export async function readChecksums(
  cipher: Cipher,
  count: number,
  read: (offset: number, length: number) => Promise<Uint8Array>,
  isWanted: () => boolean,
): Promise<string[]> {
  const checksums: string[] = [];
  while (checksums.length < count && isWanted()) {
    const bytes = await read(checksums.length * CHUNK_BYTES, CHUNK_BYTES);
    checksums.push(await cipher.sha256(bytes));
  }
  return checksums;
}
