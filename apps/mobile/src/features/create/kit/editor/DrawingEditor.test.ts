import fc from 'fast-check';
import { distanceToSegment, encloses, sizeOf, UNIT } from '../ink/geometry';
import { areaOf } from '../ink/mark';
import { journalEntry, readJournal } from '../sketch/journal';
import { Replica } from '../sketch/Replica';
import { curve, testEditor, line, MARKER, PEN, textOf, through } from '../testing/testEditor';
import { isOutOfSight } from './framing';
import { deleteSelection, duplicateSelection, recolorSelection } from './selecting';

const eraser = (wholeStrokes) => ({ kind: 'eraser', size: 20, wholeStrokes }) as const;

test('any run of edits, undone, gives the start; redone or reloaded, the end', () => {
  const place = fc.integer({ min: 100, max: 300 });
  const path = fc.array(fc.record({ x: place, y: place }), { minLength: 1, maxLength: 5 });
  const tools = [
    PEN,
    { ...MARKER, highlight: true },
    { ...PEN, kind: 'ellipse' },
    eraser(true),
    eraser(false),
    { kind: 'lasso' },
  ];
  const commands = [
    (editor) => editor.clear(),
    (editor) => editor.undo(),
    (editor) => editor.redo(),
    (editor) => editor.selection.set(editor.marks()),
    (editor) => deleteSelection(editor),
    (editor) => duplicateSelection(editor, UNIT),
    (editor) => recolorSelection(editor, '#ff0000'),
    (editor) => editor.sketch.arrange({ paper: 'dark' }),
    (editor) => editor.symmetry.set({ centre: { x: 0, y: 0 }, spokes: 3, mirror: false }),
  ];
  const step = fc.oneof(fc.tuple(fc.constantFrom(...tools), path), fc.constantFrom(...commands));
  fc.assert(
    fc.property(fc.array(step, { maxLength: 16, size: 'max' }), (steps) => {
      const { editor, draw } = testEditor();
      const { sketch } = editor;
      const start = sketch.content.get();
      let journal = '';
      sketch.changed.subscribe((changes) => (journal += changes.map(journalEntry).join('')));
      for (const each of steps) {
        if (typeof each === 'function') each(editor);
        else {
          editor.pickUp(each[0] as never);
          draw(each[1]);
        }
      }
      const end = textOf(sketch.content.get());
      let undone = 0;
      for (; sketch.canUndo.get(); undone++) editor.undo();
      expect(sketch.content.get()).toEqual(start);
      while (undone-- > 0) editor.redo();
      expect(textOf(sketch.content.get())).toBe(end);
      expect(textOf(new Replica(start.setup, readJournal(journal).changes).content)).toBe(end);
    }),
    { seed: 5, numRuns: 60 },
  );
});

test('undo goes 1,000 deep', () => {
  const { sketch } = testEditor().editor;
  for (let fps = 1; fps <= 1200; fps++) sketch.arrange({ fps });
  while (sketch.canUndo.get()) sketch.undo();
  expect(sketch.content.get().setup.fps).toBe(200);
});

test('two fingers tap to undo and three to redo, but a long hold does neither', () => {
  const { draw, send, marks } = testEditor();
  const tap = (ids, holdMs = 8) => {
    for (const id of ids) send('down', { id, x: id * 60, y: 300 });
    for (const id of ids) send('up', { id, x: id * 60 + 2, y: 300 }, holdMs);
    return marks().length;
  };
  draw(line(50, 50, 150, 50));
  expect([tap([1, 2], 600), tap([1, 2]), tap([1, 2, 3])]).toEqual([1, 0, 1]);
});

test('the partial eraser leaves pieces of their own, and the other takes whole strokes', () => {
  const { editor, draw, marks, inkAt } = testEditor();
  draw(line(50, 100, 350, 100));
  draw(line(50, 50, 350, 350));
  editor.pickUp(eraser(false));
  draw(line(250, 60, 250, 140, 1));
  expect([marks().length, inkAt(239, 100), inkAt(241, 100), inkAt(261, 100)]).toEqual([
    3,
    true,
    false,
    true,
  ]);
  editor.pickUp(eraser(true));
  draw([{ x: 300, y: 108 }]);
  expect([marks().length, inkAt(200, 100), inkAt(345, 100), inkAt(300, 300)]).toEqual([
    2,
    true,
    false,
    true,
  ]);
});

