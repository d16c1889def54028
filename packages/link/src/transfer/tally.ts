import { Derived } from '../observable';
import type { Clock, Unsubscribe } from '../ports';
import { isWorthRetrying } from './actions';
import { SpeedMeter } from './speedMeter';
import type { Transfer, TransferState, TransferSummary } from './types';

export const NOTICE_MS = 100;

const COLUMNS = {
  offered: 'offered',
  queued: 'active',
  sending: 'active',
  done: 'done',
  failed: 'failed',
} as const satisfies Record<TransferState, keyof TransferSummary>;

const isActive = ({ purpose, state }: Transfer): boolean =>
  purpose === null && COLUMNS[state] === 'active';

/** The summary of the users' files, kept up as each changes. A file with a purpose counts nowhere. */
export class Tally {
  readonly summary = new Derived<TransferSummary>(() => ({
    ...this.totals,
    bytesPerSecond: this.phase() === 'working' ? this.meter.bytesPerSecond : 0,
  }));
  readonly meter: SpeedMeter;

  private readonly totals = {
    offered: 0,
    active: 0,
    done: 0,
    failed: 0,
    reconnecting: 0,
    retryable: 0,
    bytes: 0,
    sent: 0,
  };
  private publishedAt = -Infinity;
  private cancelPublishing: Unsubscribe | null = null;

  constructor(private readonly clock: Clock) {
    this.meter = new SpeedMeter(clock);
  }

  count(transfer: Transfer, sign: 1 | -1): void {
    if (transfer.purpose !== null) return;
    const column = COLUMNS[transfer.state];
    this.totals[column] += sign;
    if (isWorthRetrying(transfer)) this.totals.retryable += sign;
    const isUnderWay = column === 'offered' || column === 'active';
    if (isUnderWay && transfer.isPeerAway) this.totals.reconnecting += sign;
  }

  /** Changes the transfer in place. Returns whether work has started or stopped by that. */
  apply(transfer: Transfer, change: Partial<Transfer>): boolean {
    const { totals } = this;
    const [phase, wasActive, wasIdle] = [this.phase(), isActive(transfer), totals.active === 0];
    if (wasActive) this.countBytes(transfer, -1);
    this.count(transfer, -1);
    this.count(Object.assign(transfer, change), 1);
    if (isActive(transfer) && wasIdle) totals.bytes = totals.sent = 0;
    if (isActive(transfer) || (wasActive && transfer.state === 'done'))
      this.countBytes(transfer, 1);
    if (phase === this.phase()) return false;
    this.meter.bytesPerSecond = 0;
    return true;
  }

  publish(atOnce: boolean): void {
    if (!atOnce && this.cancelPublishing) return;
    const wait = this.publishedAt + NOTICE_MS - this.clock.now();
    if (!atOnce && wait > 0) {
      this.cancelPublishing = this.clock.after(wait, () => this.publish(true));
      return;
    }
    this.cancelPublishing?.();
    this.cancelPublishing = null;
    this.publishedAt = this.clock.now();
    this.summary.changed();
  }

  private countBytes({ bytes, sent }: Transfer, sign: 1 | -1): void {
    this.totals.bytes += sign * bytes;
    this.totals.sent += sign * sent;
  }

  private phase(): 'idle' | 'reconnecting' | 'working' | 'asking' {
    const { offered, active, reconnecting } = this.totals;
    if (offered + active === reconnecting) return reconnecting > 0 ? 'reconnecting' : 'idle';
    return active > 0 ? 'working' : 'asking';
  }
}
