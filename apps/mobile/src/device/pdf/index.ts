import { File } from 'expo-file-system';
import { printAsync, printToFileAsync, type FilePrintOptions } from 'expo-print';
import { Platform } from 'react-native';
import { files } from '../files';
import { nativeFile } from '../files/native';
import { newId } from '../ids';
import { documentHtml, layOutForHtml } from './html';
import type { Pdf, TextDocument } from './types';

/** More than a long document with its fonts and a picture. */
const USUAL_BYTES = 8e6;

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
    await files.makeRoom(USUAL_BYTES);
    const { uri } = await printToFileAsync(printOptions(document));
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
