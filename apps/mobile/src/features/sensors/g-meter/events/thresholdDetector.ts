import * as v from 'valibot';

export const EventSchema = v.object({
  kind: v.picklist(['free-fall', 'impact', 'high-g', 'braking', 'acceleration', 'cornering']),
  atS: v.number(),
  durationS: v.number(),
  /** The largest magnitude; for driving, along that direction; for free fall, 0. */
  peakG: v.number(),
  /** The load summed over the interval, in g·s. Along the road, that is the change of speed. */
  impulse: v.number(),
  clipped: v.boolean(),
});

export type GEvent = v.InferOutput<typeof EventSchema>;
/** With its largest axis, which the end of the recording may show to have been clipped. */
export type Found = Omit<GEvent, 'clipped'> & { axis: number };

export interface ThresholdRule {
  kind: GEvent['kind'];
  /** An interval begins above `enter`, and lasts while above `stay`. */
  enter: number;
  stay: number;
  leastS: number;
  /** Intervals closer together than this are one. */
  joinS: number;
}

/** A longer one is a sustained load, as in a loop. */
const LONGEST_IMPACT_S = 0.5;
/** An interval's last sample stands until the next, but no longer than this, so one sample is no fall. */
const LONGEST_SAMPLE_S = 0.01;

/** Finds the intervals in which one signal is above a level. */
export class ThresholdDetector {
  isOpen = false;
  /** When the last interval that counted ended. */
  endedAt = -Infinity;
  private start = NaN;
  /** The last sample above the level, and the first after it. */
  private lastAbove = NaN;
  private end = NaN;
  private peak = 0;
  private impulse = 0;
  private axis = 0;

  constructor(
    private readonly rule: ThresholdRule,
    private readonly found: Found[],
  ) {}

  add(t: number, value: number, axis: number, enter = this.rule.enter): void {
    if (value > enter || (this.isOpen && value > this.rule.stay)) {
      if (this.isOpen) this.impulse += value * (t - this.lastAbove);
      else this.start = t;
      this.isOpen = true;
      this.lastAbove = this.end = t;
      this.peak = Math.max(this.peak, value);
      this.axis = Math.max(this.axis, axis);
    } else if (this.isOpen) {
      if (this.end === this.lastAbove) this.end = t;
      if (t - this.end >= this.rule.joinS) this.close();
    }
  }

  close(): void {
    const { kind, leastS } = this.rule;
    const seenS = this.lastAbove - this.start;
    const durationS = seenS + Math.min(this.end - this.lastAbove, LONGEST_SAMPLE_S);
    if (this.isOpen && durationS >= leastS) {
      this.endedAt = this.lastAbove;
      this.found.push({
        kind: kind === 'impact' && durationS > LONGEST_IMPACT_S ? 'high-g' : kind,
        atS: this.start,
        durationS,
        peakG: this.peak,
        impulse: this.impulse,
        axis: this.axis,
      });
    }
    this.isOpen = false;
    this.peak = this.impulse = this.axis = 0;
  }
}
