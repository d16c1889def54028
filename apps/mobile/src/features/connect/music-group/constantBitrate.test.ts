import fc from 'fast-check';
import { encodePcm } from '@/core/sound/wav';
import { files } from '@/device/files';
import { readMp3 } from '@/runtime/music/mp3';
import { memorySource } from '@/testing/memory/files';
import { silentMp3 } from '@/testing/mp3';
import { copyAtConstantBitrate } from './constantBitrate';

// MPEG 1 stereo at 44.1 kHz: 36 bytes of header and side information, then the room for sound.
const HEAD = 36;
const KBPS = { 1: 32, 9: 128, 14: 320 };
const lengthAt = (kbps) => (144_000 * kbps) / 44_100;

async function copyOf(bytes, signal = new AbortController().signal) {
  await files.remove('copy.mp3');
  const writeAt = (at, part) => files.writeAt('copy.mp3', at, part);
  const isCopied = await copyAtConstantBitrate(memorySource('a.mp3', bytes), writeAt, signal);
  return isCopied && Buffer.from(await files.read('copy.mp3'));
}

/** Each frame leaves `spare` of its room, or as much as it may, to the next. */
function variableStream(plans) {
  let [stream, borrowed] = [Buffer.alloc(0), 0];
  const sounds = [];
  const frames = plans.map(({ index, padding, spare }, number) => {
    const frame = Buffer.alloc(Math.floor(lengthAt(KBPS[index])) + padding);
    frame.set([0xff, 0xfb, (index << 4) | (padding << 1), 0, borrowed >> 1, borrowed << 7]);
    for (let at = HEAD; at < frame.length; at++) frame[at] = 1 + ((at * 7 + number) % 250);
    stream = Buffer.concat([stream.subarray(stream.length - borrowed), frame.subarray(HEAD)]);
    borrowed = Math.min(spare, stream.length);
    sounds.push(stream.subarray(0, stream.length - borrowed));
    return frame;
  });
  return { bytes: Buffer.concat(frames), sounds };
}

const plan = fc.record({
  index: fc.constantFrom(1, 9, 14),
  padding: fc.nat(1),
  spare: fc.nat(511),
});

test('every frame keeps its sound, and lies where its time says', async () => {
  const { bytes, sounds } = variableStream(fc.sample(plan, { seed: 6, numRuns: 5000 }));
  const seekTable = Buffer.alloc(417);
  seekTable.set([0xff, 0xfb, 0x90]);
  seekTable.write('Xing', HEAD);
  const tagged = [
    silentMp3(0, 'Title'),
    Buffer.alloc(9),
    seekTable,
    bytes,
    Buffer.alloc(128, 'TAG'),
  ];
  const copy = await copyOf(Buffer.concat(tagged));

  const start = Math.floor(lengthAt(40));
  let [at, furthest] = [start, 0];
  const changed = sounds.filter((sound, number) => {
    const borrowed = copy.readUInt16BE(at + 4) >> 7;
    const end = at + Math.floor(lengthAt(320)) + ((copy[at + 2] >> 1) & 1);
    const kept = Buffer.concat([copy.subarray(at - borrowed, at), copy.subarray(at + HEAD, end)]);
    furthest = Math.max(furthest, Math.abs(at - start - number * lengthAt(320)));
    at = end;
    return !sound.equals(kept.subarray(0, sound.length));
  });
  expect([changed.length, at]).toEqual([0, copy.length]);
  expect(furthest).toBeLessThan(3);
  expect((await readMp3(memorySource('copy.mp3', copy))).durationMs).toBe(130_612);
});

test('what is not an MP3 throughout, or is no longer wanted, is not copied', async () => {
  const quiet = Float32Array.from({ length: 200_000 }, (_, at) => Math.sin(at / 9) / 4000);
  const { bytes } = variableStream(fc.sample(plan, { seed: 6, numRuns: 50 }));
  expect(await copyOf(encodePcm(quiet, 16))).toBe(false);
  expect(await copyOf('')).toBe(false);
  expect(await copyOf(Buffer.concat([silentMp3(10), bytes]))).toBe(false);
  expect(await copyOf(bytes, AbortSignal.abort())).toBe(false);
});
