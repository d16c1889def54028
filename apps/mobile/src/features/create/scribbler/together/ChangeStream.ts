import type { Peer } from '@toolkit/link';
import type { PayloadOf } from '@toolkit/link/events';
import { journalEntry, readJournal } from '../../kit/sketch/journal';
import type { Change } from '../../kit/sketch/Replica';
import * as events from './events';

/** Characters. Escaped, a slice still fits one message. */
const SLICE = 64_000;
/** Nothing more is handed to the link while this many bytes are unconfirmed, so it never refuses any. */
const WINDOW_BYTES = 1e6;
/** The longest run of slices that is taken, in characters. */
const LONGEST_TEXT = 100e6;

/** The changes that go to one peer and come from it: any number, of any size, through any outage. */
export class ChangeStream {
  readonly close: () => void;
  hasDelivered = false;
  private waiting: Change[] = [];
  private unsent = '';
  private received = '';
  private isSending = false;

  constructor(readonly peer: Peer) {
    this.close = peer.unconfirmed.subscribe(() => this.sendWaiting());
  }

  send(changes: readonly Change[]): void {
    this.waiting = this.waiting.concat(changes);
    this.sendWaiting();
  }

  /** Gives the changes that this slice completes, or null if they cannot be read. */
  receive({ text, last }: PayloadOf<typeof events.changes>): Change[] | null {
    this.received += text;
    if (!last) return this.received.length > LONGEST_TEXT ? null : [];
    const { changes, damaged } = readJournal(this.received);
    this.received = '';
    this.hasDelivered = true;
    return damaged > 0 ? null : changes;
  }

  private sendWaiting(): void {
    // Sending changes `unconfirmed`, which calls this again.
    if (this.isSending) return;
    this.isSending = true;
    while (this.peer.unconfirmed.get() < WINDOW_BYTES && this.refill()) {
      const text = this.unsent.slice(0, SLICE);
      this.unsent = this.unsent.slice(SLICE);
      this.peer.send(events.changes, { text, last: !this.unsent });
    }
    this.isSending = false;
  }

  /** Whether there is text to send. */
  private refill(): boolean {
    if (this.unsent) return true;
    let taken = 0;
    while (taken < this.waiting.length && this.unsent.length < SLICE / 2)
      this.unsent += journalEntry(this.waiting[taken++]!);
    this.waiting = this.waiting.slice(taken);
    return taken > 0;
  }
}
