import type { shownJpeg as onPhones } from './shownJpeg';

/** A browser can be told to let go of a blob, but not of a `data:` URI. */
export const shownJpeg: typeof onPhones = (bytes) => {
  const uri = URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' }));
  return { uri, release: () => URL.revokeObjectURL(uri) };
};
