import { sizeOf, UNIT } from '../ink/geometry';
import { markPath } from '../ink/mark';
import { curve, testEditor, line, MARKER, PEN } from '../testing/testEditor';

const STYLUS = { id: 9, kind: 'stylus', pressure: 0.5 };
const spot = { x: 100, y: 100 };

test.each([
  ['one tap', [spot], {}],
  ['two equal points', [spot, spot], {}],
  ['zero pressure', [spot], { ...STYLUS, pressure: 0 }],
  ['equal timestamps', [spot, { x: 100.7, y: 100 }], { time: 5 }],
])('%s gives a visible dot', (_name, points, contact) => {
  const { draw, marks, inkAt } = testEditor();
  draw(points, contact);
  expect(marks()).toHaveLength(1);
  expect(sizeOf(marks()[0].box).width).toBeGreaterThanOrEqual(PEN.size * UNIT);
  expect(inkAt(101, 101)).toBe(true);
  expect(markPath(marks()[0])).toMatch(/^M[-\d qt]+z$/);
});

test.each([{ time: 5 }, { ...STYLUS, pressure: 0 }, { ...STYLUS, pressure: NaN }])(
  'a line with %j is visible and has no NaN',
  (contact) => {
    const { draw, marks, inkAt } = testEditor();
    draw(line(50, 100, 150, 100), contact);
    expect(inkAt(100, 100.4)).toBe(true);
    expect(markPath(marks()[0])).toMatch(/^M[-\d qt]+z$/);
  },
);

describe('quick strokes are never a pinch', () => {
  test('one after another', () => {
    const { editor, draw, marks } = testEditor();
    const before = editor.camera.get();
    for (let id = 0; id < 20; id++) draw(line(20 * id, 50, 20 * id, 60, 2), { id, time: id });
    expect(marks()).toHaveLength(20);
    expect(editor.camera.get()).toBe(before);
  });

  test('when the next lands just before the last lifts', () => {
    const { editor, press, send, marks, inkAt } = testEditor();
    press(line(50, 50, 150, 50));
    press(line(50, 200, 70, 200, 2), { id: 2 });
    send('up', { x: 150, y: 50 });
    send('up', { id: 2, x: 150, y: 200 });
    expect([marks().length, inkAt(52, 200), inkAt(140, 200)]).toEqual([2, true, true]);
    expect(editor.camera.get().zoom).toBe(1);
  });
});

test('a second finger just after the first withdraws only that mark', () => {
  const { editor, draw, press, send, marks } = testEditor();
  draw(line(50, 50, 150, 50));
  const before = marks();
  press(line(150, 200, 140, 200, 2));
  press(line(240, 200, 340, 200), { id: 2 });
  send('up', { x: 140, y: 200 });
  send('up', { id: 2, x: 340, y: 200 });
  expect(marks()).toEqual(before);
  expect(editor.wet.get()).toBeNull();
  expect(editor.camera.get().zoom).toBeGreaterThan(1.5);
});

test('a finger that brushes the paper during a long stroke takes nothing from it', () => {
  const { press, draw, send, marks, inkAt } = testEditor();
  press(line(50, 50, 150, 50));
  draw([{ x: 300, y: 300 }], { id: 2 });
  send('up', { x: 250, y: 50 });
  expect([marks().length, inkAt(240, 50)]).toEqual([1, true]);
});

describe('a resting palm leaves no ink, and no line to the stylus', () => {
  const palm = line(300, 300, 340, 350);
  const writing = line(50, 50, 150, 50);
  const lift = (send) => send('up', { ...STYLUS, x: 150, y: 50 });

  test.each([
    [
      'landing first',
      ({ press, draw, send }) => {
        press(palm);
        draw(writing, STYLUS);
        send('move', { x: 380, y: 380 });
        send('up', { x: 380, y: 380 });
      },
    ],
    [
      'landing in mid-stroke, in two places',
      ({ press, send }) => {
        press(writing, STYLUS);
        press(palm);
        press(palm, { id: 2 });
        lift(send);
        for (const id of [1, 2]) send('up', { id, x: 340, y: 350 });
      },
    ],
    [
      'shifting between strokes',
      ({ draw }) => {
        draw(writing, STYLUS);
        draw(palm);
      },
    ],
    [
      'settling after a long think',
      ({ draw, send }) => {
        draw(writing, STYLUS);
        send('down', palm[0], 60_000);
        send('up', palm[10]);
      },
    ],
    [
      'cancelled by the system',
      ({ press, draw, send }) => {
        press(palm);
        send('cancel', palm[0]);
        draw(writing, STYLUS);
      },
    ],
  ])('%s', (_name, act) => {
    const hands = testEditor();
    act(hands);
    expect(hands.marks()).toHaveLength(1);
    expect(sizeOf(hands.marks()[0].box)).toEqual({ width: 104 * UNIT, height: 4 * UNIT });
    expect(hands.editor.camera.get()).toMatchObject({ x: 0, y: 0, zoom: 1 });
  });

  test('but a finger that tries a stroke later is told, and draws once let', () => {
    const { editor, draw, send, marks } = testEditor();
    const told = jest.fn();
    editor.fingerRefused.subscribe(told);
    draw(writing, STYLUS);
    draw(palm);
    expect(told).not.toHaveBeenCalled();
    send('down', palm[0], 3000);
    send('up', palm[10]);
    expect(told).toHaveBeenCalledTimes(1);
    editor.touches.letFingersDraw();
    draw(palm);
    expect(marks()).toHaveLength(2);
  });
});

