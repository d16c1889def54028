'use dom';

import { useJobs } from '../../hiddenPage/dom/useJobs';
import type { PageProps } from '../../hiddenPage/types';
import { jobs } from './jobs';

export default function RasterPage(props: PageProps): null {
  useJobs(jobs, props);
  return null;
}
