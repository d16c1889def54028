import createCore, {
  type Core,
  type Tesseract,
} from 'tesseract.js-core/tesseract-core-simd-lstm.js';
import type { Bytes } from '@/device/files/types';
import type { JobTools } from '@/device/hiddenPage/types';
import { readAnyWayUp } from '../anyWayUp';

const NEURAL_ENGINE = 1;
const WHOLE_PAGE_LAYOUT = '3';
/** A threshold for each part of the page, so that a shadow does not black out its lines. */
const SAUVOLA_THRESHOLD = '2';
/** The EXIF orientation for each number of quarter turns clockwise. */
const EXIF_BY_TURNS = [1, 6, 3, 8];

let engine: { core: Core; tesseract: Tesseract } | undefined;
let onPercent = (_percent: number): void => undefined;

/** A web server may send a `.gz` file in a way that makes the browser unpack it. */
async function unpacked(bytes: Bytes): Promise<Uint8Array> {
  if (bytes[0] !== 0x1f || bytes[1] !== 0x8b) return bytes;
  const stream = new Blob([bytes]).stream().pipeThrough(new DecompressionStream('gzip'));
  return new Uint8Array(await new Response(stream).arrayBuffer());
}

async function startEngine(asset: JobTools['asset']): Promise<NonNullable<typeof engine>> {
  const [program, english] = await Promise.all([
    asset('engine').then((bytes) => WebAssembly.compile(bytes)),
    asset('english').then(unpacked),
  ]);
  const core = await createCore({
    instantiateWasm: (imports, done) => void WebAssembly.instantiate(program, imports).then(done),
    TesseractProgress: (percent) => onPercent(percent),
    // It remarks there on every blank or blurred picture.
    printErr: () => undefined,
  });
  core.FS.writeFile('eng.traineddata', english);
  const tesseract = new core.TessBaseAPI();
  if (tesseract.Init(null, 'eng', NEURAL_ENGINE) !== 0)
    throw new Error('Text recognition could not start.');
  tesseract.SetVariable('tessedit_pageseg_mode', WHOLE_PAGE_LAYOUT);
  tesseract.SetVariable('thresholding_method', SAUVOLA_THRESHOLD);
  return { core, tesseract };
}

export const jobs = {
  async read({ image }: { image: Bytes }, { asset, progress }: JobTools): Promise<string> {
    const { core, tesseract } = (engine ??= await startEngine(asset));
    core.FS.writeFile('/input', image);
    return readAnyWayUp((turns, onProgress) => {
      // Finding the lines counts as its first 30%, and is not reported.
      onPercent = (percent) => onProgress(percent / 100);
      if (tesseract.SetImageFile(EXIF_BY_TURNS[turns] ?? 1, 0) !== 0)
        throw new Error('The picture could not be read.');
      tesseract.Recognize(null);
      return { text: tesseract.GetUTF8Text(), confidence: tesseract.MeanTextConf() };
    }, progress);
  },
};
