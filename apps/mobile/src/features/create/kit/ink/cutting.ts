import {
  area,
  booleanOpWithPolyTree,
  ClipType,
  FillRule,
  PolyTree64,
  type PolyPath64,
} from 'clipper2-ts';
import {
  boxAround,
  boxOf,
  cornersOf,
  distanceToSegment,
  grown,
  middleOf,
  overlap,
  type Box,
  type Point,
  type Ring,
} from './geometry';
import { areaOf, makeMark, runsOf, type Mark, type Run } from './mark';
import { outline, type Disc } from './outline';
import { Polyline } from './Polyline';
import {
  connectedPieces,
  edgeOf,
  regionOf,
  regionsOf,
  touchesRegion,
  type Piece,
  type Region,
} from './regions';

/** What a disc covers as it moves along a path. */
export interface Sweep {
  path: readonly Point[];
  radius: number;
}

/** An area to take away. */
interface Cutout {
  ring: Ring;
  /** Whether it may take some of a segment's ink. */
  reaches: (segment: Polyline) => boolean;
  /** Whether it surely takes all the ink from one disc to the next. */
  covers: (from: Disc, to: Disc) => boolean;
}

/** Square paper units. A speck this small cannot be seen at any zoom. */
const DUST = 40;
/** How far a stroke's rounded edge may stray from its discs, in paper units. */
const SLACK = 25;
const RINGS_AT_ONCE = 8;

const known = new WeakMap<Mark, Piece>();

/** Kept, since an eraser passes near the same marks many times. */
function partsOf(mark: Mark): Piece {
  let parts = known.get(mark);
  if (!parts) {
    const lines = runsOf(mark).map(([first, last]) => new Polyline(mark.spine, first, last));
    known.set(mark, (parts = { lines, regions: regionsOf(mark.rings ?? []) }));
  }
  return parts;
}

const discsOf = ({ path, radius: r }: Sweep): Disc[] => path.map(({ x, y }) => ({ x, y, r }));

/** The marks whose ink, and not merely whose box or centre line, the sweep touches. */
export function touchedBy(sweep: Sweep, marks: readonly Mark[]): Mark[] {
  const swept = new Polyline(discsOf(sweep));
  return marks.filter((mark) => {
    if (!overlap(swept.box, mark.box)) return false;
    const { lines, regions } = partsOf(mark);
    return (
      lines.some((line) => line.touches(swept)) ||
      regions.some((region) => touchesRegion(swept, region))
    );
  });
}

function childrenOf(node: PolyPath64): PolyPath64[] {
  return Array.from({ length: node.count }, (_, index) => node.child(index));
}

const plain = (ring: Ring | null): Ring => ring?.map(({ x, y }) => ({ x: x + 0, y: y + 0 })) ?? [];

function regionsIn(node: PolyPath64): Region[] {
  return childrenOf(node).flatMap((edge) => {
    const holes = childrenOf(edge);
    const region = regionOf([edge, ...holes].map(({ polygon }) => plain(polygon)));
    return [region, ...holes.flatMap(regionsIn)];
  });
}

function difference(rings: Ring[], ring: Ring): Region[] {
  const tree = new PolyTree64();
  booleanOpWithPolyTree(ClipType.Difference, rings, [ring], tree, FillRule.NonZero);
  return regionsIn(tree);
}

/**
 * The area of the runs that a cutout grazes. Clipping costs the square of what overlaps, so where
 * ink is dense their edges are left unrounded, and neighbours are joined first.
 */
function grazedArea(spine: Mark['spine'], runs: Run[], cutout: Ring): Ring[] {
  if (runs.length <= 3 * RINGS_AT_ONCE) return areaOf({ spine, rings: [], runs });
  const { x, y } = middleOf(boxOf(cutout));
  const bearing = ([start]: Ring): number => Math.atan2(start!.y - y, start!.x - x);
  const sorted = runs
    .map(([first, last]) => outline(spine.slice(first, last + 1)))
    .sort((a, b) => bearing(a) - bearing(b));
  const regions: Region[] = [];
  while (sorted.length > 0) regions.push(...difference(sorted.splice(0, RINGS_AT_ONCE), cutout));
  return regions.flatMap((region) => region.rings);
}

