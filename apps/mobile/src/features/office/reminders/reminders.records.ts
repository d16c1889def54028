import * as v from 'valibot';
import { defineRecords } from '@/records/recordSet';

const ListSchema = v.object({ id: v.string(), name: v.string(), createdAt: v.number() });

const ItemSchema = v.object({
  id: v.string(),
  listId: v.string(),
  text: v.string(),
  done: v.boolean(),
  dueAt: v.nullable(v.number()),
  /** New with each due time, so that an alert for the old time is withdrawn. */
  notificationId: v.nullable(v.string()),
  createdAt: v.number(),
});

export type ReminderList = v.InferOutput<typeof ListSchema>;
export type ReminderItem = v.InferOutput<typeof ItemSchema>;

export const reminderLists = defineRecords<ReminderList>({
  kind: 'reminderList',
  version: 1,
  schema: ListSchema,
  order: (a, b) => a.createdAt - b.createdAt,
});

export const reminderItems = defineRecords<ReminderItem>({
  kind: 'reminderItem',
  version: 1,
  schema: ItemSchema,
  order: (a, b) => Number(a.done) - Number(b.done) || a.createdAt - b.createdAt,
});

/** Unticked, with a due time. */
export function isWaiting(
  item: ReminderItem,
): item is ReminderItem & { dueAt: number; notificationId: string } {
  return !item.done && item.dueAt !== null && item.notificationId !== null;
}
