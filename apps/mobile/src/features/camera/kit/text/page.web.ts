import { workerPage } from '@/device/hiddenPage/dom/workerPage';
import { assets } from './assets';
import type { jobs } from './dom/jobs';

export const runJob = workerPage<typeof jobs>(
  () => new Worker(new URL('./dom/worker', window.location.href)),
  assets,
);
