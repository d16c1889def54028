import type { ToolDescriptor } from '@/runtime/descriptor';
import { storedDrawings } from '../kit/stores';
import { purgeDeleted } from '../kit/sketch/purge';

export default {
  id: 'scribbler',
  title: 'Scribbler',
  group: 'Create',
  icon: 'mc:draw',
  words: [
    'doodle',
    'draw',
    'sketch',
    'whiteboard',
    'handwriting',
    'signature',
    'mandala',
    'annotate',
  ],
  help: [
    'Endless paper for doodles, handwriting and marking up photos. Each stroke is saved as you lift. It has no layers or typed text.',
    'Two fingers move and zoom the paper. Tap with two to undo, and with three to redo.',
    'Pause at the end of a stroke to make it a line, arrow, ellipse, rectangle or triangle. Tap the tool in hand for its size, smoothing and colours.',
    'The lasso selects what you circle or tap. Drag it to move it, drag its corner to resize it, or tap a colour.',
    'Once you use a stylus, a resting hand leaves no ink. To go back, draw with a finger and tap Use a finger.',
  ],
  screen: () => import('./ScribblerScreen'),
  views: { gallery: { screen: () => import('./GalleryScreen') } },
  ownsEdges: true,
  atLaunch: () => purgeDeleted('scribble'),
  stores: storedDrawings,
} satisfies ToolDescriptor;
