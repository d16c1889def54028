import type { FileErrorCode } from '../../errors';
import { CHUNK_BYTES, type FileMeta } from '../../wire/messages';
import { inPagesOf, isChoice, PAGE_CHARACTERS, tellFailure } from '../actions';
import type { TransferContext } from '../actions';
import type { InboxManager, Saved } from '../inbox/inboxManager';
import { SpeedMeter } from '../speedMeter';
import { ChunkAssembler, type ReceiveAttempt } from './chunkAssembler';

const PART_IS_USELESS: readonly FileErrorCode[] = ['cancelled', 'source-changed', 'damaged'];
const ONLY_THE_SENDER_CAN_MEND: readonly FileErrorCode[] = ['bad-name', 'pick-again', 'restarted'];

/** A file as one offer described it. */
export interface Incoming extends Pick<
  FileMeta,
  'transferId' | 'modifiedAt' | 'mode' | 'isFolder'
> {
  readonly id: string;
  readonly purpose: string | null;
  /** Its safe path. Empty if there is none. */
  readonly names: readonly string[];
  readonly size: number;
  offerId: number;
  partPrefix?: string;
  unlike?: string[];
  arrival?: ReceiveAttempt;
  /** The part that a failure left, to carry on from. */
  keptPart?: { inboxManager: InboxManager; key: string };
  /** The user has said yes to it, so another attempt needs no new question. */
  isAgreed: boolean;
  /** The user said no, which stands until someone retries it. */
  refusal?: FileErrorCode;
  /** The user retried it here, and the sender's new offer is awaited. */
  isAskedFor?: boolean;
  /** The sender no longer knows it by its number. */
  isUnnumbered?: boolean;
  isVerified?: boolean;
}

export interface Proposal {
  offerId: number;
  inboxManager: InboxManager;
  files: Incoming[];
}

/** A part that holds a file's first chunks. */
export interface StoredStart {
  key: string;
  checksums: string[];
}

/** Takes one peer's accepted files from a part in the inbox to their final names. */
export class IncomingFiles {
  /** Files that are neither verified nor failed. */
  readonly open = new Set<Incoming>();
  readonly assembler: ChunkAssembler;
  verifiedCount = 0;
  /** Resolves once the verdict on each file that is complete so far has been sent. */
  verdictsSent: Promise<void> = Promise.resolve();
  private readonly meter: SpeedMeter;
  private readonly verdicts: { file: Incoming; savedAs: string }[] = [];
  private readonly unconfirmed: string[] = [];

  constructor(
    private readonly context: TransferContext,
    private readonly onFailures: () => void,
  ) {
    const { peer, clock, journal } = context;
    this.assembler = new ChunkAssembler(context);
    this.meter = new SpeedMeter(clock);
    // A sender that missed a verdict offers the file again, and that must raise no question.
    peer.unconfirmed.subscribe(() => {
      if (peer.unconfirmed.get() === 0)
        for (const id of this.unconfirmed.splice(0)) journal.drop(id);
    });
  }

  stillIn({ files }: Proposal): Incoming[] {
    return files.filter((file) => this.isOnOffer(file));
  }

  /** It is open, and not waiting for the sender to offer it anew. */
  isOnOffer(file: Incoming): boolean {
    return this.open.has(file) && !file.isAskedFor && !file.isUnnumbered;
  }

  agreeTo(files: readonly Incoming[]): void {
    for (const file of files) {
      this.setAgreed(file, true);
      this.context.list.update(file.id, { state: 'queued', sent: 0 });
    }
  }

  setAgreed(file: Incoming, isAgreed: boolean): void {
    const { id, names, size: bytes, purpose } = file;
    file.isAgreed = isAgreed;
    if (isAgreed && purpose === null)
      this.context.journal.keep({ id, path: names.join('/'), bytes });
    else this.context.journal.drop(id);
  }

  /** Gives the file its part: the stored start if that is still to be had, or else a new one. */
  async begin(file: Incoming, inboxManager: InboxManager, stored?: StoredStart): Promise<void> {
    const { peer, list } = this.context;
    const { parts } = inboxManager;
    const holder = {
      isIdle: () => peer.state !== 'connected' && this.open.has(file),
      yieldPart: () => {
        this.fail([file], 'link-lost');
        return this.assembler.afterWrites(() => {});
      },
    };
    const { key, checksums } =
      stored && (await parts.takeOver(stored.key, holder))
        ? stored
        : { key: `${file.partPrefix ?? 'small'}-${list.newId()}`, checksums: [] };
    if (!this.isOnOffer(file)) return parts.release(key);
    parts.hold(key, holder);
    const arrival: ReceiveAttempt = {
      inboxManager,
      key,
      size: file.size,
      checksums,
      nextIndex: checksums.length,
      owed: 0,
      isOver: false,
      onProgress: (sent, moved) => list.progress(file.id, sent, moved, this.meter),
      onVerified: (checksum) => void (arrival.isOver || this.finish(file, arrival, checksum)),
      onFailure: (cause) => void (arrival.isOver || this.fail([file], cause)),
    };
    file.arrival = arrival;
    const sent = checksums.length * CHUNK_BYTES;
    if (sent === 0) return;
    list.update(file.id, { sent });
    peer.post('file-stored', { offerId: file.offerId, transferId: file.transferId, sent });
  }

