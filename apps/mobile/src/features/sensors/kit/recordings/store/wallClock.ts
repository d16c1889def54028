import type { SeriesStart } from '@/core/tables/series';

/** How far the clock on the wall was ahead of UTC. A written time is already the wall's. */
function zoneMs({ written }: SeriesStart, epochMs: number): number {
  return written ? 0 : -new Date(epochMs).getTimezoneOffset() * 60_000;
}

/** The time on the wall, `seconds` into a recording, as a date whose UTC fields show it. */
export function wallClock(start: SeriesStart, seconds: number): Date {
  const epochMs = start.epochMs + Math.round(seconds * 1000);
  return new Date(epochMs + zoneMs(start, epochMs));
}

/** ISO 8601, with its zone unless it was written without one. */
export function isoMoment(start: SeriesStart, seconds: number): string {
  const wall = wallClock(start, seconds).toISOString().slice(0, -1);
  if (start.written) return wall;
  const zone = zoneMs(start, start.epochMs + seconds * 1000);
  return `${wall}${zone < 0 ? '-' : '+'}${new Date(Math.abs(zone)).toISOString().slice(11, 16)}`;
}

let days: Intl.DateTimeFormat | undefined;

/** "Mon 28 Aug", for a date from `wallClock`. */
export function formatWallDay(wall: Date): string {
  days ??= new Intl.DateTimeFormat(undefined, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    timeZone: 'UTC',
  });
  return days.format(wall);
}
