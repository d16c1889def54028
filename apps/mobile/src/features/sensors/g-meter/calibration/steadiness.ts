import { VectorLowPass } from '@/core/signal/lowPass';
import type { VectorSample } from '@/core/signal/source';
import { VectorStats } from '@/core/signal/stats';
import type { Vector } from '@/core/signal/vector';

export interface SteadyRule {
  seconds: number;
  /** The largest standard deviation on any axis, in g. */
  tolerance: number;
  /** Shaking above this corner is ignored. */
  cornerHz: number;
}

/** Still enough for a hand-held pose. */
export const POSE: SteadyRule = { seconds: 0.5, tolerance: 0.015, cornerHz: Infinity };
export const ON_A_TABLE: SteadyRule = { seconds: 2, tolerance: 0.015, cornerHz: Infinity };
/** A running engine shakes a mount without tilting it. */
export const IN_A_VEHICLE: SteadyRule = { seconds: 2, tolerance: 0.04, cornerHz: 2 };

const FEWEST_SAMPLES = 3;

/** Finds the intervals in which the phone is still. */
export class Steadiness {
  private readonly filter: VectorLowPass;
  private stats = new VectorStats();
  private since = NaN;
  private last = NaN;

  constructor(private readonly rule: SteadyRule) {
    this.filter = new VectorLowPass(rule.cornerHz);
  }

  /** How much of an interval has passed, from 0 to 1. */
  get progress(): number {
    return (this.last - this.since) / this.rule.seconds || 0;
  }

  /** The mean of the interval that this sample completes, if it does. */
  add(sample: VectorSample): Vector | null {
    const { seconds, tolerance } = this.rule;
    const value = this.filter.next(sample.t, sample);
    const step = sample.t - this.last;
    this.last = sample.t;
    this.stats.add(value);
    const { x, y, z, count } = this.stats;
    const steady =
      step >= 0 && step < POSE.seconds && Math.max(x.spread, y.spread, z.spread) <= tolerance;
    if (steady && (sample.t - this.since < seconds || count < FEWEST_SAMPLES)) return null;
    const mean = steady ? this.stats.mean : null;
    this.stats = new VectorStats();
    this.stats.add(value);
    this.since = sample.t;
    return mean;
  }
}
