import type { FileErrorCode } from '../../errors';
import { safeRelativePath, shownPath } from '../../fileNames';
import { currentStamp, sourcePath, stampAsPicked } from '../../fileSource';
import type { FileSource } from '../../ports';
import { CHUNK_BYTES } from '../../wire/messages';
import { groupBy, idPages, isChoice, lookUp, tellFailure } from '../actions';
import type { TransferContext } from '../actions';
import { SpeedMeter } from '../speedMeter';
import type { Journal, JournalFile } from '../types';
import { ChunkSender, type Run } from './chunkSender';
import type { Outgoing } from './outgoing';

export interface SenderContext extends TransferContext {
  sources?: Pick<Journal, 'referenceTo' | 'reopen'>;
}

/** The unfinished files that go to one peer, with their rows and journal entries. */
export class OutgoingFiles {
  readonly byNumber = new Map<number, Outgoing>();
  readonly byId = new Map<string, Outgoing>();
  /** Those that have not failed. */
  readonly open = new Set<Outgoing>();
  readonly chunkSender: ChunkSender;
  private readonly meter: SpeedMeter;
  private readonly forgotten: { transferId: number }[] = [];
  private count = 0;

  constructor(private readonly context: SenderContext) {
    this.meter = new SpeedMeter(context.clock);
    this.chunkSender = new ChunkSender({
      ...context,
      fail: (runs, cause) => {
        const ids = runs.filter((run) => !run.isOver).map((run) => run.transferId);
        this.fail(lookUp(this.byNumber, ids), cause);
      },
    });
  }

  add(source: FileSource, purpose: string | null, batch: string, storedId?: string): Outgoing {
    const { peer, list } = this.context;
    const path = sourcePath(source);
    const { size: bytes, isFolder = false } = source;
    const fileName = shownPath(path, safeRelativePath(path));
    const row = { direction: 'outgoing', purpose, fileName, bytes, isFolder, source } as const;
    const file: Outgoing = {
      id: list.add(peer.status.get(), row, storedId),
      transferId: this.count++,
      batch,
      path,
      source,
      purpose,
      isRestored: storedId !== undefined,
      stamp: stampAsPicked(source),
      offerId: 0,
    };
    this.byNumber.set(file.transferId, file);
    this.byId.set(file.id, file);
    this.open.add(file);
    return file;
  }

  /** Takes up the last launch's files, and fails those that can no longer be read. */
  async restore(): Promise<void> {
    const stored = this.context.journal.files();
    const files = stored.map((each) =>
      this.add(this.reopen(each), null, each.batch ?? '', each.id),
    );
    const gone: Outgoing[] = [];
    for (const file of files) {
      if (!(await currentStamp(file.source).catch(() => null))) gone.push(file);
    }
    for (const file of gone) this.close(file, 'pick-again');
    if (files.length > 0) this.context.list.announce();
  }

  record({ id, batch, path, stamp, source, purpose }: Outgoing): void {
    const { journal, sources } = this.context;
    if (purpose !== null || !sources) return;
    const { modifiedAt, isFolder } = source;
    const reference = sources.referenceTo(source);
    journal.keep({ id, batch, path, bytes: stamp.size, modifiedAt, isFolder, reference });
  }

  /** Those that a new pick of these sources replaces. */
  failedCopiesOf(sources: readonly FileSource[]): Outgoing[] {
    if (this.byId.size === this.open.size) return [];
    const keyOf = (source: FileSource): string =>
      `${source.size}/${source.modifiedAt}/${sourcePath(source)}`;
    const failed = [...this.byId.values()].filter(
      (file) => !this.open.has(file) && file.purpose === null,
    );
    const byKey = groupBy(failed, ({ source }) => keyOf(source));
    return sources.flatMap((source) => byKey.get(keyOf(source))?.shift() ?? []);
  }

  runOf(file: Outgoing): Run {
    if (file.run) return file.run;
    const { transferId, source, stamp } = file;
    const run: Run = {
      transferId,
      source,
      stamp,
      atStart: stamp.size > CHUNK_BYTES ? currentStamp(source).catch(() => null) : null,
      checksums: [],
      confirmed: 0,
      nextIndex: 0,
      isOver: false,
      onRead: (checksum) => (file.checksum = checksum),
      onProgress: (moved) => this.context.list.progress(file.id, run.confirmed, moved, this.meter),
    };
    return (file.run = run);
  }

  /** Also for a file that failed here meanwhile: it has arrived all the same. */
  complete(file: Outgoing, savedAs?: string): void {
    const { id, checksum = null, stamp, source } = file;
    if (!checksum && !source.isFolder) return;
    this.release(file);
    this.remove(file);
    const fileName = savedAs && safeRelativePath(savedAs)?.join('/');
    const outcome = { error: null, canRetry: false, sent: stamp.size, checksum };
    this.context.list.update(id, { state: 'done', ...outcome, ...(fileName && { fileName }) });
  }

  /** Ends the files and tells the receiver why. */
  fail(files: readonly Outgoing[], given: FileErrorCode): void {
    const causeOf = ({ isRestored }: Outgoing): FileErrorCode =>
      given === 'source-gone' && isRestored ? 'pick-again' : given;
    const open = files.filter((file) => this.open.has(file));
    for (const [cause, group] of groupBy(open, causeOf)) {
      tellFailure(this.context.peer, 'sender', group, cause);
      for (const file of group) this.close(file, cause);
    }
  }

  close(file: Outgoing, error: FileErrorCode): void {
    if (!this.open.has(file)) return;
    this.release(file);
    if (isChoice(error) || error === 'bad-name') this.context.journal.drop(file.id);
    this.context.list.fail(file.id, error, error !== 'bad-name' && error !== 'pick-again');
  }

  release(file: Outgoing): void {
    this.open.delete(file);
    if (file.run) file.run.isOver = true;
    file.run = undefined;
    file.offerId = 0;
  }

  forget(file: Outgoing): void {
    this.remove(file);
    this.tellForgotten(file.transferId);
  }

  /** So that the receiver offers no Retry that could not work. */
  tellForgotten(transferId: number): void {
    if (this.forgotten.push({ transferId }) > 1) return;
    void Promise.resolve().then(() => {
      for (const transferIds of idPages(this.forgotten.splice(0))) {
        this.context.peer.post('file-forget', { transferIds });
      }
    });
  }

  private remove({ id, transferId }: Outgoing): void {
    this.byNumber.delete(transferId);
    this.byId.delete(id);
    this.context.journal.drop(id);
  }

  private reopen({ path, bytes: size, modifiedAt, isFolder, reference }: JournalFile): FileSource {
    const folders = path.split('/');
    const known = { name: folders.pop() ?? '', folders, size, modifiedAt, isFolder };
    const unreadable = {
      ...known,
      read: () => Promise.reject(new Error('It cannot be opened again')),
      stamp: isFolder ? undefined : () => Promise.resolve(null),
    };
    return (reference && this.context.sources?.reopen(reference, known)) || unreadable;
  }
}
