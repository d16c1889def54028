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
/** As many as a phone charts and analyses in about 10 ms. */
const SLICE_ROWS = 2 ** 13;
const NEAR_ROWS = 2 ** 12;

export const rowsPath = (id: string): string => `recordings/${id}.f64`;
export const summariesPath = (id: string): string => `summaries/${id}`;
export const fixesId = (id: string): string => `${id}.fixes`;
/** The files that hold a recording's data. Only the first always exists. */
export const filesOf = (id: string): string[] => [id, fixesId(id)].map(rowsPath);
export const summariesOf = (id: string): string[] => [id, fixesId(id)].map(summariesPath);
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

/** How many rows are earlier than a time. */
async function rowsBefore(recording: Stored, seconds: number, count: number): Promise<number> {
  let [low, high] = [0, count];
  while (high - low > NEAR_ROWS) {
    const middle = Math.floor((low + high) / 2);
    const [time = 0] = await readRowsAt(recording, middle, 1);
    if (time < seconds) low = middle;
    else high = middle;
  }
  const stride = strideOf(recording);
  const near = await readRowsAt(recording, low, high - low);
  return low + rowFrom(near, stride, seconds) / stride;
}

/** Where the first row at or after a time starts. */
export function rowFrom(rows: Rows, stride: number, seconds: number): number {
  let row = 0;
  while (row < rows.length && (rows[row] as number) < seconds) row += stride;
  return row;
}

export async function countRowsIn(recording: Stored, { from, to }: TimeSpan): Promise<number> {
  const count = await countRows(recording);
  return (await rowsBefore(recording, to, count)) - (await rowsBefore(recording, from, count));
}

/** Streams a recording in flat memory: all of it, or a span with a row or two to spare each side. */
export async function scanRows(recording: Stored, sink: RowSink, span?: TimeSpan): Promise<void> {
  const count = await countRows(recording);
  const stride = strideOf(recording);
  const first = span ? Math.max(0, (await rowsBefore(recording, span.from, count)) - 1) : 0;
  const end = span ? Math.min(count, (await rowsBefore(recording, span.to, count)) + 2) : count;
  for (let row = first; row < end; row += BLOCK_ROWS) {
    const block = await readRowsAt(recording, row, Math.min(BLOCK_ROWS, end - row));
    for (let at = 0; at < block.length; at += SLICE_ROWS * stride) {
      const rows = block.subarray(at, at + SLICE_ROWS * stride);
      await sink(rows, (row + (at + rows.length) / stride - first) / (end - first));
    }
  }
}
