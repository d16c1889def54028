import { parseNumber } from '../numbers/parseNumber';
import type { Choice, Question } from './questions';

export type DecimalMark = '.' | ',';

export const DECIMAL_MARK: Question<Choice & { mark: DecimalMark }> = {
  key: 'decimal-mark',
  title: 'What marks the decimals?',
  choices: [
    { value: 'point', mark: '.', label: 'A point', detail: '1,500 is fifteen hundred' },
    { value: 'comma', mark: ',', label: 'A comma', detail: '1,500 is one and a half' },
  ],
};

/** What is wrong with one cell, and what to ask if that would settle it. The reader adds its place. */
export class CellError extends Error {
  constructor(
    message: string,
    readonly question?: Question,
  ) {
    super(message);
  }
}

const MISSING = /^(|-+|—|nan|n\/?a|null|none|#n\/a|gap|unknown|unavailable)$/i;
const NUMBER = /^[+\-−]?(\d[\d.,\s'’]*|[.,]\d+)(e[+-]?\d+)?$/i;
const WITH_UNIT = /^([+\-−]?[\d.,]*\d)\s*(?!e[+\-−]?\d*$)([a-zµμ%°]\S*)$/i;
const EITHER = /^[+\-−]?[1-9]\d{0,2}[.,]\d{3}$/;

export const isMissing = (cell: string): boolean => MISSING.test(cell.trim());
export const looksLikeNumber = (cell: string): boolean => NUMBER.test(cell.trim());

function markShownBy(cell: string): DecimalMark | undefined {
  const marks = cell.match(/[.,]/g);
  if (!marks || !looksLikeNumber(cell) || EITHER.test(cell.trim())) return undefined;
  const last = marks.at(-1) === ',' ? ',' : '.';
  if (marks.indexOf(last) === marks.length - 1) return last;
  return last === ',' ? '.' : ',';
}

/** The decimal mark that these cells prove. "1,234" proves none. */
export function decimalMarkOf(cells: readonly string[]): DecimalMark | undefined {
  for (const cell of cells) {
    const mark = markShownBy(cell);
    if (mark) return mark;
  }
  return undefined;
}

function withoutUnit(cell: string, headedUnit: string): string {
  const [, text = cell.trim(), unit] = WITH_UNIT.exec(cell.trim()) ?? [];
  if (!unit || unit.toLowerCase() === headedUnit) return text;
  throw new CellError('is not a plain number. A unit belongs in the heading, in brackets');
}

/** Reads one column's cells as numbers times `scale`, and a missing value as NaN. */
export function numberReader(
  column: { mark: DecimalMark | undefined; unit: string },
  scale = 1,
): (cell: string) => number {
  let { mark } = column;

  function readUnusual(cell: string): number {
    if (isMissing(cell)) return NaN;
    const text = withoutUnit(cell, column.unit);
    const shown = markShownBy(text);
    if (mark && shown && shown !== mark) {
      throw new CellError(`has another decimal mark than the "${mark}" of the rows around it`);
    }
    mark ??= shown;
    if (!mark && EITHER.test(text)) {
      throw new CellError(
        `could be ${text.replace(/[.,]/, '')} or ${text.replace(',', '.')}`,
        DECIMAL_MARK,
      );
    }
    const grouping = mark === ',' ? '.' : ',';
    const parsed = parseNumber(EITHER.test(text) ? text.replace(grouping, '') : text, mark ?? '.');
    if (!parsed.ok) throw new CellError('is not a number');
    return parsed.value;
  }

  return (cell) => {
    let value = NaN;
    if (mark === '.') value = +cell;
    else if (!cell.includes('.')) value = +(mark ? cell.replace(',', '.') : cell);
    // To JavaScript a blank is 0 and "Infinity" is a number.
    const plain = value === 0 ? cell.includes('0') : value - value === 0;
    return (plain ? value : readUnusual(cell)) * scale;
  };
}
