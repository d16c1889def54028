import { UserError } from '@/core/errors';
import { leastSquares } from '@/core/signal/leastSquares';
import type { VectorSample } from '@/core/signal/source';
import { statsOf } from '@/core/signal/stats';
import { degreesBetween, dot, magnitude, type Vector } from '@/core/signal/vector';
import { corrected, LARGEST_ERROR, type AxisCorrection } from './correction';
import { POSE, Steadiness } from './steadiness';

export interface Face {
  name: string;
  /** What the sensor reads with this face up. */
  up: Vector;
}

export const FACES: readonly Face[] = [
  { name: 'Screen up', up: { x: 0, y: 0, z: 1 } },
  { name: 'Screen down', up: { x: 0, y: 0, z: -1 } },
  { name: 'Top edge up', up: { x: 0, y: 1, z: 0 } },
  { name: 'Bottom edge up', up: { x: 0, y: -1, z: 0 } },
  { name: 'Right edge up', up: { x: 1, y: 0, z: 0 } },
  { name: 'Left edge up', up: { x: -1, y: 0, z: 0 } },
];

/** A pose may lean 40° from its face, since only the size of gravity is fitted. */
const LEAST_ALIGNMENT = Math.cos((40 * Math.PI) / 180);
const INTERVALS_A_FACE = 2;
const ONE_POSE = { degrees: 5, mostIntervals: 8 };
/**
 * Six poses fix only bias and gain. Skew is held towards 0 until further poses show it, by the
 * ratio of a pose's error (0.0015 g) to a usual skew (0.005).
 */
const SKEW_DOUBT = 0.3;
const LARGEST_RESIDUAL = 0.01;

function faceOf(mean: Vector): Face | undefined {
  const size = magnitude(mean);
  if (Math.abs(size - 1) > LARGEST_ERROR) return undefined;
  return FACES.find(({ up }) => dot(mean, up) >= LEAST_ALIGNMENT * size);
}

/** The faces on which these still means have not rested for long enough. */
export function missingFaces(means: readonly Vector[]): Face[] {
  const faces = means.map(faceOf);
  return FACES.filter((face) => faces.filter((other) => other === face).length < INTERVALS_A_FACE);
}

/** The correction that brings still means closest to 1 g, by least squares. */
export function fitSixFaces(means: readonly Vector[]): AxisCorrection {
  const missing = missingFaces(means).map(({ name }) => name.toLowerCase());
  if (missing.length > 0) throw new UserError(`Still missing: ${missing.join(', ')}.`);

  const correctionFrom = (terms: number[]): AxisCorrection => {
    const vector = ([x = 0, y = 0, z = 0]: number[]): Vector => ({ x, y, z });
    return { bias: vector(terms), gain: vector(terms.slice(3)), skew: vector(terms.slice(6)) };
  };
  const fit = correctionFrom(
    leastSquares([0, 0, 0, 1, 1, 1, 0, 0, 0], (terms) => {
      const tried = correctionFrom(terms);
      return [
        ...means.map((mean) => magnitude(corrected(mean, tried)) - 1),
        ...terms.slice(6).map((skew) => skew * SKEW_DOUBT),
      ];
    }),
  );

  if (!(residualOf(means, fit) <= LARGEST_RESIDUAL)) {
    throw new UserError('The poses do not agree. Start again, somewhere that is not moving.');
  }
  return fit;
}

/** How far these means are from 1 g, as an RMS. */
export function residualOf(means: readonly Vector[], correction: AxisCorrection): number {
  return statsOf(means.map((mean) => magnitude(corrected(mean, correction)) - 1)).rms;
}

/** Gathers the still means of a phone that is turned by hand. */
export class PoseCollector {
  readonly means: Vector[] = [];
  /** The face that is up now, still or not. */
  facing: Face | undefined;
  private readonly steadiness = new Steadiness(POSE);

  /** True when the sample completes a still interval that was kept. */
  add(sample: VectorSample): boolean {
    this.facing = faceOf(sample);
    const mean = this.steadiness.add(sample);
    if (!mean || Math.abs(magnitude(mean) - 1) > LARGEST_ERROR) return false;
    // A long wait in one pose must not outweigh the others.
    const alike = this.means.filter((other) => degreesBetween(other, mean) < ONE_POSE.degrees);
    if (alike.length >= ONE_POSE.mostIntervals) return false;
    this.means.push(mean);
    return true;
  }
}
