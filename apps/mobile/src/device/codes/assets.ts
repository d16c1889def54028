import type { Assets } from '../hiddenPage/types';

export const assets: Assets = {
  reader: () => require('zxing-wasm/reader/zxing_reader.wasm') as number,
};
