import type { Assets } from '../hiddenPage/types';

/** `metro/packPdfReader.js` makes these from pdfjs-dist. */
export const assets: Assets = {
  engine: () => require('../../../assets/generated/pdf-engine.zip') as number,
  fonts: () => require('../../../assets/generated/pdf-fonts.zip') as number,
  cmaps: () => require('../../../assets/generated/pdf-cmaps.zip') as number,
};
