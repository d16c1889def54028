import type { Alert, AlertListener, Alerts } from './types';

/** Timers stand still while a computer sleeps, so the clock is read again this often. */
const LONGEST_WAIT_MS = 30_000;

let coming: Alert[] = [];
let timer: ReturnType<typeof setTimeout> | undefined;
let listener: AlertListener | undefined;
const showing = new Map<string, Notification>();

/** Null where a page may show none: iOS has no such class, and on Android its constructor throws. */
function notificationOf({ id, title, body }: Alert): Notification | null {
  try {
    if (Notification.permission !== 'granted') return null;
    return new Notification(title, { body, tag: id, requireInteraction: true });
  } catch {
    return null;
  }
}

function fire(alert: Alert): void {
  const shown = notificationOf(alert);
  if (!shown) return;
  shown.onclick = () => {
    window.focus();
    shown.close();
    listener?.responded(alert.id, 'open');
  };
  showing.set(alert.id, shown);
}

function fireAndWait(): void {
  clearTimeout(timer);
  const now = Date.now();
  const due = coming.filter(({ at }) => at <= now);
  coming = coming.filter(({ at }) => at > now);
  if (coming.length > 0) {
    const wait = coming.reduce((least, { at }) => Math.min(least, at - now), LONGEST_WAIT_MS);
    timer = setTimeout(fireAndWait, wait);
  }
  if (due.length > 0) listener?.due(due.map(({ id }) => id));
  due.forEach(fire);
}

export const alerts: Alerts = {
  fireWhenClosed: false,
  async keepOnly(wanted, { afresh, announcedUntil }) {
    const since = afresh ? Math.min(announcedUntil, Date.now()) : Date.now();
    const unfired = new Set(coming.map(({ id }) => id));
    coming = wanted.filter(({ id, at }) => at > since || unfired.has(id));
    for (const [id, shown] of showing) {
      if (wanted.some((alert) => alert.id === id)) continue;
      shown.close();
      showing.delete(id);
    }
    fireAndWait();
  },
  listen(next) {
    listener = next;
  },
  areExact: () => true,
  openExactSettings: () => Promise.reject(new Error('A browser has no setting for exact alarms.')),
};
