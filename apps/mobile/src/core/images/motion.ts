import { clamp } from '../numbers/format';
import { median } from '../signal/stats';
import { cellMeans, greyLevels, type Pixels } from './pixels';

/** Pixels along the edge of a cell. A cell's mean has a quarter of a pixel's noise. */
const CELL = 4;
/** A cell has moved only beyond this many times the median grain: about six standard deviations. */
const NOISE_MARGIN = 1.1;
/** Tone curves differ, so exposure may change a cell by this much less or more than is typical. */
const CURVE = { least: 1 / 3, most: 2 };
/** A colour above this is near burning out, and exposure may not change it at all. */
const BRIGHT = 200;
const LEAST_DIM_CELLS = 12;

/** How much the change differs between neighbouring pixels, which is the sensor's noise. */
function grainOf(from: Uint8ClampedArray, to: Uint8ClampedArray, width: number): number {
  const across = (at: number): number => to[at]! - from[at]! - to[at + 1]! + from[at + 1]!;
  const grains: number[] = [];
  for (let at = 0; at + width + 1 < from.length; at += 3) {
    // What is burnt out, or black, has no noise.
    if (from[at]! % 255) grains.push(Math.abs(across(at) - across(at + width)));
  }
  return median(grains) || 0;
}

function brightestColors(frame: Pixels): Float32Array {
  const { data } = frame;
  const levels = new Uint8Array(data.length / 4).map((_level, pixel) =>
    Math.max(data[4 * pixel]!, data[4 * pixel + 1]!, data[4 * pixel + 2]!),
  );
  return cellMeans(levels, frame, CELL).means;
}

/**
 * How far each cell changed beyond what exposure explains. Exposure moves every cell the same way,
 * by about the same step or ratio; a moving thing changes only some.
 */
function unexplained(from: Float32Array, to: Float32Array, brightest: Float32Array): Float32Array {
  const dim = Math.max(BRIGHT, brightest.slice().sort()[LEAST_DIM_CELLS] ?? 255);
  const whereDim = (values: Float32Array): number =>
    median(values.filter((_value, at) => brightest[at]! <= dim));
  const step = whereDim(to.map((level, at) => level - from[at]!));
  const ratio = whereDim(to.map((level, at) => (level + 1) / (from[at]! + 1)));
  return to.map((level, at) => {
    const change = (level - from[at]!) * (step < 0 ? -1 : 1);
    const typical = [Math.abs(step), Math.abs(ratio - 1) * (from[at]! + 1)];
    const least = brightest[at]! > BRIGHT ? 0 : CURVE.least * Math.min(...typical);
    return Math.abs(change - clamp(change, least, CURVE.most * Math.max(...typical)));
  });
}

/** Whether something moved between two small frames. `sensitivity` runs from 0 to 1. */
export function hasMoved(before: Pixels, after: Pixels, sensitivity: number): boolean {
  if (before.width !== after.width || before.height !== after.height) return false;
  const [from, to] = [greyLevels(before), greyLevels(after)];
  const cells = unexplained(
    cellMeans(from, before, CELL).means,
    cellMeans(to, after, CELL).means,
    brightestColors(before),
  );
  const least = Math.max(NOISE_MARGIN * grainOf(from, to, after.width), 24 - 18 * sensitivity);
  const share = 0.08 * 0.05 ** sensitivity;
  return cells.filter((change) => change > least).length >= share * cells.length;
}

/** The longer edge of the frames that a `MotionDetector` should be given. */
export const MOTION_FRAME_SIDE = 64;
/** For the hand that started the camera to leave the phone. */
const SETTLE_S = 2;
const PAUSE_S = 3;
/** Against a frame this old, slow movement shows too. */
const MEMORY_S = 1;

type TimedPixels = Pixels & { time: number };

/** Follows one camera's frames, and pauses after each movement that it reports. */
export class MotionDetector {
  private reference?: TimedPixels;
  private quietUntil?: number;

  sees(frame: TimedPixels, sensitivity: number): boolean {
    this.quietUntil ??= frame.time + SETTLE_S;
    const before = frame.time < this.quietUntil ? undefined : this.reference;
    if (!before || frame.time - before.time > MEMORY_S) this.reference = frame;
    if (!before || !hasMoved(before, frame, sensitivity)) return false;
    this.quietUntil = frame.time + PAUSE_S;
    return true;
  }
}
