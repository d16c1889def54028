import { LinkError } from '../errors';
import { Derived, type Observable } from '../observable';
import type { Cipher, Clock, FileSource, Inbox, Unsubscribe } from '../ports';
import { randomId } from '../pairing/keys';
import type { PairedPeer } from '../session/pairedPeer';
import { Receiver } from './receiver';
import { Sender } from './sender';
import { InboxManager } from './inboxManager';
import { groupBy, type TransferActions } from './actions';
import { TransferList } from './transferList';
import type { Offer, Route, Transfer, Transfers, TransferSummary } from './types';

interface TransferManagerOptions {
  cipher: Cipher;
  clock: Clock;
  inbox?: Inbox;
  acceptAll: boolean;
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

  constructor(private readonly options: TransferManagerOptions) {
    this.list = new TransferList(randomId(options.cipher).slice(0, 16), options.clock);
    this.ids = this.list.ids;
    this.summary = this.list.summary;
    if (options.inbox) this.inboxManagerOf(options.inbox);
  }

  serve(peer: PairedPeer): void {
    const { cipher, clock } = this.options;
    const context = { peer, cipher, clock, list: this.list };
    this.peers.set(peer.id, {
      outgoing: new Sender(context),
      incoming: new Receiver({
        ...context,
        inboxManagerFor: (purpose) => {
          const inbox = purpose === null ? this.options.inbox : this.routes.get(purpose)?.inbox;
          return inbox && this.inboxManagerOf(inbox);
        },
        judge: (offer) => {
          if (offer.purpose === null) return this.options.acceptAll ? 'accept' : 'ask';
          return this.routes.get(offer.purpose)?.accepts(offer) ? 'accept' : 'decline';
        },
        onOffersChange: () => this.offers.changed(),
      }),
    });
    peer.ended.subscribe(() => {
      this.peers.delete(peer.id);
      this.offers.changed();
    });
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

  canRetry(id: string): boolean {
    return this.actionsFor(id)?.canRetry(id) ?? false;
  }

  retry(ids: readonly string[]): void {
    for (const [actions, group] of groupBy(new Set(ids), (id) => this.actionsFor(id)))
      actions?.retry(group);
  }

  retryAll(): void {
    const isWanted = (id: string): boolean => {
      const { error, purpose } = this.get(id) ?? {};
      return purpose === null && error !== 'cancelled' && error !== 'declined';
    };
    this.retry(this.ids.get().filter(isWanted));
  }

  forget(ids: readonly string[]): void {
    for (const id of ids) {
      const state = this.get(id)?.state;
      if (state !== 'done' && state !== 'failed') continue;
      this.actionsFor(id)?.forget(id);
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
    inboxManager.sweep().catch(() => {});
    return inboxManager;
  }
}
