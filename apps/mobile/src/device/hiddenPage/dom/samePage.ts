import { Asset } from 'expo-asset';
import type { Bytes } from '../../files/types';
import { jobQueue } from '../queue';
import type { Assets, Jobs, RunJob } from '../types';
import { perform } from './perform';
import { download } from './serveJobs';

/** For browsers: runs jobs that a worker cannot on the page itself. A stopped one ends at its next progress. */
export function samePage<J extends Jobs>(jobs: J, bundled: Assets = {}): RunJob<J> {
  const asset = (name: string): Promise<Bytes> => download(Asset.fromModule(bundled[name]!()).uri);
  return jobQueue<J>(({ take, tell }) => {
    let stopped = false;
    const hear: typeof tell = (jobEvent) => {
      if (stopped && jobEvent.kind === 'progress') throw new Error('Stopped.');
      tell(jobEvent);
    };
    async function work(): Promise<void> {
      while (!stopped) await perform(jobs, await take(), asset, hear);
    }
    queueMicrotask(() => void work());
    return () => {
      stopped = true;
    };
  });
}
