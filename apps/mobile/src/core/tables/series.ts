import { UserError } from '../errors';
import { bareTimes, clocksOf, isNewestFirst } from './clocks';
import { CellError } from './numberCells';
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

/**
 * Streams rows of seconds from the oldest row, then `values`. A row that lacks a value marks a gap
 * that lasts until the next row, and has NaN for every value.
 */
export async function readSeries(
  table: Table,
  values: readonly Field[],
  sink: RowSink,
): Promise<SeriesFacts> {
  const [clock, ...others] = clocksOf(table);
  const dated = [clock, ...others].find(({ dating }) => dating);
  const facts: SeriesFacts = { start: null, samples: 0, durationS: 0 };
  const stride = values.length + 1;
  const readClock = clock.field.read;
  const direction = table.source.size < LARGEST_TURNED_BYTES && isNewestFirst(table) ? -1 : 1;
  const held: Float64Array[] = [];
  let origin = NaN;
  let latest = 0;

  function startFrom(seconds: number, cells: readonly string[]): void {
    origin = seconds;
    if (!dated?.dating) return;
    const { column, read } = dated.field;
    const epochS = dated === clock ? seconds : read(cells[column.index] ?? '', cells);
    if (Number.isFinite(epochS))
      facts.start = { epochMs: Math.round(epochS * 1000), ...dated.dating };
  }

  const read: Field['read'] = (cell, cells) => {
    const seconds = readClock(cell, cells);
    if (seconds !== seconds) throw new CellError('is not a time');
    if (origin !== origin) startFrom(seconds, cells);
    // To the microsecond, which drops the rounding error of a large origin.
    const elapsed = Math.round((seconds - origin) * direction * 1e6) / 1e6;
    if (elapsed >= latest) return (latest = elapsed);
    if (elapsed < latest - LATE_S) {
      throw new CellError(
        'is earlier than the row above. Sort the rows oldest first, or split the file where its clock changed',
      );
    }
    return latest;
  };

  await readRows(table, [{ column: clock.field.column, read }, ...values], (rows, fraction) => {
    facts.samples += rows.length / stride;
    const hasBlanks = rows.includes(NaN);
    for (let row = 0; hasBlanks && row < rows.length; row += stride) {
      let sum = 0;
      for (let at = row + 1; at < row + stride; at++) sum += rows[at] as number;
      if (sum === sum) continue;
      facts.samples--;
      rows.fill(NaN, row + 1, row + stride);
    }
    if (direction < 0) held.push(rows);
    return sink(direction < 0 ? new Float64Array() : rows, fraction);
  });
  for (const rows of held.reverse()) await sink(turnedRound(rows, stride, latest), 1);
  if (facts.start && direction < 0) facts.start.epochMs -= Math.round(latest * 1000);
  if (facts.samples === 0) {
    const labels = values.map(({ column }) => column.label).join(', ');
    throw new UserError(`No row has a value in each of these columns: ${labels}.`);
  }
  return { ...facts, durationS: latest };
}
