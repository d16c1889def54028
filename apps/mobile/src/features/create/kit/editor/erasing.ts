import { cut, touchedBy } from '../ink/cutting';
import { distance, UNIT } from '../ink/geometry';
import type { Mark } from '../ink/mark';
import type { Sample } from '../ink/StrokeBuilder';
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
    null,
  );
}

export function erase(
  editorState: EditorState,
  tool: EraserTool,
  first: Sample,
  pixel: number,
): Action {
  const radius = (tool.size * pixel) / 2;
  const untouched = new Set(editorState.marks());
  const pieces = new Set<Mark>();
  const remove: Mark[] = [];
  const crowded = untouched.size > QUICK_TO_DRAW && !tool.wholeStrokes;
  const trail = crowded ? paintOver(editorState, radius, first, pixel) : undefined;
  /** From the last point that was cut. */
  let path = [first];
  let resting: ReturnType<typeof setTimeout> | undefined;

  function sweep(): void {
    const swept = { path, radius };
    const touched = touchedBy(swept, [...untouched, ...pieces]);
    path = path.slice(-1);
    for (const mark of touched) {
      if (untouched.delete(mark)) remove.push(mark);
      pieces.delete(mark);
      if (!tool.wholeStrokes) for (const piece of cut(mark, swept)) pieces.add(piece);
    }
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
    editorState.eraser.set(null);
  }

  editorState.eraser.set({ x: first.x, y: first.y, r: radius });
  sweepThenRest();
  return {
    move(to) {
      editorState.eraser.set({ x: to.x, y: to.y, r: radius });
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
