import { dot, type Vector } from '@/core/signal/vector';
import { Channel, type ChannelSetup, type ChannelView, type CalibratedSample } from './channel';
import { MountWatch } from '../mount/handling';

export interface LoadLimits {
  positive: number;
  negative: number;
}

export const CATEGORIES = [
  { name: 'Normal', positive: 3.8, negative: -1.52 },
  { name: 'Utility', positive: 4.4, negative: -1.76 },
  { name: 'Aerobatic', positive: 6, negative: -3 },
] as const;

export const limitsText = ({ positive, negative }: LoadLimits): string =>
  `+${positive}/−${Math.abs(negative)}`;

export const isBeyond = (load: number, { positive, negative }: LoadLimits): boolean =>
  load >= positive || load <= negative;

/** A steady climb reads as a tilt, and is seldom steeper than this. */
const STEEPEST_DEGREES = 20;

/** The signed load along "up". Its minimum and maximum are the tell-tales. */
export class FlightGauge {
  readonly channel: Channel;
  private readonly watch: MountWatch | null;

  constructor(
    setup: ChannelSetup,
    private readonly up: Vector | null,
  ) {
    this.channel = new Channel(setup);
    this.watch = up && new MountWatch({ up }, STEEPEST_DEGREES);
  }

  add(felt: CalibratedSample): number {
    const { up } = this;
    const g = up && this.channel.filter(felt);
    if (!g) return NaN;
    this.watch?.add(felt.t, felt.g);
    return this.channel.measure(felt, dot(g, up));
  }

  reset(now: number): void {
    this.channel.reset(now);
  }

  view(now: number): ChannelView {
    const view = this.channel.view(now);
    // Steady inverted flight is the one other way to rest at 1 g.
    return { ...view, moved: this.watch?.moved && (view.sample?.value ?? 0) > -0.9 };
  }
}
