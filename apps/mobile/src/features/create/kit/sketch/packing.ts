import * as v from 'valibot';
import type { Ring } from '../ink/geometry';
import type { InkPoint } from '../ink/mark';

// Far above real use, in paper units. They bound the work that a damaged or foreign file can cause.
const FARTHEST = 1e12;
const THICKEST = 1e8;

export const ColorSchema = v.pipe(v.string(), v.regex(/^#[0-9a-f]{6}$/));
export const CountSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
export const CoordinateSchema = v.pipe(v.number(), v.minValue(-FARTHEST), v.maxValue(FARTHEST));

/** Checked in one pass, since a large drawing holds half a million of these. */
export const stepsSchema = (stride: number): v.GenericSchema<number[]> =>
  v.custom(
    (list) => Array.isArray(list) && list.length % stride === 0 && list.every(Number.isSafeInteger),
  );

/** x, y, radius and time for each point, as steps from the point before. */
export function packSpine(spine: readonly InkPoint[]): number[] {
  const steps: number[] = [];
  let last: InkPoint = { x: 0, y: 0, r: 0, t: 0 };
  for (const point of spine) {
    steps.push(point.x - last.x, point.y - last.y, point.r - last.r, point.t - last.t);
    last = point;
  }
  return steps;
}

export function unpackSpine(steps: readonly number[]): InkPoint[] {
  const spine: InkPoint[] = [];
  for (let at = 0, x = 0, y = 0, r = 0, t = 0; at < steps.length; at += 4) {
    x += steps[at]!;
    y += steps[at + 1]!;
    r += steps[at + 2]!;
    t += steps[at + 3]!;
    spine.push({ x, y, r: r < 1 ? 1 : Math.min(r, THICKEST), t });
  }
  return spine;
}

export function packRing(ring: Ring): number[] {
  const steps: number[] = [];
  let last = { x: 0, y: 0 };
  for (const point of ring) {
    steps.push(point.x - last.x, point.y - last.y);
    last = point;
  }
  return steps;
}

export function unpackRing(steps: readonly number[]): Ring {
  const ring: Ring = [];
  for (let at = 0, x = 0, y = 0; at < steps.length; at += 2) {
    ring.push({ x: (x += steps[at]!), y: (y += steps[at + 1]!) });
  }
  return ring;
}
