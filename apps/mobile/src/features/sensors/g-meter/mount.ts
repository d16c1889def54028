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
import { LARGEST_ERROR } from './correction';
import { IN_A_VEHICLE, Steadiness } from './steadiness';

/** The vehicle's directions as unit vectors on the phone's axes. */
export interface Mount {
  up: Vector;
  forward: Vector;
}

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

/** Finds "up" from the first steady spell. */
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
export const isUpright = (verticalG: number): boolean => Math.abs(verticalG - 1) < 0.25;

/** Forward is positive when speeding up, and right in a right turn. */
export interface RoadAxes extends Mount {
  right: Vector;
}

export function roadAxesOf(mount: Mount | null | undefined): RoadAxes | null {
  return mount ? { ...mount, right: cross(mount.forward, mount.up) } : null;
}

/** A steady 1 g from another direction is a tilt: a corner that far off "up" would weigh more. */
export function hasLeftMount(steadyMean: Vector, up: Vector): boolean {
  return degreesBetween(steadyMean, up) > 20 && Math.abs(magnitude(steadyMean) - 1) < 0.04;
}
