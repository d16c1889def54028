import type { ToolDescriptor } from '@/runtime/descriptor';
import { isWaiting, reminderItems } from './reminders.records';

export default {
  id: 'reminders',
  title: 'Reminders',
  group: 'Office',
  icon: 'alarm-outline',
  words: ['to do', 'todo', 'checklist', 'tasks', 'alert', 'shopping list'],
  help: [
    'Keeps checklists, and alerts you at an item’s due time. An item can repeat daily, weekly, monthly or yearly: ticking it moves it on to its next time. One that is overdue can be snoozed.',
    'On a phone they come with the app closed, and after a restart. In a browser they come only while the page is open.',
  ],
  screen: () => import('./ListsScreen'),
  views: {
    list: { screen: () => import('./ItemsScreen') },
    item: { screen: () => import('./ItemForm') },
    timed: { screen: () => import('./TimedItemForm') },
  },
  async atLaunch() {
    if ((await reminderItems.all()).some(isWaiting)) {
      await (await import('./alertSchedule')).updateAlerts();
    }
  },
  stores: [
    {
      title: 'Reminders',
      owner: 'user',
      records: () => import('./reminders.records'),
      rules: () => import('./backupRules'),
    },
    { title: 'Alerts given', owner: 'device', preferences: ['reminders.announcedUntil'] },
  ],
} satisfies ToolDescriptor;
