import { strToU8, unzipSync, zipSync } from 'fflate';
import { UserError } from '@/core/errors';
import { files } from '@/device/files';
import { images } from '@/device/images';
import { mapBox, toScreen } from '../../kit/editor/camera';
import { sceneOf } from '../../kit/export/pictures';
import { frameOf } from '../../kit/export/scene';
import { svgOf } from '../../kit/export/svg';
import { boxOf, grown, overlap } from '../../kit/ink/geometry';
import { makeBlock } from '../../kit/ink/mark';
import { listOf, startDrawing } from '../../kit/sketch/library';
import { curve, line, testEditor, textOf } from '../../kit/testing/testEditor';
import { openFile } from '../import/openFile';
import { Replay, replayGif } from '../replay/replay';
import { opened } from '../testing/opened';
import { cleanCopyOf } from './cleanCopy';
import { packDrawing } from './drawingFile';

jest.mock('@/device/pdfReader', () => ({}));
jest.mock('@/device/images', () => ({ images: { uprightJpeg: jest.fn() } }));
jest.mock('@/ui/notices', () => require('@/testing/memory/notices'));
jest.mock('@/device/raster', () => ({
  svgToPng: async ({ svg }) => Buffer.from(svg),
  blackOut: async () => Uint8Array.from(Buffer.from('blackened')),
}));

const MIDDLE = { left: -5000, top: -2000, right: 5000, bottom: 2000 };
const fileOf = async (drawing) =>
  packDrawing(await cleanCopyOf(drawing.record(), drawing.sketch.content.get()));

/** A photo, a picture, a text box and a partly erased scrawl, all across the middle. */
async function collage() {
  const drawing = await startDrawing('scribble');
  const hands = testEditor(drawing);
  for (const file of ['photo-a.jpg', 'photo-b.jpg'])
    await files.write(`${drawing.folder}/${file}`, 'SECRET');
  const place = { order: 0, frame: 0, color: '#16171b' };
  drawing.sketch.edit({
    setup: { photo: { file: 'photo-a.jpg', box: MIDDLE } },
    add: [
      makeBlock({ kind: 'picture', file: 'photo-b.jpg' }, MIDDLE, place),
      makeBlock({ kind: 'text', text: 'SECRET', lines: ['SECRET <b>'] }, MIDDLE, place),
    ],
  });
  hands.draw(
    curve(200, (share) => ({
      x: 200 + 150 * Math.cos(share * 20),
      y: 200 + 60 * Math.sin(share * 13),
    })),
  );
  hands.editor.pickUp({ kind: 'eraser', size: 30, wholeStrokes: false });
  hands.draw(line(200, 180, 200, 300));
  return { ...hands, drawing, content: drawing.sketch.content.get };
}

test('a drawing file opens again as the same strokes, text and pictures', async () => {
  const { drawing, content } = await collage();
  const copy = await opened('Plan.scribble', await fileOf(drawing));
  expect(textOf(copy.content())).toBe(textOf(content()));
  expect(await files.readText(`${copy.drawing.folder}/photo-b.jpg`)).toBe('SECRET');
  expect((await opened('Plan.bin', await fileOf(drawing))).drawing.record().name).toBe('Plan 2');
});

test('what a redaction covers is in no drawing file, SVG or GIF', async () => {
  const { drawing, editor, draw, content, marks } = await collage();
  editor.redacting.set(true);
  draw(line(120, 170, 280, 230));
  const { id } = drawing.record();
  const file = await fileOf(drawing);
  const texts = [
    ...Object.values(unzipSync(file)).map((bytes) => Buffer.from(bytes).toString()),
    svgOf(await sceneOf(id, content(), frameOf(content()))),
    JSON.stringify(await replayGif(id, content(), 0)),
  ];
  expect(texts.join()).not.toMatch(new RegExp(`SECRET|${btoa('SECRET')}`));
  const hidden = grown(marks().at(-1).box, -1);
  const ink = (await opened('Sent.scribble', file)).marks().filter(({ block }) => !block);
  const points = ink.flatMap(({ spine, rings }) => [...spine, ...rings.flat()]);
  expect(points.length).toBeGreaterThan(500);
  expect(points.filter(({ x, y }) => overlap(hidden, boxOf([{ x, y }])))).toEqual([]);
});