test('the stroke ends where the pen lifts, with no detached dot', () => {
  const { press, send, marks, inkAt } = testEditor();
  press(line(50, 50, 150, 50), STYLUS);
  send('up', { ...STYLUS, x: 156, y: 50, pressure: 0 });
  send('move', { ...STYLUS, x: 200, y: 80, pressure: 0 });
  expect(marks()).toHaveLength(1);
  for (let x = 50; x <= 156; x++) expect(inkAt(x, 51)).toBe(true);
  expect(inkAt(159, 50)).toBe(false);
});

test.each([0, 0.3, 1])('a small U stays open and deep at smoothing %d', (smoothing) => {
  jest.useFakeTimers();
  const { editor, press, send, inkAt } = testEditor();
  editor.pickUp({ ...PEN, size: 2, smoothing, onSnap: () => undefined });
  const letter = curve(8, (share) => ({
    x: 104 - 4 * Math.cos(share * Math.PI),
    y: 100 + 11 * Math.sin(share * Math.PI) ** 0.6,
  }));
  press(letter);
  jest.advanceTimersByTime(2000);
  send('up', letter[8]);
  jest.useRealTimers();
  expect([inkAt(100, 100), inkAt(108, 100), inkAt(104, 110)]).toEqual([true, true, true]);
  for (let y = 98; y < 108; y++) expect(inkAt(104, y)).toBe(false);
});

test('the smallest eraser at 8× erases what its cursor shows, even inside a thick line', () => {
  const { editor, draw, press, send, inkAt } = testEditor();
  editor.pickUp(MARKER);
  draw(line(100, 200, 300, 200));
  editor.drag({ x: 200, y: 200 }, { x: 200, y: 200 }, 100);
  expect(editor.camera.get().zoom).toBe(8);
  editor.pickUp({ kind: 'eraser', size: 4, wholeStrokes: false });
  press([{ x: 220, y: 240 }]);
  expect(editor.erasers.get()[0].r / editor.pixel()).toBe(2);
  send('up', { x: 220, y: 240 });
  for (let angle = 0; angle < 6.3; angle += 0.3) {
    const at = (radius) => inkAt(220 + radius * Math.cos(angle), 240 + radius * Math.sin(angle));
    expect([at(1.75), at(2.25)]).toEqual([false, true]);
  }
});

test('Clear, then Undo, gives back the drawing and sets both buttons', () => {
  const { editor, draw, marks } = testEditor();
  const buttons = () => [editor.sketch.canUndo.get(), editor.sketch.canRedo.get()];
  editor.clear();
  expect(buttons()).toEqual([false, false]);
  draw(line(50, 50, 150, 50));
  const before = marks();
  editor.clear();
  expect([marks(), buttons()]).toEqual([[], [true, false]]);
  editor.undo();
  expect([marks(), buttons()]).toEqual([before, [true, true]]);
  editor.undo();
  expect(buttons()).toEqual([false, true]);
});

test.each([
  ['turning the phone', (editor) => editor.resize({ width: 800, height: 300 })],
  ['leaving the screen', (editor) => editor.putDown()],
])('%s keeps even the stroke in progress', (_name, act) => {
  const { editor, draw, press, marks } = testEditor();
  draw(line(50, 50, 150, 50));
  press(line(50, 90, 150, 90));
  act(editor);
  expect(marks()).toHaveLength(2);
});
