import { scaledUnit } from '@/core/units';

export const DEGREES_PER_RADIAN = 180 / Math.PI;

export const DEGREE = scaledUnit('°', 'Degree', 1);

/** The turn from one angle to another by the shorter way round, from −180 to 180. */
export function shorterTurn(from: number, to: number): number {
  return to - from - 360 * Math.round((to - from) / 360);
}
