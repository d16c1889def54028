import type { FileErrorCode } from '../errors';
import { Derived, Signal } from '../observable';
import type { Clock, Unsubscribe } from '../ports';
import type { PeerStatus } from '../session/types';
import { addTo } from './actions';
import type { SpeedMeter } from './speedMeter';
import { NOTICE_MS, Tally } from './tally';
import type { Transfer } from './types';

type NewTransfer = Pick<
  Transfer,
  'direction' | 'purpose' | 'fileName' | 'bytes' | 'isFolder' | 'source'
>;

interface Entry {
  /** Changed in place. Thousands of files pass through states that no screen ever reads. */
  live: Transfer;
  snapshot: Transfer | null;
  noticedAt: number;
}

const keyOf = ({ direction, bytes, fileName }: NewTransfer): string =>
  `${direction}/${bytes}/${fileName}`;

const doneKeyOf = (done: Transfer): string => `${done.peerId}/${done.checksum}/${keyOf(done)}`;

const isDead = ({ state, canRetry }: Pick<Transfer, 'state' | 'canRetry'>): boolean =>
  state === 'failed' && !canRetry;

/** A command is a new device each time that it is run, under the same name. */
const isSamePeer = (a: Transfer, b: Transfer): boolean =>
  a.peerId === b.peerId || a.peerName === b.peerName;

/** What screens observe. A change to one file costs the same however many there are. */
export class TransferList {
  readonly settled = new Signal<[Transfer]>();
  /** A newer row for the same file has taken this one's place. */
  readonly replaced = new Signal<[Transfer]>();
  readonly ids = new Derived<readonly string[]>(() => [...this.entries.keys()]);
  readonly tally: Tally;

  private readonly entries = new Map<string, Entry>();
  private readonly watchers = new Map<string, { signal: Signal; count: number }>();
  /** The users' rows that a newer one may replace. */
  private readonly dead = new Map<string, Transfer[]>();
  private readonly done = new Map<string, string>();
  private idCount = 0;
  private isAnnouncing = false;

  constructor(
    private readonly prefix: string,
    private readonly clock: Clock,
  ) {
    this.tally = new Tally(clock);
  }

  /** Unique across launches. */
  readonly newId = (): string => `${this.prefix}-${this.idCount++}`;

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
  add(peer: PeerStatus, row: NewTransfer, id = this.newId()): string {
    const { direction, purpose, fileName, bytes, isFolder, source } = row;
    const live: Transfer = {
      id,
      peerId: peer.id,
      peerName: peer.name,
      isPeerAway: peer.state !== 'connected',
      direction,
      purpose,
      fileName,
      bytes,
      isFolder,
      source,
      state: 'offered',
      sent: 0,
      bytesPerSecond: 0,
      error: null,
      canRetry: false,
      checksum: null,
      location: null,
    };
    if (this.dead.size > 0 && purpose === null) {
      this.replace(this.dead.get(keyOf(row))?.find((old) => isSamePeer(old, live))?.id);
    }
    this.entries.set(id, { live, snapshot: null, noticedAt: 0 });
    this.tally.count(live, 1);
    return id;
  }

  remove(id: string): void {
    const live = this.entries.get(id)?.live;
    if (!live) return;
    this.tally.count(live, -1);
    this.unindex(live);
    this.entries.delete(id);
    this.watchers.get(id)?.signal.emit();
  }

  announce(): void {
    this.isAnnouncing = false;
    this.ids.changed();
    this.tally.publish(true);
  }

  /** `moved` is how many bytes crossed the link for this, which a resumed offset did not. */
  progress(id: string, sent: number, moved: number, meter: SpeedMeter): void {
    meter.add(moved);
    this.tally.meter.add(moved);
    this.update(id, { state: 'sending', sent, bytesPerSecond: meter.bytesPerSecond });
  }

  fail(id: string, error: FileErrorCode, mayRetry: boolean): void {
    const canRetry = mayRetry && error !== 'peer-left';
    this.update(id, { state: 'failed', error, canRetry, bytesPerSecond: 0 });
  }

  reopen(id: string, change: Partial<Transfer>): void {
    this.update(id, { ...change, error: null, canRetry: false, bytesPerSecond: 0 });
  }

  updateAllOf(peerId: string, change: Partial<Transfer>): void {
    for (const [id, { live }] of this.entries) if (live.peerId === peerId) this.update(id, change);
  }

  update(id: string, change: Partial<Transfer>): void {
    const entry = this.entries.get(id);
    if (!entry) return;
    const { live } = entry;
    const before = live.state;
    this.unindex(live);
    const hasNewPhase = this.tally.apply(live, change);
    this.index(live);
    entry.snapshot = null;
    const hasMoved = live.state !== before;
    this.notice(entry, hasMoved || change.sent === undefined);
    const isSettled = live.state === 'done' || live.state === 'failed';
    const outcome = hasMoved && isSettled && this.get(id);
    if (outcome) this.settled.emit(outcome);
    this.tally.publish(hasNewPhase);
  }

  private notice(entry: Entry, atOnce: boolean): void {
    const watched = this.watchers.get(entry.live.id);
    if (!watched || (!atOnce && this.clock.now() - entry.noticedAt < NOTICE_MS)) return;
    entry.noticedAt = this.clock.now();
    watched.signal.emit();
  }

  private index(live: Transfer): void {
    if (live.purpose !== null) return;
    if (isDead(live)) addTo(this.dead, keyOf(live), live);
    if (live.state !== 'done') return;
    const key = doneKeyOf(live);
    this.replace(this.done.get(key));
    this.done.set(key, live.id);
  }

  private unindex(live: Transfer): void {
    if (live.purpose !== null) return;
    if (live.state === 'done') this.done.delete(doneKeyOf(live));
    if (!isDead(live)) return;
    const alike = this.dead.get(keyOf(live)) ?? [];
    alike.splice(alike.indexOf(live), 1);
    if (alike.length === 0) this.dead.delete(keyOf(live));
  }

  private replace(id: string | undefined): void {
    const old = id && this.get(id);
    if (!old) return;
    this.remove(old.id);
    this.ids.invalidate();
    this.replaced.emit(old);
    if (this.isAnnouncing) return;
    this.isAnnouncing = true;
    this.clock.after(NOTICE_MS, () => this.isAnnouncing && this.announce());
  }
}
