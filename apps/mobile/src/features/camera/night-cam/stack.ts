import { greyOf, meanColor, type Pixels } from '@/core/images/pixels';
import { clamp } from '@/core/numbers/format';
import { pyramidOf, shiftBetween, type Pyramid } from './align';

export const FRAMES = 16;

const WANTED_LEVEL = 0.45;
const LEAST_GAIN = 1.3;
/**
 * A mean of n frames has 1/√n of their noise, which a gain of √n would bring back. A camera's own
 * smoothing makes frames less independent than that, so only this share of it is spent.
 */
const GAIN_SHARE = 0.75;

/** Adds frames up, lined up on the first, in the memory of one. */
export class Stack {
  private readonly reference: Pyramid;
  /** Red, green and blue sums, then how many frames reached that pixel. */
  private readonly sums: Uint16Array;
  private count = 0;

  constructor(private readonly first: Pixels) {
    this.reference = pyramidOf(first);
    this.sums = new Uint16Array(first.data.length);
    this.add(first);
  }

  add(frame: Pixels): void {
    const { width, height } = this.first;
    // The phone was turned on its side half-way.
    if (frame.width !== width || frame.height !== height) return;
    const { sums } = this;
    const { data } = frame;
    const shift = shiftBetween(this.reference, pyramidOf(frame));
    const offset = 4 * (shift.y * width + shift.x);
    for (let y = Math.max(0, -shift.y); y < Math.min(height, height - shift.y); y++) {
      const end = 4 * (y * width + Math.min(width, width - shift.x));
      for (let at = 4 * (y * width + Math.max(0, -shift.x)); at < end; at += 4) {
        sums[at]! += data[at + offset]!;
        sums[at + 1]! += data[at + offset + 1]!;
        sums[at + 2]! += data[at + offset + 2]!;
        sums[at + 3]! += 1;
      }
    }
    this.count++;
  }

  /** The mean, lifted by a curve that is steepest in the shadows and never burns a light out. */
  brightened(): Uint8ClampedArray<ArrayBuffer> {
    const { red, green, blue } = meanColor(this.first);
    const level = greyOf(red, green, blue) / 255;
    const wanted = (WANTED_LEVEL * (1 - level)) / (level * (1 - WANTED_LEVEL));
    const gain = clamp(wanted, LEAST_GAIN, Math.max(1, GAIN_SHARE * Math.sqrt(this.count)));
    const { sums } = this;
    const result = new Uint8ClampedArray(sums.length).fill(255);
    for (let pixel = 0; pixel < sums.length; pixel += 4) {
      const full = 255 * sums[pixel + 3]!;
      for (let at = pixel; at < pixel + 3; at++) {
        result[at] = (255 * gain * sums[at]!) / (full + (gain - 1) * sums[at]!);
      }
    }
    return result;
  }
}
