import type { ToolDescriptor } from '@/runtime/descriptor';

export default {
  id: 'torch',
  title: 'Torch',
  group: 'Camera',
  icon: 'flashlight-outline',
  words: ['flashlight', 'light', 'lamp', 'strobe', 'flash', 'screen light'],
  help: [
    'Lights the rear torch, steadily or as a strobe, or turns the whole screen white. The screen light works without a torch.',
    'The light goes out when you leave this screen. The strobe’s rate is too rough to time a machine by.',
  ],
  screen: () => import('./TorchScreen'),
} satisfies ToolDescriptor;
