import * as v from 'valibot';
import { defineRecords } from '@/records/recordSet';

const TrackSchema = v.object({
  id: v.string(),
  /** A path in the file store. */
  uri: v.string(),
  title: v.string(),
  artist: v.optional(v.string()),
  durationMs: v.number(),
  /** The imported file's name and size, by which a second import of it is looked for. */
  fileName: v.string(),
  bytes: v.number(),
  addedAt: v.number(),
});

export type Track = v.InferOutput<typeof TrackSchema>;

/** The music library of Music player and Music group, in the order of import. */
export const tracks = defineRecords<Track>({
  kind: 'track',
  version: 1,
  schema: TrackSchema,
  order: (a, b) => a.addedAt - b.addedAt,
  files: ({ uri }) => [uri],
});
