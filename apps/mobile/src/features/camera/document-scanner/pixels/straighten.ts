import type { Pixels, Size } from '@/core/images/pixels';
import { clamp } from '@/core/numbers/format';
import { magnitude, type Vector } from '@/core/signal/vector';
import { scaledCorners, type Corners } from './corners';

/**
 * That of a phone's main camera, as a share of the picture's longer edge. Working it out from the
 * corners does worse: a pixel's error in one can change the page's shape by a tenth.
 */
const FOCAL_LENGTH = 0.8;

/** The point of the page at shares `u` and `v` is `across u + down v + origin`, divided by its `z`. */
interface Perspective {
  across: Vector;
  down: Vector;
  origin: Vector;
}

function perspectiveOf([a, b, c, d]: Corners): Perspective {
  const skew = { x: a.x - b.x + c.x - d.x, y: a.y - b.y + c.y - d.y };
  const area = (b.x - c.x) * (d.y - c.y) - (d.x - c.x) * (b.y - c.y);
  const acrossZ = (skew.x * (d.y - c.y) - (d.x - c.x) * skew.y) / area;
  const downZ = ((b.x - c.x) * skew.y - skew.x * (b.y - c.y)) / area;
  return {
    across: { x: b.x * (1 + acrossZ) - a.x, y: b.y * (1 + acrossZ) - a.y, z: acrossZ },
    down: { x: d.x * (1 + downZ) - a.x, y: d.y * (1 + downZ) - a.y, z: downZ },
    origin: { ...a, z: 1 },
  };
}

/** The page's true shape, which a slanting camera foreshortens, at the size of its nearest edge. */
export function pageSize(corners: Corners, photo: Size): Size {
  const inPixels = scaledCorners(corners, photo);
  const { across, down } = perspectiveOf(inPixels);
  const inSpace = ({ x, y, z }: Vector): Vector => ({
    x: x - (z * photo.width) / 2,
    y: y - (z * photo.height) / 2,
    z: z * FOCAL_LENGTH * Math.max(photo.width, photo.height),
  });
  const shape = magnitude(inSpace(across)) / magnitude(inSpace(down));
  const width = Math.max(
    ...inPixels.map(({ x, y }, at) => {
      const next = inPixels[(at + 1) % 4]!;
      return Math.hypot(next.x - x, next.y - y) * (at % 2 ? shape : 1);
    }),
  );
  return { width, height: width / shape };
}

/** Fills `page` with what lies between the corners in `photo`. */
export function straighten(photo: Pixels, corners: Corners, page: Pixels): void {
  const { across, down, origin } = perspectiveOf(scaledCorners(corners, photo));
  const [from, to, row] = [photo.data, page.data, 4 * photo.width];
  for (let line = 0, out = 0; line < page.height; line++) {
    const v = (line + 0.5) / page.height;
    for (let column = 0; column < page.width; column++) {
      const u = (column + 0.5) / page.width;
      const depth = across.z * u + down.z * v + 1;
      const x = clamp((across.x * u + down.x * v + origin.x) / depth - 0.5, 0, photo.width - 1);
      const y = clamp((across.y * u + down.y * v + origin.y) / depth - 0.5, 0, photo.height - 1);
      const right = x - (x | 0);
      const low = y - (y | 0);
      const next = right > 0 ? 4 : 0;
      const under = low > 0 ? row : 0;
      for (let at = (y | 0) * row + 4 * (x | 0), end = at + 3; at < end; at++) {
        const upper = from[at]! + right * (from[at + next]! - from[at]!);
        const lower = from[at + under]! + right * (from[at + under + next]! - from[at + under]!);
        to[out++] = upper + low * (lower - upper);
      }
      to[out++] = 255;
    }
  }
}
