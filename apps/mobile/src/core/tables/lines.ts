import Papa from 'papaparse';
import { UserError } from '../errors';

/** The part of a `FileSource` that a table needs. */
export interface TableSource {
  size: number;
  read: (offset: number, length: number) => Promise<Uint8Array>;
}

export const SPACES = ' ';

const CHUNK_BYTES = 2 ** 19;
const LONGEST_LINE = 2 ** 16;
const parsers: Record<string, Papa.Parser> = {};

export function splitLines(text: string): string[] {
  return text.includes('\r') ? text.split(/\r\n?|\n/) : text.split('\n');
}

export function splitCells(line: string, separator: string): string[] {
  if (separator === SPACES) return line.trim().split(/\s+/);
  if (!line.includes('"')) return line.split(separator);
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
  let rest = '';
  for (let offset = 0; offset < source.size; offset += CHUNK_BYTES) {
    const stream = offset + CHUNK_BYTES < source.size;
    const text = rest + decoder.decode(await source.read(offset, CHUNK_BYTES), { stream });
    // A CR at the very end may be half of a CR LF.
    const heldBack = stream && text.endsWith('\r') ? '\r' : '';
    const lines = splitLines(heldBack ? text.slice(0, -1) : text);
    rest = stream ? (lines.pop() ?? '') + heldBack : '';
    if (rest.length > LONGEST_LINE) {
      throw new UserError('This is not a table: one of its lines is over 65,000 characters long.');
    }
    await take(lines, Math.min(1, (offset + CHUNK_BYTES) / source.size));
  }
}
