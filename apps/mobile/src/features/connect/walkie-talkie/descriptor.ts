import type { ToolDescriptor } from '@/runtime/descriptor';
import { walkieTalkie } from './mode';

export default {
  id: 'walkie-talkie',
  title: 'Walkie-talkie',
  group: 'Connect',
  icon: 'radio-outline',
  words: ['push to talk', 'ptt', 'radio', 'voice', 'intercom'],
  help: [
    'Hold the button to speak to every phone in the group, one person at a time. It reaches only as far as your Wi-Fi, and the host must take part.',
    'The microphone stays ready while this screen shows, so that your first word is not cut. Nothing is sent or kept unless you hold the button.',
  ],
  needs: ['microphone'],
  usesLink: true,
  liveMode: walkieTalkie,
  screen: () => import('./WalkieScreen'),
} satisfies ToolDescriptor;
