import { pick } from '../pickers';
import { asOnePart, MEDIA_TYPES, type Originals } from './types';

/** A page is given a file to read: it gets no copy, and cannot delete it. */
export const originals: Originals = {
  pick: async (place) =>
    (await pick.files({ types: MEDIA_TYPES[place], multiple: true })).map((file) => ({
      file,
      handle: null,
    })),
  needsPhotoAccess: () => false,
  partsOf: async (original) => asOnePart(original, true),
  remove: async () => [],
  discardCopies: () => undefined,
};
