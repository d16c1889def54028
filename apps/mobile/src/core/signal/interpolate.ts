/** The index of the last of some rising values that is not above `value`, or else 0. */
export function indexAtOrBefore(rising: ArrayLike<number>, value: number): number {
  let low = 0;
  let high = rising.length;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if ((rising[middle] as number) <= value) low = middle;
    else high = middle;
  }
  return low;
}

/** The value at `x` on straight lines through the points, which run on past either end. */
export function interpolate(
  xs: ArrayLike<number>,
  ys: ArrayLike<number>,
  x: number,
  before = indexAtOrBefore(xs, x),
): number {
  const at = Math.min(before, xs.length - 2);
  const x0 = xs[at] ?? NaN;
  const x1 = xs[at + 1] ?? NaN;
  const y0 = ys[at] ?? NaN;
  const y1 = ys[at + 1] ?? NaN;
  return x1 === x0 ? y0 : y0 + ((x - x0) / (x1 - x0)) * (y1 - y0);
}
