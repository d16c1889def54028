import type { Unzipped, Zippable } from 'fflate';
import { UserError } from '@/core/errors';
import { formatBytes } from '@/core/numbers/format';
import type { LocalFile } from '@/device/files/types';
import { MOST_PAGES } from '@/device/pdfReader/types';
import { filesIn, wholeEdit } from '../../kit/sketch/content';
import { freshJournal, readJournal } from '../../kit/sketch/journal';
import { KINDS } from '../../kit/sketch/kinds';
import { Replica } from '../../kit/sketch/Replica';
import type { CleanCopy } from './cleanCopy';

export const DRAWING_ENDING = 'scribble' as const;
const JOURNAL = 'marks.jsonl';
/** Unpacked, since it is held in memory. */
const LARGEST_BYTES = 100e6;

function checkSize(bytes: number): void {
  if (bytes > LARGEST_BYTES)
    throw new UserError(`A drawing file holds up to ${formatBytes(LARGEST_BYTES)}.`);
}

/** A zip of a journal with no history, and the pictures and PDF that it names. */
export async function packDrawing({ edit, files }: CleanCopy): Promise<Uint8Array> {
  const { zipSync } = await import('fflate');
  const journal = new TextEncoder().encode(freshJournal(edit));
  checkSize([...files.values()].reduce((sum, { length }) => sum + length, journal.length));
  const entries: Zippable = { [JOURNAL]: [journal, { level: 1 }] };
  for (const [name, bytes] of files) entries[name] = [bytes, { level: 0 }];
  return zipSync(entries);
}

export async function unpackDrawing(source: LocalFile): Promise<CleanCopy> {
  checkSize(source.size);
  const [{ unzipSync }, zip] = await Promise.all([import('fflate'), source.read(0, source.size)]);
  const refusal = (reason: string): UserError => new UserError(`“${source.name}” ${reason}.`);
  let entries: Unzipped;
  try {
    let bytes = 0;
    entries = unzipSync(zip, {
      filter({ originalSize }) {
        checkSize((bytes += originalSize));
        return true;
      },
    });
  } catch (error) {
    throw error instanceof UserError ? error : refusal('is damaged. Ask for it again');
  }
  if (!entries[JOURNAL]) throw refusal('is not a PDF, a picture or a drawing');
  const { changes, damaged, torn } = readJournal(new TextDecoder().decode(entries[JOURNAL]));
  const { content } = new Replica(KINDS.scribble.setup, changes);
  const edit = wholeEdit(content);
  const names = filesIn(edit);
  if (
    damaged + torn > 0 ||
    changes.length === 0 ||
    content.pages.length > MOST_PAGES ||
    names.some((name) => !entries[name])
  ) {
    throw refusal('is damaged, or needs a newer Toolkit');
  }
  return { edit, files: new Map(names.map((name) => [name, entries[name]!])) };
}
