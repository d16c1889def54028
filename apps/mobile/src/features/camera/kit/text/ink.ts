import type { Size } from '@/core/images/pixels';
import { clamp } from '@/core/numbers/format';

/** One byte a pixel. */
export interface Plane extends Size {
  levels: Uint8ClampedArray;
}

/** The ground's shade is found at this many places along the longer edge. */
const PLACES = 160;
const SMALLEST_CELL = 8;
/** It is the median within this many places each way, which is wider than a stroke of print. */
const REACH = 4;
const SAMPLES_ACROSS = 5;
/** In grey levels. It keeps the grain of a black ground from counting as contrast. */
const GRAIN = 24;
/** Print's contrast is that which this share of the picture exceeds, unless that is only grain. */
const STRONGEST_SHARE = 0.002;
const FAINTEST = 48;

export function planeOf({ width, height }: Size, level: (x: number, y: number) => number): Plane {
  const levels = new Uint8ClampedArray(width * height);
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++) levels[at++] = level(x, y);
  }
  return { levels, width, height };
}

const counts = new Uint32Array(256);

/** The level that `share` of a square's pixels stay under, taking every `step`th of them. */
function rankIn(
  plane: Plane,
  left: number,
  top: number,
  edge: number,
  step = 1,
  share = 0.5,
): number {
  const { levels, width, height } = plane;
  let total = 0;
  counts.fill(0);
  for (let y = Math.max(0, top); y < Math.min(height, top + edge); y += step) {
    for (let x = Math.max(0, left); x < Math.min(width, left + edge); x += step, total++) {
      counts[levels[y * width + x]!]!++;
    }
  }
  let level = 0;
  for (let under = counts[0]!; under < share * total; under += counts[level]!) level++;
  return level;
}

/**
 * How much each pixel differs from the ground around it, from 0 to 255 for the strongest print.
 * That takes out shadows, and makes faint print and light print on dark the same as black on white.
 */
export function inkOf(grey: Plane): Plane {
  const { width, height } = grey;
  const side = Math.max(width, height);
  const cell = Math.max(SMALLEST_CELL, Math.ceil(side / PLACES));
  const grid = { width: Math.ceil(width / cell), height: Math.ceil(height / cell) };
  const step = Math.ceil(cell / SAMPLES_ACROSS);
  const cells = planeOf(grid, (x, y) => rankIn(grey, x * cell, y * cell, cell, step));
  const ground = planeOf(grid, (x, y) => rankIn(cells, x - REACH, y - REACH, 2 * REACH + 1));
  // Where two grounds meet, as at a page's edge, any shade between them is ground.
  const corners = { width: grid.width + 1, height: grid.height + 1 };
  const darkest = planeOf(corners, (x, y) => rankIn(ground, x - 1, y - 1, 2, 1, 0.25));
  const lightest = planeOf(corners, (x, y) => rankIn(ground, x - 1, y - 1, 2, 1, 1));
  const ink = planeOf(grey, (x, y) => {
    const level = grey.levels[y * width + x]!;
    const place = Math.round(y / cell) * corners.width + Math.round(x / cell);
    const around = clamp(level, darkest.levels[place]!, lightest.levels[place]!);
    return (255 * Math.abs(level - around)) / (Math.max(level, around) + GRAIN);
  });
  const gain = 255 / Math.max(FAINTEST, rankIn(ink, 0, 0, side, 2, 1 - STRONGEST_SHARE));
  return planeOf(ink, (x, y) => gain * ink.levels[y * width + x]!);
}
