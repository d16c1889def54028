import type { Bytes } from '../files/types';
import type { RunOptions } from '../hiddenPage/types';
import { runJob } from './page';
import type { GifOrder, PngOrder } from './types';

/** What the SVG leaves unpainted stays clear. `pixelsFor` in `./limits` gives a size that will work. */
export function svgToPng(order: PngOrder, options?: RunOptions): Promise<Bytes> {
  return runJob('png', order, options);
}

/** The GIF loops. */
export function svgsToGif(order: GifOrder, options?: RunOptions): Promise<Bytes> {
  return runJob('gif', order, options);
}
