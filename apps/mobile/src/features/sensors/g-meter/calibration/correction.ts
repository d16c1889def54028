import { UserError } from '@/core/errors';
import { magnitude, ZERO, type Vector } from '@/core/signal/vector';
import { crossesLimit, mayBeClipped } from '../events/clipping';

/** Each axis reads `(raw - bias) * gain`, in g. */
export interface AxisCorrection {
  bias: Vector;
  gain: Vector;
  /** How far the other two axes are from square, about each axis. */
  skew?: Vector;
}

export const UNCORRECTED: AxisCorrection = { bias: ZERO, gain: { x: 1, y: 1, z: 1 } };

/** No working sensor is further from 1 g at rest. */
export const LARGEST_ERROR = 0.2;

export function correctionOf(stored: Partial<AxisCorrection> | null | undefined): AxisCorrection {
  return stored?.bias && stored.gain
    ? { bias: stored.bias, gain: stored.gain, skew: stored.skew }
    : UNCORRECTED;
}

export function corrected(raw: Vector, { bias, gain, skew = ZERO }: AxisCorrection): Vector {
  const x = (raw.x - bias.x) * gain.x;
  const y = (raw.y - bias.y) * gain.y;
  const z = (raw.z - bias.z) * gain.z;
  return {
    x: x + skew.z * y + skew.y * z,
    y: y + skew.z * x + skew.x * z,
    z: z + skew.y * x + skew.x * y,
  };
}

/**
 * Makes one resting pose read 1 g. A single pose cannot tell bias from gain, so it moves the bias,
 * which is the larger error in phones, and keeps the gain of any six-face calibration.
 */
export function correctedAtRest(rawMean: Vector, current: AxisCorrection): AxisCorrection {
  const { bias, gain } = current;
  const seen = corrected(rawMean, current);
  const size = magnitude(seen);
  if (Math.abs(size - 1) > LARGEST_ERROR) {
    throw new UserError(
      `The phone reads ${size.toFixed(2)} g, so it is not at rest. Lay it on a table and try again.`,
    );
  }
  const excess = 1 - 1 / size;
  const moved = (axis: keyof Vector): number => bias[axis] + (seen[axis] * excess) / gain[axis];
  return { ...current, bias: { x: moved('x'), y: moved('y'), z: moved('z') } };
}

/** For a recording. An axis at the sensor's limit stays as it came, so that it still shows as clipped. */
export function storedAxes(
  raw: Vector,
  correction: AxisCorrection,
  range: number | null,
): number[] {
  const { x, y, z } = corrected(raw, correction);
  const stored = (came: number, mended: number): number =>
    mayBeClipped(came, range) || crossesLimit(came, mended, range) ? came : mended;
  return [stored(raw.x, x), stored(raw.y, y), stored(raw.z, z)];
}
