import type { JournalPage } from '@toolkit/link';
import * as v from 'valibot';
import { defineRecords } from '@/records/recordSet';

/** Files that were on their way when the app last ran. */
export const unfinishedTransfers = defineRecords<JournalPage>({
  kind: 'unfinishedTransfers',
  version: 1,
  schema: v.object({
    id: v.string(),
    peerId: v.string(),
    direction: v.picklist(['incoming', 'outgoing']),
    files: v.array(
      v.object({
        id: v.string(),
        path: v.string(),
        bytes: v.number(),
        modifiedAt: v.optional(v.number()),
        isFolder: v.optional(v.boolean()),
        batch: v.optional(v.string()),
        reference: v.optional(v.string()),
      }),
    ),
  }),
});

const UnsentTextSchema = v.object({
  id: v.string(),
  peerId: v.string(),
  peerName: v.string(),
  text: v.string(),
  at: v.number(),
  /** It has been shown as not sent, so only the user may send it again. */
  hasFailed: v.optional(v.boolean()),
});

export type UnsentText = v.InferOutput<typeof UnsentTextSchema>;

/** Each is kept until its peer confirms it, or the user gives it up. */
export const unsentTexts = defineRecords<UnsentText>({
  kind: 'unsentText',
  version: 1,
  schema: UnsentTextSchema,
  order: (a, b) => a.at - b.at,
});
