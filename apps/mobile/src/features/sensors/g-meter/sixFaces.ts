import { UserError } from '@/core/errors';
import type { VectorSample } from '@/core/signal/source';
import { statsOf } from '@/core/signal/stats';
import { degreesBetween, dot, magnitude, type Vector } from '@/core/signal/vector';
import { corrected, LARGEST_ERROR, UNCORRECTED, type AxisCorrection } from './correction';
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

const AXES = ['x', 'y', 'z'] as const;
/** A pose may lean 40° from its face, since only the size of gravity is fitted. */
const LEAST_ALIGNMENT = Math.cos((40 * Math.PI) / 180);
const SPELLS_A_FACE = 2;
const ONE_POSE = { degrees: 5, mostSpells: 8 };
const MOST_ROUNDS = 500;
const SETTLED = 1e-7;
const LARGEST_RESIDUAL = 0.01;

export function faceOf(mean: Vector): Face | undefined {
  const size = magnitude(mean);
  if (Math.abs(size - 1) > LARGEST_ERROR) return undefined;
  return FACES.find(({ up }) => dot(mean, up) >= LEAST_ALIGNMENT * size);
}

/** The faces on which these still means have not rested for long enough. */
export function missingFaces(means: readonly Vector[]): Face[] {
  const faces = means.map(faceOf);
  return FACES.filter((face) => faces.filter((other) => other === face).length < SPELLS_A_FACE);
}

/**
 * The bias and gain that bring still means closest to 1 g, by least squares. Six faces make the
 * six unknowns nearly independent, so taking Newton steps on each in turn converges quickly.
 */
export function fitSixFaces(means: readonly Vector[]): AxisCorrection {
  const missing = missingFaces(means).map(({ name }) => name.toLowerCase());
  if (missing.length > 0) throw new UserError(`Still missing: ${missing.join(', ')}.`);

  const fit = { bias: { ...UNCORRECTED.bias }, gain: { ...UNCORRECTED.gain } };
  function step(part: Vector, axis: keyof Vector, slopeOf: (raw: number) => number): number {
    let [pull, stiffness] = [0, 0];
    for (const mean of means) {
      const seen = corrected(mean, fit);
      const size = magnitude(seen);
      const slope = (seen[axis] / size) * slopeOf(mean[axis]);
      pull += slope * (1 - size);
      stiffness += slope * slope;
    }
    part[axis] += pull / stiffness;
    return Math.abs(pull / stiffness);
  }
  for (let round = 0, moved = 1; round < MOST_ROUNDS && moved > SETTLED; round++) {
    moved = 0;
    for (const axis of AXES) {
      moved += step(fit.bias, axis, () => -fit.gain[axis]);
      moved += step(fit.gain, axis, (raw) => raw - fit.bias[axis]);
    }
  }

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

  /** True when the sample completes a still spell that was kept. */
  add(sample: VectorSample): boolean {
    this.facing = faceOf(sample);
    const mean = this.steadiness.add(sample);
    if (!mean || Math.abs(magnitude(mean) - 1) > LARGEST_ERROR) return false;
    // A long wait in one pose must not outweigh the others.
    const alike = this.means.filter((other) => degreesBetween(other, mean) < ONE_POSE.degrees);
    if (alike.length >= ONE_POSE.mostSpells) return false;
    this.means.push(mean);
    return true;
  }
}
