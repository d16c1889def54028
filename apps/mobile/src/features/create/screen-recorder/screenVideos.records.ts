import * as v from 'valibot';
import { defineRecords } from '@/records/recordSet';

const ScreenVideoSchema = v.object({
  id: v.string(),
  name: v.string(),
  /** A path in the file store. */
  uri: v.string(),
  /** As the user reads it, such as "MP4 720p". */
  format: v.string(),
  durationMs: v.number(),
  bytes: v.number(),
  createdAt: v.number(),
});

export type ScreenVideo = v.InferOutput<typeof ScreenVideoSchema>;

export const screenVideos = defineRecords<ScreenVideo>({
  kind: 'screenVideo',
  version: 1,
  schema: ScreenVideoSchema,
  order: (a, b) => b.createdAt - a.createdAt,
  files: ({ uri }) => [uri],
});
