import { serveJobs } from '@/device/hiddenPage/dom/serveJobs';
import { jobs } from './jobs';

serveJobs(jobs);
