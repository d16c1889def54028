import { cut, touchedBy } from '../ink/cutting';
import { distance, type Point } from '../ink/geometry';
import type { Mark } from '../ink/mark';
import type { Action } from '../input/Touches';
import type { Stage } from './stage';

export interface EraserTool {
  kind: 'eraser';
  /** Its width in points of the screen, at any zoom. */
  size: number;
  wholeStrokes: boolean;
}

export function erase(stage: Stage, tool: EraserTool, first: Point, pixel: number): Action {
  const radius = (tool.size * pixel) / 2;
  const untouched = new Set(stage.marks());
  const pieces = new Set<Mark>();
  const remove: Mark[] = [];
  let from = first;
  let latest = first;

  function sweepTo(to: Point): void {
    const sweep = { from, to, radius };
    const touched = touchedBy(sweep, [...untouched, ...pieces]);
    from = to;
    for (const mark of touched) {
      if (untouched.delete(mark)) remove.push(mark);
      pieces.delete(mark);
      if (!tool.wholeStrokes) for (const piece of cut(mark, sweep)) pieces.add(piece);
    }
    if (touched.length > 0) stage.draft.set({ remove: [...remove], add: [...pieces] });
  }

  function move(to: Point): void {
    latest = to;
    stage.eraser.set({ x: to.x, y: to.y, r: radius });
    // Cutting is the dear part, and steps this short leave no visible corner.
    if (distance(from, to) > radius / 3) sweepTo(to);
  }

  function withdraw(): void {
    stage.draft.set(null);
    stage.eraser.set(null);
  }

  move(first);
  sweepTo(first);
  return {
    move,
    finish() {
      if (distance(from, latest) > 0) sweepTo(latest);
      withdraw();
      stage.sketch.edit({ remove, add: [...pieces] });
    },
    withdraw,
  };
}
