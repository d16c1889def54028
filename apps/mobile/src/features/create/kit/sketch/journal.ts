import * as v from 'valibot';
import { encodeRecord, decodeRecord } from '@/records/versionedRecord';
import type { Point } from '../ink/geometry';
import { makeMark, type InkPoint, type Mark } from '../ink/mark';
import { PAPERS } from './paper';
import { byOrder, type Content, type Edit, type Setup } from './Sketch';

/** Checked in one pass, since a large drawing holds half a million of these. */
const steps = (stride: number): v.GenericSchema<number[]> =>
  v.custom(
    (list) => Array.isArray(list) && list.length % stride === 0 && list.every(Number.isInteger),
  );

export const ColorSchema = v.pipe(v.string(), v.regex(/^#[0-9a-f]{6}$/));

const StoredMark = v.object({
  id: v.number(),
  order: v.number(),
  frame: v.number(),
  color: ColorSchema,
  highlight: v.boolean(),
  spine: steps(4),
  rings: v.optional(v.array(steps(2))),
});

const StoredSetup = v.object({
  paper: v.picklist(PAPERS),
  photo: v.nullable(
    v.object({
      file: v.pipe(v.string(), v.regex(/^photo-[\w-]+\.jpg$/)),
      box: v.object({ left: v.number(), top: v.number(), right: v.number(), bottom: v.number() }),
    }),
  ),
  frames: v.pipe(v.array(v.number()), v.minLength(1)),
  fps: v.pipe(v.number(), v.minValue(1)),
});

const format = {
  version: 1,
  schema: v.object({
    remove: v.optional(v.array(v.number())),
    add: v.optional(v.array(StoredMark)),
    setup: v.optional(StoredSetup),
  }),
};

const ORIGIN: InkPoint = { x: 0, y: 0, r: 0, t: 0 };

function packMark({ box, spine, rings, ...rest }: Mark): v.InferOutput<typeof StoredMark> {
  return {
    ...rest,
    spine: spine.flatMap(({ x, y, r, t }, index) => {
      const last = spine[index - 1] ?? ORIGIN;
      return [x - last.x, y - last.y, r - last.r, t - last.t];
    }),
    rings: rings?.map((ring) =>
      ring.flatMap(({ x, y }, index) => {
        const last = ring[index - 1] ?? ORIGIN;
        return [x - last.x, y - last.y];
      }),
    ),
  };
}

function unpackMark(stored: v.InferOutput<typeof StoredMark>): Mark {
  const spine: InkPoint[] = [];
  const list = stored.spine;
  for (let at = 0, x = 0, y = 0, r = 0, t = 0; at < list.length; at += 4) {
    x += list[at]!;
    y += list[at + 1]!;
    r += list[at + 2]!;
    t += list[at + 3]!;
    spine.push({ x, y, r, t });
  }
  const rings = stored.rings?.map((pairs) => {
    const ring: Point[] = [];
    for (let at = 0, x = 0, y = 0; at < pairs.length; at += 2) {
      ring.push({ x: (x += pairs[at]!), y: (y += pairs[at + 1]!) });
    }
    return ring;
  });
  return makeMark({ ...stored, spine, rings }, stored.id);
}

/**
 * The text to append for one edit. It starts its own line, so that one torn by a kill or a full
 * disk cannot spoil the next, and writing it twice does no harm.
 */
export function journalEntry({ add, remove, setup }: Edit): string {
  return `\n${encodeRecord(format, { remove: remove?.map(({ id }) => id), add: add?.map(packMark), setup })}`;
}

const MARKS_IN_LINE = 100;

/** A journal with no history. */
export function wholeJournal({ marks, setup }: Content): string {
  let text = journalEntry({ setup });
  for (let at = 0; at < marks.length; at += MARKS_IN_LINE) {
    text += journalEntry({ add: marks.slice(at, at + MARKS_IN_LINE) });
  }
  return text;
}

export interface JournalReading {
  content: Content;
  /** Whole entries that could not be read. They stay in the file. */
  damaged: number;
  /** Marks in the file that were since erased or replaced. */
  spent: number;
}

export function readJournal(text: string, setup: Setup): JournalReading {
  const marks = new Map<number, v.InferOutput<typeof StoredMark>>();
  let [damaged, written] = [0, 0];
  for (const line of text.split('\n')) {
    try {
      const entry = line ? decodeRecord(format, line) : {};
      for (const id of entry.remove ?? []) marks.delete(id);
      for (const mark of entry.add ?? []) marks.set(mark.id, mark);
      written += entry.add?.length ?? 0;
      setup = entry.setup ?? setup;
    } catch {
      // A line cut short was never saved, and is no loss to report.
      if (line.endsWith('}}')) damaged++;
    }
  }
  const content = { marks: [...marks.values()].map(unpackMark).sort(byOrder), setup };
  return { content, damaged, spent: written - marks.size };
}
