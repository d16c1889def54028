import type { StoredData } from '@/records/storedData';
import { tools } from './catalogue';

/** What the app keeps outside any tool. */
const appData: StoredData[] = [
  { title: 'Settings', owner: 'user', records: () => import('@/records/preferences') },
  {
    title: 'This device',
    owner: 'device',
    folders: ['tmp'],
    preferences: ['deviceName', 'lastTool'],
  },
];

/** Everything that is kept on the device, each declaration once. */
export const storedData: StoredData[] = [
  ...new Set([...tools.flatMap(({ stores = [] }) => stores), ...appData]),
];
