import type { AnyRecordSet } from '@/records/recordSet';
import { recordSetsOf, type StoredData } from '@/records/storedData';
import { tools } from './catalogue';

/** What the app keeps outside any tool. */
const appData: StoredData[] = [
  {
    title: 'Settings',
    owner: 'user',
    records: () => import('@/records/preferences'),
    rules: () => import('@/records/preferenceRules'),
  },
  {
    title: 'Recently deleted',
    owner: 'device',
    records: () => import('@/records/deleted/deleted.records'),
  },
  {
    title: 'This device',
    owner: 'device',
    folders: ['tmp', 'reserve', 'restored'],
    preferences: ['deviceName', 'lastTool', 'backupDates'],
  },
];

/** Everything that is kept on the device, each declaration once. */
export const storedData: StoredData[] = [
  ...new Set([...tools.flatMap(({ stores = [] }) => stores), ...appData]),
];

export async function declaredRecordSets(): Promise<AnyRecordSet[]> {
  return (await Promise.all(storedData.map(recordSetsOf))).flat();
}
