import { bytesToHex, concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import type { Cipher, CipherKey } from '@toolkit/link';
import * as v from 'valibot';
import { encodeText } from './text';

export const KEY_BYTES = 32;
const SALT_BYTES = 16;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
/** How much longer a block is than what it holds. */
export const BLOCK_OVERHEAD = NONCE_BYTES + TAG_BYTES;
const KEY_PLACE = 'key';

export interface ScryptCost {
  N: number;
  r: number;
  p: number;
}

const COST: ScryptCost = { N: 2 ** 15, r: 8, p: 3 };

/** OpenSSL needs a little over 128·N·r bytes, which its default limit does not allow. */
export const withMemoryLimit = (cost: ScryptCost): ScryptCost & { maxmem: number } => ({
  ...cost,
  maxmem: 256 * cost.N * cost.r,
});

export interface Cryptography {
  cipher: Cipher;
  /** scrypt, giving `KEY_BYTES` bytes without blocking the screen. */
  deriveKey: (password: Uint8Array, salt: Uint8Array, cost: ScryptCost) => Promise<Uint8Array>;
}

const Hex = v.pipe(v.string(), v.regex(/^([\da-f]{2}){1,64}$/));

/** A random key under a password. The cost is bounded, as a file may ask for any. */
export const WrappingSchema = v.object({
  salt: Hex,
  cost: v.object({
    N: v.pipe(v.number(), v.values([2 ** 15, 2 ** 16, 2 ** 17])),
    r: v.pipe(v.number(), v.value(8)),
    p: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(8)),
  }),
  /** That it opens is the proof of the password. */
  wrappedKey: Hex,
});

export type Wrapping = v.InferOutput<typeof WrappingSchema>;

/** Nonce, ciphertext and tag. The block opens only under the same `place`, so it cannot be moved. */
export async function sealInParts(
  cipher: Cipher,
  key: CipherKey,
  place: string,
  plain: Uint8Array,
): Promise<Uint8Array[]> {
  const nonce = cipher.randomBytes(NONCE_BYTES);
  const { ciphertext, tag } = await key.seal(nonce, encodeText(place), [plain]);
  return [nonce, ciphertext, tag];
}

export async function sealBlock(...what: Parameters<typeof sealInParts>): Promise<Uint8Array> {
  return concatBytes(...(await sealInParts(...what)));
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
  return key.open(block.subarray(0, NONCE_BYTES), encodeText(place), sealed).catch(() => null);
}

async function passwordKey(
  { cipher, deriveKey }: Cryptography,
  password: string,
  { salt, cost }: Omit<Wrapping, 'wrappedKey'>,
): Promise<CipherKey> {
  // Keyboards differ in how they compose an accented letter.
  const bytes = encodeText(password.normalize('NFKC'));
  return cipher.importKey(await deriveKey(bytes, hexToBytes(salt), cost));
}

export async function wrapKey(
  cryptography: Cryptography,
  key: Uint8Array,
  password: string,
): Promise<Wrapping> {
  const { cipher } = cryptography;
  const derivation = { salt: bytesToHex(cipher.randomBytes(SALT_BYTES)), cost: COST };
  const wrapper = await passwordKey(cryptography, password, derivation);
  return {
    ...derivation,
    wrappedKey: bytesToHex(await sealBlock(cipher, wrapper, KEY_PLACE, key)),
  };
}

/** Null for a wrong password. */
export async function unwrapKey(
  cryptography: Cryptography,
  wrapping: Wrapping,
  password: string,
): Promise<Uint8Array | null> {
  const wrapper = await passwordKey(cryptography, password, wrapping);
  return openBlock(wrapper, KEY_PLACE, hexToBytes(wrapping.wrappedKey));
}
