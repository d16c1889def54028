import type { ToolDescriptor } from '@/runtime/descriptor';
import { cctv } from './mode';

export default {
  id: 'cctv',
  title: 'CCTV',
  group: 'Connect',
  icon: 'videocam-outline',
  words: ['ip camera', 'security', 'baby monitor', 'pet', 'live view', 'watch', 'webcam'],
  help: [
    'One phone is the camera and the other shows what it sees, live and encrypted. Nothing is recorded, and the app must stay open on the camera’s phone, so plug it in. It is no substitute for being near a child.',
    'The camera turns on only after its owner agrees, and its screen says so throughout. Its owner can add sound, and let the watcher come and go until Stop.',
    'The watcher can be alerted to noise or movement, and hears an alarm if the camera is lost, also in another tool or with the screen off. Snapshot saves a full-size photo. Turn the phone on its side for full screen.',
  ],
  usesLink: true,
  liveMode: cctv,
  screen: () => import('./CctvScreen'),
} satisfies ToolDescriptor;
