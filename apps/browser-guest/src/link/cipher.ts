import { gcm } from '@noble/ciphers/aes.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes, randomBytes } from '@noble/hashes/utils.js';
import type { Cipher } from '@toolkit/link';

const TAG_BYTES = 16;

/** In JavaScript, since a page from a LAN address is not a secure context and has no `crypto.subtle`. */
export const cipher: Cipher = {
  randomBytes,
  sha256: async (bytes) => bytesToHex(sha256(bytes)),
  importKey: async (key) => ({
    async seal(nonce, associated, plain) {
      const sealed = gcm(key, nonce, associated).encrypt(concatBytes(...plain));
      return { ciphertext: sealed.subarray(0, -TAG_BYTES), tag: sealed.subarray(-TAG_BYTES) };
    },
    open: async (nonce, associated, { ciphertext, tag }) =>
      gcm(key, nonce, associated).decrypt(concatBytes(ciphertext, tag)),
  }),
};
