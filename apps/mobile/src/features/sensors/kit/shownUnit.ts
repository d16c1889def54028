import { formatFixed } from '@/core/numbers/format';
import type { Unit } from '@/core/units';

export interface ShownUnit extends Unit {
  /** Decimal places, or a function of the value in this unit. */
  digits: number | ((value: number) => number);
  /** The tool starts in this unit when Settings says imperial. */
  imperial?: boolean;
}

/** The first is the default. */
export type UnitTable = readonly [ShownUnit, ...ShownUnit[]];

export const NO_VALUE = '–';

/** A value in base units, as digits in `unit`. */
export function formatIn(unit: ShownUnit, base: number | null | undefined): string {
  const value = unit.fromBase(base ?? NaN);
  if (!Number.isFinite(value)) return NO_VALUE;
  return formatFixed(value, typeof unit.digits === 'number' ? unit.digits : unit.digits(value));
}
