import { checkpoint, type Job } from '@/core/async';
import { UserError } from '@/core/errors';
import { formatBetween } from '../chart/chartScale';
import type { RecordingKind } from '../kind';
import { FIX_STRIDE } from '../store/fixRows';
import { readFixRows } from '../store/fixes';
import { createRecording } from '../store/library';
import type { Recording } from '../store/recording.records';
import { rowFrom, scanRows, strideOf, type Rows, type TimeSpan } from '../store/rows';

const toMicrosecond = (seconds: number): number => Math.round(seconds * 1e6) / 1e6;

function rowsWithin(rows: Rows, stride: number, { from, to }: TimeSpan): Float64Array<ArrayBuffer> {
  const kept = rows.slice(rowFrom(rows, stride, from), rowFrom(rows, stride, to + 1e-9));
  for (let row = 0; row < kept.length; row += stride) {
    kept[row] = toMicrosecond((kept[row] as number) - from);
  }
  return kept;
}

/** Copies a range into a recording of its own. The original stays as it is. */
export function keepRange(
  { notesFrom }: Pick<RecordingKind<unknown>, 'notesFrom'>,
  recording: Recording,
  { from, to }: TimeSpan,
  job?: Job,
): Promise<Recording> {
  const { name, start, notes, holds } = recording;
  const range = { from, to: Math.min(to, recording.durationS) };
  const durationS = toMicrosecond(range.to - from);
  const stride = strideOf(recording);
  return createRecording(recording, async (sink) => {
    let hasValues = false;
    /** A value that holds from before the range opens it. */
    let standing = new Float64Array();
    const keep = (rows: Float64Array<ArrayBuffer>): Promise<void> | void => {
      hasValues ||= rows.some((value, at) => at % stride === 1 && !Number.isNaN(value));
      return sink(rows, 0);
    };
    await scanRows(
      recording,
      async (rows, fraction) => {
        const first = rowFrom(rows, stride, from);
        if (holds && first > 0) standing = rows.slice(first - stride, first).fill(0, 0, 1);
        if (first === rows.length) return;
        if (rows[first] !== from) await keep(standing);
        standing = new Float64Array();
        await keep(rowsWithin(rows, stride, range));
        await checkpoint(job, fraction);
      },
      range,
    );
    if (!hasValues) throw new UserError('Nothing was recorded in this range.');
    if (holds) await keep(new Float64Array(stride).fill(NaN).fill(durationS, 0, 1));
    return {
      name: `${name}, ${formatBetween(recording, range, durationS / 10)}`,
      state: 'saved',
      start: start && { ...start, epochMs: start.epochMs + Math.round(from * 1000) },
      durationS,
      notes: notesFrom?.(notes, from) ?? notes,
      fixRows: rowsWithin(await readFixRows(recording), FIX_STRIDE, range),
    };
  });
}
