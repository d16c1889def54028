import type { Figure } from '@/core/images/figure';
import type { DocumentColumn, Paper, TextDocument } from './types';

/** A4, in points. */
export const PAGE = { width: 595, height: 842, margin: 48 };
export const TEXT_WIDTH = PAGE.width - 2 * PAGE.margin;
const MM = 72 / 25.4;
/** Their printers mark the middle 72 and 48 mm. */
const ROLLS = {
  '80 mm': { width: Math.round(80 * MM), margin: 4 * MM, typeScale: 0.85 },
  '58 mm': { width: Math.round(58 * MM), margin: 5 * MM, typeScale: 0.75 },
};
/** 200 inches, the longest page that PDF readers take. */
const LONGEST_PAGE = 14_400;
export const LINE_HEIGHT = 1.4;
export const CELL_GAP = 8;

export interface Face {
  size: number;
  bold?: boolean;
}

export type Measure = (text: string, face: Face) => number;

export interface Cell {
  text: string;
  /** The text as it wraps, by the measure given. */
  lines: string[];
  width: number;
  align: 'left' | 'right';
}

/** A band across the page: a title, a line of text, a figure or a row of the table. */
export interface Band extends Face {
  cells: Cell[];
  /** Above and below its text. */
  padding: number;
  ruled?: boolean;
  figure?: Figure;
}

type Style = Omit<Band, 'cells'>;
type Column = Pick<Cell, 'width' | 'align'>;

const TITLE: Style = { size: 20, bold: true, padding: 4 };
const TEXT: Style = { size: 10.5, padding: 0 };
const ROW: Style = { size: 10.5, padding: 4, ruled: true };
const TOTAL: Style = { size: 10.5, padding: 2 };
const STRONG_TOTAL: Style = { ...TOTAL, size: 12, bold: true };
const NOTE: Style = { size: 8.5, padding: 1 };
const PAGE_NUMBER: Style = { ...NOTE, padding: 6 };
const TOTAL_COLUMNS: DocumentColumn[] = [
  { heading: '', width: 3, align: 'right' },
  { heading: '', align: 'right' },
];
/** A taller row goes on in another band, which may start another page. */
const MOST_LINES = 20;
const TALLEST_FIGURE = 440;

function stockOf(paper: Paper = 'A4'): { width: number; margin: number; typeScale: number } {
  return paper === 'A4' ? { ...PAGE, typeScale: 1 } : ROLLS[paper];
}

const linesIn = (cells: Cell[]): number => Math.max(1, ...cells.map(({ lines }) => lines.length));

/** Points for each unit of a figure. */
export const scaleOf = ({ width, height }: Figure): number =>
  Math.min(TEXT_WIDTH / width, TALLEST_FIGURE / height);

export const heightOf = ({ cells, size, padding, figure }: Band): number =>
  (figure ? figure.height * scaleOf(figure) : linesIn(cells) * size * LINE_HEIGHT) + 2 * padding;

export function wrap(text: string, fits: (line: string) => boolean): string[] {
  return text.split(/\r\n?|\n/).flatMap((paragraph) => {
    const words = paragraph.split(/\s+/).filter(Boolean);
    if (fits(words.join(' '))) return words.join(' ');
    const lines: string[] = [];
    let line = '';
    for (const word of words) {
      // A word too long for a line of its own breaks between letters.
      (fits(word) ? [word] : [...word]).forEach((piece, index) => {
        const longer = line && index === 0 ? `${line} ${piece}` : line + piece;
        if (line && !fits(longer)) lines.push(line);
        line = line && !fits(longer) ? piece : longer;
      });
    }
    return [...lines, line];
  });
}

/** The first column gives up to half its width, so that no figure breaks between its digits. */
function fitted(
  columns: DocumentColumn[],
  rows: string[][],
  widthOf: (text: string) => number,
  textWidth: number,
): Column[] {
  const shares = columns.reduce((sum, { width = 1 }) => sum + width, 0);
  const given = columns.map(({ width: share = 1, align = 'left' }, index) => {
    const width = (textWidth * share) / shares;
    const figures = align === 'right' ? rows.map((row) => row[index] ?? '') : [];
    const widest = figures.reduce((most, figure) => Math.max(most, widthOf(figure)), 0);
    return { width, align, lack: Math.max(0, Math.ceil(widest + CELL_GAP - width)) };
  });
  const lacking = given.reduce((sum, { lack }) => sum + lack, 0);
  const granted = Math.min(1, (given[0]?.width ?? 0) / 2 / lacking);
  return given.map(({ width, align, lack }, index) => ({
    align,
    width: width + granted * (index === 0 ? lack - lacking : lack),
  }));
}

