import type { Area } from '../types';

/** The canvas shows `whole`. Each box grows to whole pixels, so that none keeps a trace of what it held. */
export function paintBlack(
  surface: OffscreenCanvasRenderingContext2D,
  whole: Area,
  boxes: readonly Area[],
): void {
  const across = surface.canvas.width / whole.width;
  const down = surface.canvas.height / whole.height;
  surface.fillStyle = 'black';
  for (const { x, y, width, height } of boxes) {
    const left = Math.floor((x - whole.x) * across);
    const top = Math.floor((y - whole.y) * down);
    const right = Math.ceil((x + width - whole.x) * across);
    const bottom = Math.ceil((y + height - whole.y) * down);
    surface.fillRect(left, top, right - left, bottom - top);
  }
}
