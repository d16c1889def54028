import type { PDFDict, PDFDocument, PDFObject, PDFPageLeaf, PDFRef } from '@cantoo/pdf-lib';
import type { PdfLibrary } from '@/device/pdf/library';
import { ensureRandomValues } from '@/device/pdf/randomValues';

/** A document, with the library that was loaded for it. */
export interface OpenPdf {
  lib: PdfLibrary;
  pdf: PDFDocument;
}

/** A dictionary, or a stream's, directly or by reference. */
export function dictOf({ lib, pdf }: OpenPdf, object: PDFObject | undefined): PDFDict | undefined {
  const found = pdf.context.lookup(object);
  if (found instanceof lib.PDFStream) return found.dict;
  return found instanceof lib.PDFDict ? found : undefined;
}

export function entryOf(
  open: OpenPdf,
  object: PDFObject | undefined,
  key: string,
): PDFObject | undefined {
  return dictOf(open, object)?.get(open.lib.PDFName.of(key));
}

/** An array's items, or a lone object as a list of one. */
export function itemsOf({ lib, pdf }: OpenPdf, object: PDFObject | undefined): PDFObject[] {
  const found = pdf.context.lookup(object);
  if (found instanceof lib.PDFArray) return found.asArray();
  return object && found ? [object] : [];
}

export function numbersOf(open: OpenPdf, object: PDFObject | undefined): number[] {
  return itemsOf(open, object).map((item) => Number(open.pdf.context.lookup(item)?.toString()));
}

export function subtypeOf(open: OpenPdf, object: PDFObject): string {
  return entryOf(open, object, 'Subtype')?.toString().slice(1) ?? '';
}

export const annotationsOf = (open: OpenPdf, page: PDFPageLeaf): PDFObject[] =>
  itemsOf(open, entryOf(open, page, 'Annots'));

/** Content streams as one text, a character to a byte. Undefined if one cannot be read. */
export function contentOf({ lib, pdf }: OpenPdf, streams: PDFObject[]): string | undefined {
  try {
    const texts = streams.map((ref) => {
      const stream = pdf.context.lookup(ref);
      return stream instanceof lib.PDFRawStream
        ? lib.arrayAsString(lib.decodePDFRawStream(stream).decode())
        : '';
    });
    return texts.join(' ');
  } catch {
    return undefined;
  }
}

function childrenOf({ lib }: OpenPdf, object: PDFObject): PDFObject[] {
  if (object instanceof lib.PDFStream) return [object.dict];
  if (object instanceof lib.PDFDict) return object.values();
  return object instanceof lib.PDFArray ? object.asArray() : [];
}

/** The library writes every object that it has read, even one that nothing refers to any more. */
function dropUnreachable(open: OpenPdf): void {
  const { context } = open.pdf;
  const reached = new Set<PDFObject | undefined>([
    context.trailerInfo.Root,
    context.trailerInfo.Info,
  ]);
  for (const object of reached) {
    if (object instanceof open.lib.PDFRef) reached.add(context.lookup(object));
    else if (object) for (const child of childrenOf(open, object)) reached.add(child);
  }
  for (const [ref] of context.enumerateIndirectObjects())
    if (!reached.has(ref)) context.delete(ref);
}

/** The library encrypts only streams. As objects of their own, strings go into one. */
function moveStringsOut(open: OpenPdf, object: PDFObject): PDFObject | PDFRef {
  const { lib, pdf } = open;
  if (object instanceof lib.PDFString || object instanceof lib.PDFHexString)
    return pdf.context.register(object);
  if (object instanceof lib.PDFStream) moveStringsOut(open, object.dict);
  if (object instanceof lib.PDFDict) {
    for (const [key, value] of object.entries()) object.set(key, moveStringsOut(open, value));
  }
  if (object instanceof lib.PDFArray) {
    object.asArray().forEach((item, at) => object.set(at, moveStringsOut(open, item)));
  }
  return object;
}

/** A PDF that was locked is locked again, with the password that opened it. */
export async function savePdf(open: OpenPdf, password?: string): Promise<Uint8Array> {
  const { pdf } = open;
  await pdf.flush();
  dropUnreachable(open);
  if (password) {
    for (const [, object] of pdf.context.enumerateIndirectObjects()) moveStringsOut(open, object);
    await ensureRandomValues();
    pdf.encrypt({ userPassword: password, ownerPassword: password });
  }
  return pdf.save({
    updateFieldAppearances: false,
    addDefaultPage: false,
    objectsPerTick: 500,
    useObjectStreams: password ? true : undefined,
  });
}
