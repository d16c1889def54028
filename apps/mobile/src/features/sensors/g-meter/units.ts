import { acceleration } from '@/core/units';
import { formatIn, NO_VALUE, type ShownUnit, type UnitTable } from '../kit/shownUnit';

export const UNITS: UnitTable = [
  { ...acceleration.g, digits: 2 },
  { ...acceleration.ms2, digits: (value) => (Math.abs(value) < 99.995 ? 2 : 1) },
  { ...acceleration.fts2, digits: 1 },
];

/** To about 0.001 g, which only a mean is worth. */
export const formatFinely = (unit: ShownUnit, g: number): string =>
  formatIn({ ...unit, digits: unit.symbol === 'g' ? 3 : 2 }, g);

/** A value measured at the sensor's limit is only a bound. */
export function formatLoad(unit: ShownUnit, g: number | undefined, clipped = false): string {
  const digits = formatIn(unit, g);
  if (!clipped || g === undefined || digits === NO_VALUE) return digits;
  return `${g < 0 ? '≤' : '≥'}${digits}`;
}
