import { createLocalDiscovery } from '../localDiscovery';
import type { Clock, Network, RawSocket } from '../ports';

export interface WifiOptions {
  bytesPerSecond?: number;
  roundTripMs?: number;
}

class End {
  other!: End;
  isClosed = false;
  onData: (bytes: Uint8Array) => void = () => {};
  onClose = () => {};
  freeAt = 0;
  readonly inTransit: { at: number; deliver: () => void }[] = [];
}

/** A network in memory, with a speed, a delay and a switch. Each device gets a `network` port. */
export class SimulatedWifi {
  readonly discovery = createLocalDiscovery();
  bytesCarried = 0;
  /** Sees, and may alter, everything that is sent. */
  tap: (bytes: Uint8Array) => void = () => {};
  private isOff = false;
  private era = 0;
  private readonly ends: End[] = [];
  private nextPort = 40000;
  private readonly devices: { address: string; ports: Map<number, (socket: RawSocket) => void> }[] =
    [];

  constructor(
    private readonly clock: Clock,
    readonly options: WifiOptions = {},
  ) {}

  /** Open sockets go silent without closing, and stay so. */
  switchOff() {
    this.isOff = true;
    this.era++;
  }

  switchOn() {
    this.isOff = false;
  }

  /** Closes every socket at once. */
  shutDown() {
    for (const end of this.ends.splice(0)) end.onClose();
  }

  addDevice(address = `192.168.1.${10 + this.devices.length}`) {
    const device = { address, ports: new Map() };
    const sockets: RawSocket[] = [];
    let isDead = false;
    this.devices.unshift(device);
    const own = (socket: RawSocket) => (sockets.push(socket), socket);
    const network: Network = {
      addresses: async () => [device.address],
      listen: async (wanted, onSocket) => {
        const port = wanted || this.nextPort++;
        if (device.ports.has(port)) throw new Error('Address in use');
        device.ports.set(port, (socket: RawSocket) => onSocket(own(socket)));
        return { port, close: () => void device.ports.delete(port) };
      },
      dial: async ({ address, port }, timeoutMs) => {
        const find = () => this.devices.find((other) => other.address === address);
        const wait = this.isOff || isDead || !find() ? timeoutMs : (this.options.roundTripMs ?? 2);
        await new Promise<void>((resolve) => this.clock.after(wait, resolve));
        const accept = find()?.ports.get(port);
        if (!accept || this.isOff || isDead) throw new Error('Could not connect');
        const [near, far] = [new End(), new End()];
        [near.other, far.other] = [far, near];
        this.ends.push(near, far);
        accept(this.socketAt(far));
        return own(this.socketAt(near));
      },
    };
    return {
      network,
      address: () => device.address,
      moveTo: (next: string) => void (device.address = next),
      /** As when the system ends the app: its sockets close, and it opens no more. */
      kill() {
        isDead = true;
        device.ports.clear();
        for (const socket of sockets) socket.close();
      },
    };
  }

  private socketAt(end: End): RawSocket {
    const { clock, options } = this;
    const { bytesPerSecond = 30e6 } = options;
    const born = this.era;
    const deliverDue = () => {
      end.inTransit.shift()?.deliver();
      while (end.inTransit[0] && end.inTransit[0].at <= clock.now())
        end.inTransit.shift()?.deliver();
    };
    const carry = (length: number, arrive: () => void) => {
      const sendingMs = (length * 1000) / bytesPerSecond;
      end.freeAt = Math.max(end.freeAt, clock.now()) + sendingMs;
      const at = end.freeAt + (options.roundTripMs ?? 2) / 2;
      const deliver = () => {
        cancel();
        if (born === this.era && !end.other.isClosed) arrive();
      };
      const cancel = clock.after(at - clock.now(), deliverDue);
      end.inTransit.push({ at, deliver });
    };
    return {
      write: (pieces) => {
        if (end.isClosed || born !== this.era) return;
        const bytes = Buffer.concat(pieces);
        this.bytesCarried += bytes.length;
        this.tap(bytes);
        // A millisecond's worth arrives at a time, as segments do.
        const step = Math.max(1500, Math.ceil(bytesPerSecond / 1000));
        for (let at = 0; at < bytes.length; at += step) {
          const segment = bytes.subarray(at, at + step);
          carry(segment.length, () => end.other.onData(segment));
        }
      },
      read(onData, onClose) {
        Object.assign(end, { onData, onClose });
      },
      close() {
        if (end.isClosed) return;
        end.isClosed = true;
        carry(0, () => end.other.onClose());
      },
    };
  }
}
