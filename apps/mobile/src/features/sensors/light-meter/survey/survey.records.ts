import * as v from 'valibot';
import { defineRecords } from '@/records/recordSet';
import { TaskSchema } from '../room/tasks';

/** Both run from 0 to 1, from the plan's top left corner. */
const PlaceSchema = v.object({ x: v.number(), y: v.number() });

const PointSchema = v.object({
  id: v.string(),
  name: v.string(),
  lux: v.number(),
  saturated: v.boolean(),
  source: v.picklist(['sensor', 'back', 'front', 'typed']),
  /** The name of the connected phone that measured it. The source and calibration are then that phone's. */
  phone: v.optional(v.string()),
  /** Null when uncalibrated. Typed points and those of version 1 have none. */
  calibration: v.nullish(v.object({ name: v.string(), gain: v.number() })),
  place: v.optional(PlaceSchema),
  at: v.number(),
});

const PlanSchema = v.object({
  /** Height ÷ width. */
  shape: v.number(),
  /** The id of a JPEG in the survey's folder. Without one the plan is a grid. */
  picture: v.optional(v.pipe(v.string(), v.regex(/^[\w-]+$/))),
  walls: v.array(v.tuple([PlaceSchema, PlaceSchema])),
});

const SurveySchema = v.object({
  id: v.string(),
  name: v.string(),
  task: TaskSchema,
  points: v.array(PointSchema),
  /** Deleted ones too, so that a point that is restored finds its name free. */
  pointsTaken: v.number(),
  plan: v.optional(PlanSchema),
  createdAt: v.number(),
});

export type Place = v.InferOutput<typeof PlaceSchema>;
export type Plan = v.InferOutput<typeof PlanSchema>;
export type Wall = Plan['walls'][number];
export type SurveyPoint = v.InferOutput<typeof PointSchema>;
export type Survey = v.InferOutput<typeof SurveySchema>;
export type Measurement = Pick<
  SurveyPoint,
  'lux' | 'saturated' | 'source' | 'phone' | 'calibration'
>;

export const PLAIN_GRID: Plan = { shape: 1, walls: [] };

const folderOf = (id: string): string => `light-plans/${id}`;
export const picturePath = (surveyId: string, picture: string): string =>
  `${folderOf(surveyId)}/${picture}.jpg`;

/** Version 1 kept no count, so its points' names tell which numbers are used. */
function withPointsTaken(survey: unknown): unknown {
  const { points } = v.parse(v.pick(SurveySchema, ['points']), survey);
  const numbers = points.map(({ name }) => Number(/^Point (\d{1,4})$/.exec(name)?.[1] ?? 0));
  return { ...(survey as object), pointsTaken: Math.max(0, ...numbers) };
}

export const surveys = defineRecords<Survey>({
  kind: 'lightSurvey',
  version: 2,
  schema: SurveySchema,
  migrations: { 1: withPointsTaken },
  order: (a, b) => b.createdAt - a.createdAt,
  files: ({ id }) => [folderOf(id)],
});
