import type { FileErrorCode } from '../../errors';
import { MAX_PATH_LENGTH } from '../../fileNames';
import { currentStamp } from '../../fileSource';
import type { FileSource } from '../../ports';
import { CHUNK_BYTES, type FileMeta, type Message, type Payload } from '../../wire/messages';
import { groupBy, inPagesOf, isChoice, lookUp, tellFailure } from '../actions';
import { MAX_WAITING_FILES, PAGE_CHARACTERS, type TransferActions } from '../actions';
import { chunkCount } from '../chunks';
import { answerQuery, metaOf, type Outgoing } from './outgoing';
import { OutgoingFiles, type SenderContext } from './outgoingFiles';

const CHARACTERS_PER_FILE = 100;
const MAX_UNCONFIRMED_BYTES = 128 * CHUNK_BYTES;

const hasSize = ({ bytes }: { bytes: number }): boolean =>
  Number.isSafeInteger(bytes) && bytes >= 0;

/** What is said to one peer about the files that go to it, from the offer to the verdict. */
export class Sender implements TransferActions {
  private readonly files: OutgoingFiles;
  private readonly unanswered = new Map<number, Outgoing[]>();
  private answering: Promise<unknown> = Promise.resolve();
  private offerCount = 0;
  private openQueries = 0;
  private restarts = 0;

  constructor(private readonly context: SenderContext) {
    const { peer } = context;
    this.files = new OutgoingFiles(context);
    peer.lost.subscribe(() => this.files.fail([...this.files.open], 'link-lost'));
    peer.ended.subscribe(() => this.files.fail([...this.files.open], 'peer-left'));
    peer.reattached.subscribe(() => this.resume(this.failedBy((cause) => cause === 'link-lost')));
    peer.restarted.subscribe(() => {
      this.restarts++;
      this.unanswered.clear();
      this.listAll([...this.files.open]);
    });
    peer.messages.subscribe((message) => this.receive(message));
    void this.files
      .restore()
      .then(() => this.listAll([...this.files.open].filter(({ isRestored }) => isRestored)));
  }

  send(sources: readonly FileSource[], purpose: string | null): string[] {
    const { list, peer } = this.context;
    const batch = list.newId();
    // A row that cannot be retried gives way to a new one for the same file.
    const replaced = purpose === null ? this.files.failedCopiesOf(sources) : [];
    for (const { id } of replaced) list.update(id, { canRetry: false });
    const files = sources.map((source) => this.files.add(source, purpose, batch));
    list.announce();
    // A moment later, so that the caller has the ids before any of them can settle.
    void Promise.resolve().then(() => this.offer(files, false));
    peer.awaitReturn();
    return files.map(({ id }) => id);
  }

  cancel(ids: readonly string[]): void {
    const files = lookUp(this.files.byId, ids).filter((file) => this.files.open.has(file));
    for (const file of files) file.isCancelledHere = true;
    this.files.fail(files, 'cancelled');
  }

  retry(ids: readonly string[]): void {
    void this.offerAsTheyAreNow(lookUp(this.files.byId, ids), false);
    this.context.peer.awaitReturn();
  }

  forget(id: string): void {
    const file = this.files.byId.get(id);
    if (file) this.files.forget(file);
  }

  private causeOf({ id }: Outgoing): FileErrorCode | undefined {
    return this.context.list.get(id)?.error ?? undefined;
  }

  private failedBy(isWanted: (cause: FileErrorCode) => boolean): Outgoing[] {
    return [...this.files.byId.values()].filter((file) => {
      const cause = !this.files.open.has(file) && this.causeOf(file);
      return cause && isWanted(cause);
    });
  }

  /** Begins every session, since one of the two ends may know nothing of the one before. */
  private listAll(open: Outgoing[]): void {
    this.resume([...open, ...this.failedBy((cause) => cause === 'link-lost')]);
    const failed = this.failedBy((cause) => !isChoice(cause) && cause !== 'bad-name');
    for (const [purpose, files] of groupBy(failed, (file) => file.purpose)) {
      const metas = files.map((file) => ({ ...metaOf(file), failure: this.causeOf(file) }));
      this.postOffer(metas.filter(hasSize), purpose, true);
    }
    this.context.peer.post('file-list-end', {});
  }

  private reopen(files: readonly Outgoing[]): void {
    for (const file of files) {
      this.files.release(file);
      this.files.open.add(file);
      file.isCancelledHere = false;
      this.context.list.reopen(file.id, { state: 'offered' });
    }
  }

  private resume(files: Outgoing[]): void {
    this.reopen(files);
    for (const batch of groupBy(files, (file) => file.batch).values()) this.offer(batch, true);
  }

  private async offerAsTheyAreNow(files: Outgoing[], isAutomatic: boolean): Promise<void> {
    this.reopen(files);
    for (const file of files) {
      const stamp = await currentStamp(file.source).catch(() => null);
      if (file.offerId !== 0) continue;
      if (stamp) file.stamp = stamp;
      else this.files.fail([file], 'source-gone');
      if (stamp) this.context.list.update(file.id, { bytes: stamp.size });
    }
    for (const group of groupBy(files, (file) => file.purpose).values())
      this.offer(group, isAutomatic);
  }

