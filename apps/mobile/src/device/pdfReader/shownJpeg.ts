import type { Bytes } from '../files/types';
import { images } from '../images';

export interface ShownJpeg {
  /** For an `Image`. One that has loaded stays after `release`. */
  uri: string;
  release?: () => void;
}

export const shownJpeg = (bytes: Bytes): ShownJpeg => ({ uri: images.jpegUri(bytes) });
