import type { Vector } from '@/core/signal/vector';
import { Meter, type MeterView } from '../../kit/meter';
import { clipLevel } from '../events/clipping';
import { SettledFilter } from './settledFilter';

/** One calibrated sample, as every gauge takes it. */
export interface CalibratedSample {
  t: number;
  /** When it arrived, on the screen's clock. */
  now: number;
  g: Vector;
  /** The largest axis before calibration, which is what the sensor's limit applies to. */
  rawAxis: number;
}

export interface ChannelSetup {
  /** Infinity for no filter. */
  cornerHz: number;
  /** The sensor's range in g, where the platform states it. */
  range: number | null;
}

export interface ChannelView extends MeterView {
  /** An axis is at the sensor's limit, so the reading is a lower bound. */
  clipping: boolean;
  /** One has been since the last reset, so the peaks are lower bounds. */
  clipped: boolean;
  /** The phone rests at another angle than it was levelled at. */
  moved?: boolean;
  /** The mean, while the phone is still. */
  steady?: number;
}

/** What each gauge has: a filter, a meter for its main reading, and a watch for clipping. */
export class Channel {
  readonly meter = new Meter();
  private readonly lowPass: SettledFilter;
  /** The largest ever, which gives away the range, and the largest since the last reset. */
  private largest = 0;
  private largestLately = 0;
  private level = Infinity;
  private clippedAt = -Infinity;
  private t = 0;

  constructor(private readonly setup: ChannelSetup) {
    this.lowPass = new SettledFilter(setup.cornerHz);
  }

  /** Null while the filter settles. */
  filter({ t, g, rawAxis }: CalibratedSample): Vector | null {
    if (rawAxis > this.largest) {
      this.largest = rawAxis;
      this.level = clipLevel(rawAxis, this.setup.range);
    }
    this.largestLately = Math.max(this.largestLately, rawAxis);
    if (rawAxis >= this.level) this.clippedAt = t;
    this.t = t;
    return this.lowPass.next(t, g);
  }

  /** Returns the value, for the alarm. */
  measure({ t, now }: CalibratedSample, value: number): number {
    this.meter.add({ t, value }, now);
    return value;
  }

  reset(now: number): void {
    this.meter.resetStats(now);
    this.largestLately = 0;
  }

  view(now: number): ChannelView {
    // A filter remembers a clipped sample for about one period.
    const clipping = this.t - this.clippedAt <= 1 / this.setup.cornerHz;
    return {
      ...this.meter.view(now),
      clipping,
      clipped: clipping || this.largestLately >= this.level,
    };
  }
}
