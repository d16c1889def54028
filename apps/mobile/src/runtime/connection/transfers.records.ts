import * as v from 'valibot';
import { privatePathOf } from '@/device/received/privateTarget';
import { definePreference } from '@/records/preferences';
import { defineRecords } from '@/records/recordSet';

const PastTransferSchema = v.object({
  id: v.string(),
  direction: v.picklist(['incoming', 'outgoing']),
  peerName: v.string(),
  fileName: v.string(),
  bytes: v.number(),
  /** The link's own, which `sha256sum` does not give for every file. */
  checksum: v.string(),
  sha256: v.optional(v.string()),
  /** For an entry that is a text or an empty folder, and no file. */
  text: v.optional(v.string()),
  isFolder: v.optional(v.boolean()),
  /** Null for a file that was sent. */
  location: v.nullable(v.string()),
  at: v.number(),
});

export type PastTransfer = v.InferOutput<typeof PastTransferSchema>;

/** Files and texts that arrived whole, at either end. */
export const transferHistory = defineRecords<PastTransfer>({
  kind: 'transfer',
  version: 1,
  schema: PastTransferSchema,
  order: (a, b) => b.at - a.at,
  // A folder that came empty may hold other entries' files by now.
  files: ({ location, isFolder }) => (isFolder ? [] : [privatePathOf(location ?? '') ?? []].flat()),
  flush: true,
});

/** Android only. */
export const receivingFolder = definePreference(
  'receivingFolder',
  v.nullable(v.object({ uri: v.string(), name: v.string() })),
  null,
);
