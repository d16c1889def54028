import type { FileErrorCode } from '../errors';
import { MAX_PATH_LENGTH, safeRelativePath } from '../fileNames';
import { currentStamp, sourcePath, stampAsPicked } from '../fileSource';
import type { FileSource, FileStamp } from '../ports';
import { CHUNK_BYTES, type Message, type Payload } from '../wire/messages';
import { checksumOfChunks, chunkCount, readChecksums } from './chunks';
import { ChunkSender, type Run } from './chunkSender';
import { groupBy, lookUp, MAX_WAITING_FILES, tellFailure } from './actions';
import type { TransferActions, TransferContext } from './actions';
import { SpeedMeter } from './speedMeter';

// JSON may take six bytes for a character, and a page must fit one frame.
const CHARACTERS_PER_PAGE = 100_000;
const CHARACTERS_PER_FILE = 100;

interface Outgoing {
  readonly id: string;
  readonly transferId: number;
  readonly source: FileSource;
  readonly purpose: string | null;
  stamp: FileStamp;
  offerId: number;
  /** What the receiver says it holds from an earlier attempt. */
  stored?: Payload<'file-stored'>;
  run?: Run;
  /** Known once the last chunk has gone. */
  checksum?: string;
  isCancelledHere?: boolean;
}

/** The files that go to one peer, from the offer to the receiver's verdict. */
export class Sender implements TransferActions {
  private readonly files = new Map<number, Outgoing>();
  private readonly byId = new Map<string, Outgoing>();
  private readonly open = new Set<Outgoing>();
  private readonly offers = new Map<number, Outgoing[]>();
  private readonly chunkSender: ChunkSender;
  private readonly meter: SpeedMeter;
  private fileCount = 0;
  private offerCount = 0;

  constructor(private readonly context: TransferContext) {
    const { peer, clock } = context;
    peer.lost.subscribe(() => this.fail([...this.open], 'link-lost'));
    peer.ended.subscribe(() => this.fail([...this.open], 'peer-left'));
    peer.messages.subscribe((message) => this.receive(message));
    this.meter = new SpeedMeter(clock);
    this.chunkSender = new ChunkSender({
      ...context,
      fail: (runs, cause) => {
        const ids = runs.filter((run) => !run.isOver).map((run) => run.transferId);
        this.fail(lookUp(this.files, ids), cause);
      },
    });
  }

  send(sources: readonly FileSource[], purpose: string | null): string[] {
    const { peer, list } = this.context;
    const files = sources.map((source) => {
      const id = list.add({
        peerId: peer.id,
        peerName: peer.name,
        direction: 'outgoing',
        purpose,
        fileName: sourcePath(source),
        bytes: source.size,
      });
      const file: Outgoing = {
        id,
        transferId: this.fileCount++,
        source,
        purpose,
        stamp: stampAsPicked(source),
        offerId: 0,
      };
      this.files.set(file.transferId, file);
      this.byId.set(id, file);
      this.open.add(file);
      return file;
    });
    list.announce();
    // A moment later, so that the caller has the ids before any of them can settle.
    void Promise.resolve().then(() => this.offer(files, purpose));
    return files.map(({ id }) => id);
  }

  cancel(ids: readonly string[]): void {
    const files = lookUp(this.byId, ids).filter((file) => this.open.has(file));
    for (const file of files) file.isCancelledHere = true;
    this.fail(files, 'cancelled');
  }

  canRetry(id: string): boolean {
    return !this.context.peer.hasEnded && this.context.list.get(id)?.state === 'failed';
  }

  retry(ids: readonly string[]): void {
    void this.offerAgain(lookUp(this.byId, ids));
  }

  forget(id: string): void {
    this.files.delete(this.byId.get(id)?.transferId ?? -1);
    this.byId.delete(id);
  }

  private async offerAgain(candidates: Outgoing[]): Promise<void> {
    const files = candidates.filter(({ id }) => this.canRetry(id));
    for (const file of files) {
      file.isCancelledHere = false;
      this.open.add(file);
      this.context.list.update(file.id, { state: 'offered', error: null });
    }
    for (const file of files) {
      const stamp = await currentStamp(file.source).catch(() => null);
      if (stamp) file.stamp = stamp;
      else this.fail([file], 'source-gone');
      if (stamp) this.context.list.update(file.id, { bytes: stamp.size });
    }
    for (const [purpose, group] of groupBy(files, (file) => file.purpose)) {
      this.offer(group, purpose);
    }
  }

