import type { ToolDescriptor } from '@/runtime/descriptor';

export default {
  id: 'morse',
  title: 'Morse code',
  group: 'Audio',
  icon: 'mc:dots-horizontal-circle-outline',
  words: ['sos', 'translator', 'dots', 'dashes', 'telegraph', 'signal', 'cw'],
  help: [
    'Translates text to International Morse code and back, and plays it by sound or torch. Whatever has no code shows as “?”, and is not played.',
    'Put a space between letters and “/” between words. Marks that a keyboard puts in, such as • – — and …, are understood.',
    'The torch flashes quickly, which can affect people who are sensitive to flashing light.',
  ],
  screen: () => import('./MorseScreen'),
} satisfies ToolDescriptor;
