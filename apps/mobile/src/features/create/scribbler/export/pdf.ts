import { checkpoint, type Job } from '@/core/async';
import { UserError } from '@/core/errors';
import { files } from '@/device/files';
import { loadPdfLibrary } from '@/device/pdf/library';
import { pdfPictures, sceneOf } from '../../kit/export/pictures';
import { frameOf, type Scene } from '../../kit/export/scene';
import { sizeOf, UNIT } from '../../kit/ink/geometry';
import { marksOn, redactionsAmong, type Content, type Page } from '../../kit/sketch/content';
import { folderOf, type Drawing } from '../../kit/sketch/drawings.records';
import { pdfFileOf } from '../../kit/sketch/pdfFile';
import { savePdf, type OpenPdf } from './pdfObjects';
import { overlay } from './pdfOverlay';
import { arrangePages } from './pdfPages';
import { formOf } from './pdfScene';

interface PdfOptions {
  transparent?: boolean;
  /** Only the PDF's own pages, bare, though still redacted. */
  withoutMarks?: boolean;
  job?: Job;
}

/** The largest page that PDF readers must open, in paper units. */
const LONGEST_SIDE = 14_400 * UNIT;
/** Pixels to a point of a redacted page: 216 to the inch. */
const REDACTED_SCALE = 3;

/** The PDF that was marked up, or a new one. */
async function documentFor(
  { id, name }: Drawing,
  { setup }: Content,
): Promise<OpenPdf & { password?: string }> {
  const lib = await loadPdfLibrary();
  if (!setup.pdf) {
    const pdf = await lib.PDFDocument.create();
    pdf.setTitle(name);
    return { lib, pdf };
  }
  // An empty password opens a PDF that only restricts what may be done with it.
  const { path, password = '' } = await pdfFileOf(folderOf(id), setup.pdf);
  const options = { password, updateMetadata: false, parseSpeed: lib.ParseSpeeds.Fast };
  const pdf = await lib.PDFDocument.load(await files.read(path), options).catch(() => undefined);
  if (pdf?.getPageCount() !== setup.pdf.pageCount) {
    throw new UserError('This PDF is too damaged to write to. Export its pages as PNG.');
  }
  return { lib, pdf, password };
}

/** Unbounded paper is one page, as large as its drawing. */
function pagesOf(content: Content): readonly Page[] {
  if (content.pages.length > 0) return content.pages;
  const { width, height } = sizeOf(frameOf(content));
  const shrink = Math.min(1, LONGEST_SIDE / Math.max(width, height));
  return [{ id: 0, order: 0, width: width * shrink, height: height * shrink }];
}

/** Every page, with its marks as vectors. A PDF's own pages stay as they are beneath them, unless redacted. */
export async function pdfOf(
  drawing: Drawing,
  content: Content,
  { transparent, withoutMarks, job }: PdfOptions = {},
): Promise<Uint8Array> {
  const open = await documentFor(drawing, content);
  const isRedacted = ({ id }: Page): boolean => redactionsAmong(marksOn(content, id)).length > 0;
  const pages = pagesOf(content).filter(({ source }) => !withoutMarks || source !== undefined);
  const arranged = arrangePages(open, pages, isRedacted);
  for (const [index, { page, node, emptied }] of arranged.entries()) {
    await checkpoint(job, index / arranged.length);
    const marks = withoutMarks ? [] : marksOn(content, page.id);
    const frame = frameOf(content, page.id);
    const lay = async (scene: Scene): Promise<void> =>
      overlay(open, node, await formOf(open, scene), frame, marks);
    if (emptied)
      await lay({ frame, pictures: await pdfPictures(drawing.id, content, page, REDACTED_SCALE) });
    if (marks.length > 0 || page.source === undefined) {
      await lay(await sceneOf(drawing.id, content, frame, { on: page.id, transparent }));
    }
  }
  return savePdf(open, open.password);
}
