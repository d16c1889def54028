import * as v from 'valibot';
import { defineRecords } from '@/records/recordSet';

export const TaskSchema = v.object({
  label: v.string(),
  lux: v.number(),
  /** The least minimum ÷ mean advised. Only workplaces have one. */
  uniformity: v.optional(v.number()),
});

const PointSchema = v.object({
  id: v.string(),
  name: v.string(),
  lux: v.number(),
  saturated: v.boolean(),
  source: v.picklist(['sensor', 'back', 'front', 'typed']),
  at: v.number(),
});

const SurveySchema = v.object({
  id: v.string(),
  name: v.string(),
  task: TaskSchema,
  points: v.array(PointSchema),
  createdAt: v.number(),
});

export type Task = v.InferOutput<typeof TaskSchema>;
export type SurveyPoint = v.InferOutput<typeof PointSchema>;
export type Survey = v.InferOutput<typeof SurveySchema>;

export const surveys = defineRecords<Survey>({
  kind: 'lightSurvey',
  version: 1,
  schema: SurveySchema,
  order: (a, b) => b.createdAt - a.createdAt,
});
