import type { FileErrorCode } from '../errors';
import { CHUNK_BYTES, type Payload } from '../wire/messages';
import { checksumOfChunks, chunkCount, readChecksums } from './chunks';
import { causeOfWriteFailure, ChunkAssembler, type ReceiveAttempt } from './chunkAssembler';
import type { InboxManager } from './inboxManager';
import { tellFailure, type TransferContext } from './actions';
import { SpeedMeter } from './speedMeter';

// So many of the longest paths still fit one frame.
const VERDICTS_PER_MESSAGE = 100;
const PART_IS_USELESS: readonly FileErrorCode[] = ['cancelled', 'source-changed', 'damaged'];

/** A file as one offer described it. */
export interface Incoming {
  readonly id: string;
  readonly transferId: number;
  readonly offerId: number;
  /** Its safe path. Empty if there is none. */
  readonly names: readonly string[];
  readonly size: number;
  readonly modifiedAt: number | null;
  resumeKey?: string;
  arrival?: ReceiveAttempt;
  /** The part that a failure left, to carry on from. */
  keptPart?: { inboxManager: InboxManager; key: string };
  /** The user has said yes to it, so another attempt needs no new question. */
  isAgreed: boolean;
  /** The user retried it here, and the sender's new offer is awaited. */
  isAskedFor?: boolean;
  /** Its sender cancelled it. */
  isWithdrawn?: boolean;
  isVerified?: boolean;
}

export interface Proposal {
  offerId: number;
  inboxManager: InboxManager;
  files: Incoming[];
}

/** Takes one peer's accepted files from a part in the inbox to their final names. */
export class IncomingFiles {
  /** Files that are neither verified nor failed. */
  readonly open = new Set<Incoming>();
  readonly assembler: ChunkAssembler;
  verifiedCount = 0;
  private readonly meter: SpeedMeter;
  private verdicts: Payload<'file-done'>['files'] = [];

  constructor(
    private readonly context: TransferContext,
    private readonly onFailures: () => void,
  ) {
    this.assembler = new ChunkAssembler(context);
    this.meter = new SpeedMeter(context.clock);
  }

  stillIn({ offerId, files }: Proposal): Incoming[] {
    return files.filter(
      (file) => this.open.has(file) && !file.isAskedFor && file.offerId === offerId,
    );
  }

  /** Fails the whole offer unless it fits. Otherwise returns the sizes of the stored parts. */
  async checkRoom(proposal: Proposal): Promise<Map<string, number> | null> {
    let cause: FileErrorCode = 'no-space';
    try {
      const parts = await proposal.inboxManager.survey();
      const needed = this.stillIn(proposal).reduce(
        (sum, { size, resumeKey = '' }) => sum + Math.max(0, size - (parts.get(resumeKey) ?? 0)),
        0,
      );
      if (await proposal.inboxManager.hasRoomFor(needed)) return parts;
    } catch {
      cause = 'write-failed';
    }
    this.fail(this.stillIn(proposal), cause);
    return null;
  }

  async accept(proposal: Proposal): Promise<void> {
    const { offerId, inboxManager } = proposal;
    for (const file of this.stillIn(proposal)) {
      file.isAgreed = true;
      this.context.list.update(file.id, { state: 'queued', sent: 0 });
    }
    // An earlier attempt must have let go of its part first.
    await this.assembler.afterWrites(() => {});
    await this.claimParts(proposal);
    const parts = await this.checkRoom(proposal);
    if (!parts) return;
    for (const { arrival } of this.stillIn(proposal)) {
      if (!arrival) continue;
      arrival.owed = Math.max(0, arrival.size - (parts.get(arrival.key) ?? 0));
      inboxManager.promised += arrival.owed;
    }
    for (const file of this.stillIn(proposal)) {
      const stored = parts.get(file.arrival?.key ?? '');
      if (stored && file.arrival) await this.reportStored(file, file.arrival, stored);
    }
    this.context.peer.post('file-accept', { offerId });
  }

  /** Ends the files and tells the sender why. */
  fail(files: readonly Incoming[], cause: FileErrorCode): void {
    const open = files.filter((file) => this.open.has(file));
    tellFailure(this.context.peer, 'receiver', open, cause);
    this.close(open, cause);
  }

  close(files: readonly Incoming[], error: FileErrorCode): void {
    const open = files.filter((file) => this.open.delete(file));
    for (const file of open) {
      const { arrival } = file;
      file.isAskedFor = false;
      if (error === 'cancelled' || error === 'declined') file.isAgreed = false;
      if (arrival) this.abandon(file, arrival, error);
      this.context.list.update(file.id, { state: 'failed', error, bytesPerSecond: 0 });
    }
    if (open.length > 0) this.onFailures();
  }

