import { Signal, type Observable } from '@toolkit/link/observable';
import { useSyncExternalStore } from 'react';
import * as v from 'valibot';
import { defineRecords } from './recordSet';

/** Loaded before the first screen shows, so that preferences read without waiting. */
export const storedPreferences = defineRecords({
  kind: 'preference',
  version: 1,
  schema: v.object({ id: v.string(), value: v.unknown() }),
});

export interface Preference<T> extends Observable<T> {
  /** Shows at once; resolves when stored. With `evenIfFull`, no room means until the app closes. */
  set: (value: T, options?: { evenIfFull?: boolean }) => Promise<void>;
}

let rereadings = 0;
const reread = new Signal();

/** For after preferences were stored by other means than their own `set`. */
export function rereadPreferences(): void {
  rereadings++;
  reread.emit();
}

/** A small setting with a default. What the user made belongs in records instead. */
export function definePreference<T>(
  id: string,
  schema: v.GenericSchema<unknown, T>,
  fallback: NoInfer<T>,
): Preference<T> {
  const changes = new Signal();
  let current: { value: T; rereadings: number } | undefined;

  function show(next: typeof current): void {
    current = next;
    changes.emit();
  }

  return {
    get() {
      if (current?.rereadings === rereadings) return current.value;
      const stored = storedPreferences.peek(id);
      if (stored === undefined) return fallback;
      const parsed = stored && v.safeParse(schema, stored.value);
      current = { value: parsed?.success ? parsed.output : fallback, rereadings };
      return current.value;
    },
    async set(value, options) {
      show({ value, rereadings });
      const put = options?.evenIfFull ? 'putEvenIfFull' : 'put';
      await storedPreferences[put]({ id, value }).catch((error: unknown) => {
        show(undefined);
        throw error;
      });
    },
    subscribe(listener) {
      const stops = [changes.subscribe(listener), reread.subscribe(listener)];
      return () => stops.forEach((stop) => stop());
    },
  };
}

export function usePreferenceValue<T>(preference: Preference<T>): T {
  return useSyncExternalStore(preference.subscribe, preference.get);
}
