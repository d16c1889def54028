import {
  between,
  boxOf,
  cornersOf,
  distance,
  distanceToSegment,
  ellipseIn,
  lengthOf,
  middleOf,
  side,
  sizeOf,
  turned,
  type Box,
  type Point,
  type Ring,
} from './geometry';

export interface Shape {
  kind: 'line' | 'arrow' | 'ellipse' | 'rectangle' | 'triangle';
  path: Point[];
}

const SAMPLES = 48;
const DEGREE = Math.PI / 180;
/** A shape drawn within this of upright is made upright. */
const UPRIGHT = 8 * DEGREE;
/** The mean distance between a stroke and its shape, as a share of the shape's size. */
const LOOSEST_FIT = 0.04;

const mean = (values: number[]): number =>
  values.reduce((sum, each) => sum + each, 0) / values.length;
const closed = (ring: Ring): Point[] => [...ring, ring[0]!];

function least<T>(choices: readonly T[], cost: (choice: T) => number): T {
  const costs = choices.map(cost);
  return choices[costs.indexOf(Math.min(...costs))]!;
}

function evenly(path: readonly Point[], count = SAMPLES): Point[] {
  const gap = lengthOf(path) / (count - 1);
  const points = [path[0]!];
  let covered = 0;
  for (let index = 1; index < path.length; index++) {
    const [from, to] = [path[index - 1]!, path[index]!];
    const length = distance(from, to);
    while (points.length < count - 1 && points.length * gap < covered + length) {
      points.push(between(from, to, (points.length * gap - covered) / length));
    }
    covered += length;
  }
  return [...points, path[path.length - 1]!];
}

/** Allows the small hooks with which a pen lands and lifts. */
function isStraight(points: Point[]): boolean {
  const [start, end] = [points[0]!, points[points.length - 1]!];
  const length = distance(start, end);
  const strays = points.map((point) => distanceToSegment(point, start, end) / length);
  return lengthOf(points) < length * 1.2 && Math.max(...strays) < 0.085 && mean(strays) < 0.045;
}

/** A straight shaft, then a head drawn without lifting, back on both sides of it. */
function asArrow(points: Point[]): Shape | undefined {
  const start = points[0]!;
  const reach = points.map((point) => distance(start, point));
  const farthest = Math.max(...reach);
  const tipAt = reach.findIndex(
    (far, index) => far > farthest * 0.92 && far >= (reach[index + 1] ?? 0),
  );
  const [tip, shaft, head] = [points[tipAt]!, reach[tipAt]!, points.slice(tipAt)];
  const sides = head.map((point) => side(start, tip, point) / shaft ** 2);
  const size = Math.max(...head.map((point) => distance(tip, point)));
  const barbed = Math.min(...sides) < -0.03 && Math.max(...sides) > 0.03;
  if (!barbed || size > shaft * 0.55 || !isStraight(points.slice(0, tipAt + 1))) return undefined;
  const barb = (angle: number): Point => turned(between(tip, start, size / shaft), angle, tip);
  return { kind: 'arrow', path: [start, tip, barb(30 * DEGREE), tip, barb(-30 * DEGREE)] };
}

function areaOfBox(box: Box): number {
  const { width, height } = sizeOf(box);
  return width * height;
}

function largestTriangle(points: Point[]): Ring {
  let corners = [0, 1, 2].map((third) => points[Math.floor((third * points.length) / 3)]!);
  for (let round = 0; round < 12; round++) {
    const [, a, b] = corners as [Point, Point, Point];
    corners = [a, b, least(points, (point) => -Math.abs(side(a, b, point)))];
  }
  return corners;
}

function meanDistance(points: Point[], path: Point[]): number {
  const edges = path.slice(1);
  return mean(
    points.map((point) =>
      Math.min(...edges.map((to, index) => distanceToSegment(point, path[index]!, to))),
    ),
  );
}

function asClosedShape(stroke: Point[]): Shape | undefined {
  const start = stroke[0]!;
  // People overshoot the point where they began.
  const end = least(stroke.slice(-SAMPLES / 4), (point) => distance(start, point));
  const points = stroke.slice(0, stroke.lastIndexOf(end) + 1);
  const boxAt = (angle: number): Box => boxOf(points.map((point) => turned(point, -angle)));
  const angles = Array.from({ length: 45 }, (_, index) => (index * 2 - 44) * DEGREE);
  const tilt = least(angles, (angle) => areaOfBox(boxAt(angle)));
  const upright = Math.abs(tilt) <= UPRIGHT ? 0 : tilt;
  const box = boxAt(tilt);
  const { width, height } = sizeOf(box);
  if (!(distance(start, end) < Math.min(width, height) * 0.4)) return undefined;

  const tilted = (ring: Ring): Ring => ring.map((point) => turned(point, tilt));
  const fits = [
    { kind: 'ellipse', ring: tilted(ellipseIn(box, 24)) },
    { kind: 'rectangle', ring: tilted(cornersOf(box)) },
    { kind: 'triangle', ring: largestTriangle(points) },
  ] as const;
  const misfit = ({ ring }: { ring: Ring }): number =>
    (meanDistance(points, closed(ring)) + meanDistance(evenly(closed(ring)), closed(points))) / 2;
  const best = least(fits, misfit);
  const wiggles = lengthOf(points) > lengthOf(closed(best.ring)) * 1.2;
  if (wiggles || misfit(best) > Math.sqrt(width * height) * LOOSEST_FIT) return undefined;

  if (best.kind === 'triangle') return { kind: best.kind, path: closed(best.ring) };
  const middle = turned(middleOf(box), tilt);
  const ring = tilted(best.kind === 'ellipse' ? ellipseIn(box) : cornersOf(box));
  return {
    kind: best.kind,
    path: closed(ring.map((point) => turned(point, upright - tilt, middle))),
  };
}

/** The shape that a stroke was meant to be, if any. One smaller than `smallest` is handwriting. */
export function recognise(stroke: readonly Point[], smallest: number): Shape | undefined {
  const { width, height } = sizeOf(boxOf(stroke));
  if (Math.hypot(width, height) < smallest) return undefined;
  const points = evenly(stroke);
  if (isStraight(points)) return { kind: 'line', path: [points[0]!, points[SAMPLES - 1]!] };
  return asArrow(evenly(stroke, SAMPLES * 2)) ?? asClosedShape(points);
}
