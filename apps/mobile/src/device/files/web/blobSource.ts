import { mimeTypeOf } from '../names';
import type { LocalFile } from '../types';

const urls = new FinalizationRegistry<string>((url) => {
  // An image or a download may still be starting from it.
  setTimeout(() => URL.revokeObjectURL(url), 60_000);
});

/** A source for a browser's Blob or File. Its URL works for as long as the source is kept. */
export function blobSource(blob: Blob, name: string, folders?: string[]): LocalFile {
  const mimeType = mimeTypeOf(name);
  let url: string | undefined;
  const source: LocalFile = {
    name,
    mimeType,
    systemType: blob.type,
    folders,
    size: blob.size,
    modifiedAt: blob instanceof File ? blob.lastModified : undefined,
    async read(offset, length) {
      // Slicing waits for the browser's own process, which costs more than reading a small file.
      const part =
        offset === 0 && length >= source.size ? blob : blob.slice(offset, offset + length);
      return new Uint8Array(await part.arrayBuffer());
    },
    uri() {
      if (!url) {
        url = URL.createObjectURL(blob.slice(0, blob.size, mimeType));
        urls.register(source, url);
      }
      return url;
    },
  };
  return source;
}
