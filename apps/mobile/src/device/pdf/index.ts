import { File } from 'expo-file-system';
import { printAsync, printToFileAsync, type FilePrintOptions } from 'expo-print';
import { Platform } from 'react-native';
import { files } from '../files';
import { nativeFile } from '../files/native';
import { newId } from '../ids';
import { documentHtml, layOutForHtml } from './html';
import type { Pdf, TextDocument } from './types';

/** Beside a document's text and pictures, for the fonts that go into its PDF. */
const FONT_BYTES = 2e6;

/** Android takes its margins from the page's CSS, and iOS from the options. */
function printOptions(document: TextDocument): FilePrintOptions {
  const layout = layOutForHtml(document);
  const { width, height, margin } = layout;
  return Platform.OS === 'ios'
    ? {
        width,
        height,
        html: documentHtml(document, { ...layout, margin: 0 }),
        margins: { top: margin, right: margin, bottom: margin, left: margin },
      }
    : { width, height, html: documentHtml(document, layout), textZoom: 100 };
}

const wasDismissed = (error: unknown): boolean =>
  error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';

export const pdf: Pdf = {
  async make(document, name) {
    const path = `tmp/${newId()}.pdf`;
    const options = printOptions(document);
    await files.makeRoom(2 * (options.html?.length ?? 0) + FONT_BYTES);
    const { uri } = await printToFileAsync(options);
    // The library leaves its file in a cache that nothing sweeps.
    new File(uri).moveSync(nativeFile(path));
    return files.open(path, name);
  },
  async print(document) {
    await printAsync(printOptions(document)).catch((error: unknown) => {
      if (!wasDismissed(error)) throw error;
    });
  },
};
