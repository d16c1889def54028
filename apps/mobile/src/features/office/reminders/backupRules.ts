import { rulesFor, type BackupRules } from '@/records/storedData';
import { reminderItems } from './reminders.records';

export default {
  kinds: [
    rulesFor(reminderItems, {
      // Two items cannot share one alert.
      copy: (item) => ({ ...item, notificationId: item.notificationId && item.id }),
    }),
  ],
  afterRestore: async () => (await import('./alertSchedule')).updateAlerts(),
} satisfies BackupRules;
