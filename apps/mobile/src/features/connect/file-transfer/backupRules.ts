import { privatePathOf } from '@/device/received/privateTarget';
import { rulesFor, type BackupRules } from '@/records/storedData';
import { transferHistory } from '@/runtime/connection/transfers.records';

export default {
  kinds: [
    rulesFor(transferHistory, {
      // A place in another phone's gallery or folders may name a different file on this one.
      arriving: (entry) =>
        privatePathOf(entry.location ?? '') ? entry : { ...entry, location: null },
      combine: (here) => here,
    }),
  ],
} satisfies BackupRules;
