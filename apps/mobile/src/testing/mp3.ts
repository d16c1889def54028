const FRAME_BYTES = 96;
const FRAME_SECONDS = 1152 / 48_000;

/** A playable MP3 of silence, 32 kbit/s mono at 48 kHz, with an ID3v2.4 title if one is given. */
export function silentMp3(seconds: number, title?: string): Buffer {
  const frame = Buffer.alloc(FRAME_BYTES);
  frame.set([0xff, 0xfb, 0x14, 0xc0]);
  const sound = Buffer.alloc(Math.round(seconds / FRAME_SECONDS) * FRAME_BYTES, frame);
  if (!title) return sound;
  const text = Buffer.from(`\x03${title}`);
  const head = [...Buffer.from('ID3'), 4, 0, 0, 0, 0, 0, text.length + 10];
  const field = [...Buffer.from('TIT2'), 0, 0, 0, text.length, 0, 0];
  return Buffer.concat([Buffer.from([...head, ...field]), text, sound]);
}
