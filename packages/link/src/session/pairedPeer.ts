import type { LinkErrorCode } from '../errors';
import { liveEvents, type LiveEvent, type LivePayload } from '../liveEvents';
import { Derived, Signal } from '../observable';
import type { Clock, Unsubscribe } from '../ports';
import { CHUNK_BYTES, durableEvents } from '../wire/messages';
import type { Message, Payload, SealedEvent } from '../wire/messages';
import type { Channel } from './channel';
import { RateLimit } from './rateLimit';
import type { Peer, PeerState, PeerStatus } from './types';

const NO_BYTES = new Uint8Array(0);
const TICK_MS = 500;
const HEARTBEAT_MS = 3000;
const REDIAL_MS = 4000;
const CLOSE_MS = 10_000;
const GIVE_UP_MS = 120_000;
const FAREWELL_MS = 1000;
const RECEIPT_BYTES = 4096;

interface Durable {
  order: number;
  sendOn(channel: Channel): void;
}

/** A peer across all its connections: liveness, and the messages that must survive a drop. */
export class PairedPeer implements Peer {
  readonly messages = new Signal<[Message]>();
  /** A new connection replaced the last, and whatever was not durable may have been lost. */
  readonly reattached = new Signal();
  /** Two minutes have passed without the peer. It may still be waited for again. */
  readonly lost = new Signal();
  readonly ended = new Signal<[LinkErrorCode]>();
  readonly status = new Derived<PeerStatus>(() => ({
    id: this.id,
    name: this.name,
    state: this.state,
  }));

  name = '';
  state: PeerState = 'connecting';
  /** Whether its clock is running: it is connected, or its return is awaited. */
  isAwaited = false;
  hasEnded = false;
  liveHolds = 0;

  private channel: Channel | null = null;
  private heardAt = 0;
  private beatAt = 0;
  private patience = GIVE_UP_MS;
  private cancelTick: Unsubscribe = () => {};
  private unconfirmed: Durable[] = [];
  private posted = 0;
  private kept = 0;
  private liveInFlight: { number: number; bytes: number }[] = [];
  private unreceipted = 0;
  private readonly rateLimit: RateLimit;

  constructor(
    readonly id: string,
    private readonly clock: Clock,
  ) {
    this.rateLimit = new RateLimit(clock);
  }

  attach(channel: Channel, name: string): void {
    this.channel?.close();
    this.channel = channel;
    this.name = name;
    this.liveInFlight = [];
    this.heardAt = this.beatAt = this.clock.now();
    this.patience = GIVE_UP_MS;
    for (const message of this.unconfirmed) message.sendOn(channel);
    channel.read({
      onMessage: (message) => this.receive(message),
      onViolation: () => void this.dismiss('protocol'),
      onClose: () => {
        this.channel = null;
        if (this.state === 'connected') this.setState('connecting');
      },
    });
    this.reattached.emit();
    this.startClock();
    this.state = 'connected';
    this.status.changed();
  }

  /** Waits two more minutes for a peer that is away. */
  awaitReturn(): void {
    if (this.hasEnded || this.state === 'connected') return;
    this.patience = this.clock.now() - this.heardAt + GIVE_UP_MS;
    this.startClock();
    this.status.changed();
  }

  /** Ends it for good. Resolves once the peer has hung up on hearing why, or after a second. */
  async dismiss(reason: Payload<'bye'>['reason']): Promise<void> {
    const { channel } = this;
    this.channel = null;
    this.end(reason);
    if (!channel) return;
    channel.send('bye', { reason });
    await new Promise<void>((resolve) => {
      const cancel = this.clock.after(FAREWELL_MS, resolve);
      channel.read({
        onMessage: () => {},
        onViolation: () => {},
        onClose: () => {
          cancel();
          resolve();
        },
      });
    });
    channel.close();
  }

  end(reason: LinkErrorCode): void {
    if (this.hasEnded) return;
    this.hasEnded = true;
    this.isAwaited = false;
    this.unconfirmed = [];
    this.cancelTick();
    this.hangUp();
    this.state = 'closed';
    this.ended.emit(reason);
    this.status.changed();
  }

