import type { Size } from '@/core/images/pixels';

/** Under the largest canvas that iOS makes. */
export const MAX_PIXELS = 16_000_000;
export const MAX_SIDE = 8192;

/** `size` times `scale` in whole pixels, or the most that the limits allow in the same proportions. */
export function pixelsFor({ width, height }: Size, scale: number): Size & { capped: boolean } {
  const most = Math.min(
    Math.sqrt(MAX_PIXELS / (width * height)),
    MAX_SIDE / Math.max(width, height),
  );
  const capped = most < scale;
  const side = (length: number): number =>
    Math.max(1, capped ? Math.floor(length * most) : Math.round(length * scale));
  return { width: side(width), height: side(height), capped };
}

/** A GIF counts in hundredths of a second. Rounding the running total keeps the whole length right. */
export function gifDelays(durationsMs: number[]): number[] {
  let elapsed = 0;
  return durationsMs.map((duration) => {
    const start = Math.round(elapsed / 10);
    elapsed += duration;
    return (Math.round(elapsed / 10) - start) * 10;
  });
}
