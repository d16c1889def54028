import type { ToolDescriptor } from '@/runtime/descriptor';

export default {
  id: 'front-flash-cam',
  title: 'Front flash cam',
  group: 'Camera',
  icon: 'sunny-outline',
  words: ['selfie', 'screen flash', 'front camera', 'photo'],
  help: [
    'Takes a selfie with the screen as its flash. The screen lights only what is within arm’s length.',
    'The screen goes white at full brightness until the camera has adjusted, then returns to how it was. In a browser, turn the brightness up yourself.',
  ],
  needs: ['camera'],
  permissions: ['camera'],
  screen: () => import('./FrontFlashScreen'),
} satisfies ToolDescriptor;
