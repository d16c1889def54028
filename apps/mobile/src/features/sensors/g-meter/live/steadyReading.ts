import { magnitude, subtract, type Vector } from '@/core/signal/vector';
import { VectorStats } from '@/core/signal/stats';
import { POSE, Steadiness } from '../calibration/steadiness';

const FEWEST_INTERVALS = 3;
/** A still interval further than this from those before it, in g, is another pose. */
const SAME_POSE = 0.005;

/** Averages for as long as the phone is still, which gives one more decimal than a sample has. */
export class SteadyReading {
  private readonly steadiness = new Steadiness(POSE);
  private means = new VectorStats();

  /** Undefined while the phone moves. */
  get value(): number | undefined {
    return this.means.count >= FEWEST_INTERVALS ? magnitude(this.means.mean) : undefined;
  }

  add(t: number, { x, y, z }: Vector): void {
    const mean = this.steadiness.add({ t, x, y, z });
    const hasMoved = mean
      ? magnitude(subtract(mean, this.means.mean)) > SAME_POSE
      : this.steadiness.progress === 0;
    if (hasMoved && this.means.count > 0) this.means = new VectorStats();
    if (mean) this.means.add(mean);
  }
}
