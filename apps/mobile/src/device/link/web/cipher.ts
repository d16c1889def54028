import { bytesToHex } from '@noble/hashes/utils.js';
import type { Cipher } from '@toolkit/link';
import { joinUnlessAdjacent } from '@toolkit/link/scratchJoin';

const TAG_BYTES = 16;

/** WebCrypto's types rule out shared memory, which the link never uses. */
const unshared = (bytes: Uint8Array): Uint8Array<ArrayBuffer> => bytes as Uint8Array<ArrayBuffer>;

const gcm = (nonce: Uint8Array, associated: Uint8Array): AesGcmParams => ({
  name: 'AES-GCM',
  iv: unshared(nonce),
  additionalData: unshared(associated),
});

export const cipher: Cipher = {
  randomBytes: (length) => crypto.getRandomValues(new Uint8Array(length)),
  sha256: async (bytes) =>
    bytesToHex(new Uint8Array(await crypto.subtle.digest('SHA-256', unshared(bytes)))),
  async importKey(bytes) {
    const { subtle } = crypto;
    const key = await subtle.importKey('raw', unshared(bytes), 'AES-GCM', false, [
      'encrypt',
      'decrypt',
    ]);
    return {
      async seal(nonce, associated, plain) {
        const sealed = new Uint8Array(
          await subtle.encrypt(gcm(nonce, associated), key, joinUnlessAdjacent(plain)),
        );
        return { ciphertext: sealed.subarray(0, -TAG_BYTES), tag: sealed.subarray(-TAG_BYTES) };
      },
      async open(nonce, associated, { ciphertext, tag }) {
        const sealed = joinUnlessAdjacent([ciphertext, tag]);
        return new Uint8Array(await subtle.decrypt(gcm(nonce, associated), key, sealed));
      },
    };
  },
};
