import { rulesFor, type BackupRules } from '@/records/storedData';
import { stepDays } from './steps.records';

export default {
  kinds: [
    rulesFor(stepDays, {
      // Another phone's counter says nothing of where this one's stands.
      arriving: (day) => ({ ...day, counted: undefined }),
      // Two phones carried on one day counted the same steps, so they are not added.
      combine: (here, arriving) =>
        arriving.steps > here.steps ? { ...arriving, counted: here.counted } : here,
    }),
  ],
} satisfies BackupRules;
