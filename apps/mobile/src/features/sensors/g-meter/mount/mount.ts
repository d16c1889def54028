import { VectorLowPass } from '@/core/signal/lowPass';
import type { VectorSample } from '@/core/signal/source';
import {
  across,
  add,
  cross,
  degreesBetween,
  direction,
  dot,
  magnitude,
  scale,
  ZERO,
  type Vector,
} from '@/core/signal/vector';
import { STANDARD_GRAVITY } from '@/core/units';
import { LARGEST_ERROR } from '../calibration/correction';
import { IN_A_VEHICLE, Steadiness } from '../calibration/steadiness';

/** The vehicle's directions as unit vectors on the phone's axes. */
export interface Mount {
  up: Vector;
  forward: Vector;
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

/** Finds "up" from the first steady interval. */
export class Leveller {
  private readonly steadiness = new Steadiness(IN_A_VEHICLE);

  get progress(): number {
    return this.steadiness.progress;
  }

  add(sample: VectorSample): Vector | null {
    const mean = this.steadiness.add(sample);
    return mean && Math.abs(magnitude(mean) - 1) < LARGEST_ERROR ? direction(mean) : null;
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

  constructor(readonly up: Vector) {}

  get progress(): number {
    return this.effort / LAUNCH.speedGain;
  }

  add(sample: VectorSample): Vector | null {
    const felt = this.filter.next(sample.t, sample);
    const push = across(felt, this.up);
    const gain = (sample.t - this.last) * STANDARD_GRAVITY;
    this.last = sample.t;
    const unbroken = sample.t - this.pushedAt < LONGEST_LULL_S && isUpright(dot(felt, this.up));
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
const isUpright = (verticalG: number): boolean => Math.abs(verticalG - 1) < 0.25;

/** A phone tilted in the hand reads a level load too, but loses weight by it, as no car does. */
export function isDriving(verticalG: number, levelSquare: number): boolean {
  const isTilted = levelSquare > 0.1 && verticalG < Math.min(0.93, 1 - levelSquare / 3);
  return !isTilted && isUpright(verticalG);
}

/** Forward is positive when speeding up, and right in a right turn. */
export interface RoadAxes extends Mount {
  right: Vector;
}

export function roadAxesOf(mount: Levelled | null | undefined): RoadAxes | null {
  if (!mount?.forward) return null;
  const { up, forward } = mount;
  return { up, forward, right: cross(forward, up) };
}

/** Tells when the phone has come to rest at another angle than it was levelled at. */
export class MountWatch {
  moved = false;
  private readonly steadiness = new Steadiness(IN_A_VEHICLE);

  add(t: number, { x, y, z }: Vector, up: Vector): void {
    const mean = this.steadiness.add({ t, x, y, z });
    // A steady 1 g from another direction is a tilt: a corner that far off "up" would weigh more.
    if (mean) this.moved = degreesBetween(mean, up) > 20 && Math.abs(magnitude(mean) - 1) < 0.04;
  }
}
