import { Signal } from '../observable';
import type { Introduction } from '../pairing/handshake';
import type { SecretStore, Stored } from '../pairing/secretStore';
import type { Clock } from '../ports';
import { hasExpired } from './liveness';
import { PairedPeer } from './pairedPeer';

const HOUR_MS = 60 * 60 * 1000;

/** The devices in this session, one object for each, with their secrets kept for a restart. */
export class Peers {
  /** Emitted before the peer's first message is read. */
  readonly added = new Signal<[PairedPeer]>();
  readonly changed = new Signal();
  private readonly byId = new Map<string, PairedPeer>();

  constructor(
    private readonly clock: Clock,
    private readonly secrets: SecretStore,
  ) {}

  get(id: string): PairedPeer | undefined {
    return this.byId.get(id);
  }

  all(): PairedPeer[] {
    return [...this.byId.values()];
  }

  /** Brings back those of the last launch, as peers that are away. */
  restore(): void {
    for (const stored of this.secrets.read('peer')) {
      if (hasExpired(stored.seenAt)) this.secrets.remove('peer', stored.peerId);
      else this.add(stored);
    }
  }

  /** The peer that this device already is, or else a new one. */
  introduced({ pairing, greeting, isLimited }: Introduction): PairedPeer {
    return (
      this.get(pairing.peerId) ??
      this.add({ ...pairing, name: greeting.peerName, seenAt: Date.now() }, isLimited)
    );
  }

  async dismissAll(exceptIds: readonly string[] = []): Promise<void> {
    const leaving = this.all().filter(({ id }) => !exceptIds.includes(id));
    await Promise.all(leaving.map((peer) => peer.dismiss('left')));
  }

  private add(stored: Stored<'peer'>, isLimited?: boolean): PairedPeer {
    const peer = new PairedPeer(stored, this.clock, isLimited);
    this.byId.set(peer.id, peer);
    peer.ended.subscribe(() => {
      this.byId.delete(peer.id);
      this.secrets.remove('peer', peer.id);
    });
    peer.messages.subscribe(({ event }) => event === 'heartbeat' && this.save(peer));
    this.added.emit(peer);
    peer.status.subscribe(() => {
      this.save(peer);
      this.changed.emit();
    });
    return peer;
  }

  private save({ id, name, secret, seenAt, isLimited, hasEnded }: PairedPeer): void {
    if (isLimited || hasEnded) return;
    // To the hour, so that the keychain is seldom written.
    this.secrets.write('peer', { peerId: id, name, secret, seenAt: seenAt - (seenAt % HOUR_MS) });
  }
}
