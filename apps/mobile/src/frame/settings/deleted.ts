import { daysLeft, deletedItems, type DeletedItem } from '@/records/deleted/deleted.records';
import { eraseDeleted, restoreDeleted } from '@/records/deleted/recentlyDeleted';
import { recordSetsOf } from '@/records/storedData';
import { declaredRecordSets, storedData } from '../storedData';

export async function restoreToTool(item: DeletedItem): Promise<void> {
  await restoreDeleted(item, await declaredRecordSets());
  for (const store of storedData) {
    const sets = store.rules ? await recordSetsOf(store) : [];
    if (sets.some(({ format }) => format.kind === item.records[0]?.kind)) {
      await (await store.rules?.())?.default.afterRestore?.();
    }
  }
}

export async function deleteForGood(items: readonly DeletedItem[]): Promise<void> {
  if (items.length > 0) await eraseDeleted(items, await declaredRecordSets());
}

export async function deleteExpired(): Promise<void> {
  await deleteForGood((await deletedItems.all()).filter((item) => daysLeft(item.deletedAt) === 0));
}
