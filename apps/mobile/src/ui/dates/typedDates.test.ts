import { atTime, hourOfDay, parseDay, typedDay } from './typedDates';

const now = new Date(2027, 0, 9, 8, 15);
const christmas = new Date(2027, 11, 25, 8, 15);

test.each([
  ['en-US', '12/25/27'],
  ['en-US', '12252027'],
  ['en-US', 'Dec 25th, 2027'],
  ['en-GB', '25.12.27'],
  ['en-GB', '2027-12-25'],
  ['de-DE', '25. Dezember 2027'],
  ['ar-EG', '٢٥\u200f/١٢\u200f/٢٠٢٧'],
  ['cs-CZ', '25. 12. 2027'],
  ['ko-KR', '2027. 12. 25.'],
  ['ko-KR', '27년 12월 25일'],
  ['bg-BG', '25.12.2027 г.'],
])('%s reads %s, and what it shows', (locale, text) => {
  expect(parseDay(text, locale, now, now).date).toEqual(christmas);
  expect(parseDay(typedDay(now, locale), locale, now, now).date).toEqual(now);
});

test.each([
  ['31/2/2027', /no such date/],
  ['12/25/2027', /no such date.*day, month, year, such as 25\/12\/2027/],
  ['380/1/2027', /no such date/],
  ['25/12/202', /1800 to 2200/],
  ['1 Feb 10:30', /^Type the day/],
  ['25/12', /^Type the day/],
  ['', /^Type the day/],
])('%j is refused, with the cause', (text, cause) =>
  expect(parseDay(text, 'en-GB', now, now).problem).toMatch(cause),
);

test('a year of two digits is the nearer one', () =>
  expect(parseDay('1/2/85', 'en-GB', now, now).date.getFullYear()).toBe(1985));

test('a typed hour stays on its day', () => {
  const typed = [
    [9, 'AM'],
    [9, 'PM'],
    [12, 'AM'],
    [12, 'PM'],
    [21, 'AM'],
    [0, 'PM'],
    [12, null],
  ] as const;
  expect(typed.map(([hour, half]) => hourOfDay(hour, half))).toEqual([9, 21, 0, 12, 21, 0, 12]);
  expect(atTime(now, 24, 30)).toEqual(new Date(2027, 0, 9, 0, 30));
});
