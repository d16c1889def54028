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
