import * as v from 'valibot';
import type { LinkErrorCode } from '../errors';
import type { LinkEvent } from '../events';
import { Derived, Signal } from '../observable';
import type { Clock, Unsubscribe } from '../ports';
import { CHUNK_BYTES, durableEvents } from '../wire/messages';
import type { Message, Payload, SealedEvent } from '../wire/messages';
import { packMessage, type FeatureMessage } from '../wire/packing';
import type { Channel } from './channel';
import { RateLimit } from './rateLimit';
import { ReliableQueue } from './reliableQueue';
import type { Peer, PeerState, PeerStatus } from './types';

const NO_BYTES = new Uint8Array(0);
const TICK_MS = 500;
const HEARTBEAT_MS = 3000;
const REDIAL_MS = 4000;
const CLOSE_MS = 10_000;
const GIVE_UP_MS = 120_000;
const FAREWELL_MS = 1000;
const RECEIPT_BYTES = 4096;
const MAX_UNCONFIRMED_BYTES = 16 * CHUNK_BYTES;

/** Calls the listener if the message is of this event, and fits its schema. */
export function hear<P>(
  event: LinkEvent<P>,
  message: FeatureMessage,
  listener: (payload: P, bytes: Uint8Array) => void,
): void {
  if (message.name !== event.name) return;
  const parsed = v.safeParse(event.schema, message.payload, { abortEarly: true });
  if (parsed.success) listener(parsed.output, message.bytes);
}

/** A peer across all its connections: liveness, and the messages that must survive a drop. */
export class PairedPeer implements Peer {
  private readonly reliable = new ReliableQueue();
  readonly unconfirmed = this.reliable.unconfirmedBytes;
  readonly messages = new Signal<[Message]>();
  readonly featureMessages = new Signal<[FeatureMessage]>();
  readonly restarted = new Signal();
  /** A new connection replaced the last, and whatever was not durable may have been lost. */
  readonly reattached = new Signal();
  /** Two minutes have passed without the peer. It may still be waited for again. */
  readonly lost = new Signal();
  readonly ended = new Signal<[LinkErrorCode]>();
  readonly status = new Derived<PeerStatus>(() => ({
    id: this.id,
    name: this.name,
    state: this.state,
    abilities: this.abilities,
  }));
  readonly onRestart = this.restarted.subscribe;
  readonly onEnd = this.ended.subscribe;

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
  private abilities: readonly string[] = [];
  private owesReceipt = false;
  private liveInFlight: { number: number; bytes: number }[] = [];
  private unreceipted = 0;
  private readonly rateLimit: RateLimit;

  constructor(
    readonly id: string,
    private readonly clock: Clock,
  ) {
    this.rateLimit = new RateLimit(clock);
  }

  attach(channel: Channel, profile: Payload<'profile'>): void {
    this.channel?.close();
    this.channel = channel;
    this.adopt(profile);
    this.liveInFlight = [];
    this.heardAt = this.beatAt = this.clock.now();
    this.patience = GIVE_UP_MS;
    for (const message of this.reliable.unconfirmed) channel.send(message);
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
    channel.send(packMessage('bye', { reason }));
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
    this.reliable.reset();
    this.cancelTick();
    this.hangUp();
    this.state = 'closed';
    this.ended.emit(reason);
    this.status.changed();
  }

  /** Sends one of the link's own messages. */
  post<E extends SealedEvent>(event: E, payload: Payload<E>, bytes?: Uint8Array[]): void {
    if (event in durableEvents) this.sendReliably(event, payload);
    else this.channel?.send(packMessage(event, payload, bytes));
  }

  caughtUp(): Promise<unknown> {
    return this.channel?.caughtUp() ?? Promise.resolve();
  }

  send<P>({ name, delivery }: LinkEvent<P>, payload: P, bytes: Uint8Array = NO_BYTES): boolean {
    if (bytes.length > CHUNK_BYTES) throw new RangeError('Send anything over 1 MiB as a file.');
    if (delivery === 'reliable') {
      const hasRoom = this.unconfirmed.get() + bytes.length < MAX_UNCONFIRMED_BYTES;
      return hasRoom && this.sendReliably(name, payload, bytes);
    }
    const { channel } = this;
    if (!channel || this.state !== 'connected') return false;
    channel.send(packMessage(name, payload, [bytes]));
    if (bytes.length) this.liveInFlight.push({ number: channel.sentCount, bytes: bytes.length });
    return true;
  }

  on<P>(event: LinkEvent<P>, listener: (payload: P, bytes: Uint8Array) => void): Unsubscribe {
    return this.featureMessages.subscribe((message) => hear(event, message, listener));
  }

  can(ability: string): boolean {
    return this.abilities.includes(ability);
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

  private sendReliably(event: string, payload: unknown, bytes?: Uint8Array): boolean {
    if (this.hasEnded) return false;
    this.reliable.add(event, payload, bytes, (message) => this.channel?.send(message));
    return true;
  }

  private adopt({ peerName, abilities }: Payload<'profile'>): void {
    this.name = peerName;
    this.abilities = abilities;
  }

  private receive(message: Message | FeatureMessage): void {
    if (this.hasEnded) return;
    const isLive = message.event === null && message.order === 0;
    if (!this.rateLimit.admits(isLive || message.event === 'file-meta'))
      return void this.dismiss('protocol');
    this.heardAt = this.clock.now();
    this.setState('connected');
    if (isLive) this.unreceipted += message.bytes.length;
    if (message.order > 0 || this.unreceipted >= RECEIPT_BYTES) void this.sendReceipt();
    if (message.order === 0 || this.reliable.admit(message.order)) this.deliver(message);
  }

  private deliver(message: Message | FeatureMessage): void {
    if (message.event === null) this.featureMessages.emit(message);
    else if (message.event === 'bye') this.end(message.payload.reason);
    else if (message.event === 'heartbeat') this.onHeartbeat(message.payload);
    else if (message.event === 'profile') {
      this.adopt(message.payload);
      this.status.changed();
    } else this.messages.emit(message);
  }

  /** One receipt covers all that arrived together. */
  private async sendReceipt(): Promise<void> {
    if (this.owesReceipt) return;
    this.owesReceipt = true;
    await this.caughtUp();
    if (this.owesReceipt) this.beat(false);
  }

  private onHeartbeat({ heard, kept, answer }: Payload<'heartbeat'>): void {
    this.liveInFlight = this.liveInFlight.filter(({ number }) => number > heard);
    this.reliable.confirm(kept);
    // Android pauses timers behind a file picker, but still delivers what arrives.
    if (answer) this.beat(false);
  }

  private beat(answer: boolean): void {
    this.unreceipted = 0;
    this.owesReceipt = false;
    const heard = this.channel?.heardCount ?? 0;
    this.post('heartbeat', { heard, kept: this.reliable.received, answer });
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
