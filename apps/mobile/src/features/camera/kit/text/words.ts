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

export interface ReadWord extends Word {
  /** From 0 to 100. */
  confidence: number;
}

interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

const [LINE_LEVEL, WORD_LEVEL] = ['4', '5'];

/** Tesseract also reads lines that run up the picture, and tells of that only by their boxes. */
function placeOf(word: Box, line: Box): Omit<Word, 'text'> {
  if (line.bottom - line.top > 2 * (line.right - line.left)) {
    const start = { x: line.right, y: word.bottom };
    return { start, end: { ...start, y: word.top }, top: { ...start, x: line.left } };
  }
  const start = { x: word.left, y: line.bottom };
  return { start, end: { ...start, x: word.right }, top: { ...start, y: line.top } };
}

/** The words in Tesseract's tab-separated table, in which each line comes before its words. */
export function wordsIn(table: string): ReadWord[] {
  let line: Box | undefined;
  return table.split('\n').flatMap((row) => {
    const cells = row.split('\t');
    const [left = 0, top = 0, width = 0, height = 0, confidence = 0] = cells.slice(6).map(Number);
    const box = { left, top, right: left + width, bottom: top + height };
    const text = cells[11]?.trim();
    if (cells[0] === LINE_LEVEL) line = box;
    return cells[0] === WORD_LEVEL && text && line
      ? { text, confidence, ...placeOf(box, line) }
      : [];
  });
}

export function movedWord({ text, start, end, top }: Word, move: (point: Point) => Point): Word {
  return { text, start: move(start), end: move(end), top: move(top) };
}
