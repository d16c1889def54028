import { pdfPageSizes } from '@/device/pdfReader';
import { deletedPdfPages, type Page } from '../../kit/sketch/content';
import { keepBeforeDeleting } from '../../kit/sketch/library';
import type { OpenDrawing } from '../../kit/sketch/OpenDrawing';
import { pdfFileOf } from '../../kit/sketch/pdfFile';
import { unlock } from '../import/password';
import { checkPageCount, deletePage, pagesOfPdf } from './pageEdits';

/** Only marks need the copy, which takes the whole PDF with it: a bare page can be restored from the file. */
export async function deleteKeepingMarks(
  drawing: OpenDrawing,
  page: Page,
  index: number,
): Promise<void> {
  const { sketch } = drawing;
  if (sketch.content.get().marks.has(page.id))
    await keepBeforeDeleting(drawing, `page ${index + 1}`, page);
  deletePage(sketch, page);
}

export async function restorePdfPages(drawing: OpenDrawing): Promise<void> {
  const { sketch, folder } = drawing;
  const { pdf } = sketch.content.get().setup;
  if (!pdf || !(await unlock(drawing))) return;
  const all = pagesOfPdf((await pdfPageSizes(await pdfFileOf(folder, pdf))) ?? []);
  const content = sketch.content.get();
  const pages = deletedPdfPages(content).flatMap((source) => all[source] ?? []);
  checkPageCount(content.pages.length + pages.length);
  sketch.edit({ pages });
}
