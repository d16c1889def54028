import { files } from '@/device/files';
import { entryAt } from './entry';
import type { Location, SaveTarget } from './types';

const PREFIX = 'store:';

/** The private path of a file that only the app holds, which goes when its history entry goes. */
export function privatePathOf(location: Location): string | null {
  return location.startsWith(PREFIX) ? location.slice(PREFIX.length) : null;
}

/** By folder, a file placed there since the last flush. Flushing a file flushes its folder too. */
const unflushed = new Map<string, string>();

/** In a browser, and on Android until a folder is chosen. */
export const privateTarget: SaveTarget = {
  async list(folders) {
    const folder = ['received', ...folders].join('/');
    return (await files.list(folder)).map((entry) => {
      const path = `${folder}/${entry.name}`;
      return entryAt(PREFIX + path, entry, () => files.open(path));
    });
  },
  async place(path, { folders, name }) {
    const target = ['received', ...folders, name].join('/');
    if ((await files.size(target)) !== null) return null;
    await files.move(path, target);
    unflushed.set(folders.join('/'), target);
    return PREFIX + target;
  },
  async flush() {
    const paths = [...unflushed.values()];
    unflushed.clear();
    await files.flush(...paths);
  },
};
