/** A message before it is sealed: its bytes, so that samples stay aligned; its JSON; the JSON's length. */
import * as v from 'valibot';
import { count, sealedEvents, type Message, type SealedEvent } from './messages';

// With a chunk's bytes, it must fit one frame.
const MAX_JSON_BYTES = 768 * 1024;

const encoder = new TextEncoder();
const decoder = new TextDecoder();
const body = v.tuple([count, v.unknown()]);

export interface PackedMessage {
  event: string;
  pieces: readonly Uint8Array[];
}

/** An event that the link does not define. Whoever listens for it checks its payload. */
export interface FeatureMessage extends Pick<Message, 'bytes' | 'order'> {
  event: null;
  name: string;
  payload: unknown;
}

export const lengthOf = (pieces: readonly Uint8Array[]): number =>
  pieces.reduce((sum, { length }) => sum + length, 0);

/** Unsigned and big-endian, filling the last bytes. */
export function numberAsBytes(value: number, length: number): Uint8Array {
  const bytes = new Uint8Array(length);
  for (let rest = value, at = length - 1; rest > 0; rest = Math.floor(rest / 256)) {
    bytes[at--] = rest % 256;
  }
  return bytes;
}

export function packMessage(
  event: string,
  payload: unknown,
  bytes: readonly Uint8Array[] = [],
  order = 0,
): PackedMessage {
  const json = encoder.encode(JSON.stringify([order, payload]));
  if (json.length > MAX_JSON_BYTES) throw new RangeError(`The payload of ${event} is too large.`);
  return { event, pieces: [...bytes, json, numberAsBytes(json.length, 4)] };
}

const isSealedEvent = (event: string): event is SealedEvent => Object.hasOwn(sealedEvents, event);

/** Throws if it is malformed, or is one of the link's own events and does not fit its schema. */
export function unpackMessage(event: string, plain: Uint8Array): Message | FeatureMessage {
  const jsonEnd = plain.length - 4;
  const jsonStart = jsonEnd - new DataView(plain.buffer, plain.byteOffset).getUint32(jsonEnd);
  if (jsonStart < 0) throw new Error('Impossible length');
  const json: unknown = JSON.parse(decoder.decode(plain.subarray(jsonStart, jsonEnd)));
  const [order, payload] = v.parse(body, json, { abortEarly: true });
  const bytes = plain.subarray(0, jsonStart);
  if (!isSealedEvent(event)) return { event: null, name: event, payload, bytes, order };
  const parsed = v.parse(sealedEvents[event], payload, { abortEarly: true });
  return { event, payload: parsed, bytes, order } as Message;
}
