import { distance, mix, type Point } from './geometry';
import type { InkPoint } from './mark';

/** A tangent longer than this, against its chord, would overshoot a corner. */
const LONGEST_TANGENT = 1.25;

/** How the hand was moving as it passed `at`, in distance for each sample. None at a stroke's end. */
function motionAt(before: Point, at: Point, after: Point): Point | undefined {
  const [came, went] = [distance(before, at), distance(at, after)];
  if (came === 0 || went === 0) return undefined;
  const [x, y, nextX, nextY] = [at.x - before.x, at.y - before.y, after.x - at.x, after.y - at.y];
  const straightness = (x * nextX + y * nextY) / (came * went);
  // The mean of two chords falls short on a bend, which would flatten a quick loop into a polygon.
  const gain = 3 / (2 + Math.max(0, straightness));
  const share = Math.sqrt(came) / (Math.sqrt(came) + Math.sqrt(went));
  return { x: gain * mix(x, nextX, share), y: gain * mix(y, nextY, share) };
}

/**
 * The hand's path from one sample to the next, in `steps` points, given the samples on either
 * side. At a stroke's start `before` is `from`, and at its end `after` is `to`.
 */
export function curveThrough(
  [before, from, to, after]: readonly [Point, InkPoint, InkPoint, Point],
  steps: number,
): InkPoint[] {
  const chord = { x: to.x - from.x, y: to.y - from.y };
  const bendingOn = ({ x, y }: Point = chord): Point => ({
    x: 2 * chord.x - x,
    y: 2 * chord.y - y,
  });
  const limited = ({ x, y }: Point): Point => {
    const share = Math.min(1, (LONGEST_TANGENT * distance(from, to)) / (Math.hypot(x, y) || 1));
    return { x: x * share, y: y * share };
  };
  const [start, end] = [motionAt(before, from, to), motionAt(from, to, after)];
  const leaving = limited(start ?? bendingOn(end && limited(end)));
  const arriving = limited(end ?? bendingOn(leaving));

  const points: InkPoint[] = [];
  for (let step = 1; step <= steps; step++) {
    const share = step / steps;
    const reach = share * share * (3 - 2 * share);
    const leave = share * (1 - share) ** 2;
    const arrive = share * share * (share - 1);
    points.push({
      x: from.x + reach * chord.x + leave * leaving.x + arrive * arriving.x,
      y: from.y + reach * chord.y + leave * leaving.y + arrive * arriving.y,
      r: mix(from.r, to.r, share),
      t: mix(from.t, to.t, share),
    });
  }
  return points;
}
