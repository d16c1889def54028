import type { Bytes } from '../files/types';
import { blobSource } from '../files/web/blobSource';
import type { ChooseSavePlace, Draft, SavePlace } from './types';

// Only Chromium has these, so TypeScript's DOM types lack them.
type PickedFile = FileSystemFileHandle & { remove: () => Promise<void> };
declare function showSaveFilePicker(options: { suggestedName?: string }): Promise<PickedFile>;

/** The browser writes beside the file, and renames that when the stream closes. */
async function draftAt(picked: PickedFile): Promise<Draft> {
  const stream = await picked.createWritable();
  return {
    append: (bytes) => stream.write(bytes as Bytes),
    rewriteStart: (bytes) => stream.write({ type: 'write', position: 0, data: bytes as Bytes }),
    async finish() {
      await stream.close();
      return blobSource(await picked.getFile(), picked.name);
    },
    async discard() {
      await stream.abort();
      await picked.remove();
    },
  };
}

async function choose(suggestedName?: string): Promise<SavePlace | null> {
  try {
    const picked = await showSaveFilePicker({ suggestedName });
    return { create: () => draftAt(picked) };
  } catch (error) {
    if (error instanceof Error && error.name === 'AbortError') return null;
    throw error;
  }
}

export const chooseSavePlace: ChooseSavePlace = 'showSaveFilePicker' in globalThis ? choose : null;
