import { roundStep } from '@/core/numbers/roundStep';
import { DEGREES_PER_RADIAN } from '@/core/units';

/** In drawing coordinates, for an angle clockwise from the top. */
export function pointAt(degrees: number, radius: number): { x: number; y: number } {
  const radians = degrees / DEGREES_PER_RADIAN;
  return { x: radius * Math.sin(radians), y: -radius * Math.cos(radians) };
}

function pathPoint(degrees: number, radius: number): string {
  const { x, y } = pointAt(degrees, radius);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

export function ticksPath(angles: number[], outer: number, inner: number): string {
  return angles.map((angle) => `M${pathPoint(angle, outer)}L${pathPoint(angle, inner)}`).join('');
}

export function arcPath(from: number, to: number, radius: number): string {
  const flags = `${Number(Math.abs(to - from) > 180)} ${Number(to > from)}`;
  return `M${pathPoint(from, radius)}A${radius} ${radius} 0 ${flags} ${pathPoint(to, radius)}`;
}

/** `count` values from `first`, `step` apart. */
export function steps(count: number, step: number, first = 0): number[] {
  return Array.from({ length: count }, (_, index) => first + index * step);
}

/** Seven, with room for the error of a unit's conversion. */
const MOST_DIVISIONS = 7.01;

/** Round numbers, evenly spaced, that cover a span. */
export function roundScale(low: number, high: number): number[] {
  const step = roundStep((high - low) / MOST_DIVISIONS);
  const first = Math.floor(low / step + 1e-6);
  const count = Math.ceil(high / step - 1e-6) - first + 1;
  return steps(count, step, first * step).map((mark) => Number(mark.toPrecision(6)));
}
