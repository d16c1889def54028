import { within } from '../clock';
import { ObservableValue } from '../observable';
import type { Introduction } from '../pairing/handshake';
import { PairingCode } from '../pairing/pairingCode';
import type { Cipher, Clock, Unsubscribe } from '../ports';
import type { Peers } from '../session/peers';
import type { SealedEvent } from '../wire/messages';
import type { GuestPage, Visitor } from './types';

const IDLE_MS = 10 * 60_000;
/** A guest gives a greeting 8 s. Told to wait, it dials again. */
const HOLD_MS = 6000;
const RETURN_MS = 5000;
const MAX_WAITING = 8;
const IDLE_EVENTS = new Set<SealedEvent>(['heartbeat', 'profile']);

export type Admission = 'admitted' | 'waiting' | 'not-admitted' | 'full';

interface Waiting extends Visitor {
  isConnected: boolean;
  cancelExpiry?: Unsubscribe;
}

/** One invitation to browsers: its code, whom the owner has let in, and when it lapses. */
export class BrowserAccess {
  readonly codes: PairingCode;
  private readonly waiting = new Map<string, Waiting>();
  private readonly answers = new ObservableValue<Readonly<Record<string, boolean>>>({});
  private readonly unsubscribe: Unsubscribe;
  private cancelLapse: Unsubscribe = () => {};
  private usedAt: number;

  constructor(
    readonly page: GuestPage,
    private readonly context: { cipher: Cipher; clock: Clock; peers: Peers },
    private readonly owner: { onChange: () => void; onLapse: () => void },
  ) {
    const { cipher, clock, peers } = context;
    this.codes = new PairingCode(cipher, clock, owner.onChange);
    this.usedAt = clock.now();
    this.unsubscribe = peers.added.subscribe((peer) => {
      if (!peer.isLimited) return;
      peer.messages.subscribe(({ event }) => IDLE_EVENTS.has(event) || (this.usedAt = clock.now()));
      // One that left or was removed must be admitted again.
      peer.ended.subscribe(() => this.answers.update({ [peer.id]: undefined }));
    });
    this.lapseIfIdle();
  }

  /** Inviting again takes codes again, and starts the idle minutes afresh. */
  renew(): void {
    this.usedAt = this.context.clock.now();
    this.codes.resume();
  }

  visitors(): Visitor[] {
    return [...this.waiting.values()].map(({ id, name }) => ({ id, name }));
  }

  answer(id: string, isAdmitted: boolean): void {
    if (!this.waiting.has(id)) return;
    this.usedAt = this.context.clock.now();
    this.answers.update({ [id]: isAdmitted });
    this.stopWaiting(id);
  }

  /** Holds the connection for a few seconds, so that the owner's answer takes effect at once. */
  async admissionOf({
    pairing: { peerId: id },
    greeting,
    channel,
  }: Introduction): Promise<Admission> {
    const { clock } = this.context;
    const isAnswered = (): boolean => this.answers.get()[id] !== undefined;
    if (!isAnswered() && !this.waiting.get(id)?.isConnected) {
      if (!this.waiting.has(id) && this.waiting.size >= MAX_WAITING) return 'full';
      const visitor: Waiting = { id, name: greeting.peerName, isConnected: true };
      this.waiting.get(id)?.cancelExpiry?.();
      this.waiting.set(id, visitor);
      this.owner.onChange();
      // Whatever it sends before it is admitted is dropped, not kept.
      channel.read({ onClose: () => {} });
      await within(clock, HOLD_MS, this.answers, isAnswered);
      visitor.isConnected = false;
      if (!isAnswered()) visitor.cancelExpiry = clock.after(RETURN_MS, () => this.stopWaiting(id));
    }
    if (!isAnswered()) return 'waiting';
    if (this.answers.get()[id]) return 'admitted';
    // A refusal may be a slip, so it answers one request only.
    this.answers.update({ [id]: undefined });
    return 'not-admitted';
  }

  stop(): void {
    this.codes.stop();
    this.cancelLapse();
    this.unsubscribe();
    for (const peer of this.context.peers.all()) if (peer.isLimited) void peer.dismiss('left');
  }

  private stopWaiting(id: string): void {
    this.waiting.get(id)?.cancelExpiry?.();
    this.waiting.delete(id);
    this.owner.onChange();
  }

  private lapseIfIdle(): void {
    const { clock } = this.context;
    const left = this.usedAt + IDLE_MS - clock.now();
    if (left > 0) this.cancelLapse = clock.after(left, () => this.lapseIfIdle());
    else this.owner.onLapse();
  }
}
