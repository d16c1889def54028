import { getCalendars, getLocales } from 'expo-localization';

export function decimalMark(): '.' | ',' {
  return getLocales()[0].decimalSeparator === ',' ? ',' : '.';
}

export function prefersImperial(): boolean {
  return getLocales()[0].regionCode === 'US';
}

export function calendarHabits(): { hours24: boolean; mondayFirst: boolean } {
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  // Weekdays count from Sunday as 1. A browser gives neither answer.
  return { hours24: uses24hourClock ?? true, mondayFirst: Number(firstWeekday) !== 1 };
}

/** The user's language, such as "en-GB". */
export function languageTag(): string {
  return getLocales()[0].languageTag;
}
