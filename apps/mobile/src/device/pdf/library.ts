export type PdfLibrary = typeof import('@cantoo/pdf-lib');

/** The one import of pdf-lib, so that it has one chunk and loads only when a PDF is made. */
export function loadPdfLibrary(): Promise<PdfLibrary> {
  return import('@cantoo/pdf-lib');
}
