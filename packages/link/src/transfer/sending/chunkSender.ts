import type { FileErrorCode } from '../../errors';
import { currentStamp } from '../../fileSource';
import type { Cipher, Clock, FileSource, FileStamp, Unsubscribe } from '../../ports';
import type { PairedPeer } from '../../session/pairedPeer';
import { CHUNK_BYTES, MAX_SLICES_PER_MESSAGE, type SliceHead } from '../../wire/messages';
import { checksumOfChunks, chunkCount, chunkLength } from '../chunks';
import { FlowWindow, SLICE_OVERHEAD_BYTES } from '../flowWindow';

const ACK_TIMEOUT_MS = 15_000;
const READ_AHEAD_CHUNKS = 32;
const READ_AHEAD_BYTES = 3 * CHUNK_BYTES;
const CHUNKS_BETWEEN_STATS = 16;

/** One attempt at sending one accepted file. */
export interface Run {
  readonly transferId: number;
  readonly source: FileSource;
  readonly stamp: FileStamp;
  /**
   * How a file of several chunks stood before any was read. A picker's idea of the modified time
   * may differ from the file's own, so the offered one cannot serve to detect a change.
   */
  readonly atStart: Promise<FileStamp | null> | null;
  /** Of the chunks sent so far. */
  checksums: string[];
  /** How many bytes the receiver has confirmed. */
  confirmed: number;
  nextIndex: number;
  isOver: boolean;
  onRead(fileChecksum: string): void;
  onProgress(moved: number): void;
}

interface Loading {
  run: Run;
  index: number;
  chunk: Promise<{ bytes: Uint8Array; checksum: string } | FileErrorCode>;
}

interface BatchedSlice {
  run: Run;
  head: SliceHead;
  bytes: Uint8Array;
}

interface Slice {
  run: Run;
  serial: number;
  end: number;
  length: number;
  sentAt: number;
  /** The number of its message on the connection. */
  message: number;
}

interface ChunkSenderContext {
  peer: PairedPeer;
  cipher: Cipher;
  clock: Clock;
  fail(runs: Run[], cause: FileErrorCode): void;
}

/** Keeps one window of slices in flight to a peer, across files. */
export class ChunkSender {
  private window = new FlowWindow();
  private waiting: Run[] = [];
  private waitingFrom = 0;
  private ahead: Loading[] = [];
  private aheadBytes = 0;
  private batch: BatchedSlice[] = [];
  private batchBytes = 0;
  private inFlight: Slice[] = [];
  private inFlightBytes = 0;
  private serial = 0;
  private isRunning = false;
  private wake = (): void => {};
  private answeredAt = 0;
  private hasResent = false;
  private cancelWatch: Unsubscribe | null = null;

  constructor(private readonly context: ChunkSenderContext) {
    const { peer, clock } = context;
    peer.reattached.subscribe(() => this.rewind());
    peer.status.subscribe(() => {
      this.answeredAt = clock.now();
      if (!peer.isAwaited) this.rewind();
      this.wake();
    });
  }

  add(run: Run): void {
    this.waiting.push(run);
    this.start();
  }

  confirm(serial: number): void {
    const now = this.context.clock.now();
    this.answeredAt = now;
    this.hasResent = false;
    while (this.inFlight[0] && this.inFlight[0].serial <= serial) {
      const { run, end, length, sentAt } = this.inFlight[0];
      this.inFlight.shift();
      this.inFlightBytes -= length + SLICE_OVERHEAD_BYTES;
      this.window.confirm(length + SLICE_OVERHEAD_BYTES, now - sentAt);
      run.confirmed = end;
      if (!run.isOver) run.onProgress(length);
    }
    if (this.inFlight.length === 0) this.stopWatching();
    this.wake();
  }

  private start(): void {
    if (this.isRunning) return;
    this.isRunning = true;
    void this.run();
  }

  private async run(): Promise<void> {
    for (let loading = this.readAhead(); loading; loading = this.readAhead()) {
      await this.sendChunk(loading);
      if (this.ahead[0] !== loading) continue;
      this.ahead.shift();
      this.aheadBytes -= chunkLength(loading.run.stamp.size, loading.index);
    }
    this.flush();
    this.isRunning = false;
  }

  /** Reads and hashes the next few chunks while earlier ones are sent. Returns the first. */
  private readAhead(): Loading | undefined {
    while (this.ahead.length < READ_AHEAD_CHUNKS && this.aheadBytes < READ_AHEAD_BYTES) {
      const run = this.waiting[this.waitingFrom];
      if (!run) {
        this.waiting = [];
        this.waitingFrom = 0;
        break;
      }
      if (run.isOver || run.nextIndex >= chunkCount(run.stamp.size)) {
        this.waitingFrom++;
        continue;
      }
      const index = run.nextIndex++;
      this.aheadBytes += chunkLength(run.stamp.size, index);
      this.ahead.push({ run, index, chunk: this.load(run, index).catch(() => 'source-gone') });
    }
    return this.ahead[0];
  }

