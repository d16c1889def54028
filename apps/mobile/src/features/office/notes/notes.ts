import { safeFileName } from '@toolkit/link/fileNames';
import type { Note } from '@/runtime/notes/notes.records';
import { searchBy } from '../kit/search';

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

export const searchNotes = searchBy<Note>(
  ({ title, extension, body }) => `${title}.${bareExtension(extension)}\n${body}`,
);
