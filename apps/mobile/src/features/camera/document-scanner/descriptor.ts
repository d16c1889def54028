import type { ToolDescriptor } from '@/runtime/descriptor';

export default {
  id: 'document-scanner',
  title: 'Document scanner',
  group: 'Camera',
  icon: 'document-text-outline',
  words: ['pdf', 'pages', 'photocopy', 'scan', 'image to pdf', 'contract', 'crop'],
  help: [
    'Turns photos of pages into a PDF whose printed English can be searched. Each page is found in its photo and straightened; where its edges are unclear, the whole photo is used.',
    'Tap a page to adjust its corners, move it or delete it. The photo is kept, so corners and look can be changed at any time.',
  ],
  views: {
    scan: { screen: () => import('./ScanScreen') },
    corners: { screen: () => import('./CornersScreen') },
    capture: { screen: () => import('./CaptureScreen') },
  },
  screen: () => import('./ScansScreen'),
  ownsEdges: true,
  stores: [
    {
      title: 'Scans',
      owner: 'user',
      records: () => import('./scans.records'),
      folders: ['scans'],
      caches: /\.words\.json$/,
    },
  ],
} satisfies ToolDescriptor;
