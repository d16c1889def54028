import { createLink } from '../createLink';
import type { Clock, Discovery, FileSource, Unsubscribe } from '../ports';
import type { Link, LinkOptions } from '../session/types';
import { testCipher } from './cipher';
import { MemoryInbox } from './files';
import { MemoryJournal, MemoryKeychain } from './memory';
import { SimulatedWifi, type WifiOptions } from './simulatedWifi';
import { VirtualClock } from './virtualClock';

export type LinkFactory = (options: LinkOptions) => Link;
export type Device = ReturnType<World['device']>;

type DeviceOptions = Partial<LinkOptions> & {
  inbox?: MemoryInbox;
  keychain?: MemoryKeychain;
  journal?: MemoryJournal;
};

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

  device(name: string, options: DeviceOptions = {}, address?: string) {
    const { network, ...controls } = this.wifi.addDevice(address);
    const {
      inbox = new MemoryInbox(),
      keychain = new MemoryKeychain(),
      journal = new MemoryJournal(),
    } = options;
    let isAlive = true;
    const stops: Unsubscribe[] = [];
    const untilKilled = (stop: Unsubscribe) => (stops.push(stop), stop);
    const discovery: Discovery = {
      advertise: (host) => untilKilled(this.wifi.discovery.advertise(host)),
      browse: (onHosts) => untilKilled(this.wifi.discovery.browse(onHosts)),
    };
    const clock: Clock = {
      now: this.clock.now,
      after: (ms, run) => this.clock.after(ms, () => isAlive && run()),
    };
    const link = this.makeLink({
      platform: { network, discovery, cipher: testCipher },
      deviceName: () => name,
      clock,
      keychain,
      journal,
      acceptAll: true,
      ...options,
      inbox,
    });
    const { transfers } = link;
    return {
      ...controls,
      /** As when the system ends the app: its sockets close, and nothing more of it runs. */
      kill() {
        isAlive = false;
        controls.kill();
        for (const stop of stops) stop();
      },
      /** As Android does behind a picker: its timers stop, but it still hears what arrives. */
      stopTimers: () => void (isAlive = false),
      name,
      options,
      keychain,
      journal,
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

  /** Kills the app and starts it again, with all that it had stored. */
  restart(device: Device): Device {
    device.kill();
    const { name, options, inbox, keychain, journal } = device;
    const stored = { inbox, keychain: keychain.copy(), journal: journal.copy() };
    const next = this.device(name, { ...options, ...stored }, device.address());
    next.link.restore();
    return next;
  }

  async connect(host: Device, guest: Device) {
    const invitation = host.session().invitation ?? (await this.clock.settle(host.link.host()));
    await this.clock.settle(guest.link.join(invitation));
  }

  async pair(options: DeviceOptions = {}) {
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
