import * as v from 'valibot';
import { definePreference } from '@/records/preferences';
import { defineRecords } from '@/records/recordSet';

const StepDaySchema = v.object({
  /** The local date, as 2027-03-13. */
  id: v.string(),
  steps: v.number(),
  distanceM: v.number(),
  kcal: v.number(),
  /**
   * On Android, the reading that was counted up to. It is saved with the steps, so that none is
   * counted twice. The highest `serial` is the latest, whatever the clock has done.
   */
  counted: v.optional(
    v.object({ serial: v.number(), boot: v.number(), at: v.number(), count: v.number() }),
  ),
});

export type StepDay = v.InferOutput<typeof StepDaySchema>;

export const stepDays = defineRecords<StepDay>({
  kind: 'stepDay',
  version: 1,
  schema: StepDaySchema,
  order: (a, b) => (a.id < b.id ? 1 : -1),
});

const StepSettingsSchema = v.object({ strideM: v.number(), weightKg: v.number() });

export type StepSettings = v.InferOutput<typeof StepSettingsSchema>;

export const stepSettings = definePreference('stepSettings', StepSettingsSchema, {
  strideM: 0.75,
  weightKg: 70,
});
