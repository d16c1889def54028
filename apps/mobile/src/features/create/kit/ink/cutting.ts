import {
  area,
  booleanOpWithPolyTree,
  ClipType,
  FillRule,
  intersect,
  PolyTree64,
  type PolyPath64,
} from 'clipper2-ts';
import {
  boxOf,
  distanceToSegment,
  encloses,
  grown,
  overlap,
  side,
  type Point,
  type Ring,
} from './geometry';
import { areaOf, makeMark, type Mark } from './mark';
import { outline } from './outline';

/** What an eraser covers between two samples. */
export interface Sweep {
  from: Point;
  to: Point;
  radius: number;
}

/** Square paper units. A speck this small cannot be seen at any zoom. */
const DUST = 40;

function reaches({ from, to, radius }: Sweep, a: Point, b: Point): boolean {
  const crosses =
    side(from, to, a) * side(from, to, b) < 0 && side(a, b, from) * side(a, b, to) < 0;
  return (
    crosses ||
    distanceToSegment(a, from, to) < radius ||
    distanceToSegment(from, a, b) < radius ||
    distanceToSegment(to, a, b) < radius
  );
}

/** The marks whose ink, and not merely whose box or centre line, the sweep touches. */
export function touchedBy(sweep: Sweep, marks: readonly Mark[]): Mark[] {
  const box = grown(boxOf([sweep.from, sweep.to]), sweep.radius);
  return marks.filter((mark) => {
    if (!overlap(box, mark.box)) return false;
    const rings = areaOf(mark);
    return (
      encloses(rings, sweep.to) ||
      rings.some((ring) => ring.some((a, index) => reaches(sweep, a, ring[index + 1] ?? ring[0]!)))
    );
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

/** What is left of a mark, as one mark for each piece. */
export function cut(mark: Mark, { from, to, radius: r }: Sweep): Mark[] {
  const tree = new PolyTree64();
  const eraser = outline([
    { ...from, r },
    { ...to, r },
  ]);
  booleanOpWithPolyTree(ClipType.Difference, areaOf(mark), [eraser], tree, FillRule.NonZero);
  return piecesIn(tree).flatMap((rings) => {
    if (area(rings[0]!) < DUST) return [];
    // A piece keeps its stretch of the spine, which replay follows.
    const box = boxOf(rings[0]!);
    const near = mark.spine.map((point, index) =>
      overlap(box, boxOf([point, mark.spine[index + 1] ?? point])),
    );
    const spine = mark.spine.slice(Math.max(0, near.indexOf(true)), near.lastIndexOf(true) + 2);
    return makeMark({ ...mark, spine, rings });
  });
}

export function common(a: Ring[], b: Ring[]): Ring[] {
  return intersect(a, b, FillRule.NonZero);
}
