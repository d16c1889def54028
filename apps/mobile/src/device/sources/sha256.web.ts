import { sha256 } from '@noble/hashes/sha2.js';
import type { Sha256 } from './types';

/** WebCrypto hashes only what fits in memory. */
export const startSha256 = (): Sha256 => sha256.create();
