import { LinkError } from '../errors';
import { Derived, type Observable } from '../observable';
import type { FileSource, Inbox, Unsubscribe } from '../ports';
import { randomId } from '../pairing/keys';
import type { PairedPeer } from '../session/pairedPeer';
import { Receiver } from './receiving/receiver';
import { Sender } from './sending/sender';
import { InboxManager } from './inbox/inboxManager';
import { JournalKeeper } from './journalKeeper';
import { groupBy, isWorthRetrying, type TransferActions, type TransferContext } from './actions';
import { TransferList } from './transferList';
import type {
  Journal,
  JournalPage,
  Offer,
  Route,
  Transfer,
  Transfers,
  TransferSummary,
} from './types';

interface TransferManagerOptions extends Pick<
  TransferContext,
  'cipher' | 'clock' | 'whenRecorded'
> {
  inbox?: Inbox;
  journal?: Journal;
  acceptsAllFrom: (peerId: string) => boolean;
}

/** All peers' transfers behind one list. */
export class TransferManager implements Transfers {
  readonly ids: Observable<readonly string[]>;
  readonly summary: Observable<TransferSummary>;
  readonly offers = new Derived<readonly Offer[]>(() =>
    [...this.peers.values()].flatMap(({ incoming }) =>
      [...incoming.asking.values()].map(({ offer }) => offer),
    ),
  );

  private readonly list: TransferList;
  private readonly peers = new Map<string, { outgoing: Sender; incoming: Receiver }>();
  private readonly routes = new Map<string, Route>();
  private readonly inboxManagers = new WeakMap<Inbox, InboxManager>();
  /** By peer, the last launch's pages that no peer has taken up yet. */
  private readonly storedPages: Map<string, JournalPage[]>;

  constructor(private readonly options: TransferManagerOptions) {
    this.list = new TransferList(randomId(options.cipher).slice(0, 16), options.clock);
    this.ids = this.list.ids;
    this.summary = this.list.tally.summary;
    this.storedPages = groupBy(options.journal?.pages ?? [], ({ peerId }) => peerId);
    this.list.replaced.subscribe(({ id, peerId, direction }) =>
      this.peers.get(peerId)?.[direction].forget(id, true),
    );
    if (options.inbox) this.inboxManagerOf(options.inbox);
  }

  serve(peer: PairedPeer): void {
    const { inbox, journal, acceptsAllFrom } = this.options;
    const routeOf = (purpose: string): Route | undefined =>
      peer.isLimited ? undefined : this.routes.get(purpose);
    const outgoing = new Sender({ ...this.contextFor(peer, 'outgoing'), sources: journal });
    const incoming = new Receiver({
      ...this.contextFor(peer, 'incoming'),
      inboxManagerFor: (purpose) => {
        const target = purpose === null ? inbox : routeOf(purpose)?.inbox;
        return target && this.inboxManagerOf(target);
      },
      judge: (offer) => {
        if (offer.purpose === null) return acceptsAllFrom(peer.id) ? 'accept' : 'ask';
        return routeOf(offer.purpose)?.accepts(offer) ? 'accept' : 'decline';
      },
      onOffersChange: () => this.offers.changed(),
    });
    this.peers.set(peer.id, { outgoing, incoming });
    this.storedPages.delete(peer.id);
    peer.status.subscribe(() => {
      const isPeerAway = peer.state !== 'connected';
      this.list.updateAllOf(peer.id, { peerName: peer.name, isPeerAway, bytesPerSecond: 0 });
    });
    peer.ended.subscribe(() => {
      this.peers.delete(peer.id);
      this.list.updateAllOf(peer.id, { canRetry: false });
      this.offers.changed();
    });
  }

  /** Removes the journal's pages for peers that did not outlast the restart. */
  dropUnclaimedPages(): void {
    for (const page of [...this.storedPages.values()].flat()) {
      this.options.journal?.write({ ...page, files: [] });
    }
    this.storedPages.clear();
  }

  readonly get = (id: string): Transfer | undefined => this.list.get(id);

  readonly watch = (id: string, listener: () => void): Unsubscribe => this.list.watch(id, listener);

  onSettled(listener: (transfer: Transfer) => void): Unsubscribe {
    return this.list.settled.subscribe(listener);
  }

  send(peerId: string, files: readonly FileSource[], options?: { purpose?: string }): string[] {
    const sender = this.peers.get(peerId)?.outgoing;
    if (!sender) throw new LinkError('peer-left');
    return sender.send(files, options?.purpose ?? null);
  }

  accept(offerId: string, options?: { always?: boolean }): void {
    const receiver = this.receiverAsking(offerId);
    if (!receiver) return;
    receiver.acceptsAll ||= options?.always ?? false;
    const ids = receiver.acceptsAll ? [...receiver.asking.keys()] : [offerId];
    for (const id of ids) receiver.answer(id, true);
  }

  decline(offerId: string): void {
    this.receiverAsking(offerId)?.answer(offerId, false);
  }

  cancel(ids: readonly string[]): void {
    for (const [actions, group] of groupBy(ids, (id) => this.actionsFor(id)))
      actions?.cancel(group);
  }

  retry(ids: readonly string[]): void {
    const retryable = [...new Set(ids)].filter((id) => this.get(id)?.canRetry);
    for (const [actions, group] of groupBy(retryable, (id) => this.actionsFor(id)))
      actions?.retry(group);
  }

  retryAll(): void {
    const all = this.ids.get().flatMap((id) => this.get(id) ?? []);
    this.retry(all.filter(isWorthRetrying).map(({ id }) => id));
  }

  forget(ids: readonly string[], { keepParts = false } = {}): void {
    for (const id of ids) {
      const state = this.get(id)?.state;
      if (state !== 'done' && state !== 'failed') continue;
      this.actionsFor(id)?.forget(id, keepParts);
      this.list.remove(id);
    }
    this.list.announce();
  }

  route(purpose: string, route: Route): Unsubscribe {
    this.routes.set(purpose, route);
    return () => {
      if (this.routes.get(purpose) === route) this.routes.delete(purpose);
    };
  }

  private contextFor(peer: PairedPeer, direction: Transfer['direction']): TransferContext {
    const { cipher, clock, whenRecorded } = this.options;
    const journal = new JournalKeeper(
      peer.isLimited ? undefined : this.options.journal,
      { peerId: peer.id, direction },
      this.list.newId,
      this.storedPages.get(peer.id) ?? [],
    );
    peer.ended.subscribe(() => journal.clear());
    return { peer, cipher, clock, list: this.list, journal, whenRecorded };
  }

  private receiverAsking(offerId: string): Receiver | undefined {
    return [...this.peers.values()].find(({ incoming }) => incoming.asking.has(offerId))?.incoming;
  }

  private actionsFor(id: string): TransferActions | undefined {
    const transfer = this.get(id);
    return transfer && this.peers.get(transfer.peerId)?.[transfer.direction];
  }

  private inboxManagerOf(inbox: Inbox): InboxManager {
    const known = this.inboxManagers.get(inbox);
    if (known) return known;
    const inboxManager = new InboxManager(inbox, this.options.cipher);
    this.inboxManagers.set(inbox, inboxManager);
    inboxManager.parts.survey().catch(() => {});
    return inboxManager;
  }
}
