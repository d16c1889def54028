/** Text by kind and id. A write resolves once it is stored, and rejects when it is not. */
export interface KeyValueStore {
  entries: (kind: string) => Promise<[id: string, text: string][]>;
  /** Without reading any text. */
  hasAny: (kind: string) => Promise<boolean>;
  /** With `flush`, it resolves only once the entries would outlast a power cut. */
  put: (
    kind: string,
    entries: [id: string, text: string][],
    options?: { flush?: boolean },
  ) => Promise<void>;
  remove: (kind: string, ids: string[]) => Promise<void>;
}
