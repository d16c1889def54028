import * as v from 'valibot';
import { LowPass } from '@/core/signal/lowPass';
import type { VectorSample } from '@/core/signal/source';
import { dot } from '@/core/signal/vector';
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
/** This soon after a fall, less counts as an impact: a catch, or a sensor that stops at 2 g. */
const LANDING = { withinS: 0.25, enter: 1.9 };
/** A longer one is a sustained load, as in a loop. */
const LONGEST_IMPACT_S = 0.5;
/** A spell's last sample stands until the next, but no longer than this, so one sample is no fall. */
const LONGEST_SAMPLE_S = 0.01;
/** A silence is a gap when it is this long, and ten times the step before it. */
const GAP_S = 0.5;

type Found = Omit<GEvent, 'clipped'> & { axis: number };

/** Finds the spells in which one signal is above a level. */
class Spells {
  isOpen = false;
  /** When the last spell that counted ended. */
  endedAt = -Infinity;
  private start = NaN;
  /** The last sample above the level, and the first after it. */
  private lastAbove = NaN;
  private end = NaN;
  private peak = 0;
  private axis = 0;

  constructor(
    private readonly rule: SpellRule,
    private readonly found: Found[],
  ) {}

  add(t: number, value: number, axis: number, enter = this.rule.enter): void {
    if (value > enter || (this.isOpen && value > this.rule.stay)) {
      if (!this.isOpen) this.start = t;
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
        axis: this.axis,
      });
    }
    this.isOpen = false;
    this.peak = this.axis = 0;
  }
}

export interface Circumstances {
  /** Without one, no driving events are found. */
  mount?: Mount | null;
  /** The sensor's range in g, where it is known. */
  range?: number | null;
}

/** Reads a recording once, in flat memory. */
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
    // Phones have no JIT, so an ordinary sample costs one call and touches few fields.
    const { fall, impact, road } = this;
    const [lightest, heaviest] = [-FALL.enter, LANDING.enter];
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
        this.closeSpells();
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
      if (road) this.addDriving(road, { t, x, y, z }, axis);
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
    this.closeSpells();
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

  private addDriving({ forward, right, up }: RoadAxes, sample: VectorSample, axis: number): void {
    const { t } = sample;
    const ahead = this.ahead.next(t, dot(sample, forward));
    const aside = this.aside.next(t, dot(sample, right));
    const driving = isUpright(this.vertical.next(t, dot(sample, up)));
    this.braking.add(t, driving ? -ahead : 0, axis);
    this.launch.add(t, driving ? ahead : 0, axis);
    this.corner.add(t, driving ? Math.abs(aside) : 0, axis);
  }

  private closeSpells(): void {
    for (const spells of [this.fall, this.impact, this.braking, this.launch, this.corner]) {
      spells.close();
    }
  }
}
