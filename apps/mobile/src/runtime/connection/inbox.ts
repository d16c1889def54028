import type { Inbox } from '@toolkit/link';
import { files } from '@/device/files';
import type { SaveTarget } from '@/device/received/types';

/** Parts grow in a private folder, under keys, and reach the save target and their names only when whole. */
export function createInbox(partsFolder: string, target: () => SaveTarget): Inbox {
  const pathOf = (key: string): string => `${partsFolder}/${key}`;
  return {
    freeSpace: () => files.freeBytes(),
    listParts: async () =>
      (await files.list(partsFolder)).map(({ name, size, modifiedAt }) => ({
        key: name,
        size,
        modifiedAt,
      })),
    readPart: (key, offset, length) => files.read(pathOf(key), offset, length),
    async writePart(key, offset, bytes) {
      const path = pathOf(key);
      // Asked together, since in a browser each answer is a trip to a worker.
      const [before] = await Promise.all([
        offset && files.size(path),
        files.writeAt(path, offset, bytes),
      ]);
      if ((before ?? 0) >= offset) return;
      // It was deleted, and now has a hole where its first chunks were.
      await files.remove(path);
      throw new Error('The part was cut short.');
    },
    removePart: (key) => files.remove(pathOf(key)),
    list: (folders) => target().list(folders),
    finish: (key, destination) => target().place(pathOf(key), destination),
    makeFolder: async (folders) => (await target().makeFolder?.(folders)) ?? '',
    // What is temporary need not outlast a power cut.
    flushParts: partsFolder.startsWith('tmp/')
      ? undefined
      : (keys) => files.flush(...keys.map(pathOf)),
    flushNames: async () => target().flush?.(),
  };
}
