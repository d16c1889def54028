import { median, stepsOf } from '../signal/stats';
import { DAY_S, hasClock, hasDate, hasZone, looksLikeMoment, momentReader } from './dateCells';
import { isMissing } from './numberCells';
import { answerTo, ask, columnQuestion, type Choice, type Question } from './questions';
import { firstCell, listColumns, numberField, type Column, type Field, type Table } from './table';

interface Clock {
  /** Gives seconds. */
  field: Field;
  columns: Column[];
  dating?: { written: boolean };
  /** For epoch times, the seconds in one of their units. */
  epochUnitS?: number;
  /** Its times are numbers whose unit neither the heading nor the user has given. */
  isBare?: boolean;
}

export const TIME_UNIT: Question<Choice & { seconds: number }> = {
  key: 'time-unit',
  title: 'What unit are the times in?',
  choices: [
    { value: 'ms', label: 'Milliseconds', seconds: 1e-3 },
    { value: 'us', label: 'Microseconds', seconds: 1e-6 },
    { value: 'ns', label: 'Nanoseconds', seconds: 1e-9 },
    { value: 's', label: 'Seconds', seconds: 1 },
    { value: 'min', label: 'Minutes', seconds: 60 },
  ],
};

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
const LOGGING_MINUTES = [2, 5, 10, 15, 20, 30, 60];

/** Lengths of time, which do not time the rows. */
const DURATION_NAME = /exposure|integration|interval|step/;
const RESTARTING_NAME = /\b(lap|sector|split)\b/;
const JUDGED = { rows: 200, clocks: 16 };
/** A clock gives way to a later one only if it moves on in clearly fewer rows. */
const FAIR_SHARE = 0.75;

const isEpoch = (seconds: number): boolean => seconds >= EPOCH.from && seconds < EPOCH.to;

function statedSeconds({ unit, name }: Column): number | undefined {
  const words = [unit, ...name.split(' ')];
  return SECONDS_IN.find(([pattern]) => words.some((word) => pattern.test(word)))?.[1];
}

/** Whatever its name, a column that rises by even fractions is seconds. A count rises by 1. */
function ticksEvenly(column: Column): boolean {
  const steps = stepsOf(column.numbers);
  const usual = median(steps);
  const even = steps.filter((step) => Math.abs(step - usual) < usual / 4);
  return usual < 1 && even.length > Math.max(8, 0.8 * steps.length);
}

/** Days look like an uptime in seconds, but for steps finer than a phone's sensor makes, or a logger's. */
function isSheetDays({ name, numbers }: Column): boolean {
  if (!isEpoch(((numbers[0] ?? 0) - SHEET_DAYS_TO_1970) * DAY_S)) return false;
  const stepS = Math.abs(median(stepsOf(numbers).filter(Boolean))) * DAY_S;
  const isLoggers = LOGGING_MINUTES.some((minutes) => Math.abs(stepS - 60 * minutes) < 0.1);
  return stepS < 70 || isLoggers || /\b(date|datetime|local)\b/.test(name);
}

function numberClock(table: Table, column: Column): Clock {
  const [first = 0] = column.numbers;
  const stated = statedSeconds(column) ?? answerTo(table, TIME_UNIT)?.seconds;
  const scale = stated ?? [1, 1e-3, 1e-6, 1e-9].find((each) => isEpoch(first * each)) ?? 1;
  if (stated || !isSheetDays(column)) {
    const epoch = isEpoch(first * scale) && { dating: { written: false }, epochUnitS: scale };
    return { field: numberField(column, scale), columns: [column], isBare: !stated, ...epoch };
  }
  const days = numberField(column).read;
  const read: Field['read'] = (cell, cells) =>
    Math.round((days(cell, cells) - SHEET_DAYS_TO_1970) * DAY_S * 1000) / 1000;
  return { field: { column, read }, columns: [column], dating: { written: true } };
}