  private offer(candidates: Outgoing[], isAutomatic: boolean): void {
    const { files } = this;
    const waiting = (): Outgoing[] =>
      candidates.filter((file) => files.open.has(file) && file.offerId === 0);
    files.fail(
      waiting().filter(({ path }) => path.length > MAX_PATH_LENGTH),
      'bad-name',
    );
    files.fail(
      waiting().filter(({ stamp }) => !hasSize({ bytes: stamp.size })),
      'source-gone',
    );
    const excess = files.open.size - MAX_WAITING_FILES;
    if (excess > 0) files.fail(waiting().slice(-excess), 'too-many');
    const offered = waiting();
    if (!offered[0]) return;
    const offerId = this.postOffer(offered.map(metaOf), offered[0].purpose, isAutomatic);
    this.unanswered.set(offerId, offered);
    for (const file of offered) {
      file.offerId = offerId;
      files.record(file);
    }
  }

  private postOffer(metas: FileMeta[], purpose: string | null, isAutomatic: boolean): number {
    const offerId = ++this.offerCount;
    const pages = inPagesOf(
      metas,
      PAGE_CHARACTERS,
      ({ path }) => path.length + CHARACTERS_PER_FILE,
    );
    for (const files of pages) {
      const more = files !== pages.at(-1);
      this.context.peer.post('file-meta', { offerId, purpose, isAutomatic, more, files });
    }
    return offerId;
  }

  private receive({ event, payload }: Message): void {
    if (event === 'chunk-ack') this.files.chunkSender.confirm(payload.serial);
    else if (event === 'file-query') this.onQuery(payload);
    else if (event === 'file-stored') this.onStored(payload);
    else if (event === 'file-accept') this.onAccept(payload.offerId);
    else if (event === 'file-done') this.onDone(payload);
    else if (event === 'file-retry') this.onRetry(payload.transferIds);
    else if (event === 'file-failed' && payload.by === 'receiver') this.onFailure(payload);
  }

  /** The receiver is told of those that are no longer known here. */
  private known(transferIds: readonly number[]): Outgoing[] {
    const { byNumber } = this.files;
    for (const id of transferIds) if (!byNumber.has(id)) this.files.tellForgotten(id);
    return lookUp(byNumber, transferIds);
  }

  private onQuery(query: Payload<'file-query'>): void {
    const { cipher, peer } = this.context;
    const { restarts } = this;
    // An honest receiver has one query open for each offer, and takes the answers.
    if (++this.openQueries > this.offerCount || peer.unconfirmed.get() > MAX_UNCONFIRMED_BYTES)
      return void peer.dismiss('protocol');
    const asked = this.known(query.starts.map(([transferId]) => transferId));
    const unsent = asked.filter(({ offerId }) => this.unanswered.has(offerId));
    const runs = new Map(unsent.map((file) => [file.transferId, this.files.runOf(file)]));
    for (const { id } of unsent) this.context.list.update(id, { state: 'queued' });
    this.answering = this.answering.then(async () => {
      const answer = await answerQuery(cipher, query, (transferId) => runs.get(transferId));
      this.openQueries--;
      if (restarts === this.restarts) peer.post('file-checksums', {}, [answer]);
    });
  }

  private onStored({ offerId, transferId, sent }: Payload<'file-stored'>): void {
    const file = this.files.byNumber.get(transferId);
    if (!file?.run || file.offerId !== offerId || !this.unanswered.has(offerId)) return;
    const { run } = file;
    const most = Math.min(run.checksums.length, chunkCount(run.stamp.size) - 1);
    run.nextIndex = Math.min(Math.floor(sent / CHUNK_BYTES), most);
    run.confirmed = run.nextIndex * CHUNK_BYTES;
  }

  private onAccept(offerId: number): void {
    const offered = this.unanswered.get(offerId) ?? [];
    this.unanswered.delete(offerId);
    for (const file of offered) {
      if (file.offerId !== offerId) continue;
      const run = this.files.runOf(file);
      this.context.list.update(file.id, { state: 'queued', sent: run.confirmed });
      this.files.chunkSender.add(run);
    }
  }

  private onDone({ transferIds, renamed }: Payload<'file-done'>): void {
    const names = new Map(renamed.map(({ transferId, savedAs }) => [transferId, savedAs]));
    for (const file of lookUp(this.files.byNumber, transferIds)) {
      this.files.complete(file, names.get(file.transferId));
    }
    if (this.files.open.size === 0) this.unanswered.clear();
  }

  private onRetry(transferIds: number[]): void {
    const failed = this.known(transferIds).filter((file) => !this.files.open.has(file));
    const withdrawn = failed.filter((file) => file.isCancelledHere);
    tellFailure(this.context.peer, 'sender', withdrawn, 'cancelled');
    void this.offerAsTheyAreNow(
      failed.filter((file) => !file.isCancelledHere),
      true,
    );
  }

  private onFailure({ offerId, transferIds, cause }: Payload<'file-failed'>): void {
    const files = lookUp(this.files.byNumber, transferIds).filter(
      (file) => file.offerId === offerId && this.files.open.has(file),
    );
    // That this has arrived shows that the link is back.
    if (cause === 'link-lost') this.resume(files);
    else for (const file of files) this.files.close(file, cause);
  }
}
