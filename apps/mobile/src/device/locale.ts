import { getLocales } from 'expo-localization';

export function decimalMark(): '.' | ',' {
  return getLocales()[0].decimalSeparator === ',' ? ',' : '.';
}

export function prefersImperial(): boolean {
  return getLocales()[0].regionCode === 'US';
}
