import { ramerDouglasPeucker } from 'clipper2-ts';
import { clamp } from '@/core/numbers/format';
import { bottomUp } from '../ink/batches';
import { touchedBy } from '../ink/cutting';
import {
  boxAround,
  boxOf,
  distance,
  encloses,
  grown,
  lengthOf,
  middleOf,
  overlap,
  type Box,
  type Point,
} from '../ink/geometry';
import { makeMark, mapMark, type Mapping, type Mark } from '../ink/mark';
import type { Action } from '../input/Touches';
import { pageAt, placeOf } from '../sketch/layout';
import type { SelectionDrag, EditorState } from './EditorState';

// In points of the screen.
export const SELECTION_MARGIN = 10;
const HANDLE_REACH = 24;
const TAP_REACH = 10;
const TAP_SLOP = 3;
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

export function lasso(editorState: EditorState, first: Point, pixel: number): Action {
  const loop = [first];
  return {
    move(point) {
      if (distance(loop[loop.length - 1]!, point) < LOOP_STEP * pixel) return;
      loop.push(point);
      editorState.loop.follow(() => [...loop]);
    },
    finish() {
      const [box, radius] = [boxOf(loop), TAP_REACH * pixel];
      const corners = ramerDouglasPeucker(loop, pixel);
      editorState.selection.set(
        lengthOf(loop) < radius
          ? bottomUp(touchedBy({ path: [first], radius }, editorState.marks())).slice(-1)
          : editorState.marks().filter((mark) => overlap(box, mark.box) && isCaught(mark, corners)),
      );
      editorState.loop.set(null);
    },
    withdraw: () => editorState.loop.set(null),
  };
}

/** The action, unless the touch turns out to be a tap, for which `onTap` is called instead. */
export function unlessTap(action: Action, first: Point, pixel: number, onTap?: () => void): Action {
  let isTap = true;
  return {
    move(to) {
      isTap &&= distance(first, to) < TAP_SLOP * pixel;
      action.move(to);
    },
    finish() {
      if (!isTap) return action.finish();
      action.withdraw();
      onTap?.();
    },
    withdraw: action.withdraw,
  };
}

/** Marks dropped in a notebook go to the page under their middle, or the nearest. */
function onNearestPage(editorState: EditorState, marks: Mark[]): Mark[] {
  const { pages } = editorState.sketch.content.get();
  const from = placeOf(pages, editorState.frame.get())?.box;
  const { x, y } = middleOf(boxAround(marks));
  const to = from && pageAt(pages, from.top + y);
  if (!to) return marks;
  const dx = clamp(from.left + x - to.box.left, 0, to.page.width) - x;
  const dy = clamp(from.top + y - to.box.top, 0, to.page.height) - y;
  const frame = to.page.id;
  editorState.frame.set(frame);
  return marks.map((mark) => mapMark({ ...mark, frame }, (at) => ({ x: at.x + dx, y: at.y + dy })));
}

export function replaceSelection(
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
      editorState.selectionDrag.follow(() => ({ ...rest, ...follow(to) }));
    },
    finish() {
      const drag = editorState.selectionDrag.get();
      withdraw();
      if (!drag || (drag.scale === 1 && distance(drag.shift, rest.shift) === 0)) return;
      // Another finger may have deleted or copied them meanwhile.
      if (editorState.selection.get() !== marks) return;
      const map = (point: Point): Point => draggedPoint(drag, point);
      const moved = marks.map((mark) => mapMark(mark, map, drag.scale));
      replaceSelection(editorState, onNearestPage(editorState, moved));
    },
    withdraw,
  };
}

/** With any tool, a touch on the selection moves it, resizes it by its corner, or as a tap ends it. */
export function dragSelection(
  editorState: EditorState,
  first: Point,
  pixel: number,
): Action | undefined {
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
  if (!overlap(frame, touch)) return undefined;
  const carry = carrySelection(editorState, box, ({ x, y }) => ({
    shift: { x: x - first.x, y: y - first.y },
  }));
  return unlessTap(carry, first, pixel, () => editorState.selection.set([]));
}

export function recolorSelection(editorState: EditorState, color: string): void {
  const marks = editorState.selection.get();
  const changes = (mark: Mark): boolean =>
    mark.color !== color && (!mark.block || mark.block.kind === 'text');
  if (!marks.some(changes)) return;
  replaceSelection(
    editorState,
    marks.map((mark) => (changes(mark) ? { ...mark, color } : mark)),
  );
}

/** Lays copies of marks on top of the page in use, and selects them. */
export function addCopies(
  editorState: EditorState,
  marks: readonly Mark[],
  map: Mapping,
  scale = 1,
): void {
  const { order: top, frame } = editorState.place();
  const orders = new Map(
    [...new Set(marks.map(({ order }) => order))].map((was, at) => [was, top + at]),
  );
  const copies = marks.map((mark) =>
    makeMark({ ...mapMark(mark, map, scale), frame, order: orders.get(mark.order)! }),
  );
  if (copies.length > 0) replaceSelection(editorState, onNearestPage(editorState, copies), []);
}

export function duplicateSelection(editorState: EditorState, pixel: number): void {
  const offset = COPY_OFFSET * pixel;
  addCopies(editorState, editorState.selection.get(), ({ x, y }) => ({
    x: x + offset,
    y: y + offset,
  }));
}

export function deleteSelection(editorState: EditorState): void {
  replaceSelection(editorState, []);
}
