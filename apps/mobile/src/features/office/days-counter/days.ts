import { parseISO } from 'date-fns/parseISO';
import { formatDay } from '@/core/dates';
import { dayOf } from '@/core/days';
import type { Countdown } from './countdowns.records';

const DAY_MS = 86_400_000;

/** Noon, since some days have no midnight. */
export const noonOf = (day: string): Date => parseISO(`${day}T12:00`);

/** A bare date parses as UTC, where every day is as long as the next. */
export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function daysCounted({ fromToday, fromDate, toDate }: Countdown, now: number): number {
  return daysBetween(fromToday ? dayOf(now) : fromDate, toDate);
}

export function describeDays(days: number): { value: string; unit: string } {
  const noun = Math.abs(days) === 1 ? 'day' : 'days';
  return days < 0 ? { value: `−${-days}`, unit: `${noun} ago` } : { value: `${days}`, unit: noun };
}

/** A count back from another day than today says from when it is "ago". */
export function describeSpan(countdown: Countdown, now: number): string {
  const from = countdown.fromToday ? 'Today' : formatDay(noonOf(countdown.fromDate));
  const to = formatDay(noonOf(countdown.toDate));
  const days = daysCounted(countdown, now);
  if (countdown.fromToday || days >= 0) return `${from} to ${to}`;
  const verb = countdown.fromDate > dayOf(now) ? 'will be' : 'was';
  return `On ${from}, ${to} ${verb} ${-days} ${describeDays(days).unit}`;
}
