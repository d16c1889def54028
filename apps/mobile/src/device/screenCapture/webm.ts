const SEGMENT = 0x18_53_80_67;
const INFO = 0x15_49_a9_66;
const DURATION = 0x44_89;
/** The duration's id, then a size of eight bytes. */
const DURATION_HEAD = [0x44, 0x89, 0x88];

/** Where one EBML element's parts lie. */
interface Element {
  id: number;
  start: number;
  sizeAt: number;
  bodyAt: number;
  end: number;
}

const numberOf = (bytes: Uint8Array): number => bytes.reduce((sum, byte) => sum * 256 + byte, 0);

function elementsIn(bytes: Uint8Array, from: number, to: number): Element[] {
  // An id or a size is one byte longer than its count of leading zeros.
  const lengthAt = (at: number): number => Math.clz32(bytes[at] ?? 0) - 23;
  const elements: Element[] = [];
  for (let start = from; start < to; start = elements.at(-1)!.end) {
    const sizeAt = start + lengthAt(start);
    const bodyAt = sizeAt + lengthAt(sizeAt);
    const size = bytes.slice(sizeAt, bodyAt);
    size[0]! &= 0xff >> size.length;
    const id = numberOf(bytes.subarray(start, sizeAt));
    elements.push({ id, start, sizeAt, bodyAt, end: bodyAt + numberOf(size) });
  }
  return elements;
}

/** In milliseconds, which is the time scale of every browser's recorder. */
export function durationBytes(ms: number): Uint8Array {
  const bytes = new Uint8Array(8);
  new DataView(bytes.buffer).setFloat64(0, ms);
  return bytes;
}

/**
 * A browser writes WebM as a live stream with no length, in which players will not seek. This gives
 * the stream's start a place for `durationBytes`. Null while too little of the header is there.
 */
export function withDuration(start: Uint8Array): { bytes: Uint8Array; durationAt: number } | null {
  const find = (id: number, from: number): Element | undefined =>
    elementsIn(start, from, start.length).find((element) => element.id === id);
  const segment = find(SEGMENT, 0);
  const info = segment && find(INFO, segment.bodyAt);
  if (!info || info.end > start.length) return null;

  const kept = elementsIn(start, info.bodyAt, info.end)
    .filter(({ id }) => id !== DURATION)
    .flatMap((element) => [...start.subarray(element.start, element.end)]);
  const body = [...kept, ...DURATION_HEAD, ...durationBytes(0)];
  const size = [0x40 | (body.length >> 8), body.length & 0xff];
  const head = [...start.subarray(0, info.sizeAt), ...size, ...body];
  const bytes = new Uint8Array(head.length + start.length - info.end);
  bytes.set(head);
  bytes.set(start.subarray(info.end), head.length);
  return { bytes, durationAt: head.length - 8 };
}
