import type { Pixels } from '@/core/images/pixels';

/** The linear level that automatic exposure aims a frame at. */
export const MID_GREY = 0.18;

/** Undoes sRGB's curve, so that a level is proportional to light. */
const LINEAR = Float64Array.from({ length: 256 }, (_, byte) => {
  const level = byte / 255;
  return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
});

/** The luminance of the pixel whose bytes begin at `at`, from 0 to 1. */
export const levelAt = (data: Pixels['data'], at: number): number =>
  0.2126 * LINEAR[data[at]!]! + 0.7152 * LINEAR[data[at + 1]!]! + 0.0722 * LINEAR[data[at + 2]!]!;

export function meanLevel({ data }: Pixels): number {
  let sum = 0;
  for (let at = 0; at < data.length; at += 4) sum += levelAt(data, at);
  return sum / (data.length / 4);
}
