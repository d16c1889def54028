import { VectorStats } from '@/core/signal/stats';
import { magnitude, subtract, ZERO, type Vector } from '@/core/signal/vector';
import { Channel, type ChannelSetup, type ChannelView, type CalibratedSample } from './channel';
import { GravityTracker } from './gravity';
import { SteadyReading } from './steadyReading';

export interface TotalView extends ChannelView {
  axes: Vector;
  /** Each axis's extremes since the last reset. */
  lowest: Vector;
  highest: Vector;
}

/** The magnitude and the three axes. */
export class TotalGauge {
  readonly channel: Channel;
  /** Null while gravity is included. */
  readonly gravity: GravityTracker | null;
  private readonly steady = new SteadyReading();
  private axes = ZERO;
  private extremes = new VectorStats();

  constructor(setup: ChannelSetup, withGravity: boolean) {
    this.channel = new Channel(setup);
    this.gravity = withGravity ? null : new GravityTracker();
  }

  add(felt: CalibratedSample): number {
    const up = this.gravity?.next(felt.t, felt.g);
    const axes = this.channel.filter(up ? { ...felt, g: subtract(felt.g, up) } : felt);
    if (!axes) return NaN;
    this.axes = axes;
    this.extremes.add(axes);
    this.steady.add(felt.t, axes);
    return this.channel.measure(felt, magnitude(axes));
  }

  reset(now: number): void {
    this.channel.reset(now);
    this.extremes = new VectorStats();
  }

  view(now: number): TotalView {
    const { x, y, z } = this.extremes;
    return {
      ...this.channel.view(now),
      steady: this.steady.value,
      axes: this.axes,
      lowest: { x: x.min, y: y.min, z: z.min },
      highest: { x: x.max, y: y.max, z: z.max },
    };
  }
}
