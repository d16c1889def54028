import * as v from 'valibot';
import { RunningStats } from '@/core/signal/stats';
import { dot, type Vector } from '@/core/signal/vector';
import { CENTRE, GripSchema, GripTracker, RoadFrame } from './grip';
import type { TimedMount } from '../recording/circumstances';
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
export function filtering(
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

/** Gives the mount that holds at each of some rising times, and none before the first. */
function mountReader(mounts: readonly TimedMount[]): (t: number) => TimedMount | undefined {
  let next = 0;
  return (t) => {
    while (next < mounts.length && t >= (mounts[next] as TimedMount).fromS) next++;
    return mounts[next - 1];
  };
}

export function driveAnalyser(mounts: readonly TimedMount[], events: Found[]): VehicleAnalyser {
  const found: Found[] = [];
  const braking = new ThresholdDetector(BRAKING, found);
  const launch = new ThresholdDetector(LAUNCH, found);
  const corner = new ThresholdDetector(CORNER, found);
  const closeIntervals = (): void =>
    [braking, launch, corner].forEach((intervals) => intervals.close());
  const used = new GripTracker();
  const mountAt = mountReader(mounts);
  let mount: TimedMount | undefined;
  let road: RoadFrame | undefined;
  let largestAxis = 0;

  function undoEvents(sinceS: number): void {
    closeIntervals();
    found.splice(0, Infinity, ...found.filter(({ atS }) => atS < sinceS));
  }

  function remount(next: TimedMount | undefined): void {
    closeIntervals();
    // With no driving under the old mount, all that it measured was its own error.
    const sinceS = mount?.fromS ?? Infinity;
    if (found.every(({ atS }) => atS < sinceS)) used.undo(sinceS);
    mount = next;
    road = next?.forward && new RoadFrame({ ...next, forward: next.forward }, used, undoEvents);
  }

  return {
    add: filtering(DRIVE_CORNER_HZ, (t, g, axis) => {
      if (mountAt(t) !== mount) remount(mountAt(t));
      if (!g || !road) return closeIntervals();
      const counts = road.add(t, g);
      const { ahead, right } = counts ? road.point : CENTRE;
      if (counts && axis > largestAxis) largestAxis = axis;
      braking.add(t, -ahead, axis);
      launch.add(t, ahead, axis);
      corner.add(t, Math.abs(right), axis);
    }),
    finish(clipLevel) {
      closeIntervals();
      events.push(...found.splice(0));
      return { drive: { ...used.grip, clipped: largestAxis >= clipLevel } };
    },
  };
}

export function flightAnalyser(mounts: readonly TimedMount[]): VehicleAnalyser {
  const loads = new RunningStats();
  const mountAt = mountReader(mounts);
  return {
    add: filtering(FLIGHT_CORNER_HZ, (t, g) => {
      // Levelling again resets the live tell-tales, so only the last level counts here too.
      const mount = mountAt(t);
      if (g && mount && mount === mounts.at(-1)) loads.add(dot(g, mount.up));
    }),
    finish(clipLevel) {
      const { count, min, max } = loads;
      return count > 0 ? { flight: { min, max, clipped: clipLevel < Infinity } } : {};
    },
  };
}
