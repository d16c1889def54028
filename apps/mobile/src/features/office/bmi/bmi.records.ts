import * as v from 'valibot';
import { defineRecords } from '@/records/recordSet';

const BmiEntrySchema = v.object({
  id: v.string(),
  heightCm: v.number(),
  weightKg: v.number(),
  bmi: v.number(),
  at: v.number(),
});

export type BmiEntry = v.InferOutput<typeof BmiEntrySchema>;

export const bmiEntries = defineRecords<BmiEntry>({
  kind: 'bmi',
  version: 1,
  schema: BmiEntrySchema,
  order: (a, b) => b.at - a.at,
});
