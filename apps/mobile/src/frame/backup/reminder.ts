import * as v from 'valibot';
import { report } from '@/device/report';
import { definePreference, storedPreferences } from '@/records/preferences';
import { recordSetsOf, type StoredData } from '@/records/storedData';
import { filesInFolders } from '@/records/storedFiles';
import { storedData } from '../storedData';

const DAY_MS = 86_400_000;
const QUIET_DAYS = 30;
/** While a browser may clear the data. */
const QUIET_DAYS_AT_RISK = 7;

const Moment = v.optional(v.number());

export const backupDates = definePreference(
  'backupDates',
  v.object({ firstLaunch: Moment, lastBackup: Moment, dismissed: Moment }),
  {},
);

type Dates = ReturnType<typeof backupDates.get>;

export function noteDate(name: keyof Dates): void {
  backupDates.set({ ...backupDates.get(), [name]: Date.now() }, { evenIfFull: true }).catch(report);
}

/** What Home should say, if there is something to lose. */
export function reminderFor(dates: Dates, mayBeCleared: boolean): string | undefined {
  const { firstLaunch = Date.now(), lastBackup = 0, dismissed = 0 } = dates;
  const daysSince = (...moments: number[]): number =>
    Math.floor((Date.now() - Math.max(...moments)) / DAY_MS);
  if (daysSince(firstLaunch, lastBackup, dismissed) >= QUIET_DAYS) {
    return lastBackup ? `No backup for ${daysSince(lastBackup)} days` : 'Nothing is backed up yet';
  }
  const isAtRisk = mayBeCleared && daysSince(lastBackup, dismissed) >= QUIET_DAYS_AT_RISK;
  return isAtRisk ? 'This browser may clear your data' : undefined;
}

async function holdsAnything(store: StoredData): Promise<boolean> {
  for (const set of await recordSetsOf(store)) {
    if (set.format.kind !== storedPreferences.format.kind && (await set.isAnyStored())) return true;
  }
  return (await filesInFolders(store.folders ?? [])).some(({ path }) => !store.caches?.test(path));
}

export async function hasSomethingToLose(): Promise<boolean> {
  for (const store of storedData) {
    if (store.owner === 'user' && (await holdsAnything(store))) return true;
  }
  return false;
}
