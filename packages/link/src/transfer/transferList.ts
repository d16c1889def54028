import { Derived, Signal } from '../observable';
import type { Clock, Unsubscribe } from '../ports';
import { SpeedMeter } from './speedMeter';
import type { Transfer, TransferState, TransferSummary } from './types';

const NOTICE_MS = 100;

const TALLY = {
  offered: 'offered',
  queued: 'active',
  sending: 'active',
  done: 'done',
  failed: 'failed',
} as const satisfies Record<TransferState, keyof TransferSummary>;

type Tally = (typeof TALLY)[TransferState];

/** A file with a purpose counts nowhere. */
const tallyOf = ({ purpose, state }: Pick<Transfer, 'purpose' | 'state'>): Tally | null =>
  purpose === null ? TALLY[state] : null;

type NewTransfer = Pick<
  Transfer,
  'peerId' | 'peerName' | 'direction' | 'purpose' | 'fileName' | 'bytes'
>;

interface Entry {
  /** Changed in place. Thousands of files pass through states that no screen ever reads. */
  live: Transfer;
  snapshot: Transfer | null;
  noticedAt: number;
}

/** What screens observe. A change to one file costs the same however many there are. */
export class TransferList {
  readonly settled = new Signal<[Transfer]>();
  readonly ids = new Derived<readonly string[]>(() => [...this.entries.keys()]);
  readonly summary = new Derived<TransferSummary>(() => ({
    ...this.totals,
    bytesPerSecond: this.totals.active > 0 ? this.meter.bytesPerSecond : 0,
  }));

  private readonly entries = new Map<string, Entry>();
  private readonly watchers = new Map<string, { signal: Signal; count: number }>();
  private readonly totals = { offered: 0, active: 0, done: 0, failed: 0, bytes: 0, sent: 0 };
  private readonly meter: SpeedMeter;
  private added = 0;
  private summaryAt = -Infinity;
  private cancelSummary: Unsubscribe | null = null;

  constructor(
    private readonly prefix: string,
    private readonly clock: Clock,
  ) {
    this.meter = new SpeedMeter(clock);
  }

  get(id: string): Transfer | undefined {
    const entry = this.entries.get(id);
    return entry && (entry.snapshot ??= { ...entry.live });
  }

  watch(id: string, listener: () => void): Unsubscribe {
    const watched = this.watchers.get(id) ?? { signal: new Signal(), count: 0 };
    this.watchers.set(id, watched);
    watched.count++;
    const unsubscribe = watched.signal.subscribe(listener);
    return () => {
      unsubscribe();
      if (--watched.count === 0) this.watchers.delete(id);
    };
  }

  /** Call `announce` after adding or removing a batch. */
  add({ peerId, peerName, direction, purpose, fileName, bytes }: NewTransfer): string {
    const id = `${this.prefix}-${this.added++}`;
    const live: Transfer = {
      id,
      peerId,
      peerName,
      direction,
      purpose,
      fileName,
      bytes,
      state: 'offered',
      sent: 0,
      bytesPerSecond: 0,
      error: null,
      checksum: null,
      location: null,
    };
    this.entries.set(id, { live, snapshot: null, noticedAt: 0 });
    if (purpose === null) this.totals.offered++;
    return id;
  }

  remove(id: string): void {
    const transfer = this.get(id);
    if (!transfer) return;
    const tally = tallyOf(transfer);
    if (tally) this.totals[tally]--;
    this.entries.delete(id);
    this.watchers.get(id)?.signal.emit();
  }

  announce(): void {
    this.ids.changed();
    this.summarise(true);
  }

  /** `moved` is how many bytes crossed the link for this, which a resumed offset did not. */
  progress(id: string, sent: number, moved: number, meter: SpeedMeter): void {
    meter.add(moved);
    this.meter.add(moved);
    this.update(id, { state: 'sending', sent, bytesPerSecond: meter.bytesPerSecond });
  }

  update(id: string, change: Partial<Transfer>): void {
    const entry = this.entries.get(id);
    if (!entry) return;
    const { purpose, state, bytes, sent, error } = entry.live;
    const before = { purpose, state, bytes, sent };
    const after: Transfer = Object.assign(entry.live, change);
    entry.snapshot = null;
    const phase = this.phase();
    this.count(before, after);
    const hasMoved = after.state !== before.state;
    const watched = this.watchers.get(id);
    const isUncounted = hasMoved || after.error !== error;
    if (watched && (isUncounted || this.clock.now() - entry.noticedAt >= NOTICE_MS)) {
      entry.noticedAt = this.clock.now();
      watched.signal.emit();
    }
    const isSettled = after.state === 'done' || after.state === 'failed';
    const outcome = hasMoved && isSettled && this.get(id);
    if (outcome) this.settled.emit(outcome);
    this.summarise(phase !== this.phase());
  }

  private phase(): 'working' | 'asking' | 'idle' {
    return this.totals.active > 0 ? 'working' : this.totals.offered > 0 ? 'asking' : 'idle';
  }

  private count(
    before: Pick<Transfer, 'purpose' | 'state' | 'bytes' | 'sent'>,
    after: Transfer,
  ): void {
    const { totals } = this;
    const [from, to] = [tallyOf(before), tallyOf(after)];
    if (to === 'active' && totals.active === 0) totals.bytes = totals.sent = 0;
    if (from === 'active') {
      totals.bytes -= before.bytes;
      totals.sent -= before.sent;
    }
    if (to === 'active' || (from === 'active' && to === 'done')) {
      totals.bytes += after.bytes;
      totals.sent += after.sent;
    }
    if (from) totals[from]--;
    if (to) totals[to]++;
  }

  private summarise(atOnce: boolean): void {
    if (!atOnce && this.cancelSummary) return;
    const wait = this.summaryAt + NOTICE_MS - this.clock.now();
    if (!atOnce && wait > 0) {
      this.cancelSummary = this.clock.after(wait, () => this.summarise(true));
      return;
    }
    this.cancelSummary?.();
    this.cancelSummary = null;
    this.summaryAt = this.clock.now();
    this.summary.changed();
  }
}
