import { boxOf, overlap, sizeOf, UNIT, type Box } from '../ink/geometry';
import type { Mark } from '../ink/mark';
import { textLines, type TextLine } from '../ink/text';

export const PAPERS = ['plain', 'dotted', 'squared', 'lined', 'dark', 'white'] as const;
export type Paper = (typeof PAPERS)[number];

export const BLACK_INK = '#16171b';

/** A PDF's own pages are white, whatever the notebook's paper. */
export function paperOf({ paper }: { paper: Paper }, page?: { source?: number }): Paper {
  return page?.source === undefined ? paper : 'white';
}

export function paperColor(paper: Paper): string {
  return paper === 'dark' ? '#17191e' : paper === 'white' ? '#ffffff' : '#fcfbf7';
}

/** Black ink turns white on dark paper, so that changing the paper hides nothing. */
export function inkOn(paper: Paper, color: string): string {
  return paper === 'dark' && color === BLACK_INK ? '#f3f4f8' : color;
}

/** The marks' lines of text. One whose middle lies on a picture keeps its own colour. */
export function textOn(
  paper: Paper,
  marks: readonly Mark[],
  pictures: readonly { box: Box }[],
): TextLine[] {
  return textLines(marks).map((line) => {
    const middle = boxOf([{ x: line.x + line.width / 2, y: line.y }]);
    const onPicture = pictures.some(({ box }) => overlap(box, middle));
    return onPicture ? line : { ...line, color: inkOn(paper, line.color) };
  });
}

/** Strokes to draw with round caps. */
export interface Ruling {
  lines: [x: number, y: number, toX: number, toY: number][];
  color: string;
  width: number;
}

const SPACING = 24 * UNIT;
/** In points as shown. A finer ruling would be a grey wash, so every other line goes. */
const CLOSEST = 12;

/** The paper's dots or lines within `box`, when it is shown at `zoom`. */
export function rulingOf(paper: Paper, box: Box, zoom: number): Ruling | undefined {
  const gap = SPACING * 2 ** Math.max(0, Math.ceil(Math.log2((CLOSEST * UNIT) / (SPACING * zoom))));
  const stops = (from: number, length: number): number[] => {
    const first = Math.ceil(from / gap);
    const count = Math.floor((from + length) / gap) - first + 1;
    return Array.from({ length: count }, (_, index) => (first + index) * gap);
  };
  const { width, height } = sizeOf(box);
  const [columns, rows] = [stops(box.left, width), stops(box.top, height)];
  const across = rows.map((y): Ruling['lines'][0] => [box.left, y, box.right, y]);
  const down = columns.map((x): Ruling['lines'][0] => [x, box.top, x, box.bottom]);
  const hair = UNIT / zoom;
  switch (paper) {
    case 'dotted': {
      const lines = rows.flatMap((y) => columns.map((x): Ruling['lines'][0] => [x, y, x + 1, y]));
      return { lines, color: '#cfd0d2', width: 2 * hair };
    }
    case 'squared':
      return { lines: [...across, ...down], color: '#e1e5ea', width: hair };
    case 'lined':
      return { lines: across, color: '#d3deec', width: hair };
    default:
      return undefined;
  }
}

export function rulingPath({ lines }: Ruling): string {
  return lines.map(([x, y, toX, toY]) => `M${x} ${y}L${toX} ${toY}`).join('');
}
