import Papa from 'papaparse';
import { checkpoint, type Job } from '../async';
import { UserError } from '../errors';

/** The part of a `LocalFile` that a table needs. */
export interface TableSource {
  size: number;
  read: (offset: number, length: number) => Promise<Uint8Array>;
}

export const SPACES = ' ';

const CHUNK_BYTES = 2 ** 19;
/** About 4 ms of work on a phone. */
const SLICE_BYTES = 2 ** 13;
const LONGEST_LINE = 2 ** 16;
const LONGEST_CELL = 10_000;
const [LF, CR] = [10, 13];
const parsers: Record<string, Papa.Parser> = {};

function splitLines(text: string): string[] {
  return text.includes('\r') ? text.split(/\r\n?|\n/) : text.split('\n');
}

/** The cells of a line, unless its quotes do more than wrap whole cells. Every row passes here. */
export function plainCells(line: string, separator: string): string[] | null {
  if (separator === SPACES) return line.trim().split(/\s+/);
  const hasQuotes = line.includes('"');
  // This takes half the time of `split` where there is a JIT, and about the same where there is none.
  const cells: string[] = [];
  for (let start = 0, end; start <= line.length; start = end + 1) {
    if (hasQuotes && line[start] === '"') {
      end = line.indexOf('"', start + 1) + 1;
      if (end === 0 || (line[end] ?? separator) !== separator) return null;
      cells.push(line.slice(start + 1, end - 1));
    } else {
      end = line.indexOf(separator, start);
      if (end < 0) end = line.length;
      const cell = line.slice(start, end);
      if (hasQuotes && cell.includes('"')) return null;
      cells.push(cell);
    }
  }
  return cells;
}

export function splitCells(line: string, separator: string): string[] {
  const plain = plainCells(line, separator);
  if (plain) return plain;
  const tidy = line.replaceAll(`${separator} "`, `${separator}"`).trimEnd();
  const parser = (parsers[separator] ??= new Papa.Parser({ delimiter: separator, newline: '\n' }));
  return (parser.parse(tidy, 0, false) as Papa.ParseResult<string[]>).data[0] ?? [];
}

/** Whether a quoted cell runs on into the next line. */
export function endsInQuote(line: string, separator: string): boolean {
  const bare = line.replace(/"[^"]*"/g, '');
  const quote = bare.indexOf('"');
  return quote === 0 || (quote > 0 && bare[quote - 1] === separator);
}

export function checkCellLengths(cells: readonly string[], lineNumber: number): void {
  if (cells.every(({ length }) => length <= LONGEST_CELL)) return;
  throw new UserError(`Line ${lineNumber} has a cell of over 10,000 characters.`);
}

/** Where the last whole line ends, or 0. A CR at the very end may be half of a CR LF. */
const endOfLines = (bytes: Uint8Array): number =>
  bytes.lastIndexOf(LF) + 1 || bytes.subarray(0, -1).lastIndexOf(CR) + 1;

/** How many of these bytes to decode next: whole lines, about a slice of them. */
function sliceLength(bytes: Uint8Array, endsFile: boolean): number {
  for (const most of [SLICE_BYTES, LONGEST_LINE]) {
    const length =
      endsFile && bytes.length <= most ? bytes.length : endOfLines(bytes.subarray(0, most));
    if (length > 0 || bytes.length <= most) return length;
  }
  throw new UserError('This is not a table: one of its lines is over 65,000 characters long.');
}

/** Thrown by whatever takes a table's lines or rows, to end the reading early and without a fault. */
export class StopReading extends Error {}

/** Hands over the file's whole lines a few at a time, with the share of it read so far. */
export async function eachSliceOfLines(
  { source, job }: { source: TableSource; job?: Job },
  take: (lines: string[], fraction: number) => Promise<void> | void,
): Promise<void> {
  const decoder = new TextDecoder();
  let reading = source.read(0, CHUNK_BYTES);
  try {
    for (let offset = 0; offset < source.size;) {
      const chunk = await reading;
      const isLast = offset + chunk.length >= source.size;
      let bytes = isLast
        ? chunk
        : chunk.subarray(0, endOfLines(chunk) || sliceLength(chunk, false));
      if (bytes.length === 0) {
        throw new UserError('The file could not be read to its end. Choose it again.');
      }
      if (!isLast) {
        // The next chunk is read during this one's work, which may fail and never await it.
        reading = source.read(offset + bytes.length, CHUNK_BYTES);
        reading.catch(() => undefined);
      }
      while (bytes.length > 0) {
        const length = sliceLength(bytes, true);
        const lines = splitLines(decoder.decode(bytes.subarray(0, length)));
        if (lines.at(-1) === '') lines.pop();
        bytes = bytes.subarray(length);
        offset += length;
        await take(lines, offset / source.size);
        await checkpoint(job, offset / source.size);
      }
    }
  } catch (error) {
    if (!(error instanceof StopReading)) throw error;
  }
}
