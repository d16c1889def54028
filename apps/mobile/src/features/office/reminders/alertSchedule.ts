import { AppState } from 'react-native';
import { oneAtATime } from '@/core/async';
import { alerts } from '@/device/alerts';
import { report } from '@/device/report';
import { openTool } from '@/runtime/navigation';
import { notify } from '@/ui/notices';
import { isWaiting, reminderItems, reminderLists, type ReminderItem } from './reminders.records';

let started = false;
/** Whether the alerts were exact when last set. Undefined until they are first set in this run. */
let wereExact: boolean | undefined;
const inTurn = oneAtATime();

async function itemOfAlert(id: string): Promise<ReminderItem | undefined> {
  return (await reminderItems.all()).find(({ notificationId }) => notificationId === id);
}

async function openItem(alertId: string): Promise<void> {
  const item = await itemOfAlert(alertId);
  if (!item) return openTool('reminders');
  openTool('reminders', { view: 'list', item: item.listId });
  openTool('reminders', { view: 'item', item: item.id });
}

async function cameDue(alertId: string): Promise<void> {
  // Its place is free for the next in line.
  if (alerts.fireWhenClosed) return updateAlerts();
  const item = await itemOfAlert(alertId);
  if (item) notify(`Due now: ${item.text}`, { label: 'Open', run: () => openItem(alertId) });
}

function start(): void {
  started = true;
  alerts.listen({
    opened: (id) => void openItem(id).catch(report),
    due: (id) => void cameDue(id).catch(report),
  });
  // The user may have changed a permission, and alerts that fired have made room for later ones.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') updateAlerts().catch(report);
  });
}

async function setAlerts(): Promise<void> {
  const [items] = await Promise.all([reminderItems.all(), reminderLists.load()]);
  const wanted = items.filter(isWaiting).map(({ notificationId, dueAt, text, listId }) => ({
    id: notificationId,
    at: dueAt,
    title: text,
    body: reminderLists.peek(listId)?.name ?? 'Reminder',
  }));
  if (!started && wanted.length > 0) start();
  const exact = alerts.areExact();
  await alerts.keepOnly(wanted, exact !== wereExact);
  wereExact = exact;
}

/** Makes the system's alerts match the stored items, which are the one source of truth. */
export function updateAlerts(): Promise<void> {
  return inTurn(setAlerts);
}
