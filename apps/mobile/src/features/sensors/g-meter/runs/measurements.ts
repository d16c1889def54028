import { interpolate } from '@/core/signal/interpolate';
import { scale, subtract, type Vector } from '@/core/signal/vector';
import { STANDARD_GRAVITY } from '@/core/units';
import type { AccelerationLog } from '../gps/accelerationLog';
import { isStill, LONGEST_STEP_S, STILL_SPEED, type TrackFix } from '../gps/track';

/** A time above zero, and the axes' integrals in m/s. */
export type Point = Vector & { t: number };

/** What the receiver and the accelerometer say of a run. */
export interface Measurements {
  speeds: readonly { t: number; speed: number; atRest: boolean }[];
  /** With `smoothingS`, the integrals are rounded off as the receiver would, but not delayed. */
  pointAt: (t: number, smoothingS?: number) => Point;
}

/** Points are wanted up to this long before the first fix and after the last. */
const MARGIN_S = 5;
const SMOOTHING_STEP_S = 0.05;
const REST_MARGIN_S = 1.2;

/** A speed cannot be negative, so noise at rest reads as creeping, now and then even as motion. */
function isStanding(fix: TrackFix, still: readonly TrackFix[]): boolean {
  const hasStill = (way: number): boolean =>
    still.some(({ t }) => way * (t - fix.t) >= 0 && way * (t - fix.t) <= LONGEST_STEP_S);
  return fix.speed < 2 * STILL_SPEED && hasStill(-1) && hasStill(1);
}

/** Beside a fix in motion, one that reads as rest is left out: receivers report any slow speed as none. */
function speedsOf(fixes: readonly TrackFix[]): Measurements['speeds'] {
  const still = fixes.filter(isStill);
  const standing = fixes.map((fix) => isStanding(fix, still));
  return fixes.flatMap(({ t, speed }, at) => {
    const atRest = fixes.every(
      (other, index) =>
        standing[index] || (Math.abs(other.t - t) > REST_MARGIN_S && Math.abs(index - at) > 1),
    );
    return atRest || !standing[at] ? { t, speed, atRest } : [];
  });
}

function smoothed(values: number[], smoothingS: number): number[] {
  const share = 1 - Math.exp(-SMOOTHING_STEP_S / smoothingS);
  let [level = 0] = values;
  return values.map((value) => (level += share * (value - level)));
}

export function measurementsOf(fixes: readonly TrackFix[], log: AccelerationLog): Measurements {
  const [first = NaN, last = NaN] = [fixes[0]?.t, fixes.at(-1)?.t];
  const [origin, mean] = [log.integralAt(first), log.meanBetween(first, last)];
  // Taking out the mean, gravity above all, keeps the numbers small. The bias makes up for it.
  const feltAt = (t: number): Vector =>
    scale(subtract(subtract(log.integralAt(t), origin), scale(mean, t - first)), STANDARD_GRAVITY);

  const start = first - MARGIN_S;
  const times = Array.from(
    { length: (last + MARGIN_S - start) / SMOOTHING_STEP_S },
    (_, step) => start + step * SMOOTHING_STEP_S,
  );
  const felt = times.map((t) => feltAt(t - SMOOTHING_STEP_S / 2));
  const axes = (['x', 'y', 'z'] as const).map((axis) => felt.map((each) => each[axis]));
  const bySmoothing = new Map<number, number[][]>();
  function smoothedAt(t: number, smoothingS: number): Vector {
    const curves = bySmoothing.get(smoothingS) ?? axes.map((axis) => smoothed(axis, smoothingS));
    bySmoothing.set(smoothingS, curves);
    const [x = 0, y = 0, z = 0] = curves.map((curve) => interpolate(times, curve, t + smoothingS));
    return { x, y, z };
  }

  return {
    speeds: speedsOf(fixes),
    pointAt(t, smoothingS) {
      const { x, y, z } = smoothingS ? smoothedAt(t, smoothingS) : feltAt(t);
      return { t: t - start, x, y, z };
    },
  };
}
