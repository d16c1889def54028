import * as v from 'valibot';
import type { Job } from '@/core/async';
import { files } from '@/device/files';
import { report } from '@/device/report';
import { runJob } from '../kit/text/page';
import { WordSchema, type Word } from '../kit/text/words';
import { pagePath, type ScanPage } from './scans.records';

const StoredWords = v.pipe(v.string(), v.parseJson(), v.array(WordSchema));

/** The words on a page, which is read once for each crop. */
export async function wordsOn(scanId: string, page: ScanPage, job: Job): Promise<Word[]> {
  const path = pagePath(scanId, page, 'words');
  const stored = v.safeParse(StoredWords, await files.readText(path).catch(() => null));
  if (stored.success) return stored.output;
  const image = await files.read(pagePath(scanId, page, 'page'));
  const { words } = await runJob('read', { image }, job);
  await files.write(path, JSON.stringify(words)).catch(report);
  return words;
}

/** Every viewer has it, and its letters' one width lets a word be stretched to fit exactly. */
export const TEXT_FONT =
  '/Type /Font /Subtype /Type1 /BaseFont /Courier /Encoding /WinAnsiEncoding';
const LETTER_WIDTH = 0.6;
/** The share of a line's height that is under its baseline. */
const DESCENT = 0.2;
/** WinAnsi is Latin-1, but for these from 128 on. It has all that the recogniser can give. */
const FROM_128 = '€ ‚ƒ„…†‡ˆ‰Š‹Œ Ž  ‘’“”•–—˜™š›œ žŸ';

function hexOf(character: string): string {
  const code = character.charCodeAt(0);
  if (code < 256) return code.toString(16).padStart(2, '0');
  return FROM_128.includes(character)
    ? (128 + FROM_128.indexOf(character)).toString(16)
    : hexOf('?');
}

/** PDF operators that lay words, placed in points, invisibly over their print. The font is `/Text`. */
export function invisibleText(words: Word[]): string {
  const shown = words.flatMap(({ text, start, end, top }) => {
    const letters = [...text.replaceAll('ﬁ', 'fi').replaceAll('ﬂ', 'fl')];
    const length = Math.hypot(end.x - start.x, end.y - start.y);
    const size = Math.hypot(top.x - start.x, top.y - start.y);
    if (!length || !size) return [];
    const [cos, sin] = [(end.x - start.x) / length, (end.y - start.y) / length];
    const [x, y] = [start.x + DESCENT * (top.x - start.x), start.y + DESCENT * (top.y - start.y)];
    const matrix = [cos, sin, -sin, cos, x, y].map((part) => part.toFixed(3)).join(' ');
    const stretch = (100 * length) / (letters.length * LETTER_WIDTH * size);
    const hex = [...letters, ' '].map(hexOf).join('');
    return `/Text ${size.toFixed(2)} Tf ${stretch.toFixed(1)} Tz ${matrix} Tm <${hex}> Tj\n`;
  });
  return `BT 3 Tr\n${shown.join('')}ET`;
}
