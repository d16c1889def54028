import { boxOf, whole, type Box, type Point, type Ring } from './geometry';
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

/** One stroke, filled shape, or piece left by the eraser. Never changed once made. */
export interface Mark extends Ink {
  id: number;
  /** When it was drawn, and so what it lies over. Symmetric copies and cut pieces share one. */
  order: number;
  /** Which frame of an animation it is on. Always 0 in a drawing. */
  frame: number;
  /** The pen's path. Empty for a filled shape. */
  spine: readonly InkPoint[];
  /** Its area, where that is no longer all that the spine sweeps. */
  rings?: Ring[];
  box: Box;
  /** In a replay: the cut mark that this one grows into, and shows only within. */
  within?: Mark;
}

// Counted from the clock, so that two tabs on one drawing do not use the same ids.
let lastId = Date.now() * 1000;

const newMarkId = (): number => ++lastId;

export function makeMark(parts: Omit<Mark, 'id' | 'box'>, id = newMarkId()): Mark {
  const { order, frame, color, highlight, spine, rings } = parts;
  const box = boxOf(rings?.flat() ?? spine);
  return { id, order, frame, color, highlight, spine, rings, box };
}

export type Figure = Pick<Mark, 'rings' | 'spine'>;

export function areaOf({ rings, spine }: Figure): Ring[] {
  return rings ?? [roundedRing(outline(spine))];
}

export function figurePath({ rings, spine }: Figure): string {
  return rings ? pathOf(rings) : roundedPath(outline(spine));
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
  const rings = mark.rings?.map((ring) =>
    ring.map(map).map(({ x, y }) => ({ x: whole(x), y: whole(y) })),
  );
  return makeMark({ ...mark, spine: mapSpine(mark.spine, map, scale), rings }, mark.id);
}
