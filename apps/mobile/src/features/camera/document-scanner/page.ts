import { hiddenPage } from '@/device/hiddenPage/hiddenPage';
import type { jobs } from './dom/jobs';
import ScannerPage from './dom/ScannerPage';

export const runJob = hiddenPage<typeof jobs>(ScannerPage);
