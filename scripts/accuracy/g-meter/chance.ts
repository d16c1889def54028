import { seededNormal, seededUniform } from '../../lib/seededNormal';

/** The methods' constants were chosen with `SEED=1` to `SEED=3` in view. */
const SEED = 7919 * Number(process.env.SEED ?? 10);
const uniform = seededUniform(SEED);

export const normal = seededNormal(SEED + 104_729);
export const between = (low: number, high: number): number => low + (high - low) * uniform();

/** Noise of a given spread, of which a share is kept from each value to the next. */
export function driftingNoise(spread: number, kept: number): () => number {
  let value = normal();
  return () => spread * (value = kept * value + Math.sqrt(1 - kept ** 2) * normal());
}
