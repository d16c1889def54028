import { hiddenPage } from '../hiddenPage/hiddenPage';
import { assets } from './assets';
import CodesPage from './dom/CodesPage';
import type { jobs } from './dom/jobs';

export const runJob = hiddenPage<typeof jobs>(CodesPage, assets);
