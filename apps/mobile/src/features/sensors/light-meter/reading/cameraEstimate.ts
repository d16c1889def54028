import { UserError } from '@/core/errors';
import type { ExposureSettings } from '@/core/images/exposureTags';
import type { Pixels } from '@/core/images/pixels';
import type { Exposure } from '@/device/camera/types';
import { meanLevel, MID_GREY } from './linearLight';

/** The calibration constant of an incident meter with a flat receptor. */
const METER_CONSTANT = 250;
const BURNT_OUT = 0.9;

export const noExposure = (): UserError =>
  new UserError('This camera does not tell its exposure, so it cannot measure light.');

/** The light under which a grey card would have this linear level, at this exposure. */
export function greyCardLux({ aperture, seconds, iso }: ExposureSettings, level: number): number {
  return ((METER_CONSTANT * aperture ** 2) / (seconds * iso)) * (level / MID_GREY);
}

/** Off its target the exposure alone does not follow the light, so the frame's level counts too. */
export function estimateLux(
  exposure: Exposure,
  frame: Pixels,
): { lux: number; saturated: boolean } {
  const level = exposure.onTarget ? MID_GREY : meanLevel(frame);
  return { lux: greyCardLux(exposure, level), saturated: level > BURNT_OUT };
}
