import type { FileSource } from '../files/types';

/** Each resolves to no files when the user cancels. None needs a permission. */
export interface Pickers {
  /** `types` are MIME types, such as `audio/*`. */
  files: (options?: { types?: string[]; multiple?: boolean }) => Promise<FileSource[]>;
  /** The photos' own bytes: HEIC stays HEIC, and EXIF rotation is not applied. */
  photos: (options?: { videos?: boolean; multiple?: boolean }) => Promise<FileSource[]>;
  /** Every file under a folder, each with its `folders`. */
  folder: () => Promise<FileSource[]>;
}
