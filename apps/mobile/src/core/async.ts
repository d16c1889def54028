import { UserError } from './errors';

/** With steps of up to 15 ms between checkpoints, the screen waits under 30. */
const YIELD_EVERY_MS = 14;
/** Each report of progress draws the screen again. */
const REPORT_EVERY_MS = 150;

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

const pacing = new WeakMap<Job, { yieldedAt: number; reportedAt: number }>();

/**
 * For each step of long work: reports progress, throws if the job was cancelled, and lets the screen
 * draw now and then. On phones a read is synchronous, so nothing else would.
 */
export async function checkpoint(job: Job | undefined, fraction: number): Promise<void> {
  if (!job) return;
  const now = Date.now();
  const pace = pacing.get(job) ?? { yieldedAt: now, reportedAt: now };
  pacing.set(job, pace);
  if (now - pace.reportedAt > REPORT_EVERY_MS) {
    pace.reportedAt = now;
    job.onProgress?.(fraction);
  }
  if (now - pace.yieldedAt >= YIELD_EVERY_MS) {
    await sleep(0);
    pace.yieldedAt = Date.now();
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
