import type { ToolDescriptor } from '@/runtime/descriptor';
import { storedDrawings } from '../kit/stores';

export default {
  id: 'paint',
  title: 'Paint',
  group: 'Create',
  icon: 'color-palette-outline',
  words: ['draw', 'brush', 'picture', 'art', 'colouring', 'shapes', 'canvas'],
  help: [
    'A page to paint on with a brush, lines and filled shapes. Each painting is saved as you go, and exports as a PNG of 1080 × 1620 pixels. For zoom and endless paper, use Scribbler.',
    'Tap with two fingers to undo, and with three to redo.',
  ],
  screen: () => import('./PaintScreen'),
  views: { gallery: { screen: () => import('./GalleryScreen') } },
  ownsEdges: true,
  stores: storedDrawings,
} satisfies ToolDescriptor;
