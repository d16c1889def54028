import { rulesFor, type BackupRules } from '@/records/storedData';
import { drawings } from './sketch/drawings.records';

export default {
  // Looking at a drawing moves its camera, and makes no new version of it.
  kinds: [rulesFor(drawings, { compared: ({ name, updatedAt }) => [name, updatedAt] })],
} satisfies BackupRules;
