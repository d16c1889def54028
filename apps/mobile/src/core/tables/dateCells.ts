import { DATE_ORDER, type DateOrder } from './dateOrder';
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

const CLOCK_FIRST = /^(\d\d?:[\d:.]+(?:\s?[ap]m)?)[\s,]+(\w+[-/. ].*\d\d)$/i;
/** Anything longer is no date, and would only slow the patterns. */
const LONGEST_MOMENT = 64;

/** Trimmed, and with the date before the time. */
function inOrder(cell: string): string {
  const text = cell.trim();
  if (text.length > LONGEST_MOMENT) return '?';
  return text[1] === ':' || text[2] === ':' ? text.replace(CLOCK_FIRST, '$2 $1') : text;
}

const datePart = (cell: string): string => inOrder(cell).replace(CLOCK, '').replace(/,$/, '');

export const hasDate = (cell: string): boolean => DATE.test(datePart(cell));
export const hasClock = (cell: string): boolean => CLOCK.test(inOrder(cell));
export const looksLikeMoment = (cell: string): boolean =>
  hasDate(cell) || (hasClock(cell) && datePart(cell) === '') || STOPWATCH.test(cell.trim());

export function hasZone(cell: string): boolean {
  const clock = CLOCK.exec(inOrder(cell));
  return Boolean(clock?.[5] ?? clock?.[6]);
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
  else throw new CellError('could be day first or month first', DATE_ORDER);
  const [year, month, day] = parts;
  const date = new Date(Date.UTC(year < 100 ? year + 2000 : year, month - 1, day));
  if (date.getUTCMonth() !== month - 1) throw new CellError('is not a date');
  return date.getTime() / 1000;
}

function zoneSeconds(clock: RegExpExecArray): number {
  const [sign, hours, minutes = 0] = clock.slice(6);
  return (sign === '-' ? -1 : 1) * (Number(hours) * 3600 + Number(minutes) * 60);
}

/** From a match of `CLOCK`. With no date beside it, it may count past 24 hours. */
function secondsOfClock(clock: RegExpExecArray, isDated: boolean): number {
  const half = clock[4]?.toLowerCase();
  const written = Number(clock[1]);
  const hour = half ? (written % 12) + (half === 'pm' ? 12 : 0) : written;
  const minute = Number(clock[2]);
  const second = Number(clock[3]?.replace(/[,:]/, '.') ?? 0);
  if (minute > 59 || second >= 61 || (isDated && hour > 24)) throw new CellError('is not a time');
  return hour * 3600 + minute * 60 + second - (clock[6] ? zoneSeconds(clock) : 0);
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
    const text = inOrder(cell);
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
    const ofDay = secondsOfClock(clock, date !== '');
    return date ? midnight + ofDay : counted(ofDay, DAY_S);
  };
}
