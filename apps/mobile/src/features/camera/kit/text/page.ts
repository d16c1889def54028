import { hiddenPage } from '@/device/hiddenPage/hiddenPage';
import { assets } from './assets';
import type { jobs } from './dom/jobs';
import TextPage from './dom/TextPage';

export const runJob = hiddenPage<typeof jobs>(TextPage, assets);
