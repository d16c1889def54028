import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { ReminderItem, Repeat } from './reminders.records';

const DAY_MS = 86_400_000;

export const PERIODS = {
  day: {
    label: 'Daily',
    mostDays: 1,
    add: (date: Date, count: number): Date => addDays(date, count),
  },
  week: {
    label: 'Weekly',
    mostDays: 7,
    add: (date: Date, count: number): Date => addDays(date, 7 * count),
  },
  month: {
    label: 'Monthly',
    mostDays: 31,
    add: (date: Date, count: number): Date => addMonths(date, count),
  },
  year: {
    label: 'Yearly',
    mostDays: 366,
    add: (date: Date, count: number): Date => addMonths(date, 12 * count),
  },
};

export const repeatFrom = (dueAt: number, every: Repeat['every']): Repeat => ({
  every,
  from: lightFormat(dueAt, "yyyy-MM-dd'T'HH:mm"),
  done: 0,
});

/**
 * Each is counted from the first, so the 31st comes back after a short month, and the time after a
 * day on which the clocks skipped it.
 */
function occurrence({ every, from }: Repeat, index: number): number {
  const day = PERIODS[every].add(parseISO(`${from.slice(0, 10)}T12:00`), index);
  return day.setHours(Number(from.slice(11, 13)), Number(from.slice(14)));
}

function firstAfter(repeat: Repeat, moment: number): number {
  const periods = (moment - occurrence(repeat, 0)) / (PERIODS[repeat.every].mostDays * DAY_MS);
  let index = Math.max(repeat.done, Math.floor(periods) - 1);
  while (occurrence(repeat, index) <= moment) index++;
  return index;
}

/** For one that repeats, its first time not yet ticked, in the present time zone. */
export const dueTime = ({ dueAt, repeat }: ReminderItem): number | null =>
  repeat ? occurrence(repeat, repeat.done) : dueAt;

export function isOverdue(item: ReminderItem, now: number): boolean {
  return !item.done && (dueTime(item) ?? Infinity) <= now && (item.snoozedUntil ?? 0) <= now;
}

/** Ticking moves a repeating item on to its next time, past any that were missed. */
export function tickedOnce(repeat: Repeat, now: number): { repeat: Repeat; dueAt: number } {
  const done = Math.max(repeat.done + 1, firstAfter(repeat, now));
  return { repeat: { ...repeat, done }, dueAt: occurrence(repeat, done) };
}

/** The last time that was missed, if any, and those that follow it. */
export function nextTimes(repeat: Repeat, now: number, count: number): number[] {
  const first = Math.max(repeat.done, firstAfter(repeat, now) - 1);
  return Array.from({ length: count }, (_, step) => occurrence(repeat, first + step));
}
