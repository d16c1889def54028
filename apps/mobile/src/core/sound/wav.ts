export interface WavFormat {
  sampleRate: number;
  channels: number;
  bits: number;
  /** 1 for integers and 3 for floats. */
  encoding?: number;
}

export const WAV_HEADER_BYTES = 44;

export function bytesPerSecond({ sampleRate, channels, bits }: WavFormat): number {
  return (sampleRate * channels * bits) / 8;
}

export function wavHeader(format: WavFormat, dataBytes: number): Uint8Array<ArrayBuffer> {
  const header = new Uint8Array(WAV_HEADER_BYTES);
  const view = new DataView(header.buffer);
  header.set(new TextEncoder().encode('RIFF....WAVEfmt ....................data'));
  view.setUint32(4, WAV_HEADER_BYTES - 8 + dataBytes, true);
  view.setUint32(16, 16, true);
  view.setUint16(20, format.encoding ?? 1, true);
  view.setUint16(22, format.channels, true);
  view.setUint32(24, format.sampleRate, true);
  view.setUint32(28, bytesPerSecond(format), true);
  view.setUint16(32, (format.channels * format.bits) / 8, true);
  view.setUint16(34, format.bits, true);
  view.setUint32(40, dataBytes, true);
  return header;
}

/** Finds the format and the start of the samples in a file's first bytes. Null if it is no WAV. */
export function readWavHeader(head: Uint8Array): { format: WavFormat; dataOffset: number } | null {
  const view = new DataView(head.buffer, head.byteOffset, head.byteLength);
  const nameAt = (offset: number): string =>
    String.fromCharCode(...head.subarray(offset, offset + 4));
  if (nameAt(0) !== 'RIFF' || nameAt(8) !== 'WAVE') return null;
  let format: WavFormat | undefined;
  for (let at = 12; at + 8 <= head.length;) {
    if (nameAt(at) === 'data') return format ? { format, dataOffset: at + 8 } : null;
    if (nameAt(at) === 'fmt ' && at + 24 <= head.length) {
      format = {
        encoding: view.getUint16(at + 8, true),
        channels: view.getUint16(at + 10, true),
        sampleRate: view.getUint32(at + 12, true),
        bits: view.getUint16(at + 22, true),
      };
    }
    const size = view.getUint32(at + 4, true);
    at += 8 + size + (size % 2);
  }
  return null;
}

/** Samples of −1 to 1 as little-endian integers. What lies beyond is clipped. */
export function encodePcm(samples: Float32Array, bits: 16 | 24): Uint8Array<ArrayBuffer> {
  const width = bits / 8;
  const top = 2 ** (bits - 1);
  const bytes = new Uint8Array(samples.length * width);
  for (let index = 0, at = 0; index < samples.length; index++, at += width) {
    const scaled = Math.round((samples[index] ?? 0) * top);
    const value = scaled >= top ? top - 1 : scaled < -top ? -top : scaled;
    bytes[at] = value;
    bytes[at + 1] = value >> 8;
    if (width === 3) bytes[at + 2] = value >> 16;
  }
  return bytes;
}
