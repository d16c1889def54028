/** Saves at once, and gathers what comes during a save into the next, so that small files stay cheap. */
export function gatheredSaves<T extends { id: string }>(
  save: (records: T[]) => Promise<void>,
  onFailure: (error: unknown) => void,
): (record: T) => void {
  const waiting = new Map<string, T>();
  let isSaving = false;

  async function saveAll(): Promise<void> {
    while (waiting.size > 0) {
      const records = [...waiting.values()];
      waiting.clear();
      await save(records).catch(onFailure);
    }
    isSaving = false;
  }

  return (record) => {
    waiting.set(record.id, record);
    if (!isSaving) void Promise.resolve().then(saveAll);
    isSaving = true;
  };
}
