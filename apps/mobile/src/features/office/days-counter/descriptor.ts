import type { ToolDescriptor } from '@/runtime/descriptor';

export default {
  id: 'days-counter',
  title: 'Days counter',
  group: 'Office',
  icon: 'calendar-outline',
  words: ['countdown', 'days between', 'until', 'since', 'date', 'anniversary'],
  help: [
    'Counts whole calendar days between two dates, or from today. It gives no alerts: Reminders does.',
    'The first day is not counted, so tomorrow is 1 day away. An end before the start is negative, and labelled “ago”.',
  ],
  screen: () => import('./CountdownsScreen'),
  views: { edit: { screen: () => import('./CountdownForm') } },
  stores: [{ title: 'Countdowns', owner: 'user', records: () => import('./countdowns.records') }],
} satisfies ToolDescriptor;
