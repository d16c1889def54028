import * as v from 'valibot';

export interface Format<T> {
  /** Raise it whenever the schema changes, and add the step from the version before. */
  version: number;
  schema: v.GenericSchema<unknown, T>;
  /** `migrations[n]` turns version n's data into version n + 1's. */
  migrations?: Record<number, (data: unknown) => unknown>;
}

export class LaterRecord extends Error {}

const VersionedRecord = v.object({ v: v.pipe(v.number(), v.integer()), data: v.unknown() });

export function encodeRecord<T>(format: Format<T>, value: T): string {
  const text = JSON.stringify({ v: format.version, data: value });
  // Refuses now what could not be read later, such as NaN, which JSON turns into null.
  decodeRecord(format, text);
  return text;
}

/** Throws for text that is damaged, or that a later release wrote. */
export function decodeRecord<T>(format: Format<T>, text: string): T {
  const stored = v.parse(VersionedRecord, JSON.parse(text));
  if (stored.v > format.version) throw new LaterRecord('A later release stored this record.');
  let { data } = stored;
  for (let version = stored.v; version < format.version; version++) {
    const step = format.migrations?.[version];
    if (!step) throw new Error(`No migration from version ${version}.`);
    data = step(data);
  }
  return v.parse(format.schema, data);
}
