import * as v from 'valibot';
import {
  prepareZXingModule,
  readBarcodes,
  type ReaderOptions,
  type ReadResult,
} from 'zxing-wasm/reader';
import { meanColor } from '@/core/images/pixels';
import type { Bytes } from '../../files/types';
import type { JobTools } from '../../hiddenPage/types';
import { decodePixels } from '../../images/dom/canvas';
import type { Code, FoundCode } from '../types';

type Formats = NonNullable<ReaderOptions['formats']>;

// Extended Code 39 is left out: it would read the plain characters $ / + % as shifts.
const BARS: Formats = ['EANUPC', 'Code128', 'Code39Std', 'Code93', 'Codabar', 'ITF', 'DataBar'];
const ALL: Formats = ['AllMatrix', ...BARS];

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

/** The library follows only rows and columns, which cross a long barcode within 8° of level. */
const TILTS = [15, -15, 30, -30, 45];
const TILTED_SIDE = 1600;
/** The share of an ITF code's length over which rows must agree. */
const LEAST_ITF_BAND = 0.03;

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

/** ITF has no check digit or fixed length, so a row that leaves the bars half-way reads as a code. */
function isFragment({ format, position }: ReadResult): boolean {
  const { topLeft, topRight, bottomLeft } = position;
  const reach = ({ x, y }: typeof topLeft): number => Math.hypot(x - topLeft.x, y - topLeft.y);
  return format.startsWith('ITF') && reach(bottomLeft) < LEAST_ITF_BAND * reach(topRight);
}

function inverted({ data, width }: ImageData): ImageData {
  const colors = new Uint32Array(data.buffer).map((color) => color ^ 0xff_ff_ff);
  return new ImageData(new Uint8ClampedArray(colors.buffer), width);
}

/** `pixels` are the picture at `scale`. */
async function codesIn(pixels: ImageData, scale = 1, formats = ALL): Promise<FoundCode[]> {
  const read = async (from: ImageData, wanted: Formats): Promise<ReadResult[]> =>
    (await readBarcodes(from, { textMode: 'Plain', formats: wanted })).filter(
      (code) => !isFragment(code),
    );
  let found = await read(pixels, formats);
  // The library tries light on dark only for square codes.
  if (found.length === 0) found = await read(inverted(pixels), BARS);
  // A crease or a glint splits one barcode in two.
  const distinct = new Map(found.map((code) => [code.format + code.text, code]));
  return [...distinct.values()].map((code) => {
    const { topLeft, bottomRight } = code.position;
    const x = (topLeft.x + bottomRight.x - pixels.width) / (2 * scale);
    const y = (topLeft.y + bottomRight.y - pixels.height) / (2 * scale);
    return { ...asPrinted(code), offset: { x, y } };
  });
}

export const jobs = {
  async read(
    { image, anyTilt }: { image: Bytes; anyTilt?: boolean },
    { asset }: JobTools,
  ): Promise<FoundCode[]> {
    if (!prepared) {
      // Given no binary, the library would fetch one from the internet.
      prepareZXingModule({ overrides: { wasmBinary: (await asset('reader')).buffer } });
      prepared = true;
    }
    const pixels = await decodePixels(image);
    let found = await codesIn(pixels);
    const small = pixels.width * pixels.height <= SMALL_AREA;
    const scale = small ? 2 : Math.min(1, TILTED_SIDE / Math.max(pixels.width, pixels.height));
    if (found.length === 0 && small) found = await codesIn(await decodePixels(image, scale), scale);
    if (found.length > 0 || !anyTilt) return found;
    // White corners would make dim paper count as black.
    const { red, green, blue } = meanColor(pixels);
    const ground = `rgb(${red}, ${green}, ${blue})`;
    for (const degrees of TILTS) {
      found = await codesIn(await decodePixels(image, scale, { degrees, ground }), scale, BARS);
      if (found.length > 0) break;
    }
    return found;
  },
};
