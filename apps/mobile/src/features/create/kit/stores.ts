import type { StoredData } from '@/records/storedData';

export const storedDrawings: StoredData[] = [
  {
    title: 'Drawings',
    owner: 'user',
    records: () => import('./sketch/drawings.records'),
    folders: ['drawings'],
    caches: /\/thumbnail-[^/]*$/,
    rules: () => import('./backupRules'),
  },
  {
    title: 'Open drawings',
    owner: 'device',
    preferences: ['create.scribble.open', 'create.paint.open', 'create.animation.open'],
  },
];
