import { UserError } from '@/core/errors';
import type { Pixels, Size } from '@/core/images/pixels';
import type { Bytes, LocalFile } from '../files/types';

export interface Jpeg extends Size {
  bytes: Bytes;
}

export interface JpegOrder {
  /** The longer edge at most, in pixels. */
  side: number;
  /** From 0 to 1. */
  quality: number;
}

export interface PhotoOrder extends JpegOrder {
  /** The grey that clear parts become, from 0 for black to 1 for white, which is the default. */
  ground?: number;
}

export interface Images {
  /** Any photo that the system can read, with its EXIF rotation applied. */
  uprightJpeg: (photo: LocalFile, order: PhotoOrder) => Promise<Jpeg>;
  decodeJpeg: (jpeg: Jpeg) => Promise<Pixels>;
  /** A `data:` URI, for an `Image`. */
  jpegUri: (bytes: Bytes) => string;
}

export const isOpaque = ({ mimeType }: LocalFile): boolean =>
  /^image\/(jpeg|hei[cf])$/.test(mimeType);

export function unreadableImage({ name }: LocalFile): UserError {
  return new UserError(`“${name}” could not be read as an image. Try a JPEG or PNG.`);
}
