import { median } from '@/core/signal/stats';
import {
  boxOf,
  cornersOf,
  distance,
  ellipseIn,
  lengthOf,
  middleOf,
  overlap,
  sizeOf,
  UNIT,
  whole,
  wholePoint,
  type Box,
  type Point,
} from '../ink/geometry';
import {
  figurePath,
  makeMark,
  mapSpine,
  type Block,
  type Figure,
  type Ink,
  type InkPoint,
  type Mark,
} from '../ink/mark';
import { StrokeBuilder, type Sample } from '../ink/StrokeBuilder';
import { recognise } from '../ink/shapes';
import { copiesUnder, type Symmetry } from '../ink/symmetry';
import type { Action } from '../input/Touches';
import { pageBox } from '../sketch/layout';
import type { EditorState } from './EditorState';
import { wetOutliner, type WetInk } from './wetInk';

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
  /** What the rectangle holds in place of ink. */
  block?: Block;
}

export const REDACTOR: FigureTool = {
  kind: 'rectangle',
  color: '#000000',
  highlight: false,
  size: 1,
  block: { kind: 'redaction' },
};

const PAUSE_MS = 550;
// In points of the screen.
const STILL = 5;
const RESUME = 16;
const SMALLEST_SHAPE = 36;
const THINNEST_BLOCK = 10;

function evenSpine(path: readonly Point[], r: number, durationMs: number): InkPoint[] {
  const pace = durationMs / (lengthOf(path) || 1);
  let covered = 0;
  return path.map((point, index) => {
    covered += distance(path[index - 1] ?? point, point);
    return { x: whole(point.x), y: whole(point.y), r: whole(r), t: whole(covered * pace) };
  });
}

/** Leaves out what lies wholly off the page, where it could be neither seen nor erased. */
function addMarks({ sketch }: EditorState, marks: Mark[]): void {
  const page = marks[0] && sketch.replica.page(marks[0].frame);
  sketch.edit({ add: marks.filter(({ box }) => !page || overlap(box, pageBox(page))) });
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
  const outlined = wetOutliner();
  let restedAt: Point = first;
  let pause: ReturnType<typeof setTimeout> | undefined;
  let snapped: InkPoint[] | undefined;

  const wetInk = (): WetInk =>
    outlined(tool, {
      spine: snapped ? [] : builder.spine,
      ahead: snapped ?? builder.tip(),
      symmetry,
    });
  const show = (): void => editorState.wet.follow(wetInk);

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
      const spines = copiesUnder(symmetry).map((copy) => mapSpine(spine, copy));
      addMarks(
        editorState,
        spines.map((copy) => makeMark({ ...shared, spine: copy })),
      );
      withdraw();
    },
    withdraw,
  };
}

/** A drag straight along a line of print makes a box as thick as the line. A tap makes none. */
function thickened(box: Box, least: number): Box {
  const { width, height } = sizeOf(box);
  if (Math.max(width, height) < least) return box;
  return boxOf([...cornersOf(box), { ...middleOf(box), r: least / 2 }]);
}

/** A straight line, or a filled rectangle or ellipse, dragged out from corner to corner. */
export function drawFigure(
  editorState: EditorState,
  tool: FigureTool,
  first: Point,
  pixel: number,
): Action {
  const { color, highlight, block } = tool;
  const r = (tool.size * UNIT) / 2;
  let figure: Figure = { spine: [] };

  function move(to: Point): void {
    const box = thickened(boxOf([first, to]), block ? THINNEST_BLOCK * pixel : 0);
    const thin = Math.min(box.right - box.left, box.bottom - box.top) < UNIT;
    if (tool.kind === 'line' || thin) {
      figure = { spine: evenSpine([first, to], tool.kind === 'line' ? r : UNIT, 0) };
    } else {
      const ring = tool.kind === 'ellipse' ? ellipseIn(box) : cornersOf(box);
      figure = { spine: [], rings: [ring.map(wholePoint)] };
    }
    editorState.wet.follow(() => ({
      color,
      highlight,
      settled: [],
      laid: [],
      tip: { d: figurePath(figure), box: boxOf(figure.rings?.flat() ?? figure.spine) },
    }));
  }

  move(first);
  return {
    move,
    finish() {
      const mark = makeMark({ ...editorState.place(), color, highlight, block, ...figure });
      if (figure.rings || !block) addMarks(editorState, [mark]);
      editorState.wet.set(null);
    },
    withdraw: () => editorState.wet.set(null),
  };
}
