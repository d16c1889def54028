import { toScreen } from '../../kit/editor/camera';
import { editorOf } from '../../kit/editor/DrawingEditor';
import { middleOf } from '../../kit/ink/geometry';
import { marksOn } from '../../kit/sketch/content';
import { blank, line, testEditor } from '../../kit/testing/testEditor';
import {
  addPageAfter,
  deletePage,
  duplicatePage,
  movePage,
  newNotebook,
  PAGE_SIZES,
} from './pageEdits';

function notebook() {
  const hands = testEditor(blank('scribble', [{ ...newNotebook(PAGE_SIZES.A4), stamp: 0 }]));
  const { sketch } = hands.editor;
  const pages = () => sketch.content.get().pages;
  const counts = () => pages().map(({ id }) => marksOn(sketch.content.get(), id).length);
  return { ...hands, sketch, pages, counts };
}

test('a page fills the width, and cannot be scrolled out of sight', () => {
  const { editor } = notebook();
  const corner = () => toScreen(editor.view(), { x: 0, y: 0 });
  const start = corner();
  expect(start.x).toBeCloseTo(6);
  editor.drag({ x: 0, y: 0 }, { x: 900, y: 900 }, 1);
  expect([corner().x, corner().y]).toEqual([expect.closeTo(start.x), expect.closeTo(start.y + 64)]);
  editor.putDown();
});

test('a flick of two fingers scrolls on, until a touch stops it', () => {
  jest.useFakeTimers();
  Object.assign(globalThis, {
    requestAnimationFrame: (tick) => setTimeout(() => tick(Date.now()), 16),
    cancelAnimationFrame: clearTimeout,
  });
  const { editor, sketch, pages, send } = notebook();
  for (let count = 0; count < 9; count++) addPageAfter(sketch, pages()[0]);
  for (const [phase, y] of [
    ['down', 380],
    ['move', 340],
    ['move', 300],
    ['move', 260],
    ['up', 260],
  ] as const) {
    for (const id of [1, 2]) send(phase, { id, x: id * 100, y });
  }
  const travelIn = (ms) => {
    const before = editor.camera.get().y;
    jest.advanceTimersByTime(ms);
    return (editor.camera.get().y - before) / editor.pixel();
  };
  expect(travelIn(300)).toBeGreaterThan(100);
  send('down', { x: 100, y: 100 });
  expect(travelIn(300)).toBe(0);
  jest.useRealTimers();
});

test('pages are added, copied, moved and deleted with their ink, and undo turns to what it changes', () => {
  const { editor, sketch, draw, pages, counts } = notebook();
  draw(line(50, 200, 150, 200));
  draw(line(50, 20, 150, 20));
  editor.turnTo(addPageAfter(sketch, pages()[0]));
  draw(line(50, 200, 150, 200));
  draw(line(50, 250, 150, 250));
  duplicatePage(sketch, pages()[0]);
  expect(counts()).toEqual([1, 1, 2]);
  movePage(sketch, pages()[2], 0);
  expect(counts()).toEqual([2, 1, 1]);
  editor.turnTo(pages()[2].id);
  deletePage(sketch, pages()[0]);
  expect(counts()).toEqual([1, 1]);
  editor.undo();
  expect([counts(), editor.frame.get()]).toEqual([[2, 1, 1], pages()[0].id]);
  expect(toScreen(editor.view(), { x: 0, y: 0 }).y).toBeCloseTo(112);
});

test('a page chosen after a restart, before the canvas is laid out, is the one shown', () => {
  const drawing = blank('scribble', [{ ...newNotebook(PAGE_SIZES.A4), stamp: 0 }]);
  drawing.note({ camera: { x: 0, y: 0, zoom: 1 } });
  const second = addPageAfter(drawing.sketch, drawing.sketch.content.get().pages[0]);
  editorOf(drawing).turnTo(second);
  expect(testEditor(drawing).editor.frame.get()).toBe(second);
});

test('a hundred pages put in one place keep their order', () => {
  const { sketch, pages } = notebook();
  const ids = Array.from({ length: 100 }, () =>
    addPageAfter(sketch, pages()[Math.max(0, pages().length - 2)]),
  );
  expect(
    pages()
      .map(({ id }) => id)
      .slice(1),
  ).toEqual([...ids.slice(1), ids[0]]);
});

test('a selection dragged on to the next page belongs to it, where it was dropped', () => {
  const { editor, sketch, draw, pages, counts } = notebook();
  addPageAfter(sketch, pages()[0]);
  editor.drag({ x: 0, y: 450 }, { x: 0, y: 0 }, 1);
  draw(line(50, 100, 150, 100));
  editor.selection.set(editor.marks());
  draw(line(100, 100, 100, 350));
  expect(counts()).toEqual([0, 1]);
  expect(toScreen(editor.view(), middleOf(editor.marks()[0].box)).y).toBeCloseTo(350, 0);
});

test('a page that someone drew on while it was being deleted stays, with their ink', () => {
  const [here, there] = [notebook(), testEditor()];
  const added = addPageAfter(here.sketch, here.pages()[0]);
  there.editor.sketch.merge(here.sketch.replica.history(), 'here');
  there.editor.turnTo(added);
  there.draw(line(50, 200, 150, 200));
  deletePage(here.sketch, here.pages()[1]);
  here.sketch.merge(there.editor.sketch.replica.history(), 'there');
  expect(here.counts()).toEqual([0, 1]);
});
