import type { ToolDescriptor } from '@/runtime/descriptor';

export default {
  id: 'steps',
  title: 'Steps',
  group: 'Sensors',
  icon: 'footsteps-outline',
  words: ['pedometer', 'step counter', 'walk', 'distance', 'calories'],
  help: [
    'Counts your steps each day, also while the app is closed, and works out distance and calories from your stride and weight. It counts only while you carry the phone.',
    'An iPhone keeps a week of steps, so open the app at least that often.',
  ],
  needs: ['stepCounter'],
  permissions: ['activity'],
  screen: () => import('./StepsScreen'),
  atLaunch: async () => {
    if (process.env.EXPO_OS !== 'web') await (await import('./stepLog')).keepUpWithSteps();
  },
  stores: [
    {
      title: 'Steps',
      owner: 'user',
      records: () => import('./steps.records'),
      rules: () => import('./backupRules'),
    },
  ],
} satisfies ToolDescriptor;
