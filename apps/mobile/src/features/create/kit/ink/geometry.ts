import { clamp } from '@/core/numbers/format';

/** Paper is measured in whole hundredths of a point, so that cutting and saving are exact. */
export const UNIT = 100;

export interface Point {
  x: number;
  y: number;
}

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** A closed polygon. Rings are filled by the non-zero rule. */
export type Ring = Point[];

/** Never -0, which JSON would not keep. */
export const whole = (value: number): number => Math.round(value) + 0;
export const wholePoint = ({ x, y }: Point): Point => ({ x: whole(x), y: whole(y) });

export const distance = (a: Point, b: Point): number => Math.hypot(b.x - a.x, b.y - a.y);
export const mix = (from: number, to: number, share: number): number => from + (to - from) * share;

export function between(a: Point, b: Point, share: number): Point {
  return { x: mix(a.x, b.x, share), y: mix(a.y, b.y, share) };
}

export function turned({ x, y }: Point, angle: number, about: Point = { x: 0, y: 0 }): Point {
  const [cos, sin, dx, dy] = [Math.cos(angle), Math.sin(angle), x - about.x, y - about.y];
  return { x: about.x + dx * cos - dy * sin, y: about.y + dx * sin + dy * cos };
}

/** Twice the signed area of a triangle: its sign says which side of a→b the point is on. */
export function side(a: Point, b: Point, point: Point): number {
  return (b.x - a.x) * (point.y - a.y) - (b.y - a.y) * (point.x - a.x);
}

export function distanceToSegment(point: Point, a: Point, b: Point): number {
  const dx = b.x - a.x;
  const dy = b.y - a.y;
  const share = clamp(
    ((point.x - a.x) * dx + (point.y - a.y) * dy) / (dx * dx + dy * dy || 1),
    0,
    1,
  );
  return Math.hypot(a.x + dx * share - point.x, a.y + dy * share - point.y);
}

export function lengthOf(path: readonly Point[]): number {
  return path.reduce((sum, point, index) => sum + distance(path[index - 1] ?? point, point), 0);
}

export function encloses(rings: readonly Ring[], point: Point): boolean {
  let winding = 0;
  for (const ring of rings) {
    let from = ring[ring.length - 1]!;
    for (const to of ring) {
      if (from.y <= point.y !== to.y <= point.y && side(from, to, point) > 0 === to.y > from.y) {
        winding += to.y > from.y ? 1 : -1;
      }
      from = to;
    }
  }
  return winding !== 0;
}

const NO_BOX: Box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };

/** A point with an `r` counts as a disc. */
export function boxOf(points: readonly (Point & { r?: number })[]): Box {
  let { left, top, right, bottom } = NO_BOX;
  for (const { x, y, r = 0 } of points) {
    if (x - r < left) left = x - r;
    if (y - r < top) top = y - r;
    if (x + r > right) right = x + r;
    if (y + r > bottom) bottom = y + r;
  }
  return { left, top, right, bottom };
}

export function boxAround(things: readonly { box: Box }[]): Box {
  let { left, top, right, bottom } = NO_BOX;
  for (const { box } of things) {
    if (box.left < left) left = box.left;
    if (box.top < top) top = box.top;
    if (box.right > right) right = box.right;
    if (box.bottom > bottom) bottom = box.bottom;
  }
  return { left, top, right, bottom };
}

export function grown({ left, top, right, bottom }: Box, by: number): Box {
  return { left: left - by, top: top - by, right: right + by, bottom: bottom + by };
}

export function overlap(a: Box, b: Box): boolean {
  return a.left <= b.right && b.left <= a.right && a.top <= b.bottom && b.top <= a.bottom;
}

export function contains(outer: Box, inner: Box): boolean {
  return (
    outer.left <= inner.left &&
    outer.top <= inner.top &&
    outer.right >= inner.right &&
    outer.bottom >= inner.bottom
  );
}

/** The part that two overlapping boxes share. */
export function common(a: Box, b: Box): Box {
  return {
    left: Math.max(a.left, b.left),
    top: Math.max(a.top, b.top),
    right: Math.min(a.right, b.right),
    bottom: Math.min(a.bottom, b.bottom),
  };
}

export function sizeOf(box: Box): { width: number; height: number } {
  return { width: box.right - box.left, height: box.bottom - box.top };
}

export function middleOf(box: Box): Point {
  return { x: (box.left + box.right) / 2, y: (box.top + box.bottom) / 2 };
}

export function cornersOf({ left, top, right, bottom }: Box): Ring {
  return [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
}

export function ellipseIn(box: Box, corners = 120): Ring {
  const [middle, { width, height }] = [middleOf(box), sizeOf(box)];
  return Array.from({ length: corners }, (_, index) => {
    const angle = (2 * Math.PI * index) / corners;
    return {
      x: middle.x + (Math.cos(angle) * width) / 2,
      y: middle.y + (Math.sin(angle) * height) / 2,
    };
  });
}