/** Joins `added` to the regions, and takes `ring` away. Only what lies near either is clipped. */
function clipped(regions: Region[], added: Ring[], ring: Ring): Region[] {
  const reach = boxAround([ring, ...added].map((each) => ({ box: boxOf(each) })));
  const near = [...added];
  const farHoles: Ring[] = [];
  for (const each of regions
    .filter(({ box }) => overlap(reach, box))
    .flatMap(({ rings }) => rings)) {
    (overlap(reach, edgeOf(each).box) ? near : farHoles).push(each);
  }
  const left = difference(near, ring).filter(({ rings }) => area(rings[0]!) >= DUST);
  const withHoles = left.map((region) => {
    const holes = farHoles.filter(
      (hole) => left.length === 1 || touchesRegion(edgeOf(hole), region),
    );
    return { ...region, rings: [...region.rings, ...holes] };
  });
  return [...withHoles, ...regions.filter(({ box }) => !overlap(reach, box))];
}

/** Clipping a whole scrawl takes seconds, so the stretches that the cutout misses stay as they are. */
function remainderOf(mark: Mark, { ring, reaches, covers }: Cutout): Piece {
  const { spine } = mark;
  const before = partsOf(mark);
  const near = grown(boxOf(ring), SLACK);
  const lines: Polyline[] = [];
  const grazed: Run[] = [];
  for (const line of before.lines) {
    const reached = line.segmentsIn(near).filter(reaches);
    let from = line.first;
    for (const { first, last } of reached) {
      if (from < first) lines.push(new Polyline(spine, from, first));
      from = last;
      if (covers(spine[first]!, spine[last]!)) continue;
      const run = grazed[grazed.length - 1];
      if (run?.[1] === first) run[1] = last;
      else grazed.push([first, last]);
    }
    if (reached.length === 0) lines.push(line);
    else if (from < line.last) lines.push(new Polyline(spine, from, line.last));
  }
  const added = grazedArea(spine, grazed, ring);
  return { lines, regions: clipped(before.regions, added, ring) };
}

/** A piece keeps its stretch of the spine, which replay follows. */
function markOf({ regions, lines }: Piece, mark: Mark, path: Polyline): Mark {
  const stretches = [...lines, ...path.segmentsIn(boxAround(regions))];
  const start = stretches.reduce((least, { first }) => Math.min(least, first), Infinity);
  const end = stretches.reduce((most, { last }) => Math.max(most, last), 0);
  return makeMark({
    ...mark,
    spine: mark.spine.slice(start, end + 1),
    rings: regions.flatMap(({ rings }) => rings),
    runs: lines.map(({ first, last }) => [first - start, last - start]),
  });
}

/** What is left of a mark, as one mark for each piece. */
export function cut(mark: Mark, sweep: Sweep): Mark[] {
  const { path, radius } = sweep;
  const reach = new Polyline(discsOf({ path, radius: radius + SLACK }));
  const holds = (disc: Disc, at: number): boolean =>
    distanceToSegment(disc, path[at - 1] ?? path[at]!, path[at]!) + disc.r + SLACK < radius;
  const remainder = remainderOf(mark, {
    ring: outline(discsOf(sweep)),
    reaches: (segment) => segment.touches(reach),
    covers: (from, to) => path.some((_, at) => holds(from, at) && holds(to, at)),
  });
  const whole = mark.rings ? new Polyline(mark.spine) : partsOf(mark).lines[0]!;
  return connectedPieces(remainder).map((piece) => markOf(piece, mark, whole));
}

/** A mark's area outside a box, if it has any, without the spine that would tell of the rest. */
export function outside(mark: Mark, box: Box): Mark[] {
  const ring = cornersOf(box);
  const { regions, lines } = remainderOf(mark, { ring, reaches: () => true, covers: () => false });
  const rings = areaOf({
    spine: mark.spine,
    rings: regions.flatMap((region) => region.rings),
    runs: lines.map(({ first, last }) => [first, last]),
  });
  return rings.length > 0 ? [makeMark({ ...mark, spine: [], rings, runs: undefined })] : [];
}
