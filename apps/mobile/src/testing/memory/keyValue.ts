import type { KeyValueStore } from '@/device/keyValue/types';

/** What is on "disk", by kind and id. */
export const storedText = new Map<string, Map<string, string>>();

const kindOf = (kind: string) => storedText.get(kind) ?? storedText.set(kind, new Map()).get(kind);

export const keyValue: KeyValueStore = {
  entries: async (kind) => [...kindOf(kind)],
  hasAny: async (kind) => kindOf(kind).size > 0,
  put: async (kind, entries) => entries.forEach(([id, text]) => kindOf(kind).set(id, text)),
  remove: async (kind, ids) => ids.forEach((id) => kindOf(kind).delete(id)),
};
