import * as v from 'valibot';
import { defineRecords } from '@/records/recordSet';

export const ProfileSchema = v.pipe(
  v.object({
    id: v.string(),
    name: v.string(),
    source: v.picklist(['sensor', 'back', 'front']),
    /** What the reference meter and the uncalibrated source read in the same light. */
    referenceLux: v.number(),
    rawLux: v.number(),
    /** What the source reads when covered. */
    darkLux: v.number(),
    at: v.number(),
  }),
  v.check(({ rawLux, darkLux }) => rawLux > darkLux),
);

export type Profile = v.InferOutput<typeof ProfileSchema>;

export const profiles = defineRecords<Profile>({
  kind: 'lightProfile',
  version: 1,
  schema: ProfileSchema,
  order: (a, b) => a.name.localeCompare(b.name),
});
