import { execFileSync } from 'node:child_process';
import { dayOf } from '@/core/days';
import { nextTimes, repeatFrom, tickedOnce } from './repeat';

const at = (text) => new Date(text).getTime();

test.each([
  ['month', '2027-01-31', ['2027-01-31', '2027-02-28', '2027-03-31']],
  ['week', '2027-12-25', ['2027-12-25', '2028-01-01', '2028-01-08']],
  ['year', '2028-02-29', ['2028-02-29', '2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29']],
] as const)('every %s from %s', (every, first, days) => {
  expect(nextTimes(repeatFrom(at(`${first}T09:00`), every), 0, days.length).map(dayOf)).toEqual(
    days,
  );
});

test('a tick moves on one time when early, and past every missed one when late', () => {
  const daily = repeatFrom(at('2027-01-09T09:00'), 'day');
  expect(tickedOnce(daily, at('2027-01-09T08:00')).dueAt).toBe(at('2027-01-10T09:00'));
  expect(tickedOnce(daily, at('2029-06-01T08:00')).dueAt).toBe(at('2029-06-01T09:00'));
  expect(nextTimes(daily, at('2029-06-01T08:00'), 2).map(dayOf)).toEqual([
    '2029-05-31',
    '2029-06-01',
  ]);
});

// Jest cannot change its own time zone.
test('the local time holds across a change of clocks, a skipped hour and a journey', () => {
  const script = `
    const { nextTimes, repeatFrom } = require(${JSON.stringify(require.resolve('./repeat'))});
    process.env.TZ = 'America/New_York';
    const daily = repeatFrom(new Date(2027, 2, 13, 2, 30).getTime(), 'day');
    const clocks = () => nextTimes(daily, 0, 3).map((at) => new Date(at).toTimeString().slice(0, 5));
    console.log(clocks().join());
    process.env.TZ = 'Asia/Kolkata';
    console.log(clocks().join());`;
  expect(String(execFileSync(process.execPath, ['-r', 'tsx/cjs', '-e', script]))).toBe(
    '02:30,03:30,02:30\n02:30,02:30,02:30\n',
  );
});
