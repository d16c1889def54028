import { AppState } from 'react-native';
import * as v from 'valibot';
import { oneAtATime } from '@/core/async';
import { alerts } from '@/device/alerts';
import type { Alert } from '@/device/alerts/types';
import { report } from '@/device/report';
import { definePreference } from '@/records/preferences';
import { openTool } from '@/runtime/navigation';
import { attempt, notify } from '@/ui/notices';
import { isWaiting, reminderItems, reminderLists, type ReminderItem } from './reminders.records';
import { nextTimes } from './repeat';
import { askAndSnooze } from './snooze';

/** The systems' own repeats cannot start on a later day, or skip one that was ticked early. */
const REPEATS_AHEAD = 60;

/** In a browser: what fell due after this, while the page was closed, has not been announced. */
const announcedUntil = definePreference('reminders.announcedUntil', v.nullable(v.number()), null);

let started = false;
/** Whether the alerts were exact when last set. Undefined until they are first set in this run. */
let wereExact: boolean | undefined;
const inTurn = oneAtATime();

function alertsOf(item: ReminderItem): Alert[] {
  if (!isWaiting(item)) return [];
  const { notificationId, dueAt, repeat, snoozedUntil } = item;
  const words = { title: item.text, body: reminderLists.peek(item.listId)?.name ?? 'Reminder' };
  const at = (time: number): Alert => ({ ...words, id: `${notificationId}@${time}`, at: time });
  const due = repeat
    ? nextTimes(repeat, Date.now(), REPEATS_AHEAD).map((time, index) => ({
        ...at(time),
        moreFollow: index === REPEATS_AHEAD - 1,
      }))
    : [{ ...words, id: notificationId, at: dueAt }];
  if (snoozedUntil === undefined) return due;
  // The snooze takes the place of the alert that is showing.
  return [
    ...due.filter((alert) => alert.at > Math.min(snoozedUntil, Date.now())),
    at(snoozedUntil),
  ];
}

async function itemsOfAlerts(ids: string[]): Promise<ReminderItem[]> {
  const owners = ids.map((id) => id.split('@')[0]);
  return (await reminderItems.all()).filter(({ notificationId }) =>
    owners.includes(notificationId ?? ''),
  );
}

function openItem({ id, listId }: ReminderItem): void {
  openTool('reminders', { view: 'list', item: listId });
  openTool('reminders', { view: 'item', item: id });
}

export async function snoozeItem(id: string): Promise<void> {
  await askAndSnooze(id);
  await updateAlerts();
}

async function respond(alertId: string, action: 'open' | 'snooze'): Promise<void> {
  const [item] = await itemsOfAlerts([alertId]);
  if (!item) openTool('reminders');
  else if (action === 'snooze') await snoozeItem(item.id);
  else openItem(item);
}

async function cameDue(alertIds: string[]): Promise<void> {
  const items = alerts.fireWhenClosed ? [] : await itemsOfAlerts(alertIds);
  const [first] = items;
  if (first) {
    const run = (): void => (items.length === 1 ? openItem(first) : openTool('reminders'));
    notify(`Reminder: ${items.map(({ text }) => text).join(' · ')}`, { label: 'Open', run });
  }
  // Their places are free for the next in line.
  await updateAlerts();
}

function start(): void {
  started = true;
  alerts.listen({
    responded: (id, action) => attempt(() => respond(id, action)),
    due: (ids) => void cameDue(ids).catch(report),
  });
  // The user may have changed a permission or the time zone, and fired alerts have made room.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') updateAlerts().catch(report);
  });
}

async function setAlerts(): Promise<void> {
  const [items] = await Promise.all([reminderItems.all(), reminderLists.load()]);
  const wanted = items.flatMap(alertsOf);
  if (!started && wanted.length > 0) start();
  const [exact, now] = [alerts.areExact(), Date.now()];
  await alerts.keepOnly(wanted, {
    afresh: exact !== wereExact,
    announcedUntil: announcedUntil.get() ?? now,
  });
  wereExact = exact;
  if (!alerts.fireWhenClosed) announcedUntil.set(now).catch(report);
}

/** Makes the system's alerts match the stored items, which are the one source of truth. */
export function updateAlerts(): Promise<void> {
  return inTurn(setAlerts);
}
