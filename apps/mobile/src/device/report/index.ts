import { isDiskFull, UserError } from '@/core/errors';

let sender: Promise<((error: unknown) => void) | undefined> | undefined;

/** Does nothing unless the build was given a DSN. */
export function startReporting(): void {
  // Metro drops this branch, and Sentry with it, only if the setting itself is the condition.
  if (process.env.EXPO_PUBLIC_SENTRY_DSN) {
    sender = import('./sentry').then(({ startSentry }) => startSentry()).catch(() => undefined);
  }
}

/** Records a fault of the app's own. What the user can mend is no fault. */
export function report(error: unknown): void {
  if (error instanceof UserError || isDiskFull(error)) return;
  if (__DEV__) console.warn(error);
  void sender?.then((send) => send?.(error));
}
