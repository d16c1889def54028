import { files } from '@/device/files';
import type { Location, Shelf } from './types';

const PREFIX = 'store:';

/** The private path of a file that only the app holds, which goes when its history entry goes. */
export function privatePathOf(location: Location): string | null {
  return location.startsWith(PREFIX) ? location.slice(PREFIX.length) : null;
}

/** In a browser, and on Android until a folder is chosen. */
export const privateShelf: Shelf = {
  list: (folders) => files.list(['received', ...folders].join('/')),
  async place(path, { folders, name }) {
    const target = ['received', ...folders, name].join('/');
    if ((await files.size(target)) !== null) return null;
    await files.move(path, target);
    return PREFIX + target;
  },
};
