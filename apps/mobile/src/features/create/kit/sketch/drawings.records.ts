import * as v from 'valibot';
import { defineRecords } from '@/records/recordSet';

const DrawingSchema = v.object({
  id: v.string(),
  kind: v.picklist(['scribble', 'paint', 'animation']),
  name: v.string(),
  createdAt: v.number(),
  updatedAt: v.number(),
  /** Where the paper was at the last edit. */
  camera: v.optional(v.object({ x: v.number(), y: v.number(), zoom: v.number() })),
  symmetry: v.optional(
    v.object({
      centre: v.object({ x: v.number(), y: v.number() }),
      spokes: v.number(),
      mirror: v.boolean(),
    }),
  ),
  /** Only format 1 marked a deleted drawing so. `purgeDeleted` removes it at launch. */
  deleted: v.optional(v.boolean()),
});

export type Drawing = v.InferOutput<typeof DrawingSchema>;
export type DrawingKind = Drawing['kind'];

export const drawings = defineRecords<Drawing>({
  kind: 'drawing',
  version: 1,
  schema: DrawingSchema,
  order: (a, b) => b.updatedAt - a.updatedAt,
  files: ({ id }) => [folderOf(id)],
});

export const folderOf = (id: string): string => `drawings/${id}`;
export const journalOf = (id: string): string => `${folderOf(id)}/marks.jsonl`;
