import * as v from 'valibot';
import { defineRecords } from '@/records/recordSet';

const SpeedTestResultSchema = v.object({
  id: v.string(),
  downMbps: v.number(),
  upMbps: v.number(),
  pingMs: v.number(),
  server: v.string(),
  at: v.number(),
});

export type SpeedTestResult = v.InferOutput<typeof SpeedTestResultSchema>;

export const speedTestResults = defineRecords<SpeedTestResult>({
  kind: 'speedTest',
  version: 1,
  schema: SpeedTestResultSchema,
  order: (a, b) => b.at - a.at,
});
