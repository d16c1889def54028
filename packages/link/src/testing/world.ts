import { createLink } from '../createLink';
import type { FileSource } from '../ports';
import type { Link, LinkOptions } from '../session/types';
import { testCipher } from './cipher';
import { MemoryInbox } from './files';
import { SimulatedWifi, type WifiOptions } from './simulatedWifi';
import { VirtualClock } from './virtualClock';

export type LinkFactory = (options: LinkOptions) => Link;
export type Device = ReturnType<World['device']>;

const networks: SimulatedWifi[] = [];

// Socket.IO keeps real timers for each open connection, and those would keep Jest running.
afterEach(() => networks.splice(0).forEach((wifi) => wifi.shutDown()));

/** Devices on one simulated Wi-Fi, in virtual time. */
export class World {
  readonly clock = new VirtualClock();
  readonly wifi: SimulatedWifi;

  constructor(
    wifi: WifiOptions = {},
    private readonly makeLink: LinkFactory = createLink,
  ) {
    this.wifi = new SimulatedWifi(this.clock, wifi);
    networks.push(this.wifi);
  }

  device(name: string, options: Partial<LinkOptions> & { inbox?: MemoryInbox } = {}) {
    const { network, ...controls } = this.wifi.addDevice();
    const { inbox = new MemoryInbox() } = options;
    const link = this.makeLink({
      platform: { network, discovery: this.wifi.discovery, cipher: testCipher },
      deviceName: () => name,
      clock: this.clock,
      acceptAll: true,
      ...options,
      inbox,
    });
    const { transfers } = link;
    return {
      ...controls,
      link,
      network,
      inbox,
      transfers,
      session: () => link.session.get(),
      list: () => transfers.ids.get().map((id) => transfers.get(id)!),
      /** Each file's error, or else its state. */
      outcomes: () =>
        transfers.ids.get().map((id) => transfers.get(id)!.error ?? transfers.get(id)!.state),
      peer: () => link.peer(link.session.get().peers.at(-1)!.id)!,
      send: (...files: FileSource[]) => transfers.send(link.session.get().peers.at(-1)!.id, files),
    };
  }

  async connect(host: Device, guest: Device) {
    const invitation = host.session().invitation ?? (await this.clock.settle(host.link.host()));
    await this.clock.settle(guest.link.join(invitation));
  }

  async pair(options: Parameters<World['device']>[1] = {}) {
    const [host, guest] = [this.device('Host', options), this.device('Guest')];
    await this.connect(host, guest);
    return { host, guest };
  }

  /** Waits until these devices have files, and every one is done or failed. */
  settled(...devices: Device[]) {
    return this.clock.until(
      () =>
        devices.every(({ transfers, list }) => {
          const { offered, active } = transfers.summary.get();
          if (offered + active > 0 || list().length === 0) return false;
          return list().every(({ state }) => state === 'done' || state === 'failed');
        }),
      300_000,
    );
  }

  received(device: Device, bytes: number) {
    return this.clock.until(() => (device.list().at(-1)?.sent ?? 0) >= bytes);
  }
}
