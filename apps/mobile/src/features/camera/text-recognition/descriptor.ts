import type { ToolDescriptor } from '@/runtime/descriptor';

export default {
  id: 'text-recognition',
  title: 'Text recognition',
  group: 'Camera',
  icon: 'mc:text-recognition',
  words: ['ocr', 'read text', 'extract', 'image to text', 'scan text'],
  help: [
    'Reads printed English with the camera, or from an image, whichever way up the page is. It cannot read handwriting or other scripts, and may miss accents.',
    'Fill the picture with the text, in even light. Hold keeps what has been read. Check names and numbers before you rely on them.',
  ],
  screen: () => import('./TextScreen'),
} satisfies ToolDescriptor;
