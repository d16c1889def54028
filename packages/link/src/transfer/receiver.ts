import { utf8ToBytes } from '@noble/hashes/utils.js';
import { safeFileName, safeRelativePath } from '../fileNames';
import { CHUNK_BYTES, type Message, type Payload, type SliceHead } from '../wire/messages';
import { IncomingFiles, type Incoming, type Proposal } from './incomingFiles';
import type { InboxManager } from './inboxManager';
import { inPages, lookUp, MAX_WAITING_FILES } from './actions';
import type { TransferActions, TransferContext } from './actions';
import type { Offer } from './types';

// Failed files stay listed too, so there must be an end to those.
const MAX_UNFINISHED_FILES = 3 * MAX_WAITING_FILES;
const MAX_UNANSWERED_OFFERS = 100;

type FileMeta = Payload<'file-meta'>;

export interface ReceiverContext extends TransferContext {
  inboxManagerFor(purpose: string | null): InboxManager | undefined;
  /** `ask` leaves it to the user. */
  judge(offer: Offer): 'accept' | 'decline' | 'ask';
  onOffersChange(): void;
}

/** The files that come from one peer: what it offers, and what the user says to that. */
export class Receiver implements TransferActions {
  /** By the offer's id, those that wait for the user. */
  readonly asking = new Map<string, { offer: Offer; proposal: Proposal }>();
  acceptsAll = false;
  private readonly files = new Map<number, Incoming>();
  private readonly byId = new Map<string, Incoming>();
  private readonly incomingFiles: IncomingFiles;
  private pages: FileMeta['files'] = [];
  private offerCount = 0;
  private fileCount = 0;

  constructor(private readonly context: ReceiverContext) {
    const { peer } = context;
    this.incomingFiles = new IncomingFiles(context, () => this.trimOffers());
    peer.lost.subscribe(() => this.incomingFiles.fail([...this.incomingFiles.open], 'link-lost'));
    peer.ended.subscribe(() => this.incomingFiles.fail([...this.incomingFiles.open], 'peer-left'));
    peer.messages.subscribe((message) => this.receive(message));
  }

  answer(offerId: string, isAccepted: boolean): void {
    const proposal = this.asking.get(offerId)?.proposal;
    if (!proposal) return;
    this.asking.delete(offerId);
    this.context.onOffersChange();
    if (isAccepted) void this.incomingFiles.accept(proposal);
    else this.incomingFiles.fail(this.incomingFiles.stillIn(proposal), 'declined');
  }

  cancel(ids: readonly string[]): void {
    this.incomingFiles.fail(lookUp(this.byId, ids), 'cancelled');
  }

  canRetry(id: string): boolean {
    const transfer = this.context.list.get(id);
    const isPointless = transfer?.error === 'bad-name' || this.byId.get(id)?.isWithdrawn;
    return !this.context.peer.hasEnded && transfer?.state === 'failed' && !isPointless;
  }

  retry(ids: readonly string[]): void {
    const { peer, list } = this.context;
    const files = lookUp(this.byId, ids).filter(({ id }) => this.canRetry(id));
    if (files.length === 0) return;
    for (const file of files) {
      file.isAgreed = file.isAskedFor = true;
      this.incomingFiles.open.add(file);
      list.update(file.id, { state: 'queued', error: null });
    }
    for (const transferIds of inPages(files)) peer.post('file-retry', { transferIds });
    peer.awaitReturn();
  }

  forget(id: string): void {
    const file = this.byId.get(id);
    if (!file) return;
    this.files.delete(file.transferId);
    this.byId.delete(id);
    if (file.keptPart) void file.keptPart.inboxManager.discard(file.keptPart.key);
  }

  private receive({ event, payload, bytes }: Message): void {
    if (event === 'chunk') this.onChunk(payload, bytes);
    else if (event === 'file-meta') this.onPage(payload);
    else if (event === 'resume') {
      const arrival = this.files.get(payload.transferId)?.arrival;
      if (arrival) this.incomingFiles.assembler.resume(arrival, payload.sent);
    } else if (event === 'file-failed' && payload.by === 'sender') this.onFailure(payload);
  }

  private onChunk(last: Payload<'chunk'>, bytes: Uint8Array): void {
    const take = (head: SliceHead, slice: Uint8Array): void =>
      this.incomingFiles.assembler.take(this.files.get(head.transferId)?.arrival, head, slice);
    let offset = 0;
    for (const head of last.before ?? [])
      take(head, bytes.subarray(offset, (offset += head.length)));
    take(last, bytes.subarray(offset));
    this.incomingFiles.assembler.confirm(last);
  }

  private onFailure({ offerId, transferIds, cause }: Payload<'file-failed'>): void {
    // A refusal to retry names no offer. A report of the attempt before is stale by then.
    const files = lookUp(this.files, transferIds).filter((file) =>
      file.isAskedFor ? offerId === 0 : file.offerId === offerId,
    );
    for (const file of files) file.isWithdrawn = cause === 'cancelled';
    this.incomingFiles.close(files, cause);
  }

