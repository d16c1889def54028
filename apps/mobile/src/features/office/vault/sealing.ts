import { concatBytes } from '@noble/hashes/utils.js';
import type { CipherKey } from '@toolkit/link';
import { toBytes } from '@/device/files/names';
import { secrets } from '@/device/secrets';

const NONCE_BYTES = 12;
const TAG_BYTES = 16;
/** How much longer a block is than what it holds. */
export const BLOCK_OVERHEAD = NONCE_BYTES + TAG_BYTES;

/** Nonce, ciphertext and tag. The block opens only under the same `place`, so it cannot be moved. */
export async function sealBlock(
  key: CipherKey,
  place: string,
  plain: Uint8Array,
): Promise<Uint8Array> {
  const nonce = secrets.cipher.randomBytes(NONCE_BYTES);
  const { ciphertext, tag } = await key.seal(nonce, toBytes(place), [plain]);
  return concatBytes(nonce, ciphertext, tag);
}

/** Null for a wrong key, and for a block that was altered, cut short or moved. */
export async function openBlock(
  key: CipherKey,
  place: string,
  block: Uint8Array,
): Promise<Uint8Array | null> {
  if (block.length <= BLOCK_OVERHEAD) return null;
  const sealed = {
    ciphertext: block.subarray(NONCE_BYTES, -TAG_BYTES),
    tag: block.subarray(-TAG_BYTES),
  };
  return key.open(block.slice(0, NONCE_BYTES), toBytes(place), sealed).catch(() => null);
}
