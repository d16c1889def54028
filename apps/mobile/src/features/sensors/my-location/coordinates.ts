import { formatFixed } from '@/core/numbers/format';

/** Six places are about 10 cm, finer than any phone's fix. */
export const decimalDegrees = (degrees: number): string => formatFixed(degrees, 6);

/** Such as 51° 30′ 26.5″ N. `sides` is the positive side's letter, then the negative's. */
export function sexagesimal(degrees: number, sides: 'NS' | 'EW'): string {
  const tenths = Math.round(Math.abs(degrees) * 36_000);
  const minutes = Math.floor(tenths / 600);
  const seconds = ((tenths % 600) / 10).toFixed(1);
  const side = sides.charAt(degrees < 0 ? 1 : 0);
  return `${Math.floor(minutes / 60)}° ${minutes % 60}′ ${seconds}″ ${side}`;
}
