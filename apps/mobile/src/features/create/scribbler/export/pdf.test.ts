import { existsSync, readFileSync } from 'node:fs';
import { decodePDFRawStream, PDFDocument, PDFName, PDFRawStream, PDFString } from '@cantoo/pdf-lib';
import { drawPdfPage } from '@/device/pdfReader';
import { deletedItems } from '@/records/deleted/deleted.records';
import { dataPath, describeWithData } from '@/testing/sharedData';
import { askForText } from '@/ui/dialogs';
import { cornersOf } from '../../kit/ink/geometry';
import { makeBlock, makeMark } from '../../kit/ink/mark';
import { blank, line } from '../../kit/testing/testEditor';
import { deleteKeepingMarks, restorePdfPages } from '../pages/deletedPages';
import {
  addPageAfter,
  deletePage,
  duplicatePage,
  movePage,
  newNotebook,
  PAGE_SIZES,
} from '../pages/pageEdits';
import { opened } from '../testing/opened';
import { boxOfColor, drawnPage, poppler } from '../testing/poppler';
import { cleanCopyOf } from './cleanCopy';
import { pdfOf } from './pdf';

jest.mock('@/device/pdfReader', () => require('../testing/pdfReader'));
jest.mock('@/device/raster', () => ({}));
jest.mock('@/device/images', () => ({}));
jest.mock('@/ui/dialogs', () => ({ askForText: jest.fn() }));
jest.mock('@/ui/notices', () => require('@/testing/memory/notices'));
jest.mock('expo-crypto', () => ({ getRandomValues: require('node:crypto').randomFillSync }));

// As on a phone.
delete globalThis.crypto;

const BOX = { left: 12_000, top: 14_000, right: 15_000, bottom: 16_000 };
const exported = (drawing) => pdfOf(drawing.record(), drawing.sketch.content.get());
const pagesOf = (pdf, password?) =>
  poppler('pdftotext', pdf, [], password)
    .toString()
    .split('\f')
    .slice(0, -1)
    .map((page) => page.trim().split(/\s+/).join(' '));

/** Every object of a PDF, with its streams unpacked. */
async function everythingIn(bytes) {
  const { context } = await PDFDocument.load(bytes, { updateMetadata: false });
  const parts = context.enumerateIndirectObjects().map(([, object]) => {
    const packed = object instanceof PDFRawStream && !`${object.dict}`.includes('DCT');
    return packed
      ? Buffer.from(decodePDFRawStream(object).decode()).toString('latin1')
      : `${object}`;
  });
  return parts.join('\n');
}

/** Three pages that share one list of resources. The second draws a form, and has a field, a note and a bookmark. */
async function dossier() {
  const pdf = await PDFDocument.create();
  const { context } = pdf;
  const Font = { F: pdf.embedStandardFont('Helvetica' as never).ref };
  const says = (text, y = 700) => `BT /F 12 Tf 72 ${y} Td (${text}) Tj ET`;
  const form = context.flateStream(says('SECRET form', 600), {
    Subtype: 'Form',
    BBox: [0, 0, 600, 800],
    Resources: { Font },
  });
  const resources = context.register(context.obj({ Font, XObject: { X: context.register(form) } }));
  for (const text of [says('One'), `${says('SECRET two')} /X Do`, says('Three')]) {
    const { node } = pdf.addPage([600, 800]);
    node.set(PDFName.Resources, resources);
    node.set(PDFName.Contents, context.register(context.flateStream(text)));
  }
  const secret = PDFString.of('SECRET');
  const place = { Type: 'Annot', Rect: [10, 10, 90, 30] };
  const widget = context.register(context.obj({ ...place, Subtype: 'Widget' }));
  const note = context.register(context.obj({ ...place, Subtype: 'Text', Contents: secret }));
  pdf.getPage(1).node.set(PDFName.Annots, context.obj([widget, note]));
  const field = context.register(context.obj({ FT: 'Tx', V: secret, Kids: [widget] }));
  pdf.catalog.set(PDFName.of('AcroForm'), context.obj({ Fields: [field], DR: resources }));
  pdf.catalog.set(PDFName.of('Outlines'), context.obj({ Title: PDFString.of('HEADING') }));
  return opened('Dossier.pdf', await pdf.save({ updateFieldAppearances: false }));
}

/** Marks every page, exports, and checks where Poppler draws each mark. */
async function markedInPlace(name, original, password?) {
  const { drawing, sketch, content } = await opened(name, original);
  const ink = {
    order: 0,
    color: '#c10fd7',
    highlight: false,
    spine: [],
    rings: [cornersOf(BOX)],
  };
  sketch.edit({ add: content().pages.map(({ id }) => makeMark({ ...ink, frame: id })) });
  const marked = await exported(drawing);

  for (let page = 1; page <= content().pages.length; page++) {
    const found = boxOfColor(drawnPage(marked, page, 1.5, password, 180), [0xc1, 0x0f, 0xd7]);
    for (const edge of Object.keys(BOX))
      expect(Math.abs(found[edge] / 1.5 - BOX[edge] / 100)).toBeLessThan(1);
  }
  return marked;
}

