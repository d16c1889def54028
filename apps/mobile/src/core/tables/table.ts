import { UserError } from '../errors';
import { formatBytes } from '../numbers/format';
import { layoutOf, type Heading } from './layout';
import {
  eachChunkOfLines,
  endsInQuote,
  plainCells,
  splitCells,
  splitLines,
  type TableSource,
} from './lines';
import { CellError, decimalMarkOf, isMissing, numberReader, type DecimalMark } from './numberCells';
import { tableInZip } from './zip';

/** A day of three axes at 400 samples a second is about 1.4 GB of CSV. */
const LARGEST_TABLE_BYTES = 4e9;

const OPENING_BYTES = 2 ** 17;
const ZIP_OPENING = 'PK\u0003';
const LONGEST_QUOTE_LINES = 100;
/** Blank lines, rules, totals and comments. A spreadsheet's "#REF!" is not a comment. */
const NOT_DATA =
  /^[\s",;|=_*`-]*$|^\s*"?#(?![A-Z/0]+[!?]|n\/a|#+"?[,;\t])|^[\s",;|]*(grand )?(total|sum|mean|average|median|(min|max)(imum)?)s?\b/i;
const NOTE = /^\s*[a-z]{3,} /i;

export interface Column extends Heading {
  index: number;
  /** Its cells in the file's opening rows. */
  sample: string[];
  /** The numbers among those cells, less any that are missing or wrong. */
  numbers: number[];
  mark: DecimalMark | undefined;
}

export interface Table {
  source: TableSource;
  separator: string;
  hasHeader: boolean;
  /** The lines above the header. */
  title: string;
  /** How many lines come before the first row of data. */
  skip: number;
  /** Every column that has a heading or a value. */
  columns: Column[];
  width: number;
}

/** How one number of each row is read from its cells. */
export interface Field {
  column: Column;
  read: (cell: string, cells: readonly string[]) => number;
}

/** Takes some rows, field after field, and the share of the file read. The array is its to keep. */
export type RowSink = (rows: Float64Array<ArrayBuffer>, fraction: number) => Promise<void> | void;

async function openingText(source: TableSource): Promise<string> {
  if (source.size === 0) throw new UserError('This file is empty.');
  if (source.size > LARGEST_TABLE_BYTES) {
    throw new UserError(
      `This file is ${formatBytes(source.size)}, and the limit is ${formatBytes(LARGEST_TABLE_BYTES)}. Split it into parts.`,
    );
  }
  return new TextDecoder().decode(await source.read(0, OPENING_BYTES));
}

function numbersIn(cells: string[], read: (cell: string) => number): number[] {
  const numbers: number[] = [];
  let wrong = 0;
  for (const cell of cells) {
    try {
      const value = read(cell);
      if (!Number.isNaN(value)) numbers.push(value);
    } catch {
      // Throwing for each cell of a column of words would take longer than reading the file.
      if (++wrong > numbers.length + 20) break;
    }
  }
  return numbers;
}

/**
 * Looks at the start of a table as people save it. Its rows are then read with `readRows`. In a
 * zip of several tables, `zipped` names the one to take, best first.
 */
export async function openTable(file: TableSource, zipped: readonly RegExp[] = []): Promise<Table> {
  let source = file;
  let text = await openingText(source);
  if (text.startsWith(ZIP_OPENING)) {
    source = await tableInZip(file, zipped);
    text = await openingText(source);
  }
  if (text.slice(0, 16).includes('\0')) {
    throw new UserError('This file is not UTF-8 text. Save it as "CSV UTF-8".');
  }
  const lines = splitLines(text);
  if (source.size > OPENING_BYTES) lines.pop();
  const { headings, ...layout } = layoutOf(lines);
  const { separator, skip } = layout;
  const rows = lines
    .slice(skip)
    .filter((line) => !NOT_DATA.test(line))
    .map((line) => splitCells(line, separator));
  // A comma between cells leaves the point for decimals, and only where commas are is it in doubt.
  const usual = decimalMarkOf(rows.flat()) ?? (separator === ';' ? undefined : '.');
  const columns = headings
    .map((heading, index) => {
      const sample = rows.map((cells) => cells[index]?.trim() ?? '');
      const column = { ...heading, index, sample, mark: decimalMarkOf(sample) ?? usual };
      return { ...column, numbers: numbersIn(sample, numberReader(column)) };
    })
    .filter(({ name, sample }) => name !== '' || sample.some(Boolean));
  return { ...layout, source, columns, width: headings.length };
}

/** The first column whose name fits, trying each pattern in turn. */
export function findColumn(table: Table, ...patterns: RegExp[]): Column | undefined {
  for (const pattern of patterns) {
    const found = table.columns.find(({ name }) => pattern.test(name));
    if (found) return found;
  }
  return undefined;
}

/** For a message: what the table does have. */
export function listColumns({ columns, hasHeader }: Table): string {
  if (!hasHeader) return `It has no header, and ${columns.length} columns.`;
  const labels = columns.slice(0, 8).map(({ label }) => `"${label.slice(0, 40)}"`);
  return `Its columns are ${labels.join(', ')}${columns.length > 8 ? ' and more' : ''}.`;
}

/** A column of numbers, times `scale`. A missing value is NaN. */
export function numberField(column: Column, scale = 1): Field {
  return { column, read: numberReader(column, scale) };
}

/** Streams the fields of every row, in flat memory. A wrong cell stops it, naming line and cause. */
export async function readRows(
  table: Table,
  fields: readonly Field[],
  sink: RowSink,
): Promise<void> {
  const { separator, skip, width } = table;
  const count = fields.length;
  const indexes = fields.map(({ column }) => column.index);
  const readers = fields.map(({ read }) => read);
  const holdsNoValue = (cells: string[]): boolean =>
    indexes.every((index) => isMissing(cells[index] ?? '')) ||
    (NOTE.test(cells[0] ?? '') && width > 1 && cells.slice(1).every(isMissing)) ||
    fields.every(({ column }) => cells[column.index]?.trim() === column.label);
  let lineNumber = 0;
  let quoted: string[] = [];

  function readLine(line: string, cells: string[], rows: Float64Array, start: number): boolean {
    if (cells.length > width && cells.slice(width).join('').trim() && !NOT_DATA.test(line)) {
      throw new UserError(
        `Line ${lineNumber} has ${cells.length} cells, but the table has ${width} columns. If commas mark decimals, save it with semicolons between cells.`,
      );
    }
    if (cells[0] === '' && holdsNoValue(cells)) return false;
    let field = 0;
    let known = false;
    try {
      for (; field < count; field++) {
        const read = readers[field] as Field['read'];
        const value = read(cells[indexes[field] as number] ?? '', cells);
        rows[start + field] = value;
        known ||= value === value;
      }
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      if (NOT_DATA.test(line) || holdsNoValue(cells)) return false;
      const { index, label } = (fields[field] as Field).column;
      const cell = cells[index]?.trim().slice(0, 40) ?? '';
      throw new UserError(`Line ${lineNumber}, ${label}: "${cell}" ${error.message}.`);
    }
    return known || !NOT_DATA.test(line);
  }

  const unclosed = (): UserError =>
    new UserError(`Line ${lineNumber - quoted.length + 1} opens a quote that is never closed.`);

  await eachChunkOfLines(table.source, async (lines, fraction) => {
    const rows = new Float64Array(lines.length * count);
    let filled = 0;
    for (let index = 0; index < lines.length; index++) {
      if (++lineNumber <= skip) continue;
      let line = lines[index] as string;
      let cells = quoted.length === 0 ? plainCells(line, separator) : null;
      if (!cells) {
        quoted.push(line);
        line = quoted.join(' ');
        if (quoted.length > LONGEST_QUOTE_LINES) throw unclosed();
        if (endsInQuote(line, separator)) continue;
        quoted = [];
        cells = splitCells(line, separator);
      }
      if (line !== '' && readLine(line, cells, rows, filled)) filled += count;
    }
    if (filled > 0) await sink(rows.subarray(0, filled), fraction);
  });
  if (quoted.length > 0) throw unclosed();
}

/** Whole columns in memory, for tables known to be small. A missing value is NaN. */
export async function readColumns(table: Table, fields: readonly Field[]): Promise<number[][]> {
  const columns = fields.map((): number[] => []);
  await readRows(table, fields, (rows) => {
    rows.forEach((value, at) => columns[at % fields.length]?.push(value));
  });
  return columns;
}
