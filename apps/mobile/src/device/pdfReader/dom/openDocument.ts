import { unzipSync } from 'fflate';
import type { PDFDocumentLoadingTask, PDFWorker } from 'pdfjs-dist';
import type { JobTools } from '../../hiddenPage/types';
import type { PdfFile, ReadRange } from '../types';

type PdfJs = typeof import('pdfjs-dist');
type Asset = JobTools['asset'];

const RANGE_BYTES = 256 * 1024;

function unzipped(zip: Uint8Array, name: string): Uint8Array<ArrayBuffer> {
  const bytes = unzipSync(zip, { filter: (entry) => entry.name === name })[name];
  if (!bytes) throw new Error(`PDF.js has no file ${name}.`);
  return bytes;
}

export interface Reader {
  library: PdfJs;
  worker: PDFWorker;
}

let pdfJs: PdfJs | undefined;

async function loadLibrary(asset: Asset): Promise<PdfJs> {
  const engine = await asset('engine');
  const addressOf = (name: string): string =>
    URL.createObjectURL(new Blob([unzipped(engine, name)], { type: 'text/javascript' }));
  const address = addressOf('pdf.min.mjs');
  const loaded = (await import(/* @metro-ignore */ address)) as PdfJs;
  loaded.GlobalWorkerOptions.workerSrc = addressOf('pdf.worker.min.mjs');
  return loaded;
}

export async function startReader(asset: Asset): Promise<Reader> {
  const library = (pdfJs ??= await loadLibrary(asset));
  const worker = new library.PDFWorker({ verbosity: library.VerbosityLevel.ERRORS });
  return { library, worker };
}

/** Reads only the parts that are wanted. No script in the file runs, and nothing is fetched for it. */
export function openDocument(
  { library, worker }: Reader,
  { path, size, password }: PdfFile,
  read: ReadRange,
  asset: Asset,
): PDFDocumentLoadingTask {
  const range = new library.PDFDataRangeTransport(size, null);
  range.requestDataRange = (begin, end) =>
    void read(path, begin, end - begin).then(
      (bytes) => range.onDataRange(begin, bytes),
      () => task.destroy(),
    );
  const task = library.getDocument({
    worker,
    range,
    password,
    rangeChunkSize: RANGE_BYTES,
    disableAutoFetch: true,
    disableStream: true,
    isEvalSupported: false,
    useSystemFonts: false,
    verbosity: library.VerbosityLevel.ERRORS,
    CMapReaderFactory: class {
      async fetch({ name }: { name: string }): Promise<object> {
        return {
          cMapData: unzipped(await asset('cmaps'), `${name}.bcmap`),
          isCompressed: true,
        };
      }
    },
    StandardFontDataFactory: class {
      async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
        return unzipped(await asset('fonts'), filename);
      }
    },
  });
  return task;
}
