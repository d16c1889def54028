import { checkpoint, type Job } from '../async';
import { UserError } from '../errors';
import { formatBytes } from '../numbers/format';
import { hasDate } from './dateCells';
import { DATE_ORDER, DateOrderEvidence, NUMERIC_DATE, type DateOrder } from './dateOrder';
import { layoutOf, type Heading } from './layout';
import {
  checkCellLengths,
  eachSliceOfLines,
  endsInQuote,
  plainCells,
  splitCells,
  StopReading,
  type TableSource,
} from './lines';
import {
  CellError,
  DECIMAL_MARK,
  decimalMarkOf,
  isMissing,
  numberReader,
  type DecimalMark,
} from './numberCells';
import { answerTo, excerpt, UnansweredQuestion, type Answers } from './questions';
import { tableInZip } from './zip';

/** A day of three axes at 400 samples a second is about 1.4 GB of CSV. */
const LARGEST_TABLE_BYTES = 4e9;

const OPENING_BYTES = 2 ** 17;
const MOST_SAMPLED_CELLS = 2 ** 16;
/** Shorter lines are not searched for an overlong cell. */
const LONG_LINE = 1000;
const ZIP_OPENING = 'PK\u0003';
const LONGEST_QUOTE_LINES = 100;
/** Blank lines, rules, totals and comments. A spreadsheet's "#REF!" is not a comment. */
const NOT_DATA =
  /^[\s",;|=_*`-]*$|^\s*"?#(?![A-Z/0]+[!?]|n\/a|#+"?[,;\t])|^[\s",;|]*(grand )?(total|sum|mean|average|median|(min|max)(imum)?)s?\b/i;
const NOTE = /^\s*[a-z]{3,} /i;

const isComment = (line: string, separator: string): boolean =>
  line[0] !== separator && /^(;|%|\/\/)/.test(line);

export interface Column extends Heading {
  index: number;
  /** Its cells in the file's opening rows. */
  sample: string[];
  /** The numbers among those cells, less any that are missing or wrong. */
  numbers: number[];
  mark: DecimalMark | undefined;
}

export interface TableOptions {
  /** In a zip of several tables, the name of the one to take, best first. */
  zipped?: readonly RegExp[];
  /** What the user said to each `UnansweredQuestion` so far. */
  answers?: Answers;
  job?: Job;
}

export interface Table {
  source: TableSource;
  answers: Answers;
  job?: Job;
  /** Undefined where the dates need none, or leave it open. */
  dateOrder?: DateOrder;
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

async function firstLetters(source: TableSource): Promise<string> {
  if (source.size === 0) throw new UserError('This file is empty.');
  if (source.size > LARGEST_TABLE_BYTES) {
    throw new UserError(
      `This file is ${formatBytes(source.size)}, and the limit is ${formatBytes(LARGEST_TABLE_BYTES)}. Split it into parts.`,
    );
  }
  return new TextDecoder().decode(await source.read(0, 16));
}

async function openingLines(source: TableSource, job: Job | undefined): Promise<string[]> {
  const lines: string[] = [];
  await eachSliceOfLines({ source, job }, (some, fraction) => {
    lines.push(...some);
    if (fraction * source.size >= OPENING_BYTES) throw new StopReading();
  });
  return lines;
}

function numbersIn(cells: string[], read: (cell: string) => number): number[] {
  const numbers: number[] = [];
  let wrong = 0;
  for (const cell of cells) {
    try {
      const value = read(cell);
      if (!Number.isNaN(value)) numbers.push(value);
    } catch (error) {
      // It is a number either way, and reading the rows will ask which.
      if (error instanceof CellError && error.question) return [parseFloat(cell)];
      // Throwing for each cell of a column of words would take longer than reading the file.
      if (++wrong > numbers.length + 20) break;
    }
  }
  return numbers;
}

export const firstCell = ({ sample }: Column): string =>
  sample.find((cell) => !isMissing(cell)) ?? '';

async function sampleColumns(
  lines: string[],
  headings: Heading[],
  table: Pick<Table, 'separator' | 'answers' | 'job'>,
): Promise<Column[]> {
  const { separator, job } = table;
  const rows: string[][] = [];
  for (const line of lines) {
    if (rows.length * headings.length > MOST_SAMPLED_CELLS) break;
    if (NOT_DATA.test(line) || isComment(line, separator)) continue;
    if (rows.push(splitCells(line, separator)) % 64 === 0) await checkpoint(job, 0);
  }
  const columns: Column[] = [];
  for (const [index, heading] of headings.entries()) {
    const sample = rows.map((cells) => cells[index]?.trim() ?? '');
    if (heading.name === '' && !sample.some(Boolean)) continue;
    columns.push({ ...heading, index, sample, mark: decimalMarkOf(sample), numbers: [] });
    await checkpoint(job, 0);
  }
  // A comma between cells leaves the point for decimals, and only where commas are is it in doubt.
  const usual = (answerTo(table, DECIMAL_MARK) ?? columns.find(({ mark }) => mark))?.mark;
  for (const column of columns) {
    column.mark ??= usual ?? (separator === ';' ? undefined : '.');
    column.numbers = numbersIn(column.sample, numberReader(column));
    await checkpoint(job, 0);
  }
  return columns;
}

/** Reads on until a date proves its order, which may take the whole file. */
async function findDateOrder(table: Table): Promise<DateOrder | undefined> {
  const { columns, separator, skip } = table;
  const dates = columns.find(
    (each) => NUMERIC_DATE.test(firstCell(each)) && hasDate(firstCell(each)),
  );
  if (!dates) return undefined;
  const evidence = new DateOrderEvidence();
  let lineNumber = 0;
  await eachSliceOfLines(table, (lines) => {
    for (const line of lines) {
      if (++lineNumber > skip) evidence.add(splitCells(line, separator)[dates.index] ?? '');
    }
    if (evidence.proven) throw new StopReading();
  });
  return evidence.order;
}

/** Looks at the start of a table as people save it. Its rows are then read with `readRows`. */
export async function openTable(
  file: TableSource,
  { zipped = [], answers = {}, job }: TableOptions = {},
): Promise<Table> {
  const isZip = (await firstLetters(file)).startsWith(ZIP_OPENING);
  const source = isZip ? await tableInZip(file, zipped, answers, job) : file;
  if ((await firstLetters(source)).includes('\0')) {
    throw new UserError('This file is not UTF-8 text. Save it as "CSV UTF-8".');
  }
  const lines = await openingLines(source, job);
  const { headings, ...layout } = layoutOf(lines);
  const found = { ...layout, source, answers, job, width: headings.length };
  const columns = await sampleColumns(lines.slice(layout.skip), headings, found);
  const table = { ...found, columns };
  return {
    ...table,
    dateOrder: answerTo(table, DATE_ORDER)?.value ?? (await findDateOrder(table)),
  };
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
  const labels = columns.slice(0, 8).map(({ label }) => `"${excerpt(label)}"`);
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
  const isNotData = (line: string): boolean => NOT_DATA.test(line) || isComment(line, separator);
  let lineNumber = 0;
  let quoted: string[] = [];

  function checkShape(line: string, cells: string[]): void {
    checkCellLengths(cells, lineNumber);
    if (!cells.slice(width).join('').trim() || isNotData(line)) return;
    throw new UserError(
      `Line ${lineNumber} has ${cells.length} cells, but the table has ${width} columns. If commas mark decimals, save it with semicolons between cells.`,
    );
  }

  function refusal({ message, question }: CellError, { column }: Field, cells: string[]): Error {
    const cause = `Line ${lineNumber}, ${column.label}: "${excerpt(cells[column.index] ?? '')}" ${message}.`;
    return question ? new UnansweredQuestion(table, question, cause) : new UserError(cause);
  }

  function readLine(line: string, cells: string[], rows: Float64Array, start: number): boolean {
    if (cells.length > width || line.length > LONG_LINE) checkShape(line, cells);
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
      if (isNotData(line) || holdsNoValue(cells)) return false;
      throw refusal(error, fields[field] as Field, cells);
    }
    return known || !isNotData(line);
  }

  const unclosed = (): UserError =>
    new UserError(`Line ${lineNumber - quoted.length + 1} opens a quote that is never closed.`);

  await eachSliceOfLines(table, async (lines, fraction) => {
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
