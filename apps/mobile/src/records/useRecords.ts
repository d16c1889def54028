import { useSyncExternalStore } from 'react';
import type { RecordSet, RecordsView } from './recordSet';

export function useRecords<T extends { id: string }>(set: RecordSet<T>): RecordsView<T> {
  return useSyncExternalStore(set.subscribe, set.view);
}

/** Undefined while loading, and null when there is no such record. */
export function useRecord<T extends { id: string }>(
  set: RecordSet<T>,
  id: string,
): T | null | undefined {
  return useSyncExternalStore(set.subscribe, () => set.peek(id));
}
