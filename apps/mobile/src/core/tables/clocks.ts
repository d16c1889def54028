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
import { isMissing } from './numberCells';
import { listColumns, numberField, type Column, type Field, type Table } from './table';

interface Clock {
  /** Gives seconds. */
  field: Field;
  columns: Column[];
  dating?: { written: boolean };
  /** For epoch times, the seconds in one of their units. */
  epochUnitS?: number;
}

const TIME_NAME =
  /^(t|ts|ms|secs?|(milli|micro|nano)?s(econds?)?|minutes|hours|zeit|temps|tiempo|tempo)$|^t |time|date|stamp|elapsed|epoch/;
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

const firstCell = ({ sample }: Column): string => sample.find((cell) => !isMissing(cell)) ?? '';
const isEpoch = (seconds: number): boolean => seconds >= EPOCH.from && seconds < EPOCH.to;

function statedSeconds({ unit, name }: Column): number | undefined {
  const words = [unit, ...name.split(' ')];
  return SECONDS_IN.find(([pattern]) => words.some((word) => pattern.test(word)))?.[1];
}

const stepsOf = (numbers: number[]): number[] =>
  numbers.slice(1).map((time, row) => time - (numbers[row] ?? time));

/** Whatever its name, a column that rises by even fractions is seconds. A count rises by 1. */
function ticksEvenly(column: Column): boolean {
  const steps = stepsOf(column.numbers);
  const usual = median(steps);
  const even = steps.filter((step) => Math.abs(step - usual) < usual / 4);
  return usual < 1 && even.length > Math.max(8, 0.8 * steps.length);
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
export function clocksOf(table: Table): [Clock, ...Clock[]] {
  const moments = momentClock(table);
  const numbers = table.columns.filter((column) => !moments?.columns.includes(column));
  const byName = numbers.filter(({ name }) => TIME_NAME.test(name));
  // In another language, only its unit or its values give the time away.
  const named =
    byName.length > 0 || moments || !table.hasHeader
      ? byName
      : numbers.filter(
          (each) => /^m?s$/.test(each.unit) || (each.index === 0 && ticksEvenly(each)),
        );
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
  return { step: median(stepsOf(column.numbers).filter((step) => step > 0)), epochUnitS };
}

/** Whether time falls all through the opening rows, as in the history of a home or weather station. */
export function isNewestFirst(table: Table): boolean {
  const { column, read } = clocksOf(table)[0].field;
  const rows = column.sample.slice(0, 200).map((_, row) => {
    const cells: string[] = [];
    for (const { index, sample } of table.columns) cells[index] = sample[row] ?? '';
    return cells;
  });
  try {
    const steps = stepsOf(rows.map((cells) => read(cells[column.index] ?? '', cells)));
    return steps.some((step) => step < 0) && !steps.some((step) => step > 0);
  } catch {
    // Reading the rows will name the wrong cell.
    return false;
  }
}
