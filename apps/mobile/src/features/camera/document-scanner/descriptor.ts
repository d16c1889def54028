import type { ToolDescriptor } from '@/runtime/descriptor';

export default {
  id: 'document-scanner',
  title: 'Document scanner',
  group: 'Camera',
  icon: 'document-text-outline',
  words: ['pdf', 'pages', 'photocopy', 'scan', 'image to pdf'],
  help: [
    'Turns photos of pages into a PDF. It keeps each photo whole, so fill the picture with the page; the text in the PDF cannot be searched.',
    'Pages are kept as you add them, at up to 2,400 pixels on the longer edge. Tap a page to see it larger, move it or delete it.',
  ],
  views: {
    scan: { screen: () => import('./ScanScreen') },
    capture: { screen: () => import('./CaptureScreen') },
  },
  screen: () => import('./ScansScreen'),
  stores: [
    { title: 'Scans', owner: 'user', records: () => import('./scans.records'), folders: ['scans'] },
  ],
} satisfies ToolDescriptor;
