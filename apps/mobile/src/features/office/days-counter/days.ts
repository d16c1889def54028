import { parseISO } from 'date-fns/parseISO';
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
