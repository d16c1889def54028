import { VectorLowPass } from '@/core/signal/lowPass';
import type { Vector } from '@/core/signal/vector';

/** After this many periods of its corner, under 5% of the filter's first sample is left. */
const SETTLING_PERIODS = 0.7;
const PAUSE_S = 0.5;

/** A low-pass starts on one raw sample, which an engine's shaking would turn into a false peak. */
export class SettledFilter {
  private readonly lowPass: VectorLowPass;
  private last = NaN;
  private step = NaN;
  private settledAt = NaN;

  constructor(cornerHz: number) {
    this.lowPass = new VectorLowPass(cornerHz);
  }

  /** Null until it has settled, at the start and after a pause. */
  next(t: number, g: Vector): Vector | null {
    const step = t - this.last;
    const runsOn = step < PAUSE_S || step < 2 * this.step;
    if (!runsOn) this.settledAt = t + SETTLING_PERIODS / this.lowPass.cornerHz;
    this.step = step;
    this.last = t;
    const filtered = this.lowPass.next(t, g);
    return t >= this.settledAt ? filtered : null;
  }
}
