import { toPaper } from '../editor/camera';
import { editorOf } from '../editor/DrawingEditor';
import { encloses } from '../ink/geometry';
import { areaOf } from '../ink/mark';
import { allMarks } from '../sketch/content';
import { OpenDrawing } from '../sketch/OpenDrawing';

export const PEN = {
  kind: 'pen',
  color: '#16171b',
  highlight: false,
  size: 4,
  varies: true,
  smoothing: 0.3,
} as const;
export const MARKER = { ...PEN, size: 20, varies: false };

/** `count + 1` points along a curve given for 0 to 1. */
export const curve = (count, at) =>
  Array.from({ length: count + 1 }, (_, step) => at(step / count));
export const line = (x, y, toX, toY, count = 10) =>
  curve(count, (share) => ({ x: x + (toX - x) * share, y: y + (toY - y) * share }));
export const through = (...corners) =>
  corners.slice(1).flatMap(([x, y], at) => line(corners[at][0], corners[at][1], x, y));

let drawings = 0;

export function blank(kind, changes = []) {
  const record = { id: `test-${drawings++}`, kind, name: 'Test', createdAt: 0, updatedAt: 0 };
  return new OpenDrawing(record, { changes });
}

/** An editor of 400 × 400 points with a pen in hand, and hands to use it. */
export function testEditor(drawing = blank('scribble')) {
  const editor = editorOf(drawing);
  editor.resize({ width: 400, height: 400 });
  editor.pickUp(PEN);
  let clock = 0;
  const send = (phase, contact, afterMs = 8) =>
    editor.touch(phase, { id: 1, kind: 'finger', time: (clock += afterMs), ...contact });
  const press = (points, contact = {}) =>
    points.forEach((point, at) => send(at === 0 ? 'down' : 'move', { ...point, ...contact }));

  return {
    editor,
    send,
    press,
    draw(points, contact = {}) {
      press(points, contact);
      send('up', { ...points.at(-1), ...contact });
    },
    marks: () => editor.marks(),
    inkAt(x, y) {
      const point = toPaper(editor.view(), { x, y });
      return editor.marks().some((mark) => encloses(areaOf(mark), point));
    },
  };
}

export const animationEditor = () => testEditor(blank('animation'));

/** The same text for drawings that are the same. */
export const textOf = (content) =>
  JSON.stringify([
    allMarks(content).sort((a, b) => a.frame - b.frame),
    content.pages,
    content.setup,
  ]);
