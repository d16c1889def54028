import { UserError } from '../errors';
import { looksLikeMoment } from './dateCells';
import { checkCellLengths, SPACES, splitCells } from './lines';
import { isMissing, looksLikeNumber } from './numberCells';
import { plainText } from './questions';

export interface Heading {
  /** As written, or "column 2" in a table with no header. */
  label: string;
  /** The label's words in lower case, without its unit: "AccX (m/s^2)" gives "acc x". */
  name: string;
  /** In lower case, from brackets or a row of units. Empty if there is none. */
  unit: string;
}

export interface Layout {
  separator: string;
  headings: Heading[];
  hasHeader: boolean;
  title: string;
  /** How many lines come before the first row of data. */
  skip: number;
}

const JUDGED_LINES = 60;
const LONGEST_TITLE = 3;
/** A spectrometer writes some 400. */
const MOST_COLUMNS = 1000;
const LONGEST_HEADING = 200;
const JUDGED_LETTERS = 2000;
/** What opens a header that is written as a comment, such as ";Headers, time,x". */
const COMMENT_MARK = /^\s*(?:(?:[#;%]|\/\/)\s*(?:headers?|columns|fields)\s*[,:=]|\/\/|% )\s*/i;
/** The unit in "t (s)", "t/s" and "t in s". */
const BRACKETED =
  /[\s/]*(?:[([（]([^()[\]]*)[)\]）]|(?:\s|(?<=^[a-z]+))\/\s*([^\s()]+)|\sin\s+(\S+))\s*$/i;
const UNIT =
  /^(-|[([].*[)\]]|[mµun]?s|sec|min|h|unix time|ts|rn|m?g|m|(m|ft)\/s\S*|km\/?h|[km]ph|(deg|rad)\S*|k?lu?x|fc|%|hz|v|°|°?[cf])$/i;

const isValue = (cell: string): boolean => looksLikeNumber(cell) || looksLikeMoment(cell);
const count = <T>(items: readonly T[], test: (item: T) => boolean): number =>
  items.filter(test).length;

function separatorOf(lines: readonly string[]): string {
  const bare = lines.map((line) =>
    line
      .replace(/ {2,}/g, ' ')
      .slice(0, JUDGED_LETTERS)
      .replace(/"[^"]*"/g, '')
      .replace(/^\t+(?=.*[,;])/, ''),
  );
  const isUsual = (mark: string): boolean =>
    count(bare, (line) => line.includes(mark)) * 2 >= bare.length;
  const clear = ['\t', ';', '|'].find(isUsual);
  if (clear) return clear;
  // With spaces between them, "0,5 1,2" is two numbers, yet "0, 5, 1" is three.
  const spaced = count(bare, (line) => /^\s*[-+\d.,eE]*\d(\s+[-+\d.,eE]*\d)+\s*$/.test(line));
  if (spaced * 2 >= bare.length) return SPACES;
  return isUsual(',') || !isUsual(SPACES) ? ',' : SPACES;
}

function headingOf(written: string, unitCell = ''): Heading {
  const label = plainText(written.trim().slice(0, LONGEST_HEADING)).replace(/^[#;]/, '').trim();
  const bracket = BRACKETED.exec(label);
  const name = (bracket && bracket.index > 0 ? label.slice(0, bracket.index) : label)
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[\s_\-.:]+/g, ' ')
    .trim();
  const unit = bracket?.[1] ?? bracket?.[2] ?? bracket?.[3] ?? unitCell.replace(/[()[\]]/g, '');
  return { label, name, unit: isMissing(unit) ? '' : unit.trim().toLowerCase() };
}

/** A line of words above the data. */
interface WordRow {
  cells: string[];
  line: number;
  /** How many of the columns of values it fills. */
  words: number;
}

function cellsOf(line: string, separator: string): string[] {
  const cells = splitCells(line.replace(COMMENT_MARK, ''), separator);
  if (cells.length <= MOST_COLUMNS) return cells;
  // A spreadsheet may pad its rows with thousands of empty cells.
  if (!cells.slice(MOST_COLUMNS).some(Boolean)) return cells.slice(0, MOST_COLUMNS);
  throw new UserError('This table has over 1,000 columns. Keep only those that you need.');
}

/** Such as a spectrometer's, which heads most of its columns with wavelengths. */
const isNumericHeader = (filled: string[]): boolean =>
  !isValue(filled[0] ?? '') && (filled.length > 3 || !isValue(filled[1] ?? ''));

/** Walks down to the first row of data, and gives the lines of words that it passed. */
function findData(
  lines: readonly string[],
  separator: string,
  valueColumns: number[],
): { above: WordRow[]; firstData: number | undefined } {
  const full = valueColumns.length;
  const above: WordRow[] = [];
  let doubtful: number[] = [];
  for (let line = 0; line < lines.length && doubtful.length <= LONGEST_TITLE; line++) {
    const cells = cellsOf(lines[line] as string, separator);
    const filled = valueColumns.map((at) => cells[at] ?? '').filter((cell) => !isMissing(cell));
    const words = filled.length;
    const values = count(filled, isValue);
    const mayHead = words === full && above.every((row) => row.words < full);
    if (values === 0 ? words > 0 : mayHead && isNumericHeader(filled)) {
      above.push({ cells, line, words });
      if (words === full) doubtful = [];
    } else if (values >= Math.min(2, full) && !/^[#;]/.test(cells[0] as string)) {
      // A title may hold a date or a number too, but is seldom a whole row of them, or many rows.
      if (doubtful.push(line) <= LONGEST_TITLE && values === full)
        return { above, firstData: line };
    }
  }
  return { above, firstData: doubtful[0] };
}

/** The header, and the row of units among those beneath it. */
function findHeader(rows: WordRow[], leastWords: number): { header?: WordRow; units?: WordRow } {
  const fullest = Math.max(leastWords, ...rows.map(({ words }) => words));
  const first = rows.find(({ words }) => words === fullest);
  const units = rows.findLast(({ cells, line }) => {
    const filled = cells.map((cell) => cell.trim()).filter(Boolean);
    return (
      first && line > first.line && count(filled, (cell) => UNIT.test(cell)) * 2 > filled.length
    );
  });
  const header = rows.findLast(
    ({ words, line }) => words === fullest && line < (units?.line ?? Infinity),
  );
  return { header, units };
}

/** Finds the separator, the header and the first row of data from a file's opening lines. */
export function layoutOf(lines: readonly string[]): Layout {
  const withDigits = lines.filter((line) => /\d/.test(line) && !/^(#|;[a-z])/i.test(line));
  const judged = withDigits.slice(-Math.min(JUDGED_LINES, Math.ceil(withDigits.length / 2)));
  const separator = separatorOf(judged);
  const rows = judged.map((line) => cellsOf(line, separator));
  const width = Math.max(0, ...rows.map((cells) => cells.length));
  const indexes = Array.from({ length: width }, (_, column) => column);
  const valueColumns = indexes.filter((column) => {
    const filled = rows.map((cells) => cells[column] ?? '').filter((cell) => !isMissing(cell));
    return filled.length > 0 && count(filled, isValue) * 2 >= filled.length;
  });
  const { above, firstData } = findData(lines, separator, valueColumns);
  if (firstData === undefined || valueColumns.length === 0) {
    throw new UserError('No rows of numbers were found. Choose a table saved as CSV or text.');
  }

  // With spaces for a separator, a title splits into words too: only its count can tell.
  const possible = above.filter(({ cells }) => separator !== SPACES || cells.length === width);
  const { header, units } = findHeader(possible, Math.min(2, valueColumns.length));
  const title = lines
    .slice(0, header?.line ?? firstData)
    .join('\n')
    .trim();
  if (!header) {
    const headings = indexes.map((at) => ({ label: `column ${at + 1}`, name: '', unit: '' }));
    return { separator, headings, hasHeader: false, title, skip: firstData };
  }
  checkCellLengths(header.cells, header.line + 1);
  // Loggers add further rows of words, such as each column's source.
  let skip = (units ?? header).line + 1;
  for (const { line } of above) if (line === skip) skip++;
  return {
    separator,
    headings: header.cells.map((cell, column) => headingOf(cell, units?.cells[column])),
    hasHeader: true,
    title,
    skip,
  };
}
