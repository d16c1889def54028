import { UNIT, type Box } from '../ink/geometry';
import type { DrawingKind } from './drawings.records';
import type { Edit, Setup } from './content';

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
export const PAGES = {
  paint: pageOf(360, 540),
  animation: pageOf(360, 360),
  signature: pageOf(360, 150),
};
const blank: Setup = { paper: 'white', photo: null, pdf: null, frames: [0], fps: 8 };

export const KINDS: Record<DrawingKind, KindRules> = {
  scribble: { noun: 'drawing', setup: { ...blank, paper: 'dotted' } },
  paint: { noun: 'painting', page: PAGES.paint, setup: blank },
  animation: { noun: 'animation', page: PAGES.animation, setup: blank },
  signature: { noun: 'signature', page: PAGES.signature, setup: blank },
};

const DARK_PAPER: Edit = { setup: { paper: 'dark' } };

/** How new paper differs from its kind's. */
export function newPaper(kind: DrawingKind, scheme: 'light' | 'dark'): Edit | undefined {
  return kind === 'scribble' && scheme === 'dark' ? DARK_PAPER : undefined;
}
