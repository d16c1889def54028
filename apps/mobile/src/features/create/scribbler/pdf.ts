import { colord } from 'colord';
import { loadPdfLibrary } from '@/device/pdf/library';
import { pointsOf, type Scene } from '../kit/export/scene';
import { cornersOf, sizeOf, UNIT } from '../kit/ink/geometry';
import { HIGHLIGHT_OPACITY } from '../kit/ink/mark';
import { pathOf } from '../kit/ink/paths';

/** The largest page that PDF readers must open, in points. */
const LONGEST_SIDE = 14_400;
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

function filled(d: string, color: string): string {
  const rings = d.split('M').slice(1);
  const operators = rings.map((ring) => {
    const numbers = ring.slice(0, -1).replace(/[lqt]/g, ' ').split(' ').map(Number);
    return ring.includes('q') ? curvedSides(numbers) : straightSides(numbers);
  });
  return `${rgb(color)} rg\n${operators.join('')}f`;
}

/** One page of vectors. The operators are written as text: pdf-lib makes objects for each point. */
export async function pdfOf(scene: Scene, title: string): Promise<Uint8Array> {
  const { frame, ground, ruling, photo, paths } = scene;
  const { PDFDocument } = await loadPdfLibrary();
  const pdf = await PDFDocument.create();
  pdf.setTitle(title);
  const { width, height } = pointsOf(frame);
  const shrink = Math.min(1, LONGEST_SIDE / Math.max(width, height));
  const { node } = pdf.addPage([width * shrink, height * shrink]);
  const scale = (shrink / UNIT).toFixed(10);
  const faded = node.newExtGState('Faded', pdf.context.obj({ ca: HIGHLIGHT_OPACITY })).toString();

  const content = [`${scale} 0 0 -${scale} 0 0 cm`, `1 0 0 1 ${-frame.left} ${-frame.bottom} cm`];
  if (ground) content.push(filled(pathOf([cornersOf(frame)]), ground));
  if (ruling?.lines.length) {
    const lines = ruling.lines.map(([x, y, toX, toY]) => `${x} ${y} m ${toX} ${toY} l`);
    content.push(`${rgb(ruling.color)} RG ${ruling.width} w 1 J`, lines.join('\n'), 'S');
  }
  if (photo) {
    const name = node.newXObject('Photo', (await pdf.embedJpg(photo.jpeg)).ref).toString();
    const size = sizeOf(photo.box);
    content.push(
      `q ${size.width} 0 0 ${-size.height} ${photo.box.left} ${photo.box.bottom} cm ${name} Do Q`,
    );
  }
  for (const { d, color, highlight } of paths) {
    content.push(highlight ? `q ${faded} gs ${filled(d, color)} Q` : filled(d, color));
  }
  const stream = pdf.context.flateStream(new TextEncoder().encode(content.join('\n')));
  node.addContentStream(pdf.context.register(stream));
  return pdf.save();
}
