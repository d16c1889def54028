import { UserError } from '@/core/errors';
import type { RowSink } from '@/core/tables/table';
import { files } from '@/device/files';
import type { Recording } from './recording.records';

/**
 * A recording's file is rows of little-endian doubles: seconds from its start, then each channel.
 * A row whose values are NaN marks a gap that lasts until the next row.
 */
export type Rows = Float64Array;

type Stored = Pick<Recording, 'id' | 'channels'>;

export interface TimeSpan {
  from: number;
  to: number;
}

const BLOCK_ROWS = 2 ** 16;
const NEAR_ROWS = 2 ** 12;

export const rowsPath = (id: string): string => `recordings/${id}.f64`;
export const summariesPath = (id: string): string => `summaries/${id}`;
/** How many numbers a row has. */
export const strideOf = ({ channels }: Pick<Stored, 'channels'>): number => channels.length + 1;
export const bytesOf = (rows: Rows): Uint8Array =>
  new Uint8Array(rows.buffer, rows.byteOffset, rows.byteLength);

/** Whole rows only: a crash may have cut the last one short. */
export async function countRows(recording: Stored): Promise<number> {
  const size = await files.size(rowsPath(recording.id));
  if (size === null) throw new UserError('The samples of this recording are missing.');
  return Math.floor(size / (strideOf(recording) * 8));
}

export async function readRowsAt(
  recording: Stored,
  first: number,
  count: number,
): Promise<Float64Array<ArrayBuffer>> {
  const rowBytes = strideOf(recording) * 8;
  const bytes = await files.read(rowsPath(recording.id), first * rowBytes, count * rowBytes);
  const aligned = bytes.byteOffset % 8 === 0 ? bytes : bytes.slice();
  return new Float64Array(aligned.buffer, aligned.byteOffset, aligned.length >> 3);
}

/** Narrows down where a time falls: the rows before `low` are earlier, and from `high` on later. */
async function rowsNear(recording: Stored, seconds: number, count: number): Promise<number[]> {
  let [low, high] = [0, count];
  while (high - low > NEAR_ROWS) {
    const middle = Math.floor((low + high) / 2);
    const [time = 0] = await readRowsAt(recording, middle, 1);
    if (time < seconds) low = middle;
    else high = middle;
  }
  return [low, high];
}

/** Streams a recording in flat memory: all of it, or a span with a few rows to spare each side. */
export async function scanRows(recording: Stored, sink: RowSink, span?: TimeSpan): Promise<void> {
  const count = await countRows(recording);
  const [first = 0] = span ? await rowsNear(recording, span.from, count) : [];
  const [, last = count] = span ? await rowsNear(recording, span.to, count) : [];
  const end = Math.min(count, last + 1);
  for (let row = first; row < end; row += BLOCK_ROWS) {
    const length = Math.min(BLOCK_ROWS, end - row);
    await sink(await readRowsAt(recording, row, length), (row + length - first) / (end - first));
  }
}
