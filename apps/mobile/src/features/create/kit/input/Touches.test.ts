import { DrawingEditor } from '../editor/DrawingEditor';
import { middleOf } from '../ink/geometry';
import { blank, line, MARKER, PEN, testEditor } from '../testing/testEditor';

const ERASER = { kind: 'eraser', size: 20, wholeStrokes: false } as const;

test('two fingers spread quickly from 60 to 80 pt zoom, and undo nothing', () => {
  const { editor, draw, send, marks } = testEditor();
  draw(line(50, 50, 150, 50));
  for (const [phase, gap] of [
    ['down', 30],
    ['move', 35],
    ['move', 40],
    ['up', 40],
  ] as const) {
    for (const id of [-1, 1]) send(phase, { id, x: 200 + id * gap, y: 200 });
  }
  expect(marks()).toHaveLength(1);
  expect(editor.camera.get().zoom).toBeCloseTo(80 / 60);
});

test.each([20, 60, 150])(
  'a pan whose second finger lands 110 ms and %d pt late leaves no ink',
  (gone) => {
    const { editor, send, marks } = testEditor();
    send('down', { x: 100, y: 50 });
    send('move', { x: 100, y: 50 + gone }, 102);
    for (let step = 0; step <= 10; step++) {
      const phase = step === 10 ? 'up' : 'move';
      send(step === 0 ? 'down' : phase, { id: 2, x: 200, y: 50 + gone + Math.min(step, 9) * 10 });
      send(phase, { x: 100, y: 50 + gone + Math.min(step, 9) * 10 });
    }
    expect([marks(), editor.wet.get()]).toEqual([[], null]);
    expect(editor.camera.get().y).toBeLessThan(-(gone / 2 + 80) * 100);
    expect(editor.camera.get().zoom).toBeCloseTo(1, 1);
  },
);

test.each([
  ['far', line(50, 50, 250, 50)],
  ['slow', line(50, 50, 100, 50, 60)],
])('a %s stroke that the system cancels is kept', (_name, stroke) => {
  const { press, send, inkAt } = testEditor();
  press(stroke);
  send('cancel', stroke[0]);
  expect(inkAt(95, 50)).toBe(true);
});

test('a touch before the first layout lands under the finger', () => {
  const editor = new DrawingEditor(blank('scribble'));
  editor.pickUp(PEN);
  for (const phase of ['down', 'up'] as const)
    editor.touch(phase, { id: 1, kind: 'finger', x: 210, y: 420, time: 0 });
  editor.resize({ width: 400, height: 800 });
  expect(middleOf(editor.marks()[0].box)).toEqual({ x: 1000, y: 2000 });
});

test('a tap ends a selection that fills the screen, and one beside it leaves no dot', () => {
  const { editor, draw, marks } = testEditor();
  draw(line(0, 0, 400, 400));
  const before = marks();
  for (const tool of [{ kind: 'lasso' } as const, PEN]) {
    editor.pickUp(tool);
    editor.selection.set(before);
    draw(line(300, 100, 301, 101, 2));
    expect([editor.selection.get(), marks()]).toEqual([[], before]);
  }
  editor.drag({ x: 0, y: 0 }, { x: 0, y: 0 }, 0.25);
  editor.selection.set(before);
  draw([{ x: 300, y: 300 }]);
  expect([editor.selection.get(), marks()]).toEqual([[], before]);
});

test("a pen's other end erases, under symmetry in every copy", () => {
  const { editor, draw, inkAt } = testEditor();
  editor.pickUp(MARKER, ERASER);
  editor.setSymmetry({ spokes: 1, mirror: true });
  draw(line(50, 100, 150, 100), { kind: 'stylus' });
  draw(line(100, 60, 100, 140), { kind: 'stylus', eraser: true });
  expect([60, 100, 300, 340].map((x) => inkAt(x, 100))).toEqual([true, false, false, true]);
});

test.each([60, 120, 240])(
  'wet ink is redrawn about 60 times in a second of samples at %d Hz',
  async (rate) => {
    jest.useFakeTimers();
    const { editor, send } = testEditor();
    const redrawn = jest.fn(() => editor.wet.get());
    editor.wet.subscribe(redrawn);
    for (let sample = 0; sample < rate; sample++) {
      send(sample === 0 ? 'down' : 'move', { x: sample, y: 100 });
      await jest.advanceTimersByTimeAsync(1000 / rate);
    }
    await jest.advanceTimersByTimeAsync(20);
    jest.useRealTimers();
    expect(redrawn.mock.calls.length).toBeCloseTo(60, -1);
    expect(redrawn.mock.results.at(-1).value.path.ahead.at(-1).x).toBe((rate - 201) * 100);
  },
);
