import { addDays } from 'date-fns/addDays';
import { formatMoment } from '@/core/dates';
import { askToChoose } from '@/ui/dialogs';
import { notify } from '@/ui/notices';
import { reminderItems } from './reminders.records';

const MINUTE_MS = 60_000;
const SNOOZES = [
  { label: '10 minutes', value: (now: number) => now + 10 * MINUTE_MS },
  { label: '1 hour', value: (now: number) => now + 60 * MINUTE_MS },
  { label: 'Until this time tomorrow', value: (now: number) => addDays(now, 1).getTime() },
];

/** The due time and any repeat stay as they are. The caller updates the alerts. */
export async function askAndSnooze(id: string): Promise<void> {
  const message = (await reminderItems.get(id))?.text;
  const until = await askToChoose({ title: 'Snooze', message, options: SNOOZES });
  const item = await reminderItems.get(id);
  if (!until || !item) return;
  const snoozedUntil = until(Date.now());
  await reminderItems.put({ ...item, snoozedUntil });
  notify(`Snoozed until ${formatMoment(snoozedUntil)}`);
}
