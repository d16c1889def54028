import * as v from 'valibot';
import { defineRecords } from '@/records/recordSet';
import { filesOf, summariesOf } from './rows';

const ChannelSchema = v.object({ name: v.string(), unit: v.string() });

const RecordingSchema = v.object({
  id: v.string(),
  tool: v.string(),
  name: v.string(),
  createdAt: v.number(),
  start: v.nullable(v.object({ epochMs: v.number(), written: v.boolean() })),
  channels: v.array(ChannelSchema),
  /** Each value stands until the next, instead of sloping towards it. */
  holds: v.boolean(),
  durationS: v.number(),
  /** `growing` while it is made, and `recovered` if the app was killed then. */
  state: v.picklist(['growing', 'saved', 'recovered', 'imported']),
  /** What its tool needs to read it later, such as the sensor's range. */
  notes: v.record(v.string(), v.union([v.number(), v.string(), v.array(v.number())])),
});

export type Channel = v.InferOutput<typeof ChannelSchema>;
export type Recording = v.InferOutput<typeof RecordingSchema>;
/** What all of one tool's recordings have in common. */
export type RecordingFormat = Pick<Recording, 'tool' | 'channels' | 'holds'>;

export const recordings = defineRecords<Recording>({
  kind: 'sensorRecording',
  version: 1,
  schema: RecordingSchema,
  order: (a, b) => b.createdAt - a.createdAt,
  files: ({ id }) => [...filesOf(id), ...summariesOf(id)],
});
