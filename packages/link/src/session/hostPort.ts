import type { GuestPage } from '../browsers/types';
import { advertTags } from '../devices/advertTags';
import { dialableAddresses } from '../invitation';
import type { Listener, Unsubscribe } from '../ports';
import type { Wire } from '../wire/wire';
import type { SessionContext } from './context';

const UPKEEP_MS = 3000;

interface HostPortOwner {
  onWire(wire: Wire): void;
  onChange(): void;
  page(): GuestPage | undefined;
  /** The name to announce, if any, and the secrets whose holders are to recognise the advert. */
  advert(): { name: string; secrets: string[] };
  /** Whether anyone relies on the port's number. */
  isKnown(): boolean;
}

/** Keeps a port open and announced, as the network changes. */
export class HostPort {
  port = 0;
  addresses: string[] = [];
  advertId = '';
  isStopped = false;
  private listener: Listener | null = null;
  private announced = '';
  private withdrawAdvert: Unsubscribe = () => {};
  private cancelUpkeep: Unsubscribe = () => {};

  constructor(
    private readonly context: SessionContext,
    private readonly owner: HostPortOwner,
  ) {}

  /** With `isRequired`, rejects unless it gets this very port. Otherwise it goes on trying any. */
  async open(port: number, isRequired: boolean): Promise<void> {
    if (isRequired) await this.listen(port);
    await this.keepUp(port);
  }

  /** Does nothing unless what it would say has changed. */
  announce(): void {
    const { cipher, deviceId, discovery } = this.context;
    const { port, addresses } = this;
    const { name, secrets } = this.owner.advert();
    const content = JSON.stringify([name, secrets, port, addresses]);
    if (this.isStopped || port === 0 || content === this.announced) return;
    this.announced = content;
    const tagged = advertTags(secrets, deviceId, cipher);
    this.withdrawAdvert();
    this.advertId = tagged.id;
    this.withdrawAdvert = discovery.advertise({ ...tagged, name, port, addresses });
  }

  stop(): void {
    this.isStopped = true;
    this.cancelUpkeep();
    this.withdrawAdvert();
    this.listener?.close();
  }

  private async listen(port: number): Promise<void> {
    const listener = await this.context.carrier.listen(
      port,
      (wire) => this.owner.onWire(wire),
      () => (this.listener = null),
      () => this.owner.page(),
    );
    if (this.isStopped) listener.close();
    else this.listener = listener;
  }

  /** A hotspot may be switched on later, and iOS takes a suspended app's port away. */
  private async keepUp(wanted: number): Promise<void> {
    const { network, clock } = this.context;
    const addresses = dialableAddresses(await network.addresses().catch(() => this.addresses));
    const hasMoved = addresses.join() !== this.addresses.join();
    // The same number on another network would show that it is the same device.
    const needsNewPort = hasMoved && this.port !== 0 && !this.owner.isKnown();
    if ((!this.listener || needsNewPort) && !this.isStopped) {
      this.listener?.close();
      this.listener = null;
      await this.listen(needsNewPort ? 0 : wanted)
        .catch(() => this.listen(0))
        .catch(() => {});
    }
    if (this.isStopped) return;
    this.cancelUpkeep = clock.after(UPKEEP_MS, () => void this.keepUp(this.port));
    const port = this.listener?.port ?? this.port;
    if (port === this.port && !hasMoved) return;
    this.port = port;
    this.addresses = addresses;
    this.owner.onChange();
  }
}
