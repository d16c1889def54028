import { statsOf, VectorStats } from '@/core/signal/stats';
import {
  add,
  cross,
  dot,
  magnitude,
  scale,
  subtract,
  ZERO,
  type Vector,
} from '@/core/signal/vector';

export interface Sphere {
  centre: Vector;
  radius: number;
  /** The RMS distance of the points from the surface. */
  scatter: number;
  /** 1 for points spread evenly over the whole sphere, and 0 for points in one plane. */
  coverage: number;
}

/** The least-squares sphere through some points. Null where they do not fix one. */
export function fitSphere(points: readonly Vector[]): Sphere | null {
  const stats = new VectorStats();
  for (const point of points) stats.add(point);
  const { mean } = stats;

  // About the mean, the centre c solves C·c = ½·E[p·|p|²], where C is the covariance.
  let [rowX, rowY, rowZ, skew] = [ZERO, ZERO, ZERO, ZERO];
  for (const point of points) {
    const offset = subtract(point, mean);
    const share = scale(offset, 1 / points.length);
    rowX = add(rowX, scale(share, offset.x));
    rowY = add(rowY, scale(share, offset.y));
    rowZ = add(rowZ, scale(share, offset.z));
    skew = add(skew, scale(share, dot(offset, offset) / 2));
  }
  const determinant = dot(rowX, cross(rowY, rowZ));
  if (!(determinant > 1e-6)) return null;
  const solved = {
    x: dot(skew, cross(rowY, rowZ)),
    y: dot(skew, cross(rowZ, rowX)),
    z: dot(skew, cross(rowX, rowY)),
  };
  const centre = add(mean, scale(solved, 1 / determinant));
  const { rms, spread } = statsOf(points.map((point) => magnitude(subtract(point, centre))));
  return { centre, radius: rms, scatter: spread, coverage: determinant / (rms ** 2 / 3) ** 3 };
}
