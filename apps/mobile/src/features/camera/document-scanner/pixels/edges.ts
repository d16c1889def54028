import type { Pixels, Point, Size } from '@/core/images/pixels';
import { withoutMarks } from './filters';

/** Dark marks up to twice this wide, such as print and cables, are wiped before edges are sought. */
const WIPED_REACH = 2;
/** Paper on a pale table differs more in tint than in brightness, so tint counts this many times. */
const TINT_WEIGHT = 2.5;
/** In grey levels a pixel. */
const FAINTEST_EDGE = 3;

export interface EdgePoint extends Point {
  /** The direction across the edge, from 0 to π. */
  angle: number;
}

/** The red, green and blue of a picture, without its print and its grain. */
export function plainChannels(picture: Pixels): Float32Array[] {
  return [0, 1, 2].map((channel) => {
    const levels = new Float32Array(picture.width * picture.height);
    for (let at = 0; at < levels.length; at++) levels[at] = picture.data[4 * at + channel]!;
    return withoutMarks(levels, picture, WIPED_REACH);
  });
}

/** The ridges along which brightness or tint changes fastest, placed between pixels. */
export function edgePoints(
  [red, green, blue]: Float32Array[],
  { width, height }: Size,
): EdgePoint[] {
  const planes = [
    green!.map((level, at) => (red![at]! + level + blue![at]!) / 3),
    green!.map((level, at) => TINT_WEIGHT * (blue![at]! - (red![at]! + level) / 2)),
    green!.map((level, at) => red![at]! - level),
  ];
  const strengths = new Float32Array(width * height);
  const angles = new Float32Array(width * height);
  for (let at = width; at < strengths.length - width; at++) {
    let xx = 0;
    let xy = 0;
    let yy = 0;
    for (const plane of planes) {
      const dx = (plane[at + 1]! - plane[at - 1]!) / 2;
      const dy = (plane[at + width]! - plane[at - width]!) / 2;
      xx += dx * dx;
      xy += dx * dy;
      yy += dy * dy;
    }
    strengths[at] = Math.sqrt(xx + yy);
    angles[at] = (Math.atan2(2 * xy, xx - yy) / 2 + Math.PI) % Math.PI;
  }

  const points: EdgePoint[] = [];
  for (let y = 2; y < height - 2; y++) {
    for (let x = 2; x < width - 2; x++) {
      const at = y * width + x;
      const own = strengths[at]!;
      if (own < FAINTEST_EDGE) continue;
      const angle = angles[at]!;
      const [dx, dy] = [Math.round(Math.cos(angle)), Math.round(Math.sin(angle))];
      const [before, after] = [strengths[at - dx - dy * width]!, strengths[at + dx + dy * width]!];
      if (own <= before || own < after) continue;
      const shift = (before - after) / (2 * (before - 2 * own + after));
      points.push({ x: x + shift * dx, y: y + shift * dy, angle });
    }
  }
  return points;
}
