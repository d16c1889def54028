import type { PDFObject, PDFPageLeaf } from '@cantoo/pdf-lib';
import {
  annotationsOf,
  contentOf,
  dictOf,
  entryOf,
  itemsOf,
  numbersOf,
  subtypeOf,
  type OpenPdf,
} from './pdfObjects';

/** A shared picture with fewer pixels is a logo, which another page shows whole anyway. */
const LOGO_PIXELS = 500_000;
/** Bookmarks, tags, attachments, scripts and metadata can all repeat what a page says. */
const KEPT_AFTER_REMOVAL = [
  'Type',
  'Version',
  'Pages',
  'AcroForm',
  'OCProperties',
  'OutputIntents',
  'Lang',
];

/** The names that content streams mention. Undefined if one cannot be read. */
function namesIn(open: OpenPdf, streams: PDFObject[]): Set<PDFObject> | undefined {
  const text = contentOf(open, streams);
  if (text === undefined) return undefined;
  const names = text.match(/\/[^\0\t\n\f\r /[\]()<>{}%]+/g) ?? [];
  return new Set(names.map((name) => open.lib.PDFName.of(name.slice(1))));
}

/** The streams that a page really draws. Its list of resources is often the whole document's. */
export function drawnBy(open: OpenPdf, page: PDFPageLeaf): Set<PDFObject> {
  const drawn = new Set<PDFObject>();
  function follow(streams: PDFObject[], resources: PDFObject | undefined): void {
    for (const stream of streams) drawn.add(stream);
    const names = namesIn(open, streams);
    const listed = ['XObject', 'Pattern'].flatMap(
      (kind) => dictOf(open, entryOf(open, resources, kind))?.entries() ?? [],
    );
    for (const [name, ref] of listed) {
      if (drawn.has(ref) || names?.has(name) === false) continue;
      if (subtypeOf(open, ref) === 'Image') drawn.add(ref);
      else follow([ref], entryOf(open, ref, 'Resources') ?? resources);
    }
  }
  follow(itemsOf(open, entryOf(open, page, 'Contents')), entryOf(open, page, 'Resources'));
  return drawn;
}

/** Whether another page that draws this might show only part of it, as with the halves of a scan. */
export function mayHoldMore(open: OpenPdf, ref: PDFObject): boolean {
  const [width = 0, height = 0] = ['Width', 'Height'].flatMap((key) =>
    numbersOf(open, entryOf(open, ref, key)),
  );
  return subtypeOf(open, ref) !== 'Image' || width * height >= LOGO_PIXELS;
}

/** Takes widgets out of the form, and with them each field, and so each value, that has none left. */
function pruneFields(
  open: OpenPdf,
  parent: PDFObject | undefined,
  key: string,
  gone: Set<PDFObject>,
  depth = 0,
): number {
  const fields = itemsOf(open, entryOf(open, parent, key));
  for (const field of fields) {
    const hasKids = entryOf(open, field, 'Kids') !== undefined && depth < 32;
    if (hasKids && pruneFields(open, field, 'Kids', gone, depth + 1) === 0) gone.add(field);
  }
  const kept = fields.filter((field) => !gone.has(field));
  dictOf(open, parent)?.set(open.lib.PDFName.of(key), open.pdf.context.obj(kept));
  return kept.length;
}

/** Leaves pages only their size and rotation, and deletes whatever they alone showed. */
export function emptyPages(open: OpenPdf, pages: PDFPageLeaf[], others: PDFPageLeaf[]): void {
  if (pages.length === 0) return;
  const { lib, pdf } = open;
  const shownBy = (page: PDFPageLeaf): PDFObject[] => [
    ...drawnBy(open, page),
    ...annotationsOf(open, page),
  ];
  const gone = new Set(pages.flatMap(shownBy));
  for (const ref of others.flatMap(shownBy)) gone.delete(ref);
  const form = entryOf(open, pdf.catalog, 'AcroForm');
  pruneFields(open, form, 'Fields', gone);
  dictOf(open, form)?.delete(lib.PDFName.of('XFA'));
  for (const ref of gone) if (ref instanceof lib.PDFRef) pdf.context.delete(ref);
  for (const page of pages) {
    for (const key of page.keys())
      if (!/^\/(Type|Parent|\w+Box|Rotate|UserUnit)$/.test(key.toString())) page.delete(key);
    page.set(lib.PDFName.Resources, pdf.context.obj({}));
  }
}

export function dropDescriptions({ pdf: { catalog, context } }: OpenPdf): void {
  for (const key of catalog.keys())
    if (!KEPT_AFTER_REMOVAL.includes(key.decodeText())) catalog.delete(key);
  delete context.trailerInfo.Info;
}
