import { rulesFor, type BackupRules } from '@/records/storedData';
import { reminderItems, reminderLists } from './reminders.records';

export default {
  kinds: [
    // Before their items, which cannot be seen without them.
    rulesFor(reminderLists, {}),
    rulesFor(reminderItems, {
      // Two items cannot share one alert.
      copy: (item) => ({ ...item, notificationId: item.notificationId && item.id }),
    }),
  ],
  afterRestore: async () => (await import('./alertSchedule')).updateAlerts(),
} satisfies BackupRules;
