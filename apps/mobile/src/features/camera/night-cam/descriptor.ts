import type { ToolDescriptor } from '@/runtime/descriptor';

export default {
  id: 'night-cam',
  title: 'Night cam',
  group: 'Camera',
  icon: 'moon-outline',
  words: ['night mode', 'low light', 'dark', 'photo'],
  help: [
    'Blends 16 frames into one photo that is up to three times as bright, with no more grain. It cannot see in full darkness, and whatever moves will blur.',
    'Hold the phone still until the bar is half full. The photo is at most 1,920 pixels on its longer edge, and goes to the gallery.',
  ],
  needs: ['camera'],
  permissions: ['camera'],
  screen: () => import('./NightScreen'),
} satisfies ToolDescriptor;
