import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import type { Cipher } from '@toolkit/link';
import { AT_ONCE, CHUNK_BYTES, release, type Append } from './chunks';
import { BLOCK_BYTES, type Encryption } from './encryption';

function moveInto(buffer: Uint8Array, parts: Uint8Array[]): Uint8Array {
  let length = 0;
  for (const part of parts) {
    buffer.set(part, length);
    length += part.length;
  }
  // Only now, since the parts may share one buffer.
  parts.forEach(release);
  return buffer.subarray(0, length);
}

/** Cuts a stream into chunks, and hashes, seals and appends each, with a few under way at once. */
export class ChunkWriter {
  /** How many bytes it has been given. */
  position = 0;
  private chunk = new Uint8Array(BLOCK_BYTES);
  private filled = 0;
  /** As bytes, since a text that was built by joining may be held as dozens of pieces. */
  private readonly digests: Promise<Uint8Array>[] = [];
  /** Each resolves, in order, to a buffer that is free again. */
  private readonly underWay: Promise<Uint8Array<ArrayBuffer>>[] = [];

  constructor(
    private readonly cipher: Cipher,
    private readonly append: Append,
    private readonly seal?: Encryption['seal'],
  ) {}

  async write(bytes: Uint8Array): Promise<void> {
    for (let taken = 0; taken < bytes.length;) {
      // A full chunk waits until now, when it is known not to be the last.
      if (this.filled === CHUNK_BYTES) await this.send(false);
      const piece = bytes.subarray(taken, taken + CHUNK_BYTES - this.filled);
      this.chunk.set(piece, this.filled);
      this.filled += piece.length;
      taken += piece.length;
    }
    this.position += bytes.length;
  }

  /** Of each chunk so far, the unfinished one included. */
  async digestsSoFar(): Promise<string[]> {
    const unfinished = await this.cipher.sha256(this.chunk.slice(0, this.filled));
    return [...(await Promise.all(this.digests)).map(bytesToHex), unfinished];
  }

  async end(): Promise<void> {
    await this.send(true);
    await Promise.all(this.underWay);
  }

  /** Resolves once nothing more will be appended, even after a failure. */
  async settle(): Promise<void> {
    await Promise.allSettled(this.underWay);
  }

  private async send(isLast: boolean): Promise<void> {
    const { chunk: buffer, underWay, digests } = this;
    const chunk = buffer.subarray(0, this.filled);
    const block = this.seal?.(chunk, digests.length, isLast);
    digests.push(this.cipher.sha256(chunk).then(hexToBytes));
    const written = Promise.all([block, digests.at(-1), underWay.at(-1)])
      // Once a chunk is hashed and sealed, its buffer can hold its block.
      .then(([parts]) => this.append(parts ? moveInto(buffer, parts) : chunk))
      .then(() => buffer);
    // Its failure is thrown when its buffer is next needed.
    written.catch(() => {});
    underWay.push(written);
    this.chunk = underWay.length > AT_ONCE ? await underWay.shift()! : new Uint8Array(BLOCK_BYTES);
    this.filled = 0;
  }
}
