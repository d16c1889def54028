import * as v from 'valibot';
import { dot, type Vector } from '@/core/signal/vector';
import { GripSchema, GripTracker } from './grip';
import { isDriving, type RoadAxes } from './mount';
import { SettledFilter } from './settledFilter';
import { Spells, type Found, type SpellRule } from './spells';

export const DRIVE_CORNER_HZ = 2;
export const FLIGHT_CORNER_HZ = 5;

const DRIVING = { leastS: 0.3, joinS: 0.3 };
const BRAKING: SpellRule = { kind: 'braking', enter: 0.35, stay: 0.3, ...DRIVING };
const LAUNCH: SpellRule = { kind: 'acceleration', enter: 0.3, stay: 0.25, ...DRIVING };
const CORNER: SpellRule = { kind: 'cornering', enter: 0.4, stay: 0.35, ...DRIVING };

export const VehicleLoadsSchema = v.object({
  drive: v.optional(v.object({ ...GripSchema.entries, clipped: v.boolean() })),
  flight: v.optional(v.object({ min: v.number(), max: v.number(), clipped: v.boolean() })),
});

type VehicleLoads = v.InferOutput<typeof VehicleLoadsSchema>;

/** What a recording's mount adds to its analysis. */
export interface VehicleAnalyser {
  spells: Spells[];
  /** `axis` is the sample's largest. */
  add: (t: number, g: Vector, axis: number) => void;
  loads: (clipLevel: number) => VehicleLoads;
}

export function driveAnalyser({ forward, right, up }: RoadAxes, found: Found[]): VehicleAnalyser {
  const braking = new Spells(BRAKING, found);
  const launch = new Spells(LAUNCH, found);
  const corner = new Spells(CORNER, found);
  const filter = new SettledFilter(DRIVE_CORNER_HZ);
  const used = new GripTracker();
  let largestAxis = 0;
  return {
    spells: [braking, launch, corner],
    add(t, raw, axis) {
      const g = filter.next(t, raw);
      if (!g) return;
      let ahead = dot(g, forward);
      let aside = dot(g, right);
      if (!isDriving(dot(g, up), ahead * ahead + aside * aside)) ahead = aside = 0;
      else if (axis > largestAxis) largestAxis = axis;
      used.add(ahead, aside);
      braking.add(t, -ahead, axis);
      launch.add(t, ahead, axis);
      corner.add(t, Math.abs(aside), axis);
    },
    loads: (clipLevel) => ({ drive: { ...used.grip, clipped: largestAxis >= clipLevel } }),
  };
}

export function flightAnalyser(up: Vector): VehicleAnalyser {
  const filter = new SettledFilter(FLIGHT_CORNER_HZ);
  let [min, max] = [Infinity, -Infinity];
  return {
    spells: [],
    add(t, raw) {
      const g = filter.next(t, raw);
      const load = g ? dot(g, up) : NaN;
      if (load < min) min = load;
      if (load > max) max = load;
    },
    loads: (clipLevel) =>
      min <= max ? { flight: { min, max, clipped: clipLevel < Infinity } } : {},
  };
}
