import * as v from 'valibot';
import { ZERO, type Vector } from '@/core/signal/vector';
import type { TimeSpan } from '../../kit/recordings/store/rows';
import { clipLevel } from './clipping';
import { Leveller } from '../mount/mount';
import type { Circumstances } from '../recording/circumstances';
import { isDrive } from '../recording/traces';
import {
  EventSchema,
  ThresholdDetector,
  type Found,
  type ThresholdRule,
} from './thresholdDetector';
import {
  driveAnalyser,
  filtering,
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
  /** What the axes read at the first rest, if there is one. */
  rest: v.nullable(v.object({ x: v.number(), y: v.number(), z: v.number() })),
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
const REST = { cornerHz: 1, withinS: 120 };

/** Whether a value from within a span may have been cut off by the sensor's limit. */
export function isBound(g: number, { from, to }: TimeSpan, { events }: Analysis): boolean {
  return (
    Math.abs(g) > LANDING.enter &&
    events.some(({ clipped, atS, durationS }) => clipped && atS <= to && atS + durationS >= from)
  );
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
  private rest: Vector | null;
  private readonly leveller = new Leveller();
  private readonly seekRest = filtering(REST.cornerHz, (t, g) => {
    if (g) this.rest ??= this.leveller.add({ t, ...g });
  });

  constructor({ mounts = [], range, hasGravity = true }: Partial<Circumstances> = {}) {
    if (mounts.length > 0)
      this.vehicle = isDrive(mounts) ? driveAnalyser(mounts, this.found) : flightAnalyser(mounts);
    this.rest = hasGravity ? null : ZERO;
    this.range = range ?? null;
    this.lightest = hasGravity ? -FALL.enter : 0;
  }

  /** Rows of seconds, x, y and z in g. NaN values mark a gap. */
  add(rows: ArrayLike<number>): void {
    this.vehicle?.add(rows);
    if (!this.rest && (rows[0] ?? 0) < REST.withinS) this.seekRest(rows);
    this.measure(rows);
  }

  private measure(rows: ArrayLike<number>): void {
    // Phones have no JIT, so an ordinary sample costs one call and touches few fields.
    const { fall, impact, lightest } = this;
    const heaviest = LANDING.enter;
    let { last, step, inGap, samples, steps, coveredS, squares, peakG } = this;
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
      if (size < lightest || size > heaviest || fall.isOpen || impact.isOpen) {
        this.detect(t, size, Math.max(Math.abs(x), Math.abs(y), Math.abs(z)));
      }
    }
    Object.assign(this, { last, step, inGap, samples, steps, coveredS, squares, peakG });
  }

  private detect(t: number, size: number, axis: number): void {
    const { fall, impact } = this;
    this.largestAxis = Math.max(this.largestAxis, axis);
    if (size < this.lightest || fall.isOpen) fall.add(t, -size, axis);
    impact.add(t, size, axis, t - fall.endedAt < LANDING.withinS ? LANDING.enter : IMPACT.enter);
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
      rest: this.rest,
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
