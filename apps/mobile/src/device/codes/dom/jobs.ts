import { prepareZXingModule, readBarcodes, type ReadResult } from 'zxing-wasm/reader';
import type { Bytes } from '../../files/types';
import type { JobTools } from '../../hiddenPage/types';
import { decodePixels } from '../../images/dom/canvas';
import type { Code } from '../types';

const FORMAT_NAMES: Record<string, string> = {
  QRCode: 'QR',
  MicroQRCode: 'Micro QR',
  DataMatrix: 'Data Matrix',
  Code128: 'Code 128',
  Code39: 'Code 39',
  Code93: 'Code 93',
  EAN13: 'EAN-13',
  EAN8: 'EAN-8',
  UPCA: 'UPC-A',
  UPCE: 'UPC-E',
};

let prepared = false;

function asPrinted({ text, format }: ReadResult): Code {
  return { text, format: FORMAT_NAMES[format] ?? format };
}

export const jobs = {
  async read({ image }: { image: Bytes }, { asset }: JobTools): Promise<Code[]> {
    if (!prepared) {
      // Given no binary, the library would fetch one from the internet.
      prepareZXingModule({ overrides: { wasmBinary: (await asset('reader')).buffer } });
      prepared = true;
    }
    const found = await readBarcodes(await decodePixels(image), { textMode: 'Plain' });
    return found.map(asPrinted);
  },
};