  private onPage({ offerId, purpose, more, files }: FileMeta): void {
    const { peer, list } = this.context;
    for (const file of files) this.pages.push(file);
    const unfinished = this.pages.length + this.fileCount - this.incomingFiles.verifiedCount;
    if (unfinished > MAX_UNFINISHED_FILES) return void peer.dismiss('protocol');
    if (more) return;
    const offered = this.pages.splice(0).flatMap((meta) => this.note(meta, offerId, purpose));
    list.announce();
    const unnamed = offered.filter(({ names }) => names.length === 0);
    this.incomingFiles.fail(unnamed, 'bad-name');
    const inboxManager = this.context.inboxManagerFor(purpose);
    if (inboxManager) void this.consider({ offerId, inboxManager, files: offered }, purpose);
    else this.incomingFiles.fail(offered, 'declined');
  }

  /** Records an offered file, new or retried. Returns nothing for one that needs no answer. */
  private note(
    meta: FileMeta['files'][number],
    offerId: number,
    purpose: string | null,
  ): Incoming[] {
    const { peer, list } = this.context;
    const { transferId, path, bytes, modifiedAt } = meta;
    const known = this.files.get(transferId);
    // The verdict on a verified file is on its way, and a repeated entry is the same file.
    if (known && (known.isVerified || known.offerId === offerId)) return [];
    if (known?.arrival) this.incomingFiles.close([known], 'link-lost');
    const names = safeRelativePath(path) ?? [];
    const fileName = names.join('/') || safeFileName(path.slice(0, 255));
    const id =
      known?.id ??
      list.add({
        peerId: peer.id,
        peerName: peer.name,
        direction: 'incoming',
        purpose,
        fileName,
        bytes,
      });
    // Consent covers another attempt at the same file, and nothing else under its number.
    const isSame =
      !!known && list.get(id)?.fileName === fileName && list.get(id)?.purpose === purpose;
    const isAgreed = isSame && known.isAgreed && (!!known.isAskedFor || known.size === bytes);
    const file: Incoming = { id, transferId, offerId, names, size: bytes, modifiedAt, isAgreed };
    if (known) {
      this.incomingFiles.open.delete(known);
      const state = isAgreed ? 'queued' : 'offered';
      list.update(id, { purpose, fileName, bytes, state, error: null });
    }
    if (!known) this.fileCount++;
    this.files.set(transferId, file);
    this.byId.set(id, file);
    this.incomingFiles.open.add(file);
    return [file];
  }

  private async consider(proposal: Proposal, purpose: string | null): Promise<void> {
    const { peer, cipher } = this.context;
    // Only a file of several chunks can be resumed, so only it needs a key that is found again.
    for (const file of proposal.files.filter(({ size }) => size > CHUNK_BYTES)) {
      const identity = utf8ToBytes(`${file.size}/${file.names.join('/')}`);
      file.resumeKey = (await cipher.sha256(identity)).slice(0, 32);
    }
    const offer = this.describe(`${peer.id}-${this.offerCount++}`, purpose, proposal);
    if (offer.transferIds.length === 0) return;
    const isAgreed = this.incomingFiles.stillIn(proposal).every((file) => file.isAgreed);
    const isWaved = isAgreed || (this.acceptsAll && purpose === null);
    const verdict = isWaved ? 'accept' : this.context.judge(offer);
    if (verdict === 'accept') return this.incomingFiles.accept(proposal);
    if (verdict === 'decline')
      return this.incomingFiles.fail(this.incomingFiles.stillIn(proposal), 'declined');
    if (!(await this.incomingFiles.checkRoom(proposal))) return;
    if (this.asking.size >= MAX_UNANSWERED_OFFERS) {
      return this.incomingFiles.fail(this.incomingFiles.stillIn(proposal), 'too-many');
    }
    this.asking.set(offer.id, { offer, proposal });
    this.trimOffers();
    if (this.acceptsAll) this.answer(offer.id, true);
  }

  private describe(id: string, purpose: string | null, proposal: Proposal): Offer {
    const { peer } = this.context;
    const files = this.incomingFiles.stillIn(proposal);
    const bytes = files.reduce((sum, { size }) => sum + size, 0);
    const transferIds = files.map((file) => file.id);
    return { id, peerId: peer.id, peerName: peer.name, purpose, bytes, transferIds };
  }

  /** Takes files that have failed out of the offers on show. */
  private trimOffers(): void {
    if (this.asking.size === 0) return;
    for (const [id, { offer: before, proposal }] of this.asking) {
      const offer = this.describe(id, before.purpose, proposal);
      if (offer.transferIds.length === 0) this.asking.delete(id);
      else this.asking.set(id, { offer, proposal });
    }
    this.context.onOffersChange();
  }
}
