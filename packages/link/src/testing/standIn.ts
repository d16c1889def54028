import type { Clock } from '../ports';
import { Wire, type Carrier } from '../wire/wire';

/**
 * Stands in for Socket.IO: an emitter within one process, with the same event names. Pass it to
 * `assembleLink`. It can drop the link, delay acks and refuse a join.
 */
export class StandIn implements Carrier {
  /** The name of every event sent so far. */
  readonly events: string[] = [];
  /** What follows a delayed ack waits behind it, as on a socket. */
  ackDelayMs = 0;
  refusesJoins = false;
  private isDropped = false;
  private readonly hosts = new Map<number, (wire: Wire) => void>();
  private readonly wires = new Set<Wire>();

  constructor(private readonly clock: Clock) {}

  drop() {
    this.isDropped = true;
    for (const wire of this.wires) wire.close();
  }

  restore() {
    this.isDropped = false;
  }

  async listen(wanted: number, onWire: (wire: Wire) => void) {
    const port = wanted || 50000 + this.hosts.size;
    this.hosts.set(port, onWire);
    return { port, close: () => void this.hosts.delete(port) };
  }

  async dial({ port }: { port: number }) {
    const onWire = this.hosts.get(port);
    if (!onWire || this.isDropped) throw new Error('Could not connect');
    const guest: Wire = this.wireTo(() => host);
    const host: Wire = this.wireTo(() => guest);
    onWire(host);
    return guest;
  }

  private wireTo(other: () => Wire) {
    let queue = Promise.resolve();
    const later = (ms: number, run: () => void) => {
      const due = new Promise<void>((resolve) => this.clock.after(ms, resolve));
      queue = queue.then(() => due).then(run);
    };
    const wire: Wire = new Wire({
      emit: (event, payload, bytes) => {
        this.events.push(event);
        if (event === 'join' && this.refusesJoins) {
          wire.receive({ event: 'refused', payload: { reason: 'wrong-code' }, bytes });
        } else {
          later(event === 'chunk-ack' ? this.ackDelayMs + 1 : 1, () =>
            other().receive({ event, payload, bytes }),
          );
        }
      },
      trust: () => {},
      close: () => {
        this.wires.delete(wire);
        later(1, () => other().close());
      },
    });
    this.wires.add(wire);
    return wire;
  }
}
