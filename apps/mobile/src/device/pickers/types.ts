import type { LocalFile } from '../files/types';

/** Hears of a folder with nothing in it, by the names that lead to it. */
export type OnEmptyFolder = (folders: string[]) => unknown;

/** Each resolves to no files when the user cancels. None needs a permission. */
export interface Pickers {
  /** `types` are MIME types, such as `audio/*`. */
  files: (options?: { types?: string[]; multiple?: boolean }) => Promise<LocalFile[]>;
  /**
   * Copies of the photos, not encoded again: HEIC stays HEIC, and EXIF rotation is not applied.
   * Android's photo picker blanks a photo's place, redates it, and copies even a long video. So with
   * `videos`, which is for passing files on, its document picker gives the files themselves.
   */
  photos: (options?: { videos?: boolean; multiple?: boolean }) => Promise<LocalFile[]>;
  /** Every file under a folder, each with its `folders`. */
  folder: (onEmpty?: OnEmptyFolder) => Promise<LocalFile[]>;
  /** Deletes the copies that a phone's pickers have made. For the launch, when none is in use. */
  discardCopies: () => void;
}
