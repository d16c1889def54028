import * as v from 'valibot';
import { defineRecords } from '@/records/recordSet';

const finite = v.pipe(v.number(), v.finite());
export const VectorSchema = v.object({ x: finite, y: finite, z: finite });

export const CalibrationSchema = v.object({
  /** The sensor, or the tool where the correction is the tool's own. */
  id: v.string(),
  /** A reading is `raw * factor + offset`, in the sensor's base unit. */
  offset: finite,
  factor: v.optional(finite),
  /** For three axes, each is `(raw - bias) * gain`. */
  bias: v.optional(VectorSchema),
  gain: v.optional(VectorSchema),
  /** How far the other two axes are from square, about each axis. */
  skew: v.optional(VectorSchema),
  /** The RMS error that was left, in the base unit. */
  residual: v.optional(finite),
  at: v.number(),
});

export type Calibration = v.InferOutput<typeof CalibrationSchema>;

export const calibrations = defineRecords<Calibration>({
  kind: 'sensorCalibration',
  version: 1,
  schema: CalibrationSchema,
});
