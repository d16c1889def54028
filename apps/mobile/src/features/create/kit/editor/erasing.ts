import { cut, touchedBy, type Sweep } from '../ink/cutting';
import { distance, UNIT, type Point } from '../ink/geometry';
import type { Mark } from '../ink/mark';
import type { Sample } from '../ink/StrokeBuilder';
import { copiesUnder } from '../ink/symmetry';
import type { Action } from '../input/Touches';
import { paperColor } from '../sketch/paper';
import { drawStroke } from './inking';
import { QUICK_TO_DRAW, type EditorState } from './EditorState';

export interface EraserTool {
  kind: 'eraser';
  /** Its width in points of the screen, at any zoom. */
  size: number;
  wholeStrokes: boolean;
}

/** Cutting takes at most a third of the time, so that the cursor keeps up however dense the ink. */
const REST_PER_CUT = 2;

/** Paints the eraser's trail in the paper's colour, to stand in for the cut ink until it lifts. */
function paintOver(editorState: EditorState, radius: number, first: Sample, pixel: number): Action {
  const color = paperColor(editorState.sketch.content.get().setup.paper);
  const ink = { color, highlight: false, size: (2 * radius) / UNIT };
  return drawStroke(
    editorState,
    { kind: 'pen', ...ink, varies: false, smoothing: 0 },
    first,
    pixel,
    editorState.symmetry.get(),
  );
}

export function erase(
  editorState: EditorState,
  tool: EraserTool,
  first: Sample,
  pixel: number,
): Action {
  const radius = (tool.size * pixel) / 2;
  const untouched = new Set(editorState.marks().filter(({ block }) => !block));
  const copies = copiesUnder(editorState.symmetry.get());
  const pieces = new Set<Mark>();
  const remove: Mark[] = [];
  const crowded = untouched.size > QUICK_TO_DRAW && !tool.wholeStrokes;
  const trail = crowded ? paintOver(editorState, radius, first, pixel) : undefined;
  /** From the last point that was cut. */
  let path = [first];
  let resting: ReturnType<typeof setTimeout> | undefined;

  function eraseAlong(swept: Sweep): Mark[] {
    const touched = touchedBy(swept, [...untouched, ...pieces]);
    for (const mark of touched) {
      if (untouched.delete(mark)) remove.push(mark);
      pieces.delete(mark);
      if (!tool.wholeStrokes) for (const piece of cut(mark, swept)) pieces.add(piece);
    }
    return touched;
  }

  function sweep(): void {
    const touched = copies.flatMap((copy) => eraseAlong({ path: path.map(copy), radius }));
    path = path.slice(-1);
    if (touched.length > 0 && !trail)
      editorState.draft.set({ remove: [...remove], add: [...pieces] });
  }

  function sweepThenRest(): void {
    const began = Date.now();
    sweep();
    resting = setTimeout(
      () => {
        resting = undefined;
        if (path.length > 1) sweepThenRest();
      },
      (Date.now() - began) * REST_PER_CUT,
    );
  }

  function withdraw(): void {
    clearTimeout(resting);
    trail?.withdraw();
    editorState.draft.set(null);
    editorState.erasers.set([]);
  }

  function showCursors(at: Point): void {
    editorState.erasers.follow(() => copies.map((copy) => ({ ...copy(at), r: radius })));
  }

  showCursors(first);
  sweepThenRest();
  return {
    move(to) {
      showCursors(to);
      if (distance(path[path.length - 1]!, to) < pixel / 4) return;
      trail?.move(to);
      path.push(to);
      if (resting === undefined) sweepThenRest();
    },
    finish() {
      if (path.length > 1) sweep();
      withdraw();
      editorState.sketch.edit({ remove, add: [...pieces] });
    },
    withdraw,
  };
}