/** Lays a document out in pages of `height`. Each of several has the table's header and a number. */
export function paginate(document: TextDocument, measure: Measure, height: number): Band[][] {
  const { width: paperWidth, margin, typeScale } = stockOf(document.paper);
  const textWidth = paperWidth - 2 * margin;
  const whole: Column[] = [{ width: textWidth, align: 'left' }];
  const scaled = (style: Style): Style => ({ ...style, size: style.size * typeScale });
  const { title, lines = [], figure, table, totals = [], notes = [] } = document;

  function bands(texts: string[], usual: Style, columns = whole): Band[] {
    const style = scaled(usual);
    const cells = columns.map(({ width, align }, index): Cell => {
      const text = texts[index] ?? '';
      const fits = (line: string): boolean => measure(line, style) <= width - CELL_GAP;
      return { text, width, align, lines: wrap(text, fits) };
    });
    const count = Math.ceil(linesIn(cells) / MOST_LINES);
    if (count === 1) return [{ ...style, cells }];
    return Array.from({ length: count }, (_, part) => ({
      ...style,
      cells: cells.map((cell) => {
        const some = cell.lines.slice(part * MOST_LINES, (part + 1) * MOST_LINES);
        return { ...cell, lines: some, text: some.join('\n') };
      }),
    }));
  }

  const pages: Band[][] = [];
  let room = 0;
  const total = (group: Band[]): number => group.reduce((sum, band) => sum + heightOf(band), 0);
  /** Keeps a group on one page, opening a new one with `header` if need be. */
  function place(group: Band[], header: Band[] = []): void {
    const fresh = total(group) > room;
    if (fresh) [room, pages[pages.length]] = [height - heightOf({ ...PAGE_NUMBER, cells: [] }), []];
    const placed = fresh ? [...header, ...group] : group;
    pages.at(-1)?.push(...placed);
    room -= total(placed);
  }

  const space = bands([], TEXT);
  const opening = [...bands([title], TITLE), ...lines.flatMap((line) => bands([line], TEXT))];
  const drawing = figure ? [{ ...TEXT, cells: [], figure }, ...space] : [];
  for (const band of [...opening, ...space, ...drawing]) place([band]);
  if (table) {
    const headings = table.columns.map(({ heading }) => heading);
    const columns = fitted(
      table.columns,
      table.rows,
      (text) => measure(text, scaled(ROW)),
      textWidth,
    );
    const header = bands(headings, { ...ROW, bold: true }, columns);
    const rows = table.rows.flatMap((row) => bands(row, ROW, columns));
    place([...header, ...rows.slice(0, 1)]);
    for (const row of rows.slice(1)) place([row], header);
  }
  const amounts = totals.map(({ value }) => ['', value]);
  const sumColumns = fitted(
    TOTAL_COLUMNS,
    amounts,
    (text) => measure(text, scaled(STRONG_TOTAL)),
    textWidth,
  );
  const sums = totals.flatMap(({ label, value, strong }) =>
    bands([label, value], strong ? STRONG_TOTAL : TOTAL, sumColumns),
  );
  if (sums.length > 0) {
    const keptTogether = total(sums) < height / 2;
    for (const group of keptTogether ? [[...space, ...sums]] : sums.map((sum) => [sum]))
      place(group);
  }
  const smallPrint = notes.flatMap((note) => bands([note], NOTE));
  if (smallPrint.length > 0) for (const band of [...space, ...smallPrint]) place([band]);
  if (pages.length === 1) return pages;
  return pages.map((page, index) => [
    ...page,
    ...bands([`Page ${index + 1} of ${pages.length}`], PAGE_NUMBER),
  ]);
}

export interface Layout {
  pages: Band[][];
  width: number;
  height: number;
  margin: number;
}

/** The pages and their size. `fill` is the share of a page's height that the bands may take. */
export function layOut(document: TextDocument, measure: Measure, fill = 1): Layout {
  const { paper = 'A4' } = document;
  const { width, margin } = stockOf(paper);
  const tallest = paper === 'A4' ? PAGE.height : LONGEST_PAGE;
  const pages = paginate(document, measure, (tallest - 2 * margin) * fill);
  if (paper === 'A4' || pages.length > 1) return { pages, width, height: tallest, margin };
  const used = pages.flat().reduce((sum, band) => sum + heightOf(band), 0);
  // Android turns a page that is wider than it is tall.
  return { pages, width, height: Math.max(width, Math.ceil(used / fill + 2 * margin)), margin };
}
