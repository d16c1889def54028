import type { Size } from '@/core/images/pixels';
import type { Bytes } from '../files/types';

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

export interface Area extends Size {
  x: number;
  y: number;
}

export interface BlackOutOrder {
  /** A JPEG or PNG. The result is of the same type and size. */
  picture: Bytes;
  type: string;
  /** Where it lies, in the boxes' units. */
  area: Area;
  boxes: Area[];
}

export interface CutOutOrder {
  picture: Bytes;
  /** The longer edge at most, in pixels. */
  side: number;
}

export interface TextOrder {
  text: string;
  /** As CSS writes it. */
  font: string;
  width: number;
}

export interface TextLines {
  lines: string[];
  /** Of the widest. */
  width: number;
}
