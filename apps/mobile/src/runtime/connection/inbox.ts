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
      // Making a deleted part afresh would leave a hole where its first chunks were.
      if (offset > 0 && ((await files.size(pathOf(key))) ?? 0) < offset)
        throw new Error('The part was cut short.');
      await files.writeAt(pathOf(key), offset, bytes);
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
