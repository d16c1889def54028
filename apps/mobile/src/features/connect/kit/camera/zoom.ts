import type { Size } from '@/core/images/pixels';
import { clamp } from '@/core/numbers/format';

/** The picture is scaled about its middle, then moved by `x` and `y` points. */
export interface Zoom {
  scale: number;
  x: number;
  y: number;
}

export const WHOLE: Zoom = { scale: 1, x: 0, y: 0 };
const MOST_SCALE = 6;

/** Moves the picture, but never so far that its edge comes into the view. */
export function moved(
  { scale, x, y }: Zoom,
  dx: number,
  dy: number,
  view: Size,
  aspect: number,
): Zoom {
  const width = Math.min(view.width, view.height * aspect) * scale;
  const [across, down] = [
    Math.max(0, width - view.width) / 2,
    Math.max(0, width / aspect - view.height) / 2,
  ];
  return { scale, x: clamp(x + dx, -across, across), y: clamp(y + dy, -down, down) };
}

/** Zooms about a point of the view, which stays under the fingers. */
export function zoomed(
  zoom: Zoom,
  factor: number,
  at: { x: number; y: number },
  view: Size,
  aspect: number,
): Zoom {
  const scale = clamp(zoom.scale * factor, 1, MOST_SCALE);
  const growth = scale / zoom.scale - 1;
  const [dx, dy] = [zoom.x - at.x + view.width / 2, zoom.y - at.y + view.height / 2];
  return moved({ ...zoom, scale }, dx * growth, dy * growth, view, aspect);
}
