import type { Size } from './pixels';

/** Colours are `#rrggbb`. */
export interface FigurePath {
  /** SVG path data. */
  d: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  opacity?: number;
}

/** Black text, centred on `x` with its baseline at `y`. */
export interface FigureLabel {
  text: string;
  x: number;
  y: number;
  size: number;
}

/** A drawing that both a screen and a PDF can show: a picture, then paths, then labels. */
export interface Figure extends Size {
  /** Across the whole width, from the top. */
  jpeg?: Uint8Array;
  paths: FigurePath[];
  labels: FigureLabel[];
}
