/** The index of the last of some rising values that is not above `value`, or else 0. */
export function indexAtOrBefore(rising: ArrayLike<number>, value: number): number {
  let [low, high] = [0, rising.length];
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if ((rising[middle] as number) <= value) low = middle;
    else high = middle;
  }
  return low;
}

/** The value at `x` on straight lines through the points, which run on past either end. */
export function interpolate(xs: ArrayLike<number>, ys: ArrayLike<number>, x: number): number {
  const at = Math.min(indexAtOrBefore(xs, x), xs.length - 2);
  const [x0 = NaN, x1 = NaN, y0 = NaN, y1 = NaN] = [xs[at], xs[at + 1], ys[at], ys[at + 1]];
  return x1 === x0 ? y0 : y0 + ((x - x0) / (x1 - x0)) * (y1 - y0);
}
