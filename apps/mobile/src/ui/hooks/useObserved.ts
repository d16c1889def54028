import type { Observable } from '@toolkit/link/observable';
import { useSyncExternalStore } from 'react';

export function useObserved<T>({ subscribe, get }: Observable<T>): T {
  return useSyncExternalStore(subscribe, get);
}