  /** The bytes that a file which has begun still needs room for. */
  owed({ size, arrival }: Incoming): number {
    return size - (arrival?.checksums.length ?? 0) * CHUNK_BYTES;
  }

  promiseRoom(file: Incoming): void {
    if (!file.arrival) return;
    file.arrival.owed = this.owed(file);
    file.arrival.inboxManager.promised += file.arrival.owed;
  }

  /** Ends the files and tells the sender why. */
  fail(files: readonly Incoming[], cause: FileErrorCode): void {
    const open = files.filter((file) => this.open.has(file));
    const numbered = open.filter(({ isUnnumbered }) => !isUnnumbered);
    tellFailure(this.context.peer, 'receiver', numbered, cause);
    if (isChoice(cause)) for (const file of open) file.refusal = cause;
    this.close(open, cause);
  }

  /** Also gives a file that has failed already another cause. */
  close(files: readonly Incoming[], error: FileErrorCode, mayRetry = true): void {
    for (const file of files.filter(({ isVerified }) => !isVerified)) {
      this.interrupt(file);
      if (isChoice(error)) this.setAgreed(file, false);
      if (PART_IS_USELESS.includes(error)) this.discardPart(file);
      const canRetry =
        mayRetry &&
        !file.isUnnumbered &&
        !this.context.peer.hasEnded &&
        !ONLY_THE_SENDER_CAN_MEND.includes(error);
      this.context.list.fail(file.id, error, canRetry);
    }
    if (files.length > 0) this.onFailures();
  }

  /** Stops receiving a file, and leaves its row as it is. */
  interrupt(file: Incoming): void {
    const { arrival } = file;
    this.open.delete(file);
    if (!arrival) return;
    const { inboxManager, key } = arrival;
    this.detach(file, arrival);
    void this.assembler.afterWrites(() => inboxManager.parts.release(key));
    if (arrival.nextIndex + arrival.checksums.length > 0) file.keptPart = { inboxManager, key };
    if (file.partPrefix === undefined) this.discardPart(file);
  }

  discardPart(file: Incoming): void {
    const { keptPart } = file;
    file.keptPart = undefined;
    if (keptPart)
      void this.assembler.afterWrites(() => keptPart.inboxManager.parts.discard(keptPart.key));
  }

  complete(file: Incoming, { savedAs, location }: Saved, checksum: string | null): void {
    this.open.delete(file);
    this.discardPart(file);
    file.isVerified = true;
    this.verifiedCount++;
    if (this.verdicts.push({ file, savedAs }) === 1) {
      const earlier = [this.verdictsSent, this.assembler.afterWrites(() => {})];
      this.verdictsSent = Promise.all(earlier).then(() => this.sendVerdicts());
    }
    const outcome = { sent: file.size, fileName: savedAs, checksum, location };
    this.context.list.update(file.id, { state: 'done', ...outcome });
  }

  private detach(file: Incoming, arrival: ReceiveAttempt): void {
    arrival.isOver = true;
    arrival.inboxManager.promised -= arrival.owed;
    arrival.owed = 0;
    file.arrival = undefined;
  }

  /** Runs beside further writes, since moving a large file may mean copying it. */
  private async finish(file: Incoming, arrival: ReceiveAttempt, checksum: string): Promise<void> {
    const { inboxManager, key } = arrival;
    const { names, size, modifiedAt, mode, unlike } = file;
    this.open.delete(file);
    file.isVerified = true;
    try {
      const saved = await inboxManager.finish({
        key,
        names,
        size,
        modifiedAt,
        mode,
        checksum,
        unlike,
      });
      this.detach(file, arrival);
      inboxManager.parts.release(key);
      this.complete(file, saved, checksum);
    } catch (error) {
      const cause = await inboxManager.causeOf(error, size);
      file.isVerified = false;
      this.open.add(file);
      this.fail([file], cause);
    }
  }

  private async sendVerdicts(): Promise<void> {
    const completed = this.verdicts.splice(0);
    await this.context.whenRecorded?.();
    const verdicts = completed.filter(({ file }) => !file.isUnnumbered);
    for (const page of inPagesOf(verdicts, PAGE_CHARACTERS, ({ savedAs }) => savedAs.length + 50)) {
      this.context.peer.post('file-done', {
        transferIds: page.map(({ file }) => file.transferId),
        renamed: page
          .filter(({ file, savedAs }) => savedAs !== file.names.join('/'))
          .map(({ file: { transferId }, savedAs }) => ({ transferId, savedAs })),
      });
    }
    for (const { file } of verdicts) this.unconfirmed.push(file.id);
  }
}
