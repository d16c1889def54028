import type { Pixels, Point, Size } from '@/core/images/pixels';
import { clamp } from '@/core/numbers/format';
import { areaOf, isConvex, type Corners } from './corners';
import { edgePoints, plainChannels, type EdgePoint } from './edges';
import {
  crossing,
  fittedLine,
  liesOn,
  placeAlong,
  sineBetween,
  strongestLines,
  type Line,
} from './lines';

/** The longer edge, in pixels, of the picture that `findPage` is tuned for. */
export const SEARCH_SIDE = 480;

/** Sines of the widest angle between a page's opposite sides, and of its sharpest corner. */
const [OPPOSITE, ADJACENT] = [0.65, 0.7];
/** Shares of the picture: the smallest page, and how far outside it a corner may be. */
const [LEAST_AREA, OVERHANG] = [0.03, 0.02];
const MOST_ELONGATED = 6;
/** The share of each side, and of the whole outline, that must show as an edge. */
const LEAST_SEEN = { side: 0.5, outline: 0.8 };
/** Colours are compared this many pixels to each side of an edge. */
const BESIDE = 3;
/** In pixels. It keeps the blurred edge, and so a sliver of table, out of the page. */
const INSET = 0.6;

/** A line that could bound a page that lies where `x cos + y sin` is greater. */
interface Side extends Line {
  points: EdgePoint[];
  /** How much of it shows as an edge between two of its points, in pixels. */
  seenBetween: (from: Point, to: Point) => number;
}

function sideOf(line: Line, onLine: EdgePoint[], channels: Float32Array[], size: Size): Side {
  const inward = Math.round(BESIDE * line.cos) + Math.round(BESIDE * line.sin) * size.width;
  // Print only takes light away, so a box or picture on a page is lighter in no channel.
  const points = onLine.filter(({ x, y }) => {
    const at = Math.round(y) * size.width + Math.round(x);
    return channels.some((levels) => levels[at + inward]! > levels[at - inward]!);
  });
  const reach = Math.ceil(Math.hypot(size.width, size.height) * (1 + OVERHANG)) + 2;
  const placeOf = (point: Point): number => Math.round(placeAlong(line, point)) + reach;
  const seenUpTo = new Uint16Array(2 * reach);
  for (const point of points) seenUpTo.fill(1, placeOf(point), placeOf(point) + 2);
  for (let at = 1; at < seenUpTo.length; at++) seenUpTo[at]! += seenUpTo[at - 1]!;
  return {
    ...line,
    points,
    seenBetween: (from, to) => seenUpTo[placeOf(from)]! - seenUpTo[placeOf(to)]!,
  };
}

/** Corner `n` is where side `n` starts. */
const cornersOf = (sides: Line[]): Point[] =>
  sides.map((side, at) => crossing(sides.at(at - 1)!, side));

/** The length of outline that shows, less twice what does not. 0 for what cannot be a page. */
function scoreOf(sides: Side[], { width, height }: Size): number {
  if (sides.some((side, at) => sineBetween(sides.at(at - 1)!, side) < ADJACENT)) return 0;
  const corners = cornersOf(sides);
  const outside = ({ x, y }: Point): boolean =>
    Math.max(Math.abs(x / width - 0.5), Math.abs(y / height - 0.5)) > 0.5 + OVERHANG;
  if (corners.some(outside) || areaOf(corners) < LEAST_AREA * width * height) return 0;
  let [seen, outline] = [0, 0];
  for (const [at, side] of sides.entries()) {
    const [from, to] = [corners[at]!, corners[(at + 1) % 4]!];
    const length = Math.hypot(to.x - from.x, to.y - from.y);
    const shown = side.seenBetween(from, to);
    if (shown < LEAST_SEEN.side * length || length ** 2 > MOST_ELONGATED * areaOf(corners))
      return 0;
    seen += shown;
    outline += length;
  }
  return seen < LEAST_SEEN.outline * outline ? 0 : seen - 2 * (outline - seen);
}

/** The four sides, clockwise, that bound the most convincing page. */
function bestOutline(sides: Side[], size: Size): Side[] | undefined {
  const facing = sides.flatMap((a, at) =>
    sides
      .slice(at + 1)
      .filter((b) => Math.abs(sineBetween(a, b)) < OPPOSITE && a.cos * b.cos + a.sin * b.sin < 0)
      .map((b) => [a, b] as const),
  );
  let best: { outline?: Side[]; score: number } = { score: 0 };
  for (const [at, [a, c]] of facing.entries()) {
    for (const [b, d] of facing.slice(at + 1)) {
      const outline = sineBetween(a, b) > 0 ? [a, b, c, d] : [a, d, c, b];
      const score = scoreOf(outline, size);
      if (score > best.score) best = { outline, score };
    }
  }
  return best.outline;
}

/** The corners of the sheet of paper in a picture, as shares of its size. Null when unsure. */
export function findPage(picture: Pixels): Corners | null {
  const channels = plainChannels(picture);
  const edges = edgePoints(channels, picture);
  const sides = strongestLines(edges, picture).flatMap((line) => {
    const onLine = edges.filter((point) => liesOn(line, point));
    const reversed = { cos: -line.cos, sin: -line.sin, distance: -line.distance };
    return [line, reversed]
      .map((each) => sideOf(each, onLine, channels, picture))
      .filter(({ points }) => points.length > onLine.length / 4);
  });
  const outline = bestOutline(sides, picture);
  if (!outline) return null;

  // Each side is fitted again to the page's own part of it.
  const rough = cornersOf(outline);
  const fitted = outline.map((side, at) => {
    const [from, to] = [placeAlong(side, rough[at]!), placeAlong(side, rough[(at + 1) % 4]!)];
    const own = side.points.filter(
      (point) => placeAlong(side, point) < from && placeAlong(side, point) > to,
    );
    return fittedLine(
      own.map(({ x, y }) => ({ x: x + INSET * side.cos, y: y + INSET * side.sin })),
    );
  });
  const corners = cornersOf(fitted).map(({ x, y }) => ({
    x: clamp((x + 0.5) / picture.width, 0, 1),
    y: clamp((y + 0.5) / picture.height, 0, 1),
  }));
  const top = outline.indexOf(outline.reduce((a, b) => (b.sin > a.sin ? b : a)));
  const ordered = [...corners.slice(top), ...corners.slice(0, top)] as Corners;
  return isConvex(ordered) ? ordered : null;
}
