import type { FileErrorCode } from '../../errors';
import { CHUNK_BYTES, type SliceHead } from '../../wire/messages';
import { checksumOfChunks, chunkCount, chunkLength } from '../chunks';
import { MAX_WINDOW_BYTES, SLICE_OVERHEAD_BYTES } from '../flowWindow';
import type { InboxManager } from '../inbox/inboxManager';
import type { TransferContext } from '../actions';

// An honest sender has one window in flight, and one more after a resend or a reconnection.
const MAX_UNWRITTEN_BYTES = 5 * MAX_WINDOW_BYTES;

/** One attempt at receiving one accepted file. */
export interface ReceiveAttempt {
  readonly inboxManager: InboxManager;
  readonly key: string;
  readonly size: number;
  /** Of the chunks written so far. */
  readonly checksums: string[];
  /** The chunk to come next. */
  nextIndex: number;
  /** This file's share of the inbox's promised bytes. */
  owed: number;
  isOver: boolean;
  /** The last of its slices that wait to be stored. */
  storing?: Promise<void>;
  onProgress(sent: number, moved: number): void;
  /** Every chunk is written, and the file's checksum matches. */
  onVerified(checksum: string): void;
  onFailure(cause: FileErrorCode): void;
}

/** Joins one peer's slices into chunks, checks and writes them, several files at a time, and confirms them in order. */
export class ChunkAssembler {
  private queue: Promise<unknown> = Promise.resolve();
  private assembly: { arrival: ReceiveAttempt; bytes: Uint8Array; filled: number } | null = null;
  private unwrittenBytes = 0;

  constructor(private readonly context: TransferContext) {}

  /** Runs the step after every write that is already waiting. */
  afterWrites(step: () => unknown): Promise<unknown> {
    return (this.queue = this.queue.then(step));
  }

  resume(arrival: ReceiveAttempt, sent: number): void {
    if (this.isWhole(arrival)) return;
    const index = sent / CHUNK_BYTES;
    if (!Number.isInteger(index) || index > arrival.nextIndex) return arrival.onFailure('damaged');
    arrival.nextIndex = index;
    void this.afterWrites(() => !arrival.isOver && arrival.onProgress(sent, 0));
  }

  /** A slice of a file that is over, or whole already, is dropped. */
  take(arrival: ReceiveAttempt | undefined, head: SliceHead, slice: Uint8Array): void {
    const cost = slice.length + SLICE_OVERHEAD_BYTES;
    this.unwrittenBytes += cost;
    if (this.unwrittenBytes > MAX_UNWRITTEN_BYTES)
      return void this.context.peer.dismiss('protocol');
    const isWanted = arrival && !this.isWhole(arrival);
    const chunk = isWanted ? this.assemble(arrival, head, slice) : null;
    // Hashing starts now, and runs beside the writing of earlier chunks.
    const checksum = chunk && this.context.cipher.sha256(chunk).catch(() => '');
    const store = async (): Promise<void> => {
      if (isWanted && !arrival.isOver) {
        if (chunk) await this.write(arrival, head, chunk, await checksum);
        const sent = head.index * CHUNK_BYTES + head.at + slice.length;
        if (!arrival.isOver) arrival.onProgress(sent, slice.length);
      }
      this.unwrittenBytes -= cost;
    };
    const storing = arrival?.storing ? arrival.storing.then(store) : store();
    if (arrival) arrival.storing = storing;
    void this.afterWrites(() => storing);
  }

  /** Confirms every slice up to this one, once they are written. */
  confirm({ transferId, index, serial }: SliceHead): void {
    void this.afterWrites(() => this.context.peer.post('chunk-ack', { transferId, index, serial }));
  }

  private isWhole(arrival: ReceiveAttempt): boolean {
    return arrival.nextIndex >= chunkCount(arrival.size);
  }

  /** Returns the chunk that this slice completes, if it does. */
  private assemble(arrival: ReceiveAttempt, head: SliceHead, slice: Uint8Array): Uint8Array | null {
    const length = chunkLength(arrival.size, head.index);
    const filled = head.at > 0 && this.assembly?.arrival === arrival ? this.assembly.filled : 0;
    // The sender may go back, even if its `resume` was lost with a connection, but never skip.
    if (head.index > arrival.nextIndex || head.at !== filled || filled + slice.length > length) {
      arrival.onFailure('damaged');
      return null;
    }
    arrival.nextIndex = head.index;
    let chunk = slice;
    if (slice.length < length) {
      chunk = filled > 0 && this.assembly ? this.assembly.bytes : new Uint8Array(length);
      chunk.set(slice, filled);
      this.assembly = { arrival, bytes: chunk, filled: filled + slice.length };
      if (this.assembly.filled < length) return null;
    }
    this.assembly = null;
    arrival.nextIndex++;
    return chunk;
  }

  private async write(
    arrival: ReceiveAttempt,
    { index, checksum, fileChecksum }: SliceHead,
    chunk: Uint8Array,
    actual: string | null,
  ): Promise<void> {
    if (!checksum || actual !== checksum) return arrival.onFailure('damaged');
    const { inboxManager, key, size, checksums } = arrival;
    // A chunk comes again if its ack was lost.
    if (checksums[index] === checksum) return;
    if (index < checksums.length) return arrival.onFailure('source-changed');
    try {
      await inboxManager.inbox.writePart(key, index * CHUNK_BYTES, chunk);
      checksums.push(checksum);
      const paid = Math.min(arrival.owed, chunk.length);
      arrival.owed -= paid;
      inboxManager.promised -= paid;
      if (checksums.length < chunkCount(size)) return;
      const whole = await checksumOfChunks(this.context.cipher, checksums);
      if (whole === fileChecksum) arrival.onVerified(whole);
      else arrival.onFailure('damaged');
    } catch (error) {
      arrival.onFailure(await inboxManager.causeOf(error, size));
    }
  }
}
