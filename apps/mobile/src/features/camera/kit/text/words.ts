import * as v from 'valibot';
import type { Point } from '@/core/images/pixels';

export const PointSchema = v.object({ x: v.number(), y: v.number() });

export const WordSchema = v.object({
  text: v.string(),
  /** Its two ends along the foot of its line, and the top of the line above its start, in pixels. */
  start: PointSchema,
  end: PointSchema,
  top: PointSchema,
});

export type Word = v.InferOutput<typeof WordSchema>;

const [LINE_LEVEL, WORD_LEVEL] = ['4', '5'];

/** The words in Tesseract's tab-separated table, in which each line comes before its words. */
export function wordsIn(table: string): Word[] {
  let line = { head: 0, foot: 0 };
  return table.split('\n').flatMap((row) => {
    const cells = row.split('\t');
    const [x = 0, y = 0, width = 0, height = 0] = cells.slice(6, 10).map(Number);
    const text = cells[11]?.trim();
    if (cells[0] === LINE_LEVEL) line = { head: y, foot: y + height };
    if (cells[0] !== WORD_LEVEL || !text) return [];
    const { head, foot } = line;
    return { text, start: { x, y: foot }, end: { x: x + width, y: foot }, top: { x, y: head } };
  });
}

export function movedWord({ text, start, end, top }: Word, move: (point: Point) => Point): Word {
  return { text, start: move(start), end: move(end), top: move(top) };
}
