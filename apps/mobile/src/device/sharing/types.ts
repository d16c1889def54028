import type { FileSource } from '../files/types';

export interface Sharing {
  /** False in a browser, where both ways out are a download. */
  hasShareSheet: boolean;
  share: (file: FileSource) => Promise<void>;
  /** For photos and videos. Needs the `addPhotos` permission. */
  saveToGallery: (file: FileSource) => Promise<void>;
}
