import { rulesFor, type BackupRules } from '@/records/storedData';
import { reminderItems, reminderLists } from './reminders.records';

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
  afterRestore: async () => (await import('./alertSchedule')).updateAlerts(),
} satisfies BackupRules;
