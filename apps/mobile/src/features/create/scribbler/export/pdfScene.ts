import type { PDFRef } from '@cantoo/pdf-lib';
import { colord } from 'colord';
import { pngOf } from '../../kit/export/png';
import type { Picture, Scene } from '../../kit/export/scene';
import type { InkPath } from '../../kit/ink/batches';
import { cornersOf, sizeOf, UNIT } from '../../kit/ink/geometry';
import { HIGHLIGHT_OPACITY } from '../../kit/ink/mark';
import { pathOf } from '../../kit/ink/paths';
import { LINE_HEIGHT, topOf, type TextLine } from '../../kit/ink/text';
import type { OpenPdf } from './pdfObjects';

/** The height in pixels of a letter that is drawn as a picture. */
const LETTER_PIXELS = 96;
/** In paper units. A flatter curve is written as a line, in a third of the space. */
const LEAST_BOW = 2;

function rgb(color: string): string {
  const { r, g, b } = colord(color).toRgb();
  return [r, g, b].map((part) => (part / 255).toFixed(4)).join(' ');
}

/** `numbers` are a start and the steps from it, as `pathOf` writes them. */
function straightSides(numbers: number[]): string {
  let operators = '';
  for (let at = 0, x = 0, y = 0; at < numbers.length; at += 2) {
    x += numbers[at]!;
    y += numbers[at + 1]!;
    operators += `${x} ${y} ${at === 0 ? 'm' : 'l'}\n`;
  }
  return operators;
}

/** A start, the way to the first corner and the steps, as `roundedPath` writes them. PDF has only cubics. */
function curvedSides([x = 0, y = 0, aimX = 0, aimY = 0, ...steps]: number[]): string {
  const along = (share: number): string =>
    `${Math.round(x + aimX * share)} ${Math.round(y + aimY * share)}`;
  let operators = `${x} ${y} m\n`;
  for (let at = 0; at < steps.length; at += 2) {
    const dx = steps[at]!;
    const dy = steps[at + 1]!;
    const bows = Math.abs(aimX * dy - aimY * dx) / 2 > LEAST_BOW * Math.hypot(dx, dy);
    const leaving = bows && along(2 / 3);
    x += dx;
    y += dy;
    aimX = dx - aimX;
    aimY = dy - aimY;
    operators += leaving ? `${leaving} ${along(-2 / 3)} ${x} ${y} c\n` : `${x} ${y} l\n`;
  }
  return operators;
}

function traced(d: string): string {
  const rings = d.split('M').slice(1);
  const operators = rings.map((ring) => {
    const numbers = ring.slice(0, -1).replace(/[lqt]/g, ' ').split(' ').map(Number);
    return ring.includes('q') ? curvedSides(numbers) : straightSides(numbers);
  });
  return operators.join('');
}

function filled({ d, color, highlight, clip }: InkPath): string {
  return `q ${highlight ? '/Faded gs ' : ''}${clip ? `${traced(clip.d)}W n ` : ''}${rgb(color)} rg\n${traced(d)}f Q`;
}

/** A line as the system sets it. */
async function pictureOf(line: TextLine): Promise<Picture> {
  const { x, width, size } = line;
  const top = topOf(line);
  const box = {
    left: x - size / 2,
    top,
    right: x + width + size,
    bottom: top + LINE_HEIGHT * size,
  };
  return {
    box,
    type: 'image/png',
    bytes: await pngOf({ frame: box, lines: [line] }, (LETTER_PIXELS * UNIT) / size),
  };
}

/**
 * A scene as a form of vectors. The operators are written as text: pdf-lib makes objects for each
 * point. A line that Helvetica can set is text, and any other a picture.
 */
export async function formOf({ lib, pdf }: OpenPdf, scene: Scene): Promise<PDFRef> {
  const { frame, ground, ruling, pictures = [], paths = [], lines = [] } = scene;
  const font = lines.length > 0 ? pdf.embedStandardFont(lib.StandardFonts.Helvetica) : undefined;
  const letters = new Set(font?.getCharacterSet());
  const images: Record<string, PDFRef> = {};

  async function shown({ bytes, type, box }: Picture): Promise<string> {
    const name = `Picture${Object.keys(images).length}`;
    images[name] = (await (type === 'image/png' ? pdf.embedPng(bytes) : pdf.embedJpg(bytes))).ref;
    const { width, height } = sizeOf(box);
    return `q ${width} 0 0 ${-height} ${box.left} ${box.bottom} cm /${name} Do Q`;
  }

  async function written(line: TextLine): Promise<string> {
    const { text, x, y, size, color } = line;
    if (!font || [...text].some((letter) => !letters.has(letter.codePointAt(0)!)))
      return shown(await pictureOf(line));
    return `BT ${rgb(color)} rg /Text ${size} Tf 1 0 0 -1 ${x} ${y} Tm ${font.encodeText(text).toString()} Tj ET`;
  }

  const content: string[] = [];
  if (ground)
    content.push(filled({ d: pathOf([cornersOf(frame)]), color: ground, highlight: false }));
  if (ruling?.lines.length) {
    const rules = ruling.lines.map(([x, y, toX, toY]) => `${x} ${y} m ${toX} ${toY} l`);
    content.push(`${rgb(ruling.color)} RG ${ruling.width} w 1 J`, rules.join('\n'), 'S');
  }
  for (const picture of pictures) content.push(await shown(picture));
  for (const path of paths) content.push(filled(path));
  for (const line of lines) content.push(await written(line));

  const form = pdf.context.flateStream(new TextEncoder().encode(content.join('\n')), {
    Type: 'XObject',
    Subtype: 'Form',
    BBox: [frame.left, frame.top, frame.right, frame.bottom],
    Resources: {
      ExtGState: { Faded: { ca: HIGHLIGHT_OPACITY } },
      XObject: images,
      Font: { Text: font?.ref },
    },
  });
  return pdf.context.register(form);
}
