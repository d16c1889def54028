import { sleep } from '@/core/async';
import type { LocalFile } from '@/device/files/types';

/** By the header's version bits: MPEG 2.5, none, 2 and 1. */
const RATE_DIVISORS = [4, 0, 2, 1];
const SAMPLE_RATES = [44_100, 48_000, 32_000];
const MPEG1_KBPS = [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320];
const MPEG2_KBPS = [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160];

export const HEADER_BYTES = 4;
export const LONGEST_FRAME = 1441;
export const PADDED = 0x200;
const NO_CHECKSUM = 0x1_0000;
const BITRATE = 0xf000;
/** Sync, version, layer and sample rate, which all the frames of a stream share. */
const STREAM = 0xfffe_0c00;
const ID3 = 0x49_44_33;

const WINDOW = 1024 * 1024;
const MOST_JUNK = 128 * 1024;

const isMpeg1 = (header: number): boolean => ((header >>> 19) & 3) === 3;
const samplesAFrame = (header: number): number => (isMpeg1(header) ? 1152 : 576);
/** Infinite where the header's version or rate is a reserved one. */
const sampleRate = (header: number): number =>
  (SAMPLE_RATES[(header >>> 10) & 3] ?? Infinity) / (RATE_DIVISORS[(header >>> 19) & 3] ?? 0);

/** With the fraction that padded frames make up. It is 0 for what is no Layer III header. */
export function meanFrameBytes(header: number): number {
  if (header >>> 21 !== 0x7ff || ((header >>> 17) & 3) !== 1) return 0;
  const kbps = (isMpeg1(header) ? MPEG1_KBPS : MPEG2_KBPS)[(header >>> 12) & 15] ?? 0;
  return (125 * kbps * samplesAFrame(header)) / sampleRate(header);
}

export function frameBytes(header: number): number {
  const bytes = Math.floor(meanFrameBytes(header));
  return bytes && bytes + (header & PADDED ? 1 : 0);
}

export function sideInfoBytes(header: number): number {
  const isMono = ((header >>> 6) & 3) === 3;
  return isMpeg1(header) ? (isMono ? 17 : 32) : isMono ? 9 : 17;
}

/** How much of a frame's sound lies in the frames before it: the bit reservoir. */
export const borrowedBytes = (header: number, body: Uint8Array): number =>
  isMpeg1(header) ? (body[0]! << 1) | (body[1]! >> 7) : body[0]!;

/** With no padding and no checksum. `index` runs from 1, the lowest rate, to 14. */
export const atBitrate = (header: number, index: number): number =>
  (header & ~(BITRATE | PADDED)) | (index << 12) | NO_CHECKSUM;

const ofOneStream = (header: number, other: number): boolean => ((header ^ other) & STREAM) === 0;

const isId3Tag = (header: number): boolean => header >>> 8 === ID3 && (header & 0xff) <= 4;

/** Any bytes may look like a header, so the first of a run must be followed by another. */
function startsFrame(view: DataView, at: number, stream: number, isInSync: boolean): boolean {
  const header = view.getInt32(at);
  const next = at + frameBytes(header);
  return (
    next > at &&
    next + (isInSync ? 0 : HEADER_BYTES) <= view.byteLength &&
    ofOneStream(header, stream) &&
    (isInSync || ofOneStream(header, view.getInt32(next)))
  );
}

export interface Frame {
  header: number;
  /** The side information, then the room for sound. */
  body: Uint8Array;
}

/** An encoder's own first frame, which holds a rough table for seeking in place of sound. */
export const isSeekTable = ({ body }: Frame): boolean =>
  /^\0+(Xing|Info|VBRI)/.test(String.fromCharCode(...body.subarray(0, 36)));

/** Hands over a file's Layer III frames in batches. False if it is stopped, or much is something else. */
export async function readFrames(
  file: LocalFile,
  signal: AbortSignal | undefined,
  onFrames: (frames: Frame[]) => Promise<void>,
): Promise<boolean> {
  let [start, junk, first, isInSync] = [0, 0, 0, false];
  for (let isLast = false; !isLast && junk < MOST_JUNK;) {
    // A phone reads files synchronously, and the link needs its turn.
    if (start > 0) await sleep(0);
    if (signal?.aborted) return false;
    const bytes = await file.read(start, WINDOW);
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    isLast = bytes.length < WINDOW;
    const end = bytes.length - HEADER_BYTES - (isLast ? 0 : LONGEST_FRAME);
    const frames: Frame[] = [];
    let at = 0;
    while (at < end && junk < MOST_JUNK) {
      const header = view.getInt32(at);
      isInSync = startsFrame(view, at, first || header, isInSync);
      if (isInSync) {
        const next = at + frameBytes(header);
        first ||= header;
        const bodyAt = at + HEADER_BYTES + (header & NO_CHECKSUM ? 0 : 2);
        frames.push({ header, body: bytes.subarray(bodyAt, next) });
        at = next;
      } else if (isId3Tag(header)) {
        at += 10 + bytes.subarray(at + 6, at + 10).reduce((size, byte) => size * 128 + byte, 0);
      } else {
        at++;
        junk++;
      }
    }
    await onFrames(frames);
    start += at;
  }
  return junk + Math.abs(file.size - start) < file.size / 10;
}

/** The length in seconds, by counting the frames. Undefined if much of the file is something else. */
export async function countedSeconds(file: LocalFile): Promise<number | undefined> {
  let [count, header] = [0, 0];
  const isMp3 = await readFrames(file, undefined, async (frames) => {
    count += frames.length;
    if (header || !frames[0]) return;
    header = frames[0].header;
    if (isSeekTable(frames[0])) count--;
  });
  return isMp3 ? (count * samplesAFrame(header)) / sampleRate(header) : undefined;
}
