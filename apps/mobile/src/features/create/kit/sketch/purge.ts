import { files } from '@/device/files';
import { drawings, folderOf, type DrawingKind } from './drawings.records';

/** Removes for good what was deleted before this launch. */
export async function purgeDeleted(kind: DrawingKind): Promise<void> {
  for (const drawing of await drawings.all()) {
    if (drawing.kind !== kind || !drawing.deleted) continue;
    await files.remove(folderOf(drawing.id));
    await drawings.remove(drawing.id);
  }
}
