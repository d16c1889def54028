import { cellMeans, greyLevels, type Pixels, type Size } from '@/core/images/pixels';

interface Level extends Size {
  grey: ArrayLike<number>;
}

/** The same picture at half the size each time, smallest first. */
export type Pyramid = Level[];

export interface Shift {
  x: number;
  y: number;
}

const SMALLEST_EDGE = 120;
/** Pixels searched each way at the smallest size: about 5% of the picture. */
const REACH = 6;
const MOST_SAMPLES = 60_000;

export function pyramidOf(frame: Pixels): Pyramid {
  let level: Level = { grey: greyLevels(frame), width: frame.width, height: frame.height };
  const levels = [level];
  while (Math.max(level.width, level.height) >= 2 * SMALLEST_EDGE) {
    const { means, across, down } = cellMeans(level.grey, level, 2);
    level = { grey: means, width: across, height: down };
    levels.unshift(level);
  }
  return levels;
}

function mismatch(first: Level, other: Level, shift: Shift): number {
  const { width, height } = first;
  const step = Math.ceil(Math.sqrt((width * height) / MOST_SAMPLES));
  // The same middle part for every shift, so that their sums compare.
  const [left, top] = [width >> 3, height >> 3];
  const offset = shift.y * width + shift.x;
  let sum = 0;
  for (let y = top; y < height - top; y += step) {
    for (let at = y * width + left; at < (y + 1) * width - left; at += step) {
      sum += (first.grey[at]! - (other.grey[at + offset] ?? 0)) ** 2;
    }
  }
  return sum;
}

/** Where the first picture's content lies in the other, after a hand's drift. */
export function shiftBetween(first: Pyramid, other: Pyramid): Shift {
  let best: Shift = { x: 0, y: 0 };
  first.forEach((level, depth) => {
    const around = { x: best.x * 2, y: best.y * 2 };
    const reach = depth === 0 ? REACH : 1;
    let least = mismatch(level, other[depth]!, (best = around));
    for (let y = around.y - reach; y <= around.y + reach; y++) {
      for (let x = around.x - reach; x <= around.x + reach; x++) {
        const cost = mismatch(level, other[depth]!, { x, y });
        if (cost < least) [least, best] = [cost, { x, y }];
      }
    }
  });
  return best;
}
