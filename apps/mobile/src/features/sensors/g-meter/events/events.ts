import * as v from 'valibot';
import type { TimeSpan } from '../../kit/recordings/store/rows';
import { clipLevel } from './clipping';
import { roadAxesOf, type Levelled } from '../mount/mount';
import {
  EventSchema,
  ThresholdDetector,
  type Found,
  type ThresholdRule,
} from './thresholdDetector';
import {
  driveAnalyser,
  flightAnalyser,
  VehicleLoadsSchema,
  type VehicleAnalyser,
} from '../drive/vehicleLoads';

export const AnalysisSchema = v.object({
  samples: v.number(),
  durationS: v.number(),
  rateHz: v.number(),
  /** Unfiltered, with gravity. */
  peakG: v.number(),
  rmsG: v.number(),
  clipped: v.boolean(),
  events: v.array(EventSchema),
  ...VehicleLoadsSchema.entries,
});

export type Analysis = v.InferOutput<typeof AnalysisSchema>;

/** Free fall is fed minus the magnitude, so that it too is "above a level". */
const FALL: ThresholdRule = { kind: 'free-fall', enter: -0.3, stay: -0.3, leastS: 0.1, joinS: 0 };
const IMPACT: ThresholdRule = { kind: 'impact', enter: 3, stay: 2.5, leastS: 0, joinS: 0.05 };
/** This soon after a fall, less counts as an impact: a catch, or a sensor that stops at 2 g. */
const LANDING = { withinS: 0.25, enter: 1.9 };
/** A silence is a gap when it is this long, and ten times the step before it. */
const GAP_S = 0.5;

/** Whether a value from within a span may have been cut off by the sensor's limit. */
export function isBound(g: number, { from, to }: TimeSpan, { events }: Analysis): boolean {
  return (
    Math.abs(g) > LANDING.enter &&
    events.some(({ clipped, atS, durationS }) => clipped && atS <= to && atS + durationS >= from)
  );
}

export interface Circumstances {
  /** With a forward it is a car's, and with only an up, an aircraft's or a ride's. */
  mount?: Levelled | null;
  /** The sensor's range in g, where it is known. */
  range?: number | null;
  /** False for an imported file that reads 0 at rest. */
  hasGravity?: boolean;
}

/** Reads a recording once, in flat memory. */
export class Analyser {
  private readonly found: Found[] = [];
  private readonly fall = new ThresholdDetector(FALL, this.found);
  private readonly impact = new ThresholdDetector(IMPACT, this.found);
  private readonly vehicle: VehicleAnalyser | undefined;
  private readonly range: number | null;
  private readonly lightest: number;
  private first = NaN;
  private last = NaN;
  private step = Infinity;
  private inGap = true;
  private samples = 0;
  private steps = 0;
  private coveredS = 0;
  private squares = 0;
  private peakG = 0;
  private largestAxis = 0;

  constructor({ mount, range, hasGravity = true }: Circumstances = {}) {
    const road = roadAxesOf(mount);
    if (mount) this.vehicle = road ? driveAnalyser(road, this.found) : flightAnalyser(mount.up);
    this.range = range ?? null;
    this.lightest = hasGravity ? -FALL.enter : 0;
  }

  /** Rows of seconds, x, y and z in g. NaN values mark a gap. */
  add(rows: ArrayLike<number>): void {
    this.vehicle?.add(rows);
    // Phones have no JIT, so an ordinary sample costs one call and touches few fields.
    const { fall, impact, lightest } = this;
    const heaviest = LANDING.enter;
    let { last, step, inGap, samples, steps, coveredS, squares, peakG, largestAxis } = this;
    for (let at = 0, end = rows.length; at < end; at += 4) {
      const t = rows[at] as number;
      const x = rows[at + 1] as number;
      const y = rows[at + 2] as number;
      const z = rows[at + 3] as number;
      const square = x * x + y * y + z * z;
      const silence = t - last;
      if (square !== square || (silence > GAP_S && silence > 10 * step)) {
        inGap = true;
        this.closeIntervals();
        if (square !== square) continue;
      }
      if (!inGap) {
        steps++;
        coveredS += step = silence;
      }
      if (samples++ === 0) this.first = t;
      inGap = false;
      last = t;

      const size = Math.sqrt(square);
      squares += square;
      if (size > peakG) peakG = size;
      // Only an axis of 2 g or more can be clipped.
      const axis = size > heaviest ? Math.max(Math.abs(x), Math.abs(y), Math.abs(z)) : 0;
      if (axis > largestAxis) largestAxis = axis;
      if (size < lightest || fall.isOpen) fall.add(t, -size, axis);
      if (size > heaviest || impact.isOpen) {
        impact.add(t, size, axis, t - fall.endedAt < LANDING.withinS ? heaviest : IMPACT.enter);
      }
    }
    Object.assign(this, {
      last,
      step,
      inGap,
      samples,
      steps,
      coveredS,
      squares,
      peakG,
      largestAxis,
    });
  }

  result(): Analysis {
    this.closeIntervals();
    const level = clipLevel(this.largestAxis, this.range);
    const loads = this.vehicle?.finish(level);
    return {
      samples: this.samples,
      durationS: this.last - this.first || 0,
      rateHz: this.coveredS > 0 ? this.steps / this.coveredS : 0,
      peakG: this.peakG,
      rmsG: Math.sqrt(this.squares / this.samples) || 0,
      clipped: level < Infinity,
      events: this.found
        .map(({ axis, ...event }) => ({ ...event, clipped: axis >= level }))
        .sort((a, b) => a.atS - b.atS),
      ...loads,
    };
  }

  private closeIntervals(): void {
    this.fall.close();
    this.impact.close();
  }
}