/** A column of date-times, or of times of day beside one of dates. */
function momentClock(table: Table, column: Column, moments: Column[]): Clock {
  const dates = [column, ...moments].find((each) => hasDate(firstCell(each)));
  const moment = momentReader(table.dateOrder);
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

/** Makes each clock that might time the rows, likeliest first. A clock's reader keeps state. */
function possibleClocks(table: Table): (() => Clock)[] {
  const moments = table.columns.filter((column) => looksLikeMoment(firstCell(column)));
  const timed = moments.filter((column) => hasClock(firstCell(column)));
  const whole = timed.filter((column) => hasDate(firstCell(column)));
  const dated = [whole, timed, moments].find(({ length }) => length > 0) ?? [];
  const numbers = table.columns.filter((column) => !moments.includes(column));
  const byName = numbers.filter(({ name }) => TIME_NAME.test(name));
  // In another language, only its unit or its values give the time away.
  const named =
    byName.length + moments.length > 0 || !table.hasHeader
      ? byName
      : numbers.filter(
          (each) => /^m?s$/.test(each.unit) || (each.index === 0 && ticksEvenly(each)),
        );
  const found = [
    ...named.filter((column) => statedSeconds(column) && !DURATION_NAME.test(column.name)),
    ...dated,
    ...named.filter((column) => !statedSeconds(column)),
    ...(table.hasHeader || moments.length > 0 ? [] : likeliestTime(numbers)),
  ];
  const restarts = ({ name }: Column): boolean => RESTARTING_NAME.test(name);
  const columns =
    found.length > 0
      ? [...found.filter((column) => !restarts(column)), ...found.filter(restarts)]
      : [askForTime(table)];
  return columns
    .slice(0, JUDGED.clocks)
    .map(
      (column) => () =>
        dated.includes(column) ? momentClock(table, column, moments) : numberClock(table, column),
    );
}

function askForTime(table: Table): Column {
  const rising = table.columns.filter(({ numbers }) => {
    const steps = stepsOf(numbers.slice(0, JUDGED.rows));
    return steps.some((step) => step > 0) && steps.every((step) => step >= 0);
  });
  return ask(
    table,
    columnQuestion('Which column is the time?', rising, 'time-column'),
    `No column of time was found, such as one headed "Time (s)". ${listColumns(table)}`,
  ).column;
}

/** From each of the opening rows to the next, as far as the clock can read them. */
function openingSteps({ field: { column, read }, columns }: Clock): number[] {
  const times: number[] = [];
  try {
    for (const [row, cell] of column.sample.slice(0, JUDGED.rows).entries()) {
      const cells: string[] = [];
      for (const { index, sample } of columns) cells[index] = sample[row] ?? '';
      times.push(read(cell, cells));
    }
  } catch {
    // Reading the rows will name the wrong cell.
  }
  return stepsOf(times);
}

const ranked = new WeakMap<Table, (() => Clock)[]>();

/** A logger with several sensors writes a clock for each, and a slow one repeats from row to row. */
function rankClocks(table: Table): (() => Clock)[] {
  const possible = possibleClocks(table);
  if (possible.length === 1) return possible;
  // Either order of day and month shows how often the dates move on.
  const moves = possibleClocks({ ...table, dateOrder: table.dateOrder ?? 'day-first' }).map(
    (make) => Math.abs(openingSteps(make()).reduce((sum, step) => sum + (Math.sign(step) || 0), 0)),
  );
  const best = moves.findIndex((count) => count >= FAIR_SHARE * Math.max(...moves));
  return [...possible.splice(best, 1), ...possible];
}

/** The clock that times the rows, then any other that can date the first of them. */
export function clocksOf(table: Table): [Clock, ...Clock[]] {
  const makers = ranked.get(table) ?? rankClocks(table);
  ranked.set(table, makers);
  return makers.map((make) => make()) as [Clock, ...Clock[]];
}

/**
 * For times that are bare numbers, their usual step as written. They are taken for seconds, unless
 * their size is an epoch's. A tool that finds that unlikely asks `TIME_UNIT`.
 */
export function bareTimes(table: Table): { step: number; epochUnitS?: number } | undefined {
  const [{ field, epochUnitS, isBare }] = clocksOf(table);
  if (!isBare) return undefined;
  return { step: median(stepsOf(field.column.numbers).filter((step) => step > 0)), epochUnitS };
}

/** Whether time falls all through the opening rows, as in the history of a home or weather station. */
export function isNewestFirst(table: Table): boolean {
  const steps = openingSteps(clocksOf(table)[0]);
  return steps.some((step) => step < 0) && !steps.some((step) => step > 0);
}
