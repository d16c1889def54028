import { clamp } from '@/core/numbers/format';
import { whole, type Point, type Ring } from './geometry';

export interface Disc extends Point {
  r: number;
}

const QUARTER = Math.PI / 2;
const TURN = Math.PI * 2;
/** How far a chord may fall inside its arc, in paper units. */
const SAG = 3;

function addArc(ring: Ring, { x, y, r }: Disc, from: number, to: number): void {
  const steps = Math.ceil(Math.abs(to - from) / Math.min(0.6, Math.sqrt((8 * SAG) / r)));
  const last = steps > 1 ? steps : 0;
  for (let step = 0; step <= last; step++) {
    const angle = from + (to - from) * (last ? step / last : 0.5);
    ring.push({ x: whole(x + r * Math.cos(angle)), y: whole(y + r * Math.sin(angle)) });
  }
}

function covers(outer: Disc, inner: Disc | undefined): boolean {
  if (!inner || outer.r < inner.r) return false;
  return (outer.r - inner.r) ** 2 >= (outer.x - inner.x) ** 2 + (outer.y - inner.y) ** 2;
}

/** A disc inside its neighbour has no tangent in common with it, and would leave a pinhole. */
function uncovered(discs: readonly Disc[]): Disc[] {
  const kept: Disc[] = [];
  for (const disc of discs) {
    while (covers(disc, kept[kept.length - 1])) kept.pop();
    if (kept.length === 0 || !covers(kept[kept.length - 1]!, disc)) kept.push(disc);
  }
  return kept;
}

/**
 * The edge of what a disc of changing size sweeps: out along one side and back along the other.
 * It winds the same way round every point inside it, however the stroke bends or crosses itself,
 * so any number of outlines can share a path, or be cut, without opening holes.
 */
export function outline(sweep: readonly Disc[]): Ring {
  const discs = uncovered(sweep);
  const ring: Ring = [];
  const outward: number[] = [];
  const back: number[] = [];
  let heading = 0;
  for (let index = 1; index < discs.length; index++) {
    const from = discs[index - 1]!;
    const to = discs[index]!;
    const bend = Math.atan2(to.y - from.y, to.x - from.x) - heading;
    heading += bend - TURN * Math.round(bend / TURN);
    const swell = (to.r - from.r) / (Math.hypot(to.x - from.x, to.y - from.y) || 1);
    const flare = QUARTER + Math.asin(clamp(swell, -1, 1));
    outward.push(heading - flare);
    back.push(heading + flare);
  }
  if (discs.length === 1) addArc(ring, discs[0]!, 0, TURN);
  if (discs.length < 2) return ring;

  for (let index = 0; index < discs.length; index++) {
    const from = outward[index - 1] ?? back[0]! - TURN;
    addArc(ring, discs[index]!, from, outward[index] ?? back[index - 1]!);
  }
  for (let index = discs.length - 2; index > 0; index--) {
    addArc(ring, discs[index]!, back[index]!, back[index - 1]!);
  }
  return ring;
}
