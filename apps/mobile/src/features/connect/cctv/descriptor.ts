import type { ToolDescriptor } from '@/runtime/descriptor';
import { cctv } from './mode';

export default {
  id: 'cctv',
  title: 'CCTV',
  group: 'Connect',
  icon: 'videocam-outline',
  words: ['ip camera', 'security', 'baby monitor', 'live view', 'watch', 'webcam'],
  help: [
    'One phone is the camera and the other shows what it sees, live and encrypted. There is no sound and no recording, and the app must stay open on the camera phone.',
    'Snapshot saves a full-size photo on the watching phone. The camera turns on only after its owner agrees, and its screen says so throughout, also when dimmed.',
  ],
  usesLink: true,
  liveMode: cctv,
  screen: () => import('./CctvScreen'),
} satisfies ToolDescriptor;
