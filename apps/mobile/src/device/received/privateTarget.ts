import { files } from '@/device/files';
import { entryAt } from './entry';
import type { Location, SaveTarget } from './types';

const PREFIX = 'store:';
export const RECEIVED_FOLDER = 'received';
export const PARTS_FOLDER = 'parts';

export const privateLocation = (path: string): Location => PREFIX + path;

/** The private path of a file that only the app holds, which goes when its history entry goes. */
export function privatePathOf(location: Location): string | null {
  return location.startsWith(PREFIX) ? location.slice(PREFIX.length) : null;
}

export const receivedPath = (...names: readonly string[]): string =>
  [RECEIVED_FOLDER, ...names].join('/');

/** In a browser. Its write-ahead log adds empty folders, and does the flushing. */
export const privateTarget: SaveTarget = {
  list: async (folders) =>
    (await files.list(receivedPath(...folders))).map((entry) => {
      const path = receivedPath(...folders, entry.name);
      return entryAt(privateLocation(path), entry, () => files.open(path));
    }),
  async place(path, { folders, name }) {
    const target = receivedPath(...folders, name);
    if ((await files.size(target)) !== null) return null;
    await files.move(path, target);
    return privateLocation(target);
  },
};
