import type { Bytes } from '../files/types';
import type { RunOptions } from '../hiddenPage/types';
import { runJob } from './page';
import type { BlackOutOrder, CutOutOrder, GifOrder, PngOrder, TextLines, TextOrder } from './types';

/** What the SVG leaves unpainted stays clear. `pixelsFor` in `./limits` gives a size that will work. */
export function svgToPng(order: PngOrder, options?: RunOptions): Promise<Bytes> {
  return runJob('png', order, options);
}

/** The GIF loops. */
export function svgsToGif(order: GifOrder, options?: RunOptions): Promise<Bytes> {
  return runJob('gif', order, options);
}

/** Encodes a picture again, with every pixel that a box touches black. */
export function blackOut(order: BlackOutOrder): Promise<Bytes> {
  return runJob('blackOut', order);
}

/** A picture with no background, such as a stamp, as a PNG. Null for one that is mostly solid. */
export function cutOutPng(order: CutOutOrder): Promise<Bytes | null> {
  return runJob('cutOut', order);
}

/** Breaks text into lines by the system's own fonts, which have every script. */
export function wrapText(order: TextOrder): Promise<TextLines> {
  return runJob('wrap', order);
}
