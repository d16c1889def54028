import * as v from 'valibot';
import {
  prepareZXingModule,
  readBarcodes,
  type ReaderOptions,
  type ReadResult,
} from 'zxing-wasm/reader';
import type { Bytes } from '../../files/types';
import type { JobTools } from '../../hiddenPage/types';
import { decodePixels } from '../../images/dom/canvas';
import type { Code } from '../types';

const OPTIONS: ReaderOptions = {
  textMode: 'Plain',
  // Extended Code 39 is left out: it would read the plain characters $ / + % as shifts.
  formats: ['AllMatrix', 'EANUPC', 'Code128', 'Code39Std', 'Code93', 'Codabar', 'ITF', 'DataBar'],
};

const FORMAT_NAMES: Record<string, string> = {
  QRCode: 'QR',
  MicroQRCode: 'Micro QR',
  DataMatrix: 'Data Matrix',
  Code128: 'Code 128',
  Code39: 'Code 39',
  Code93: 'Code 93',
  DataBarOmni: 'DataBar',
  EAN13: 'EAN-13',
  EAN8: 'EAN-8',
  UPCA: 'UPC-A',
};

/** In a picture this small, bars may be a pixel or two wide, and read only once enlarged. */
const SMALL_AREA = 640 * 480;

let prepared = false;

const ShortFormSchema = v.object({ UPCE: v.string() });

/** The library gives every product code as 13 digits; people compare it with those under the bars. */
function asPrinted({ text, format, extra }: ReadResult): Code {
  if (format === 'UPCE')
    return { text: v.parse(ShortFormSchema, JSON.parse(extra)).UPCE, format: 'UPC-E' };
  if (/^(EAN13|UPCA)$/.test(format) && /^0\d{12}$/.test(text))
    return { text: text.slice(1), format: 'UPC-A' };
  return { text, format: FORMAT_NAMES[format] ?? format };
}

export const jobs = {
  async read({ image }: { image: Bytes }, { asset }: JobTools): Promise<Code[]> {
    if (!prepared) {
      // Given no binary, the library would fetch one from the internet.
      prepareZXingModule({ overrides: { wasmBinary: (await asset('reader')).buffer } });
      prepared = true;
    }
    const pixels = await decodePixels(image);
    let found = await readBarcodes(pixels, OPTIONS);
    if (found.length === 0 && pixels.width * pixels.height <= SMALL_AREA)
      found = await readBarcodes(await decodePixels(image, 2), OPTIONS);
    return found.map(asPrinted);
  },
};
