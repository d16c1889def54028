import type { Point, Size } from '@/core/images/pixels';

/** Clockwise from the top left. */
export type Corners = [Point, Point, Point, Point];

/** Stored corners are shares of the photo's width and height. */
export const WHOLE_PHOTO: Corners = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

export function scaledCorners(corners: Corners, { width, height }: Size): Corners {
  return corners.map(({ x, y }) => ({ x: x * width, y: y * height })) as Corners;
}

/** Negative where the points run anticlockwise. */
export function areaOf(points: Point[]): number {
  return points.reduce((sum, to, at) => {
    const from = points.at(at - 1)!;
    return sum + (from.x * to.y - to.x * from.y) / 2;
  }, 0);
}

/** Of the photo's area, for the triangle at each corner. */
const SMALLEST_CORNER = 0.001;

/** Whether the corners could be a rectangle's: none crosses another, or is pushed in. */
export function isConvex(corners: Corners): boolean {
  return corners.every(
    (_corner, out) => areaOf(corners.filter((_other, at) => at !== out)) > SMALLEST_CORNER,
  );
}

export const isWholePhoto = (corners: Corners = WHOLE_PHOTO): boolean => areaOf(corners) === 1;
