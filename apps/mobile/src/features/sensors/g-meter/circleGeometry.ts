import type { RoadPoint } from './grip';

/** The g between rings. The smallest that holds the peak in three rings is used. */
const RING_STEPS = [0.2, 0.3, 0.4, 0.6, 1, 2, 4, 12];
export const RINGS = [1, 2, 3];

export interface CircleScale {
  middle: number;
  radius: number;
  /** The g at the outer ring. */
  reach: number;
}

export function reachOf(envelope: readonly RoadPoint[]): number {
  const furthest = Math.max(...envelope.map(({ ahead, right }) => Math.hypot(ahead, right)));
  return 3 * (RING_STEPS.find((step) => furthest <= 3 * step) ?? 12);
}

export const ringLabel = (ring: number, reach: number): string =>
  `${Number(((reach * ring) / 3).toFixed(1))} g`;

/** Braking is up, as the driver is thrown. */
export function placeOf(
  { ahead, right }: RoadPoint,
  { middle, radius, reach }: CircleScale,
): [number, number] {
  const perG = radius / Math.max(reach, Math.hypot(ahead, right));
  return [
    Math.round(10 * (middle + right * perG)) / 10,
    Math.round(10 * (middle + ahead * perG)) / 10,
  ];
}

export const lineThrough = (points: readonly RoadPoint[], scale: CircleScale): string =>
  `M${points.map((point) => placeOf(point, scale)).join('L')}`;
