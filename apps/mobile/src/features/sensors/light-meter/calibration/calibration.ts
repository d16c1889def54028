import { UserError } from '@/core/errors';
import type { LightSample } from '../reading/lux';
import type { Profile } from './profile.records';

type Comparison = Pick<Profile, 'referenceLux' | 'rawLux' | 'darkLux'>;

/** Below this, one step of a sensor that counts whole lux would be a large error in the gain. */
const LEAST_RAW_LUX = 20;
const MOST_DARK_LUX = 10;
const MOST_GAIN = 20;

/** The dark zero is taken off first, so setting it later leaves the reference reading true. */
export const gainOf = ({ referenceLux, rawLux, darkLux }: Comparison): number =>
  referenceLux / (rawLux - darkLux);

export function calibrated(profile: Comparison | undefined, raw: number): number {
  return profile ? Math.max(0, raw - profile.darkLux) * gainOf(profile) : raw;
}

function rawOf(sample: LightSample | null): number {
  if (!sample) throw new UserError('Wait for a reading, then calibrate.');
  if (sample.saturated)
    throw new UserError('This light is past the top of the range. Calibrate in less.');
  return sample.raw;
}

export function rawForGain(sample: LightSample | null): number {
  const raw = rawOf(sample);
  if (raw < LEAST_RAW_LUX)
    throw new UserError(`Calibrate in more light: at least ${LEAST_RAW_LUX} lx.`);
  return raw;
}

export function rawForDark(sample: LightSample | null): number {
  const raw = rawOf(sample);
  if (raw > MOST_DARK_LUX)
    throw new UserError('Light still gets in. Cover it fully, then try again.');
  return raw;
}

/** What is wrong with a reference reading, if anything. */
export function doubtAbout(comparison: Comparison): string | undefined {
  const gain = gainOf(comparison);
  return gain > MOST_GAIN || gain < 1 / MOST_GAIN
    ? `That is over ${MOST_GAIN} times off this phone’s reading. Check the number and its unit`
    : undefined;
}
