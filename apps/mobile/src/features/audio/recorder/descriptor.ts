import type { ToolDescriptor } from '@/runtime/descriptor';

const screen: ToolDescriptor['screen'] = () => import('./RecorderScreen');

export default {
  id: 'recorder',
  title: 'Recorder',
  group: 'Audio',
  icon: 'mic-outline',
  words: ['audio recorder', 'voice memo', 'dictaphone', 'sound', 'wav'],
  help: [
    'Records the microphone as a WAV file. It cannot record phone calls or the sound of other apps.',
    'Voice keeps speech at 1.9 MB a minute, Standard suits most things at 3.8 MB, and High quality keeps all that can be heard at 8.6 MB.',
    'It records on if you leave the screen. A call pauses it, and what was recorded is saved every second.',
  ],
  needs: ['microphone'],
  screen,
  views: { recordings: { screen, offer: 'Open recordings' } },
  stores: [
    {
      title: 'Sound recordings',
      owner: 'user',
      records: () => import('./recordings.records'),
      folders: ['sounds'],
    },
  ],
} satisfies ToolDescriptor;
