import { CENTRE, type RoadPoint } from './grip';

/** The g between rings. The smallest that holds the peak in three rings is used. */
const RING_STEPS = [0.2, 0.3, 0.4, 0.6, 1, 2, 4, 12];
export const RINGS = [1, 2, 3];
const DIRECTIONS = 48;

type Place = [x: number, y: number];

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
): Place {
  const perG = radius / Math.max(reach, Math.hypot(ahead, right));
  return [middle + right * perG, middle + ahead * perG];
}

const shapeThrough = (places: Place[]): string =>
  `M${places.map(([x, y]) => `${Math.round(10 * x) / 10},${Math.round(10 * y) / 10}`).join('L')}Z`;

/** A string drawn tight around the envelope, so that straight braking and plain corners enclose an area too. */
export function outlineOf(envelope: readonly RoadPoint[], scale: CircleScale): string {
  const furthest = Array.from({ length: DIRECTIONS }, (_, index) => {
    const angle = (2 * Math.PI * index) / DIRECTIONS;
    const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
    const along = ({ ahead, right }: RoadPoint): number => ahead * cos + right * sin;
    return envelope.reduce((best, point) => (along(point) > along(best) ? point : best), CENTRE);
  });
  return shapeThrough([...new Set(furthest)].map((point) => placeOf(point, scale)));
}

/** A ribbon that widens from nothing at the first point to `width` at the last. */
export function taperThrough(
  points: readonly RoadPoint[],
  scale: CircleScale,
  width: number,
): string {
  const places = points.map((point) => placeOf(point, scale));
  const left: Place[] = [];
  const right: Place[] = [];
  places.forEach((place, index) => {
    const [before, after] = [places[index - 1] ?? place, places[index + 1] ?? place];
    const [dx, dy] = [after[0] - before[0], after[1] - before[1]];
    const out = ((width / 2) * index) / places.length / (Math.hypot(dx, dy) || 1);
    left.push([place[0] + dy * out, place[1] - dx * out]);
    right.unshift([place[0] - dy * out, place[1] + dx * out]);
  });
  return shapeThrough([...left, ...right]);
}
