import type { StoredData } from '@/records/storedData';

export const storedMusic: StoredData = {
  title: 'Music',
  owner: 'user',
  records: () => import('./tracks.records'),
  folders: ['music'],
};
