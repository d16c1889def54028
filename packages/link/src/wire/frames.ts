/** WebSocket frames (RFC 6455, section 5), with no loop over the bytes of our own peers' data. */

export const Opcode = { text: 1, binary: 2 } as const;
const FINAL = 0x80;
const MASKED = 0x80;
const MAX_HEADER_BYTES = 14;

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

/** Unmasks by 32-bit words. The payload starts its buffer, which is padded to whole words. */
function unmask(payload: Uint8Array, key: Uint8Array): void {
  const word = new Int32Array(key.slice().buffer)[0] ?? 0;
  if (word === 0) return;
  const words = new Int32Array(payload.buffer);
  for (let index = 0; index < words.length; index++) words[index] = (words[index] ?? 0) ^ word;
}

export class FrameReader {
  private readonly header = new Uint8Array(MAX_HEADER_BYTES);
  private readonly fields = new DataView(this.header.buffer);
  private headerLength = 0;
  private payload: Uint8Array | null = null;
  private filled = 0;

  constructor(
    public maxPayload: number,
    private readonly onFrame: (opcode: number, payload: Uint8Array) => void,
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
    if ((fields.getUint8(0) & 0xf0) !== FINAL) throw new Error('Fragmented or extended frame');
    let length = fields.getUint8(1) & ~MASKED;
    if (length === 126) length = fields.getUint16(2);
    else if (length === 127) length = fields.getUint32(2) * 2 ** 32 + fields.getUint32(6);
    if (length > this.maxPayload) throw new Error('Oversized frame');
    this.payload = new Uint8Array(new ArrayBuffer((length + 3) & ~3), 0, length);
    this.filled = 0;
  }

  private end(payload: Uint8Array): void {
    if (this.fields.getUint8(1) & MASKED) {
      unmask(payload, this.header.subarray(this.headerLength - 4, this.headerLength));
    }
    this.payload = null;
    this.headerLength = 0;
    this.onFrame(this.fields.getUint8(0) & 0x0f, payload);
  }
}
