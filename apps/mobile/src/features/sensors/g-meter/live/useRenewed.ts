import { useState } from 'react';

/** Keeps one object until its settings change, since its figures mean nothing under other settings. */
export function useRenewed<T>(dependsOn: unknown[], make: () => T): T {
  const key = JSON.stringify(dependsOn);
  const [kept, setKept] = useState(() => ({ key, value: make() }));
  if (kept.key !== key) setKept({ key, value: make() });
  return kept.value;
}
