import { magnitude, subtract, type Vector } from '@/core/signal/vector';
import { fitSphere } from './sphereFit';

/** The Earth's field is within these everywhere, with a margin for the sensor's gain. */
export const EARTH_FIELD = { least: 20, most: 70 };

const APART = 2;
const FEWEST_POINTS = 400;
const MOST_POINTS = 1000;
const ENOUGH_COVERAGE = 0.6;
const MOST_SCATTER = 0.08;

export interface SweepState {
  /** From 0 to 1. */
  progress: number;
  /** The points lie on no sphere of the Earth's strength: something magnetic is near. */
  disturbed: boolean;
  /** The phone's own field in µT, once it is known. */
  bias: Vector | null;
}

/** Finds the phone's own field, from raw readings taken while it is turned every way. */
export class HardIronSweep {
  private readonly points: Vector[] = [];

  add(reading: Vector): void {
    const last = this.points.at(-1);
    if (last && magnitude(subtract(reading, last)) < APART) return;
    // The oldest go, so that a disturbance is forgotten after the user has moved away from it.
    if (this.points.push(reading) > MOST_POINTS) this.points.shift();
  }

  state(): SweepState {
    const sphere = fitSphere(this.points);
    const gathered = this.points.length / FEWEST_POINTS;
    if (!sphere) return { progress: 0, disturbed: false, bias: null };
    const { centre, radius, scatter, coverage } = sphere;
    const earthly = radius >= EARTH_FIELD.least && radius <= EARTH_FIELD.most;
    if (!earthly || scatter > radius * MOST_SCATTER) {
      return { progress: 0, disturbed: gathered >= 0.5 && radius > 4 * APART, bias: null };
    }
    const progress = Math.min(1, gathered, coverage / ENOUGH_COVERAGE);
    return { progress, disturbed: false, bias: progress === 1 ? centre : null };
  }
}
