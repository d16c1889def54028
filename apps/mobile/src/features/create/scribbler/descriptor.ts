import type { LocalFile } from '@/device/files/types';
import type { ToolDescriptor } from '@/runtime/descriptor';
import { storedDrawings } from '../kit/stores';
import { purgeDeleted } from '../kit/sketch/purge';
import { drawTogetherMode } from './together/mode';

const open = async (file: LocalFile): Promise<void> =>
  (await import('./import/openShared')).openShared(file);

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
    'notebook',
    'sign pdf',
    'mark up',
    'redact',
    'draw together',
  ],
  help: [
    'Endless paper or a notebook’s pages, for doodles and handwriting, alone or with connected phones. Each stroke is saved as you lift. It has no layers.',
    'The gallery opens a photo, or a PDF of up to 50 MB, to mark up. More has text, pictures, your signature and redaction.',
    'Two fingers move and zoom the paper. Tap with two to undo, and with three to redo.',
    'Pause at the end of a stroke to make it a line, arrow, ellipse, rectangle or triangle. Tap the tool in hand for its size, smoothing and colours.',
    'The lasso selects what you circle or tap. Drag it to move it, drag its corner to resize it, or tap a colour.',
    'Once you use a stylus, a resting hand leaves no ink. To go back, draw with a finger and tap Use a finger.',
  ],
  screen: () => import('./ScribblerScreen'),
  views: {
    gallery: { screen: () => import('./GalleryScreen') },
    pages: { screen: () => import('./pages/PagesScreen') },
    together: { screen: () => import('./together/InviteScreen') },
  },
  opens: [
    { label: 'Mark up in Scribbler', types: ['application/pdf', 'image/*'], open },
    { label: 'Open in Scribbler', types: ['.scribble'], open },
  ],
  liveMode: drawTogetherMode,
  ownsEdges: true,
  atLaunch: purgeDeleted,
  stores: storedDrawings,
} satisfies ToolDescriptor;
