import type { Bytes } from '../files/types';
import { runJob } from './page';
import type { Code } from './types';

/** Every QR code and barcode in a JPEG. */
export function readCodes(image: Bytes): Promise<Code[]> {
  return runJob('read', { image }, { timeoutMs: 30_000 });
}
