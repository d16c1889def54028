import type { Bytes } from '../../files/types';
import type { Job, Jobs } from '../types';
import { perform } from './perform';

export interface WorkerOrder {
  job: Job;
  /** Each asset's address. */
  assets: Record<string, string>;
}

export async function download(address = ''): Promise<Bytes> {
  const response = await fetch(address);
  if (!response.ok) throw new Error('A part of the app could not be loaded. Reload the page.');
  return new Uint8Array(await response.arrayBuffer());
}

/** The whole body of a browser's worker. */
export function serveJobs(jobs: Jobs): void {
  self.onmessage = ({ data: { job, assets } }: MessageEvent<WorkerOrder>) =>
    void perform(
      jobs,
      job,
      (name) => download(assets[name]),
      (jobEvent) => self.postMessage(jobEvent),
    );
}
