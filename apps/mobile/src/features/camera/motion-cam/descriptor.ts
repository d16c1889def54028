import type { ToolDescriptor } from '@/runtime/descriptor';

export default {
  id: 'motion-cam',
  title: 'Motion cam',
  group: 'Camera',
  icon: 'mc:motion-sensor',
  words: ['movement', 'security', 'trap', 'detect', 'trail camera'],
  help: [
    'Saves a photo to the gallery when something moves. It watches only while this screen is showing, so stand the phone still and plug it in.',
    'It starts 2 seconds after you tap Start, waits 3 seconds between photos, and stops when less than 200 MB is free. A change of light over the whole picture is not movement.',
  ],
  needs: ['camera'],
  permissions: ['camera'],
  screen: () => import('./MotionScreen'),
} satisfies ToolDescriptor;