  private offer(candidates: Outgoing[], purpose: string | null): void {
    const { peer } = this.context;
    const tooLong = candidates.filter(({ source }) => sourcePath(source).length > MAX_PATH_LENGTH);
    const unsized = candidates.filter(
      ({ stamp }) => !Number.isSafeInteger(stamp.size) || stamp.size < 0,
    );
    this.fail(tooLong, 'bad-name');
    this.fail(unsized, 'source-gone');
    if (this.open.size > MAX_WAITING_FILES) this.fail(candidates, 'too-many');
    const files = candidates.filter((file) => this.open.has(file));
    if (files.length === 0) return;
    const offerId = ++this.offerCount;
    this.offers.set(offerId, files);
    let page: Payload<'file-meta'>['files'] = [];
    let characters = 0;
    for (const file of files) {
      const { transferId, source, stamp } = file;
      file.offerId = offerId;
      page.push({
        transferId,
        path: sourcePath(source),
        bytes: stamp.size,
        modifiedAt: stamp.modifiedAt,
      });
      characters += sourcePath(source).length + CHARACTERS_PER_FILE;
      const more = file !== files.at(-1);
      if (more && characters < CHARACTERS_PER_PAGE) continue;
      peer.post('file-meta', { offerId, purpose, more, files: page });
      page = [];
      characters = 0;
    }
    peer.awaitReturn();
  }

  private receive({ event, payload }: Message): void {
    if (event === 'chunk-ack') this.chunkSender.confirm(payload.serial);
    else if (event === 'file-accept') this.onAccept(payload.offerId);
    else if (event === 'file-done') payload.files.forEach((verdict) => this.onDone(verdict));
    else if (event === 'file-retry') this.onRetry(payload.transferIds);
    else if (event === 'file-stored') {
      const file = this.files.get(payload.transferId);
      if (file?.offerId === payload.offerId) file.stored = payload;
    } else if (event === 'file-failed' && payload.by === 'receiver') {
      const files = lookUp(this.files, payload.transferIds);
      const current = files.filter(({ offerId }) => offerId === payload.offerId);
      for (const file of current) this.close(file, payload.cause);
    }
  }

  private onAccept(offerId: number): void {
    const files = this.offers.get(offerId) ?? [];
    this.offers.delete(offerId);
    const accepted = files.filter((file) => file.offerId === offerId && this.open.has(file));
    for (const { id } of accepted) this.context.list.update(id, { state: 'queued', sent: 0 });
    for (const file of accepted) if (this.open.has(file)) void this.begin(file);
  }

  private async begin(file: Outgoing): Promise<void> {
    const { peer, list, cipher } = this.context;
    const { transferId, source, stamp, stored } = file;
    const run: Run = {
      transferId,
      source,
      stamp,
      atStart: stamp.size > CHUNK_BYTES ? currentStamp(source).catch(() => null) : null,
      checksums: [],
      confirmed: 0,
      nextIndex: 0,
      isOver: false,
      onSent: (checksum) => (file.checksum = checksum),
      onProgress: (moved) => list.progress(file.id, run.confirmed, moved, this.meter),
    };
    file.run = run;
    if (stored) {
      await run.atStart;
      // The receiver's part is carried on only if it is this very file's start.
      const count = Math.min(Math.floor(stored.sent / CHUNK_BYTES), chunkCount(stamp.size) - 1);
      const read = (offset: number, length: number) => source.read(offset, length);
      const checksums = await readChecksums(cipher, count, read, () => !run.isOver).catch(() => []);
      const isSame = (await checksumOfChunks(cipher, checksums)) === stored.checksum;
      if (run.isOver) return;
      if (isSame) run.checksums = checksums;
      run.nextIndex = run.checksums.length;
      run.confirmed = run.nextIndex * CHUNK_BYTES;
      list.update(file.id, { sent: run.confirmed });
      peer.post('resume', { transferId, sent: run.confirmed });
    }
    this.chunkSender.add(run);
  }

  /** Also for a file that failed here meanwhile: it has arrived all the same. */
  private onDone({ transferId, savedAs }: Payload<'file-done'>['files'][number]): void {
    const file = this.files.get(transferId);
    if (!file?.checksum) return;
    this.release(file);
    this.forget(file.id);
    this.context.list.update(file.id, {
      state: 'done',
      error: null,
      sent: file.stamp.size,
      checksum: file.checksum,
      fileName: safeRelativePath(savedAs)?.join('/') ?? sourcePath(file.source),
    });
  }

  private onRetry(transferIds: number[]): void {
    const known = lookUp(this.files, transferIds);
    const withdrawn = known.filter((file) => file.isCancelledHere);
    const forgotten = transferIds
      .filter((transferId) => !this.files.has(transferId))
      .map((transferId) => ({ transferId, offerId: 0 }));
    tellFailure(this.context.peer, 'sender', [...withdrawn, ...forgotten], 'cancelled');
    void this.offerAgain(known.filter((file) => !file.isCancelledHere));
  }

  private fail(files: Outgoing[], cause: FileErrorCode): void {
    const open = files.filter((file) => this.open.has(file));
    tellFailure(this.context.peer, 'sender', open, cause);
    for (const file of open) this.close(file, cause);
  }

  private close(file: Outgoing, error: FileErrorCode): void {
    if (!this.open.has(file)) return;
    this.release(file);
    this.context.list.update(file.id, { state: 'failed', error, bytesPerSecond: 0 });
  }

  private release(file: Outgoing): void {
    this.open.delete(file);
    if (file.run) file.run.isOver = true;
    file.run = file.stored = undefined;
    file.offerId = 0;
  }
}
