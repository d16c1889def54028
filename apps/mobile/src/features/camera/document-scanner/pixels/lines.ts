import type { Point, Size } from '@/core/images/pixels';
import type { EdgePoint } from './edges';

/** The points whose `x cos + y sin` is `distance`. */
export interface Line {
  cos: number;
  sin: number;
  distance: number;
}

const ANGLES = 180;
/** An edge point's own direction is good to about this many degrees. */
const VOTE_DEGREES = 6;
const MOST_LINES = 36;
const FEWEST_VOTES = 20;
/** An edge point lies on a line within this many pixels, and this sine of the angle between them. */
const ON_LINE = { pixels: 1.6, sine: 0.3 };

export const placeAlong = ({ cos, sin }: Line, { x, y }: Point): number => y * cos - x * sin;

export function liesOn({ cos, sin, distance }: Line, { x, y, angle }: EdgePoint): boolean {
  return (
    Math.abs(x * cos + y * sin - distance) < ON_LINE.pixels &&
    Math.abs(Math.sin(angle) * cos - Math.cos(angle) * sin) < ON_LINE.sine
  );
}

export const sineBetween = (a: Line, b: Line): number => a.cos * b.sin - a.sin * b.cos;

export function crossing(a: Line, b: Line): Point {
  const sine = sineBetween(a, b);
  return {
    x: (a.distance * b.sin - b.distance * a.sin) / sine,
    y: (b.distance * a.cos - a.distance * b.cos) / sine,
  };
}

/** The line that passes closest to the points. */
export function fittedLine(points: Point[]): Line {
  const mean = (of: (point: Point) => number): number =>
    points.reduce((sum, point) => sum + of(point), 0) / points.length;
  const [midX, midY] = [mean(({ x }) => x), mean(({ y }) => y)];
  const together = mean(({ x, y }) => 2 * (x - midX) * (y - midY));
  const wider = mean(({ x, y }) => (x - midX) ** 2 - (y - midY) ** 2);
  const across = (Math.atan2(together, wider) + Math.PI) / 2;
  const [cos, sin] = [Math.cos(across), Math.sin(across)];
  return { cos, sin, distance: midX * cos + midY * sin };
}

/** The straight lines with the most edge points, by a Hough transform. Each point serves one line. */
export function strongestLines(points: EdgePoint[], { width, height }: Size): Line[] {
  const reach = Math.ceil(Math.hypot(width, height));
  const votes = new Int16Array(ANGLES * 2 * reach);
  const radians = Array.from({ length: ANGLES }, (_, step) => (step * Math.PI) / ANGLES);
  const [cosines, sines] = [radians.map(Math.cos), radians.map(Math.sin)];

  function vote({ x, y, angle }: EdgePoint, weight: number): void {
    const own = Math.round((angle * ANGLES) / Math.PI) + ANGLES;
    for (let near = own - VOTE_DEGREES; near <= own + VOTE_DEGREES; near++) {
      const step = near % ANGLES;
      votes[(2 * step + 1) * reach + Math.round(x * cosines[step]! + y * sines[step]!)]! += weight;
    }
  }

  for (const point of points) vote(point, 1);
  const lines: Line[] = [];
  let free = points;
  while (lines.length < MOST_LINES) {
    let top = 0;
    for (let cell = 1; cell < votes.length; cell++) if (votes[cell]! > votes[top]!) top = cell;
    if (votes[top]! < FEWEST_VOTES) break;
    const step = Math.floor(top / (2 * reach));
    const rough = {
      cos: cosines[step]!,
      sin: sines[step]!,
      distance: top - (2 * step + 1) * reach,
    };
    const own = new Set(free.filter((point) => liesOn(rough, point)));
    for (const point of own) vote(point, -1);
    free = free.filter((point) => !own.has(point));
    lines.push(fittedLine([...own]));
  }
  return lines;
}
