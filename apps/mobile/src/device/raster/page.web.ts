import { perform } from '../hiddenPage/dom/perform';
import { jobQueue } from '../hiddenPage/queue';
import { jobs } from './dom/jobs';

const noAssets = (): Promise<never> => Promise.reject(new Error('This page has no assets.'));

/** On the page itself, since a worker cannot decode SVG. A stopped job ends at its next progress. */
export const runJob = jobQueue<typeof jobs>(({ take, tell }) => {
  let stopped = false;
  const hear: typeof tell = (jobEvent) => {
    if (stopped && jobEvent.kind === 'progress') throw new Error('Stopped.');
    tell(jobEvent);
  };
  async function work(): Promise<void> {
    while (!stopped) await perform(jobs, await take(), noAssets, hear);
  }
  queueMicrotask(() => void work());
  return () => {
    stopped = true;
  };
});
