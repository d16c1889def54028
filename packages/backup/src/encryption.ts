import type { Cipher } from '@toolkit/link';
import { CHUNK_BYTES, fromChunks, release, type ByteSource } from './chunks';
import { FormatError } from './errors';
import {
  BLOCK_OVERHEAD,
  KEY_BYTES,
  openBlock,
  sealInParts,
  unwrapKey,
  wrapKey,
  WrappingSchema,
  type Cryptography,
  type Wrapping,
} from './sealing';
import { decodeText, encodeText, padded, parseJson } from './text';

// An encrypted backup is a head with the wrapped key, then a sealed block for each chunk of the tar.
const SIGNATURE = 'PTB1';
const HEAD_BYTES = 512;
export const BLOCK_BYTES = CHUNK_BYTES + BLOCK_OVERHEAD;

/** The last block says that it is, so a file that was cut between two blocks does not open. */
const placeOf = (index: number, isLast: boolean): string => `${index}${isLast ? '/last' : ''}`;

/** The checksum tells a damaged head from a wrong password. */
async function headOf(cipher: Cipher, wrapping: Wrapping): Promise<Uint8Array> {
  const sha256 = await cipher.sha256(encodeText(JSON.stringify(wrapping)));
  return padded(SIGNATURE + JSON.stringify({ ...wrapping, sha256 }), HEAD_BYTES);
}

export interface Encryption {
  head: Uint8Array;
  seal: (chunk: Uint8Array, index: number, isLast: boolean) => Promise<Uint8Array[]>;
}

export async function startEncryption(
  cryptography: Cryptography,
  password: string,
): Promise<Encryption> {
  const { cipher } = cryptography;
  const rawKey = cipher.randomBytes(KEY_BYTES);
  const key = await cipher.importKey(rawKey);
  return {
    head: await headOf(cipher, await wrapKey(cryptography, rawKey, password)),
    seal: (chunk, index, isLast) => sealInParts(cipher, key, placeOf(index, isLast), chunk),
  };
}

export async function isEncrypted(file: ByteSource): Promise<boolean> {
  const signature = decodeText(await file.read(0, SIGNATURE.length));
  if (/^PTB[2-9]$/.test(signature)) throw new FormatError('later');
  return signature === SIGNATURE;
}

/** The tar inside an encrypted backup. Reading a part that was altered throws. */
export async function decrypted(
  cryptography: Cryptography,
  file: ByteSource,
  password: string,
): Promise<ByteSource> {
  const { cipher } = cryptography;
  const head = await file.read(0, HEAD_BYTES);
  const wrapping = parseJson(WrappingSchema, head.subarray(SIGNATURE.length));
  const count = Math.ceil((file.size - HEAD_BYTES) / BLOCK_BYTES);
  if (count < 1 || decodeText(head) !== decodeText(await headOf(cipher, wrapping))) {
    throw new FormatError('damaged');
  }
  const rawKey = await unwrapKey(cryptography, wrapping, password);
  if (!rawKey) throw new FormatError('password');
  const key = await cipher.importKey(rawKey);

  async function open(index: number): Promise<Uint8Array> {
    const offset = HEAD_BYTES + index * BLOCK_BYTES;
    const block = await file.read(offset, Math.min(BLOCK_BYTES, file.size - offset));
    const chunk = await openBlock(key, placeOf(index, index === count - 1), block);
    release(block);
    if (!chunk) throw new FormatError('damaged');
    return chunk;
  }

  return fromChunks((count - 1) * CHUNK_BYTES + (await open(count - 1)).length, open);
}
