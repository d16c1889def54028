import {
  area,
  booleanOpWithPolyTree,
  ClipType,
  FillRule,
  PolyTree64,
  union,
  type PolyPath64,
} from 'clipper2-ts';
import {
  between,
  boxOf,
  distanceToSegment,
  encloses,
  grown,
  overlap,
  side,
  type Box,
  type Point,
  type Ring,
} from './geometry';
import { areaOf, makeMark, type Mark } from './mark';
import { outline } from './outline';

/** What a disc covers as it moves along a path. */
export interface Sweep {
  path: readonly Point[];
  radius: number;
}

/** Square paper units. A speck this small cannot be seen at any zoom. */
const DUST = 40;

const POINTS_AT_ONCE = 64;

/**
 * Joins a long stroke's quarters, and theirs in turn. Colouring in crosses itself so often that
 * clipping it whole takes seconds, but most of those crossings are inside a quarter.
 */
function swept(spine: Mark['spine']): Ring[] {
  if (spine.length <= POINTS_AT_ONCE) return areaOf({ spine });
  const length = Math.ceil(spine.length / 4);
  const parts = [0, 1, 2, 3].map((part) => spine.slice(part * length, (part + 1) * length + 1));
  return union(parts.flatMap(swept), FillRule.NonZero);
}

const areas = new WeakMap<Mark, Ring[]>();

/** Kept, since an eraser passes near the same marks many times. */
function knownArea(mark: Mark): Ring[] {
  let rings = areas.get(mark);
  if (!rings) areas.set(mark, (rings = areaOf(mark)));
  return rings;
}

function reaches({ path, radius }: Sweep, a: Point, b: Point): boolean {
  return path.some((to, index) => {
    const from = path[index - 1] ?? to;
    return (
      (side(from, to, a) * side(from, to, b) < 0 && side(a, b, from) * side(a, b, to) < 0) ||
      distanceToSegment(a, from, to) < radius ||
      distanceToSegment(to, a, b) < radius
    );
  });
}

function reachesEdge(sweep: Sweep, box: Box, ring: Ring): boolean {
  let a = ring[ring.length - 1]!;
  for (const b of ring) {
    const aside =
      (a.x < box.left && b.x < box.left) ||
      (a.x > box.right && b.x > box.right) ||
      (a.y < box.top && b.y < box.top) ||
      (a.y > box.bottom && b.y > box.bottom);
    if (!aside && reaches(sweep, a, b)) return true;
    a = b;
  }
  return false;
}

/** The marks whose ink, and not merely whose box or centre line, the sweep touches. */
export function touchedBy(sweep: Sweep, marks: readonly Mark[]): Mark[] {
  const box = grown(boxOf(sweep.path), sweep.radius);
  return marks.filter((mark) => {
    if (!overlap(box, mark.box)) return false;
    const rings = knownArea(mark);
    return rings.some((ring) => reachesEdge(sweep, box, ring)) || encloses(rings, sweep.path[0]!);
  });
}

function childrenOf(node: PolyPath64): PolyPath64[] {
  return Array.from({ length: node.count }, (_, index) => node.child(index));
}

const plain = (ring: Ring | null): Ring => ring?.map(({ x, y }) => ({ x: x + 0, y: y + 0 })) ?? [];

/** Each separate piece, as its edge followed by its holes. */
function piecesIn(node: PolyPath64): Ring[][] {
  return childrenOf(node).flatMap((piece) => {
    const holes = childrenOf(piece);
    return [[piece, ...holes].map(({ polygon }) => plain(polygon)), ...holes.flatMap(piecesIn)];
  });
}

/** A piece keeps its stretch of the spine, which replay follows. */
function stretchWithin(spine: Mark['spine'], box: Box): Mark['spine'] {
  const isNear = (at: number): boolean => overlap(box, boxOf(spine.slice(at, at + 2)));
  let [first, last] = [0, spine.length - 1];
  while (first < last && !isNear(first)) first++;
  while (last > first && !isNear(last - 1)) last--;
  return spine.slice(first, last + 1);
}

/** What is left of a mark, as one mark for each piece. */
export function cut(mark: Mark, { path, radius: r }: Sweep): Mark[] {
  const tree = new PolyTree64();
  const eraser = outline(path.map(({ x, y }) => ({ x, y, r })));
  const reach = boxOf(eraser);
  // A scrawl has thousands of holes, and those out of reach need no clipping.
  const near: Ring[] = [];
  const farHoles: Ring[] = [];
  for (const ring of mark.rings ?? swept(mark.spine)) {
    (!overlap(reach, boxOf(ring)) && area(ring) < 0 ? farHoles : near).push(ring);
  }
  booleanOpWithPolyTree(ClipType.Difference, near, [eraser], tree, FillRule.NonZero);
  const pieces = piecesIn(tree).filter(([edge]) => area(edge!) >= DUST);
  return pieces.map((rings) => {
    const holes = farHoles.filter(
      ([a, b]) => pieces.length === 1 || encloses(rings, between(a!, b!, 0.5)),
    );
    const spine = stretchWithin(mark.spine, boxOf(rings[0]!));
    return makeMark({ ...mark, spine, rings: [...rings, ...holes] });
  });
}
