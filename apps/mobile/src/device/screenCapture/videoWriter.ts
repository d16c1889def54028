import { files } from '@/device/files';
import type { CaptureRequest } from './types';
import { durationBytes, withDuration } from './webm';

/** Far more than the part of a WebM header that comes before its length. */
const MOST_HEADER_BYTES = 4096;

/** Stores a browser's slices of video so that the file plays, and seeks, after each. */
export function videoWriter({
  path,
  format,
}: Pick<CaptureRequest, 'path' | 'format'>): (
  slice: Uint8Array,
  durationMs: number,
) => Promise<void> {
  let durationAt: number | undefined;
  let stored = 0;
  return async (slice, durationMs) => {
    await files.append(path, slice);
    // A first slice can be as short as one byte.
    if (format.extension === 'webm' && !durationAt && stored < MOST_HEADER_BYTES) {
      const mended = withDuration(await files.read(path));
      if (mended) await files.write(path, mended.bytes);
      durationAt = mended?.durationAt;
    }
    stored += slice.length;
    if (durationAt) await files.writeAt(path, durationAt, durationBytes(durationMs));
  };
}
