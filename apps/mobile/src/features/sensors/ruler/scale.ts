import { UserError } from '@/core/errors';

export const MM_PER_INCH = 25.4;
/** A bank card, by ISO/IEC 7810. */
export const CARD_MM = { long: 85.6, short: 53.98 };

/** Layout points an inch. No screen is outside these, so a value that is must be a mistake. */
const BELIEVABLE = { least: 50, most: 300 };
/** How far a believed claim can be out. A card's sides, taken for each other, differ by 1.59. */
const LARGEST_FACTOR = 1.35;

/** What the system claims, unless it is absurd, as on some Android phones. */
export function believedDensity(claimed: number | null): number | null {
  return claimed !== null && claimed >= 100 && claimed <= BELIEVABLE.most ? claimed : null;
}

/** Points an inch, from the points that a known length spans. `points` is null for unmoved marks. */
export function densityFrom(points: number | null, mm: number, claimed: number | null): number {
  const density = ((points ?? NaN) / mm) * MM_PER_INCH;
  const { least, most } = claimed
    ? { least: claimed / LARGEST_FACTOR, most: claimed * LARGEST_FACTOR }
    : BELIEVABLE;
  if (density >= least && density <= most) return density;
  throw new UserError('Drag the two marks to the edges of the card first.');
}

export interface Graduation {
  /** Points from the zero. */
  at: number;
  /** How long it is drawn, from 0 to 1. */
  size: number;
  /** Only whole centimetres and inches have one. */
  label?: number;
}

/** Each entry is how many ticks apart a size of tick recurs, longest first. */
const DIVISIONS = { cm: [10, 5, 1], in: [16, 8, 4, 2, 1] };

export function graduations(unit: 'cm' | 'in', pointsPerInch: number, span: number): Graduation[] {
  const levels = DIVISIONS[unit];
  const [whole = 1] = levels;
  const apart = pointsPerInch / (unit === 'cm' ? MM_PER_INCH : whole);
  return Array.from({ length: Math.floor(span / apart) + 1 }, (_, tick) => ({
    at: tick * apart,
    size: 1 - (0.6 * levels.findIndex((every) => tick % every === 0)) / (levels.length - 1),
    label: tick % whole === 0 ? tick / whole : undefined,
  }));
}
