import * as v from 'valibot';
import { defineRecords } from '@/records/recordSet';

const ListSchema = v.object({ id: v.string(), name: v.string(), createdAt: v.number() });

export const EVERY = ['day', 'week', 'month', 'year'] as const;

const RepeatSchema = v.object({
  every: v.picklist(EVERY),
  /** The first time, as `2027-03-13T09:00`, in whichever zone the phone is. */
  from: v.pipe(v.string(), v.isoDateTime()),
  /** How many of its times are over. */
  done: v.pipe(v.number(), v.integer(), v.minValue(0)),
});

const ItemSchema = v.object({
  id: v.string(),
  listId: v.string(),
  text: v.string(),
  done: v.boolean(),
  dueAt: v.nullable(v.number()),
  /** New with each due time, so that an alert for the old time is withdrawn. */
  notificationId: v.nullable(v.string()),
  createdAt: v.number(),
  repeat: v.optional(RepeatSchema),
  snoozedUntil: v.optional(v.number()),
});

export type Repeat = v.InferOutput<typeof RepeatSchema>;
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
  version: 2,
  migrations: { 1: (data) => data },
  schema: ItemSchema,
  order: (a, b) => Number(a.done) - Number(b.done) || a.createdAt - b.createdAt,
});

/** Unticked, with a due time. */
export function isWaiting(
  item: ReminderItem,
): item is ReminderItem & { dueAt: number; notificationId: string } {
  return !item.done && item.dueAt !== null && item.notificationId !== null;
}