test('the lasso selects, moves, resizes, recolours, duplicates and deletes', () => {
  const { editor, draw, marks, inkAt } = testEditor();
  editor.pickUp(MARKER);
  draw(line(60, 60, 140, 60));
  draw(line(130, 90, 350, 90));
  editor.pickUp({ kind: 'lasso' });
  draw(through([30, 30], [170, 30], [170, 120], [30, 120]));
  expect(editor.selection.get()).toEqual([marks()[0]]);
  draw(line(100, 60, 100, 210));
  expect([inkAt(100, 60), inkAt(100, 210)]).toEqual([false, true]);
  draw(line(160, 230, 260, 250));
  expect(sizeOf(marks()[0].box)).toEqual({ width: 200 * UNIT, height: 40 * UNIT });
  duplicateSelection(editor, UNIT);
  recolorSelection(editor, '#ff0000');
  expect(marks().map(({ color }) => color)).toEqual([PEN.color, PEN.color, '#ff0000']);
  deleteSelection(editor);
  draw([{ x: 300, y: 95 }]);
  expect([marks().length, editor.selection.get()]).toEqual([2, [marks()[1]]]);
});

test('symmetry draws every copy as one action', () => {
  const { editor, draw, marks, inkAt } = testEditor();
  const centre = { x: 0, y: 0 };
  editor.symmetry.set({ centre, spokes: 1, mirror: true });
  draw(line(100, 50, 150, 50));
  expect([inkAt(290, 50), inkAt(290, 350)]).toEqual([true, false]);
  for (let spokes = 2; spokes <= 12; spokes++) {
    editor.undo();
    editor.symmetry.set({ centre, spokes, mirror: false });
    draw([{ x: 300, y: 200 }]);
    const angle = (2 * Math.PI) / spokes;
    expect(marks()).toHaveLength(spokes);
    expect(inkAt(200 + 100 * Math.cos(angle), 200 + 100 * Math.sin(angle))).toBe(true);
  }
});

test('a pause snaps a stroke to its shape, and drawing on frees it again', () => {
  jest.useFakeTimers();
  const { editor, press, send, marks } = testEditor();
  const onSnap = jest.fn();
  editor.pickUp({ ...PEN, onSnap });
  const wobbly = curve(30, (share) => ({ x: 50 + 200 * share, y: 100 + 4 * Math.sin(share * 12) }));
  for (const [pauseMs, end] of [
    [100, wobbly[30]],
    [700, wobbly[30]],
    [700, { x: 250, y: 200 }],
  ]) {
    press(wobbly);
    jest.advanceTimersByTime(pauseMs);
    send('up', end);
  }
  expect(jest.getTimerCount()).toBe(0);
  jest.useRealTimers();
  expect(marks().map(({ spine }) => spine.length === 2)).toEqual([false, true, false]);
  expect(onSnap).toHaveBeenCalledTimes(2);
});

test('only the tip of a long stroke is rebuilt as it grows', () => {
  const { editor, press, send } = testEditor();
  const spiral = curve(3000, (share) => ({
    x: 200 + 90 * Math.cos(share * 150),
    y: 200 + 90 * Math.sin(share * 140),
  }));
  press(spiral.slice(0, 1));
  const pieces = new Set();
  for (const point of spiral.slice(1)) {
    send('move', point);
    const { settled, laid, tip } = editor.wet.get();
    expect(tip.d.length).toBeLessThan(2000);
    expect(laid.length).toBeLessThan(8);
    for (const piece of settled) pieces.add(piece);
  }
  const { settled, laid, path } = editor.wet.get();
  expect(pieces.size).toBe(settled.length);
  const outlines = [...settled, ...laid].flatMap(({ d }) => d.match(/M/g));
  expect(path.spine.length / outlines.length).toBeCloseTo(32, -0.5);
});

