import Delaunator from 'delaunator';
import type { Place, Wall } from '../survey/survey.records';

export interface Corner extends Place {
  lux: number;
}

/** Convex, with the light changing linearly across it. */
export type Patch = Corner[];

const sideOf = (a: Place, b: Place, { x, y }: Place): number =>
  (b.x - a.x) * (y - a.y) - (b.y - a.y) * (x - a.x);

const crosses = (a: Place, b: Place, wall: Wall): boolean =>
  sideOf(wall[0], wall[1], a) * sideOf(wall[0], wall[1], b) < 0 &&
  sideOf(a, b, wall[0]) * sideOf(a, b, wall[1]) <= 0;

/** The triangles between neighbouring points. None reaches past the points, or through a wall. */
export function patchesBetween(corners: Corner[], walls: Wall[]): Patch[] {
  const { triangles } = new Delaunator(corners.flatMap(({ x, y }) => [x, y]));
  const patches: Patch[] = [];
  for (let at = 0; at < triangles.length; at += 3) {
    const a = corners[triangles[at]!]!;
    const b = corners[triangles[at + 1]!]!;
    const c = corners[triangles[at + 2]!]!;
    if (!walls.some((wall) => crosses(a, b, wall) || crosses(b, c, wall) || crosses(c, a, wall)))
      patches.push([a, b, c]);
  }
  return patches;
}

const between = (a: Corner, b: Corner, share: number): Corner => ({
  x: a.x + share * (b.x - a.x),
  y: a.y + share * (b.y - a.y),
  lux: a.lux + share * (b.lux - a.lux),
});

/** The part of a patch where `measure` is negative, the rest, and the ends of the cut. */
function split(patch: Patch, measure: (corner: Corner) => number): [Patch, Patch, Corner[]] {
  const parts: [Patch, Patch, Corner[]] = [[], [], []];
  for (let at = 0; at < patch.length; at++) {
    const a = patch[at]!;
    const b = patch[(at + 1) % patch.length]!;
    const here = measure(a);
    const there = measure(b);
    parts[here < 0 ? 0 : 1].push(a);
    if (here < 0 === there < 0) continue;
    const crossing = between(a, b, here / (here - there));
    for (const part of parts) part.push(crossing);
  }
  return parts;
}

export interface LevelCut {
  below: Patch[];
  above: Patch[];
  /** The line between them, in pieces of two ends. */
  contour: Corner[][];
}

export function cutAtLevel(patches: Patch[], lux: number): LevelCut {
  const cut: LevelCut = { below: [], above: [], contour: [] };
  const excess = (corner: Corner): number => corner.lux - lux;
  for (const patch of patches) {
    const [below, above, ends] = split(patch, excess);
    if (below.length > 0) cut.below.push(below);
    if (above.length > 0) cut.above.push(above);
    if (ends.length > 0) cut.contour.push(ends);
  }
  return cut;
}

/** Diagonal lines that join up from patch to patch. `slope` is 1 or −1. */
export function hatching(patches: Patch[], spacing: number, slope: number): Corner[][] {
  const lines: Corner[][] = [];
  const lineAt = ({ x, y }: Corner): number => (x + slope * y) / spacing;
  for (const patch of patches) {
    const places = patch.map(lineAt);
    const last = Math.max(...places);
    for (let line = Math.floor(Math.min(...places)) + 1; line <= last; line++)
      lines.push(split(patch, (corner) => lineAt(corner) - line)[2]);
  }
  return lines;
}
