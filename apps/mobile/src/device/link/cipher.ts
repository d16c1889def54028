import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';
import type { Cipher } from '@toolkit/link';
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

/** Copies only pieces that do not already lie end to end. The native side copies a view during the call. */
function joined(pieces: readonly Uint8Array[]): Uint8Array {
  const { buffer, byteOffset } = pieces[0] ?? new Uint8Array();
  let length = 0;
  for (const piece of pieces) {
    if (piece.buffer !== buffer || piece.byteOffset !== byteOffset + length)
      return concatBytes(...pieces);
    length += piece.length;
  }
  return new Uint8Array(buffer, byteOffset, length);
}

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
        const sealed = await aesEncryptAsync(joined(plain), key, options);
        const combined = await sealed.combined();
        return {
          ciphertext: combined.subarray(nonce.length, -TAG_BYTES),
          tag: combined.subarray(-TAG_BYTES),
        };
      },
      async open(nonce, additionalData, { ciphertext, tag }) {
        const sealed = AESSealedData.fromCombined(joined([nonce, ciphertext, tag]));
        const plain = await aesDecryptAsync(sealed, key, { additionalData });
        // Android returns its whole output buffer, which a provider may size generously.
        return plain.subarray(0, ciphertext.length);
      },
    };
  },
};
