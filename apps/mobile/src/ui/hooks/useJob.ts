import { useEffect, useRef, useState } from 'react';
import type { Job } from '@/core/async';

interface Running {
  label: string;
  /** In whole percents, so that work which reports often does not redraw the screen each time. */
  fraction: number;
}

interface Jobs {
  running: Running | undefined;
  run: <T>(label: string, work: (job: Required<Job>) => Promise<T>) => Promise<T>;
  cancel: () => void;
}

/** Long work that shows its progress and can be cancelled. */
export function useJob({ cancelOnLeave = false } = {}): Jobs {
  const [running, setRunning] = useState<Running>();
  const stopper = useRef<AbortController>(undefined);
  useEffect(() => (cancelOnLeave ? () => stopper.current?.abort() : undefined), [cancelOnLeave]);

  return {
    running,
    run(label, work) {
      const { signal } = (stopper.current = new AbortController());
      function onProgress(done: number): void {
        if (signal.aborted) return;
        const fraction = Math.floor(done * 100) / 100;
        setRunning((now) => (now?.fraction === fraction ? now : { label, fraction }));
      }
      onProgress(0);
      return work({ signal, onProgress }).finally(() => setRunning(undefined));
    },
    cancel() {
      stopper.current?.abort();
      // The step under way may take a while to end.
      setRunning((now) => now && { ...now, label: 'Stopping…' });
    },
  };
}
