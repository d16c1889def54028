import { rulesFor, type BackupRules } from '@/records/storedData';
import { billCounter, bills, billVoids, draftLines } from './billing.records';

/** For bills that came without their counter. With no counter at all, the highest bill counts. */
async function raiseCounter(): Promise<void> {
  const [[counter], [highest]] = await Promise.all([billCounter.all(), bills.all()]);
  if (counter && highest && highest.number > counter.last) {
    await billCounter.put({ ...counter, last: highest.number });
  }
}

export default {
  kinds: [
    // Kinds that combine are stored first, so not even a kill leaves a bill above the counter.
    rulesFor(billCounter, {
      combine: (here, arriving) => (arriving.last > here.last ? arriving : here),
    }),
    rulesFor(billVoids, { combine: (here) => here }),
    rulesFor(draftLines, { combine: (here) => here }),
  ],
  afterRestore: raiseCounter,
} satisfies BackupRules;
