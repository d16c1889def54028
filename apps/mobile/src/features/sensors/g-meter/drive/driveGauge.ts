import { dot } from '@/core/signal/vector';
import {
  Channel,
  type ChannelSetup,
  type ChannelView,
  type CalibratedSample,
} from '../live/channel';
import { CENTRE, GripTracker, type Grip, type RoadPoint } from './grip';
import { MountWatch, roadAxesOf, type Mount, type RoadAxes } from '../mount/mount';

export interface DriveView extends ChannelView, Grip {
  /** Oldest first, ending with the present. */
  trail: readonly RoadPoint[];
}

const TRAIL = { stepS: 0.05, points: 40 };

/** The horizontal load in a frame that is fixed, so that a long corner never becomes "level". */
export class DriveGauge {
  readonly channel: Channel;
  private readonly road: RoadAxes | null;
  private readonly watch = new MountWatch();
  private used = new GripTracker();
  private point = CENTRE;
  private trail: RoadPoint[] = [];
  private trailAt = -Infinity;

  constructor(setup: ChannelSetup, mount: Mount | null) {
    this.channel = new Channel(setup);
    this.road = roadAxesOf(mount);
  }

  add(felt: CalibratedSample): number {
    const { road } = this;
    const g = road && this.channel.filter(felt);
    if (!g) return NaN;
    const ahead = dot(g, road.forward);
    const right = dot(g, road.right);
    this.point = { ahead, right };
    this.used.add(ahead, right);
    if (felt.t - this.trailAt >= TRAIL.stepS) {
      const kept = felt.t - this.trailAt < 1 ? this.trail.slice(1 - TRAIL.points) : [];
      this.trail = [...kept, this.point];
      this.trailAt = felt.t;
    }
    this.watch.add(felt.t, felt.g, road.up);
    return this.channel.measure(felt, Math.sqrt(ahead * ahead + right * right));
  }

  reset(now: number): void {
    this.channel.reset(now);
    this.used = new GripTracker();
  }

  view(now: number): DriveView {
    return {
      ...this.channel.view(now),
      ...this.used.grip,
      trail: [...this.trail, this.point],
      moved: this.watch.moved,
    };
  }
}
