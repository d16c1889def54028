import { median } from '@/core/signal/stats';
import {
  boxOf,
  cornersOf,
  distance,
  ellipseIn,
  lengthOf,
  UNIT,
  whole,
  type Point,
} from '../ink/geometry';
import { figurePath, makeMark, mapSpine, type Figure, type Ink, type InkPoint } from '../ink/mark';
import { StrokeBuilder, type Sample } from '../ink/StrokeBuilder';
import { recognise } from '../ink/shapes';
import { copiesUnder, type Symmetry } from '../ink/symmetry';
import type { Action } from '../input/Touches';
import type { EditorState, WetPiece } from './EditorState';

export interface PenTool extends Ink {
  kind: 'pen';
  /** The line's width, in points. */
  size: number;
  varies: boolean;
  smoothing: number;
  /** Called when a pause turns the stroke into a shape. Without it, none does. */
  onSnap?: () => void;
}

export interface FigureTool extends Ink {
  kind: 'line' | 'rectangle' | 'ellipse';
  size: number;
}

/** A stroke in progress is drawn in pieces this long, so that a long one costs no more to extend. */
const PIECE_POINTS = 32;
const PAUSE_MS = 550;
// In points of the screen.
const STILL = 5;
const RESUME = 16;
const SMALLEST_SHAPE = 36;

function evenSpine(path: readonly Point[], r: number, durationMs: number): InkPoint[] {
  const pace = durationMs / (lengthOf(path) || 1);
  let covered = 0;
  return path.map((point, index) => {
    covered += distance(path[index - 1] ?? point, point);
    return { x: whole(point.x), y: whole(point.y), r: whole(r), t: whole(covered * pace) };
  });
}

/** `pixel` is the paper units in a point of the screen. */
export function drawStroke(
  editorState: EditorState,
  tool: PenTool,
  first: Sample,
  pixel: number,
  symmetry: Symmetry | null,
): Action {
  const { color, highlight, varies, smoothing, onSnap } = tool;
  const radius = (tool.size * UNIT) / 2;
  const builder = new StrokeBuilder(first, { radius, varies, smoothing, pixel });
  const copies = copiesUnder(symmetry);
  let laid: WetPiece[] = [];
  let laidTo = 0;
  let restedAt: Point = first;
  let pause: ReturnType<typeof setTimeout> | undefined;
  let snapped: InkPoint[] | undefined;

  function pieceOf(points: InkPoint[]): WetPiece {
    const spines = copies.map((copy) => mapSpine(points, copy));
    return { d: spines.map((spine) => figurePath({ spine })).join(''), box: boxOf(spines.flat()) };
  }

  function show(): void {
    if (builder.spine.length - laidTo > PIECE_POINTS) {
      laid = [...laid, pieceOf(builder.spine.slice(laidTo))];
      laidTo = builder.spine.length - 1;
    }
    const tip = pieceOf(snapped ?? [...builder.spine.slice(laidTo), ...builder.tip()]);
    editorState.wet.set({ color, highlight, laid: snapped ? [] : laid, tip });
  }

  function snap(): void {
    const stroke = [...builder.spine, ...builder.tip()];
    const shape = recognise(stroke, SMALLEST_SHAPE * pixel);
    if (!shape) return;
    snapped = evenSpine(shape.path, median(stroke.map(({ r }) => r)), stroke[stroke.length - 1]!.t);
    show();
    onSnap?.();
  }

  function withdraw(): void {
    clearTimeout(pause);
    editorState.wet.set(null);
  }

  show();
  return {
    move(sample) {
      builder.add(sample);
      if (onSnap && distance(restedAt, sample) > (snapped ? RESUME : STILL) * pixel) {
        restedAt = sample;
        snapped = undefined;
        clearTimeout(pause);
        pause = setTimeout(snap, PAUSE_MS);
      }
      if (!snapped) show();
    },
    finish() {
      const spine = snapped ?? builder.finish();
      const shared = { ...editorState.place(), color, highlight };
      const add = copies.map((copy) => makeMark({ ...shared, spine: mapSpine(spine, copy) }));
      editorState.sketch.edit({ add });
      withdraw();
    },
    withdraw,
  };
}

/** A straight line, or a filled rectangle or ellipse, dragged out from corner to corner. */
export function drawFigure(editorState: EditorState, tool: FigureTool, first: Point): Action {
  const { color, highlight } = tool;
  const r = (tool.size * UNIT) / 2;
  let figure: Figure = { spine: [] };

  function move(to: Point): void {
    const box = boxOf([first, to]);
    const thin = Math.min(box.right - box.left, box.bottom - box.top) < UNIT;
    if (tool.kind === 'line' || thin) {
      figure = { spine: evenSpine([first, to], tool.kind === 'line' ? r : UNIT, 0) };
    } else {
      const ring = tool.kind === 'ellipse' ? ellipseIn(box) : cornersOf(box);
      figure = { spine: [], rings: [ring.map(({ x, y }) => ({ x: whole(x), y: whole(y) }))] };
    }
    editorState.wet.set({
      color,
      highlight,
      laid: [],
      tip: { d: figurePath(figure), box: boxOf(figure.rings?.flat() ?? figure.spine) },
    });
  }

  move(first);
  return {
    move,
    finish() {
      editorState.sketch.edit({
        add: [makeMark({ ...editorState.place(), color, highlight, ...figure })],
      });
      editorState.wet.set(null);
    },
    withdraw: () => editorState.wet.set(null),
  };
}
