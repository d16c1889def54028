import { safeFileName } from '@toolkit/link/fileNames';
import type { Note } from '@/runtime/notes/notes.records';
import { searchBy } from '../kit/search';

export const MAX_EXTENSION_LENGTH = 16;
/** Longer than most novels. */
export const MAX_NOTE_LENGTH = 1_000_000;
const PREVIEW_LENGTH = 80;
/** Only text files' endings, so that a note about example.com or v1.2 is still a .txt. */
const TEXT_ENDING =
  /[^.\s]\.(md|markdown|rst|org|tex|csv|tsv|json|xml|html?|css|svg|ya?ml|toml|ini|conf|cfg|log|sql|sh|py|[jt]sx?|ics|vcf|srt)$/i;

type Named = Pick<Note, 'title' | 'extension'>;

/** `md`, `.md` and `*.md` all give `md`; nothing gives `txt`. */
export function bareExtension(typed: string): string {
  return typed.replace(/\s/g, '').replace(/^[*.]+|\.+$/g, '') || 'txt';
}

/** A title such as `todo.md` gives its own extension, unless the user has chosen another than txt. */
export function extensionOf({ title, extension }: Named): string {
  const chosen = bareExtension(extension);
  return (chosen === 'txt' && TEXT_ENDING.exec(title.trim())?.[1]) || chosen;
}

export function noteFileName({ title, extension }: Named): string {
  const ending = `.${extensionOf({ title, extension })}`;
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
  (note) => `${note.title}.${extensionOf(note)}\n${note.body}`,
);
