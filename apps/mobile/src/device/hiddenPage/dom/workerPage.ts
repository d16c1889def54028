import { Asset } from 'expo-asset';
import { jobQueue } from '../queue';
import type { Assets, Jobs, JobEvent, RunJob } from '../types';
import type { WorkerOrder } from './serveJobs';

const NOT_LOADED = 'A part of the app could not be loaded. Reload the page.';

/** For browsers: runs the same jobs in a worker that calls `serveJobs`. */
export function workerPage<J extends Jobs>(create: () => Worker, bundled: Assets = {}): RunJob<J> {
  return jobQueue<J>(({ take, tell }) => {
    const worker = create();
    const assets = Object.fromEntries(
      Object.entries(bundled).map(([name, load]) => [
        name,
        new URL(Asset.fromModule(load()).uri, window.location.href).href,
      ]),
    );
    const feed = (): void =>
      void take().then((job) => worker.postMessage({ job, assets } satisfies WorkerOrder));
    const hear = (jobEvent: JobEvent): void => {
      tell(jobEvent);
      if (jobEvent.kind !== 'progress') feed();
    };
    worker.onmessage = ({ data }: MessageEvent<JobEvent>) => hear(data);
    worker.onerror = () => hear({ kind: 'failed', message: NOT_LOADED, forUser: false });
    // The queue is still noting this page as started.
    queueMicrotask(feed);
    return () => worker.terminate();
  });
}
