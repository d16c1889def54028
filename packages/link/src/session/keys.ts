import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Cipher } from '../ports';
import { Cpace } from './cpace';

const LABEL = 'phone-toolkit link 1';
const CODES = 1_000_000;

export const randomId = (cipher: Cipher): string => bytesToHex(cipher.randomBytes(16));

export function randomCode(cipher: Cipher): string {
  // 48 bits, so that the remainder favours no code by more than a few parts in a billion.
  const number = parseInt(bytesToHex(cipher.randomBytes(6)), 16);
  return String(number % CODES).padStart(6, '0');
}

/** What pairing leaves both ends with. The secret resumes the session in place of the code. */
export interface Pairing {
  peerId: string;
  secret: Uint8Array;
}

export interface CodeExchange {
  share: string;
  /** Throws on a share that no honest peer sends. */
  finish(theirShare: string): Pairing;
}

export function exchangeCode(
  role: 'host' | 'guest',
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
      const key = cpace.key(
        theirs,
        { share: guest, associated: utf8ToBytes('guest') },
        { share: host, associated: utf8ToBytes('host') },
      );
      const derived = hkdf(sha256, key, undefined, utf8ToBytes(`${LABEL} session`), 48);
      return { peerId: bytesToHex(derived.subarray(0, 16)), secret: derived.slice(16) };
    },
  };
}

export interface ConnectionKeys {
  guestProof: string;
  hostProof: string;
  guestKey: Uint8Array;
  hostKey: Uint8Array;
}

/** Fresh values from both ends give every connection, a resumed one too, keys of its own. */
export function connectionKeys(
  secret: Uint8Array,
  guestNonce: string,
  hostNonce: string,
): ConnectionKeys {
  const salt = hexToBytes(guestNonce + hostNonce);
  const derived = hkdf(sha256, secret, salt, utf8ToBytes(`${LABEL} connection`), 128);
  const part = (index: number): Uint8Array => derived.slice(index * 32, index * 32 + 32);
  return {
    guestProof: bytesToHex(part(0)),
    hostProof: bytesToHex(part(1)),
    guestKey: part(2),
    hostKey: part(3),
  };
}
