import type { becomeSoleInstance as onPhones } from './soleInstance';

/** After a reload, the page before holds the lock for a moment longer. */
const RELOAD_MS = 1000;

/** Two tabs would each keep their own idea of the records, and could give two bills one number. */
export const becomeSoleInstance: typeof onPhones = (onWaiting) =>
  new Promise((resolve) => {
    const waiting = setTimeout(onWaiting, RELOAD_MS);
    void navigator.locks.request('toolkit', () => {
      clearTimeout(waiting);
      resolve();
      return new Promise<never>(() => undefined);
    });
  });
