import { UserError } from '@/core/errors';
import { degreesBetween, magnitude, subtract, ZERO, type Vector } from '@/core/signal/vector';
import { DEGREES_PER_RADIAN } from '@/core/units';

/** Angles are in degrees. `value` is never negative: a flat phone's slope, or else the larger angle. */
export type Level = { value: number } & (
  | {
      pose: 'flat';
      /** How far the right edge and the top edge are raised. */
      x: number;
      y: number;
    }
  | {
      pose: 'upright';
      /** The clockwise turn, in quarters, that stands the screen's picture upright. */
      quarter: number;
      /** How far the right end, as the user sees it, is raised. */
      lean: number;
      /** How far the back is from plumb, with the screen turned to the sky as positive. */
      recline: number;
    }
);

export const LEVEL_WITHIN = 0.25;
/** Nearer to plumb than this, the phone may be standing on an edge. */
const UPRIGHT_WITHIN = 15;
/** A phone that stands on its edge reclines this much by its case and its sensor's error. */
const STANDING_RECLINE = 1;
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
  const face = { x: tangent(zero.x), y: tangent(zero.y), z: up.z < 0 ? -1 : 1 };
  const slope = degreesBetween(up, face);
  if (slope < 90 - UPRIGHT_WITHIN) {
    const run = Math.abs(up.z);
    const { x, y } = subtract({ x: angle(up.x, run), y: angle(up.y, run), z: 0 }, zero);
    return { pose: 'flat', x, y, value: slope };
  }
  const turn = angle(up.x, up.y) - zero.z;
  const quarter = Math.round(turn / 90);
  const lean = turn - quarter * 90;
  const recline = face.z * (90 - slope);
  // Gravity cannot tell whether the edge or the back touches the work, so the larger angle leads.
  const fromPlumb = Math.abs(recline) < STANDING_RECLINE ? 0 : Math.abs(recline);
  return { pose: 'upright', quarter, lean, recline, value: Math.max(Math.abs(lean), fromPlumb) };
}

/** The zero under which this reading would be level. The other pose's zero is kept. */
export function zeroedAt(level: Level | null, zero: Vector = ZERO): Vector {
  if (!level) throw new UserError('Wait for a reading, then calibrate.');
  const next =
    level.pose === 'flat'
      ? { ...zero, x: zero.x + level.x, y: zero.y + level.y }
      : { ...zero, z: zero.z + level.lean };
  if (Math.max(Math.hypot(next.x, next.y), Math.abs(next.z), level.value) > LARGEST_ZERO) {
    throw new UserError('This surface is too far from level to calibrate on.');
  }
  return next;
}
