import { safeFileName } from '@toolkit/link/fileNames';
import type { Note } from '@/records/notes.records';

export const MAX_EXTENSION_LENGTH = 16;
const PREVIEW_LENGTH = 80;

type Named = Pick<Note, 'title' | 'extension'>;

/** `md`, `.md` and `*.md` all give `md`; nothing gives `txt`. */
export function bareExtension(typed: string): string {
  return typed.replace(/\s/g, '').replace(/^[*.]+|\.+$/g, '') || 'txt';
}

export function noteFileName({ title, extension }: Named): string {
  const ending = `.${bareExtension(extension)}`;
  // A leading dot would hide the file.
  const plain = title.replace(/^[.\s]+|[.\s]+$/g, '');
  const repeatsEnding = plain.toLowerCase().endsWith(ending.toLowerCase());
  return safeFileName(
    `${(repeatsEnding ? plain.slice(0, -ending.length) : plain) || 'Untitled'}${ending}`,
  );
}

export function notePreview({ body }: Note): string {
  const start = body.trimStart().slice(0, PREVIEW_LENGTH * 4);
  const characters = [...start.replace(/\s+/g, ' ').trimEnd()];
  return (
    characters.slice(0, PREVIEW_LENGTH).join('') + (characters.length > PREVIEW_LENGTH ? '…' : '')
  );
}

const folded = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

const searchTexts = new WeakMap<Note, string>();

function searchText(note: Note): string {
  const text =
    searchTexts.get(note) ?? folded(`${note.title}.${bareExtension(note.extension)}\n${note.body}`);
  searchTexts.set(note, text);
  return text;
}

/** The notes that hold every word of the query, whatever its case and accents. */
export function searchNotes(all: readonly Note[], query: string): readonly Note[] {
  const words = folded(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return all;
  return all.filter((note) => words.every((word) => searchText(note).includes(word)));
}
