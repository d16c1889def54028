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
  /** Shows at once; resolves when stored. */
  set: (value: T) => Promise<void>;
}

/** A small setting with a default. What the user made belongs in records instead. */
export function definePreference<T>(
  id: string,
  schema: v.GenericSchema<unknown, T>,
  fallback: NoInfer<T>,
): Preference<T> {
  const changes = new Signal();
  let current: { value: T } | undefined;

  function show(next: typeof current): void {
    current = next;
    changes.emit();
  }

  return {
    get() {
      if (current) return current.value;
      const stored = storedPreferences.peek(id);
      if (stored === undefined) return fallback;
      const parsed = stored && v.safeParse(schema, stored.value);
      current = { value: parsed?.success ? parsed.output : fallback };
      return current.value;
    },
    async set(value) {
      show({ value });
      await storedPreferences.put({ id, value }).catch((error: unknown) => {
        show(undefined);
        throw error;
      });
    },
    subscribe: changes.subscribe,
  };
}

export function usePreferenceValue<T>(preference: Preference<T>): T {
  return useSyncExternalStore(preference.subscribe, preference.get);
}
