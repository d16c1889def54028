import type { Pixels } from '@/core/images/pixels';
import type { Exposure } from '@/device/camera/types';

/** The calibration constant of an incident meter with a flat receptor. */
const METER_CONSTANT = 250;
/** The linear level that automatic exposure aims a frame at. */
const MID_GREY = 0.18;
const BURNT_OUT = 0.9;

/** Undoes sRGB's curve, so that a level is proportional to light. */
function linear(byte = 0): number {
  const level = byte / 255;
  return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
}

function linearMeanLevel({ data }: Pixels): number {
  let sum = 0;
  for (let at = 0; at < data.length; at += 4) {
    sum +=
      0.2126 * linear(data[at]) + 0.7152 * linear(data[at + 1]) + 0.0722 * linear(data[at + 2]);
  }
  return sum / (data.length / 4);
}

/** At its limit the exposure no longer follows the light, and the frame's level does instead. */
export function estimateLux(
  { aperture, seconds, iso, atLimit }: Exposure,
  frame: Pixels,
): { lux: number; saturated: boolean } {
  const lux = (METER_CONSTANT * aperture ** 2) / (seconds * iso);
  if (!atLimit) return { lux, saturated: false };
  const level = linearMeanLevel(frame);
  return { lux: (lux * level) / MID_GREY, saturated: level > BURNT_OUT };
}