  private async load({ source, stamp, atStart }: Run, index: number): Loading['chunk'] {
    const length = chunkLength(stamp.size, index);
    const before = atStart && (await atStart);
    const bytes = await source.read(index * CHUNK_BYTES, length).catch(() => null);
    const isWhole = bytes?.length === length;
    const isLast = index === chunkCount(stamp.size) - 1;
    if (!isWhole || isLast || (index + 1) % CHUNKS_BETWEEN_STATS === 0) {
      const now = await currentStamp(source);
      if (!now) return 'source-gone';
      const wasRewritten = before !== null && now.modifiedAt !== before.modifiedAt;
      if (now.size !== stamp.size || wasRewritten) return 'source-changed';
    }
    if (!bytes) return 'source-gone';
    if (!isWhole) return 'source-changed';
    return { bytes, checksum: await this.context.cipher.sha256(bytes) };
  }

  private async sendChunk(loading: Loading): Promise<void> {
    const { cipher } = this.context;
    const { run, index } = loading;
    const isDropped = (): boolean => run.isOver || this.ahead[0] !== loading;
    const chunk = await loading.chunk;
    if (isDropped()) return;
    if (typeof chunk === 'string') return this.context.fail([run], chunk);
    const { bytes, checksum } = chunk;
    run.checksums[index] = checksum;
    const isLast = index === chunkCount(run.stamp.size) - 1;
    const fileChecksum = isLast ? await checksumOfChunks(cipher, run.checksums) : undefined;
    let at = 0;
    do {
      while (!isDropped() && !this.hasRoom()) {
        this.flush();
        await new Promise<void>((go) => (this.wake = go));
      }
      if (isDropped()) return;
      const slice = bytes.subarray(at, at + this.window.sliceBytes);
      const head: SliceHead = { transferId: run.transferId, index, at, serial: this.serial++ };
      at += slice.length;
      if (at === bytes.length) Object.assign(head, { checksum, fileChecksum });
      this.addToBatch({ run, head, bytes: slice });
    } while (at < bytes.length);
    if (fileChecksum) run.onRead(fileChecksum);
  }

  private hasRoom(): boolean {
    const { peer } = this.context;
    this.window.setLive(peer.liveHolds > 0);
    return peer.state === 'connected' && this.inFlightBytes < this.window.bytes;
  }

  /** Sealing and framing cost more than a small file's bytes, so those share a message. */
  private addToBatch(slice: BatchedSlice): void {
    const limit = this.window.sliceBytes;
    if (this.batchBytes + slice.bytes.length > limit) this.flush();
    this.batch.push(slice);
    this.batchBytes += slice.bytes.length;
    this.inFlightBytes += slice.bytes.length + SLICE_OVERHEAD_BYTES;
    const isFull =
      this.batch.length >= MAX_SLICES_PER_MESSAGE || this.batchBytes + slice.bytes.length > limit;
    if (isFull || slice.run.stamp.size > slice.bytes.length) this.flush();
  }

  private flush(): void {
    const { peer, clock } = this.context;
    const slices = this.batch.splice(0);
    const last = slices.at(-1);
    if (!last) return;
    this.batchBytes = 0;
    const before = slices
      .slice(0, -1)
      .map(({ head, bytes }) => ({ ...head, length: bytes.length }));
    const pieces = slices.map(({ bytes }) => bytes);
    peer.post('chunk', before.length > 0 ? { ...last.head, before } : last.head, pieces);
    const sentAt = clock.now();
    if (this.inFlight.length === 0) this.answeredAt = sentAt;
    for (const {
      run,
      head,
      bytes: { length },
    } of slices) {
      const end = head.index * CHUNK_BYTES + head.at + length;
      this.inFlight.push({
        run,
        serial: head.serial,
        end,
        length,
        sentAt,
        message: peer.sentCount,
      });
    }
    this.cancelWatch ??= this.watch();
  }

  /** A peer that is connected but confirms nothing gets its chunks once more, and no more. */
  private watch(): Unsubscribe {
    const { peer, clock } = this.context;
    return clock.after(ACK_TIMEOUT_MS / 3, () => {
      this.cancelWatch = this.watch();
      // On a slow link, the oldest slice may still be on its way.
      if ((this.inFlight[0]?.message ?? 0) > peer.heardByPeer) this.answeredAt = clock.now();
      if (peer.state !== 'connected' || clock.now() - this.answeredAt < ACK_TIMEOUT_MS) return;
      const stalled = new Set(this.inFlight.map(({ run }) => run));
      if (this.hasResent) this.context.fail([...stalled], 'no-answer');
      this.hasResent = !this.hasResent;
      this.rewind();
    });
  }

  private stopWatching(): void {
    this.cancelWatch?.();
    this.cancelWatch = null;
  }

  /** Takes every unconfirmed file back to its last stored chunk, and tells the receiver so. */
  private rewind(): void {
    const started = new Set([...this.inFlight, ...this.batch, ...this.ahead].map(({ run }) => run));
    for (const run of started) {
      if (run.isOver) continue;
      run.nextIndex = Math.floor(run.confirmed / CHUNK_BYTES);
      this.context.peer.post('resume', {
        transferId: run.transferId,
        sent: run.nextIndex * CHUNK_BYTES,
      });
    }
    this.waiting = [...started, ...this.waiting.slice(this.waitingFrom)];
    this.waitingFrom = this.aheadBytes = this.batchBytes = this.inFlightBytes = 0;
    this.batch = [];
    this.ahead = [];
    this.inFlight = [];
    this.window = new FlowWindow();
    this.stopWatching();
    this.wake();
    this.start();
  }
}
