import { median } from '@/core/signal/stats';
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
const LOOSEST_FIT = 0.046;
/** A line within this of level or plumb is made so. */
const LEVEL = 3 * DEGREE;
/** Sides within this share of each other make a circle or a square. */
const EQUAL = 0.12;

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
function isStraight(path: readonly Point[], slack = 1): boolean {
  const points = evenly(path);
  const [start, end] = [points[0]!, points[points.length - 1]!];
  const length = distance(start, end);
  const strays = points.map((point) => distanceToSegment(point, start, end) / length / slack);
  return lengthOf(points) < length * 1.2 && Math.max(...strays) < 0.085 && mean(strays) < 0.045;
}

/** The turn that would make a line level or plumb. */
function offLevel(start: Point, end: Point): number {
  const angle = Math.atan2(end.y - start.y, end.x - start.x);
  return Math.round(angle / (90 * DEGREE)) * 90 * DEGREE - angle;
}

function levelled(start: Point, end: Point): Point {
  const correction = offLevel(start, end);
  return Math.abs(correction) <= LEVEL ? turned(end, correction, start) : end;
}

function asLine(stroke: readonly Point[]): Shape | undefined {
  const [start, end] = [stroke[0]!, stroke[stroke.length - 1]!];
  return isStraight(stroke) ? { kind: 'line', path: [start, levelled(start, end)] } : undefined;
}

/** A shaft, then a head drawn without lifting, back on both sides of it. */
function asArrow(points: Point[], smallestHead: number): Shape | undefined {
  const start = points[0]!;
  const reach = points.map((point) => distance(start, point));
  const farthest = Math.max(...reach);
  const tipAt = reach.findIndex(
    (far, index) => far > farthest * 0.75 && far >= (reach[index + 1] ?? 0),
  );
  const [shaft, head] = [points.slice(0, tipAt + 1), points.slice(tipAt)];
  const apex = points[tipAt]!;
  const neck = shaft[Math.floor(tipAt / 2)]!;
  const aside = (point: Point): number => side(neck, apex, point) / distance(neck, apex);
  const [left, right] = [least(head, aside), least(head, (point) => -aside(point))];
  const size = Math.max(...head.map((point) => distance(apex, point)));
  const barbed = Math.min(-aside(left), aside(right)) > Math.max(size * 0.12, smallestHead / 3);
  // Only a head that goes back to its point between barbs may be large. Any other is an x.
  const ends = [head.indexOf(left), head.indexOf(right)];
  const crossing = head.slice(Math.min(...ends), Math.max(...ends));
  const pointed = crossing.some((point) => distance(apex, point) < size * 0.3);
  const fits = size < farthest * (pointed ? 0.9 : 0.45) && lengthOf(head) < size * 5;
  if (size < smallestHead || !barbed || !fits || !isStraight(shaft, 2.2)) return undefined;
  const tip = levelled(start, apex);
  const share = Math.min(0.4, (distance(apex, left) + distance(apex, right)) / 2 / farthest);
  const barb = (angle: number): Point => turned(between(tip, start, share), angle, tip);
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

function standing(triangle: Ring): Ring {
  const turns = triangle.map((corner, at) => offLevel(corner, triangle[(at + 1) % 3]!));
  const [turn, middle] = [least(turns, Math.abs), middleOf(boxOf(triangle))];
  return Math.abs(turn) <= UPRIGHT ? triangle.map((at) => turned(at, turn, middle)) : triangle;
}

function meanDistance(points: Point[], path: Point[]): number {
  const edges = path.slice(1);
  return mean(
    points.map((point) =>
      Math.min(...edges.map((to, index) => distanceToSegment(point, path[index]!, to))),
    ),
  );
}

/** Each side goes through the middle of the points nearest to it, not round the outermost. */
function boxThrough(points: Point[]): Box {
  const axes = { left: 'x', top: 'y', right: 'x', bottom: 'y' } as const;
  const edges = Object.keys(axes) as (keyof Box)[];
  const box = boxOf(points);
  const nearest = points.map((point) =>
    least(edges, (edge) => Math.abs(point[axes[edge]] - box[edge])),
  );
  for (const edge of edges) {
    const own = points.filter((_, index) => nearest[index] === edge);
    if (own.length > 0) box[edge] = median(own.map((point) => point[axes[edge]]));
  }
  return box;
}

function squaredIfClose(box: Box): Box {
  const { width, height } = sizeOf(box);
  const close = Math.abs(width - height) <= Math.max(width, height) * EQUAL;
  return close ? boxOf([{ ...middleOf(box), r: (width + height) / 4 }]) : box;
}

function asClosedShape(drawn: readonly Point[]): Shape | undefined {
  const stroke = evenly(drawn);
  const start = stroke[0]!;
  // People overshoot the point where they began.
  const end = least(stroke.slice(-SAMPLES / 3), (point) => distance(start, point));
  const loop = stroke.slice(0, stroke.lastIndexOf(end) + 1);
  const seenAt = (angle: number, path = loop): Point[] => path.map((at) => turned(at, -angle));
  const angles = Array.from({ length: 45 }, (_, index) => (index * 2 - 44) * DEGREE);
  const tilt = least(angles, (angle) => areaOfBox(boxOf(seenAt(angle))));
  const points = seenAt(tilt);
  const boxes = { ellipse: boxOf(points), rectangle: boxThrough(points) };
  const { width, height } = sizeOf(boxes.ellipse);
  const size = Math.sqrt(width * height);
  if (!(distance(start, end) < Math.min(size * 0.45, width * 0.8, height * 0.8))) return undefined;

  const rings = {
    ellipse: ellipseIn(boxes.ellipse, 24),
    rectangle: cornersOf(boxes.rectangle),
    triangle: largestTriangle(points),
  };
  const misfit = (kind: keyof typeof rings): number => {
    const path = closed(rings[kind]);
    const strayed = meanDistance(seenAt(tilt, stroke), path);
    return (strayed + meanDistance(evenly(path), closed(points))) / 2 / size;
  };
  const kind = least(['ellipse', 'rectangle', 'triangle'] as const, misfit);
  const wiggles = lengthOf(points) > lengthOf(closed(rings[kind])) * 1.2;
  if (wiggles || misfit(kind) > LOOSEST_FIT) return undefined;
  if (kind === 'triangle')
    return { kind, path: closed(standing(largestTriangle(evenly(drawn, SAMPLES * 8)))) };

  const box = squaredIfClose(boxes[kind]);
  const lean = Math.abs(tilt) <= UPRIGHT ? tilt : 0;
  const ring = kind === 'ellipse' ? ellipseIn(box) : cornersOf(box);
  const upright = ring.map((point) => turned(point, -lean, middleOf(box)));
  return { kind, path: closed(seenAt(-tilt, upright)) };
}

/** The shape that a stroke was meant to be, if any. One smaller than `smallest` is handwriting. */
export function recognise(stroke: readonly Point[], smallest: number): Shape | undefined {
  const { width, height } = sizeOf(boxOf(stroke));
  if (Math.hypot(width, height) < smallest) return undefined;
  const arrow = asArrow(evenly(stroke, SAMPLES * 4), smallest / 3);
  return arrow ?? asLine(stroke) ?? asClosedShape(stroke);
}
