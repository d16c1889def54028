import { serveJobs } from '../../hiddenPage/dom/serveJobs';
import { jobs } from './jobs';

serveJobs(jobs);
