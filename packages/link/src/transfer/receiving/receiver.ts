import type { FileMeta, Message, Payload, SliceHead } from '../../wire/messages';
import { groupBy, idPages, lookUp, MAX_WAITING_FILES } from '../actions';
import type { TransferActions, TransferContext } from '../actions';
import type { InboxManager } from '../inbox/inboxManager';
import type { Offer } from '../types';
import { Acceptance } from './acceptance';
import { IncomingFiles, type Proposal } from './incomingFiles';
import { OfferedFiles } from './offeredFiles';

// Failed files stay listed too, so there must be an end to those.
const MAX_UNFINISHED_FILES = 3 * MAX_WAITING_FILES;
const MAX_UNANSWERED_OFFERS = 100;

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
  private readonly files: IncomingFiles;
  private readonly offered: OfferedFiles;
  private readonly acceptance: Acceptance;
  private pages: FileMeta[] = [];

  constructor(private readonly context: ReceiverContext) {
    const { peer } = context;
    this.files = new IncomingFiles(context, () => this.trimOffers());
    this.offered = new OfferedFiles(context, this.files);
    this.acceptance = new Acceptance(context, this.files);
    peer.lost.subscribe(() => this.files.fail([...this.files.open], 'link-lost'));
    peer.status.subscribe(() => this.trimOffers());
    peer.restarted.subscribe(() => this.onRestart());
    peer.ended.subscribe(() => {
      this.files.fail([...this.files.open], 'peer-left');
      this.acceptance.abandonQueries();
    });
    peer.messages.subscribe((message) => this.receive(message));
  }

  answer(offerId: string, isAccepted: boolean): void {
    const proposal = this.asking.get(offerId)?.proposal;
    if (!proposal) return;
    this.asking.delete(offerId);
    this.context.onOffersChange();
    if (isAccepted) void this.acceptance.accept(proposal);
    else this.files.fail(this.files.stillIn(proposal), 'declined');
  }

  cancel(ids: readonly string[]): void {
    this.files.fail(lookUp(this.offered.byId, ids), 'cancelled');
  }

  retry(ids: readonly string[]): void {
    const { peer, list } = this.context;
    const files = lookUp(this.offered.byId, ids);
    for (const file of files) {
      file.isAskedFor = true;
      file.refusal = undefined;
      this.files.setAgreed(file, true);
      this.files.open.add(file);
      list.reopen(file.id, { state: 'queued' });
    }
    for (const transferIds of idPages(files)) peer.post('file-retry', { transferIds });
    peer.awaitReturn();
  }

  forget(id: string, keepsPart: boolean): void {
    const file = this.offered.byId.get(id);
    if (!file) return;
    this.offered.forget(file);
    if (file.isVerified) this.files.verifiedCount--;
    if (!keepsPart) this.files.discardPart(file);
  }

  private receive({ event, payload, bytes }: Message): void {
    if (event === 'chunk') this.onChunk(payload, bytes);
    else if (event === 'file-meta') this.onPage(payload);
    else if (event === 'file-checksums') this.acceptance.onChecksums(bytes);
    else if (event === 'file-forget') this.onForget(payload.transferIds);
    else if (event === 'file-list-end') this.files.fail(this.offered.dropUnlisted(), 'restarted');
    else if (event === 'resume') {
      const arrival = this.offered.byNumber.get(payload.transferId)?.arrival;
      if (arrival) this.files.assembler.resume(arrival, payload.sent);
    } else if (event === 'file-failed' && payload.by === 'sender') {
      // Where both ends have failed a file, the sender's cause is the one that both show.
      const { transferIds, cause } = payload;
      this.files.close(lookUp(this.offered.byNumber, transferIds), cause, cause !== 'cancelled');
    }
  }

  private onChunk(last: Payload<'chunk'>, bytes: Uint8Array): void {
    const take = (head: SliceHead, slice: Uint8Array): void =>
      this.files.assembler.take(this.offered.byNumber.get(head.transferId)?.arrival, head, slice);
    let offset = 0;
    for (const head of last.before ?? [])
      take(head, bytes.subarray(offset, (offset += head.length)));
    take(last, bytes.subarray(offset));
    this.files.assembler.confirm(last);
  }

  /** Files under way wait for the list with which the sender begins every session. */
  private onRestart(): void {
    const { list } = this.context;
    this.pages = [];
    for (const file of this.offered.unnumberAll()) {
      this.files.interrupt(file);
      this.files.open.add(file);
    }
    for (const id of this.offered.byId.keys()) list.update(id, { canRetry: false });
    this.acceptance.abandonQueries();
    this.trimOffers();
  }

  private onForget(transferIds: number[]): void {
    const files = lookUp(this.offered.byNumber, transferIds).filter((file) => !file.isVerified);
    for (const file of new Set(files)) this.offered.unnumber(file);
    this.files.fail(files, 'withdrawn');
    for (const { id } of files) this.context.list.update(id, { canRetry: false });
  }

  private onPage({ files, more, ...head }: Payload<'file-meta'>): void {
    const { peer, list } = this.context;
    for (const file of files) this.pages.push(file);
    const unfinished = this.pages.length + this.offered.byId.size - this.files.verifiedCount;
    if (unfinished > MAX_UNFINISHED_FILES) return void peer.dismiss('protocol');
    if (more) return;
    const offered = this.pages.splice(0).flatMap((meta) => this.offered.note(meta, head) ?? []);
    list.announce();
    this.trimOffers();
    const refusals = groupBy(offered, (file) => (file.names.length ? file.refusal : 'bad-name'));
    for (const [cause, refused] of refusals) if (cause) this.files.fail(refused, cause);
    const { offerId, purpose } = head;
    const inboxManager = this.context.inboxManagerFor(purpose);
    if (inboxManager) void this.consider({ offerId, inboxManager, files: offered }, purpose);
    else this.files.fail(offered, 'declined');
  }

  private async consider(proposal: Proposal, purpose: string | null): Promise<void> {
    const { list } = this.context;
    const offer = this.describe(list.newId(), purpose, proposal);
    if (offer.transferIds.length === 0) return;
    const isAgreed = this.files.stillIn(proposal).every((file) => file.isAgreed);
    const needsNoAnswer = isAgreed || (this.acceptsAll && purpose === null);
    const verdict = needsNoAnswer ? 'accept' : this.context.judge(offer);
    if (verdict === 'accept') return this.acceptance.accept(proposal);
    if (verdict === 'decline') return this.files.fail(this.files.stillIn(proposal), 'declined');
    for (const id of offer.transferIds) list.update(id, { state: 'offered' });
    if (!(await this.acceptance.mayFit(proposal))) return;
    if (this.asking.size >= MAX_UNANSWERED_OFFERS) {
      return this.files.fail(this.files.stillIn(proposal), 'too-many');
    }
    this.asking.set(offer.id, { offer, proposal });
    this.trimOffers();
    if (this.acceptsAll) this.answer(offer.id, true);
  }

  private describe(id: string, purpose: string | null, proposal: Proposal): Offer {
    const { peer } = this.context;
    const files = this.files.stillIn(proposal);
    const bytes = files.reduce((sum, { size }) => sum + size, 0);
    const transferIds = files.map((file) => file.id);
    return { id, peerId: peer.id, peerName: peer.name, purpose, bytes, transferIds };
  }

  /** Brings the offers on show up to date: files that have failed go, and the peer's name follows. */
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
