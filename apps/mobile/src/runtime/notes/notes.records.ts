import * as v from 'valibot';
import { newId } from '@/device/ids';
import { defineRecords } from '@/records/recordSet';

const NoteSchema = v.object({
  id: v.string(),
  title: v.string(),
  body: v.string(),
  extension: v.string(),
  createdAt: v.number(),
  updatedAt: v.number(),
});

export type Note = v.InferOutput<typeof NoteSchema>;

export const notes = defineRecords<Note>({
  kind: 'note',
  version: 1,
  schema: NoteSchema,
  order: (a, b) => b.updatedAt - a.updatedAt,
});

const TITLE_LENGTH = 40;

/** Keeps text that another tool produced, under its first line. */
export async function saveAsNote(body: string): Promise<Note> {
  const now = Date.now();
  const title = [...(body.trim().split('\n', 1)[0] ?? '')].slice(0, TITLE_LENGTH).join('').trim();
  const note = { id: newId(), title, body, extension: 'txt', createdAt: now, updatedAt: now };
  await notes.put(note);
  return note;
}
