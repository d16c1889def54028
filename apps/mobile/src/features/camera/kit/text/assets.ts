import type { Assets } from '@/device/hiddenPage/types';

export const assets: Assets = {
  engine: () => require('tesseract.js-core/tesseract-core-simd-lstm.wasm') as number,
  english: () => require('@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz') as number,
};
