import type { PDFDocumentLoadingTask, PDFDocumentProxy } from 'pdfjs-dist';
import { UserError } from '@/core/errors';
import type { Size } from '@/core/images/pixels';
import type { Bytes } from '../../files/types';
import type { JobTools } from '../../hiddenPage/types';
import { blankCanvas, encodeJpeg } from '../../images/dom/canvas';
import { paintBlack } from '../../raster/dom/paintBlack';
import { IDLE_MS, MOST_PAGES, type PageOrder, type PdfFile, type ReadRange } from '../types';
import { openDocument, startReader, type Reader } from './openDocument';

const QUALITY = 0.92;
/** Only ending its worker frees the bytes and objects that PDF.js has read: `cleanup()` leaves them. */
const PAGES_PER_READER = 40;

export type PdfJobs = {
  start: (nothing: null, tools: JobTools) => Promise<void>;
  sizes: (file: PdfFile, tools: JobTools) => Promise<Size[] | null>;
  draw: (order: PageOrder, tools: JobTools) => Promise<Bytes>;
};

interface OpenDocument {
  key: string;
  task: PDFDocumentLoadingTask;
  pagesDrawn: Set<number>;
}

function sizesOf(pdf: PDFDocumentProxy): Promise<Size[]> {
  if (pdf.numPages > MOST_PAGES) {
    throw new UserError(`This PDF has ${pdf.numPages} pages. The limit is ${MOST_PAGES}.`);
  }
  return Promise.all(
    Array.from({ length: pdf.numPages }, async (_, index) => {
      const { width, height } = (await pdf.getPage(index + 1)).getViewport({ scale: 1 });
      return { width, height };
    }),
  );
}

export function pdfJobs(read: ReadRange): PdfJobs {
  /** Each reads one document, so that a file that hangs it holds up no other. */
  let reader: Reader | undefined;
  let open: OpenDocument | undefined;
  let closing: ReturnType<typeof setTimeout> | undefined;

  function close(): void {
    const worker = reader?.worker;
    void Promise.resolve(open?.task.destroy()).finally(() => worker?.destroy());
    open = reader = undefined;
  }

  function closeWhenIdle(): void {
    clearTimeout(closing);
    closing = setTimeout(close, IDLE_MS);
  }

  async function ensureOpen(file: PdfFile, { asset }: JobTools): Promise<OpenDocument> {
    const key = `${file.path} ${file.password ?? ''}`;
    if (open && (open.key !== key || open.pagesDrawn.size >= PAGES_PER_READER)) close();
    if (open) return open;
    reader ??= await startReader(asset);
    open = { key, task: openDocument(reader, file, read, asset), pagesDrawn: new Set() };
    // The job that waits for it reports a failure, and there may be none yet.
    open.task.promise.catch(() => undefined);
    return open;
  }

  /** The last document stays open for a while, since the next job is likely to want it. */
  async function using<T>(
    file: PdfFile,
    tools: JobTools,
    work: (pdf: PDFDocumentProxy) => Promise<T>,
  ): Promise<T> {
    clearTimeout(closing);
    try {
      const { task } = await ensureOpen(file, tools);
      return await work(await task.promise);
    } catch (error) {
      close();
      throw error;
    } finally {
      closeWhenIdle();
    }
  }

  return {
    async start(_, { asset }) {
      reader ??= await startReader(asset);
      closeWhenIdle();
    },

    sizes: (file, tools) =>
      using(file, tools, sizesOf).catch((error: Error) => {
        if (error.name === 'PasswordException') return null;
        throw error instanceof UserError
          ? error
          : new UserError('This PDF is damaged, and cannot be opened.');
      }),

    draw: ({ file, page: index, area, pixels, blackOut = [] }, tools) =>
      using(file, tools, async (pdf) => {
        const page = await pdf.getPage(index + 1);
        const surface = blankCanvas(pixels);
        const [across, down] = [pixels.width / area.width, pixels.height / area.height];
        await page.render({
          canvasContext: surface as unknown as CanvasRenderingContext2D,
          viewport: page.getViewport({ scale: 1 }),
          transform: [across, 0, 0, down, -area.x * across, -area.y * down],
        }).promise;
        page.cleanup();
        paintBlack(surface, area, blackOut);
        const { bytes } = await encodeJpeg(surface, QUALITY);
        // Frees its megabytes now: the collector falls behind in a long scroll.
        surface.canvas.width = 0;
        open?.pagesDrawn.add(index);
        // If a new reader is due, it starts while this page is read.
        await ensureOpen(file, tools);
        return bytes;
      }),
  };
}
