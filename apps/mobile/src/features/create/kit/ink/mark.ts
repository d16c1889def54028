import { boxOf, cornersOf, whole, wholePoint, type Box, type Point, type Ring } from './geometry';
import { outline, type Disc } from './outline';
import { pathOf, roundedPath, roundedRing } from './paths';

export interface InkPoint extends Disc {
  /** Milliseconds since the stroke began. */
  t: number;
}

export interface Ink {
  /** `#rrggbb`. */
  color: string;
  /** See-through, and beneath all other ink. */
  highlight: boolean;
}

export const HIGHLIGHT_OPACITY = 0.4;

export interface TextBlock {
  kind: 'text';
  /** As typed. */
  text: string;
  /** As wrapped. They fill the mark's box from top to bottom. */
  lines: string[];
}

/** What a mark shows within its box in place of ink. A picture's `file` is in the drawing's folder. */
export type Block = TextBlock | { kind: 'picture'; file: string } | { kind: 'redaction' };

/** The first and last points of a stretch of a spine. */
export type Run = [first: number, last: number];

/** One stroke, filled shape, piece left by the eraser, or block. Never changed once made. */
export interface Mark extends Ink {
  id: number;
  /** When it was drawn, and so what it lies over. Symmetric copies and cut pieces share one. */
  order: number;
  /** The id of the page, or the frame of an animation, that it is on. 0 on unbounded paper. */
  frame: number;
  /** The pen's path. Empty for a filled shape or a block. */
  spine: readonly InkPoint[];
  /** Its area, where that is no longer all that the spine sweeps. */
  rings?: Ring[];
  /** The stretches of the spine that an eraser has left whole. What they sweep adds to `rings`. */
  runs?: Run[];
  block?: Block;
  box: Box;
  /** In a replay: the cut mark that this one grows into, and shows only within. */
  within?: Mark;
}

// Counted from a random start, so that devices on one drawing do not use the same ids.
let lastId = Math.floor(Math.random() * 2 ** 50);

/** For a mark or a page. */
export const newItemId = (): number => ++lastId;

export type Figure = Pick<Mark, 'rings' | 'runs' | 'spine'>;

export function runsOf({ rings, runs = [], spine }: Figure): Run[] {
  return rings ? runs : [[0, spine.length - 1]];
}

function stretchesOf({ rings, runs = [], spine }: Figure): (readonly InkPoint[])[] {
  return rings ? runs.map(([first, last]) => spine.slice(first, last + 1)) : [spine];
}

export function makeMark(parts: Omit<Mark, 'id' | 'box'>, id = newItemId()): Mark {
  const { order, frame, color, highlight, spine, rings, runs, block } = parts;
  const box = boxOf(rings ? [...rings, ...stretchesOf(parts)].flat() : spine);
  return { id, order, frame, color, highlight, spine, rings, runs, block, box };
}

export function makeBlock(
  block: Block,
  box: Box,
  rest: Pick<Mark, 'order' | 'frame' | 'color'>,
  id?: number,
): Mark {
  const rings = [cornersOf(box).map(wholePoint)];
  return makeMark({ ...rest, highlight: false, spine: [], rings, block }, id);
}

export function areaOf(figure: Figure): Ring[] {
  const swept = stretchesOf(figure).map((stretch) => roundedRing(outline(stretch)));
  return [...(figure.rings ?? []), ...swept];
}

export function figurePath(figure: Figure): string {
  const swept = stretchesOf(figure).map((stretch) => roundedPath(outline(stretch)));
  return pathOf(figure.rings ?? []) + swept.join('');
}

const paths = new WeakMap<Mark, string>();

export function markPath(mark: Mark): string {
  let path = paths.get(mark);
  if (path === undefined) paths.set(mark, (path = figurePath(mark)));
  return path;
}

export type Mapping = (point: Point) => Point;

const THINNEST = 5;

export function mapSpine(spine: readonly InkPoint[], map: Mapping, scale = 1): InkPoint[] {
  return spine.map((point) => {
    const { x, y } = map(point);
    return { x: whole(x), y: whole(y), r: Math.max(THINNEST, whole(point.r * scale)), t: point.t };
  });
}

/** `map` must not mirror, which would reverse the rings. */
export function mapMark(mark: Mark, map: Mapping, scale = 1): Mark {
  const rings = mark.rings?.map((ring) => ring.map(map).map(wholePoint));
  return makeMark({ ...mark, spine: mapSpine(mark.spine, map, scale), rings }, mark.id);
}
