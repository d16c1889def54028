import * as v from 'valibot';
import { FormatError } from './errors';

export const encodeText = (text: string): Uint8Array => new TextEncoder().encode(text);
export const decodeText = (bytes: Uint8Array): string => new TextDecoder().decode(bytes);

/** Text, and then spaces up to a multiple of `unit` bytes. */
export function padded(text: string, unit: number): Uint8Array {
  const bytes = encodeText(text);
  const whole = new Uint8Array(Math.ceil(bytes.length / unit) * unit).fill(0x20);
  whole.set(bytes);
  return whole;
}

export const ByteCount = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

/** Throws `damaged` unless the bytes are JSON that fits the schema. */
export function parseJson<T>(schema: v.GenericSchema<unknown, T>, bytes: Uint8Array): T {
  try {
    return v.parse(schema, JSON.parse(decodeText(bytes)));
  } catch {
    throw new FormatError('damaged');
  }
}
