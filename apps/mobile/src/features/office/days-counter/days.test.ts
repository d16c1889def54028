import { execFileSync } from 'node:child_process';
import { daysBetween, daysCounted, describeDays, describeSpan } from './days';

test.each([
  ['2027-03-13', '2027-03-15', 2],
  ['2024-02-28', '2024-03-01', 2],
  ['2100-02-28', '2100-03-01', 1],
  ['1969-07-20', '2027-01-06', 20989],
  ['2027-01-06', '2026-12-25', -12],
])('%s to %s is %i days', (from, to, days) => expect(daysBetween(from, to)).toBe(days));

test('negative counts are labelled ago', () => {
  expect([-12, -1, 0, 1].map((days) => Object.values(describeDays(days)).join(' '))).toEqual([
    '−12 days ago',
    '−1 day ago',
    '0 days',
    '1 day',
  ]);
});

test('between two other dates, "ago" says from when', () => {
  const back = {
    id: 'c',
    label: '',
    fromToday: false,
    fromDate: '2027-03-20',
    toDate: '2027-03-15',
  };
  expect(describeSpan(back, Date.UTC(2027, 0, 9))).toMatch(
    /^On .*20.*, .*15.* will be 5 days ago$/,
  );
  expect(describeSpan(back, Date.UTC(2028, 0, 9))).toMatch(/ was 5 days ago$/);
});

test('a countdown from today changes at local midnight', () => {
  const trip = {
    id: 'c',
    label: '',
    fromToday: true,
    fromDate: '2020-01-01',
    toDate: '2027-01-10',
  };
  expect(daysCounted(trip, new Date(2027, 0, 6, 23, 59).getTime())).toBe(4);
  expect(daysCounted(trip, new Date(2027, 0, 7, 0, 0).getTime())).toBe(3);
});

// Jest cannot change its own time zone, so a process of its own walks through a year in each.
test('every day of a year is one after the last, in zones whose clocks change', () => {
  const script = `
    const { dayOf } = require(${JSON.stringify(require.resolve('@/core/days'))});
    const { noonOf, daysBetween } = require(${JSON.stringify(require.resolve('./days'))});
    const zones = ['America/New_York', 'America/Santiago', 'Australia/Lord_Howe', 'Pacific/Kiritimati'];
    console.log(zones.map((zone) => {
      process.env.TZ = zone;
      return Array.from({ length: 365 }, (_, n) => dayOf(new Date(2027, 0, 1 + n, 23, 30)))
        .filter((day, n) => daysBetween('2027-01-01', day) === n && dayOf(noonOf(day)) === day).length;
    }).join());`;
  expect(String(execFileSync(process.execPath, ['-r', 'tsx/cjs', '-e', script])).trim()).toBe(
    '365,365,365,365',
  );
});
