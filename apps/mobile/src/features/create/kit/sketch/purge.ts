import { files } from '@/device/files';
import { drawings, folderOf } from './drawings.records';

/** Removes for good the drawings that format 1 marked as deleted. */
export async function purgeDeleted(): Promise<void> {
  for (const { id, deleted } of await drawings.all()) {
    if (!deleted) continue;
    await files.remove(folderOf(id));
    await drawings.remove(id);
  }
}
