import type { Size } from '@/core/images/pixels';

/** Combines each pixel with its neighbours along rows, and then along columns. */
function filtered(
  levels: Float32Array,
  { width, height }: Size,
  combine: (before: number, own: number, after: number) => number,
): Float32Array {
  const [across, down] = [new Float32Array(levels.length), new Float32Array(levels.length)];
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at++) {
      across[at] = combine(
        levels[x > 0 ? at - 1 : at]!,
        levels[at]!,
        levels[x < width - 1 ? at + 1 : at]!,
      );
    }
  }
  for (let at = 0; at < levels.length; at++) {
    const above = at < width ? at : at - width;
    const below = at + width < levels.length ? at + width : at;
    down[at] = combine(across[above]!, across[at]!, across[below]!);
  }
  return down;
}

/** Smoothed, with dark marks up to twice `reach` wide wiped out. Wider shapes keep their edges. */
export function withoutMarks(marked: Float32Array, size: Size, reach: number): Float32Array {
  let levels = marked;
  for (const extreme of [Math.max, Math.min]) {
    for (let pass = 0; pass < reach; pass++) levels = filtered(levels, size, extreme);
  }
  return filtered(levels, size, (before, own, after) => (before + own + after) / 3);
}
