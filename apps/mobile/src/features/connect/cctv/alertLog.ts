import { ObservableValue } from '@toolkit/link/observable';
import { fileStamp } from '@/core/dates';
import { files } from '@/device/files';
import type { LocalFile } from '@/device/files/types';
import { newId } from '@/device/ids';
import type { AlertCause } from './events';

export interface LoggedAlert {
  id: string;
  cause: AlertCause;
  /** Epoch milliseconds. */
  at: number;
  picture: LocalFile | null;
}

export const CAUSE_NAMES: Record<AlertCause, string> = { noise: 'Noise', movement: 'Movement' };
export const ALERTS_KEPT = 50;

/** The newest first. They outlast the meeting, and go when the app is closed. */
export const alertLog = new ObservableValue<readonly LoggedAlert[]>([]);

const pathOf = (id: string): string => `tmp/${id}.jpg`;

export async function keepNewestAlerts(count: number): Promise<void> {
  const dropped = alertLog.get().slice(count);
  alertLog.set(alertLog.get().slice(0, count));
  await Promise.all(dropped.map(({ id }) => files.remove(pathOf(id))));
}

/** It is listed at once, so that a full disk costs only its picture. */
export async function logAlert(cause: AlertCause, at: number, jpeg: Uint8Array): Promise<void> {
  const id = newId();
  alertLog.set([{ id, cause, at, picture: null }, ...alertLog.get()]);
  if (jpeg.length > 0) {
    await files.write(pathOf(id), new Uint8Array(jpeg));
    const picture = await files.open(pathOf(id), `${CAUSE_NAMES[cause]} ${fileStamp(at)}.jpg`);
    alertLog.set(alertLog.get().map((alert) => (alert.id === id ? { ...alert, picture } : alert)));
  }
  await keepNewestAlerts(ALERTS_KEPT);
}
