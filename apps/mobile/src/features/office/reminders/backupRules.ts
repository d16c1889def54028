import { deletedItems } from '@/records/deleted/deleted.records';
import { restoreDeleted } from '@/records/deleted/recentlyDeleted';
import type { AnyRecordSet } from '@/records/recordSet';
import { rulesFor, type BackupRules } from '@/records/storedData';
import { reminderItems, reminderLists } from './reminders.records';

/** An item shows only in its list, which may have been deleted after it, or even for good. */
async function restoreMissingLists(): Promise<void> {
  for (const { listId } of await reminderItems.all()) {
    if (await reminderLists.get(listId)) continue;
    const deleted = (await deletedItems.all()).find(({ records }) => records[0]?.id === listId);
    await (deleted
      ? restoreDeleted(deleted, [reminderLists, reminderItems] as unknown as AnyRecordSet[])
      : reminderLists.put({ id: listId, name: 'Restored', createdAt: Date.now() }));
  }
}

export default {
  kinds: [
    // Before their items, which cannot be seen without them.
    rulesFor(reminderLists, {}),
    rulesFor(reminderItems, {
      // An item that has only repeated, or been snoozed, is still the same item.
      compared: ({ listId, text, done, dueAt, repeat }) => [
        listId,
        text,
        done,
        repeat?.every,
        repeat?.from ?? dueAt,
      ],
      // Two items cannot share one alert.
      copy: (item) => ({ ...item, notificationId: item.notificationId && item.id }),
    }),
  ],
  async afterRestore() {
    await restoreMissingLists().finally((await import('./alertSchedule')).updateAlerts);
  },
} satisfies BackupRules;
