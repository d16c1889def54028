/** The link's own messages, with their schemas. Examples are in `contracts/wire/v2`. */
import * as v from 'valibot';
import { fileErrorCodes } from '../errors';
import { MAX_TEXT_LENGTH } from '../events';

export const PROTOCOL_VERSION = 2;
export const CHUNK_BYTES = 2 ** 20;
export const CHECKSUM_BYTES = 32;
export const MAX_SLICES_PER_MESSAGE = 128;
const MAX_NAME_CHARACTERS = 40;

/** A device's name as others see it. Control characters would steer a terminal, or reorder text. */
export const shortName = (name: string): string =>
  [...name.replace(/[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu, ' ').trim()]
    .slice(0, MAX_NAME_CHARACTERS)
    .join('') || 'Unnamed device';

export const count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
export const hex = (bytes: number): v.GenericSchema<string> =>
  v.pipe(v.string(), v.regex(new RegExp(`^[0-9a-f]{${bytes * 2}}$`)));
const digest = hex(32);
const id = hex(16);

/** A chunk, or its slice from `at` on. The slice that ends it carries the checksums. */
const slice = {
  transferId: count,
  index: count,
  at: count,
  serial: count,
  checksum: v.optional(digest),
  fileChecksum: v.optional(digest),
};

/** A newer peer may know causes that this one does not. */
const cause = v.fallback(v.picklist(fileErrorCodes), 'other');

const fileMeta = v.object({
  transferId: count,
  path: v.string(),
  bytes: count,
  modifiedAt: v.nullable(v.pipe(v.number(), v.finite())),
  mode: v.optional(count),
  isFolder: v.optional(v.boolean()),
  /** It is listed, and not offered. */
  failure: v.optional(cause),
});

export type FileMeta = v.InferOutput<typeof fileMeta>;

/** Read before the rest of `hello`, whose shape another version may change. */
export const versioned = v.object({ version: v.number() });

/** The handshake, which is all that travels in the clear. */
export const clearEvents = {
  hello: v.union([
    v.object({ version: count, nonce: id, share: digest }),
    v.object({ version: count, nonce: id, tag: digest }),
  ]),
  challenge: v.object({ nonce: id, share: v.optional(digest) }),
  join: v.object({ proof: digest }),
  joined: v.object({ proof: digest }),
  refused: v.object({ reason: v.picklist(['wrong-code', 'version', 'full', 'paused', 'removed']) }),
};

/** Kept until confirmed and sent again after a reconnection, so each arrives once and in order. */
export const reliableEvents = {
  'file-meta': v.object({
    offerId: count,
    purpose: v.nullable(v.pipe(v.string(), v.maxLength(200))),
    /** No user at the sender asked for this attempt, so an earlier refusal stands. */
    isAutomatic: v.optional(v.boolean()),
    /** A long offer takes several messages. */
    more: v.boolean(),
    files: v.array(fileMeta),
  }),
  /** Every unfinished file from before this session has now been named in a `file-meta`. */
  'file-list-end': v.object({}),
  /** Asks for checksums, each of a file's first chunks: its `transferId`, and how many. */
  'file-query': v.object({ starts: v.pipe(v.array(v.tuple([count, count])), v.maxLength(10_000)) }),
  /** The answer is in the message's bytes. */
  'file-checksums': v.object({}),
  'file-stored': v.object({ offerId: count, transferId: count, sent: count }),
  'file-accept': v.object({ offerId: count }),
  'file-done': v.object({
    transferIds: v.array(count),
    renamed: v.array(v.object({ transferId: count, savedAs: v.string() })),
  }),
  'file-forget': v.object({ transferIds: v.array(count) }),
  'file-failed': v.object({
    /** Each direction numbers its own offers and files. */
    by: v.picklist(['sender', 'receiver']),
    offerId: count,
    transferIds: v.array(count),
    cause,
  }),
  'file-retry': v.object({ transferIds: v.array(count) }),
  text: v.object({ id, text: v.pipe(v.string(), v.maxLength(MAX_TEXT_LENGTH)) }),
  'text-done': v.object({ id }),
  /** This owner's half of a lasting secret, and the half that it answers. Null declines. */
  remember: v.object({ half: v.nullable(id), answers: v.optional(id) }),
  /** The sender does not remember this device. */
  forget: v.object({}),
};

const profile = {
  peerName: v.pipe(v.string(), v.maxLength(200), v.transform(shortName)),
  abilities: v.pipe(v.array(v.pipe(v.string(), v.maxLength(64))), v.maxLength(200)),
};

export const sealedEvents = {
  ...reliableEvents,
  identity: v.object({ publicKey: digest }),
  /** A guest names the session that it would carry on, and the host the one that holds. */
  greeting: v.object({
    ...profile,
    launchId: id,
    sessionId: v.optional(id),
    advertKey: v.optional(id),
  }),
  profile: v.object(profile),
  /** `heard` counts this connection's messages, and `kept` the session's reliable ones. */
  heartbeat: v.object({ heard: count, kept: count, answer: v.boolean() }),
  bye: v.object({
    reason: v.picklist([
      'left',
      'removed',
      'full',
      'replaced',
      'protocol',
      'waiting',
      'not-admitted',
    ]),
  }),
  /** Small files share a message: the bytes of those `before` come first, in order. */
  chunk: v.object({
    ...slice,
    before: v.optional(
      v.pipe(v.array(v.object({ ...slice, length: count })), v.maxLength(MAX_SLICES_PER_MESSAGE)),
    ),
  }),
  /** Confirms every slice up to `serial`, and that each whole chunk among them is written. */
  'chunk-ack': v.object({ transferId: count, index: count, serial: count }),
  resume: v.object({ transferId: count, sent: count }),
};

export type ClearEvent = keyof typeof clearEvents;
export type ClearPayload<E extends ClearEvent> = v.InferOutput<(typeof clearEvents)[E]>;
export type SealedEvent = keyof typeof sealedEvents;
export type Payload<E extends SealedEvent> = v.InferOutput<(typeof sealedEvents)[E]>;
export type SliceHead = Omit<Payload<'chunk'>, 'before'>;

export type Message = {
  [E in SealedEvent]: {
    event: E;
    payload: Payload<E>;
    bytes: Uint8Array;
    /** A durable message's number in the session, from 1. Otherwise 0. */
    order: number;
  };
}[SealedEvent];

export const tagSchema = id;
