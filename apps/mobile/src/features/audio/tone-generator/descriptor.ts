import type { ToolDescriptor } from '@/runtime/descriptor';

export default {
  id: 'tone-generator',
  title: 'Tone generator',
  group: 'Audio',
  icon: 'mc:sine-wave',
  words: ['frequency', 'signal', 'sine', 'pitch', 'hertz', 'speaker test', 'tuning'],
  help: [
    'Plays a steady tone from 20 to 20,000 Hz. A phone’s speaker gives little below about 200 Hz, and most adults hear nothing above 16,000 Hz.',
    'The volume starts low each time. A tone that you cannot hear can still harm ears and speakers, so do not turn it up to find it.',
  ],
  screen: () => import('./ToneScreen'),
} satisfies ToolDescriptor;
