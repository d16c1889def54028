import { UserError } from './errors';

const YIELD_EVERY_MS = 150;

/** How long work is stopped and followed. */
export interface Job {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Even at 0 ms, this gives the screen a turn to draw and to take a tap. */
export function sleep(ms: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, ms));
}

/** What work throws when its signal has been aborted. */
export class Cancelled extends UserError {
  constructor() {
    super('Cancelled.');
  }
}

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new Cancelled();
}

const yieldedAt = new WeakMap<Job, number>();

/**
 * For each step of long work: reports progress, throws if the job was cancelled, and lets the screen
 * draw now and then. On phones a read is synchronous, so nothing else would.
 */
export async function checkpoint(job: Job | undefined, fraction: number): Promise<void> {
  if (!job) return;
  const since = yieldedAt.get(job);
  if (since === undefined) yieldedAt.set(job, Date.now());
  else if (Date.now() - since > YIELD_EVERY_MS) {
    job.onProgress?.(fraction);
    await sleep(0);
    yieldedAt.set(job, Date.now());
  }
  throwIfCancelled(job.signal);
}

/** The work's result, or undefined if `signal` ends it. */
export async function unlessCancelled<T>(
  signal: AbortSignal,
  work: Promise<T>,
): Promise<T | undefined> {
  try {
    const result = await work;
    return signal.aborted ? undefined : result;
  } catch (error) {
    if (signal.aborted) return undefined;
    throw error;
  }
}

/**
 * A queue: each piece of work starts when the one before it has ended. A failure goes to its own
 * caller, and holds up nothing behind it.
 */
export function oneAtATime(): <T>(work: () => T | Promise<T>) => Promise<T> {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const turn = last.then(() => work());
    last = turn.catch(() => undefined);
    return turn;
  };
}
