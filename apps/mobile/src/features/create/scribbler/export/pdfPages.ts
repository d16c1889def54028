import type { PDFObject, PDFPageLeaf, PDFRef } from '@cantoo/pdf-lib';
import { UNIT } from '../../kit/ink/geometry';
import type { Page } from '../../kit/sketch/content';
import { annotationsOf, dictOf, entryOf, itemsOf, subtypeOf, type OpenPdf } from './pdfObjects';
import { drawnBy, dropDescriptions, emptyPages, mayHoldMore } from './pdfRemoval';

export interface ArrangedPage {
  page: Page;
  node: PDFPageLeaf;
  ref: PDFRef;
  /** Its own content is gone, and a picture of it is to take its place. */
  emptied?: boolean;
}

const INHERITED = ['Resources', 'MediaBox', 'CropBox', 'Rotate'];

/** Makes a page stand alone, so that it can be moved, and drawn on without touching another. */
function detach(open: OpenPdf, node: PDFPageLeaf): void {
  const { lib, pdf } = open;
  for (const key of INHERITED.map((name) => lib.PDFName.of(name))) {
    const value = node.getInheritableAttribute(key);
    if (value) node.set(key, value);
  }
  node.set(lib.PDFName.Contents, pdf.context.obj(itemsOf(open, entryOf(open, node, 'Contents'))));
  node.set(lib.PDFName.Annots, pdf.context.obj(annotationsOf(open, node)));
}

/** A field has one place in a form, so a second copy of its page goes without it. */
function duplicate(open: OpenPdf, original: PDFPageLeaf): PDFPageLeaf {
  const { lib, pdf } = open;
  const node = original.clone();
  detach(open, node);
  const annotations = annotationsOf(open, node).flatMap((annotation) => {
    const copy = dictOf(open, annotation)?.clone();
    if (!copy || ['Widget', 'Popup'].includes(subtypeOf(open, annotation))) return [];
    for (const key of ['P', 'Popup']) copy.delete(lib.PDFName.of(key));
    return pdf.context.register(copy);
  });
  node.set(lib.PDFName.Annots, pdf.context.obj(annotations));
  return node;
}

/** Empties each redacted page, and each that draws on the same content. */
function redact(open: OpenPdf, arranged: ArrangedPage[], redacted: ArrangedPage[]): void {
  const drawn = redacted.flatMap(({ node }) => [...drawnBy(open, node)]);
  const risky = new Set<PDFObject>(drawn.filter((ref) => mayHoldMore(open, ref)));
  for (const each of arranged) {
    each.emptied =
      redacted.includes(each) || [...drawnBy(open, each.node)].some((ref) => risky.has(ref));
  }
}

/** Gives a document the notebook's pages in their order. What it no longer shows is taken out of it. */
export function arrangePages(
  open: OpenPdf,
  pages: readonly Page[],
  isRedacted: (page: Page) => boolean,
): ArrangedPage[] {
  const { lib, pdf } = open;
  const { context } = pdf;
  const rootRef = entryOf(open, pdf.catalog, 'Pages') as PDFRef;
  const originals = pdf.getPages();
  for (const { node } of originals) detach(open, node);

  const unused = new Set(originals);
  const arranged = pages.map((page): ArrangedPage => {
    const original = originals[page.source ?? -1];
    if (original && unused.delete(original))
      return { page, node: original.node, ref: original.ref };
    const node = original
      ? duplicate(open, original.node)
      : lib.PDFPageLeaf.withContextAndParent(context, rootRef);
    if (!original)
      node.set(lib.PDFName.MediaBox, context.obj([0, 0, page.width / UNIT, page.height / UNIT]));
    return { page, node, ref: context.register(node) };
  });

  const redacted = arranged.filter(({ page }) => page.source !== undefined && isRedacted(page));
  if (redacted.length > 0) redact(open, arranged, redacted);
  if (redacted.length > 0 || unused.size > 0) dropDescriptions(open);
  emptyPages(
    open,
    [...unused, ...arranged.filter(({ emptied }) => emptied)].map(({ node }) => node),
    arranged.filter(({ emptied }) => !emptied).map(({ node }) => node),
  );

  for (const { node } of arranged) node.setParent(rootRef);
  const root = pdf.catalog.Pages();
  for (const key of INHERITED) root.delete(lib.PDFName.of(key));
  root.set(lib.PDFName.of('Kids'), context.obj(arranged.map(({ ref }) => ref)));
  root.set(lib.PDFName.of('Count'), context.obj(arranged.length));
  return arranged;
}
