import Papa from 'papaparse';
import { UserError } from '../errors';

/** The part of a `LocalFile` that a table needs. */
export interface TableSource {
  size: number;
  read: (offset: number, length: number) => Promise<Uint8Array>;
}

export const SPACES = ' ';

const CHUNK_BYTES = 2 ** 19;
const LONGEST_LINE = 2 ** 16;
const [LF, CR] = [10, 13];
const parsers: Record<string, Papa.Parser> = {};

export function splitLines(text: string): string[] {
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

/** Hands over the file's whole lines a chunk at a time, with the share of it read so far. */
export async function eachChunkOfLines(
  source: TableSource,
  take: (lines: string[], fraction: number) => Promise<void>,
): Promise<void> {
  const decoder = new TextDecoder();
  let reading = source.read(0, CHUNK_BYTES);
  for (let offset = 0; offset < source.size;) {
    const bytes = await reading;
    const isLast = offset + bytes.length >= source.size;
    // A CR at the very end may be half of a CR LF.
    const end = isLast ? bytes.length : bytes.lastIndexOf(LF) + 1 || bytes.lastIndexOf(CR, -2) + 1;
    if (end === 0 || bytes.length - end > LONGEST_LINE) {
      throw new UserError(
        bytes.length > LONGEST_LINE
          ? 'This is not a table: one of its lines is over 65,000 characters long.'
          : 'The file could not be read to its end. Choose it again.',
      );
    }
    offset += end;
    if (!isLast) {
      // The next chunk is read during this one's work, which may fail and never await it.
      reading = source.read(offset, CHUNK_BYTES);
      reading.catch(() => undefined);
    }
    const lines = splitLines(decoder.decode(bytes.subarray(0, end)));
    if (!isLast) lines.pop();
    await take(lines, offset / source.size);
  }
}
