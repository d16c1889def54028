import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { dayOf } from '@/core/days';
import { clamp } from '@/core/numbers/format';
import type { CounterReading } from '@/device/steps/types';
import type { StepDay, StepSettings } from './steps.records';

type Counted = Pick<CounterReading, 'boot' | 'at' | 'count'>;

export function totalsFor(id: string, steps: number, { strideM, weightKg }: StepSettings): StepDay {
  return { id, steps, distanceM: steps * strideM, kcal: steps * 0.04 * (weightKg / 70) };
}

/** Whether a note from the log is later than what has been counted. */
export function isUncounted(note: CounterReading, last?: Counted): boolean {
  if (!last || note.boot !== last.boot) return !last || note.boot > last.boot;
  return note.at > last.at && note.count >= last.count;
}

/** A longer gap between readings is a clock that was wrong. */
const LONGEST_GAP_MS = 366 * 86_400_000;

/**
 * The steps since the last reading, by day. Nothing tells when in a gap they were taken, so a gap
 * that crosses midnight is shared out by time.
 */
export function stepsSince(last: Counted | undefined, now: CounterReading): [string, number][] {
  const today = dayOf(now.at);
  // Of a first total, only one begun today is known to be today's.
  if (!last) return [[today, dayOf(now.bootedAt) === today ? now.count : 0]];
  const restarted = now.boot !== last.boot || now.count < last.count;
  const steps = restarted ? now.count : now.count - last.count;
  const from = Math.max(last.at, now.bootedAt);
  if (from >= now.at || now.at - from > LONGEST_GAP_MS) return [[today, steps]];

  const takenBy = (moment: Date): number =>
    Math.round(steps * clamp((moment.getTime() - from) / (now.at - from), 0, 1));
  const days: [string, number][] = [];
  for (let day = startOfDay(from); day.getTime() <= now.at; day = startOfDay(addDays(day, 1))) {
    days.push([dayOf(day), takenBy(startOfDay(addDays(day, 1))) - takenBy(day)]);
  }
  return days;
}
