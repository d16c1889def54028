import { formatSignificant } from '@/core/numbers/format';
import type { Unit } from '@/core/units';
import { shownNumber } from '../kit/shownNumber';

/** In metres a second. Null unless the time is above 0 and the answer can be held. */
export function averageSpeed(metres: number, seconds: number): number | null {
  const speed = metres / seconds;
  return seconds > 0 && Number.isFinite(speed) ? speed : null;
}

/** Two decimal places, or three digits for what is slower than that would show. */
export function formatSpeed(metresPerSecond: number | null, unit: Unit): string {
  if (metresPerSecond === null) return '–';
  const value = unit.fromBase(metresPerSecond);
  return shownNumber(value < 1 ? formatSignificant(value, 3) : Number(value.toFixed(2)));
}
