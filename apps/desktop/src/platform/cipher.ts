import {
  createCipheriv,
  createDecipheriv,
  createPrivateKey,
  createPublicKey,
  createSecretKey,
  diffieHellman,
  hash,
  randomBytes,
  webcrypto,
} from 'node:crypto';
import type { Cipher } from '@toolkit/link';
import { joinInScratch } from '@toolkit/link/scratchJoin';

// Below this, handing bytes to another thread costs more than hashing them here.
const THREADED_HASH_BYTES = 128 * 1024;

// What precedes the key's 32 bytes (RFC 8410, section 7).
const PKCS8_X25519 = Buffer.from('302e020100300506032b656e04220420', 'hex');

export const nodeCipher: Cipher = {
  randomBytes,
  async sha256(bytes) {
    if (bytes.length < THREADED_HASH_BYTES) return hash('sha256', bytes);
    return Buffer.from(await webcrypto.subtle.digest('SHA-256', bytes)).toString('hex');
  },
  x25519(secret, point) {
    const key = { kty: 'OKP', crv: 'X25519', x: Buffer.from(point).toString('base64url') };
    return diffieHellman({
      privateKey: createPrivateKey({
        key: Buffer.concat([PKCS8_X25519, secret]),
        format: 'der',
        type: 'pkcs8',
      }),
      publicKey: createPublicKey({ key, format: 'jwk' }),
    });
  },
  async importKey(bytes) {
    const key = createSecretKey(bytes);
    return {
      async seal(nonce, associated, plain) {
        const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(associated);
        const ciphertext = cipher.update(joinInScratch(plain));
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
