import { UNIT, type Box } from '../ink/geometry';
import type { DrawingKind } from './drawings.records';
import type { Setup } from './Sketch';

interface KindRules {
  /** What one is called, in a sentence. */
  noun: string;
  /** Without one, the paper is unbounded. */
  page?: Box;
  /** Part of the stored format: a journal holds a setup only once it has been changed. */
  setup: Setup;
}

const pageOf = (width: number, height: number): Box => ({
  left: 0,
  top: 0,
  right: width * UNIT,
  bottom: height * UNIT,
});
export const PAGES = { paint: pageOf(360, 540), animation: pageOf(360, 360) };
const blank: Setup = { paper: 'white', photo: null, frames: [0], fps: 8 };

export const KINDS: Record<DrawingKind, KindRules> = {
  scribble: { noun: 'drawing', setup: { ...blank, paper: 'dotted' } },
  paint: { noun: 'painting', page: PAGES.paint, setup: blank },
  animation: { noun: 'animation', page: PAGES.animation, setup: blank },
};
