import * as fontkit from '@cantoo/fontkit';
import type { PDFDocument, PDFFont, PDFPage, RGB } from '@cantoo/pdf-lib';
import { colord } from 'colord';
import { Asset } from 'expo-asset';
import type { Figure } from '@/core/images/figure';
import { loadPdfLibrary } from '../library';
import { heightOf, layOut, LINE_HEIGHT, PAGE, scaleOf, type Face, type Measure } from '../pages';
import type { TextDocument } from '../types';

/** From Hebrew to Tibetan and beyond, scripts need shaping or run right to left. */
const NEEDS_SHAPING = /[\u0590-\u1cff]/;
const PIXELS_A_POINT = 4;
/** Where the baseline lies under the top of a line, in font sizes. */
const BASELINE = 1.05;

async function embed(pdf: PDFDocument, asset: number): Promise<PDFFont> {
  const response = await fetch(Asset.fromModule(asset).uri);
  if (!response.ok) throw new Error('The font for PDFs could not be loaded. Reload the page.');
  return pdf.embedFont(await response.arrayBuffer(), { subset: true, features: { liga: false } });
}

function browserPen(
  { size, bold }: Face,
  canvas: OffscreenCanvas,
): OffscreenCanvasRenderingContext2D {
  const pen = canvas.getContext('2d');
  if (!pen) throw new Error('This browser cannot draw the text of a PDF.');
  pen.font = `${bold ? 700 : 400} ${size * PIXELS_A_POINT}px system-ui, sans-serif`;
  return pen;
}

/** A line in the browser's own fonts, as a picture. */
async function pictureOf(text: string, face: Face, width: number): Promise<ArrayBuffer> {
  const pixels = (points: number): number => Math.max(1, Math.ceil(points * PIXELS_A_POINT));
  const canvas = new OffscreenCanvas(pixels(width), pixels(face.size * LINE_HEIGHT));
  // The isolating marks let the line's first letter set its direction.
  browserPen(face, canvas).fillText(`\u2068${text}\u2069`, 0, pixels(face.size * BASELINE));
  return (await canvas.convertToBlob()).arrayBuffer();
}

/** Latin, Greek, Cyrillic and currency signs are set as text; a line with anything else is drawn. */
export async function drawDocument(text: TextDocument): Promise<Uint8Array> {
  const { PDFDocument, grayscale, rgb } = await loadPdfLibrary();
  const pdf = await PDFDocument.create();
  pdf.registerFontkit(fontkit);
  pdf.setTitle(text.title);
  const [regular, bold] = await Promise.all([
    embed(
      pdf,
      require('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf') as number,
    ),
    embed(pdf, require('@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf') as number),
  ]);
  const covered = new Set(regular.getCharacterSet());
  const canSet = (line: string): boolean =>
    !NEEDS_SHAPING.test(line) &&
    [...line].every((letter) => covered.has(letter.codePointAt(0) ?? 0));
  const fontOf = (face: Face): PDFFont => (face.bold ? bold : regular);
  const scratch = new OffscreenCanvas(1, 1);
  const measure: Measure = (line, face) =>
    canSet(line)
      ? fontOf(face).widthOfTextAtSize(line, face.size)
      : browserPen(face, scratch).measureText(line).width / PIXELS_A_POINT;

  async function drawLine(
    page: PDFPage,
    line: string,
    face: Face,
    x: number,
    top: number,
  ): Promise<void> {
    const { size } = face;
    if (canSet(line))
      return page.drawText(line, { x, y: top - size * BASELINE, size, font: fontOf(face) });
    const [width, height] = [measure(line, face), size * LINE_HEIGHT];
    const picture = await pdf.embedPng(await pictureOf(line, face, width));
    page.drawImage(picture, { x, y: top - height, width, height });
  }

  function colorOf(hex?: string): RGB | undefined {
    if (!hex) return undefined;
    const { r, g, b } = colord(hex).toRgb();
    return rgb(r / 255, g / 255, b / 255);
  }

  async function drawFigure(page: PDFPage, figure: Figure, top: number): Promise<void> {
    const scale = scaleOf(figure);
    const width = figure.width * scale;
    const left = (PAGE.width - width) / 2;
    if (figure.jpeg) {
      const picture = await pdf.embedJpg(figure.jpeg);
      const height = (width * picture.height) / picture.width;
      page.drawImage(picture, { x: left, y: top - height, width, height });
    }
    for (const { d, fill, stroke, strokeWidth = 1, opacity } of figure.paths) {
      const border = stroke ? { borderColor: colorOf(stroke), borderWidth: strokeWidth } : {};
      const paint = { color: colorOf(fill), opacity, borderOpacity: opacity, ...border };
      page.drawSvgPath(d, { x: left, y: top, scale, ...paint });
    }
    for (const label of figure.labels) {
      const face = { size: label.size * scale };
      const x = left + label.x * scale - measure(label.text, face) / 2;
      await drawLine(page, label.text, face, x, top - label.y * scale + face.size * BASELINE);
    }
  }

  const layout = layOut(text, measure);
  for (const bands of layout.pages) {
    const page = pdf.addPage([layout.width, layout.height]);
    let y = layout.height - layout.margin;
    for (const band of bands) {
      if (band.figure) await drawFigure(page, band.figure, y);
      let left = layout.margin;
      for (const { lines, width, align } of band.cells) {
        for (const [index, line] of lines.entries()) {
          const x = align === 'left' ? left : left + width - measure(line, band);
          await drawLine(page, line, band, x, y - band.padding - index * band.size * LINE_HEIGHT);
        }
        left += width;
      }
      y -= heightOf(band);
      if (band.ruled) {
        const rule = { start: { x: PAGE.margin, y }, end: { x: left, y } };
        page.drawLine({ ...rule, thickness: 0.5, color: grayscale(0.73) });
      }
    }
  }
  return pdf.save();
}
