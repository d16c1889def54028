import * as v from 'valibot';
import { defineRecords } from '@/records/recordSet';

const DrawingSchema = v.object({
  id: v.string(),
  kind: v.picklist(['scribble', 'paint', 'animation', 'signature']),
  name: v.string(),
  createdAt: v.number(),
  updatedAt: v.number(),
  /** Where the paper was left. */
  camera: v.optional(v.object({ x: v.number(), y: v.number(), zoom: v.number() })),
  symmetry: v.optional(
    v.object({
      centre: v.object({ x: v.number(), y: v.number() }),
      spokes: v.number(),
      mirror: v.boolean(),
    }),
  ),
  /** The same in every copy that was drawn together, so that they can merge again. */
  sharedId: v.optional(v.string()),
  /** Only format 1 set this. Such a drawing is removed at launch. */
  deleted: v.optional(v.boolean()),
});

export type Drawing = v.InferOutput<typeof DrawingSchema>;
export type DrawingKind = Drawing['kind'];

export const drawings = defineRecords<Drawing>({
  kind: 'drawing',
  version: 2,
  migrations: { 1: (drawing) => drawing },
  files: ({ id }) => [folderOf(id)],
  schema: DrawingSchema,
  order: (a, b) => b.updatedAt - a.updatedAt,
});

export const folderOf = (id: string): string => `drawings/${id}`;
export const journalOf = (id: string): string => `${folderOf(id)}/marks.jsonl`;
