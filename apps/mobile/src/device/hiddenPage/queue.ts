import { Cancelled } from '@/core/async';
import { UserError } from '@/core/errors';
import type { Job, Jobs, JobEvent, PageLink, RunJob, RunOptions } from './types';

const SILENCE_MS = 60_000;
const IDLE_MS = 5000;

interface Entry extends RunOptions {
  job: Job;
  resolve: (result: unknown) => void;
  reject: (error: Error) => void;
}

/** `start` opens the page and returns what closes it. */
export function jobQueue<J extends Jobs>(start: (link: PageLink) => () => void): RunJob<J> {
  const entries: Entry[] = [];
  let page: { stop: () => void; taker?: (job: Job) => void; busy: boolean } | undefined;
  let idleMs = IDLE_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function stopPage(): void {
    page?.stop();
    page = undefined;
  }

  function restartTimer(): void {
    clearTimeout(timer);
    const [first] = entries;
    timer = first
      ? setTimeout(() => {
          stopPage();
          drop(first, new UserError('That took too long, and was stopped. Try again.'));
        }, first.timeoutMs ?? SILENCE_MS)
      : setTimeout(stopPage, idleMs);
  }

  function drop(entry: Entry, error: Error): void {
    const place = entries.indexOf(entry);
    if (place < 0) return;
    entries.splice(place, 1);
    entry.reject(error);
    if (place > 0) return;
    if (page?.busy) stopPage();
    advance();
  }

  function hear(jobEvent: JobEvent): void {
    const [entry] = entries;
    if (!entry || !page?.busy) return;
    if (jobEvent.kind === 'progress') {
      entry.onProgress?.(jobEvent.fraction);
      return restartTimer();
    }
    page.busy = false;
    entries.shift();
    if (jobEvent.kind === 'done') entry.resolve(jobEvent.result);
    else
      entry.reject(
        jobEvent.forUser ? new UserError(jobEvent.message) : new Error(jobEvent.message),
      );
    advance();
  }

  function openPage(): void {
    const opened: NonNullable<typeof page> = { stop: () => undefined, busy: false };
    page = opened;
    opened.stop = start({
      take: () =>
        new Promise((resolve) => {
          if (page !== opened) return;
          opened.taker = resolve;
          // A page that asks in mid-job was killed and reloaded by the system.
          if (!opened.busy) advance();
          else hear({ kind: 'failed', message: 'There was not enough memory.', forUser: true });
        }),
      tell: (jobEvent) => page === opened && hear(jobEvent),
    });
  }

  function advance(): void {
    restartTimer();
    const [entry] = entries;
    if (!entry) return;
    if (!page) return openPage();
    const { taker } = page;
    if (page.busy || !taker) return;
    page.busy = true;
    page.taker = undefined;
    taker(entry.job);
  }

  return (name, input, options = {}) => {
    const { signal } = options;
    idleMs = options.idleMs ?? IDLE_MS;
    let cancel = (): void => undefined;
    return new Promise<never>((resolve, reject) => {
      const entry = { ...options, job: { name, input }, resolve, reject } as Entry;
      cancel = () => drop(entry, new Cancelled());
      if (signal?.aborted) return reject(new Cancelled());
      signal?.addEventListener('abort', cancel);
      if (entries.push(entry) === 1) advance();
    }).finally(() => signal?.removeEventListener('abort', cancel));
  };
}
