import { area } from 'clipper2-ts';
import { boxOf, encloses, overlap, type Box, type Ring } from './geometry';
import { Polyline } from './Polyline';

/** A connected area: its edge, then its holes. */
export interface Region {
  rings: Ring[];
  box: Box;
}

/** A connected piece of ink: regions, which never overlap each other, and stretches of a spine. */
export interface Piece {
  regions: Region[];
  lines: Polyline[];
}

export const regionOf = (rings: Ring[]): Region => ({ rings, box: boxOf(rings[0]!) });

/** A hole winds the other way, and follows its edge. */
export function regionsOf(rings: readonly Ring[]): Region[] {
  const groups: Ring[][] = [];
  for (const ring of rings) {
    if (area(ring) >= 0 || !groups[groups.length - 1]?.push(ring)) groups.push([ring]);
  }
  return groups.map(regionOf);
}

const edges = new WeakMap<Ring, Polyline>();

export function edgeOf(ring: Ring): Polyline {
  let edge = edges.get(ring);
  if (!edge) edges.set(ring, (edge = new Polyline([...ring, ring[0]!])));
  return edge;
}

export function touchesRegion(line: Polyline, { rings, box }: Region): boolean {
  return (
    overlap(line.box, box) &&
    (rings.some((ring) => edgeOf(ring).touches(line)) || encloses(rings, line.points[line.first]!))
  );
}

/** Moves the items that pass the test from one list to the other, and gives the rest. */
function moved<T>(from: T[], to: T[], test: (item: T) => boolean): T[] {
  const rest: T[] = [];
  for (const item of from) (test(item) ? to : rest).push(item);
  return rest;
}

/** Gathers what touches, however indirectly. */
export function connectedPieces({ regions, lines }: Piece): Piece[] {
  const pieces: Piece[] = [];
  while (lines.length > 0) {
    const piece: Piece = { regions: [], lines: lines.slice(0, 1) };
    lines = lines.slice(1);
    // The list grows as it is read.
    for (let at = 0, joined = 0; at < piece.lines.length; at++) {
      const line = piece.lines[at]!;
      lines = moved(lines, piece.lines, (other) => line.touches(other));
      regions = moved(regions, piece.regions, (region) => touchesRegion(line, region));
      for (; joined < piece.regions.length; joined++) {
        const region = piece.regions[joined]!;
        lines = moved(lines, piece.lines, (other) => touchesRegion(other, region));
      }
    }
    pieces.push(piece);
  }
  return [...pieces, ...regions.map((region) => ({ regions: [region], lines: [] }))];
}
