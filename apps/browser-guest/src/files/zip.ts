import { Zip, ZipPassThrough } from 'fflate';
import { clamp } from '@/core/numbers/format';
import { readBlob } from './blobInbox';

/** What a ZIP without the 64-bit extension can list. */
export const MOST_ENTRIES = 65_535;
const PIECE_BYTES = 8 * 2 ** 20;
const ZIP_YEARS = [Date.UTC(1980, 0, 2), Date.UTC(2099, 0)] as const;

/** Stored, and made of slices of the files' own Blobs, so that it takes no more of the browser's room. */
export async function zipOf(
  files: readonly [path: string, file: File][],
  onBytes: (count: number) => void,
): Promise<Blob> {
  const pieces: BlobPart[] = [];
  const slices = new WeakMap<Uint8Array, Blob>();
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    pieces.push(slices.get(bytes) ?? bytes);
  });
  for (const [path, file] of files) {
    const entry = new ZipPassThrough(path);
    entry.mtime = clamp(file.lastModified, ...ZIP_YEARS);
    zip.add(entry);
    for (let offset = 0; offset < file.size; offset += PIECE_BYTES) {
      const bytes = await readBlob(file, offset, PIECE_BYTES);
      slices.set(bytes, file.slice(offset, offset + PIECE_BYTES));
      entry.push(bytes);
      onBytes(bytes.length);
    }
    entry.push(new Uint8Array(0), true);
  }
  zip.end();
  return new Blob(pieces);
}
