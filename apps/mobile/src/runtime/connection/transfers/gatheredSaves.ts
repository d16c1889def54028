interface GatheredSaves<T> {
  add: (record: T) => void;
  /** Resolves once each record added so far is saved, or has failed. */
  whenSaved: () => Promise<void>;
}

/** Saves at once, and gathers what comes during a save into the next, so that small files stay cheap. */
export function gatheredSaves<T extends { id: string }>(
  save: (records: T[]) => Promise<void>,
  onFailure: (error: unknown) => void,
): GatheredSaves<T> {
  const waiting = new Map<string, T>();
  let saving = Promise.resolve();

  function saveWaiting(): Promise<void> {
    const records = [...waiting.values()];
    waiting.clear();
    return save(records).catch(onFailure);
  }

  return {
    add(record) {
      if (waiting.size === 0) saving = saving.then(saveWaiting);
      waiting.set(record.id, record);
    },
    whenSaved: () => saving,
  };
}
