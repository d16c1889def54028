import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'node:crypto';
import type { Cipher } from '../ports';

/** Uses no other thread, so virtual time never runs ahead of it. */
export const testCipher: Cipher = {
  randomBytes,
  sha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
  importKey: async (key) => ({
    async seal(nonce, associated, plain) {
      const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(associated);
      const ciphertext = Buffer.concat([
        ...plain.map((piece) => cipher.update(piece)),
        cipher.final(),
      ]);
      return { ciphertext, tag: cipher.getAuthTag() };
    },
    async open(nonce, associated, { ciphertext, tag }) {
      const decipher = createDecipheriv('aes-256-gcm', key, nonce).setAAD(associated);
      const plain = decipher.setAuthTag(tag).update(ciphertext);
      decipher.final();
      return plain;
    },
  }),
};
