/** WebSocket frames (RFC 6455, section 5), with no loop over the bytes of our own peers' data. */
import { concatBytes } from '@noble/hashes/utils.js';

export const Opcode = { continuation: 0, text: 1, binary: 2, close: 8, ping: 9, pong: 10 } as const;
const FINAL = 0x80;
const MASKED = 0x80;
const EXTENSIONS = 0x70;
const MAX_HEADER_BYTES = 14;
const MAX_CONTROL_BYTES = 125;
/** Browsers split a message at 64 KiB or more. */
const MAX_FRAGMENTS = 1024;

/** A client must mask. Ours uses the key zero, which leaves the payload as it is. */
export function frameHeader(opcode: number, length: number, masked: boolean): Uint8Array {
  const extra = length < 126 ? 0 : length < 2 ** 16 ? 2 : 8;
  const header = new Uint8Array(2 + extra + (masked ? 4 : 0));
  header[0] = FINAL | opcode;
  header[1] = (masked ? MASKED : 0) | (extra === 0 ? length : extra === 2 ? 126 : 127);
  for (let place = 0; place < Math.min(extra, 4); place++) {
    header[1 + extra - place] = length >>> (8 * place);
  }
  return header;
}

function xorInJavaScript(words: Int32Array, key: number): void {
  for (let index = 0; index < words.length; index++) words[index] = (words[index] ?? 0) ^ key;
}

/** Gives whole messages, and the control frames that may come between their fragments. */
export class FrameReader {
  private readonly header = new Uint8Array(MAX_HEADER_BYTES);
  private readonly fields = new DataView(this.header.buffer);
  private headerLength = 0;
  private payload: Uint8Array | null = null;
  private filled = 0;
  private fragmented: { opcode: number; pieces: Uint8Array[]; length: number } | null = null;

  constructor(
    public maxPayload: number,
    private readonly onFrame: (opcode: number, payload: Uint8Array) => void,
    private readonly xorWords = xorInJavaScript,
  ) {}

  /** Throws on a malformed or oversized frame, before any room is set aside for it. */
  push(bytes: Uint8Array): void {
    let offset = 0;
    while (offset < bytes.length) {
      if (this.payload) {
        const piece = bytes.subarray(offset, offset + this.payload.length - this.filled);
        this.payload.set(piece, this.filled);
        this.filled += piece.length;
        offset += piece.length;
      } else {
        this.header[this.headerLength++] = bytes[offset++] ?? 0;
        if (this.headerLength >= 2 && this.headerLength === this.fullHeaderLength()) this.begin();
      }
      if (this.payload?.length === this.filled) this.end(this.payload);
    }
  }

  private fullHeaderLength(): number {
    const second = this.fields.getUint8(1);
    const short = second & ~MASKED;
    return 2 + (short === 126 ? 2 : short === 127 ? 8 : 0) + (second & MASKED ? 4 : 0);
  }

  private begin(): void {
    const { fields } = this;
    let length = fields.getUint8(1) & ~MASKED;
    if (length === 126) length = fields.getUint16(2);
    else if (length === 127) length = fields.getUint32(2) * 2 ** 32 + fields.getUint32(6);
    if (length > this.roomFor(fields.getUint8(0))) throw new Error('Oversized frame');
    this.payload = new Uint8Array(new ArrayBuffer((length + 3) & ~3), 0, length);
    this.filled = 0;
  }

  /** The longest payload that a frame with this first byte may have. */
  private roomFor(first: number): number {
    const opcode = first & 0x0f;
    if (first & EXTENSIONS) throw new Error('Extended frame');
    if (opcode >= Opcode.close && first & FINAL) return MAX_CONTROL_BYTES;
    const isExpected = this.fragmented
      ? opcode === Opcode.continuation
      : opcode === Opcode.text || opcode === Opcode.binary;
    if (!isExpected) throw new Error('Frame out of place');
    return this.maxPayload - (this.fragmented?.length ?? 0);
  }

  private end(payload: Uint8Array): void {
    if (this.fields.getUint8(1) & MASKED) {
      const [key] = new Int32Array(
        this.header.slice(this.headerLength - 4, this.headerLength).buffer,
      );
      // The payload starts its buffer, which is padded to whole words.
      if (key && payload.length > 0) this.xorWords(new Int32Array(payload.buffer), key);
    }
    this.payload = null;
    this.headerLength = 0;
    const first = this.fields.getUint8(0);
    const [opcode, isFinal] = [first & 0x0f, first >= FINAL];
    if (isFinal && opcode !== Opcode.continuation) return this.onFrame(opcode, payload);
    const message = (this.fragmented ??= { opcode, pieces: [], length: 0 });
    message.length += payload.length;
    if (message.pieces.push(payload) > MAX_FRAGMENTS) throw new Error('Too many fragments');
    if (!isFinal) return;
    this.fragmented = null;
    this.onFrame(message.opcode, concatBytes(...message.pieces));
  }
}
