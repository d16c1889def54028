import type { LocalFile } from '../files/types';

export type Place = 'gallery' | 'files';

/** A picked file, with the way back to where it lives. */
export interface Original {
  file: LocalFile;
  /** The system's name for it. Null where the app is handed only a copy, and cannot delete it. */
  handle: string | null;
}

/** Picks photos, videos and music so that they can be deleted afterwards. */
export interface Originals {
  /** The gallery needs the `readPhotos` permission. */
  pick: (place: Place) => Promise<Original[]>;
  /** The system may ask the user too. Resolves to those that are seen to be gone. */
  remove: (originals: Original[]) => Promise<Original[]>;
  /** Deletes the plain copies that the picker made of these. */
  discardCopies: (originals: Original[]) => void;
}

export const MEDIA_TYPES: Record<Place, string[]> = {
  gallery: ['image/*', 'video/*'],
  files: ['image/*', 'video/*', 'audio/*'],
};
