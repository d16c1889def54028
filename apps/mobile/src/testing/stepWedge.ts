import type { ExposureSettings } from '@/core/images/exposureTags';
import type { Pixels } from '@/core/images/pixels';
import { seededNoise } from './physics';
import { TONE_CURVES } from './rollingShutter';

/**
 * Upright bars as a camera with this exposure shows them: grey cards in light of these EV100s. By
 * ISO 12232 the lens's factor is 0.65, and 10 ÷ ISO lux-seconds come out as 18% grey.
 */
export function stepWedge(
  steps: number[],
  { aperture, seconds, iso }: ExposureSettings,
  curve: keyof typeof TONE_CURVES = 'sRGB',
): Pixels {
  const [width, height, random] = [40 * steps.length, 300, seededNoise(1)];
  const data = new Uint8ClampedArray(4 * width * height).fill(255);
  for (let pixel = 0; pixel < width * height; pixel++) {
    const candelas = (0.18 * 2.5 * 2 ** steps[Math.floor((pixel % width) / 40)]!) / Math.PI;
    const luxSeconds = (0.65 * candelas * seconds) / aperture ** 2;
    const level = ((0.18 * luxSeconds * iso) / 10) * (1 + 0.05 * random());
    data.fill(255 * TONE_CURVES[curve](level), 4 * pixel, 4 * pixel + 3);
  }
  return { data, width, height };
}
