import { UserError } from '../errors';
import { median } from '../signal/stats';
import {
  dateOrderOf,
  DAY_S,
  hasClock,
  hasDate,
  hasZone,
  looksLikeMoment,
  momentReader,
} from './dateCells';
import { CellError, isMissing } from './numberCells';
import {
  listColumns,
  numberField,
  readRows,
  type Column,
  type Field,
  type RowSink,
  type Table,
} from './table';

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

interface Clock {
  /** Gives seconds. */
  field: Field;
  columns: Column[];
  dating?: { written: boolean };
  /** For epoch times, the seconds in one of their units. */
  epochUnitS?: number;
}

const TIME_NAME =
  /^(t|ts|s|ms|secs?|seconds?|zeit|temps|tiempo|tempo)$|^t |time|date|stamp|elapsed|epoch/;
const SECONDS_IN: [RegExp, number][] = [
  [/^(s|secs?|seconds?)$/, 1],
  [/^(ms|msecs?|millis|milliseconds?)$/, 1e-3],
  [/^([µμu]s|usecs?|micros|microseconds?)$/, 1e-6],
  [/^(ns|nanos|nanoseconds?)$/, 1e-9],
  [/^(mins?|minutes?)$/, 60],
  [/^(h|hrs?|hours?)$/, 3600],
  [/^(d|days)$/, DAY_S],
];
/** Epoch seconds from 2000 to 2100. */
const EPOCH = { from: 946_684_800, to: 4_102_444_800 };
/** Spreadsheets count days from the end of 1899. */
const SHEET_DAYS_TO_1970 = 25_569;
/** Phones log a sample this much out of turn now and then. It takes the time of the row above. */
const LATE_S = 0.1;

const firstCell = ({ sample }: Column): string => sample.find((cell) => !isMissing(cell)) ?? '';
const isEpoch = (seconds: number): boolean => seconds >= EPOCH.from && seconds < EPOCH.to;

function statedSeconds({ unit, name }: Column): number | undefined {
  const words = [unit, ...name.split(' ')];
  return SECONDS_IN.find(([pattern]) => words.some((word) => pattern.test(word)))?.[1];
}

function numberClock(column: Column): Clock {
  const values = column.numbers;
  const [first = 0] = values;
  const stated = statedSeconds(column);
  const scale = stated ?? [1, 1e-3, 1e-6, 1e-9].find((each) => isEpoch(first * each)) ?? 1;
  // Days look like an uptime in seconds, but for steps finer than any phone's sensor makes.
  const step = ((values.at(-1) ?? 0) - first) / (values.length - 1);
  const isDays =
    !stated &&
    isEpoch((first - SHEET_DAYS_TO_1970) * DAY_S) &&
    (step < 0.0008 || /\b(date|datetime|local)\b/.test(column.name));
  if (!isDays) {
    const epoch = isEpoch(first * scale) && { dating: { written: false }, epochUnitS: scale };
    return { field: numberField(column, scale), columns: [column], ...epoch };
  }
  const days = numberField(column).read;
  const read: Field['read'] = (cell, cells) =>
    Math.round((days(cell, cells) - SHEET_DAYS_TO_1970) * DAY_S * 1000) / 1000;
  return { field: { column, read }, columns: [column], dating: { written: true } };
}

/** A column of date-times, or one of dates beside one of times of day. */
function momentClock(table: Table): Clock | undefined {
  const moments = table.columns.filter((column) => looksLikeMoment(firstCell(column)));
  const whole = moments.find((each) => hasDate(firstCell(each)) && hasClock(firstCell(each)));
  const column = whole ?? moments.find((each) => hasClock(firstCell(each))) ?? moments[0];
  if (!column) return undefined;
  const dates = whole ?? moments.find((each) => hasDate(firstCell(each)));
  const moment = momentReader(dates && dateOrderOf(dates.sample));
  const beside = dates === column ? undefined : dates;
  const read: Field['read'] = (cell, cells) => {
    if (isMissing(cell)) return NaN;
    return moment(beside ? `${cells[beside.index]?.trim() ?? ''} ${cell}` : cell);
  };
  const dating = dates && { written: !hasZone(firstCell(column)) };
  return { field: { column, read }, columns: moments, dating };
}

/** With no header: the first column that rises from start to end, or else the first of all. */
function likeliestTime(columns: Column[]): Column[] {
  const rising = columns.filter(({ numbers: values }) => {
    const neverFalls = values.every((value, row) => value >= (values[row - 1] ?? value));
    return neverFalls && new Set(values).size > Math.max(8, values.length / 2);
  });
  return [...rising, ...columns].slice(0, 1);
}

/** The clock that times the rows, then any other that can date the first of them. */
function clocksOf(table: Table): [Clock, ...Clock[]] {
  const moments = momentClock(table);
  const numbers = table.columns.filter((column) => !moments?.columns.includes(column));
  const named = numbers.filter(({ name }) => TIME_NAME.test(name));
  const stated = named.filter((column) => statedSeconds(column) !== undefined);
  const elapsed = stated.filter(({ name }) => !/exposure|integration|interval|step/.test(name));
  const unnamed = table.hasHeader || moments ? [] : likeliestTime(numbers);
  const [first, ...rest] = [
    ...elapsed.map(numberClock),
    ...(moments ? [moments] : []),
    ...[...named.filter((column) => !stated.includes(column)), ...unnamed].map(numberClock),
  ];
  if (first) return [first, ...rest];
  throw new UserError(`No column of time was found: head one "Time (s)". ${listColumns(table)}`);
}

/**
 * For times that are bare numbers, their usual step as written. They are taken for seconds, unless
 * their size is an epoch's.
 */
export function bareTimes(table: Table): { step: number; epochUnitS?: number } | undefined {
  const [{ field, epochUnitS }] = clocksOf(table);
  const { column } = field;
  if (statedSeconds(column) ?? looksLikeMoment(firstCell(column))) return undefined;
  const steps = column.numbers.map((time, row, times) => time - (times[row - 1] ?? time));
  return { step: median(steps.filter((step) => step > 0)), epochUnitS };
}

/** The columns that hold numbers and are not the time, in the file's order. */
export function valueColumns(table: Table): Column[] {
  const times = clocksOf(table).flatMap(({ columns }) => columns);
  return table.columns.filter((each) => !times.includes(each) && each.numbers.length > 0);
}

/**
 * Streams rows of seconds from the first row, then `values`. A row that lacks a value marks a gap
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
    const elapsed = Math.round((seconds - origin) * 1e6) / 1e6;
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
    return sink(rows, fraction);
  });
  if (facts.samples === 0) {
    const labels = values.map(({ column }) => column.label).join(', ');
    throw new UserError(`No row has a value in each of these columns: ${labels}.`);
  }
  return { ...facts, durationS: latest };
}
