import { dot } from '@/core/signal/vector';
import { Channel, type ChannelSetup, type ChannelView, type Felt } from './channel';
import { hasLeftMount, roadAxesOf, type Mount, type RoadAxes } from './mount';
import { IN_A_VEHICLE, Steadiness } from './steadiness';

/** In g: ahead is positive when speeding up, and right in a right turn. */
export interface RoadPoint {
  ahead: number;
  right: number;
}

export interface DrivePeaks {
  braking: number;
  accelerating: number;
  left: number;
  right: number;
}

export interface DriveView extends ChannelView {
  /** Oldest first, ending with the present. */
  trail: readonly RoadPoint[];
  /** The furthest point reached in each direction, in order around the circle. */
  envelope: readonly RoadPoint[];
  peaks: DrivePeaks;
  /** The phone rests at another angle than it was levelled at. */
  moved: boolean;
}

const SECTORS = 24;
const TRAIL = { stepS: 0.05, points: 40 };
const CENTRE: RoadPoint = { ahead: 0, right: 0 };

/** The horizontal load in a frame that is fixed, so that a long corner never becomes "level". */
export class DriveGauge {
  readonly channel: Channel;
  private readonly road: RoadAxes | null;
  private readonly steadiness = new Steadiness(IN_A_VEHICLE);
  private point = CENTRE;
  private trail: RoadPoint[] = [];
  private trailAt = -Infinity;
  private envelope = Array<RoadPoint>(SECTORS).fill(CENTRE);
  private peaks: DrivePeaks = { braking: 0, accelerating: 0, left: 0, right: 0 };
  private moved = false;

  constructor(setup: ChannelSetup, mount: Mount | null) {
    this.channel = new Channel(setup);
    this.road = roadAxesOf(mount);
  }

  add(felt: Felt): number {
    const { road, peaks } = this;
    if (!road) return NaN;
    const g = this.channel.filter(felt);
    const [ahead, right] = [dot(g, road.forward), dot(g, road.right)];
    const size = Math.sqrt(ahead * ahead + right * right);
    this.point = { ahead, right };

    peaks.braking = Math.max(peaks.braking, -ahead);
    peaks.accelerating = Math.max(peaks.accelerating, ahead);
    peaks.left = Math.max(peaks.left, -right);
    peaks.right = Math.max(peaks.right, right);
    const sector = Math.round((Math.atan2(right, ahead) / (2 * Math.PI) + 1) * SECTORS) % SECTORS;
    const furthest = this.envelope[sector] ?? CENTRE;
    if (size * size > furthest.ahead ** 2 + furthest.right ** 2) this.envelope[sector] = this.point;
    if (felt.t - this.trailAt >= TRAIL.stepS) {
      const kept = felt.t - this.trailAt < 1 ? this.trail.slice(1 - TRAIL.points) : [];
      this.trail = [...kept, this.point];
      this.trailAt = felt.t;
    }

    const steady = this.steadiness.add({ t: felt.t, ...felt.g });
    if (steady) this.moved = hasLeftMount(steady, road.up);
    return this.channel.measure(felt, size);
  }

  reset(now: number): void {
    this.channel.reset(now);
    this.envelope.fill(CENTRE);
    this.peaks = { braking: 0, accelerating: 0, left: 0, right: 0 };
  }

  view(now: number): DriveView {
    return {
      ...this.channel.view(now),
      trail: [...this.trail, this.point],
      envelope: [...this.envelope],
      peaks: { ...this.peaks },
      moved: this.moved,
    };
  }
}
