import { samePage } from '../hiddenPage/dom/samePage';
import { jobs } from './dom/jobs';

/** A worker cannot decode SVG. */
export const runJob = samePage(jobs);
