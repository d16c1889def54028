import * as v from 'valibot';
import { defineRecords } from '@/records/recordSet';
import { GoalSchema } from './goal';
import { RunSchema } from './timeRun';

const KeptRunSchema = v.object({
  id: v.string(),
  createdAt: v.number(),
  goal: GoalSchema,
  ...RunSchema.entries,
});

export type KeptRun = v.InferOutput<typeof KeptRunSchema>;

export const keptRuns = defineRecords<KeptRun>({
  kind: 'gMeterRun',
  version: 1,
  schema: KeptRunSchema,
  order: (a, b) => b.createdAt - a.createdAt,
});
