import { CellError } from './numberCells';

export const DAY_S = 86_400;

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const MONTH = `(?:${MONTHS.join('|')})[a-z]{0,6}`;
const DATE = new RegExp(
  `^(?:[a-z]{3,9},? )??(\\d{1,4}|${MONTH})(?:[-/. ]|\\. )(\\d{1,2}|${MONTH})(?:[-/. ]|[.,] )(\\d{1,4})$`,
  'i',
);
const CLOCK =
  /(?:^|[T\s,]\s*)(\d{1,2}):(\d\d)(?::(\d\d(?:[.,]\d+|:\d{3})?))?\s*([ap]m)?\s*(?:(Z|UTC|GMT)|(?:UTC|GMT)?([+-])(\d\d):?(\d\d)?)?$/i;

/** A stopwatch's minutes and seconds, which is also how spreadsheets show any fine time. */
const STOPWATCH = /^\d\d?:\d\d[.,]\d+$/;

export type DateOrder = 'day-first' | 'month-first';

const datePart = (text: string): string => text.trim().replace(CLOCK, '').replace(/,$/, '');

export const hasDate = (cell: string): boolean => DATE.test(datePart(cell));
export const hasClock = (cell: string): boolean => CLOCK.test(cell.trim());
export const looksLikeMoment = (cell: string): boolean =>
  hasDate(cell) || (hasClock(cell) && datePart(cell) === '') || STOPWATCH.test(cell.trim());

export function hasZone(cell: string): boolean {
  const clock = CLOCK.exec(cell.trim());
  return Boolean(clock?.[5] ?? clock?.[6]);
}

/** The order that these dates prove: by a number over 12, by dots, or by a log passing midnight. */
export function dateOrderOf(cells: readonly string[]): DateOrder | undefined {
  let byMidnight: DateOrder | undefined;
  let before = { first: NaN, second: NaN, repeated: false };
  for (const cell of cells) {
    const [, a, mark, b] = /^\s*(\d{1,2})([-/.]) ?(\d{1,2})[-/.]/.exec(cell) ?? [];
    const [first, second] = [Number(a), Number(b)];
    if (second > 12) return 'month-first';
    if (first > 12 || mark === '.') return 'day-first';
    const [firstStep, secondStep] = [first - before.first, second - before.second];
    if (before.repeated && firstStep === 1 && secondStep === 0) byMidnight ??= 'day-first';
    if (before.repeated && firstStep === 0 && secondStep === 1) byMidnight ??= 'month-first';
    before = { first, second, repeated: firstStep === 0 && secondStep === 0 };
  }
  return byMidnight;
}

function secondsOfDate(text: string, order: DateOrder | undefined): number {
  const [, a = '', b = '', c = ''] = DATE.exec(text) ?? [];
  if (!a) throw new CellError('is not a date or time');
  const named = (part: string): number => MONTHS.indexOf(part.slice(0, 3).toLowerCase()) + 1;
  let parts: [year: number, month: number, day: number];
  if (/^\d{4}$/.test(a)) parts = [+a, named(b) || +b, +c];
  else if (named(a)) parts = [+c, named(a), +b];
  else if (named(b)) parts = [+c, named(b), +a];
  else if (order === 'month-first') parts = [+c, +a, +b];
  else if (order === 'day-first' || +a === +b) parts = [+c, +b, +a];
  else throw new CellError('could be day first or month first. Save dates as 2024-02-01');
  const [year, month, day] = parts;
  const date = new Date(Date.UTC(year < 100 ? year + 2000 : year, month - 1, day));
  if (date.getUTCMonth() !== month - 1) throw new CellError('is not a date');
  return date.getTime() / 1000;
}

/**
 * Reads dates and times as epoch seconds. One with no zone is read as if in UTC, which keeps its
 * written date. A time of day with no date counts from the first midnight.
 */
export function momentReader(order: DateOrder | undefined): (cell: string) => number {
  let dateText = '';
  let midnight = 0;
  let previous = 0;

  /** A clock that starts again has passed the end of its `turn`. */
  function counted(seconds: number, turn: number): number {
    if (seconds < previous - turn / 2) midnight += turn;
    previous = seconds;
    return midnight + seconds;
  }

  return (cell) => {
    const text = cell.trim();
    if (STOPWATCH.test(text)) {
      const [minutes = 0, seconds = 0] = text.replace(',', '.').split(':').map(Number);
      return counted(minutes * 60 + seconds, 3600);
    }
    const clock = CLOCK.exec(text);
    const date = clock ? text.slice(0, clock.index) : text;
    if (date !== dateText) {
      midnight = secondsOfDate(date.replace(/,$/, ''), order);
      dateText = date;
    }
    if (!clock) return midnight;

    const half = clock[4]?.toLowerCase();
    const written = Number(clock[1]);
    const hour = half ? (written % 12) + (half === 'pm' ? 12 : 0) : written;
    const [minute, second] = [Number(clock[2]), Number(clock[3]?.replace(/[,:]/, '.') ?? 0)];
    if (minute > 59 || second >= 61 || (date && hour > 24)) throw new CellError('is not a time');
    const zone = clock[6] ? Number(clock[7]) * 3600 + Number(clock[8] ?? 0) * 60 : 0;
    const ofDay = hour * 3600 + minute * 60 + second - (clock[6] === '-' ? -zone : zone);
    return date ? midnight + ofDay : counted(ofDay, DAY_S);
  };
}
