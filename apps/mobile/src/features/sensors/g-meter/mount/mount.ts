import { VectorLowPass } from '@/core/signal/lowPass';
import type { VectorSample } from '@/core/signal/source';
import {
  across,
  add,
  direction,
  dot,
  magnitude,
  scale,
  ZERO,
  type Vector,
} from '@/core/signal/vector';
import { STANDARD_GRAVITY } from '@/core/units';
import { IN_A_VEHICLE, Steadiness } from '../calibration/steadiness';

/** The vehicle's directions as unit vectors on the phone's axes. */
export interface Mount {
  up: Vector;
  forward: Vector;
  /** What the phone read at rest. */
  restG?: number;
  /** Forward came from one push, which may have been a brake. */
  guessed?: boolean;
}

/** A flight or a ride needs no forward. */
export type Levelled = Pick<Mount, 'up'> & Partial<Mount>;

export interface Edge {
  label: string;
  points: Vector;
}

export const EDGES: readonly Edge[] = [
  { label: 'Back of the phone', points: { x: 0, y: 0, z: -1 } },
  { label: 'Top edge', points: { x: 0, y: 1, z: 0 } },
  { label: 'Bottom edge', points: { x: 0, y: -1, z: 0 } },
  { label: 'Left edge', points: { x: -1, y: 0, z: 0 } },
  { label: 'Right edge', points: { x: 1, y: 0, z: 0 } },
  { label: 'Screen', points: { x: 0, y: 0, z: 1 } },
];

/** An edge within 30° of the vertical says too little about forward. */
const LEAST_LEVEL_SHARE = 0.5;

/** Null for an edge that points up or down. */
export function forwardFromEdge(edge: Edge, up: Vector): Vector | null {
  const level = across(edge.points, up);
  return magnitude(level) >= LEAST_LEVEL_SHARE ? direction(level) : null;
}

export function edgeFacing(forward: Vector): Edge {
  return EDGES.reduce((best, edge) =>
    dot(edge.points, forward) > dot(best.points, forward) ? edge : best,
  );
}

/** Ends the doubt about a guessed forward. */
export function settled({ up, restG, forward }: Mount, wasRight: boolean): Mount {
  return { up, restG, forward: wasRight ? forward : scale(forward, -1) };
}

/** Phones read up to 5% off at rest. A steady bend of 0.36 g weighs more than that. */
const REST_TOLERANCE = 0.062;

export const couldBeRest = (mean: Vector): boolean =>
  Math.abs(magnitude(mean) - 1) < REST_TOLERANCE;

export const levelledBy = (rest: Vector): Levelled => ({
  up: scale(rest, 1 / magnitude(rest)),
  restG: magnitude(rest),
});

/** A tilt keeps the weight that rest had, whereas a level load adds to it. */
export function isTiltOf({ up, restG = 1 }: Levelled, mean: Vector): boolean {
  return magnitude(mean) ** 2 - restG ** 2 < magnitude(across(mean, up)) ** 2 / 2;
}

/** Gives the mean of each steady interval that could be rest. */
export class Leveller {
  /** What the last steady interval read, if that was no rest. */
  refusedG: number | undefined;
  private readonly steadiness = new Steadiness(IN_A_VEHICLE);

  get progress(): number {
    return this.steadiness.progress;
  }

  add(sample: VectorSample): Vector | null {
    const mean = this.steadiness.add(sample);
    if (mean) this.refusedG = couldBeRest(mean) ? undefined : magnitude(mean);
    return this.refusedG === undefined ? mean : null;
  }
}

const LAUNCH = { cornerHz: 1, leastG: 0.05, speedGain: 5, leastStraightness: 0.97 };
/** A change of gear is shorter than this. */
const LONGEST_LULL_S = 1.5;

/** Finds "forward" from the first straight push that gains about 18 km/h. */
export class LaunchFinder {
  private readonly filter = new VectorLowPass(LAUNCH.cornerHz);
  private velocity = ZERO;
  private effort = 0;
  private last = NaN;
  private pushedAt = NaN;

  constructor(readonly level: Levelled) {}

  get progress(): number {
    return this.effort / LAUNCH.speedGain;
  }

  add(sample: VectorSample): Vector | null {
    const felt = this.filter.next(sample.t, sample);
    const push = across(felt, this.level.up);
    const gain = (sample.t - this.last) * STANDARD_GRAVITY;
    this.last = sample.t;
    const unbroken =
      sample.t - this.pushedAt < LONGEST_LULL_S && isUpright(dot(felt, this.level.up));
    if (magnitude(push) >= LAUNCH.leastG) {
      this.pushedAt = sample.t;
      this.velocity = add(this.velocity, scale(push, gain));
      this.effort += magnitude(push) * gain;
    }
    if (unbroken && this.effort < LAUNCH.speedGain) return null;
    const straight = unbroken && magnitude(this.velocity) >= LAUNCH.leastStraightness * this.effort;
    const forward = straight ? direction(this.velocity) : null;
    this.velocity = ZERO;
    this.effort = 0;
    return forward;
  }
}

/** A vertical load far from 1 g means that the phone was picked up, or the wheels left the road. */
export const isUpright = (verticalG: number): boolean => Math.abs(verticalG - 1) < 0.25;
