import { imageSize } from 'image-size';
import { UserError } from '@/core/errors';
import type { Size } from '@/core/images/pixels';
import type { LocalFile } from '../files/types';

/** Above a 108-megapixel camera. A picture is decoded whole, at four bytes a pixel. */
const MOST_MEGAPIXELS = 120;
/** A JPEG states its size after its EXIF, colour profile and depth map. */
const HEADER_BYTES = 2 * 1024 * 1024;

function statedSize(header: Uint8Array): Size | null {
  try {
    return imageSize(header);
  } catch {
    return null;
  }
}

/** Refuses a picture that would fill the memory. One whose header is unknown is left to the decoder. */
export async function checkImageSize(
  photo: LocalFile,
  advice = 'Use a smaller copy.',
): Promise<void> {
  const size = statedSize(await photo.read(0, Math.min(photo.size, HEADER_BYTES)));
  const megapixels = size ? (size.width * size.height) / 1e6 : 0;
  if (megapixels <= MOST_MEGAPIXELS) return;
  throw new UserError(
    `“${photo.name}” has ${Math.ceil(megapixels)} megapixels, and the limit is ${MOST_MEGAPIXELS}. ${advice}`,
  );
}
