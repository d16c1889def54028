import { ramerDouglasPeucker } from 'clipper2-ts';
import { touchedBy } from '../ink/cutting';
import {
  boxAround,
  boxOf,
  distance,
  encloses,
  grown,
  lengthOf,
  overlap,
  type Box,
  type Point,
} from '../ink/geometry';
import { makeMark, mapMark, type Mark } from '../ink/mark';
import type { Action } from '../input/Touches';
import type { SelectionDrag, EditorState } from './EditorState';

// In points of the screen.
export const SELECTION_MARGIN = 10;
const HANDLE_REACH = 24;
const TAP_REACH = 10;
const LOOP_STEP = 4;
const SMALLEST = 8;
const COPY_OFFSET = 20;

export function draggedPoint({ pivot, scale, shift }: SelectionDrag, { x, y }: Point): Point {
  return {
    x: pivot.x + (x - pivot.x) * scale + shift.x,
    y: pivot.y + (y - pivot.y) * scale + shift.y,
  };
}

/** How many of a mark's points decide whether it lies mostly inside a loop. */
const PROBES = 7;

function isCaught({ rings, spine }: Mark, loop: Point[]): boolean {
  const points = rings?.[0] ?? spine;
  const probes = Math.min(PROBES, points.length);
  let inside = 0;
  for (let probe = 0.5; probe < probes; probe++) {
    if (encloses([loop], points[Math.floor((probe * points.length) / probes)]!)) inside++;
  }
  return inside * 2 > probes;
}

function drawLoop(editorState: EditorState, first: Point, pixel: number): Action {
  let loop = [first];
  return {
    move(point) {
      if (distance(loop[loop.length - 1]!, point) < LOOP_STEP * pixel) return;
      editorState.loop.set((loop = [...loop, point]));
    },
    finish() {
      const [box, radius] = [boxOf(loop), TAP_REACH * pixel];
      const corners = ramerDouglasPeucker(loop, pixel);
      editorState.selection.set(
        lengthOf(loop) < radius
          ? touchedBy({ path: [first], radius }, editorState.marks()).slice(-1)
          : editorState.marks().filter((mark) => overlap(box, mark.box) && isCaught(mark, corners)),
      );
      editorState.loop.set(null);
    },
    withdraw: () => editorState.loop.set(null),
  };
}

function replaceSelection(
  editorState: EditorState,
  add: Mark[],
  remove = editorState.selection.get(),
): void {
  editorState.sketch.edit({ remove, add });
  editorState.selection.set(add);
}

function carrySelection(
  editorState: EditorState,
  box: Box,
  follow: (to: Point) => Partial<SelectionDrag>,
): Action {
  const marks = editorState.selection.get();
  const rest = { marks, pivot: { x: box.left, y: box.top }, scale: 1, shift: { x: 0, y: 0 } };
  const lifted = { remove: marks };

  function withdraw(): void {
    editorState.selectionDrag.set(null);
    editorState.draft.set(null);
  }

  return {
    move(to) {
      editorState.draft.set(lifted);
      editorState.selectionDrag.set({ ...rest, ...follow(to) });
    },
    finish() {
      const drag = editorState.selectionDrag.get();
      withdraw();
      if (!drag || (drag.scale === 1 && distance(drag.shift, rest.shift) === 0)) return;
      // Another finger may have deleted or copied them meanwhile.
      if (editorState.selection.get() !== marks) return;
      const map = (point: Point): Point => draggedPoint(drag, point);
      replaceSelection(
        editorState,
        marks.map((mark) => mapMark(mark, map, drag.scale)),
      );
    },
    withdraw,
  };
}

/** Moves the selection from inside, resizes it by its corner, and elsewhere draws a new loop. */
export function lasso(editorState: EditorState, first: Point, pixel: number): Action {
  const box = boxAround(editorState.selection.get());
  const frame = grown(box, SELECTION_MARGIN * pixel);
  const touch = boxOf([first]);
  const onHandle = distance(first, { x: frame.right, y: frame.bottom }) < HANDLE_REACH * pixel;
  if (onHandle && !overlap(box, touch)) {
    const [width, height] = [box.right - box.left, box.bottom - box.top];
    const least = Math.min(1, (SMALLEST * pixel) / Math.max(width, height));
    return carrySelection(editorState, box, ({ x, y }) => {
      const growth = ((x - first.x) * width + (y - first.y) * height) / (width ** 2 + height ** 2);
      return { scale: Math.max(least, 1 + growth) };
    });
  }
  return overlap(frame, touch)
    ? carrySelection(editorState, box, ({ x, y }) => ({
        shift: { x: x - first.x, y: y - first.y },
      }))
    : drawLoop(editorState, first, pixel);
}

export function recolorSelection(editorState: EditorState, color: string): void {
  const marks = editorState.selection.get();
  if (marks.every((mark) => mark.color === color)) return;
  replaceSelection(
    editorState,
    marks.map((mark) => ({ ...mark, color })),
  );
}

export function duplicateSelection(editorState: EditorState, pixel: number): void {
  const marks = editorState.selection.get();
  const top = editorState.sketch.nextOrder();
  const orders = new Map(
    [...new Set(marks.map(({ order }) => order))].map((was, at) => [was, top + at]),
  );
  const aside = ({ x, y }: Point): Point => ({
    x: x + COPY_OFFSET * pixel,
    y: y + COPY_OFFSET * pixel,
  });
  const copies = marks.map((mark) =>
    makeMark({ ...mapMark(mark, aside), order: orders.get(mark.order)! }),
  );
  replaceSelection(editorState, copies, []);
}

export function deleteSelection(editorState: EditorState): void {
  replaceSelection(editorState, []);
}
