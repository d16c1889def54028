import { sizeOf } from './geometry';
import type { Mark, TextBlock } from './mark';

/** PDF readers have Helvetica too, and the others are as wide. */
export const TEXT_FONT = 'Helvetica, Arial, sans-serif';
// In font sizes.
export const LINE_HEIGHT = 1.3;
const BASELINE = 1;

/** `y` is its baseline. */
export interface TextLine {
  text: string;
  x: number;
  y: number;
  size: number;
  /** Of the whole box. */
  width: number;
  color: string;
}

export function fontSizeOf({ box }: Mark, { lines }: TextBlock): number {
  return sizeOf(box).height / lines.length / LINE_HEIGHT;
}

export const topOf = ({ y, size }: TextLine): number => y - BASELINE * size;

/** The lines of the text boxes among the marks. */
export function textLines(marks: readonly Mark[]): TextLine[] {
  return marks.flatMap((mark) => {
    const { block, box, color } = mark;
    if (block?.kind !== 'text') return [];
    const size = fontSizeOf(mark, block);
    const shared = { x: box.left, size, width: sizeOf(box).width, color };
    return block.lines
      .map((text, at) => ({ ...shared, text, y: box.top + (at * LINE_HEIGHT + BASELINE) * size }))
      .filter(({ text }) => text);
  });
}
