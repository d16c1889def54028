import { magnitude, subtract, ZERO, type Vector } from '@/core/signal/vector';
import { Channel, type ChannelSetup, type ChannelView, type Felt } from './channel';
import { GravityTracker } from './gravity';

export interface TotalView extends ChannelView {
  axes: Vector;
}

/** The magnitude and the three axes. */
export class TotalGauge {
  readonly channel: Channel;
  /** Null while gravity is included. */
  readonly gravity: GravityTracker | null;
  private axes = ZERO;

  constructor(setup: ChannelSetup, withGravity: boolean) {
    this.channel = new Channel(setup);
    this.gravity = withGravity ? null : new GravityTracker();
  }

  add(felt: Felt): number {
    const up = this.gravity?.next(felt.t, felt.g);
    this.axes = this.channel.filter(up ? { ...felt, g: subtract(felt.g, up) } : felt);
    return this.channel.measure(felt, magnitude(this.axes));
  }

  reset(now: number): void {
    this.channel.reset(now);
  }

  view(now: number): TotalView {
    return { ...this.channel.view(now), axes: this.axes };
  }
}
