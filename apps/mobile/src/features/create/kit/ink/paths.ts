import { between, distanceToSegment, whole, type Ring } from './geometry';

/** How far a chord may stray from its curve, in paper units: a tenth of a point at the greatest zoom. */
const FLATNESS = 1.25;

/** As SVG path data, with straight sides. */
export function pathOf(rings: readonly Ring[]): string {
  let path = '';
  for (const ring of rings) {
    const steps: number[] = [];
    for (let index = 1; index < ring.length; index++) {
      steps.push(ring[index]!.x - ring[index - 1]!.x, ring[index]!.y - ring[index - 1]!.y);
    }
    if (ring[0] && steps.length > 0) path += `M${ring[0].x} ${ring[0].y}l${steps.join(' ')}z`;
  }
  return path;
}

/**
 * As SVG path data that curves from the middle of each side to the middle of the next, and so
 * shows no facets at any zoom. Corners go to even numbers, which keeps every middle whole.
 */
export function roundedPath(ring: Ring): string {
  const count = ring.length;
  const xs = ring.map(({ x }) => Math.round(x / 2));
  const ys = ring.map(({ y }) => Math.round(y / 2));
  const steps: number[] = [];
  for (let at = 0, before = count - 1; at < count; before = at++) {
    const after = (at + 1) % count;
    steps.push(xs[after]! - xs[before]!, ys[after]! - ys[before]!);
  }
  const [x, y, lastX, lastY] = [xs[0]!, ys[0]!, xs[count - 1]!, ys[count - 1]!];
  const first = [x - lastX, y - lastY, ...steps.splice(0, 2)];
  return `M${x + lastX} ${y + lastY}q${first.join(' ')}t${steps.join(' ')}z`;
}

/** What `roundedPath` draws, as a polygon that can be cut. */
export function roundedRing(ring: Ring): Ring {
  const points: Ring = [];
  let from = between(ring[ring.length - 1]!, ring[0]!, 0.5);
  for (let at = 0; at < ring.length; at++) {
    const corner = ring[at]!;
    const to = between(corner, ring[(at + 1) % ring.length]!, 0.5);
    const chords = Math.ceil(Math.sqrt(distanceToSegment(corner, from, to) / 2 / FLATNESS)) || 1;
    for (let chord = 1; chord <= chords; chord++) {
      const share = chord / chords;
      const { x, y } = between(between(from, corner, share), between(corner, to, share), share);
      points.push({ x: whole(x), y: whole(y) });
    }
    from = to;
  }
  return points;
}
