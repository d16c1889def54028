const BITRATE_CODES = { 32: 0x10, 192: 0xb0 };
const FRAME_SECONDS = 1152 / 48_000;

/** A playable MP3 of silence, mono at 48 kHz, with an ID3v2.4 title if one is given. */
export function silentMp3(seconds: number, title?: string, kbps: 32 | 192 = 32): Buffer {
  const frame = Buffer.alloc(3 * kbps);
  frame.set([0xff, 0xfb, BITRATE_CODES[kbps] | 0x04, 0xc0]);
  const sound = Buffer.alloc(Math.round(seconds / FRAME_SECONDS) * frame.length, frame);
  if (!title) return sound;
  const text = Buffer.from(`\x03${title}`);
  const head = [...Buffer.from('ID3'), 4, 0, 0, 0, 0, 0, text.length + 10];
  const field = [...Buffer.from('TIT2'), 0, 0, 0, text.length, 0, 0];
  return Buffer.concat([Buffer.from([...head, ...field]), text, sound]);
}
