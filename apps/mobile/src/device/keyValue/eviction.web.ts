import { ObservableValue } from '@toolkit/link/observable';

/** True while the browser declines to keep the site's data when its disk runs low. */
export const mayBeCleared = new ObservableValue(false);

let state: 'unkept' | 'asking' | 'kept' = 'unkept';

/** A browser's answer changes with how much the site is used, so a no is not final. */
export async function askToKeepData(): Promise<void> {
  if (state !== 'unkept') return;
  state = 'asking';
  const kept = await navigator.storage.persist().catch(() => false);
  state = kept ? 'kept' : 'unkept';
  mayBeCleared.set(!kept);
}

/** Unlike asking, this shows no prompt. */
export async function readWhetherKept(): Promise<void> {
  mayBeCleared.set(!(await navigator.storage.persisted().catch(() => false)) && state !== 'kept');
}
