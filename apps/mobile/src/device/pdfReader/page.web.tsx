import { files } from '../files';
import { samePage } from '../hiddenPage/dom/samePage';
import { assets } from './assets';
import { pdfJobs } from './dom/jobs';

/** PDF.js parses in a worker of its own, and draws with the page's fonts. */
export const runJob = samePage(pdfJobs(files.read), assets);
