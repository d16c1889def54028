import { bytesToHex } from '@noble/hashes/utils.js';
import type { Cipher } from '@toolkit/link';
import { joinUnlessAdjacent } from '@toolkit/link/scratchJoin';
import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
  getRandomValues,
} from 'expo-crypto';

const TAG_BYTES = 16;

/** The native side copies the bytes that it is given during the call, so scratch may hold them. */
export const cipher: Cipher = {
  // getRandomBytes may fall back to Math.random in development.
  randomBytes: (length) => getRandomValues(new Uint8Array(length)),
  sha256: async (bytes) =>
    bytesToHex(
      new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>)),
    ),
  async importKey(bytes) {
    const key = await AESEncryptionKey.import(bytes);
    return {
      async seal(nonce, additionalData, plain) {
        const options = { nonce: { bytes: nonce }, additionalData };
        const sealed = await aesEncryptAsync(joinUnlessAdjacent(plain), key, options);
        const combined = await sealed.combined();
        return {
          ciphertext: combined.subarray(nonce.length, -TAG_BYTES),
          tag: combined.subarray(-TAG_BYTES),
        };
      },
      async open(nonce, additionalData, { ciphertext, tag }) {
        const sealed = AESSealedData.fromCombined(joinUnlessAdjacent([nonce, ciphertext, tag]));
        const plain = await aesDecryptAsync(sealed, key, { additionalData });
        // Android returns its whole output buffer, which a provider may size generously.
        return plain.subarray(0, ciphertext.length);
      },
    };
  },
};
