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
