import { UserError } from '@/core/errors';
import type { VectorSample } from '@/core/signal/source';
import { statsOf } from '@/core/signal/stats';
import { dot, magnitude, type Vector } from '@/core/signal/vector';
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
/** A pose may lean 25° from its face, since only the size of gravity is fitted. */
const LEAST_ALIGNMENT = Math.cos((25 * Math.PI) / 180);
const SPELLS_A_FACE = 2;
const ROUNDS = 40;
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
  function step(part: Vector, axis: keyof Vector, slopeOf: (raw: number) => number): void {
    let [pull, stiffness] = [0, 0];
    for (const mean of means) {
      const seen = corrected(mean, fit);
      const size = magnitude(seen);
      const slope = (seen[axis] / size) * slopeOf(mean[axis]);
      pull += slope * (1 - size);
      stiffness += slope * slope;
    }
    part[axis] += pull / stiffness;
  }
  for (let round = 0; round < ROUNDS; round++) {
    for (const axis of AXES) {
      step(fit.bias, axis, () => -fit.gain[axis]);
      step(fit.gain, axis, (raw) => raw - fit.bias[axis]);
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

  constructor(private readonly mostOnAFace = 12) {}

  /** True when the sample completes a still spell that was kept. */
  add(sample: VectorSample): boolean {
    this.facing = faceOf(sample);
    const mean = this.steadiness.add(sample);
    if (!mean || Math.abs(magnitude(mean) - 1) > LARGEST_ERROR) return false;
    // A long wait on one face must not outweigh the others.
    const face = faceOf(mean);
    if (this.means.filter((other) => faceOf(other) === face).length >= this.mostOnAFace)
      return false;
    this.means.push(mean);
    return true;
  }
}
