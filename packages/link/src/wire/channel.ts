import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import * as v from 'valibot';
import type { Cipher, CipherKey, Clock } from '../ports';
import { tagSchema, type Message, type Payload } from './messages';
import { numberAsBytes, packMessage, unpackMessage } from './packing';
import type { FeatureMessage, PackedMessage } from './packing';
import type { WireMessage, Wire } from './wire';

const MAX_UNREAD_BYTES = 64 * 2 ** 20;
const FAREWELL_MS = 1000;
const MESSAGE_OVERHEAD_BYTES = 1024;

const encoder = new TextEncoder();

export interface ChannelReader {
  /** Part of a message, or more, has arrived. Nothing has vouched for it yet. */
  onBytes?(count: number): void;
  onMessage?(message: Message | FeatureMessage): void;
  /** The peer itself sealed something malformed, which no reconnection would mend. */
  onViolation?(): void;
  /** The socket closed, or bytes were damaged on the way. */
  onClose(): void;
}

/** One connection's encryption. The cipher is asynchronous, but messages keep their order. */
export class Channel {
  sentCount = 0;
  heardCount = 0;
  private openedCount = 0;
  private unreadBytes = 0;
  private isClosed = false;
  private reader: ChannelReader | null = null;
  private outbound: Promise<unknown> = Promise.resolve();
  private inbound: Promise<unknown> = Promise.resolve();

  private constructor(
    private readonly wire: Wire,
    private readonly sendKey: CipherKey,
    private readonly receiveKey: CipherKey,
  ) {}

  static async over(
    wire: Wire,
    cipher: Cipher,
    keys: { send: Uint8Array; receive: Uint8Array },
  ): Promise<Channel> {
    const [send, receive] = await Promise.all([
      cipher.importKey(keys.send),
      cipher.importKey(keys.receive),
    ]);
    return new Channel(wire, send, receive);
  }

  send({ event, pieces }: PackedMessage): void {
    if (this.isClosed) return;
    const nonce = numberAsBytes(this.sentCount++, 12);
    const sealing = this.sendKey.seal(nonce, encoder.encode(event), pieces).catch(() => null);
    this.outbound = this.outbound.then(async () => {
      const sealed = await sealing;
      if (sealed) this.wire.line.emit(event, bytesToHex(sealed.tag), sealed.ciphertext);
      else this.wire.close();
    });
  }

  /** The next message, for the handshake. Rejects if the connection fails first. */
  async next(): Promise<Message | FeatureMessage> {
    const wireMessage = await this.wire.next();
    if (!wireMessage) throw new Error('Closed');
    const plain = await this.open(wireMessage);
    this.heardCount++;
    return unpackMessage(wireMessage.event, plain);
  }

  /** A later reader takes the place of an earlier one. */
  read(reader: ChannelReader): void {
    this.reader = reader;
    this.wire.onBytes = (count) => this.isClosed || reader.onBytes?.(count);
    this.wire.read(
      (wireMessage) => this.receive(wireMessage),
      // What arrived before the close, such as a `bye`, is still read.
      () => void this.inbound.then(() => this.fail()),
    );
  }

  /** Resolves once everything that has arrived so far has been read. */
  caughtUp(): Promise<unknown> {
    return this.inbound;
  }

  /** Resolves once everything sent so far has been handed to the wire. */
  flushed(): Promise<unknown> {
    return this.outbound;
  }

  /** Closes once the peer has hung up on hearing why, or after a second. */
  async sayBye(reason: Payload<'bye'>['reason'], clock: Clock): Promise<void> {
    this.send(packMessage('bye', { reason }));
    await new Promise<void>((resolve) => {
      const cancel = clock.after(FAREWELL_MS, resolve);
      this.read({
        onClose() {
          cancel();
          resolve();
        },
      });
    });
    this.close();
  }

  close(): void {
    this.isClosed = true;
    this.wire.close();
  }

  private async open({ event, payload, bytes }: WireMessage): Promise<Uint8Array> {
    const nonce = numberAsBytes(this.openedCount++, 12);
    if (!(bytes instanceof Uint8Array)) throw new Error('Not sealed');
    const tag = hexToBytes(v.parse(tagSchema, payload));
    return this.receiveKey.open(nonce, encoder.encode(event), { ciphertext: bytes, tag });
  }

  private receive(wireMessage: WireMessage): void {
    const { bytes } = wireMessage;
    const cost = MESSAGE_OVERHEAD_BYTES + (bytes instanceof Uint8Array ? bytes.length : 0);
    this.unreadBytes += cost;
    if (this.unreadBytes > MAX_UNREAD_BYTES) return this.fail();
    const opening = this.open(wireMessage).catch(() => null);
    this.inbound = this.inbound.then(async () => {
      const plain = await opening;
      this.unreadBytes -= cost;
      if (plain) this.deliver(wireMessage.event, plain);
      else this.fail();
    });
  }

  private deliver(event: string, plain: Uint8Array): void {
    if (this.isClosed) return;
    this.heardCount++;
    let message: Message | FeatureMessage;
    try {
      message = unpackMessage(event, plain);
    } catch {
      return this.reader?.onViolation?.();
    }
    this.reader?.onMessage?.(message);
  }

  private fail(): void {
    if (this.isClosed) return;
    this.close();
    this.reader?.onClose();
  }
}
