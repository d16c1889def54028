import { clamp } from '@/core/numbers/format';
import type { PixelFrame } from '@/device/camera/types';
import { seededNoise } from './physics';

// What a phone's camera would see, worked out apart from the code under test.

export const TONE_CURVES = {
  sRGB: (level: number) => (level < 0.0031308 ? 12.92 * level : 1.055 * level ** (1 / 2.4) - 0.055),
  'gamma 2.2': (level: number) => level ** (1 / 2.2),
  'BT.709': (level: number) => (level < 0.018 ? 4.5 * level : 1.099 * level ** 0.45 - 0.099),
};

/** Whole cycles of a light, which repeat. */
export interface Lamp {
  levels: number[];
  spanS: number;
}

export interface Filming {
  exposureS: number;
  readoutS?: number;
  framesASecond?: number;
  curve?: keyof typeof TONE_CURVES;
  /** The brightness of what is in view, by place from −1 to 1 and by time. */
  view?: (x: number, y: number, t: number) => number;
  /** What the exposure makes of the lamp's mean. */
  level?: number;
  frames?: number;
  seed?: number;
}

export const sineLamp = (hz: number, depth: number): Lamp => ({
  levels: Array.from({ length: 500 }, (_, at) => 1 + depth * Math.sin((2 * Math.PI * at) / 500)),
  spanS: 1 / hz,
});

/** The lamp's mean over any span of time, against its mean over all time. */
function meanOver({ levels, spanS }: Lamp) {
  const sums = [0];
  for (const level of levels) sums.push(sums.at(-1)! + level);
  const until = (t: number) => {
    const place = ((t / spanS) % 1) * levels.length;
    const at = Math.floor(place);
    return Math.floor(t / spanS) + (sums[at]! + (place - at) * levels[at]!) / sums.at(-1)!;
  };
  return (from: number, seconds: number) =>
    ((until(from + seconds) - until(from)) * spanS) / seconds;
}

/**
 * Upright frames of a phone in portrait, whose sensor's lines are the columns. They have vignetting,
 * a lamp off to one side, an exposure that wanders, and noise. Every third or fourth is taken.
 */
export function film(lamp: Lamp, filming: Filming): PixelFrame[] {
  const { exposureS, readoutS = 0.02, framesASecond = 29, curve = 'sRGB' } = filming;
  const { view = () => 1, level = 0.22, frames = 24, seed = 1 } = filming;
  const [width, height] = [240, 48];
  const [random, light] = [seededNoise(seed), meanOver(lamp)];
  const bytes = Uint8ClampedArray.from(
    { length: 4097 },
    (_, at) => 255 * TONE_CURVES[curve](at / 4096),
  );
  const noise = Float64Array.from({ length: 2 * width * height }, random);
  let time = 5 + random();
  return Array.from({ length: frames }, () => {
    time += (random() > 0 ? 3 : 4) / framesASecond;
    const gain = level * (1 + 0.02 * Math.sin(1.7 * time) + 0.005 * random());
    const data = new Uint8Array(4 * width * height);
    let drawn = Math.floor(Math.abs(random()) * width * height);
    for (let column = 0; column < width; column++) {
      const lit = gain * light(time + (readoutS * column) / width, exposureS);
      const x = (2 * column) / width - 1;
      for (let row = 0; row < height; row++) {
        const y = (2 * row) / height - 1;
        const slant = 1 + 0.11 * x * x + 0.19 * y * y;
        const clean = (lit * view(x, y, time) * (1 + 0.08 * x + 0.05 * y)) / (slant * slant);
        const noisy = clean + noise[drawn++]! * (0.002 + 0.025 * Math.sqrt(clean));
        const at = 4 * (row * width + column);
        data[at] = data[at + 1] = data[at + 2] = bytes[Math.round(4096 * clamp(noisy, 0, 1))]!;
      }
    }
    return { data, width, height, time: time + 1e-4 * random() };
  });
}
