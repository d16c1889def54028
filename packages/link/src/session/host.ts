import { LinkError } from '../errors';
import { dialableAddresses, type Invitation } from '../invitation';
import type { Listener, Unsubscribe } from '../ports';
import type { Wire } from '../wire/wire';
import { PairingCode } from './pairingCode';
import { greetGuest, type HostAuthenticator } from './handshake';
import { randomId, type Pairing } from './keys';
import { PairedPeer } from './pairedPeer';
import { IDLE, type SessionRole, type SessionRoleContext } from './role';
import type { Session } from './types';

const MAX_GUESTS = 8;
const MAX_ABSENT_GUESTS = 24;
const UPKEEP_MS = 3000;

export class Host implements SessionRole {
  readonly codes: PairingCode;
  private readonly id: string;
  private readonly guests = new Map<string, { peer: PairedPeer; pairing: Pairing }>();
  private readonly removed = new Set<string>();
  private listener: Listener | null = null;
  private port = 0;
  private addresses: string[] = [];
  private error: LinkError | null = null;
  private isStopped = false;
  private withdrawAdvert: Unsubscribe = () => {};
  private cancelUpkeep: Unsubscribe = () => {};

  constructor(private readonly context: SessionRoleContext) {
    this.id = randomId(context.cipher);
    this.codes = new PairingCode(context.cipher, context.onChange);
  }

  async start(port: number): Promise<Invitation> {
    try {
      await this.listen(port);
    } catch (cause) {
      this.error = new LinkError('cannot-host', cause);
      this.context.onChange();
      throw this.error;
    }
    await this.keepUp();
    if (this.isStopped) throw new LinkError('abandoned');
    return this.invitation();
  }

  describe(): Session {
    const peers = [...this.guests.values()].map(({ peer }) => peer.status.get());
    const isOpen = this.port !== 0;
    const hasGuest = peers.some(({ state }) => state !== 'closed');
    return {
      ...IDLE,
      role: 'host',
      state: this.error
        ? 'closed'
        : !isOpen
          ? 'connecting'
          : hasGuest
            ? 'connected'
            : 'advertising',
      invitation: isOpen ? this.invitation() : null,
      pairingPaused: this.codes.isPaused,
      peers,
      error: this.error,
    };
  }

  remove(peerId: string): void {
    const guest = this.guests.get(peerId);
    if (!guest) return;
    this.removed.add(peerId);
    void guest.peer.dismiss('removed');
    this.codes.replace();
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    this.cancelUpkeep();
    this.withdrawAdvert();
    await Promise.all([...this.guests.values()].map(({ peer }) => peer.dismiss('left')));
    this.listener?.close();
  }

  private invitation(): Invitation {
    return { code: this.codes.code, port: this.port, addresses: this.addresses };
  }

  private async listen(port: number): Promise<void> {
    const listener = await this.context.carrier.listen(
      port,
      (wire) => void this.greet(wire).catch(() => wire.close()),
      () => (this.listener = null),
    );
    if (this.isStopped) listener.close();
    else this.listener = listener;
  }

  /** A hotspot may be switched on later, and iOS takes a suspended app's port away. */
  private async keepUp(): Promise<void> {
    const { network, discovery, clock, profile, onChange } = this.context;
    if (!this.listener && !this.isStopped) {
      await this.listen(this.port)
        .catch(() => this.listen(0))
        .catch(() => {});
    }
    const addresses = dialableAddresses(await network.addresses().catch(() => this.addresses));
    if (this.isStopped) return;
    this.cancelUpkeep = clock.after(UPKEEP_MS, () => void this.keepUp());
    const port = this.listener?.port ?? this.port;
    if (port === this.port && addresses.join() === this.addresses.join()) return;
    this.port = port;
    this.addresses = addresses;
    const name = profile().peerName;
    this.withdrawAdvert();
    this.withdrawAdvert = discovery.advertise({ id: this.id, name, port, addresses });
    onChange();
  }

  private isFullWithout(peerId?: string): boolean {
    const others = [...this.guests.values()].filter(
      ({ peer }) => peer.id !== peerId && peer.state !== 'closed',
    );
    return others.length >= MAX_GUESTS;
  }

  private authenticator(): HostAuthenticator {
    return {
      cipher: this.context.cipher,
      profile: () => ({ ...this.context.profile(), hostId: this.id }),
      beginAttempt: () =>
        this.codes.isPaused ? 'paused' : this.isFullWithout() ? 'full' : this.codes.begin(),
      recall: (peerId) => {
        const pairing = this.guests.get(peerId)?.pairing;
        if (!pairing) return this.removed.has(peerId) ? 'removed' : 'wrong-code';
        return this.isFullWithout(peerId) ? 'full' : pairing;
      },
    };
  }

  private async greet(wire: Wire): Promise<void> {
    const introduction = await greetGuest(wire, this.authenticator());
    if (!introduction) return;
    const { pairing, channel, profile } = introduction;
    const { peerId } = pairing;
    // Things may have changed while the handshake ran.
    const bar = this.isStopped
      ? 'left'
      : this.removed.has(peerId)
        ? 'removed'
        : this.isFullWithout(peerId) && 'full';
    const peer = bar
      ? new PairedPeer(peerId, this.context.clock)
      : (this.guests.get(peerId)?.peer ?? this.admit(pairing));
    peer.attach(channel, profile);
    if (bar) await peer.dismiss(bar);
  }

  private admit(pairing: Pairing): PairedPeer {
    const absent = [...this.guests.values()].filter(({ peer }) => peer.state === 'closed');
    if (absent.length >= MAX_ABSENT_GUESTS) absent[0]?.peer.end('silent');
    const peer = new PairedPeer(pairing.peerId, this.context.clock);
    this.guests.set(peer.id, { peer, pairing });
    peer.ended.subscribe(() => this.guests.delete(peer.id));
    this.context.onPeer(peer);
    return peer;
  }
}