  /** Sends one of the link's own messages. */
  post<E extends SealedEvent>(event: E, payload: Payload<E>, bytes?: Uint8Array[]): void {
    if (!(event in durableEvents)) return this.channel?.send(event, payload, bytes);
    if (this.hasEnded) return;
    const order = ++this.posted;
    const sendOn = (channel: Channel): void => channel.send(event, payload, bytes, order);
    this.unconfirmed.push({ order, sendOn });
    if (this.channel) sendOn(this.channel);
  }

  caughtUp(): Promise<unknown> {
    return this.channel?.caughtUp() ?? Promise.resolve();
  }

  send<E extends LiveEvent>(
    event: E,
    payload: LivePayload<E>,
    bytes: Uint8Array = NO_BYTES,
  ): boolean {
    if (bytes.length > CHUNK_BYTES) throw new RangeError('Send anything over 1 MiB as a file.');
    const { channel } = this;
    if (!channel || this.state !== 'connected') return false;
    channel.send(event, payload, [bytes]);
    if (bytes.length) this.liveInFlight.push({ number: channel.sentCount, bytes: bytes.length });
    return true;
  }

  on<E extends LiveEvent>(
    event: E,
    listener: (payload: LivePayload<E>, bytes: Uint8Array) => void,
  ): Unsubscribe {
    return this.messages.subscribe((message) => {
      if (message.event === event) listener(message.payload, message.bytes);
    });
  }

  holdLive(): Unsubscribe {
    let held = 1;
    this.liveHolds++;
    return () => {
      this.liveHolds -= held;
      held = 0;
    };
  }

  backlog(): number {
    return this.liveInFlight.reduce((sum, { bytes }) => sum + bytes, 0);
  }

  private receive(message: Message): void {
    if (this.hasEnded) return;
    const isLive = message.event in liveEvents;
    if (!this.rateLimit.admits(isLive || message.event === 'file-meta'))
      return void this.dismiss('protocol');
    this.heardAt = this.clock.now();
    this.setState('connected');
    if (message.order > 0) {
      if (message.order <= this.kept) return;
      this.kept = message.order;
    }
    if (message.event === 'bye') return this.end(message.payload.reason);
    if (message.event === 'heartbeat') return this.onHeartbeat(message.payload);
    if (isLive) this.unreceipted += message.bytes.length;
    if (this.unreceipted >= RECEIPT_BYTES) this.beat(false);
    this.messages.emit(message);
  }

  private onHeartbeat({ heard, kept, answer }: Payload<'heartbeat'>): void {
    this.liveInFlight = this.liveInFlight.filter(({ number }) => number > heard);
    this.unconfirmed = this.unconfirmed.filter(({ order }) => order > kept);
    // Android pauses timers behind a file picker, but still delivers what arrives.
    if (answer) this.beat(false);
  }

  private beat(answer: boolean): void {
    this.unreceipted = 0;
    this.channel?.send('heartbeat', { heard: this.channel.heardCount, kept: this.kept, answer });
  }

  private startClock(): void {
    if (this.isAwaited) return;
    this.isAwaited = true;
    this.scheduleTick();
  }

  private scheduleTick(): void {
    const due = this.clock.now() + TICK_MS;
    this.cancelTick = this.clock.after(TICK_MS, () => {
      const now = this.clock.now();
      // Time for which this device slept, or was busy, is not the peer's silence.
      if (now - due > TICK_MS) this.heardAt = Math.min(now, this.heardAt + now - due);
      this.scheduleTick();
      this.tick(now);
    });
  }

  private tick(now: number): void {
    const silence = now - this.heardAt;
    if (now - this.beatAt > HEARTBEAT_MS - TICK_MS / 2) {
      this.beatAt = now;
      this.beat(true);
    }
    if (silence >= this.patience) {
      this.isAwaited = false;
      this.cancelTick();
      this.lost.emit();
      this.status.changed();
    } else if (silence >= CLOSE_MS) {
      this.hangUp();
      this.setState('closed');
    } else if (silence >= REDIAL_MS) {
      // The old connection stays open meanwhile: it may come back before a new one does.
      this.setState('connecting');
    }
  }

  private hangUp(): void {
    this.channel?.close();
    this.channel = null;
    this.liveInFlight = [];
  }

  private setState(state: PeerState): void {
    if (state === this.state) return;
    this.state = state;
    this.status.changed();
  }
}
