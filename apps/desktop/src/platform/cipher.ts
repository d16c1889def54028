import {
  createCipheriv,
  createDecipheriv,
  createSecretKey,
  hash,
  randomBytes,
  webcrypto,
} from 'node:crypto';
import type { Cipher } from '@toolkit/link';

// Below this, handing bytes to another thread costs more than hashing them here.
const THREADED_HASH_BYTES = 128 * 1024;

let scratch = Buffer.alloc(0);

/** Sealing is synchronous, so one buffer serves every message and stays in the CPU's cache. */
function joined(pieces: readonly Uint8Array[]): Uint8Array {
  const length = pieces.reduce((sum, piece) => sum + piece.length, 0);
  if (scratch.length < length) scratch = Buffer.allocUnsafeSlow(2 * length);
  let offset = 0;
  for (const piece of pieces) {
    scratch.set(piece, offset);
    offset += piece.length;
  }
  return scratch.subarray(0, length);
}

export const nodeCipher: Cipher = {
  randomBytes,
  async sha256(bytes) {
    if (bytes.length < THREADED_HASH_BYTES) return hash('sha256', bytes);
    return Buffer.from(await webcrypto.subtle.digest('SHA-256', bytes)).toString('hex');
  },
  async importKey(bytes) {
    const key = createSecretKey(bytes);
    return {
      async seal(nonce, associated, plain) {
        const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(associated);
        const ciphertext = cipher.update(joined(plain));
        cipher.final();
        return { ciphertext, tag: cipher.getAuthTag() };
      },
      async open(nonce, associated, { ciphertext, tag }) {
        const decipher = createDecipheriv('aes-256-gcm', key, nonce, { authTagLength: 16 });
        const plain = decipher.setAAD(associated).setAuthTag(tag).update(ciphertext);
        decipher.final();
        return plain;
      },
    };
  },
};
