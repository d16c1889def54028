import { rulesFor, type BackupRules } from '@/records/storedData';
import { notes } from '@/runtime/notes/notes.records';
import { noteFileName } from './notes';

export default {
  kinds: [rulesFor(notes, { readable: (note) => ({ name: noteFileName(note), text: note.body }) })],
} satisfies BackupRules;
