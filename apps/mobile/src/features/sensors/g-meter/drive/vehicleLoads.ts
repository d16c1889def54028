import * as v from 'valibot';
import { RunningStats } from '@/core/signal/stats';
import { dot, type Vector } from '@/core/signal/vector';
import { GripSchema, GripTracker } from './grip';
import { isDriving, type RoadAxes } from '../mount/mount';
import { SettledFilter } from '../live/settledFilter';
import { ThresholdDetector, type Found, type ThresholdRule } from '../events/thresholdDetector';

export const DRIVE_CORNER_HZ = 2;
export const FLIGHT_CORNER_HZ = 5;

const RUN_PERIODS = 0.06;
/** No sensor stops short of 2 g. */
const LEAST_CLIPPED_SQUARE = 1.9 ** 2;
const DRIVING = { leastS: 0.3, joinS: 0.3 };
const BRAKING: ThresholdRule = { kind: 'braking', enter: 0.35, stay: 0.3, ...DRIVING };
const LAUNCH: ThresholdRule = { kind: 'acceleration', enter: 0.3, stay: 0.25, ...DRIVING };
const CORNER: ThresholdRule = { kind: 'cornering', enter: 0.4, stay: 0.35, ...DRIVING };

export const VehicleLoadsSchema = v.object({
  drive: v.optional(v.object({ ...GripSchema.entries, clipped: v.boolean() })),
  flight: v.optional(v.object({ min: v.number(), max: v.number(), clipped: v.boolean() })),
});

type VehicleLoads = v.InferOutput<typeof VehicleLoadsSchema>;

/** What a recording's mount adds to its analysis. */
export interface VehicleAnalyser {
  add: (rows: ArrayLike<number>) => void;
  finish: (clipLevel: number) => VehicleLoads;
}

/**
 * Filters rows, and hands `take` each result with its largest raw axis, or null while the filter
 * settles. Short runs of rows are averaged first, or an hour would take seconds on a phone.
 */
function filtering(
  cornerHz: number,
  take: (t: number, g: Vector | null, axis: number) => void,
): VehicleAnalyser['add'] {
  const filter = new SettledFilter(cornerHz);
  const runS = RUN_PERIODS / cornerHz;
  let kept = { takenAt: -Infinity, count: 0, x: 0, y: 0, z: 0, axis: 0 };
  return (rows) => {
    let { takenAt, count, x, y, z, axis } = kept;
    for (let at = 0, end = rows.length; at < end; at += 4) {
      const rawX = rows[at + 1] as number;
      const rawY = rows[at + 2] as number;
      const rawZ = rows[at + 3] as number;
      if (rawX !== rawX) continue;
      count++;
      x += rawX;
      y += rawY;
      z += rawZ;
      if (rawX * rawX + rawY * rawY + rawZ * rawZ > LEAST_CLIPPED_SQUARE) {
        axis = Math.max(axis, Math.abs(rawX), Math.abs(rawY), Math.abs(rawZ));
      }
      const t = rows[at] as number;
      if (t - takenAt < runS) continue;
      take(t, filter.next(t, { x: x / count, y: y / count, z: z / count }), axis);
      takenAt = t;
      count = x = y = z = axis = 0;
    }
    kept = { takenAt, count, x, y, z, axis };
  };
}

export function driveAnalyser({ forward, right, up }: RoadAxes, found: Found[]): VehicleAnalyser {
  const braking = new ThresholdDetector(BRAKING, found);
  const launch = new ThresholdDetector(LAUNCH, found);
  const corner = new ThresholdDetector(CORNER, found);
  const closeIntervals = (): void =>
    [braking, launch, corner].forEach((intervals) => intervals.close());
  const used = new GripTracker();
  let largestAxis = 0;
  return {
    add: filtering(DRIVE_CORNER_HZ, (t, g, axis) => {
      if (!g) return closeIntervals();
      let ahead = dot(g, forward);
      let aside = dot(g, right);
      if (!isDriving(dot(g, up), ahead * ahead + aside * aside)) ahead = aside = 0;
      else if (axis > largestAxis) largestAxis = axis;
      used.add(ahead, aside);
      braking.add(t, -ahead, axis);
      launch.add(t, ahead, axis);
      corner.add(t, Math.abs(aside), axis);
    }),
    finish(clipLevel) {
      closeIntervals();
      return { drive: { ...used.grip, clipped: largestAxis >= clipLevel } };
    },
  };
}

export function flightAnalyser(up: Vector): VehicleAnalyser {
  const loads = new RunningStats();
  return {
    add: filtering(FLIGHT_CORNER_HZ, (_, g) => g && loads.add(dot(g, up))),
    finish(clipLevel) {
      const { count, min, max } = loads;
      return count > 0 ? { flight: { min, max, clipped: clipLevel < Infinity } } : {};
    },
  };
}
