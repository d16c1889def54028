import * as v from 'valibot';
import { LowPass } from '@/core/signal/lowPass';
import { clipLevel } from './clipping';
import { isUpright, roadAxesOf, type Mount, type RoadAxes } from './mount';

const EventSchema = v.object({
  kind: v.picklist(['free-fall', 'impact', 'high-g', 'braking', 'acceleration', 'cornering']),
  atS: v.number(),
  durationS: v.number(),
  /** The largest magnitude; for driving, along that direction; for free fall, 0. */
  peakG: v.number(),
  clipped: v.boolean(),
});

export const AnalysisSchema = v.object({
  samples: v.number(),
  durationS: v.number(),
  rateHz: v.number(),
  /** Unfiltered, with gravity. */
  peakG: v.number(),
  rmsG: v.number(),
  clipped: v.boolean(),
  events: v.array(EventSchema),
});

export type GEvent = v.InferOutput<typeof EventSchema>;
export type Analysis = v.InferOutput<typeof AnalysisSchema>;

interface SpellRule {
  kind: GEvent['kind'];
  /** A spell begins above `enter`, and lasts while above `stay`. */
  enter: number;
  stay: number;
  leastS: number;
  /** Spells closer together than this are one. */
  joinS: number;
}

const DRIVING = { leastS: 0.3, joinS: 0.3 };
const DRIVING_CORNER_HZ = 2;
/** Free fall is fed minus the magnitude, so that it too is "above a level". */
const FALL: SpellRule = { kind: 'free-fall', enter: -0.3, stay: -0.3, leastS: 0.1, joinS: 0 };
const IMPACT: SpellRule = { kind: 'impact', enter: 3, stay: 2.5, leastS: 0, joinS: 0.05 };
const BRAKING: SpellRule = { kind: 'braking', enter: 0.35, stay: 0.3, ...DRIVING };
const LAUNCH: SpellRule = { kind: 'acceleration', enter: 0.3, stay: 0.25, ...DRIVING };
const CORNER: SpellRule = { kind: 'cornering', enter: 0.4, stay: 0.35, ...DRIVING };
/** A longer one is a sustained load, as in a loop. */
const LONGEST_IMPACT_S = 0.5;
/** A silence is a gap when it is this long, and ten times the step before it. */
const GAP_S = 0.5;

type Found = Omit<GEvent, 'clipped'> & { axis: number };

/** Finds the spells in which one signal is above a level. */
class Spells {
  private start = NaN;
  /** NaN while the signal is still above the level. */
  private end = NaN;
  private peak = 0;
  private axis = 0;

  constructor(
    private readonly rule: SpellRule,
    private readonly found: Found[],
  ) {}

  add(t: number, value: number, axis: number): void {
    const { enter, stay, joinS } = this.rule;
    const open = this.start === this.start;
    if (value > (open ? stay : enter)) {
      if (!open) this.start = t;
      this.end = NaN;
      this.peak = Math.max(this.peak, value);
      this.axis = Math.max(this.axis, axis);
    } else if (open) {
      if (this.end !== this.end) this.end = t;
      if (t - this.end >= joinS) this.close(t);
    }
  }

  close(t: number): void {
    const durationS = (Number.isNaN(this.end) ? t : this.end) - this.start;
    const { kind, leastS } = this.rule;
    if (durationS >= leastS) {
      this.found.push({
        kind: kind === 'impact' && durationS > LONGEST_IMPACT_S ? 'high-g' : kind,
        atS: this.start,
        durationS,
        peakG: this.peak,
        axis: this.axis,
      });
    }
    this.start = this.end = NaN;
    this.peak = this.axis = 0;
  }
}

export interface Circumstances {
  /** Without one, no driving events are found. */
  mount?: Mount | null;
  /** The sensor's range in g, where it is known. */
  range?: number | null;
}

/** Reads a recording once, in flat memory, and makes no object for a sample. */
export class Analyser {
  private readonly found: Found[] = [];
  private readonly fall = new Spells(FALL, this.found);
  private readonly impact = new Spells(IMPACT, this.found);
  private readonly braking = new Spells(BRAKING, this.found);
  private readonly launch = new Spells(LAUNCH, this.found);
  private readonly corner = new Spells(CORNER, this.found);
  private readonly ahead = new LowPass(DRIVING_CORNER_HZ);
  private readonly aside = new LowPass(DRIVING_CORNER_HZ);
  private readonly vertical = new LowPass(DRIVING_CORNER_HZ);
  private readonly road: RoadAxes | null;
  private readonly range: number | null;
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

  constructor({ mount, range }: Circumstances = {}) {
    this.road = roadAxesOf(mount);
    this.range = range ?? null;
  }

  /** Rows of seconds, x, y and z in g. NaN values mark a gap. */
  add(rows: ArrayLike<number>): void {
    for (let at = 0; at < rows.length; at += 4) {
      this.addSample(
        rows[at] as number,
        rows[at + 1] as number,
        rows[at + 2] as number,
        rows[at + 3] as number,
      );
    }
  }

  result(): Analysis {
    this.breakOff();
    const level = clipLevel(this.largestAxis, this.range);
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
    };
  }

  private addSample(t: number, x: number, y: number, z: number): void {
    const square = x * x + y * y + z * z;
    if (square !== square) return this.breakOff();
    const step = t - this.last;
    if (step > GAP_S && step > 10 * this.step) this.breakOff();
    if (!this.inGap) {
      this.steps++;
      this.coveredS += step;
      this.step = step;
    }
    if (this.samples++ === 0) this.first = t;
    this.inGap = false;
    this.last = t;

    const size = Math.sqrt(square);
    const axis = Math.max(Math.abs(x), Math.abs(y), Math.abs(z));
    this.squares += square;
    if (size > this.peakG) this.peakG = size;
    if (axis > this.largestAxis) this.largestAxis = axis;
    this.fall.add(t, -size, axis);
    this.impact.add(t, size, axis);
    if (!this.road) return;

    const { forward, right, up } = this.road;
    const ahead = this.ahead.next(t, x * forward.x + y * forward.y + z * forward.z);
    const aside = this.aside.next(t, x * right.x + y * right.y + z * right.z);
    const driving = isUpright(this.vertical.next(t, x * up.x + y * up.y + z * up.z));
    this.braking.add(t, driving ? -ahead : 0, axis);
    this.launch.add(t, driving ? ahead : 0, axis);
    this.corner.add(t, driving ? Math.abs(aside) : 0, axis);
  }

  private breakOff(): void {
    this.inGap = true;
    for (const spells of [this.fall, this.impact, this.braking, this.launch, this.corner]) {
      spells.close(this.last);
    }
  }
}
