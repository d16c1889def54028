import type { ToolDescriptor } from '@/runtime/descriptor';
import { storedDrawings } from '../kit/stores';

export default {
  id: 'stop-motion',
  title: 'Stop motion',
  group: 'Create',
  icon: 'film-outline',
  words: ['animation', 'animate', 'flipbook', 'cartoon', 'gif', 'frames'],
  help: [
    'Makes an animation from frames that you draw, and exports it as a GIF. It is saved as you go. It does not take photos.',
    'The onion skin shows the frame before, faintly. Tap the frame in hand to duplicate, move or delete it.',
    'An animation holds up to 600 frames, and plays at 1 to 24 a second.',
  ],
  screen: () => import('./StopMotionScreen'),
  views: { gallery: { screen: () => import('./GalleryScreen') } },
  ownsEdges: true,
  stores: storedDrawings,
} satisfies ToolDescriptor;
