import { LinkError } from './errors';
import { MAX_TEXT_LENGTH } from './events';
import { Signal } from './observable';
import { randomId } from './pairing/keys';
import type { Cipher, Unsubscribe } from './ports';
import type { PairedPeer } from './session/pairedPeer';

export interface ReceivedText {
  /** The same if a restart has the text arrive again. */
  readonly id: string;
  readonly peerId: string;
  readonly peerName: string;
  readonly text: string;
}

export interface Texts {
  /**
   * Resolves once the peer has it, after an outage or the peer's restart if need be. Rejects with
   * `long-text`, `cancelled`, or `text-lost` once the peer has ended. With an `id`, of 32 hex
   * digits, it can be withdrawn, or sent as the same text after this device's own restart.
   */
  send(peerId: string, text: string, id?: string): Promise<void>;
  /** False if it has left this device already, and so may still arrive. */
  withdraw(peerId: string, id: string): boolean;
  onReceived(listener: (received: ReceivedText) => void): Unsubscribe;
}

interface Unconfirmed {
  text: string;
  isPosted: boolean;
  resolve: () => void;
  reject: (error: LinkError) => void;
}

interface Served {
  peer: PairedPeer;
  unconfirmed: Map<string, Unconfirmed>;
}

function postWaiting({ peer, unconfirmed }: Served): void {
  if (peer.state !== 'connected') return;
  for (const [id, each] of unconfirmed) {
    if (!each.isPosted) peer.post('text', { id, text: each.text });
    each.isPosted = true;
  }
}

export class TextManager implements Texts {
  private readonly received = new Signal<[ReceivedText]>();
  readonly onReceived = this.received.subscribe;
  private readonly peers = new Map<string, Served>();

  constructor(
    private readonly cipher: Cipher,
    private readonly whenRecorded = (): Promise<void> => Promise.resolve(),
  ) {}

  serve(peer: PairedPeer): void {
    const unconfirmed = new Map<string, Unconfirmed>();
    this.peers.set(peer.id, { peer, unconfirmed });
    peer.messages.subscribe(({ event, payload }) => {
      if (event === 'text') {
        const { id, text } = payload;
        this.received.emit({ id: `${peer.id}-${id}`, peerId: peer.id, peerName: peer.name, text });
        void this.whenRecorded().then(() => peer.post('text-done', { id }));
      } else if (event === 'text-done') {
        unconfirmed.get(payload.id)?.resolve();
        unconfirmed.delete(payload.id);
      }
    });
    peer.restarted.subscribe(() => unconfirmed.forEach((each) => (each.isPosted = false)));
    peer.status.subscribe(() => postWaiting({ peer, unconfirmed }));
    peer.ended.subscribe(() => {
      this.peers.delete(peer.id);
      for (const { reject } of unconfirmed.values()) reject(new LinkError('text-lost'));
    });
  }

  send(peerId: string, text: string, id = randomId(this.cipher)): Promise<void> {
    return new Promise((resolve, reject) => {
      const served = this.peers.get(peerId);
      if (text.length > MAX_TEXT_LENGTH) throw new LinkError('long-text');
      if (!served) throw new LinkError('text-lost');
      served.unconfirmed.set(id, { text, isPosted: false, resolve, reject });
      postWaiting(served);
      served.peer.awaitReturn();
    });
  }

  withdraw(peerId: string, id: string): boolean {
    const unconfirmed = this.peers.get(peerId)?.unconfirmed;
    const waiting = unconfirmed?.get(id);
    if (!unconfirmed || !waiting || waiting.isPosted) return false;
    waiting.reject(new LinkError('cancelled'));
    return unconfirmed.delete(id);
  }
}
