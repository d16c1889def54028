import { hiddenPage } from '../hiddenPage/hiddenPage';
import type { jobs } from './dom/jobs';
import RasterPage from './dom/RasterPage';

export const runJob = hiddenPage<typeof jobs>(RasterPage);
