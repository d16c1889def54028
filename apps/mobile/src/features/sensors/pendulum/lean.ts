import type { Vector } from '@/core/signal/vector';
import { DEGREES_PER_RADIAN } from '@/core/units';

/** With less of gravity than this in the plane of the screen, noise would swing the bob. */
const LEAST_PULL = 0.25;

/** Degrees by which the top of the phone leans to the right. NaN when it lies too flat to tell. */
export function leanOf({ x, y }: Vector): number {
  return Math.hypot(x, y) < LEAST_PULL ? NaN : Math.atan2(-x, y) * DEGREES_PER_RADIAN;
}
