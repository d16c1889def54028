import { checkpoint, type Job } from '@/core/async';
import { files } from '@/device/files';
import type { Append } from '@/runtime/writeFile';
import { movedWord } from '../kit/text/words';
import { pagePath, type Scan } from './scans.records';
import { invisibleText, TEXT_FONT, wordsOn } from './textLayer';

/** A page keeps its own shape, with A4's longer edge, in points. */
const LONGER_EDGE = 842;
/** The catalogue and the page tree are objects 1 and 2. Each page then takes three. */
const pageObject = (index: number): number => 3 + 3 * index;

/**
 * Writes a scan as a PDF, a page at a time, with each JPEG as it is stored. pdf-lib would
 * hold every page and the whole file in memory at once.
 */
export async function writePdf(
  { id, pages }: Scan,
  append: Append,
  { searchable, ...job }: Job & { searchable: boolean },
): Promise<void> {
  const offsets: number[] = [];
  let written = 0;

  // All text here is ASCII, so its length is its size in bytes.
  async function put(...parts: (string | Uint8Array)[]): Promise<void> {
    for (const part of parts) {
      await append(part);
      written += part.length;
    }
  }

  async function putObject(entries: string, stream?: string | Uint8Array): Promise<void> {
    const head = `${offsets.push(written)} 0 obj\n<< ${entries}`;
    if (stream === undefined) await put(`${head} >>\nendobj\n`);
    else
      await put(`${head} /Length ${stream.length} >>\nstream\n`, stream, '\nendstream\nendobj\n');
  }

  // The high bytes tell programs that move files that this one is not text.
  await put('%PDF-1.4\n%', Uint8Array.of(0xe2, 0xe3, 0xcf, 0xd3, 0x0a));
  await putObject('/Type /Catalog /Pages 2 0 R');
  const kids = pages.map((_page, index) => `${pageObject(index)} 0 R`).join(' ');
  await putObject(`/Type /Pages /Count ${pages.length} /Kids [${kids}]`);

  for (const [index, page] of pages.entries()) {
    await checkpoint(job, index / pages.length);
    const onProgress = (part: number): void => job.onProgress?.((index + part) / pages.length);
    const words = searchable ? await wordsOn(id, page, { ...job, onProgress }) : [];
    const { width, height } = page.crop ?? page;
    const scale = LONGER_EDGE / Math.max(width, height);
    const [across, down] = [(width * scale).toFixed(2), (height * scale).toFixed(2)];
    const placed = words.map((word) =>
      movedWord(word, ({ x, y }) => ({ x: x * scale, y: (height - y) * scale })),
    );
    const own = pageObject(index);
    await putObject(
      `/Type /Page /Parent 2 0 R /MediaBox [0 0 ${across} ${down}] /Rotate ${page.turns * 90} ` +
        `/Contents ${own + 1} 0 R /Resources << /XObject << /Photo ${own + 2} 0 R >> ` +
        `/Font << /Text << ${TEXT_FONT} >> >> >>`,
    );
    await putObject('', `q ${across} 0 0 ${down} 0 0 cm /Photo Do Q\n${invisibleText(placed)}`);
    const jpeg = await files.read(pagePath(id, page, 'page'));
    await putObject(
      `/Type /XObject /Subtype /Image /Width ${width} /Height ${height} ` +
        `/ColorSpace /${colorSpaceOf(jpeg)} /BitsPerComponent 8 /Filter /DCTDecode`,
      jpeg,
    );
  }

  const rows = offsets.map((offset) => `${String(offset).padStart(10, '0')} 00000 n \n`).join('');
  const size = offsets.length + 1;
  await put(
    `xref\n0 ${size}\n0000000000 65535 f \n${rows}` +
      `trailer\n<< /Size ${size} /Root 1 0 R >>\nstartxref\n${written}\n%%EOF\n`,
  );
}

/** iOS stores a colourless picture with one channel, which the JPEG's frame header tells. */
function colorSpaceOf(jpeg: Uint8Array): 'DeviceGray' | 'DeviceRGB' {
  let at = 2;
  while (at < jpeg.length && jpeg[at + 1] !== 0xc0 && jpeg[at + 1] !== 0xc2) {
    at += 2 + 256 * jpeg[at + 2]! + jpeg[at + 3]!;
  }
  return jpeg[at + 9] === 1 ? 'DeviceGray' : 'DeviceRGB';
}
