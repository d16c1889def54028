import { readFileSync } from 'node:fs';
import { StorageFull } from '@/core/errors';
import { files } from '@/device/files';
import { holdPage } from '@/device/holdPage';
import { deletedItems } from '@/records/deleted/deleted.records';
import { eraseDeleted, restoreDeleted } from '@/records/deleted/recentlyDeleted';
import { notices } from '@/testing/memory/notices';
import { dataPath, describeWithData } from '@/testing/sharedData';
import { restoreFile, samplePath } from '@/testing/storedSamples';
import { askToConfirm } from '@/ui/dialogs';
import { testEditor, line } from '../testing/testEditor';
import { everyRealStroke } from '../testing/realStrokes';
import { allMarks } from './content';
import { drawings, journalOf } from './drawings.records';
import { readJournal } from './journal';
import { KINDS, newPaper } from './kinds';
import {
  deleteDrawing,
  duplicateDrawing,
  keepBeforeDeleting,
  listOf,
  openDrawing,
  currentDrawing,
  resume,
  startDrawing,
} from './library';
import { Replica } from './Replica';

jest.mock('@/ui/notices', () => require('@/testing/memory/notices'));
jest.mock('@/ui/dialogs', () => ({ askToConfirm: jest.fn() }));
jest.mock('@/device/holdPage', () => ({ holdPage: jest.fn() }));

const current = () => currentDrawing.scribble.get();
const journal = () => journalOf(current().record().id);

async function newEditor() {
  await startDrawing('scribble');
  return testEditor(current());
}

/** Forgets what is in memory, as a kill does, and opens the tool again. */
async function relaunch() {
  await new Promise(setImmediate);
  currentDrawing.scribble.set(null);
  await resume('scribble');
  return testEditor(current());
}

afterEach(() => jest.restoreAllMocks());

describeWithData('recorded strokes', () => {
  test('all draw to both their ends, save and reload unchanged', async () => {
    const { draw, marks, inkAt, editor } = await newEditor();
    const strokes = everyRealStroke(dataPath());
    for (const stroke of strokes) draw(stroke, { kind: 'stylus' });
    expect(marks()).toHaveLength(794);
    const drawn = marks();
    for (const [at, stroke] of strokes.entries()) {
      jest.spyOn(editor, 'marks').mockReturnValue([drawn[at]]);
      for (const { x, y } of [stroke[0], stroke.at(-1)]) expect(inkAt(x, y)).toBe(true);
    }
    expect(JSON.stringify((await relaunch()).marks())).toBe(JSON.stringify(drawn));
  });
});

test('blank paper is not kept, and a stroke is appended without rewriting the rest', async () => {
  const before = (await listOf('scribble')).length;
  const { draw } = await newEditor();
  expect(await listOf('scribble')).toHaveLength(before);
  const [append, write] = [jest.spyOn(files, 'append'), jest.spyOn(files, 'write')];
  for (let stroke = 0; stroke < 30; stroke++) {
    draw(line(50, 50, 150, 50));
    await current().save();
  }
  expect(append.mock.calls[29][1].length).toBeLessThan(append.mock.calls[0][1].length + 5);
  expect(write).not.toHaveBeenCalled();
  expect(await listOf('scribble')).toHaveLength(before + 1);
});

test('a kill in mid-write costs only that stroke, and spoils none after it', async () => {
  const { draw } = await newEditor();
  draw(line(50, 50, 150, 50));
  draw(line(50, 90, 150, 90));
  await current().save();
  await files.write(journal(), (await files.readText(journal())).slice(0, -9));
  (await relaunch()).draw(line(50, 130, 150, 130));
  const { inkAt } = await relaunch();
  expect([inkAt(99, 50), inkAt(99, 90), inkAt(99, 130), current().damaged]).toEqual([
    true,
    false,
    true,
    0,
  ]);
});

test('a full disk is shown, holds the drawing open, and Retry loses nothing', async () => {
  const { draw } = await newEditor();
  const stopWarning = jest.fn();
  jest.mocked(holdPage).mockReturnValue(stopWarning);
  const { append } = files;
  const full = jest.spyOn(files, 'append').mockImplementation(async (file, text) => {
    await append(file, text.slice(0, 30));
    throw new Error('ENOSPC');
  });
  draw(line(50, 50, 150, 50));
  draw(line(50, 90, 150, 90));
  await expect(startDrawing('scribble')).rejects.toThrow('ENOSPC');
  expect(current().failure.get()).not.toBeNull();
  const warnings = () => jest.mocked(holdPage).mock.calls.length - stopWarning.mock.calls.length;
  expect(warnings()).toBe(1);
  full.mockRestore();
  await current().save();
  expect([current().failure.get(), warnings()]).toEqual([null, 0]);
  expect((await relaunch()).marks()).toHaveLength(2);
});

test('a journal of mostly erased ink is shortened, unless some of it cannot be read', async () => {
  const { editor, draw } = await newEditor();
  for (let stroke = 0; stroke < 250; stroke++) draw([{ x: stroke, y: 9 }]);
  editor.clear();
  draw(line(50, 50, 150, 50));
  await current().save();
  const text = await files.readText(journal());
  await files.append(journal(), '\n{"v":3,"data":{}}');
  await relaunch();
  expect([current().damaged, await files.readText(journal())]).toEqual([
    1,
    expect.stringContaining(text),
  ]);
  await files.write(journal(), text);
  await relaunch();
  expect(await files.size(journal())).toBeLessThan(text.length / 20);
  expect((await relaunch()).marks()).toEqual(editor.marks());
});

