import type { ToolDescriptor } from '@/runtime/descriptor';

export default {
  id: 'temperature',
  title: 'Room temperature',
  group: 'Sensors',
  icon: 'thermometer-outline',
  words: ['thermometer', 'celsius', 'fahrenheit', 'ambient', 'heat'],
  help: [
    'Reads the air thermometer that a few Android phones have. It never guesses from the battery’s temperature.',
    'Your hand and the screen warm it: put the phone down for a few minutes first.',
  ],
  needs: ['thermometer'],
  screen: () => import('./TemperatureScreen'),
} satisfies ToolDescriptor;
