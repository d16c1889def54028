import * as v from 'valibot';
import { defineRecords } from '@/records/recordSet';

const Day = v.pipe(v.string(), v.isoDate());

const CountdownSchema = v.object({
  id: v.string(),
  label: v.string(),
  fromDate: Day,
  toDate: Day,
  /** Counts from whichever day it is now, in place of `fromDate`. */
  fromToday: v.boolean(),
});

export type Countdown = v.InferOutput<typeof CountdownSchema>;

export const countdowns = defineRecords<Countdown>({
  kind: 'countdown',
  version: 1,
  schema: CountdownSchema,
  order: (a, b) => Date.parse(a.toDate) - Date.parse(b.toDate),
});
