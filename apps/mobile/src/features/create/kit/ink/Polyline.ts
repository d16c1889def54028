import { boxOf, distanceToSegment, overlap, side, type Box, type Point } from './geometry';

type Vertex = Point & { r?: number };

/** Part of a path, as thick as its points' radii. It is halved as needed, so a search skips what is far. */
export class Polyline {
  readonly box: Box;
  private parts?: [Polyline, Polyline];

  constructor(
    readonly points: readonly Vertex[],
    readonly first = 0,
    readonly last = points.length - 1,
  ) {
    this.box = boxOf(points.slice(first, last + 1));
  }

  /** Its single segments whose boxes overlap `box`, in order. */
  segmentsIn(box: Box, found: Polyline[] = []): Polyline[] {
    if (!overlap(this.box, box)) return found;
    if (this.last - this.first <= 1) found.push(this);
    else for (const half of this.halves()) half.segmentsIn(box, found);
    return found;
  }

  touches(other: Polyline): boolean {
    if (!overlap(this.box, other.box)) return false;
    const length = this.last - this.first;
    if (length < other.last - other.first) return other.touches(this);
    if (length <= 1) return this.touchesSegment(other);
    const halves = this.halves();
    return halves[0].touches(other) || halves[1].touches(other);
  }

  private halves(): [Polyline, Polyline] {
    const { points, first, last } = this;
    const middle = (first + last) >> 1;
    this.parts ??= [new Polyline(points, first, middle), new Polyline(points, middle, last)];
    return this.parts;
  }

  private touchesSegment(other: Polyline): boolean {
    const a = this.points[this.first]!;
    const b = this.points[this.last]!;
    const c = other.points[other.first]!;
    const d = other.points[other.last]!;
    const reach = Math.max(a.r ?? 0, b.r ?? 0) + Math.max(c.r ?? 0, d.r ?? 0);
    return (
      distanceToSegment(a, c, d) < reach ||
      distanceToSegment(b, c, d) < reach ||
      distanceToSegment(c, a, b) < reach ||
      distanceToSegment(d, a, b) < reach ||
      (side(a, b, c) * side(a, b, d) < 0 && side(c, d, a) * side(c, d, b) < 0)
    );
  }
}
