import type { ToolDescriptor } from '@/runtime/descriptor';

export default {
  id: 'mic-mode',
  title: 'Mic mode',
  group: 'Audio',
  icon: 'mc:microphone-variant',
  words: ['microphone', 'bluetooth speaker', 'karaoke', 'megaphone', 'amplifier'],
  help: [
    'Sends the microphone to a connected Bluetooth speaker. Bluetooth delays the sound by about a fifth of a second. A browser cannot do this.',
    'It stops as soon as the speaker goes, so that the phone’s own speaker cannot howl. Keep the phone away from the speaker, and raise the volume slowly.',
  ],
  needs: ['microphone'],
  screen: () => import('./MicModeScreen'),
} satisfies ToolDescriptor;
