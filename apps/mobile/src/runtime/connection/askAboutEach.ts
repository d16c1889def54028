import type { Observable } from '@toolkit/link';
import { attempt } from '@/ui/notices';

/** Asks once about each thing that enters the list, and withdraws the question when it leaves. */
export function askAboutEach<T>(
  list: Observable<readonly T[]>,
  keyOf: (item: T) => unknown,
  ask: (item: T, withdrawn: AbortSignal) => Promise<void>,
): void {
  const asked = new Map<unknown, AbortController>();
  list.subscribe(() => {
    const keys = new Set(list.get().map(keyOf));
    for (const [key, question] of asked) {
      if (keys.has(key)) continue;
      asked.delete(key);
      question.abort();
    }
    for (const item of list.get().filter((each) => !asked.has(keyOf(each)))) {
      const question = new AbortController();
      asked.set(keyOf(item), question);
      attempt(() => ask(item, question.signal));
    }
  });
}
