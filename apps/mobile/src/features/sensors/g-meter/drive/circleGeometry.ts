import { CENTRE, type RoadPoint } from './grip';

/** The g between rings. The smallest that holds the peak in three rings is used. */
const RING_STEPS = [0.2, 0.3, 0.4, 0.6, 1, 2, 4, 12];
export const RINGS = [1, 2, 3];
const DIRECTIONS = 48;

interface Place {
  x: number;
  y: number;
}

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
  const perG = radius / Math.max(reach, Math.sqrt(ahead * ahead + right * right));
  return { x: middle + right * perG, y: middle + ahead * perG };
}

const corner = (x: number, y: number): string =>
  `${Math.round(10 * x) / 10},${Math.round(10 * y) / 10}`;

const shapeThrough = (corners: string[]): string => `M${corners.join('L')}Z`;

/** A string drawn tight around the envelope, so that straight braking and plain corners enclose an area too. */
export function outlineOf(envelope: readonly RoadPoint[], scale: CircleScale): string {
  const furthest = Array.from({ length: DIRECTIONS }, (_, index) => {
    const angle = (2 * Math.PI * index) / DIRECTIONS;
    const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
    const along = ({ ahead, right }: RoadPoint): number => ahead * cos + right * sin;
    return envelope.reduce((best, point) => (along(point) > along(best) ? point : best), CENTRE);
  });
  const places = [...new Set(furthest)].map((point) => placeOf(point, scale));
  return shapeThrough(places.map(({ x, y }) => corner(x, y)));
}

/** A ribbon that widens from nothing at the first place to `width` at the last. */
export function taperThrough(places: readonly Place[], width: number): string {
  const left: string[] = [];
  const right: string[] = [];
  const widening = width / 2 / places.length;
  places.forEach((place, index) => {
    const before = places[index - 1] ?? place;
    const after = places[index + 1] ?? place;
    const dx = after.x - before.x;
    const dy = after.y - before.y;
    const out = (widening * index) / (Math.sqrt(dx * dx + dy * dy) || 1);
    left.push(corner(place.x + dy * out, place.y - dx * out));
    right.push(corner(place.x - dy * out, place.y + dx * out));
  });
  return shapeThrough(left.concat(right.reverse()));
}

export function discAt({ x, y }: Place, radius: number): string {
  const half = `a${radius},${radius} 0 0 0 `;
  return `M${corner(x - radius, y)}${half}${2 * radius},0${half}${-2 * radius},0Z`;
}
