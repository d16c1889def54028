import type { RawSocket } from '../ports';
import { FrameReader, frameHeader, Opcode } from './frames';
import { CHUNK_BYTES } from './messages';
import type { Answer } from './requests';
import { acceptsUpgrade } from './upgrade';

export const MAX_FRAME_BYTES = 2 * CHUNK_BYTES;
const MAX_UNPAIRED_BYTES = 4096;
const MAX_UNPAIRED_FRAMES = 32;
const HEAD_END = '\r\n\r\n';

const encoder = new TextEncoder();
const decoder = new TextDecoder();

/** One end of a WebSocket over a raw socket. Any fault closes it. */
export class RawWebSocket {
  onOpen = (): void => {};
  onMessage: (data: string | Uint8Array) => void = () => {};
  onBytes: (count: number) => void = () => {};
  onClose = (): void => {};
  isFromPage = false;

  private head: string | null = '';
  private framesLeft = MAX_UNPAIRED_FRAMES;
  private unsent: Uint8Array[] = [];
  private isClosed = false;
  private isAnswered = false;
  private readonly reader: FrameReader;

  /** A client passes the request to open with; a server, how it answers one. */
  constructor(
    private readonly socket: RawSocket,
    private readonly opening: string | ((request: string) => Answer | null),
  ) {
    this.reader = new FrameReader(
      MAX_UNPAIRED_BYTES,
      (opcode, payload) => this.onFrame(opcode, payload),
      socket.xorWords,
    );
    if (typeof opening === 'string') this.write(encoder.encode(opening));
    socket.read(
      (bytes) => this.onData(bytes),
      () => this.close(),
    );
  }

  trust(): void {
    this.reader.maxPayload = MAX_FRAME_BYTES;
    this.framesLeft = Infinity;
  }

  send(data: string | Uint8Array): void {
    if (typeof data === 'string') this.sendFrame(Opcode.text, encoder.encode(data));
    else this.sendFrame(Opcode.binary, data);
  }

  close(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.socket.close();
    this.onClose();
  }

  private sendFrame(opcode: number, payload: Uint8Array): void {
    this.write(frameHeader(opcode, payload.length, typeof this.opening === 'string'));
    this.write(payload);
  }

  /** An event is two frames, and each write is a native call: gather what is sent together. */
  private write(piece: Uint8Array): void {
    if (this.unsent.push(piece) > 1) return;
    void Promise.resolve().then(() => {
      const pieces = this.unsent;
      this.unsent = [];
      if (!this.isClosed) this.socket.write(pieces);
    });
  }

  private onData(bytes: Uint8Array): void {
    if (this.isClosed || this.isAnswered) return;
    this.onBytes(bytes.length);
    try {
      this.reader.push(this.head === null ? bytes : this.readHead(this.head, bytes));
    } catch {
      this.close();
    }
  }

  /** Returns what follows the HTTP head. */
  private readHead(before: string, bytes: Uint8Array): Uint8Array {
    const text = before + String.fromCharCode(...bytes.subarray(0, MAX_UNPAIRED_BYTES));
    const end = text.indexOf(HEAD_END);
    if (end < 0) {
      if (text.length >= MAX_UNPAIRED_BYTES) throw new Error('Oversized head');
      this.head = text;
      return new Uint8Array(0);
    }
    const head = text.slice(0, end + HEAD_END.length);
    if (typeof this.opening !== 'string') this.answer(this.opening(head));
    else if (!acceptsUpgrade(this.opening, head)) throw new Error('Not a host');
    if (this.isAnswered) return new Uint8Array(0);
    this.head = null;
    this.onOpen();
    return bytes.subarray(head.length - before.length);
  }

  /** After a whole response the browser closes, since closing here could lose its end. */
  private answer(answer: Answer | null): void {
    if (!answer) throw new Error('Not a guest');
    this.write(encoder.encode(answer.head));
    if (answer.body) this.write(answer.body);
    else this.isFromPage = answer.isFromPage;
    this.isAnswered = answer.body !== undefined;
  }

  private onFrame(opcode: number, payload: Uint8Array): void {
    if (this.isClosed || --this.framesLeft < 0) throw new Error('Too many frames');
    if (opcode === Opcode.binary) this.onMessage(payload);
    else if (opcode === Opcode.text && payload.length <= MAX_UNPAIRED_BYTES) {
      this.onMessage(decoder.decode(payload));
    } else if (opcode === Opcode.ping) this.sendFrame(Opcode.pong, payload);
    else if (opcode !== Opcode.pong)
      throw new Error('Closed, or a frame that Socket.IO never sends');
  }
}