test('a slow erase cuts as it goes, and leaves exactly what it did not cover', () => {
  jest.useFakeTimers();
  const { editor, draw, press, send, inkAt } = testEditor();
  editor.pickUp({ ...PEN, kind: 'rectangle' });
  draw(line(20, 20, 380, 380));
  editor.pickUp(eraser(false));
  const path = curve(150, (share) => ({
    x: 200 + 90 * Math.cos(share * 14),
    y: 200 + 90 * Math.sin(share * 9),
  }));
  press(path.slice(0, 1));
  for (const point of path) {
    send('move', point);
    jest.advanceTimersByTime(8);
  }
  expect(editor.draft.get().add.length).toBeGreaterThan(1);
  send('up', path[150]);
  jest.useRealTimers();
  for (let probe = 0; probe < 2000; probe++) {
    const point = { x: 90 + ((probe * 166.07) % 220), y: 90 + ((probe * 125.36) % 220) };
    const gap = Math.min(...path.slice(1).map((to, at) => distanceToSegment(point, path[at], to)));
    if (Math.abs(gap - 10) > 0.2) expect(inkAt(point.x, point.y)).toBe(gap > 10);
  }
});

test('a long scrawl, cut and then cut in two, keeps the rest of its ink and all its gaps', () => {
  const { editor, draw, marks } = testEditor();
  draw(
    curve(500, (share) => ({
      x: 200 + 90 * Math.cos(share * 44),
      y: 200 + 90 * Math.sin(share * 31),
    })),
  );
  const before = marks().flatMap(areaOf);
  editor.pickUp(eraser(false));
  draw(line(200, 90, 200, 150, 1));
  draw(line(200, 150, 200, 310, 1));
  const pieces = marks().map(areaOf);
  expect(pieces.filter((rings) => rings.length > 5)).toHaveLength(2);
  const probes = curve(1500, (share) => ({
    x: (((share * 249_105) % 200) - 100) * UNIT,
    y: (((share * 188_041) % 200) - 100) * UNIT,
  }));
  const wrong = probes.filter(
    (point) =>
      pieces.some((rings) => encloses(rings, point)) !==
      (Math.abs(point.x) > 10 * UNIT && encloses(before, point)),
  );
  const gapToEdge = (point) =>
    Math.min(...before[0].map((to, at) => distanceToSegment(point, before[0].at(at - 1), to)));
  expect(wrong.filter((point) => gapToEdge(point) > UNIT / 10)).toEqual([]);
});

test('a crowded page is painted over while the eraser moves, and cut as it lifts', () => {
  const { editor, draw, press, send, marks, inkAt } = testEditor();
  editor.setSymmetry({ spokes: 12, mirror: true });
  for (let x = 0; x < 26; x++) draw([{ x, y: 200 }]);
  editor.symmetry.set(null);
  editor.pickUp(eraser(false));
  press(line(0, 200, 40, 200));
  expect(editor.draft.get()).toBeNull();
  expect(sizeOf(editor.wet.get().tip.box)).toEqual({ width: 60 * UNIT, height: 20 * UNIT });
  send('up', { x: 40, y: 200 });
  expect([editor.wet.get(), marks().length, inkAt(20, 200)]).toEqual([null, 26 * 22, false]);
});

test('the wheel zooms about the pointer, and a drawing panned out of sight can be found', () => {
  const { editor, draw, inkAt } = testEditor();
  const lost = () => isOutOfSight(editor.sketch.content.get(), editor.camera.get());
  const wheel = { x: 50, y: 50, dx: 0, dy: 0, shift: false };
  expect(lost()).toBe(false);
  draw([wheel]);
  editor.turnWheel({ ...wheel, dy: -700 });
  expect([editor.camera.get().zoom, inkAt(50, 50), lost()]).toEqual([4, true, false]);
  editor.turnWheel({ ...wheel, dx: 900 });
  expect(lost()).toBe(true);
  editor.fit();
  expect(lost()).toBe(false);
});

test('a selection deleted in mid-drag stays deleted', () => {
  const { editor, draw, press, send, marks } = testEditor();
  draw(line(60, 60, 140, 60));
  editor.pickUp({ kind: 'lasso' });
  draw([{ x: 100, y: 60 }]);
  press(line(100, 60, 100, 200));
  deleteSelection(editor);
  send('up', { x: 100, y: 200 });
  expect(marks()).toEqual([]);
});
