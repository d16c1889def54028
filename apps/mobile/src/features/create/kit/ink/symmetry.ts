import { turned, type Point } from './geometry';
import type { Mapping } from './mark';

export interface Symmetry {
  centre: Point;
  /** From 1, for a mirror alone, to 12. */
  spokes: number;
  mirror: boolean;
}

export const MOST_SPOKES = 12;

/** Symmetry that was turned off makes none, but keeps its centre. */
export const makesCopies = ({ spokes, mirror }: Symmetry): boolean => mirror || spokes > 1;

export function spokeAngles({ spokes }: Symmetry): number[] {
  return Array.from({ length: spokes }, (_, spoke) => (2 * Math.PI * spoke) / spokes);
}

/** Where each copy of a stroke goes. The first is the stroke itself. */
export function copiesUnder(symmetry: Symmetry | null): Mapping[] {
  if (!symmetry) return [(point) => point];
  const { centre, mirror } = symmetry;
  return spokeAngles(symmetry).flatMap((angle) => {
    const spun: Mapping = (point) => turned(point, angle, centre);
    return mirror ? [spun, ({ x, y }) => spun({ x: 2 * centre.x - x, y })] : [spun];
  });
}
