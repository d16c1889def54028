import { files } from '@/device/files';
import { poppler } from './poppler';

// Poppler stands in for PDF.js, which needs a browser.

export async function pdfPageSizes({ path, password }) {
  let info: string;
  try {
    info = poppler('pdfinfo', await files.read(path), ['-l', 9999], password).toString();
  } catch {
    return null;
  }
  return [...info.matchAll(/size: +([\d.]+) x ([\d.]+).*\n.*rot: +(\d+)/g)].map(([, a, b, turn]) =>
    +turn % 180 ? { width: +b, height: +a } : { width: +a, height: +b },
  );
}

export const drawPdfPage = jest.fn(async ({ file, page }) => {
  const options = ['-jpeg', '-r', 5, '-f', page + 1, '-l', page + 1];
  return Uint8Array.from(poppler('pdftoppm', await files.read(file.path), options, file.password));
});
