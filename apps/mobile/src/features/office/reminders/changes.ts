import { newId } from '@/device/ids';
import { deleteWithUndo, recordsOf } from '@/runtime/deleteWithUndo';
import { updateAlerts } from './alertSchedule';
import {
  reminderItems,
  reminderLists,
  type ReminderItem,
  type ReminderList,
} from './reminders.records';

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

export type ItemEdits = Partial<Pick<ReminderItem, 'text' | 'done' | 'dueAt'>>;

export async function saveItem(item: ReminderItem, edits: ItemEdits = {}): Promise<void> {
  const next = { ...item, ...edits };
  if (next.dueAt !== item.dueAt) next.notificationId = next.dueAt === null ? null : newId();
  await reminderItems.put(next);
  if ((item.dueAt ?? next.dueAt) !== null) await updateAlerts();
}

export function deleteItem(item: ReminderItem): Promise<void> {
  return deleteWithUndo(reminderItems, item, 'Item', { afterwards: updateAlerts });
}
