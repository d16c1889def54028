import type { Size } from '@/core/images/pixels';

/** A whole SVG document, with its `xmlns` and a `viewBox`, and the pixels that it is to fill. */
export interface PngOrder extends Size {
  svg: string;
}

/** SVG documents. What a layer keeps stays in all later frames, so a long replay draws each mark once. */
export interface GifLayer {
  keep?: string;
  show?: string;
}

export interface GifFrame {
  /** Bottom first, over white. */
  layers: GifLayer[];
  durationMs: number;
}

export interface GifOrder extends Size {
  frames: GifFrame[];
}
