import * as v from 'valibot';
import { defineRecords } from '@/records/recordSet';

export const ModeSchema = v.picklist(['standard', 'voice', 'high-quality']);

const RecordingSchema = v.object({
  id: v.string(),
  name: v.string(),
  /** A path in the file store. */
  uri: v.string(),
  mode: ModeSchema,
  durationMs: v.number(),
  bytes: v.number(),
  createdAt: v.number(),
});

export type Recording = v.InferOutput<typeof RecordingSchema>;

export const soundRecordings = defineRecords<Recording>({
  kind: 'soundRecording',
  version: 1,
  schema: RecordingSchema,
  order: (a, b) => b.createdAt - a.createdAt,
  files: ({ uri }) => [uri],
});
