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
   * `long-text`, or with `text-lost` once the peer has ended.
   */
  send(peerId: string, text: string): Promise<void>;
  onReceived(listener: (received: ReceivedText) => void): Unsubscribe;
}

interface Unconfirmed {
  text: string;
  resolve: () => void;
  reject: (error: LinkError) => void;
}

export class TextManager implements Texts {
  private readonly received = new Signal<[ReceivedText]>();
  readonly onReceived = this.received.subscribe;
  private readonly peers = new Map<string, { peer: PairedPeer; sent: Map<string, Unconfirmed> }>();

  constructor(private readonly cipher: Cipher) {}

  serve(peer: PairedPeer): void {
    const sent = new Map<string, Unconfirmed>();
    this.peers.set(peer.id, { peer, sent });
    peer.messages.subscribe(({ event, payload }) => {
      if (event === 'text') {
        const { id, text } = payload;
        this.received.emit({ id: `${peer.id}-${id}`, peerId: peer.id, peerName: peer.name, text });
        peer.post('text-done', { id });
      } else if (event === 'text-done') {
        sent.get(payload.id)?.resolve();
        sent.delete(payload.id);
      }
    });
    peer.restarted.subscribe(() => sent.forEach(({ text }, id) => peer.post('text', { id, text })));
    peer.ended.subscribe(() => {
      this.peers.delete(peer.id);
      for (const { reject } of sent.values()) reject(new LinkError('text-lost'));
    });
  }

  send(peerId: string, text: string): Promise<void> {
    return new Promise((resolve, reject) => {
      const served = this.peers.get(peerId);
      if (text.length > MAX_TEXT_LENGTH) throw new LinkError('long-text');
      if (!served) throw new LinkError('text-lost');
      const id = randomId(this.cipher);
      served.sent.set(id, { text, resolve, reject });
      served.peer.post('text', { id, text });
      served.peer.awaitReturn();
    });
  }
}
