import { getCalendars, getLocales } from 'expo-localization';

export function decimalMark(): '.' | ',' {
  return getLocales()[0].decimalSeparator === ',' ? ',' : '.';
}

export function prefersImperial(): boolean {
  return getLocales()[0].regionCode === 'US';
}

export function calendarHabits(): { hours24: boolean; mondayFirst: boolean } {
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  // A browser does not tell the system's setting, so its language decides.
  const hours24 =
    uses24hourClock ??
    !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12;
  // Weekdays count from Sunday as 1.
  return { hours24, mondayFirst: Number(firstWeekday) !== 1 };
}

/** The user's language, such as "en-GB". */
export function languageTag(): string {
  return getLocales()[0].languageTag;
}
