import { x25519 } from '@noble/curves/ed25519.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Cipher } from '../ports';
import { Cpace } from './cpace';

const LABEL = 'phone-toolkit link 2';
const CODES = 1_000_000;

export type Role = 'host' | 'guest';

const derive = (secret: Uint8Array, salt: Uint8Array, use: string, length = 32): Uint8Array =>
  hkdf(sha256, secret, salt, utf8ToBytes(`${LABEL} ${use}`), length);

export const randomId = (cipher: Cipher, bytes = 16): string =>
  bytesToHex(cipher.randomBytes(bytes));

export function randomCode(cipher: Cipher): string {
  // 48 bits, so that the remainder favours no code by more than a few parts in a billion.
  return String(parseInt(randomId(cipher, 6), 16) % CODES).padStart(6, '0');
}

/** A device's X25519 keys. Like every secret that may be stored, they are in hex. */
export interface Identity {
  secretKey: string;
  publicKey: string;
}

// The library's `getPublicKey` first builds a table, which costs far more than this one use.
const BASE_POINT = '09'.padEnd(64, '0');

const multiply = (cipher: Cipher, secretKey: string, point: string): Uint8Array =>
  (cipher.x25519 ?? x25519.getSharedSecret)(hexToBytes(secretKey), hexToBytes(point));

export function newIdentity(cipher: Cipher): Identity {
  const secretKey = randomId(cipher, 32);
  return { secretKey, publicKey: bytesToHex(multiply(cipher, secretKey, BASE_POINT)) };
}

export const deviceIdOf = (publicKey: string): string =>
  bytesToHex(sha256(hexToBytes(publicKey)).subarray(0, 16));

/** A secret shared with one device, which connects to it in place of a code. */
export interface Pairing {
  peerId: string;
  secret: string;
}

/** Only a device that holds the key that it named arrives at the same secret. */
export function bindIdentities(
  secret: string,
  { cipher, identity }: { cipher: Cipher; identity: Identity },
  theirKey: string,
): Pairing {
  const shared = multiply(cipher, identity.secretKey, theirKey);
  return {
    peerId: deviceIdOf(theirKey),
    secret: bytesToHex(derive(shared, hexToBytes(secret), 'identity')),
  };
}

/** Names a device to whoever shares the secret. To anyone else it is as random as the nonce. */
export const recognitionTag = (secret: string, deviceId: string, nonce: string): string =>
  bytesToHex(hmac(sha256, hexToBytes(secret), utf8ToBytes(`${LABEL} ${deviceId} ${nonce}`)));

export interface CodeExchange {
  share: string;
  /** Gives the secret. Throws on a share that no honest peer sends. */
  finish(theirShare: string): string;
}

export function exchangeCode(
  role: Role,
  code: string,
  guestNonce: string,
  cipher: Cipher,
): CodeExchange {
  const cpace = new Cpace({
    password: utf8ToBytes(code),
    channel: utf8ToBytes(LABEL),
    sessionId: hexToBytes(guestNonce),
    random: cipher.randomBytes(32),
  });
  return {
    share: bytesToHex(cpace.share),
    finish(theirShare) {
      const theirs = hexToBytes(theirShare);
      const [guest, host] = role === 'guest' ? [cpace.share, theirs] : [theirs, cpace.share];
      return bytesToHex(
        cpace.key(
          theirs,
          { share: guest, associated: utf8ToBytes('guest') },
          { share: host, associated: utf8ToBytes('host') },
        ),
      );
    },
  };
}

export interface ConnectionKeys extends Record<Role, { proof: string; key: Uint8Array }> {
  /** For a session that this connection begins. */
  sessionSecret: string;
}

/** Fresh values from both ends give every connection, a resumed one too, keys of its own. */
export function connectionKeys(secret: string, nonces: string): ConnectionKeys {
  const derived = derive(hexToBytes(secret), hexToBytes(nonces), 'connection', 160);
  const part = (index: number): Uint8Array => derived.slice(index * 32, index * 32 + 32);
  return {
    guest: { proof: bytesToHex(part(0)), key: part(1) },
    host: { proof: bytesToHex(part(2)), key: part(3) },
    sessionSecret: bytesToHex(part(4)),
  };
}
