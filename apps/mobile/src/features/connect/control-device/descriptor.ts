import type { ToolDescriptor } from '@/runtime/descriptor';
import { controlDevice } from './mode';

export default {
  id: 'control-device',
  title: 'Control device',
  group: 'Connect',
  icon: 'game-controller-outline',
  words: ['remote shutter', 'remote camera', 'group photo', 'selfie'],
  help: [
    'Works the camera and torch of a paired phone, with a live preview. It controls nothing else there, and only after that phone’s owner accepts.',
    'Each photo comes back at full size, and is saved on this phone.',
  ],
  usesLink: true,
  liveMode: controlDevice,
  screen: () => import('./ControlScreen'),
} satisfies ToolDescriptor;
