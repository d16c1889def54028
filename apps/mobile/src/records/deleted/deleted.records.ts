import * as v from 'valibot';
import { defineRecords } from '../recordSet';

const DeletedItemSchema = v.object({
  id: v.string(),
  name: v.string(),
  /** What it is, such as "Drawing". */
  noun: v.string(),
  deletedAt: v.number(),
  /** Of its records and files. */
  bytes: v.number(),
  /** As they were stored, so that their own migrations apply. The first is the item itself. */
  records: v.array(v.object({ kind: v.string(), id: v.string(), text: v.string() })),
  /** Set when only one element of a list in the record was deleted, such as a page of a scan. */
  part: v.optional(v.object({ list: v.string(), id: v.string() })),
  /** Its files and folders. They stay in place, so deleting needs no room and no time. */
  paths: v.array(v.string()),
});

export type DeletedItem = v.InferOutput<typeof DeletedItemSchema>;

export const deletedItems = defineRecords<DeletedItem>({
  kind: 'deletedItem',
  version: 1,
  schema: DeletedItemSchema,
  order: (a, b) => b.deletedAt - a.deletedAt,
});

export const KEPT_DAYS = 30;

/** 0 once its time is up. */
export function daysLeft(deletedAt: number): number {
  const left = Math.ceil(KEPT_DAYS - (Date.now() - deletedAt) / 86_400_000);
  return Math.min(KEPT_DAYS, Math.max(0, left));
}
