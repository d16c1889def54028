import { execFileSync } from 'node:child_process';
import { PNG } from 'pngjs';

/** Runs one of Poppler's tools on a PDF. */
export function poppler(
  tool: string,
  pdf: Uint8Array,
  options: (string | number)[] = [],
  password = '',
) {
  const args = [
    '-upw',
    password,
    ...options.map(String),
    '-',
    ...(tool === 'pdftotext' ? ['-'] : []),
  ];
  return execFileSync(tool, args, {
    input: pdf,
    maxBuffer: 1e8,
    stdio: ['pipe', 'pipe', 'ignore'],
  });
}

/** A page, from 1, as a reader shows it, with `scale` pixels to a point. `side` keeps only its top left corner. */
export function drawnPage(
  pdf: Uint8Array,
  page: number,
  scale: number,
  password?: string,
  side = 0,
) {
  const options = [
    '-png',
    '-cropbox',
    '-r',
    72 * scale,
    '-f',
    page,
    '-l',
    page,
    '-sz',
    side * scale,
  ];
  return PNG.sync.read(poppler('pdftoppm', pdf, options, password));
}

/** The box, in pixels, of all that is close to a colour. */
export function boxOfColor(
  { width, data }: { width: number; data: ArrayLike<number> },
  [red, green, blue]: number[],
) {
  const box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (let at = 0; at < data.length; at += 4) {
    if ((data[at] - red) ** 2 + (data[at + 1] - green) ** 2 + (data[at + 2] - blue) ** 2 > 100)
      continue;
    const [x, y] = [(at / 4) % width, Math.floor(at / 4 / width)];
    [box.left, box.right] = [Math.min(box.left, x), Math.max(box.right, x + 1)];
    [box.top, box.bottom] = [Math.min(box.top, y), Math.max(box.bottom, y + 1)];
  }
  return box;
}
