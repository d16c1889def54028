/**
 * Runs `step` again and again, at most `perSecond` times a second and never two at once, until the
 * returned function is called or a step fails. A failure after the stop is of no interest.
 */
export function repeat(
  perSecond: number,
  step: (signal: AbortSignal) => Promise<unknown>,
  onError: (error: unknown) => void,
): () => void {
  const stopper = new AbortController();
  const { signal } = stopper;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let due = performance.now();

  function run(): void {
    step(signal).then(
      () => {
        if (signal.aborted) return;
        const now = performance.now();
        due = Math.max(due + 1000 / perSecond, now);
        if (due > now) timer = setTimeout(run, due - now);
        else run();
      },
      (error: unknown) => signal.aborted || onError(error),
    );
  }

  run();
  return () => {
    stopper.abort();
    clearTimeout(timer);
  };
}
