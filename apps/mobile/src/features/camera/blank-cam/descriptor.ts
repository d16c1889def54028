import type { ToolDescriptor } from '@/runtime/descriptor';

export default {
  id: 'blank-cam',
  title: 'Blank cam',
  group: 'Camera',
  icon: 'eye-off-outline',
  words: ['no preview', 'dark screen', 'photo'],
  help: [
    'Takes photos with no preview, for places where a bright screen would disturb. It is not hidden: an indicator shows whenever the camera is on.',
    'Photos go to the gallery.',
  ],
  needs: ['camera'],
  permissions: ['camera'],
  screen: () => import('./BlankScreen'),
} satisfies ToolDescriptor;
