import type { StoredData } from '@/records/storedData';

export const storedCodes: StoredData = {
  title: 'Codes',
  owner: 'user',
  records: () => import('./codes.records'),
};
