import { hiddenPage } from '@/device/hiddenPage/hiddenPage';
import type { jobs } from './dom/jobs';
import NightPage from './dom/NightPage';

export const runJob = hiddenPage<typeof jobs>(NightPage);
