import type { ToolDescriptor } from '@/runtime/descriptor';

export default {
  id: 'magnifier',
  title: 'Magnifier',
  group: 'Camera',
  icon: 'search-outline',
  words: ['magnifying glass', 'zoom', 'loupe', 'enlarge', 'small print'],
  help: [
    'Enlarges what the camera sees up to 10 times. Past the camera’s own zoom the picture grows but gains no detail.',
    'If the picture is blurred, move back a little and zoom in instead. Freeze keeps the picture, so that you can bring the phone closer to read it, and drag it to see the rest.',
  ],
  needs: ['camera'],
  permissions: ['camera'],
  ownsEdges: true,
  screen: () => import('./MagnifierScreen'),
} satisfies ToolDescriptor;
