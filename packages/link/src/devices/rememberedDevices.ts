import { within } from '../clock';
import { LinkError } from '../errors';
import { endpointsOf } from '../invitation';
import { Derived, Signal } from '../observable';
import { randomId } from '../pairing/keys';
import type { SecretStore, Stored } from '../pairing/secretStore';
import type { Clock, Endpoint, FoundHost, LinkPlatform, Unsubscribe } from '../ports';
import type { PairedPeer } from '../session/pairedPeer';
import type { Payload } from '../wire/messages';
import { isAdvertOf } from './advertTags';
import type { Devices, RememberedDevice } from './types';

// Each takes one of an advert's tags.
const MAX_DEVICES = 30;

/** Each owner who agrees gives half of the secret. */
interface Agreement {
  peer: PairedPeer;
  own?: string;
  theirs?: string;
  waiting: ((isAgreed: boolean) => void)[];
}

export class RememberedDevices implements Devices {
  readonly list = new Derived<readonly RememberedDevice[]>(() =>
    [...this.stored.values()].map(({ peerId: id, name, acceptsFiles }) => ({
      id,
      name,
      acceptsFiles,
      isNear: this.nearAt(id).length > 0,
    })),
  );
  readonly requests = new Derived(() => this.peersThatGave('theirs'));
  readonly asked = new Derived(() => this.peersThatGave('own'));
  /** A device was added or forgotten, or a search began or ended. */
  readonly changes = new Signal();
  readonly stored: Map<string, Stored<'device'>>;

  private readonly agreements = new Map<string, Agreement>();
  private adverts: FoundHost[] = [];
  private searches = 0;
  private stopBrowsing: Unsubscribe | null = null;

  constructor(
    private readonly context: LinkPlatform & {
      clock: Clock;
      secrets: SecretStore;
      deviceId: string;
    },
  ) {
    this.stored = new Map(context.secrets.read('device').map((device) => [device.peerId, device]));
  }

  serve(peer: PairedPeer): void {
    const agreement: Agreement = { peer, waiting: [] };
    this.agreements.set(peer.id, agreement);
    // The peer may still remember this device, which forgot it while it was away.
    const begin = (): void => void (this.stored.has(peer.id) || peer.post('forget', {}));
    begin();
    peer.restarted.subscribe(() => {
      this.conclude(agreement, false);
      begin();
    });
    peer.ended.subscribe(() => {
      this.agreements.delete(peer.id);
      this.conclude(agreement, false);
    });
    peer.status.subscribe(() => this.follow(peer));
    peer.messages.subscribe(({ event, payload }) => {
      if (event === 'forget') this.drop(peer.id);
      else if (event === 'remember') this.onRemember(agreement, payload);
    });
  }

  async remember(peerId: string): Promise<boolean> {
    const agreement = this.agreements.get(peerId);
    if (this.stored.has(peerId) || !agreement) return this.stored.has(peerId);
    if (this.stored.size + this.asked.get().length >= MAX_DEVICES) {
      this.forget(peerId);
      throw new LinkError('too-many-devices');
    }
    return new Promise((resolve) => {
      agreement.waiting.push(resolve);
      this.agree(agreement);
    });
  }

  forget(peerId: string): void {
    this.drop(peerId);
    const agreement = this.agreements.get(peerId);
    if (!agreement) return;
    agreement.peer.post('remember', { half: null });
    agreement.peer.post('forget', {});
    this.conclude(agreement, false);
  }

  setAcceptsFiles(peerId: string, acceptsFiles: boolean): void {
    const device = this.stored.get(peerId);
    if (device) this.save({ ...device, acceptsFiles });
  }

  /** Keeps `isNear` true to the network until unsubscribed. */
  search(): Unsubscribe {
    this.searches++;
    this.changed();
    return () => {
      this.searches--;
      this.changed();
    };
  }

  /** During a search: where a device is, or after the wait where it last was. */
  async locate(peerId: string, waitMs: number): Promise<Endpoint[]> {
    const isNear = (): boolean => this.nearAt(peerId).length > 0;
    await within(this.context.clock, waitMs, this.list, isNear);
    return isNear() ? this.nearAt(peerId) : (this.stored.get(peerId)?.endpoints ?? []);
  }

  private nearAt(peerId: string): Endpoint[] {
    const device = this.stored.get(peerId);
    return this.adverts
      .filter((advert) => device && isAdvertOf(device, advert))
      .flatMap(endpointsOf);
  }

  private peersThatGave(half: 'own' | 'theirs'): readonly string[] {
    return [...this.agreements].flatMap(([id, agreement]) => (agreement[half] ? [id] : []));
  }

  private onRemember(agreement: Agreement, { half, answers }: Payload<'remember'>): void {
    if (half === null) return this.conclude(agreement, false);
    // It answers a request that has been taken back.
    if (answers && answers !== agreement.own) return;
    agreement.theirs = half;
    if (agreement.own) this.agree(agreement);
    else this.requests.changed();
  }

  private agree(agreement: Agreement): void {
    const { peer, theirs } = agreement;
    if (!agreement.own) {
      agreement.own = randomId(this.context.cipher);
      peer.post('remember', { half: agreement.own, answers: theirs });
    }
    if (!theirs) return this.asked.changed();
    const secret = [agreement.own, theirs].sort().join('');
    const { id: peerId, name, endpoints } = peer;
    this.save({ peerId, name, secret, acceptsFiles: false, endpoints });
    this.conclude(agreement, true);
  }

  private conclude(agreement: Agreement, isAgreed: boolean): void {
    agreement.own = agreement.theirs = undefined;
    for (const resolve of agreement.waiting.splice(0)) resolve(isAgreed);
    this.requests.changed();
    this.asked.changed();
  }

  private follow({ id, name, endpoints }: PairedPeer): void {
    const device = this.stored.get(id);
    if (device) this.save({ ...device, name, ...(endpoints.length > 0 && { endpoints }) });
  }

  private save(device: Stored<'device'>): void {
    this.stored.set(device.peerId, device);
    // One user's `host` and `send` are one device, with one entry. Only the guest knows the address.
    const isOwnHost = device.peerId === this.context.deviceId && device.endpoints.length === 0;
    if (!isOwnHost) this.context.secrets.write('device', device);
    this.changed();
  }

  private drop(peerId: string): void {
    if (!this.stored.delete(peerId)) return;
    this.context.secrets.remove('device', peerId);
    this.changed();
  }

  /** With nobody to look for, nothing is sent on the network. */
  private changed(): void {
    if (this.searches > 0 && this.stored.size > 0) {
      this.stopBrowsing ??= this.context.discovery.browse((adverts) => {
        this.adverts = adverts;
        this.list.changed();
      });
    } else {
      this.stopBrowsing?.();
      this.stopBrowsing = null;
      this.adverts = [];
    }
    this.changes.emit();
    this.list.changed();
  }
}
