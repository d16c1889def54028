/** A local time as if it were UTC, so that a kept formatter outlives a change of time zone. */
const wallClock = (epochMs: number): number =>
  epochMs - new Date(epochMs).getTimezoneOffset() * 60_000;

let moments: Intl.DateTimeFormat | undefined;

/** A date and time in the user's locale. The formatter is kept, as making one is slow in Hermes. */
export function formatMoment(epochMs: number): string {
  moments ??= new Intl.DateTimeFormat(undefined, {
    dateStyle: 'medium',
    timeStyle: 'short',
    timeZone: 'UTC',
  });
  return moments.format(wallClock(epochMs));
}

/** "2027-03-13 14.05.09" in local time, for the names of exported files. */
export function fileStamp(epochMs: number): string {
  return new Date(wallClock(epochMs))
    .toISOString()
    .slice(0, 19)
    .replace('T', ' ')
    .replace(/:/g, '.');
}

let days: Intl.DateTimeFormat | undefined;

/** The local day of a moment. The formatter is in UTC, so it outlives a change of time zone. */
export function formatDay(date: Date): string {
  days ??= new Intl.DateTimeFormat(undefined, { dateStyle: 'medium', timeZone: 'UTC' });
  return days.format(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));
}

export function formatTimeOfDay(date: Date): string {
  return date.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}
