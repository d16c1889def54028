import { notes } from '@/runtime/notes/notes.records';
import type { ToolDescriptor } from '@/runtime/descriptor';

export default {
  id: 'notes',
  title: 'Notes',
  group: 'Office',
  icon: 'document-text-outline',
  words: ['notepad', 'memo', 'text', 'write', 'markdown', 'txt'],
  help: [
    'Keeps plain text, saved as you type. It has no formatting and holds no pictures.',
    'Export makes a UTF-8 file from the title and any extension that you choose.',
  ],
  screen() {
    // Storage is read while the screen's code loads. A failure shows in the list.
    notes.load().catch(() => undefined);
    return import('./NotesScreen');
  },
  views: { edit: { screen: () => import('./NoteEditor') } },
  stores: [
    {
      title: 'Notes',
      owner: 'user',
      records: () => import('@/runtime/notes/notes.records'),
      rules: () => import('./backupRules'),
    },
  ],
} satisfies ToolDescriptor;
