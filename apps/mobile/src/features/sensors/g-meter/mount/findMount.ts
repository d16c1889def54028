import type { VectorSample } from '@/core/signal/source';
import { degreesBetween, magnitude, type Vector } from '@/core/signal/vector';
import type { AccelerationLog } from '../gps/accelerationLog';
import { isTiltOf, LaunchFinder, levelledBy, Leveller, type Levelled } from './mount';

const STEP_S = 0.1;
const SAME_POSE_DEGREES = 4;

function* samplesOf(log: AccelerationLog, fromS: number, toS: number): Generator<VectorSample> {
  for (let t = fromS + STEP_S; t <= toS; t += STEP_S)
    yield { t, ...log.meanBetween(t - STEP_S, t) };
}

/**
 * The level at a recording's first rest. A long bend is steady too, but it weighs more than rest
 * does: more than any phone at rest, or than another steady stretch of the same recording.
 */
export function findLevel(log: AccelerationLog, durationS: number): Levelled | null {
  const leveller = new Leveller();
  const poses: Vector[] = [];
  for (const sample of samplesOf(log, 0, durationS)) {
    const mean = leveller.add(sample);
    if (mean && poses.every((pose) => degreesBetween(pose, mean) > SAME_POSE_DEGREES))
      poses.push(mean);
  }
  const isLoadOn = (rest: Vector, mean: Vector): boolean =>
    magnitude(mean) > magnitude(rest) && !isTiltOf(levelledBy(rest), mean);
  const rest = poses.find((mean) => !poses.some((other) => isLoadOn(other, mean)));
  return rest ? levelledBy(rest) : null;
}

/** The first straight push, which may have been a launch or a brake, and when it was found. */
export function findPush(
  log: AccelerationLog,
  up: Vector,
  fromS: number,
  toS: number,
): { push: Vector; atS: number } | null {
  const finder = new LaunchFinder({ up });
  for (const sample of samplesOf(log, fromS, toS)) {
    const push = finder.add(sample);
    if (push) return { push, atS: sample.t };
  }
  return null;
}
