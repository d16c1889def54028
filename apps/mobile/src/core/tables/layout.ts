import { UserError } from '../errors';
import { looksLikeMoment } from './dateCells';
import { SPACES, splitCells } from './lines';
import { isMissing, looksLikeNumber } from './numberCells';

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
/** The unit in "t (s)", "t/s" and "t in s". */
const BRACKETED =
  /[\s/]*(?:[([（]([^()[\]]*)[)\]）]|(?:\s|(?<=^[a-z]+))\/\s*([^\s()]+)|\sin\s+(\S+))\s*$/i;
const UNIT = /^(|-|[([].*[)\]]|[mµun]?s|sec|min|h|g|(m|ft)\/s\S*|lx|lux|fc|%|hz|°?[cf])$/i;

const isValue = (cell: string): boolean => looksLikeNumber(cell) || looksLikeMoment(cell);
const count = <T>(items: readonly T[], test: (item: T) => boolean): number =>
  items.filter(test).length;

function separatorOf(lines: readonly string[]): string {
  const bare = lines.map((line) => line.replace(/"[^"]*"/g, '').replace(/^\t+(?=.*[,;])/, ''));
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
  const label = written.replace(/^\s*#/, '').trim();
  const bracket = BRACKETED.exec(label);
  const name = (bracket && bracket.index > 0 ? label.slice(0, bracket.index) : label)
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[\s_\-.:]+/g, ' ')
    .trim();
  const unit = bracket?.[1] ?? bracket?.[2] ?? bracket?.[3] ?? unitCell.replace(/[()[\]]/g, '');
  return { label, name, unit: isMissing(unit) ? '' : unit.trim().toLowerCase() };
}

/** Finds the separator, the header and the first row of data from a file's opening lines. */
export function layoutOf(lines: readonly string[]): Layout {
  const withDigits = lines.filter((line) => /\d/.test(line) && !line.startsWith('#'));
  const judged = withDigits.slice(-Math.min(JUDGED_LINES, Math.ceil(withDigits.length / 2)));
  const separator = separatorOf(judged);
  const rows = judged.map((line) => splitCells(line, separator));
  const width = Math.max(0, ...rows.map((cells) => cells.length));
  const valueColumns = Array.from({ length: width }, (_, column) => column).filter((column) => {
    const filled = rows.map((cells) => cells[column] ?? '').filter((cell) => !isMissing(cell));
    return filled.length > 0 && count(filled, isValue) * 2 >= filled.length;
  });
  const enough = Math.min(2, valueColumns.length);

  const filledIn = (cells: string[]): string[] =>
    valueColumns.map((column) => cells[column] ?? '').filter((cell) => !isMissing(cell));

  const above: { cells: string[]; line: number; words: number }[] = [];
  let doubtful: number[] = [];
  let firstData: number | undefined;
  for (let line = 0; line < lines.length && firstData === undefined && enough > 0; line++) {
    const cells = splitCells(lines[line] ?? '', separator);
    const filled = filledIn(cells);
    const values = count(filled, isValue);
    if (values === 0 && filled.length > 0) {
      above.push({ cells, line, words: filled.length });
      if (filled.length === valueColumns.length) doubtful = [];
    } else if (values >= enough && !cells[0]?.startsWith('#')) {
      // A title may hold a date or a number too, but is seldom a whole row of them, or many rows.
      doubtful.push(line);
      if (doubtful.length > LONGEST_TITLE) firstData = doubtful[0];
      else if (values === valueColumns.length) firstData = line;
    }
  }
  firstData ??= doubtful[0];
  if (firstData === undefined) {
    throw new UserError('No rows of numbers were found. Choose a table saved as CSV or text.');
  }

  const last = above.at(-1);
  const isUnits = above.length > 1 && last?.cells.every((cell) => UNIT.test(cell.trim()));
  const units = isUnits ? above.pop() : undefined;
  const fullest = Math.max(enough, ...above.map(({ words }) => words));
  // With spaces for a separator, a title splits into words too: only its count can tell.
  const header = above.findLast(
    ({ words, cells }) => words === fullest && (separator !== SPACES || cells.length === width),
  );
  const title = lines
    .slice(0, header?.line ?? firstData)
    .join('\n')
    .trim();
  if (!header) {
    const headings = Array.from({ length: width }, (_, column) => ({
      label: `column ${column + 1}`,
      name: '',
      unit: '',
    }));
    return { separator, headings, hasHeader: false, title, skip: firstData };
  }
  return {
    separator,
    headings: header.cells.map((cell, column) => headingOf(cell, units?.cells[column])),
    hasHeader: true,
    title,
    skip: (units ?? header).line + 1,
  };
}
