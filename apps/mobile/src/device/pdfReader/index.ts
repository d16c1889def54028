import type { Size } from '@/core/images/pixels';
import type { Bytes } from '../files/types';
import { runJob } from './page';
import { IDLE_MS, type PageOrder, type PdfFile } from './types';

/** Starts the reader before a PDF is at hand. If that fails, the job that needs it tries again and reports. */
export function preparePdfReader(): void {
  runJob('start', null, { idleMs: IDLE_MS }).catch(() => undefined);
}

/** Each page's size in points, as a reader shows it. Null when the password is missing or wrong. */
export function pdfPageSizes(file: PdfFile): Promise<Size[] | null> {
  return runJob('sizes', file, { idleMs: IDLE_MS });
}

/** Part of a page, with its fields and annotations, as a JPEG. */
export function drawPdfPage(order: PageOrder): Promise<Bytes> {
  return runJob('draw', order, { idleMs: IDLE_MS });
}
