import { parseFromTokenizer } from 'music-metadata';
import { fromBlob } from 'strtok3';
import type { LocalFile } from '@/device/files/types';
import { countedSeconds } from './mp3Frames';

export interface Mp3Facts {
  title?: string;
  artist?: string;
  durationMs: number;
}

const WINDOW = 256 * 1024;
const SPARE_READS = 10_000;
const MIN_BYTES_PER_READ = 8;
/** MPEG audio's lowest rate, 8 kbit/s. */
const MIN_BYTES_PER_SECOND = 1000;

/**
 * The little of a Blob that the parser uses. It asks for a few bytes at a time, and each read of a
 * phone's file opens it anew, so reads are served from a window.
 */
function asBlob(file: LocalFile): Blob {
  let held = { start: 0, bytes: new Uint8Array() };
  let reads = 0;
  async function read(start: number, end: number): Promise<ArrayBuffer> {
    // In erased storage every byte looks like the start of a frame, and the search would take hours.
    if (++reads > SPARE_READS + start / MIN_BYTES_PER_READ)
      throw new Error('No frames were found.');
    if (start < held.start || end > held.start + held.bytes.length) {
      held = { start, bytes: await file.read(start, Math.max(WINDOW, end - start)) };
    }
    return new Uint8Array(held.bytes.subarray(start - held.start, end - held.start)).buffer;
  }
  return {
    size: file.size,
    slice: (start: number, end: number) => ({ arrayBuffer: () => read(start, end) }),
  } as Blob;
}

/** A tag with several values comes joined, each with its own terminator or byte order mark. */
function firstValue(tag = ''): string | undefined {
  return (
    tag
      .trim()
      .split(/[\0\uFEFF]/, 1)[0]
      ?.trim() || undefined
  );
}

/** Null for a file that holds no MP3 sound, or far less than it declares. */
export async function readMp3(file: LocalFile): Promise<Mp3Facts | null> {
  // Named by extension: the parser's look-up by MIME type breaks once Metro has transformed it.
  const tokenizer = fromBlob(asBlob(file), { fileInfo: { path: '.mp3' } });
  const { common, format } = await parseFromTokenizer(tokenizer, {
    skipCovers: true,
    duration: true,
  });
  if (!format.codec?.includes('Layer 3')) return null;
  // The parser takes four equal frames for a constant bit rate, but a quiet start has them too.
  const counted = format.codecProfile === 'CBR' ? await countedSeconds(file) : undefined;
  const seconds = counted ?? format.duration ?? 0;
  if (!(seconds > 0)) return null;
  if (file.size < seconds * MIN_BYTES_PER_SECOND * 0.9) return null;
  return {
    title: firstValue(common.title),
    artist: firstValue(common.artist),
    durationMs: Math.round(seconds * 1000),
  };
}
