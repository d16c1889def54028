import type { ToolDescriptor } from '@/runtime/descriptor';

export default {
  id: 'unit-converter',
  title: 'Unit converter',
  group: 'Office',
  icon: 'swap-vertical-outline',
  words: ['convert', 'metric', 'imperial', 'length', 'weight', 'volume', 'fahrenheit', 'mpg'],
  help: [
    'Converts length, area, volume, mass, temperature, speed, time, pressure, energy, power, data, angle and fuel economy. It has no currencies, since their rates need the internet.',
    'Results have up to 10 significant digits. US and imperial measures differ, and are named apart.',
  ],
  screen: () => import('./ConverterScreen'),
} satisfies ToolDescriptor;
