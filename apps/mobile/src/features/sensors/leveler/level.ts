import { UserError } from '@/core/errors';
import { magnitude, subtract, ZERO, type Vector } from '@/core/signal/vector';
import { DEGREES_PER_RADIAN } from '@/core/units';

/** Angles are in degrees. `value` is the whole tilt, and is never negative. */
export type Level = { value: number } & (
  | {
      pose: 'flat';
      /** How far the right edge and the top edge are raised. */
      x: number;
      y: number;
    }
  | {
      pose: 'edge';
      /** The clockwise turn, in quarters, that stands the screen's picture upright. */
      quarter: number;
      /** How far the right end, as the user sees it, is raised. */
      lean: number;
    }
);

export const LEVEL_WITHIN = 0.25;
const LARGEST_ZERO = 5;
/** Less than this, in g, is a fall and has no up. */
const LEAST_GRAVITY = 0.3;

const tangent = (degrees: number): number => Math.tan(degrees / DEGREES_PER_RADIAN);
const angle = (rise: number, run: number): number => Math.atan2(rise, run) * DEGREES_PER_RADIAN;

export const percentOf = (degrees: number): number => 100 * tangent(degrees);
export const degreesOf = (percent: number): number => angle(percent, 100);

/** `zero` is what a level surface reads: x and y lying flat, and z on an edge. */
export function levelOf(up: Vector, zero: Vector = ZERO): Level | null {
  if (magnitude(up) < LEAST_GRAVITY) return null;
  const run = Math.abs(up.z);
  if (run >= Math.hypot(up.x, up.y)) {
    const { x, y } = subtract({ x: angle(up.x, run), y: angle(up.y, run), z: 0 }, zero);
    return { pose: 'flat', x, y, value: angle(Math.hypot(tangent(x), tangent(y)), 1) };
  }
  const turn = angle(up.x, up.y) - zero.z;
  const quarter = Math.round(turn / 90);
  const lean = turn - quarter * 90;
  return { pose: 'edge', quarter, lean, value: Math.abs(lean) };
}

/** The zero under which this reading would be level. The other pose's zero is kept. */
export function zeroedAt(level: Level | null, zero: Vector = ZERO): Vector {
  if (!level) throw new UserError('Wait for a reading, then calibrate.');
  const next =
    level.pose === 'flat'
      ? { ...zero, x: zero.x + level.x, y: zero.y + level.y }
      : { ...zero, z: zero.z + level.lean };
  if (Math.max(Math.hypot(next.x, next.y), Math.abs(next.z)) > LARGEST_ZERO) {
    throw new UserError('This surface is too far from level to calibrate on.');
  }
  return next;
}
