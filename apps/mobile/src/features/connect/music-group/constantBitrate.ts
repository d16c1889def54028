import type { LocalFile } from '@/device/files/types';
import {
  atBitrate,
  borrowedBytes,
  frameBytes,
  HEADER_BYTES,
  isSeekTable,
  LONGEST_FRAME,
  meanFrameBytes,
  PADDED,
  readFrames,
  sideInfoBytes,
} from '@/runtime/music/mp3Frames';

const TOP_BITRATE = 14;
/** FFmpeg spreads this frame's length over the others, so it must be far shorter than they are. */
const INFO_BITRATE = 2;
const MOST_BORROWED = 511;
const HAS_FRAMES_AND_BYTES = 3;

function infoFrame(header: number, frames: number, fileBytes: number): Uint8Array {
  const frame = new Uint8Array(frameBytes(header));
  const [view, at] = [new DataView(frame.buffer), HEADER_BYTES + sideInfoBytes(header)];
  view.setInt32(0, header);
  frame.set(new TextEncoder().encode('Info'), at);
  view.setUint32(at + 4, HAS_FRAMES_AND_BYTES);
  view.setUint32(at + 8, frames);
  view.setUint32(at + 12, fileBytes);
  return frame;
}

/**
 * Players seek in an MP3 by proportion. Where its bitrate varies they land up to a second out, and
 * report the position that was asked for. This writes the same sound in frames of one
 * length, with no decoding. False if it is stopped, or the file is no MP3.
 */
export async function copyAtConstantBitrate(
  file: LocalFile,
  writeAt: (offset: number, bytes: Uint8Array) => Promise<void>,
  signal: AbortSignal,
): Promise<boolean> {
  const reservoir = new Uint8Array(MOST_BORROWED + LONGEST_FRAME);
  let [infoHeader, count, written, due] = [0, 0, 0, 0];

  const isMp3 = await readFrames(file, signal, async (frames) => {
    if (!frames[0]) return;
    if (!infoHeader) {
      infoHeader = atBitrate(frames[0].header, INFO_BITRATE);
      written = due = frameBytes(infoHeader);
      if (isSeekTable(frames[0])) frames.shift();
    }
    const mean = meanFrameBytes(atBitrate(infoHeader, TOP_BITRATE));
    const length = Math.floor(mean);
    const batch = new Uint8Array(MOST_BORROWED + frames.length * (length + 1));
    const view = new DataView(batch.buffer);
    const origin = written - MOST_BORROWED;
    let from = written;
    for (const { header, body } of frames) {
      // What a frame borrows moves to the new end of the frame before.
      const borrowed = count++ > 0 ? borrowedBytes(header, body) : 0;
      const at = written - origin;
      batch.set(reservoir.subarray(MOST_BORROWED - borrowed, MOST_BORROWED), at - borrowed);
      from = Math.min(from, written - borrowed);

      const widened = atBitrate(header, TOP_BITRATE);
      due += mean;
      const isPadded = HEADER_BYTES + body.length > length || written + length + 1 <= due;
      view.setInt32(at, isPadded ? widened | PADDED : widened);
      batch.set(body, at + HEADER_BYTES);
      written += length + Number(isPadded);

      const room = body.subarray(sideInfoBytes(header));
      reservoir.set(room, MOST_BORROWED);
      reservoir.set(reservoir.subarray(room.length, room.length + MOST_BORROWED));
    }
    await writeAt(from, batch.subarray(from - origin, written - origin));
  });
  if (!isMp3 || count === 0) return false;
  await writeAt(0, infoFrame(infoHeader, count, written));
  return true;
}
