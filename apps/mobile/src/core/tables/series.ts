import { checkpoint } from '../async';
import { UserError } from '../errors';
import { clockShift, isSeasonalChange } from './clockChanges';
import { bareTimes, clocksOf, isNewestFirst, TIME_UNIT } from './clocks';
import { StopReading } from './lines';
import { CellError } from './numberCells';
import { ask } from './questions';
import { readRows, type Column, type Field, type RowSink, type Table } from './table';

/** When a series began. A `written` time had no zone, and shows its own date when read as UTC. */
export interface SeriesStart {
  epochMs: number;
  written: boolean;
}

export interface SeriesFacts {
  /** Null for a table whose times are only seconds. */
  start: SeriesStart | null;
  /** Rows with values. The marks of gaps do not count. */
  samples: number;
  durationS: number;
}

/** Phones log a sample this much out of turn now and then. It takes the time of the row above. */
const LATE_S = 0.1;
/** A file that is newest first is turned round in memory. */
const LARGEST_TURNED_BYTES = 100e6;

/** False where the times are bare numbers, which are taken for seconds. */
export function statesTimeUnit(table: Table): boolean {
  const bare = bareTimes(table);
  return !bare || bare.epochUnitS !== undefined;
}

/** The columns that hold numbers and are not the time, in the file's order. */
export function valueColumns(table: Table): Column[] {
  const times = clocksOf(table).flatMap(({ columns }) => columns);
  return table.columns.filter((each) => !times.includes(each) && each.numbers.length > 0);
}

function turnedRound(
  rows: Float64Array,
  stride: number,
  durationS: number,
): Float64Array<ArrayBuffer> {
  const turned = new Float64Array(rows.length);
  for (let from = 0, to = rows.length - stride; to >= 0; from += stride, to -= stride) {
    turned.set(rows.subarray(from, from + stride), to);
    turned[to] = Math.round((durationS - (rows[from] as number)) * 1e6) / 1e6;
  }
  return turned;
}

/** Blanks the first `needed` values of each row that lacks one of them, and counts the other rows. */
function markGaps(rows: Float64Array, stride: number, needed: number): number {
  let whole = rows.length / stride;
  if (!rows.includes(NaN)) return whole;
  for (let row = 0; row < rows.length; row += stride) {
    let sum = 0;
    for (let at = row + 1; at <= row + needed; at++) sum += rows[at] as number;
    if (sum === sum) continue;
    whole--;
    rows.fill(NaN, row + 1, row + 1 + needed);
  }
  return whole;
}

/**
 * Streams rows of seconds from the oldest row, then `values`, then `extras`. A row that lacks one of
 * `values` marks a gap that lasts until the next row, and has NaN for all of them.
 */
export async function readSeries(
  table: Table,
  values: readonly Field[],
  sink: RowSink,
  extras: readonly Field[] = [],
): Promise<SeriesFacts> {
  const [clock, ...others] = clocksOf(table);
  const { name, numbers } = clock.field.column;
  // Science Journal's name for milliseconds, and other loggers' for seconds.
  if (clock.isBare && name === 'relative time' && numbers.every(Number.isInteger)) {
    ask(table, TIME_UNIT, 'The times have no unit, and may be milliseconds or seconds.');
  }
  const dated = [clock, ...others].find(({ dating }) => dating);
  const facts: SeriesFacts = { start: null, samples: 0, durationS: 0 };
  const stride = 1 + values.length + extras.length;
  const readClock = clock.field.read;
  const direction = table.source.size < LARGEST_TURNED_BYTES && isNewestFirst(table) ? -1 : 1;
  const held: Float64Array[] = [];
  let origin = NaN;
  const isWritten = clock.dating?.written ?? false;
  let latest = 0;
  let lastStep = 0;
  let isCut = false;

  function startFrom(seconds: number, cells: readonly string[]): void {
    origin = seconds;
    if (!dated?.dating) return;
    const { column, read } = dated.field;
    const epochS = dated === clock ? seconds : read(cells[column.index] ?? '', cells);
    if (Number.isFinite(epochS))
      facts.start = { epochMs: Math.round(epochS * 1000), ...dated.dating };
  }

  const read: Field['read'] = (cell, cells) => {
    if (isCut) return Infinity;
    const seconds = readClock(cell, cells);
    if (seconds !== seconds) throw new CellError('is not a time');
    if (origin !== origin) startFrom(seconds, cells);
    let step = (seconds - origin) * direction - latest;
    const mayBeSeasonal = isWritten && lastStep > 0 && Math.abs(step - lastStep) > 3000;
    if (step < -LATE_S - 1e-6 || (mayBeSeasonal && isSeasonalChange(seconds, step, lastStep))) {
      const shift = clockShift(table.answers, step, lastStep);
      isCut = shift === null;
      if (shift === null) return Infinity;
      origin -= shift * direction;
      step += shift;
    }
    if (step < 5e-7) return latest;
    lastStep = step;
    // To the microsecond, which drops the rounding error of a large origin.
    return (latest = Math.round((latest + step) * 1e6) / 1e6);
  };

  const fields = [{ column: clock.field.column, read }, ...values, ...extras];
  await readRows(table, fields, async (all, fraction) => {
    const rows = isCut ? all.subarray(0, all.indexOf(Infinity)) : all;
    facts.samples += markGaps(rows, stride, values.length);
    if (direction < 0) held.push(rows);
    else await sink(rows, fraction);
    if (isCut) throw new StopReading();
  });
  for (const rows of held.reverse()) {
    await sink(turnedRound(rows, stride, latest), 1);
    await checkpoint(table.job, 1);
  }
  if (facts.start && direction < 0) facts.start.epochMs -= Math.round(latest * 1000);
  if (facts.samples === 0) {
    const labels = values.map(({ column }) => column.label).join(', ');
    throw new UserError(`No row has a value in each of these columns: ${labels}.`);
  }
  return { ...facts, durationS: latest };
}
