import type { PDFObject, PDFPageLeaf, PDFRef } from '@cantoo/pdf-lib';
import { boxOf, common, cornersOf, overlap, sizeOf, type Box } from '../../kit/ink/geometry';
import {
  annotationsOf,
  contentOf,
  entryOf,
  itemsOf,
  numbersOf,
  subtypeOf,
  type OpenPdf,
} from './pdfObjects';

type Matrix = [a: number, b: number, c: number, d: number, x: number, y: number];

/** What readers assume of a page that gives no size. */
const LETTER: Box = { left: 0, top: 0, right: 612, bottom: 792 };
const PRINTED_AND_LOCKED = 4 + 64 + 128;

/** PDF's y runs upwards, so `top` here is the lower edge. */
function rectangleOf(open: OpenPdf, object: PDFObject | undefined): Box | undefined {
  const [x = 0, y = 0, toX = 0, toY = 0] = numbersOf(open, object);
  return x === toX || y === toY
    ? undefined
    : boxOf([
        { x, y },
        { x: toX, y: toY },
      ]);
}

/** The part of a page that readers show, and the matrix that lays `frame` upright on it. */
function placementOn(open: OpenPdf, node: PDFPageLeaf, frame: Box): { shown: Box; matrix: Matrix } {
  const media = rectangleOf(open, entryOf(open, node, 'MediaBox')) ?? LETTER;
  const crop = rectangleOf(open, entryOf(open, node, 'CropBox'));
  const shown = crop && overlap(crop, media) ? common(crop, media) : media;
  const [degrees = 0] = numbersOf(open, entryOf(open, node, 'Rotate'));
  const turns = degrees % 90 === 0 ? (degrees / 90) & 3 : 0;
  const scale = sizeOf(shown)[turns % 2 ? 'height' : 'width'] / sizeOf(frame).width;
  const matrices: Matrix[] = [
    [scale, 0, 0, -scale, shown.left, shown.bottom],
    [0, scale, scale, 0, shown.left, shown.top],
    [-scale, 0, 0, scale, shown.right, shown.top],
    [0, -scale, -scale, 0, shown.right, shown.bottom],
  ];
  const [a, b, c, d, x, y] = matrices[turns]!;
  const { left, top } = frame;
  return { shown, matrix: [a, b, c, d, x - a * left - c * top, y - b * left - d * top] };
}

/** Whether a page's content restores each state that it saves. If not, what follows it may be displaced. */
function isBalanced(open: OpenPdf, node: PDFPageLeaf): boolean {
  const text = contentOf(open, itemsOf(open, entryOf(open, node, 'Contents')));
  if (text === undefined) return false;
  let depth = 0;
  // Strings and names are matched so that the letters in them are passed over.
  for (const token of text.match(/\((?:\\.|[^\\()])*\)|\/\w+|\b[qQ]\b/g) ?? []) {
    if (token === 'q') depth++;
    if (token === 'Q' && --depth < 0) return false;
  }
  return depth === 0;
}

/**
 * Lays a form, drawn within `frame`, over a page. Readers paint fields and annotations above a
 * page's content, so marks that cross one go on top as an annotation of their own.
 */
export function overlay(
  open: OpenPdf,
  node: PDFPageLeaf,
  form: PDFRef,
  frame: Box,
  marks: readonly { box: Box }[],
): void {
  const { lib, pdf } = open;
  const { context } = pdf;
  const { shown, matrix } = placementOn(open, node, frame);
  context.lookup(form, lib.PDFStream).dict.set(lib.PDFName.of('Matrix'), context.obj(matrix));
  const [a, b, c, d, dx, dy] = matrix;
  const onPage = (box: Box): Box =>
    boxOf(cornersOf(box).map(({ x, y }) => ({ x: a * x + c * y + dx, y: b * x + d * y + dy })));
  const crosses = annotationsOf(open, node).some((annotation) => {
    const rectangle = rectangleOf(open, entryOf(open, annotation, 'Rect'));
    const isPainted = !['Link', 'Popup'].includes(subtypeOf(open, annotation));
    return rectangle && isPainted && marks.some(({ box }) => overlap(rectangle, onPage(box)));
  });
  if (crosses || !isBalanced(open, node)) {
    const Rect = [shown.left, shown.top, shown.right, shown.bottom];
    const stamp = { Type: 'Annot', Subtype: 'Stamp', Rect, F: PRINTED_AND_LOCKED, AP: { N: form } };
    node.addAnnot(context.register(context.obj(stamp)));
  } else {
    const name = node.newXObject('Ink', form).toString();
    node.addContentStream(context.register(context.stream(`\n${name} Do`)));
  }
}
