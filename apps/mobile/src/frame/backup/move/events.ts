import { CHUNK_BYTES } from '@toolkit/backup/chunks';
import { ByteCount } from '@toolkit/backup/text';
import { reliableEvent } from '@toolkit/link/events';
import * as v from 'valibot';
import { ToolCountsSchema, type ToolCounts } from '../restore/Tally';

// The new phone reads the old one's entries as it would a backup's. Every event is reliable, so an
// outage only delays an answer.

/** The names and sizes of the entries. They are read as entry 0, and count from 1. */
export const ListingSchema = v.array(v.tuple([v.string(), ByteCount]));

export const offer = reliableEvent('move-offer', v.object({ listingBytes: ByteCount }));

/** For bytes of an entry, or without a range for its digest. */
export const ask = reliableEvent(
  'move-ask',
  v.object({
    id: v.number(),
    entry: v.number(),
    range: v.optional(v.tuple([ByteCount, v.pipe(ByteCount, v.maxValue(CHUNK_BYTES))])),
  }),
);

/** With the bytes, or the digest's text. */
export const answer = reliableEvent('move-answer', v.object({ id: v.number() }));

/** Null when the new phone has stopped, and its owner is choosing again. */
export const progress = reliableEvent(
  'move-progress',
  v.object({ fraction: v.nullable(v.pipe(v.number(), v.minValue(0), v.maxValue(1))) }),
);

export const done = reliableEvent(
  'move-done',
  v.object({ counts: v.pipe(v.array(ToolCountsSchema), v.maxLength(200)) }),
);

export const doneSeen = reliableEvent('move-done-seen', v.object({}));

export interface MoveState {
  /** Null unless items are being copied. */
  fraction: number | null;
  counts?: ToolCounts[];
}
