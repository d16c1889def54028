/** CPace over ristretto255 with SHA-512, in the initiator and responder setting of the CFRG draft. */
import { ristretto255, ristretto255_hasher } from '@noble/curves/ed25519.js';
import { bytesToNumberLE } from '@noble/curves/utils.js';
import { sha512 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

const DOMAIN = utf8ToBytes('CPaceRistretto255');
const KEY_DOMAIN = utf8ToBytes('CPaceRistretto255_ISK');
const HASH_BLOCK_BYTES = 128;
const SCALAR_MASK = (1n << 252n) - 1n;

/** The draft's `lv_cat`. Every field here is under 128 bytes, so its length takes one byte. */
const withLengths = (...fields: Uint8Array[]): Uint8Array =>
  concatBytes(...fields.flatMap((field) => [Uint8Array.of(field.length), field]));

export interface CpaceInput {
  password: Uint8Array;
  channel: Uint8Array;
  sessionId: Uint8Array;
  /** 32 fresh random bytes. */
  random: Uint8Array;
}

export interface CpaceMessage {
  share: Uint8Array;
  associated: Uint8Array;
}

export class Cpace {
  readonly share: Uint8Array;
  private readonly scalar: bigint;

  constructor(private readonly input: CpaceInput) {
    const { password, channel, sessionId, random } = input;
    const padding = new Uint8Array(HASH_BLOCK_BYTES - 3 - password.length - DOMAIN.length);
    const seed = sha512(withLengths(DOMAIN, password, padding, channel, sessionId));
    const generator = ristretto255_hasher.deriveToCurve?.(seed);
    if (!generator) throw new Error('@noble/curves has no deriveToCurve');
    this.scalar = bytesToNumberLE(random) & SCALAR_MASK;
    this.share = generator.multiply(this.scalar).toBytes();
  }

  /** Throws if the other end's share is not a point, or is the neutral one. */
  key(theirShare: Uint8Array, initiator: CpaceMessage, responder: CpaceMessage): Uint8Array {
    const point = ristretto255.Point.fromBytes(theirShare).multiply(this.scalar);
    if (point.is0()) throw new Error('Neutral share');
    return sha512(
      concatBytes(
        withLengths(KEY_DOMAIN, this.input.sessionId, point.toBytes()),
        withLengths(initiator.share, initiator.associated, responder.share, responder.associated),
      ),
    );
  }
}