test('a copy is its own drawing, and outlives the original', async () => {
  (await newEditor()).draw(line(50, 50, 150, 50));
  await current().save();
  const original = await drawings.get(current().record().id);
  await duplicateDrawing(original);
  await deleteDrawing(original);
  await eraseDeleted(await deletedItems.all(), [drawings as any]);
  expect([await drawings.get(original.id), await files.size(journalOf(original.id))]).toEqual([
    undefined,
    null,
  ]);
  const copy = (await listOf('scribble')).find(({ name }) => name === `${original.name} copy`);
  expect(await files.readText(journalOf(copy.id))).toContain('"spine"');
});

test('copies, and copies of copies, have names of their own that fit', async () => {
  (await newEditor()).draw(line(50, 50, 150, 50));
  const original = { ...current().record(), name: 'Plan'.repeat(20) };
  const first = await duplicateDrawing(original);
  const copies = [first, await duplicateDrawing(original), await duplicateDrawing(first)];
  expect(copies.map(({ name }) => name.slice(68))).toEqual([
    'Pla copy',
    'Pla copy 2',
    'Pla copy 3',
  ]);
});

test('deleting the drawing in hand, then Undo, puts it back in hand, and its name stays its own', async () => {
  (await newEditor()).draw(line(50, 50, 150, 50));
  const open = current();
  await deleteDrawing(open.record());
  await resume('scribble');
  expect(current().record().name).not.toBe(open.record().name);
  await notices.at(-1).action.run();
  expect(current()).toBe(open);
  expect((await relaunch()).marks()).toHaveLength(1);
});

test('what was cleared comes back from Recently deleted after a restart', async () => {
  const { draw, editor } = await newEditor();
  draw(line(50, 50, 150, 50));
  await keepBeforeDeleting(current(), 'before clearing');
  editor.clear();
  expect((await relaunch()).marks()).toEqual([]);
  const item = (await deletedItems.all()).find(({ name }) => name.endsWith('before clearing'));
  await restoreDeleted(item, [drawings as any]);
  await openDrawing(await drawings.get(item.records[0].id));
  expect((await relaunch()).inkAt(100, 50)).toBe(true);
});

test('with storage full, marks go without a copy only if the user agrees', async () => {
  (await newEditor()).draw(line(50, 50, 150, 50));
  await current().save();
  const write = jest.spyOn(files, 'write').mockRejectedValue(new StorageFull('Full'));
  jest.mocked(askToConfirm).mockResolvedValueOnce(false).mockResolvedValueOnce(true);
  await expect(keepBeforeDeleting(current(), 'page 1')).rejects.toThrow('Full');
  await expect(keepBeforeDeleting(current(), 'page 1')).resolves.toBeUndefined();
  write.mockRestore();
});

test('symmetry turned off stays off, and paper that began dark stays dark', async () => {
  const before = testEditor(await startDrawing('scribble', newPaper('scribble', 'dark')));
  before.editor.setSymmetry({ spokes: 6, mirror: false });
  before.draw(line(50, 50, 150, 50));
  await current().save();
  before.editor.setSymmetry({ spokes: 1, mirror: false });
  const { editor } = await relaunch();
  expect([editor.symmetry.get().spokes, editor.sketch.content.get().setup.paper]).toEqual([
    1,
    'dark',
  ]);
});

test('a mandala keeps its centre through a pan, a pause and a kill, until it is out of view', async () => {
  const radial = { spokes: 6, mirror: false };
  const before = await newEditor();
  before.editor.setSymmetry(radial);
  before.editor.drag({ x: 0, y: 0 }, { x: 70, y: 30 }, 1);
  before.editor.setSymmetry({ spokes: 1, mirror: false });
  before.draw(line(50, 50, 150, 50));
  const { editor, marks } = await relaunch();
  expect(marks()).toHaveLength(1);
  editor.setSymmetry(radial);
  expect(editor.symmetry.get().centre).toEqual({ x: 0, y: 0 });
  editor.drag({ x: 0, y: 0 }, { x: 330, y: 0 }, 1);
  editor.setSymmetry(radial);
  expect(editor.symmetry.get().centre).toEqual({ x: -40_000, y: -3000 });
});

test('a drawing of format 2 opens with its pages, blocks and cut ink, whatever the order of its lines', async () => {
  await restoreFile('drawings/d4/marks.jsonl', 'v2');
  const [{ data }] = JSON.parse(readFileSync(samplePath('records/drawing.json', 'v2'), 'utf8'));
  await drawings.put(data);
  const { sketch, damaged } = await openDrawing(data);
  const { pages, setup } = sketch.content.get();
  expect([damaged, pages.map(({ source }) => source), setup.pdf.file]).toEqual([
    0,
    [0, undefined],
    'document-1.pdf',
  ]);
  expect(allMarks(sketch.content.get()).map(({ block, runs }) => block?.kind ?? runs)).toEqual([
    [[0, 1]],
    'text',
    'picture',
    'redaction',
  ]);
});

test('a journal of format 1 opens', () => {
  const fixture = samplePath('files/drawings/d1/marks.jsonl');
  const { changes, damaged } = readJournal(readFileSync(fixture, 'utf8'));
  const { content } = new Replica(KINDS.scribble.setup, changes);
  expect(damaged).toBe(0);
  expect(content.setup).toMatchObject({
    paper: 'lined',
    photo: { file: 'photo-1.jpg' },
    frames: [1, 0],
    fps: 12,
  });
  expect(allMarks(content)).toMatchObject([
    {
      id: 1,
      spine: [
        { x: 100, y: 200, r: 150, t: 0 },
        { x: 1100, y: 150, r: 200, t: 40 },
      ],
    },
    {
      id: 3,
      frame: 1,
      highlight: true,
      rings: [
        [
          { x: 0, y: 0 },
          { x: 900, y: 0 },
          { x: 900, y: 500 },
        ],
      ],
    },
  ]);
});
