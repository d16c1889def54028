import { turnedSize, type Point, type Size } from '@/core/images/pixels';
import { clamp } from '@/core/numbers/format';
import { planeOf, type Plane } from './ink';

const INKED = 110;
const MOST_POINTS = 20_000;
const ROWS = 500;
/** Rows apart at which a line of print is compared with the gap beside it. */
const APART = 2;
const STEP_DEGREES = 0.5;

const radiansOf = (degrees: number): number => (degrees * Math.PI) / 180;

/** An even scatter of the inked pixels, as x and y in turn. */
function inkedPoints({ levels, width }: Plane): number[] {
  let count = 0;
  for (const level of levels) if (level > INKED) count++;
  const every = Math.ceil(count / MOST_POINTS);
  const points: number[] = [];
  for (let at = 0; at < levels.length; at++) {
    if (levels[at]! > INKED && count-- % every === 0)
      points.push(at % width, Math.floor(at / width));
  }
  return points;
}

/** Degrees clockwise, from -45 to 135, along which the ink falls most sharply into lines. */
export function tiltOf(ink: Plane): number {
  const points = inkedPoints(ink);
  const reach = Math.hypot(ink.width, ink.height);
  const rowHeight = Math.max(2, reach / ROWS);
  const rows = new Float64Array(2 * ROWS + 2);
  let best = { degrees: 0, sharpness: 0 };
  for (let degrees = -45; degrees < 135; degrees += STEP_DEGREES) {
    const sin = Math.sin(radiansOf(degrees)) / rowHeight;
    const cos = Math.cos(radiansOf(degrees)) / rowHeight;
    rows.fill(0);
    for (let at = 0; at < points.length; at += 2) {
      const row = ROWS + points[at + 1]! * cos - points[at]! * sin;
      const whole = Math.floor(row);
      rows[whole]! += 1 - (row - whole);
      rows[whole + 1]! += row - whole;
    }
    const sharpness = rows.reduce((sum, row, at) => sum + (row - (rows[at - APART] ?? 0)) ** 2, 0);
    if (sharpness > best.sharpness) best = { degrees, sharpness };
  }
  return best.degrees;
}

/** The level between pixels, by straight lines. Beyond an edge it is the edge's. */
export function levelAt({ levels, width, height }: Plane, across: number, down: number): number {
  const x = clamp(across, 0, width - 1);
  const y = clamp(down, 0, height - 1);
  const right = x % 1;
  const at = Math.floor(y) * width + Math.floor(x);
  const under = at + (y % 1 && width);
  const next = Math.ceil(right);
  const upper = levels[at]! + right * (levels[at + next]! - levels[at]!);
  const lower = levels[under]! + right * (levels[under + next]! - levels[under]!);
  return upper + (y % 1) * (lower - upper);
}

/** Turned so that what was tilted by `degrees` is level, and enlarged to keep its corners. */
export function levelled(ink: Plane, degrees: number): Plane {
  const [sin, cos] = [Math.sin(radiansOf(degrees)), Math.cos(radiansOf(degrees))];
  const { width, height } = turnedSize(ink, radiansOf(degrees));
  return planeOf({ width, height }, (x, y) => {
    const across = x - (width - 1) / 2;
    const down = y - (height - 1) / 2;
    const fromX = across * cos - down * sin;
    const fromY = across * sin + down * cos;
    if (2 * Math.abs(fromX) > ink.width || 2 * Math.abs(fromY) > ink.height) return 0;
    return levelAt(ink, fromX + (ink.width - 1) / 2, fromY + (ink.height - 1) / 2);
  });
}

/** Where a point of what `levelled` gave lay before. */
export function unlevelled({ x, y }: Point, before: Size, degrees: number): Point {
  const [sin, cos] = [Math.sin(radiansOf(degrees)), Math.cos(radiansOf(degrees))];
  const { width, height } = turnedSize(before, radiansOf(degrees));
  const [across, down] = [x - width / 2, y - height / 2];
  return {
    x: across * cos - down * sin + before.width / 2,
    y: across * sin + down * cos + before.height / 2,
  };
}
