import { boxAround, type Box } from './geometry';
import { markPath, type Ink, type Mark } from './mark';

export interface InkPath extends Ink {
  d: string;
  clip?: { id: string; d: string };
}

/** Marks drawn at about the same time. It stays the same object while they are unchanged. */
export interface Batch {
  key: number;
  marks: readonly Mark[];
  box: Box;
}

const STROKES_IN_BATCH = 32;
const byFirstMark = new WeakMap<Mark, Batch>();

function batchOf(key: number, marks: Mark[]): Batch {
  const known = byFirstMark.get(marks[0]!);
  if (known?.marks.length === marks.length && known.marks.every((mark, at) => mark === marks[at])) {
    return known;
  }
  const batch = { key, marks, box: boxAround(marks) };
  byFirstMark.set(marks[0]!, batch);
  return batch;
}

export function batchesOf(marks: readonly Mark[]): Batch[] {
  const groups = new Map<number, Mark[]>();
  for (const mark of marks) {
    const key = Math.floor(mark.order / STROKES_IN_BATCH);
    if (!groups.get(key)?.push(mark)) groups.set(key, [mark]);
  }
  return [...groups].map(([key, members]) => batchOf(key, members));
}

/** A highlight keeps its own path, so that two of them darken. */
const canShare = ({ highlight, clip }: InkPath): boolean => !highlight && !clip;

/** Neighbours of one colour share a path. */
export function inkPaths(marks: readonly Mark[]): InkPath[] {
  const paths: InkPath[] = [];
  for (const mark of marks) {
    const { color, highlight, within } = mark;
    const clip = within && { id: `cut${within.id}`, d: markPath(within) };
    const path = { color, highlight, d: markPath(mark), clip };
    const last = paths[paths.length - 1];
    if (last?.color === color && canShare(last) && canShare(path)) last.d += path.d;
    else paths.push(path);
  }
  return paths;
}

/** Marks by kind, from the bottom up. */
export type Depths = Record<'picture' | 'highlight' | 'ink' | 'text' | 'redaction', Mark[]>;

export function byDepth(marks: readonly Mark[]): Depths {
  const depths: Depths = { picture: [], highlight: [], ink: [], text: [], redaction: [] };
  for (const mark of marks) {
    depths[mark.block?.kind ?? (mark.highlight ? 'highlight' : 'ink')].push(mark);
  }
  return depths;
}

export const bottomUp = (marks: readonly Mark[]): Mark[] => Object.values(byDepth(marks)).flat();
