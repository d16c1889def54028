import { formatClock } from '@/core/numbers/format';
import { NO_VALUE } from '../../kit/shownUnit';

/** "2:04.27". */
export function formatLap(seconds: number | undefined, digits = 2): string {
  if (seconds === undefined || !(seconds >= 0)) return NO_VALUE;
  const [whole, fraction] = seconds.toFixed(digits).split('.');
  return `${formatClock(Number(whole))}.${fraction ?? ''}`;
}