test('Transparent drops only the paper, and black ink on dark paper stays black on a photo', async () => {
  const { drawing, content } = await collage();
  drawing.sketch.arrange({ paper: 'dark' });
  const svg = svgOf(
    await sceneOf(drawing.record().id, content(), frameOf(content()), { transparent: true }),
  );
  expect([svg.match(/<image/g).length, svg.includes('<rect')]).toEqual([2, false]);
  expect(svg).toMatch(/<path fill="#f3f4f8"[^]*clip-path="[^"]+"><path fill="#16171b"/);
  expect(svg).toContain('fill="#16171b">SECRET &#60;b&#62;</text>');
});

test('black ink on dark paper turns white over a picture with no background', async () => {
  const { drawing, content, marks } = await collage();
  await files.write(`${drawing.folder}/photo-c.png`, 'STAMP');
  const stamp = { ...marks()[0], block: { kind: 'picture', file: 'photo-c.png' } } as const;
  drawing.sketch.arrange({ paper: 'dark', photo: null }, { add: [stamp] });
  const scene = await sceneOf(drawing.record().id, content(), frameOf(content()));
  expect(svgOf(scene)).not.toContain('#16171b');
});

test('a swipe along a line redacts a strip, which a replay shows from its start, and a tap nothing', () => {
  const { editor, draw, marks, inkAt } = testEditor();
  editor.redacting.set(true);
  draw([{ x: 50, y: 50 }]);
  draw(line(100, 200, 300, 200));
  expect([194, 196, 204, 206].map((y) => inkAt(200, y))).toEqual([false, true, true, false]);
  expect(new Replay(marks()).blocks).toHaveLength(1);
});

test('a picture opens at the width of the screen', async () => {
  const jpeg = { bytes: Uint8Array.of(1), width: 4000, height: 1000 };
  jest.mocked(images.uprightJpeg).mockResolvedValue(jpeg);
  const { editor, content } = await opened('View.jpg', 'JPEG');
  const onScreen = mapBox(content().setup.photo.box, (point) => toScreen(editor.view(), point));
  expect([onScreen.left, onScreen.right]).toEqual([0, 400]);
});

test('an export says so when a picture never arrived', async () => {
  const { drawing } = await collage();
  await files.remove(`${drawing.folder}/photo-b.jpg`);
  await expect(fileOf(drawing)).rejects.toThrow('A picture has not arrived');
});

const journal = (text) => zipSync({ 'marks.jsonl': strToU8(text) });
const entry = (data, v = 2) => JSON.stringify({ v, data });

test.each([
  ['an empty file', '', /not a PDF, a picture or a drawing/],
  ['another zip', zipSync({ 'a.txt': strToU8('a') }), /not a PDF, a picture or a drawing/],
  ['half a file', journal(entry({})).slice(0, 40), /damaged/],
  ['one with a garbled line', journal(`${entry({})}\n${entry({})},`), /damaged/],
  ["a later release's", journal(entry({}, 3)), /newer Toolkit/],
  [
    'one that lacks its photo',
    journal(entry({ setup: { photo: { file: 'photo-a.jpg', box: MIDDLE } } })),
    /damaged/,
  ],
  [
    'one that names another folder',
    journal(entry({ setup: { photo: { file: '../photo-a.jpg', box: MIDDLE } } })),
    /damaged/,
  ],
])('%s is refused, and leaves nothing behind', async (_name, bytes, message) => {
  jest.mocked(images.uprightJpeg).mockRejectedValue(new UserError('Unreadable'));
  const kept = async () =>
    [await listOf('scribble'), await files.list('drawings')].map(({ length }) => length);
  const before = await kept();
  await expect(opened('Odd.scribble', bytes)).rejects.toThrow(message);
  expect(await kept()).toEqual(before);
});

test('a PDF over the limit is refused after its first kilobyte', async () => {
  const read = jest.fn(async () => strToU8('%PDF-1.7'));
  await expect(openFile({ name: 'Atlas.pdf', size: 2e9, read } as any)).rejects.toThrow(
    /The limit is 50/,
  );
  expect(read.mock.calls).toEqual([[0, 1024]]);
});
