import {
  Channel,
  type ChannelSetup,
  type ChannelView,
  type CalibratedSample,
} from '../live/channel';
import { CENTRE, GripTracker, RoadFrame, type Grip, type RoadPoint } from './grip';
import type { Mount } from '../mount/mount';

export interface DriveView extends ChannelView, Grip {
  /** Oldest first, ending with the present. */
  trail: readonly RoadPoint[];
}

const TRAIL = { stepS: 0.05, points: 40 };

/** The horizontal load in a frame that is fixed, so that a long corner never becomes "level". */
export class DriveGauge {
  readonly channel: Channel;
  private readonly road: RoadFrame | null;
  private readonly used = new GripTracker();
  private trail: RoadPoint[] = [];
  private trailAt = -Infinity;

  constructor(setup: ChannelSetup, mount: Mount | null) {
    this.channel = new Channel(setup);
    this.road = mount && new RoadFrame(mount, this.used);
  }

  /** Gives the load for the alarm, or NaN if it does not count. */
  add(felt: CalibratedSample): number {
    const { road } = this;
    const g = road && this.channel.filter(felt);
    if (!g) return NaN;
    const counts = road.add(felt.t, g);
    const { ahead, right } = road.point;
    if (felt.t - this.trailAt >= TRAIL.stepS) {
      const kept = felt.t - this.trailAt < 1 ? this.trail.slice(1 - TRAIL.points) : [];
      this.trail = [...kept, road.point];
      this.trailAt = felt.t;
    }
    const load = this.channel.measure(felt, Math.sqrt(ahead * ahead + right * right));
    return counts ? load : NaN;
  }

  reset(now: number): void {
    this.channel.reset(now);
    this.used.undo(-Infinity);
  }

  view(now: number): DriveView {
    return {
      ...this.channel.view(now),
      ...this.used.grip,
      trail: [...this.trail, this.road?.point ?? CENTRE],
      moved: this.road?.handling.moved,
    };
  }
}
