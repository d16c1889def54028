import type { ScalarSample } from '../signal/source';
import { weightedPower, type Weighting } from './weighting';

export const SAMPLE_RATE = 48_000;

/** Android asks of its voice input that 90 dB reads 2,500 of 32,768. It stands in for every phone. */
const FULL_SCALE_DB = 90 - 20 * Math.log10(2500 / 32_768);
/** The "fast" time weighting of a sound level meter. */
const FAST_S = 0.125;
const CLIPPED = 0.99;
const WARN_FOR_S = 1;
/** A noise gate gives pure zeros between sounds; only a longer run of them is a muted input. */
const MUTED_AFTER_S = 1;

export type SoundSample = ScalarSample & { clipped: boolean };

/** Turns each block of a sound into its level in dB. A muted input reads NaN. */
export function soundLevels(
  weighting: Weighting,
  rate = SAMPLE_RATE,
): (block: Float32Array) => SoundSample {
  const powerOf = weightedPower(weighting, rate);
  let [t, power, heardAt, clippedAt] = [0, NaN, -Infinity, -Infinity];
  return (block) => {
    const seconds = block.length / rate;
    const now = powerOf(block);
    t += seconds;
    power = now + ((power || now) - now) * Math.exp(-seconds / FAST_S);
    if (block.some(Boolean)) heardAt = t;
    if (t - heardAt > MUTED_AFTER_S) power = NaN;
    if (block.some((sample) => Math.abs(sample) >= CLIPPED)) clippedAt = t;
    const value = FULL_SCALE_DB + 10 * Math.log10(power);
    return { t, value, clipped: t - clippedAt < WARN_FOR_S };
  };
}
