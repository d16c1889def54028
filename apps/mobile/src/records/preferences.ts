import { useSyncExternalStore } from 'react';
import * as v from 'valibot';
import { defineRecords } from './recordSet';

/** Loaded before the first screen shows, so that preferences read without waiting. */
export const storedPreferences = defineRecords({
  kind: 'preference',
  version: 1,
  schema: v.object({ id: v.string(), value: v.unknown() }),
});

export interface Preference<T> {
  get: () => T;
  /** Shows at once; resolves when stored. */
  set: (value: T) => Promise<void>;
  subscribe: (listener: () => void) => () => void;
}

/** A small setting with a default. What the user made belongs in records instead. */
export function definePreference<T>(
  id: string,
  schema: v.GenericSchema<unknown, T>,
  fallback: NoInfer<T>,
): Preference<T> {
  const listeners = new Set<() => void>();
  let current: { value: T } | undefined;

  function show(next: typeof current): void {
    current = next;
    for (const listener of listeners) listener();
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
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function usePreferenceValue<T>(preference: Preference<T>): T {
  return useSyncExternalStore(preference.subscribe, preference.get);
}
