import { pairDevices } from '@/testing/meetings';
import { redactedPage } from '../../kit/export/redaction';
import { makeBlock } from '../../kit/ink/mark';
import { allMarks } from '../../kit/sketch/content';
import { contentOf, duplicateDrawing, startDrawing } from '../../kit/sketch/library';
import { BLACK_INK } from '../../kit/sketch/paper';
import { blank, line, testEditor, textOf } from '../../kit/testing/testEditor';
import { copySelection, paste } from '../insert/clipboard';
import { deletePage, pagesOfPdf } from '../pages/pageEdits';
import { copies, drawingToShare } from './copies';
import { drawTogetherMode } from './mode';
import { SharedDrawing } from './SharedDrawing';

jest.mock('@/device/pdfReader', () => ({}));
jest.mock('@/device/pickers', () => ({}));
jest.mock('@/device/images', () => ({}));
jest.mock('@/ui/notices', () => require('@/testing/memory/notices'));
jest.mock('@/device/raster', () => ({
  svgToPng: async ({ svg }) => Buffer.from(svg),
  blackOut: async ({ picture }) => Uint8Array.from(picture),
}));

const BOX = { left: 0, top: 0, right: 5000, bottom: 2000 };
const block = (what, box = BOX) => makeBlock(what, box, { order: 0, frame: 0, color: BLACK_INK });
const coveredSecret = () => [
  block({ kind: 'text', text: 'secret', lines: ['secret'] }),
  block({ kind: 'redaction' }, { ...BOX, right: 1000 }),
];

/** A guest invites the host to its drawing, or the other way round. */
async function invitation(drawing, from = 'guest') {
  const { host, guests, clock } = await pairDevices('Ann');
  const [inviter, invited] = from === 'host' ? [host, guests[0]] : [guests[0], host];
  const copy = blank('scribble');
  for (const each of [drawing, copy]) each.note({ sharedId: 'one' });
  const join = (phone, own?) =>
    phone.open(drawTogetherMode, 'member', (meeting) => {
      new SharedDrawing(meeting, own, { open: async () => copy, keep: jest.fn() });
      return meeting;
    });
  const meeting = join(inviter, drawing);
  await clock.pass(500);
  return {
    accept: () => (join(invited), clock.pass(500)),
    async outcome() {
      await clock.pass(500);
      return { ended: meeting.state.get().ended, sent: allMarks(copy.sketch.content.get()).length };
    },
  };
}

test('what is redacted while an invitation waits is not sent', async () => {
  const drawing = blank('scribble');
  const { accept, outcome } = await invitation(drawing);
  drawing.sketch.edit({ add: coveredSecret() });
  await accept();
  expect(await outcome()).toEqual({ ended: true, sent: 0 });
});

test.each([
  ['guest', 'before'],
  ['host', 'before'],
  ['host', 'after'],
])('a %s that deletes a PDF page %s the other joins stops sharing', async (from, when) => {
  const pages = pagesOfPdf([
    { width: 9, height: 9 },
    { width: 9, height: 9 },
  ]);
  const pdf = { file: 'document-a.pdf', pageCount: 2, locked: false };
  const drawing = blank('scribble', [{ stamp: 0, pages, setup: { pdf } }]);
  const { accept, outcome } = await invitation(drawing, from);
  if (when === 'after') await accept();
  deletePage(drawing.sketch, pages[1]);
  if (when === 'before') await accept();
  expect((await outcome()).ended).toBe(true);
});

test('neither Paste nor Undo sends what a redaction covers', async () => {
  const { editor, draw } = testEditor();
  draw(line(50, 50, 150, 50));
  const hidden = coveredSecret();
  editor.sketch.edit({ add: hidden });
  editor.selection.set(hidden);
  await copySelection(editor);
  editor.sketch.edit({ remove: hidden });
  const { accept, outcome } = await invitation(editor.drawing);
  await accept();
  await expect(paste(editor, true)).rejects.toThrow('redaction');
  expect(await outcome()).toEqual({ ended: false, sent: 1 });
  editor.undo();
  expect(await outcome()).toEqual({ ended: true, sent: 1 });
});

test('the shared copy of a redacted drawing is the one that merges the next time', async () => {
  const original = await startDrawing('scribble');
  original.sketch.edit({ add: coveredSecret() });
  const shared = await drawingToShare(original);
  await new Promise(setImmediate);
  expect(textOf(shared.sketch.content.get())).not.toContain('secret');
  expect((await drawingToShare(shared)).folder).toBe(shared.folder);
  const { sharedId, name } = shared.record();
  expect((await copies.open({ sharedId, name })).folder).toBe(shared.folder);
});

test('a drawing whose picture never arrived can still be copied', async () => {
  const open = await startDrawing('scribble');
  open.sketch.edit({ add: [block({ kind: 'picture', file: 'photo-awaited.jpg' })] });
  expect(allMarks(await contentOf(await duplicateDrawing(open.record())))).toHaveLength(1);
});

test('partly redacted text on a picture stays black on dark paper', async () => {
  const { sketch, folder } = blank('scribble');
  const picture = block({ kind: 'picture', file: 'photo-a.jpg' }, { ...BOX, left: 2000 });
  sketch.edit({ add: [picture, ...coveredSecret()], setup: { paper: 'dark' } });
  const { marks, read } = await redactedPage(folder, sketch.content.get(), 0);
  const { file } = marks[1].block as { file: string };
  expect(Buffer.from(await read(file)).toString()).toContain(BLACK_INK);
});
