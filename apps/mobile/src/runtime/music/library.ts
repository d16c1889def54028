import { sleep, type Job } from '@/core/async';
import { isDiskFull } from '@/core/errors';
import { files } from '@/device/files';
import type { LocalFile } from '@/device/files/types';
import { newId } from '@/device/ids';
import { tracks, type Track } from './tracks.records';

export interface ImportResult {
  added: Track[];
  /** How many were in the library already. */
  known: number;
  refused: { name: string; reason: string }[];
}

const DAMAGED = 'damaged, or not an MP3';
const COMPARED_AT_ONCE = 1024 * 1024;

async function addTrack(file: LocalFile, addedAt: number): Promise<Track | null> {
  const { readMp3 } = await import('./mp3');
  const facts = await readMp3(file).catch(() => null);
  if (!facts) return null;
  const id = newId();
  const track: Track = {
    ...facts,
    id,
    uri: `music/${id}.mp3`,
    title: facts.title ?? file.name.replace(/(.)\.[^.]+$/, '$1'),
    fileName: file.name,
    bytes: file.size,
    addedAt,
  };
  await files.copyIn(file, track.uri);
  await tracks.put(track).catch(async (error: unknown) => {
    await files.remove(track.uri);
    throw error;
  });
  return track;
}

async function sameBytes(file: LocalFile, track: Track): Promise<boolean> {
  if ((await files.size(track.uri)) !== file.size) return false;
  for (let at = 0; at < file.size; at += COMPARED_AT_ONCE) {
    const picked = await file.read(at, COMPARED_AT_ONCE);
    const kept = await files.read(track.uri, at, COMPARED_AT_ONCE);
    for (let index = 0; index < picked.length; index++) {
      if (picked[index] !== kept[index]) return false;
    }
    // A phone reads files synchronously, and the screen needs its turn.
    await sleep(0);
  }
  return true;
}

async function isAmong(file: LocalFile, library: Track[]): Promise<boolean> {
  for (const track of library) {
    const alike = track.bytes === file.size && track.fileName === file.name;
    if (alike && (await sameBytes(file, track))) return true;
  }
  return false;
}

/** Copies MP3s into the library. One that fails is reported, and the rest go on. */
export async function importTracks(
  picked: LocalFile[],
  { onProgress, signal }: Job = {},
): Promise<ImportResult> {
  const result: ImportResult = { added: [], known: 0, refused: [] };
  const library = await tracks.all();
  const start = Math.max(Date.now(), (library.at(-1)?.addedAt ?? 0) + 1);
  for (const [index, file] of picked.entries()) {
    if (signal?.aborted) break;
    onProgress?.(index / picked.length);
    try {
      if (await isAmong(file, [...library, ...result.added])) {
        result.known++;
        continue;
      }
      const track = await addTrack(file, start + index);
      if (track) result.added.push(track);
      else result.refused.push({ name: file.name, reason: DAMAGED });
    } catch (error) {
      const reason = isDiskFull(error) ? 'storage is full' : 'it could not be copied';
      result.refused.push({ name: file.name, reason });
    }
  }
  return result;
}

export function trackFile(track: Track): Promise<LocalFile> {
  return files.open(track.uri, track.fileName);
}
