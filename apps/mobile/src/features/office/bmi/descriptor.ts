import type { ToolDescriptor } from '@/runtime/descriptor';

export default {
  id: 'bmi',
  title: 'BMI',
  group: 'Office',
  icon: 'body-outline',
  words: ['body mass index', 'weight', 'height', 'health'],
  help: [
    'Works out body mass index from height and weight, and keeps each result. It cannot tell muscle from fat, and its ranges are for adults.',
    'Height can be 50 to 250 cm, and weight 10 to 300 kg.',
  ],
  screen: () => import('./BmiScreen'),
  stores: [{ title: 'BMI', owner: 'user', records: () => import('./bmi.records') }],
} satisfies ToolDescriptor;
