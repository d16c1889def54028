'use dom';

import { useJobs } from '@/device/hiddenPage/dom/useJobs';
import type { PageProps } from '@/device/hiddenPage/types';
import { jobs } from './jobs';

export default function ScannerPage(props: PageProps): null {
  useJobs(jobs, props);
  return null;
}
