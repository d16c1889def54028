import type { PixelFrame } from '@/device/camera/types';
import { levelAt } from '../reading/linearLight';

/** The mean linear level of each of a frame's rows, or of each of its columns. */
export interface Lines {
  time: number;
  whole: Float64Array;
  /** The same for the first half of each line. Bands that lean lie elsewhere in it. */
  half: Float64Array;
}

/** Frames come upright, so the sensor's lines may run either way. */
export type FrameLines = [rows: Lines, columns: Lines];

/** So many pixels of each half line are read, which keeps a phone up with its camera. */
const PIXELS_A_HALF = 24;

function linesOf(
  { data, time }: PixelFrame,
  [count, lineBytes]: [number, number],
  [length, pixelBytes]: [number, number],
): Lines {
  const [whole, half] = [new Float64Array(count), new Float64Array(count)];
  const pixels = 2 * PIXELS_A_HALF;
  for (let pixel = 0; pixel < pixels; pixel++) {
    if (pixel === PIXELS_A_HALF) half.set(whole.map((sum) => 2 * sum));
    let at = Math.floor(((pixel + 0.5) * length) / pixels) * pixelBytes;
    for (let line = 0; line < count; line++, at += lineBytes)
      whole[line]! += levelAt(data, at) / pixels;
  }
  return { time, whole, half };
}

export function frameLines(frame: PixelFrame): FrameLines {
  const down: [number, number] = [frame.height, 4 * frame.width];
  const across: [number, number] = [frame.width, 4];
  return [linesOf(frame, down, across), linesOf(frame, across, down)];
}
