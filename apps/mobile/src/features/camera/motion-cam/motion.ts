import { cellMeans, greyLevels, type Pixels } from '@/core/images/pixels';
import { median } from '@/core/signal/stats';

/** Pixels along the edge of a cell. A cell's mean has a quarter of a pixel's noise. */
const CELL = 4;
/** Grey levels to a band. */
const BAND = 8;
const BANDS = 256 / BAND;
/** A cell has moved only beyond this many times the typical cell's change, which is noise. */
const NOISE_MARGIN = 8;

/**
 * What a change of exposure did to each band of grey: the median change of its pixels. Whatever
 * the tone curve, that moves all pixels of one level alike, and a moving thing moves only some.
 */
function shiftByBand(before: Uint8ClampedArray, after: Uint8ClampedArray): number[] {
  const changes = Array.from({ length: BANDS }, (): number[] => []);
  before.forEach((level, at) => changes[Math.floor(level / BAND)]?.push(after[at]! - level));
  return changes.map(median);
}

/** How far each cell changed, beyond what exposure explains. */
function cellChanges(before: Pixels, after: Pixels): Float32Array {
  const [from, to] = [greyLevels(before), greyLevels(after)];
  const shifts = shiftByBand(from, to);
  // As a picture darkens, detail comes out of what was burnt to white.
  const darkened = median(shifts.filter(Number.isFinite)) < -BAND;
  const unexplained = Float32Array.from(from, (level, at) => {
    const band = Math.floor(level / BAND);
    return darkened && band === BANDS - 1 ? 0 : to[at]! - level - shifts[band]!;
  });
  return cellMeans(unexplained, after, CELL).means.map(Math.abs);
}

/** Whether something moved between two small frames. `sensitivity` runs from 0 to 1. */
export function hasMoved(before: Pixels, after: Pixels, sensitivity: number): boolean {
  if (before.width !== after.width || before.height !== after.height) return false;
  const cells = cellChanges(before, after);
  const least = Math.max(NOISE_MARGIN * median(cells), 24 - 18 * sensitivity);
  const share = 0.08 * 0.05 ** sensitivity;
  return cells.filter((change) => change > least).length >= share * cells.length;
}
