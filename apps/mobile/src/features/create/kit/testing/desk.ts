import { toPaper } from '../easel/camera';
import { Easel } from '../easel/Easel';
import { encloses } from '../ink/geometry';
import { areaOf } from '../ink/mark';
import { KINDS } from '../sketch/kinds';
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

function blank(kind) {
  const record = { id: `desk-${drawings++}`, kind, name: 'Test', createdAt: 0, updatedAt: 0 };
  return new OpenDrawing(record, { marks: [], setup: KINDS[kind].setup });
}

/** An easel of 400 × 400 points with a pen in hand, and hands to use it. */
export function desk(drawing = blank('scribble')) {
  const easel = new Easel(drawing);
  easel.resize({ width: 400, height: 400 });
  easel.pickUp(PEN);
  let clock = 0;
  const send = (phase, contact, afterMs = 8) =>
    easel.touches.handle(phase, { id: 1, kind: 'finger', time: (clock += afterMs), ...contact });
  const press = (points, contact = {}) =>
    points.forEach((point, at) => send(at === 0 ? 'down' : 'move', { ...point, ...contact }));

  return {
    easel,
    send,
    press,
    draw(points, contact = {}) {
      press(points, contact);
      send('up', { ...points.at(-1), ...contact });
    },
    marks: () => easel.marks(),
    inkAt(x, y) {
      const point = toPaper(easel.camera.get(), { x, y });
      return easel.marks().some((mark) => encloses(areaOf(mark), point));
    },
  };
}

export const animationDesk = () => desk(blank('animation'));
