import { rereadPreferences, storedPreferences } from './preferences';
import { rulesFor, type BackupRules } from './storedData';

export default {
  // A choice that was made on this device stands.
  kinds: [rulesFor(storedPreferences, { combine: (here) => here })],
  afterRestore: async () => rereadPreferences(),
} satisfies BackupRules;
