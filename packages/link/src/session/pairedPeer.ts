import * as v from 'valibot';
import type { LinkErrorCode } from '../errors';
import type { LinkEvent } from '../events';
import { Derived, Signal } from '../observable';
import type { Introduction } from '../pairing/handshake';
import type { Stored } from '../pairing/secretStore';
import type { Clock, Endpoint, Unsubscribe } from '../ports';
import type { Channel } from '../wire/channel';
import { CHUNK_BYTES, reliableEvents } from '../wire/messages';
import type { Message, Payload, SealedEvent } from '../wire/messages';
import { packMessage, type FeatureMessage } from '../wire/packing';
import { Liveness } from './liveness';
import { RateLimit } from './rateLimit';
import { ReliableQueue } from './reliableQueue';
import type { Peer, PeerState, PeerStatus } from './types';

const NO_BYTES = new Uint8Array(0);
const RECEIPT_BYTES = 4096;
const MAX_UNCONFIRMED_BYTES = 16 * CHUNK_BYTES;
const COSTLY_EVENTS = new Set<SealedEvent | null>(['file-meta', 'text', 'profile', 'remember']);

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

/** Another device, across all its connections and restarts. */
export class PairedPeer implements Peer {
  private readonly reliable = new ReliableQueue();
  readonly unconfirmed = this.reliable.unconfirmedBytes;
  readonly messages = new Signal<[Message]>();
  readonly featureMessages = new Signal<[FeatureMessage]>();
  readonly restarted = new Signal();
  /** A new connection replaced the last, and whatever was not reliable may have been lost. */
  readonly reattached = new Signal();
  /** Two minutes have passed without the peer. It may still return. */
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

  readonly id: string;
  name: string;
  secret: string;
  /** Both ends hold the same one for as long as both remember what they have said. */
  sessionId?: string;
  /** Where it was dialled, if it is the host. */
  endpoints: Endpoint[] = [];
  hasEnded = false;
  liveHolds = 0;
  /** How many of this connection's messages the peer has said that it heard. */
  heardByPeer = 0;

  private channel: Channel | null = null;
  private launchId?: string;
  private abilities: readonly string[] = [];
  private owesReceipt = false;
  private liveInFlight: { number: number; bytes: number }[] = [];
  private unreceipted = 0;
  private readonly rateLimit: RateLimit;
  private readonly liveness: Liveness;

  /** A limited peer exchanges files and text only, and nothing of it is stored. */
  constructor(
    { peerId, name, secret, seenAt }: Stored<'peer'>,
    private readonly clock: Clock,
    readonly isLimited = false,
  ) {
    this.id = peerId;
    this.name = name;
    this.secret = secret;
    this.rateLimit = new RateLimit(clock);
    this.liveness = new Liveness(clock, seenAt, {
      onChange: () => this.status.changed(),
      onHeartbeatDue: () => this.beat(true),
      onSilent: () => this.takeChannel()?.close(),
      onLost: () => this.lost.emit(),
      onExpired: () => this.end('silent'),
    });
  }

  get state(): PeerState {
    return this.liveness.state;
  }

  get isAwaited(): boolean {
    return this.liveness.isAwaited;
  }

  get seenAt(): number {
    return this.liveness.seenAt;
  }

  /** How many messages have been sent on this connection. */
  get sentCount(): number {
    return this.channel?.sentCount ?? 0;
  }

  attach({ channel, greeting, pairing }: Introduction, sessionId: string | undefined): void {
    const hasRestarted = this.sessionId !== undefined && this.sessionId !== sessionId;
    const old = this.takeChannel();
    // Two running copies of one device would otherwise displace each other for ever.
    if (this.launchId === greeting.launchId) old?.close();
    else void old?.sayBye('replaced', this.clock);
    this.launchId = greeting.launchId;
    this.sessionId = sessionId;
    this.secret = pairing.secret;
    this.adopt(greeting);
    if (hasRestarted) {
      this.reliable.reset();
      this.restarted.emit();
    }
    this.channel = channel;
    for (const message of this.reliable.unconfirmed) channel.send(message);
    channel.read({
      onBytes: (count) => this.liveness.heardBytes(count),
      onMessage: (message) => this.receive(message),
      onViolation: () => void this.dismiss('protocol'),
      onClose: () => {
        this.channel = null;
        this.liveness.disconnected();
      },
    });
    this.reattached.emit();
    this.liveness.connected();
  }

  /** Waits two more minutes for a peer that is away. */
  awaitReturn(): void {
    if (!this.hasEnded && this.state !== 'connected') this.liveness.awaitReturn();
  }

  /** Ends it for good, and tells it why. */
  async dismiss(reason: Payload<'bye'>['reason']): Promise<void> {
    const channel = this.takeChannel();
    this.end(reason);
    await channel?.sayBye(reason, this.clock);
  }

  end(reason: LinkErrorCode): void {
    if (this.hasEnded) return;
    this.hasEnded = true;
    this.liveness.stop();
    this.takeChannel()?.close();
    this.reliable.reset();
    this.ended.emit(reason);
    this.status.changed();
  }

  /** Sends one of the link's own messages. */
  post<E extends SealedEvent>(event: E, payload: Payload<E>, bytes?: Uint8Array[]): void {
    if (event in reliableEvents) this.sendReliably(event, payload, bytes?.[0]);
    else this.channel?.send(packMessage(event, payload, bytes));
  }

  send<P>({ name, delivery }: LinkEvent<P>, payload: P, bytes: Uint8Array = NO_BYTES): boolean {
    if (bytes.length > CHUNK_BYTES) throw new RangeError('Send anything over 1 MiB as a file.');
    if (this.isLimited) return false;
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

  /** Returns whether anything changed. */
  private adopt({ peerName, abilities }: Payload<'profile'>): boolean {
    const isNew = peerName !== this.name || abilities.join() !== this.abilities.join();
    this.name = peerName;
    this.abilities = this.isLimited ? [] : abilities;
    return isNew;
  }

  private receive(message: Message | FeatureMessage): void {
    if (this.hasEnded) return;
    const isLive = message.event === null && message.order === 0;
    if (!this.rateLimit.admits(isLive || COSTLY_EVENTS.has(message.event)))
      return void this.dismiss('protocol');
    this.liveness.heardMessage();
    if (isLive) this.unreceipted += message.bytes.length;
    if (message.order > 0 || this.unreceipted >= RECEIPT_BYTES) void this.sendReceipt();
    if (message.order === 0 || this.reliable.admit(message.order)) this.deliver(message);
  }

  private deliver(message: Message | FeatureMessage): void {
    if (message.event === null) return void (this.isLimited || this.featureMessages.emit(message));
    if (message.event === 'bye') return this.end(message.payload.reason);
    if (message.event === 'heartbeat') this.onHeartbeat(message.payload);
    else if (message.event === 'profile' && this.adopt(message.payload)) this.status.changed();
    this.messages.emit(message);
  }

  /** One receipt covers all that arrived together. */
  private async sendReceipt(): Promise<void> {
    if (this.owesReceipt) return;
    this.owesReceipt = true;
    await this.channel?.caughtUp();
    if (this.owesReceipt) this.beat(false);
  }

  private onHeartbeat({ heard, kept, answer }: Payload<'heartbeat'>): void {
    this.heardByPeer = heard;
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

  private takeChannel(): Channel | null {
    const { channel } = this;
    this.channel = null;
    this.liveInFlight = [];
    this.heardByPeer = 0;
    return channel;
  }
}
