import type { ToolDescriptor } from '@/runtime/descriptor';

export default {
  id: 'speed-calculator',
  title: 'Speed calculator',
  group: 'Office',
  icon: 'calculator-outline',
  words: ['average speed', 'distance', 'time', 'trip', 'run'],
  help: [
    'Divides a distance by a time to give the average speed. It measures nothing: Speedometer does.',
    'Fill in any of hours, minutes and seconds. Together they must be more than 0.',
  ],
  screen: () => import('./SpeedScreen'),
} satisfies ToolDescriptor;