describeWithData('real PDFs', () => {
  const truth = existsSync(dataPath())
    ? JSON.parse(readFileSync(dataPath('pdfs/truth.json'), 'utf8'))
    : {};

  test.each(Object.keys(truth))(
    '%s takes a mark on every page, and is otherwise unchanged',
    async (name) => {
      const { user_password: password, form_fields: fields, pages } = truth[name];
      jest
        .mocked(askForText)
        .mockReset()
        .mockResolvedValueOnce('wrong')
        .mockResolvedValue(password);
      const original = readFileSync(dataPath('pdfs', name));
      const marked = await markedInPlace(name, original, password);
      const facts = (pdf) =>
        poppler('pdfinfo', pdf, ['-box', '-l', 99], password)
          .toString()
          .match(/^(Page.*|Form.*|Title.*|Creator.*|Encrypted: +\w+)/gm);
      expect(facts(marked)).toEqual(facts(original));
      expect(pagesOf(marked, password)).toEqual(pagesOf(original, password));

      const [before, after] = await Promise.all(
        [original, marked].map((pdf) => PDFDocument.load(Uint8Array.from(pdf), { password })),
      );
      const annotationsOf = (pdf) =>
        pdf
          .getPages()
          .map(({ node }, at) =>
            (node.Annots()?.asArray() ?? [])
              .slice(0, pages[at].annotations)
              .map((ref) => `${pdf.context.lookup(ref)}`),
          );
      expect(annotationsOf(after)).toEqual(annotationsOf(before));
      expect(
        after
          .getForm()
          .getFields()
          .map((field) => field.getName())
          .sort(),
      ).toEqual(fields);
      expect(after.catalog.lookup(PDFName.of('Lang'))?.decodeText()).toBe(
        before.catalog.lookup(PDFName.of('Lang'))?.decodeText(),
      );
    },
  );
});

test.each([
  ['only an owner password', (pdf) => pdf.encrypt({ ownerPassword: 'owner' })],
  [
    'an inherited, negative rotation',
    (pdf) => pdf.catalog.Pages().set(PDFName.of('Rotate'), pdf.context.obj(-90)),
  ],
  [
    'its corners swapped',
    (pdf, node) => node.set(PDFName.MediaBox, pdf.context.obj([400, 300, -20, 10])),
  ],
  [
    'a scale that it never undoes',
    (pdf, node) =>
      node.set(PDFName.Contents, pdf.context.register(pdf.context.stream('2 0 0 2 0 0 cm'))),
  ],
  [
    'states that it never restores',
    (pdf, node) =>
      node.set(PDFName.Contents, pdf.context.register(pdf.context.stream('2 0 0 2 0 0 cm q q'))),
  ],
  [
    'a state restored too often',
    (pdf, node) =>
      node.set(PDFName.Contents, pdf.context.register(pdf.context.stream('q Q Q 2 0 0 2 0 0 cm'))),
  ],
])('a PDF with %s takes its mark in place', async (_name, change) => {
  const pdf = await PDFDocument.create();
  change(pdf, pdf.addPage([400, 300]).node);
  await markedInPlace('scan', Buffer.concat([Buffer.from('\r\n'), await pdf.save()]));
});

test('a notebook exports as its pages, and typed text as text', async () => {
  const drawing = blank('scribble', [{ ...newNotebook(PAGE_SIZES.Letter), stamp: 0 }]);
  const { sketch } = drawing;
  const frame = addPageAfter(sketch, sketch.content.get().pages[0]);
  const text = 'Café (1) \\ ) Tj';
  sketch.edit({
    add: [
      makeBlock({ kind: 'text', text, lines: [text] }, BOX, { order: 0, frame, color: '#000000' }),
    ],
  });
  const pdf = await exported(drawing);
  expect(pagesOf(pdf)).toEqual(['', text]);
  expect(poppler('pdfinfo', pdf).toString()).toContain('612 x 792');
});

test("a PDF's pages are moved, copied and deleted, and a deleted one is nowhere in the file", async () => {
  const { drawing, sketch, content } = await dossier();
  const [one, two, three] = content().pages;
  deletePage(sketch, two);
  duplicatePage(sketch, one);
  addPageAfter(sketch, one);
  movePage(sketch, three, 0);
  const pdf = await exported(drawing);
  expect(pagesOf(pdf)).toEqual(['Three', 'One', '', 'One']);
  expect(await everythingIn(pdf)).not.toMatch(/SECRET|HEADING/);
});

test('a deleted page of a PDF is restored from the file, which is copied only to keep marks', async () => {
  const { drawing, content, draw } = await dossier();
  const [one, two] = content().pages;
  draw(line(50, 200, 150, 200));
  await deleteKeepingMarks(drawing, two, 1);
  expect(await deletedItems.all()).toEqual([]);
  await deleteKeepingMarks(drawing, one, 0);
  expect(await deletedItems.all()).toHaveLength(1);
  await Promise.all([restorePdfPages(drawing), restorePdfPages(drawing)]);
  expect(pagesOf(await exported(drawing)).join()).toMatch(/^One,SECRET[^,]+,Three$/);
});

test('nothing that a redacted page said is in the PDF or the drawing file, and other pages keep their text', async () => {
  const { drawing, sketch, content } = await dossier();
  const before = await everythingIn(await exported(drawing));
  for (const said of ['SECRET two', 'SECRET form', '/V (SECRET', '/Contents (SECRET', 'HEADING'])
    expect(before).toContain(said);
  const frame = content().pages[1].id;
  sketch.edit({
    add: [makeBlock({ kind: 'redaction' }, BOX, { order: 0, frame, color: '#000000' })],
  });
  const copy = await cleanCopyOf(drawing.record(), content());
  for (const pdf of [await exported(drawing), ...copy.files.values()]) {
    expect(pagesOf(pdf)).toEqual(['One', '', 'Three']);
    expect(await everythingIn(pdf)).not.toMatch(/SECRET|HEADING/);
  }
  expect(drawPdfPage).toHaveBeenLastCalledWith(
    expect.objectContaining({ page: 1, blackOut: [{ x: 120, y: 140, width: 30, height: 20 }] }),
  );
});
