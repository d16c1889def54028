import type { Bytes } from '../files/types';
import { runJob } from './page';
import type { FoundCode } from './types';

/** Every QR code and barcode in a JPEG. `anyTilt` also finds slanted bars, too slowly for live use. */
export function readCodes(image: Bytes, order?: { anyTilt: boolean }): Promise<FoundCode[]> {
  return runJob('read', { image, ...order }, { timeoutMs: 30_000 });
}
