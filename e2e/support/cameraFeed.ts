import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PNG } from 'pngjs';

export type Color = readonly [number, number, number];
export type Painter = (x: number, y: number, frame: number) => Color;

let folder: string | undefined;
let made = 0;

function feedPath() {
  if (!folder) {
    folder = mkdtempSync(path.join(tmpdir(), 'camera-feed-'));
    process.once('exit', () => rmSync(folder, { recursive: true, force: true }));
  }
  return path.join(folder, `${made++}.y4m`);
}

/** Writes a video for `newDevice({ camera })` and returns its path. Both edges must be even. */
export function cameraFeed(
  paint: Painter,
  { width = 640, height = 480, frames = 1, fps = 30 } = {},
) {
  const parts = [Buffer.from(`YUV4MPEG2 W${width} H${height} F${fps}:1 Ip A1:1 C420jpeg\n`)];
  const area = width * height;
  for (let frame = 0; frame < frames; frame++) {
    const planes = new Uint8ClampedArray(area * 1.5);
    for (let y = 0; y < height; y++) {
      for (let x = 0; x < width; x++) {
        const [r, g, b] = paint(x, y, frame);
        // BT.601 in video range, which is how Chromium reads it.
        planes[y * width + x] = 16 + 0.2568 * r + 0.5041 * g + 0.0979 * b;
        if (x % 2 || y % 2) continue;
        const at = area + (y / 2) * (width / 2) + x / 2;
        planes[at] = 128 - 0.1482 * r - 0.291 * g + 0.4392 * b;
        planes[at + area / 4] = 128 + 0.4392 * r - 0.3678 * g - 0.0714 * b;
      }
    }
    parts.push(Buffer.from('FRAME\n'), Buffer.from(planes.buffer));
  }
  const file = feedPath();
  writeFileSync(file, Buffer.concat(parts));
  return file;
}

/** A camera that looks at a PNG, such as a screenshot of a QR code, on white paper. */
export function pictureFeed(png: Buffer | string, margin = 40) {
  const { width, height, data } = PNG.sync.read(typeof png === 'string' ? readFileSync(png) : png);
  const even = (edge: number) => 2 * (Math.ceil(edge / 2) + margin);
  return cameraFeed(
    (x, y) => {
      const [column, row] = [x - margin, y - margin];
      if (column < 0 || row < 0 || column >= width || row >= height) return [255, 255, 255];
      const at = (row * width + column) * 4;
      return [data[at], data[at + 1], data[at + 2]];
    },
    { width: even(width), height: even(height), fps: 15 },
  );
}
