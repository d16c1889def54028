import type { Size } from '@/core/images/pixels';
import type { Bytes } from '../files/types';
import type { Area } from '../raster/types';

/** A PDF among the app's own files. */
export interface PdfFile {
  path: string;
  size: number;
  password?: string;
}

export interface PageOrder {
  file: PdfFile;
  /** From 0. */
  page: number;
  /** In points, from the top left corner of the page as a reader shows it. */
  area: Area;
  pixels: Size;
  /** Painted black, with every pixel that they touch, before the picture is encoded. */
  blackOut?: Area[];
}

export type ReadRange = (path: string, offset: number, length: number) => Promise<Bytes>;

export const MOST_PAGES = 2000;
/** Starting the reader takes a second on a phone, so it waits while a page is read or written on. */
export const IDLE_MS = 120_000;
