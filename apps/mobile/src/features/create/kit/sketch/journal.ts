import * as v from 'valibot';
import { MOST_PAGES } from '@/device/pdfReader/types';
import { encodeRecord, decodeRecord } from '@/records/versionedRecord';
import { makeMark, type Mark } from '../ink/mark';
import type { Edit } from './content';
import {
  ColorSchema,
  CoordinateSchema,
  CountSchema,
  packRing,
  packSpine,
  stepsSchema,
  unpackRing,
  unpackSpine,
} from './packing';
import { PAPERS } from './paper';
import type { Change } from './Replica';

const Length = v.pipe(CoordinateSchema, v.minValue(1));
const PhotoFile = v.pipe(v.string(), v.regex(/^photo-[\w-]+\.(jpg|png)$/));

const StoredMark = v.pipe(
  v.object({
    id: v.number(),
    order: v.number(),
    frame: v.number(),
    color: ColorSchema,
    highlight: v.boolean(),
    spine: stepsSchema(4),
    rings: v.optional(v.array(v.pipe(stepsSchema(2), v.minLength(2)))),
    runs: v.optional(v.array(v.tuple([CountSchema, CountSchema]))),
    block: v.optional(
      v.variant('kind', [
        v.object({
          kind: v.literal('text'),
          text: v.string(),
          lines: v.pipe(v.array(v.string()), v.minLength(1)),
        }),
        v.object({ kind: v.literal('picture'), file: PhotoFile }),
        v.object({ kind: v.literal('redaction') }),
      ]),
    ),
  }),
  v.check(({ spine, rings, runs = [] }) =>
    rings
      ? rings.length + runs.length > 0 &&
        runs.every(([first, last]) => first <= last && last < spine.length / 4)
      : spine.length > 0,
  ),
);

const StoredPage = v.object({
  id: v.number(),
  order: v.number(),
  width: Length,
  height: Length,
  source: v.optional(CountSchema),
  removed: v.optional(v.boolean()),
});

const StoredSetup = v.object({
  paper: v.picklist(PAPERS),
  photo: v.nullable(
    v.object({
      file: PhotoFile,
      box: v.object(v.entriesFromList(['left', 'top', 'right', 'bottom'], CoordinateSchema)),
    }),
  ),
  pdf: v.nullable(
    v.object({
      file: v.pipe(v.string(), v.regex(/^document-[\w-]+\.pdf$/)),
      pageCount: v.pipe(CountSchema, v.maxValue(MOST_PAGES)),
      locked: v.boolean(),
    }),
  ),
  frames: v.pipe(v.array(v.number()), v.minLength(1)),
  fps: v.pipe(v.number(), v.minValue(1)),
});

const format = {
  version: 2,
  schema: v.object({
    stamp: v.optional(v.pipe(CountSchema, v.maxValue(2 ** 52))),
    remove: v.optional(v.array(v.number())),
    add: v.optional(v.array(StoredMark)),
    pages: v.optional(v.array(StoredPage)),
    setup: v.optional(v.partial(StoredSetup)),
  }),
  migrations: { 1: (entry: unknown) => entry },
};

function packMark({ box, spine, rings, ...rest }: Mark): v.InferOutput<typeof StoredMark> {
  return { ...rest, spine: packSpine(spine), rings: rings?.map(packRing) };
}

function unpackMark(stored: v.InferOutput<typeof StoredMark>): Mark {
  const { id, spine, rings } = stored;
  return makeMark({ ...stored, spine: unpackSpine(spine), rings: rings?.map(unpackRing) }, id);
}

function listed<T, Stored>(
  items: readonly T[] = [],
  pack: (item: T) => Stored,
): Stored[] | undefined {
  return items.length > 0 ? items.map(pack) : undefined;
}

/**
 * The text to append for one change. It starts its own line, so that one torn by a kill or a full
 * disk cannot spoil the next, and writing it twice does no harm.
 */
export function journalEntry({ stamp, add, remove, pages, setup }: Change): string {
  return `\n${encodeRecord(format, {
    stamp,
    remove: listed(remove, ({ id }) => id),
    add: listed(add, packMark),
    pages: listed(pages, (page) => page),
    setup,
  })}`;
}

const MARKS_IN_LINE = 100;

/** The journal of a new drawing that starts as this edit leaves it. */
export function freshJournal({ add = [], ...rest }: Edit): string {
  let text = journalEntry({ ...rest, stamp: 0 });
  for (let at = 0; at < add.length; at += MARKS_IN_LINE) {
    text += journalEntry({ add: add.slice(at, at + MARKS_IN_LINE), stamp: 0 });
  }
  return text;
}

export interface JournalReading {
  changes: Change[];
  /** Whole entries that could not be read. They stay in the file. */
  damaged: number;
  /** Entries that were cut short. */
  torn: number;
}

export function readJournal(text: string): JournalReading {
  const changes: Change[] = [];
  let [damaged, torn] = [0, 0];
  for (const line of text.split('\n').filter(Boolean)) {
    try {
      // Format 1 has no stamps, and its entries hold in the order written.
      const { stamp = changes.length, add, remove, pages, setup } = decodeRecord(format, line);
      const removed = remove?.map((id) => ({ id }));
      changes.push({ stamp, add: add?.map(unpackMark), remove: removed, pages, setup });
    } catch {
      // A line cut short was never saved, and is no loss to report.
      if (line.endsWith('}}')) damaged++;
      else torn++;
    }
  }
  return { changes, damaged, torn };
}
