import { RunningStats } from '@/core/signal/stats';

/** The change in µT that counts as metal. */
export const THRESHOLDS = { Low: 12, Medium: 5, High: 2 };
export type Sensitivity = keyof typeof THRESHOLDS;

/** The gauge ends, and the beep stops rising, at this many times the threshold. */
export const FULL_SCALE = 10;

const SETTLING_S = 0.5;

/** The field's strength where there is no metal: the mean of its first half second. */
export class Baseline {
  private readonly strengths = new RunningStats();
  private since = NaN;

  /** NaN until the baseline is known. Strength, unlike direction, stays as the phone turns. */
  changeAt(t: number, microtesla: number): number {
    if (this.strengths.count === 0) this.since = t;
    if (t - this.since >= SETTLING_S) return Math.abs(microtesla - this.strengths.mean);
    this.strengths.add(microtesla);
    return NaN;
  }
}

/** Higher and quicker as the change grows. Null below the threshold. */
export function beepFor(change: number, threshold: number): { hz: number; everyS: number } | null {
  if (!(change >= threshold)) return null;
  const nearness = Math.min(1, Math.log(change / threshold) / Math.log(FULL_SCALE));
  return { hz: 500 * 4 ** nearness, everyS: 0.6 - 0.48 * nearness };
}
