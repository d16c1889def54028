import createCore, {
  type Core,
  type Tesseract,
} from 'tesseract.js-core/tesseract-core-simd-lstm.js';
import type { Bytes } from '@/device/files/types';
import type { JobTools } from '@/device/hiddenPage/types';
import { decodePixels } from '@/device/images/dom/canvas';
import type { Plane } from '../ink';
import { readPage, type PageText, type Recognise } from '../readPage';
import { wordsIn } from '../words';

const NEURAL_ENGINE = 1;
const SEGMENTATION_MODES = { columns: '3', rows: '6' };
const EXIF_UPRIGHT = 1;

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
  return { core, tesseract };
}

/** Black on white, in the simplest format that the library reads. */
function asPgm({ levels, width, height }: Plane): Uint8Array {
  const head = new TextEncoder().encode(`P5\n${width} ${height}\n255\n`);
  const file = new Uint8Array(head.length + levels.length);
  file.set(head);
  for (let at = 0; at < levels.length; at++) file[head.length + at] = 255 - levels[at]!;
  return file;
}

export const jobs = {
  async read({ image }: { image: Bytes }, { asset, progress }: JobTools): Promise<PageText> {
    const { core, tesseract } = (engine ??= await startEngine(asset));
    const recognise: Recognise = (ink, layout, onProgress) => {
      // Finding the lines counts as its first 30%, and is not reported.
      onPercent = (percent) => onProgress(percent / 100);
      tesseract.SetVariable('tessedit_pageseg_mode', SEGMENTATION_MODES[layout]);
      core.FS.writeFile('/input', asPgm(ink));
      if (tesseract.SetImageFile(EXIF_UPRIGHT, 0) !== 0)
        throw new Error('The picture could not be read.');
      tesseract.Recognize(null);
      return {
        text: tesseract.GetUTF8Text(),
        words: wordsIn(tesseract.GetTSVText(0)),
        confidence: tesseract.MeanTextConf(),
      };
    };
    return readPage(await decodePixels(image), recognise, progress);
  },
};
