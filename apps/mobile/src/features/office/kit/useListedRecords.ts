import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import type { RecordSet, RecordsView } from '@/records/recordSet';

const ignoreChanges = (): (() => void) => () => undefined;

/** `useRecords` for a long list: while another screen covers it, saves do not sort and draw it. */
export function useListedRecords<T extends { id: string }>(set: RecordSet<T>): RecordsView<T> {
  return useSyncExternalStore(useIsFocused() ? set.subscribe : ignoreChanges, set.view);
}
