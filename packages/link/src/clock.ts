import type { Observable } from './observable';
import type { Clock } from './ports';

export const systemClock: Clock = {
  now: () => performance.now(),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
};

export const pause = (clock: Clock, ms: number): Promise<void> =>
  new Promise((resolve) => clock.after(ms, resolve));

/** Resolves as soon as the condition holds, checking at each change, or else after `ms`. */
export async function within(
  clock: Clock,
  ms: number,
  { subscribe }: Observable<unknown>,
  holds: () => boolean,
): Promise<void> {
  if (holds()) return;
  await new Promise<void>((resolve) => {
    const finish = (): void => {
      for (const stop of stops) stop();
      resolve();
    };
    const stops = [clock.after(ms, finish), subscribe(() => holds() && finish())];
  });
}
