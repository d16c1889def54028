import type { LocalFile } from '../files/types';

export interface Sharing {
  /** False in a browser, where both ways out are a download. */
  hasShareSheet: boolean;
  share: (file: LocalFile) => Promise<void>;
  /** For photos and videos. Needs the `addPhotos` permission. */
  saveToGallery: (file: LocalFile) => Promise<void>;
}