  private async claimParts(proposal: Proposal): Promise<void> {
    const { peer, list } = this.context;
    const { inboxManager, files } = proposal;
    for (const file of this.stillIn(proposal)) {
      const key = await inboxManager.claim(file.resumeKey ?? file.id, {
        yieldPart: () => {
          if (peer.state === 'connected' && this.open.has(file)) return undefined;
          this.fail([file], 'link-lost');
          return this.assembler.afterWrites(() => {});
        },
      });
      if (!this.open.has(file)) {
        inboxManager.release(key);
        continue;
      }
      const arrival: ReceiveAttempt = {
        inboxManager,
        key,
        size: file.size,
        checksums: [],
        nextIndex: 0,
        owed: 0,
        isOver: false,
        onProgress: (sent, moved) => list.progress(file.id, sent, moved, this.meter),
        onVerified: (checksum) =>
          void (arrival.isOver || this.finish(file, arrival, checksum, files.length > 1)),
        onFailure: (cause) => void (arrival.isOver || this.fail([file], cause)),
      };
      file.arrival = arrival;
    }
  }

  /** Tells the sender what an earlier attempt left. At least the last chunk is always sent. */
  private async reportStored(file: Incoming, arrival: ReceiveAttempt, size: number): Promise<void> {
    const { peer, cipher } = this.context;
    const { inbox } = arrival.inboxManager;
    const count = Math.min(Math.floor(size / CHUNK_BYTES), chunkCount(file.size) - 1);
    const read = (offset: number, length: number) => inbox.readPart(arrival.key, offset, length);
    const checksums = await readChecksums(cipher, count, read, () => !arrival.isOver).catch(
      () => [],
    );
    if (arrival.isOver) return;
    if (checksums.length === 0) return inbox.removePart(arrival.key).catch(() => {});
    for (const checksum of checksums) arrival.checksums.push(checksum);
    arrival.nextIndex = count;
    peer.post('file-stored', {
      offerId: file.offerId,
      transferId: file.transferId,
      sent: count * CHUNK_BYTES,
      checksum: await checksumOfChunks(cipher, checksums),
    });
  }

  private detach(file: Incoming, arrival: ReceiveAttempt): void {
    arrival.isOver = true;
    arrival.inboxManager.promised -= arrival.owed;
    arrival.owed = 0;
    file.arrival = undefined;
  }

  private abandon(file: Incoming, arrival: ReceiveAttempt, cause: FileErrorCode): void {
    const { inboxManager, key } = arrival;
    this.detach(file, arrival);
    const isKept = file.resumeKey !== undefined && !PART_IS_USELESS.includes(cause);
    file.keptPart = isKept ? { inboxManager, key } : undefined;
    const mayExist =
      file.resumeKey !== undefined || arrival.nextIndex + arrival.checksums.length > 0;
    void this.assembler.afterWrites(async () => {
      if (!isKept && mayExist) await inboxManager.inbox.removePart(key).catch(() => {});
      inboxManager.release(key);
    });
  }

  /** Runs beside further writes, since moving a large file may mean copying it. */
  private async finish(
    file: Incoming,
    arrival: ReceiveAttempt,
    checksum: string,
    isOfBatch: boolean,
  ): Promise<void> {
    const { list } = this.context;
    const { inboxManager, key } = arrival;
    const { names, size, modifiedAt } = file;
    this.open.delete(file);
    file.isVerified = true;
    try {
      const whole = { key, names, size, modifiedAt, checksum, isOfBatch };
      const { savedAs, location } = await inboxManager.finish(whole);
      this.verifiedCount++;
      this.detach(file, arrival);
      inboxManager.release(key);
      this.sendVerdict({ transferId: file.transferId, savedAs });
      list.update(file.id, {
        state: 'done',
        sent: file.size,
        fileName: savedAs,
        checksum,
        location,
      });
    } catch (error) {
      const cause = await causeOfWriteFailure(error, arrival);
      file.isVerified = false;
      this.open.add(file);
      this.fail([file], cause);
    }
  }

  private sendVerdict(verdict: Payload<'file-done'>['files'][number]): void {
    const flush = (): void => {
      const files = this.verdicts.splice(0);
      if (files.length > 0) this.context.peer.post('file-done', { files });
    };
    const count = this.verdicts.push(verdict);
    if (count >= VERDICTS_PER_MESSAGE) flush();
    else if (count === 1) this.assembler.whenCaughtUp(flush);
  }
}
