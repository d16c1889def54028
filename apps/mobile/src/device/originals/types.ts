import type { LocalFile } from '../files/types';

export type Place = 'gallery' | 'files';

/** A picked file, with the way back to where it lives. */
export interface Original {
  file: LocalFile;
  /** The system's name for it. Null where the app is handed only a copy, and cannot delete it. */
  handle: string | null;
}

/** The files that an original is made of. */
export interface Parts {
  files: LocalFile[];
  /** False where the system may have held something back, so that the original must stay. */
  isWhole: boolean;
  /** Deletes the plain copies that were made for this. */
  discard: () => void;
}

/** Picks photos, videos and music so that they can be deleted afterwards. */
export interface Originals {
  /** The gallery needs the `readPhotos` permission. */
  pick: (place: Place) => Promise<Original[]>;
  /** Whether it is read whole only with the `readPhotos` permission. */
  needsPhotoAccess: (original: Original) => boolean;
  partsOf: (original: Original) => Promise<Parts>;
  /** The system may ask the user too. Resolves to those that are seen to be gone. */
  remove: (originals: Original[]) => Promise<Original[]>;
  /** Deletes the plain copies that the picker made of these. */
  discardCopies: (originals: Original[]) => void;
}

export const asOnePart = ({ file }: Original, isWhole: boolean): Parts => ({
  files: [file],
  isWhole,
  discard: () => undefined,
});

export const MEDIA_TYPES: Record<Place, string[]> = {
  gallery: ['image/*', 'video/*'],
  files: ['image/*', 'video/*', 'audio/*'],
};
