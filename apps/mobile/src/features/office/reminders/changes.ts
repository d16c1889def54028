import { formatMoment } from '@/core/dates';
import { newId } from '@/device/ids';
import { deleteWithUndo, recordsOf } from '@/runtime/deleteWithUndo';
import { offerUndo } from '@/ui/notices';
import { updateAlerts } from './alertSchedule';
import {
  reminderItems,
  reminderLists,
  type ReminderItem,
  type ReminderList,
  type Repeat,
} from './reminders.records';
import { dueTime, repeatFrom, tickedOnce } from './repeat';

export async function createList(name: string): Promise<string> {
  const id = newId();
  await reminderLists.put({ id, name, createdAt: Date.now() });
  return id;
}

export async function saveList(list: ReminderList): Promise<void> {
  await reminderLists.put(list);
  await updateAlerts();
}

export async function deleteList(list: ReminderList): Promise<void> {
  const items = (await reminderItems.all()).filter(({ listId }) => listId === list.id);
  await deleteWithUndo(reminderLists, list, 'List', {
    also: [recordsOf(reminderItems, items)],
    afterwards: updateAlerts,
  });
}

export async function addItem(listId: string, text: string): Promise<string> {
  const id = newId();
  const undated = { dueAt: null, notificationId: null };
  await reminderItems.put({ id, listId, text, done: false, createdAt: Date.now(), ...undated });
  return id;
}

export interface ItemFields extends Pick<ReminderItem, 'text' | 'done' | 'dueAt'> {
  every: Repeat['every'] | null;
}

export const fieldsOf = (item: ReminderItem): ItemFields => ({
  text: item.text,
  done: item.done,
  dueAt: dueTime(item),
  every: item.repeat?.every ?? null,
});

/** A new time ends any snooze, and has a new id so that the old time's alert is withdrawn. */
function retimed(
  item: ReminderItem,
  { dueAt, repeat }: Pick<ReminderItem, 'dueAt' | 'repeat'>,
): ReminderItem {
  return {
    ...item,
    dueAt,
    repeat,
    snoozedUntil: undefined,
    notificationId: dueAt === null ? null : newId(),
  };
}

function edited(item: ReminderItem, edits: Partial<ItemFields>): ReminderItem {
  const before = fieldsOf(item);
  const { text, done, dueAt, every } = { ...before, ...edits };
  if (dueAt === before.dueAt && every === before.every) return { ...item, text, done };
  const repeat = every && dueAt !== null ? repeatFrom(dueAt, every) : undefined;
  return retimed({ ...item, text, done }, { dueAt, repeat });
}

async function putAndAlert(item: ReminderItem): Promise<void> {
  await reminderItems.put(item);
  await updateAlerts();
}

export async function saveItem(item: ReminderItem, edits: Partial<ItemFields>): Promise<void> {
  const next = edited(item, edits);
  if ((item.dueAt ?? next.dueAt) === null) return reminderItems.put(next);
  if (!next.done || !next.repeat) return putAndAlert(next);
  const unticked = { ...next, done: false };
  const later = tickedOnce(next.repeat, Date.now());
  await putAndAlert(retimed(unticked, later));
  offerUndo(`Done. Next: ${formatMoment(later.dueAt)}`, () => putAndAlert(unticked));
}

export function deleteItem(item: ReminderItem): Promise<void> {
  return deleteWithUndo(reminderItems, item, 'Item', { afterwards: updateAlerts });
}
