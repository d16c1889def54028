import * as base64 from 'base64-js';
import { useEffect, useEffectEvent } from 'react';
import type { Bytes } from '../../files/types';
import { pack, unpack } from '../packing';
import { JOB_EVENT_MESSAGE, type Job, type Jobs, type JobEvent, type PageProps } from '../types';
import { perform } from './perform';

declare const ReactNativeWebView: { postMessage: (text: string) => void };

/** Posted directly: a native action is sent only once a busy job lets go, too late for progress. */
function tell(jobEvent: JobEvent): void {
  ReactNativeWebView.postMessage(
    JSON.stringify({ type: JOB_EVENT_MESSAGE, data: pack(jobEvent, base64) }),
  );
}

/** The whole body of a hidden DOM component. */
export function useJobs(jobs: Jobs, { take, asset }: PageProps): void {
  const work = useEffectEvent(async () => {
    const bytesOf = async (name: string): Promise<Bytes> =>
      base64.toByteArray(await asset(name)) as Bytes;
    for (;;) await perform(jobs, unpack(await take(), base64) as Job, bytesOf, tell);
  });
  useEffect(() => void work(), []);
}
