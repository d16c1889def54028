import { ObservableValue } from '../observable';
import { lengthOf, packMessage, type PackedMessage } from '../wire/packing';

// So that many small messages fill the queue too.
const OVERHEAD_BYTES = 1024;

const costOf = ({ pieces }: PackedMessage): number => OVERHEAD_BYTES + lengthOf(pieces);

/** Numbers the messages that must arrive, keeps them until confirmed, and drops repeats. */
export class ReliableQueue {
  readonly unconfirmedBytes = new ObservableValue(0);
  /** The number of the last one received. */
  received = 0;
  unconfirmed: PackedMessage[] = [];
  private sent = 0;

  add(
    event: string,
    payload: unknown,
    bytes: Uint8Array | undefined,
    send: (message: PackedMessage) => void,
  ): void {
    const message = packMessage(event, payload, bytes && [new Uint8Array(bytes)], this.sent + 1);
    this.sent++;
    this.unconfirmed.push(message);
    // Before any listener hears of it, since a listener may add the next.
    send(message);
    this.unconfirmedBytes.set(this.unconfirmedBytes.get() + costOf(message));
  }

  confirm(order: number): void {
    const confirmed = this.unconfirmed.splice(0, this.unconfirmed.length - (this.sent - order));
    const freed = confirmed.reduce((sum, message) => sum + costOf(message), 0);
    this.unconfirmedBytes.set(this.unconfirmedBytes.get() - freed);
  }

  /** False for one that arrived before, on an earlier connection. */
  admit(order: number): boolean {
    if (order <= this.received) return false;
    this.received = order;
    return true;
  }

  reset(): void {
    this.unconfirmed = [];
    this.sent = this.received = 0;
    this.unconfirmedBytes.set(0);
  }
}
