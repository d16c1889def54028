import type { Clock, Unsubscribe } from '../ports';
import type { PeerState } from './types';

const TICK_MS = 500;
const IDLE_TICK_MS = 60_000;
const HEARTBEAT_MS = 3000;
const REDIAL_MS = 4000;
const CLOSE_MS = 10_000;
const GIVE_UP_MS = 120_000;
// A frame whose length was damaged would swallow heartbeats for hours. They come slower than this.
const MS_PER_BYTE = 4;

const SECRET_LIFETIME_MS = 24 * 60 * 60 * 1000;

export const hasExpired = (seenAt: number): boolean =>
  Math.abs(Date.now() - seenAt) > SECRET_LIFETIME_MS;

interface LivenessListener {
  onChange(): void;
  onHeartbeatDue(): void;
  /** After 10 s of silence. */
  onSilent(): void;
  /** After two minutes. */
  onLost(): void;
  /** After a day. */
  onExpired(): void;
}

/** Tells from what arrives, and when, whether a peer is there. */
export class Liveness {
  state: PeerState = 'connecting';
  /** It is connected, or its return is expected soon. */
  isAwaited = true;

  private heardAt: number;
  private beatAt = 0;
  private messageDueAt = 0;
  private patience = GIVE_UP_MS;
  private cancelTick: Unsubscribe = () => {};

  /** `seenAt` is when it was last connected, in milliseconds since 1970. */
  constructor(
    private readonly clock: Clock,
    public seenAt: number,
    private readonly listener: LivenessListener,
  ) {
    this.heardAt = clock.now();
    this.scheduleTick();
  }

  connected(): void {
    this.beatAt = this.clock.now();
    this.state = 'connected';
    this.heardMessage();
    this.awaitReturn();
  }

  disconnected(): void {
    if (this.state === 'connected') this.setState('connecting');
  }

  heardMessage(): void {
    this.messageDueAt = this.clock.now() + CLOSE_MS;
    this.seenAt = Date.now();
    this.heardBytes(0);
  }

  /** On a slow link, one message may take longer than the silence that is allowed. */
  heardBytes(count: number): void {
    const now = this.clock.now();
    this.messageDueAt += count * MS_PER_BYTE;
    if (now > this.messageDueAt) return;
    this.messageDueAt = Math.min(this.messageDueAt, now + CLOSE_MS);
    this.heardAt = now;
    this.setState('connected');
  }

  /** Waits two minutes from now. */
  awaitReturn(): void {
    this.patience = this.clock.now() - this.heardAt + GIVE_UP_MS;
    if (!this.isAwaited) {
      this.isAwaited = true;
      this.scheduleTick();
    }
    this.listener.onChange();
  }

  stop(): void {
    this.cancelTick();
    this.isAwaited = false;
    this.state = 'closed';
  }

  private scheduleTick(): void {
    const wait = this.isAwaited ? TICK_MS : IDLE_TICK_MS;
    const due = this.clock.now() + wait;
    this.cancelTick();
    this.cancelTick = this.clock.after(wait, () => {
      const now = this.clock.now();
      // Time for which this device slept, or was busy, is not the peer's silence.
      if (now - due > TICK_MS) this.heardAt = Math.min(now, this.heardAt + now - due);
      this.scheduleTick();
      if (this.state === 'closed' && hasExpired(this.seenAt)) this.listener.onExpired();
      else if (this.isAwaited) this.tick(now);
    });
  }

  private tick(now: number): void {
    const silence = now - this.heardAt;
    if (now - this.beatAt > HEARTBEAT_MS - TICK_MS / 2) {
      this.beatAt = now;
      this.listener.onHeartbeatDue();
    }
    if (silence >= this.patience) {
      this.isAwaited = false;
      this.listener.onLost();
      this.listener.onChange();
    } else if (silence >= CLOSE_MS) {
      this.listener.onSilent();
      this.setState('closed');
    } else if (silence >= REDIAL_MS) {
      // The old connection stays open meanwhile: it may come back before a new one does.
      this.setState('connecting');
    }
  }

  private setState(state: PeerState): void {
    if (state === this.state) return;
    this.state = state;
    this.listener.onChange();
  }
}
