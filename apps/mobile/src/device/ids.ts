import { loadLate } from './loadLate';

export function newId(): string {
  return loadLate(() => require('expo-crypto') as typeof import('expo-crypto')).randomUUID();
}
