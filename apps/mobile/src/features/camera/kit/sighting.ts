import { magnitude, type Vector } from '@/core/signal/vector';

/** Closer than this to level, to the base or to straight up, a tremor changes the answer several times over. */
const MARGIN_DEGREES = 0.5;

const tangent = (degrees: number): number => Math.tan((degrees * Math.PI) / 180);

/** How far the back camera points above the horizon, from the accelerometer of a phone at rest. */
export function elevationOf(up: Vector): number | null {
  const size = magnitude(up);
  return size > 0 ? (Math.asin(-up.z / size) * 180) / Math.PI : null;
}

export function baseProblem(base: number): string | null {
  return base > -MARGIN_DEGREES
    ? 'That is at or above the horizon. Aim down, at where it meets the ground.'
    : null;
}

export function topProblem(base: number, top: number): string | null {
  if (top < base + MARGIN_DEGREES) return 'That is not above the base. Aim higher, at the top.';
  return top > 90 - MARGIN_DEGREES ? 'That is straight up. Step back and start again.' : null;
}

/** Along level ground, in the unit of `cameraHeight`. */
export function distanceTo(cameraHeight: number, base: number): number {
  return cameraHeight / tangent(-base);
}

export function heightOf(cameraHeight: number, base: number, top: number): number {
  return cameraHeight + distanceTo(cameraHeight, base) * tangent(top);
}

/** Why `elevation` cannot be the next mark, after the base and then the top. */
export function nextMarkProblem([base, top]: number[], elevation: number | null): string | null {
  if (elevation === null || top !== undefined) return null;
  return base === undefined ? baseProblem(elevation) : topProblem(base, elevation);
}

/** Each is null until the sightings that it needs are sound. */
export function answersFrom(
  cameraHeight: number | null,
  [base = null, top = null]: (number | null)[],
): Record<'Distance' | 'Height', number | null> {
  if (cameraHeight === null || base === null || baseProblem(base)) {
    return { Distance: null, Height: null };
  }
  return {
    Distance: distanceTo(cameraHeight, base),
    Height: top === null || topProblem(base, top) ? null : heightOf(cameraHeight, base, top),
  };
}
