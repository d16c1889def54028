import { rulesFor, type BackupRules } from '@/records/storedData';
import { billCounter, billVoids, draftLines } from './billing.records';

export default {
  kinds: [
    // Kinds that combine are stored first, so no restored bill is ever above the counter.
    rulesFor(billCounter, {
      combine: (here, arriving) => (arriving.last > here.last ? arriving : here),
    }),
    rulesFor(billVoids, { combine: (here) => here }),
    rulesFor(draftLines, { combine: (here) => here }),
  ],
} satisfies BackupRules;
