import * as v from 'valibot';
import { defineRecords } from '@/records/recordSet';

const MarksSchema = v.pipe(v.array(v.pipe(v.number(), v.gtValue(0))), v.nonEmpty());

const CameraSchema = v.object({
  id: v.string(),
  name: v.string(),
  /** In seconds. */
  shutters: MarksSchema,
  bulb: v.boolean(),
  /** F-numbers. */
  apertures: MarksSchema,
});

const FrameSchema = v.object({
  id: v.string(),
  number: v.number(),
  /** As their marks are written, such as "f/8" and "1/125 s". */
  aperture: v.string(),
  shutter: v.string(),
  iso: v.number(),
  ev100: v.number(),
  /** Both in stops. */
  filter: v.number(),
  compensation: v.number(),
  note: v.string(),
  at: v.number(),
});

const RollSchema = v.object({
  id: v.string(),
  name: v.string(),
  /** The photo settings that loading it brings back. */
  film: v.string(),
  iso: v.number(),
  camera: v.string(),
  frames: v.array(FrameSchema),
  createdAt: v.number(),
});

export type FilmCamera = v.InferOutput<typeof CameraSchema>;
export type Frame = v.InferOutput<typeof FrameSchema>;
export type Roll = v.InferOutput<typeof RollSchema>;

export const filmCameras = defineRecords<FilmCamera>({
  kind: 'filmCamera',
  version: 1,
  schema: CameraSchema,
  order: (a, b) => a.name.localeCompare(b.name),
});

export const rolls = defineRecords<Roll>({
  kind: 'filmRoll',
  version: 1,
  schema: RollSchema,
  order: (a, b) => b.createdAt - a.createdAt,
});
