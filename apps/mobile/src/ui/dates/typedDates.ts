import { foldText } from '@/core/foldText';
import { westernDigits } from '@/core/numbers/westernDigits';

type DatePart = 'day' | 'month' | 'year';

/** A date, or what is wrong with the text. */
export type Typed = { date: Date; problem?: undefined } | { date?: undefined; problem: string };

/** The years of the calendar's grid. */
export const YEARS = { first: 1800, last: 2200 };
const ISO_ORDER: DatePart[] = ['year', 'month', 'day'];

const numericDate = (date: Date, locale: string): string =>
  date.toLocaleDateString(locale, { year: 'numeric', month: '2-digit', day: '2-digit' });

function partOrder(locale: string): DatePart[] {
  const sample = westernDigits(numericDate(new Date(2033, 10, 22), locale));
  const place = {
    year: sample.indexOf('33'),
    month: sample.indexOf('11'),
    day: sample.indexOf('22'),
  };
  return [...ISO_ORDER].sort((a, b) => place[a] - place[b]);
}

/** A day in the locale's order, as the field first shows it. */
export function typedDay(date: Date, locale: string): string {
  const parts = { year: date.getFullYear(), month: date.getMonth() + 1, day: date.getDate() };
  return partOrder(locale)
    .map((part) => parts[part])
    .join('/');
}

/** The month whose name, in the locale or in English, starts with this word. 0 if none or several. */
function monthNamed(word: string, locale: string): number {
  const months = Array.from({ length: 12 }, (_, index) => index + 1).filter((month) =>
    [locale, 'en'].some((language) =>
      foldText(
        new Date(2033, month - 1).toLocaleDateString(language, { month: 'long' }),
      ).startsWith(word),
    ),
  );
  return months.length === 1 ? (months[0] ?? 0) : 0;
}

function splitDate(text: string, locale: string): Record<DatePart, string> | null {
  const plain = foldText(westernDigits(text)).trim();
  const order = partOrder(locale);
  const runTogether =
    order[0] === 'year' ? /^(\d{4}|\d\d)(\d\d)(\d\d)$/ : /^(\d\d)(\d\d)(\d{4}|\d\d)$/;
  const numbers = runTogether.exec(plain)?.slice(1) ?? plain.match(/\d+/g) ?? [];
  const [first = '', second = ''] = numbers;
  const month = monthNamed(/[^\d\s.,/-]{3,}/.exec(plain)?.[0] ?? '', locale);
  if (month) {
    const [year, day] = first.length > 2 ? [first, second] : [second, first];
    return numbers.length === 2 ? { year, day, month: String(month) } : null;
  }
  if (numbers.length !== 3) return null;
  const at = (part: DatePart): string =>
    numbers[(first.length > 2 ? ISO_ORDER : order).indexOf(part)] ?? '';
  return { year: at('year'), month: at('month'), day: at('day') };
}

/** A year of two digits is the one within 50 years of now. */
function fullYear(digits: string, now: Date): number {
  if (digits.length !== 2) return Number(digits);
  return Number(digits) + 100 * Math.round((now.getFullYear() - Number(digits)) / 100);
}

/** Reads a day in the locale's order or with the year first, and gives it the time of `moment`. */
export function parseDay(text: string, locale: string, moment: Date, now = new Date()): Typed {
  const example = typedDay(new Date(now.getFullYear(), 11, 25), locale);
  const form = `Type the ${partOrder(locale).join(', ')}, such as ${example}`;
  const parts = splitDate(text, locale);
  if (!parts) return { problem: form };
  const [year, month, day] = [
    fullYear(parts.year, now),
    Number(parts.month) - 1,
    Number(parts.day),
  ];
  if (day > 31 || new Date(Date.UTC(year, month, day)).getUTCMonth() !== month) {
    return { problem: `There is no such date. ${form}` };
  }
  if (year < YEARS.first || year > YEARS.last) {
    return { problem: `Enter a year from ${YEARS.first} to ${YEARS.last}` };
  }
  return { date: new Date(year, month, day, moment.getHours(), moment.getMinutes()) };
}

export type HalfOfDay = 'AM' | 'PM';

/** On a 12-hour clock, an hour that only a 24-hour clock has, such as 0 or 21, still means itself. */
export function hourOfDay(hour: number, half: HalfOfDay | null): number {
  if (half === null || hour === 0 || hour > 12) return hour;
  return (hour % 12) + (half === 'PM' ? 12 : 0);
}

/** The clock's dial gives midnight as 24, which must not turn the day over. */
export const atTime = (day: Date, hours: number, minutes: number): Date =>
  new Date(day.getFullYear(), day.getMonth(), day.getDate(), hours % 24, minutes);
