/** Samples a second, over the whole span. NaN for fewer than two times. */
export function meanRate(times: ArrayLike<number>): number {
  const span = (times[times.length - 1] ?? NaN) - (times[0] ?? NaN);
  return span > 0 ? (times.length - 1) / span : NaN;
}

/**
 * Values at even steps from the first time, by straight lines between samples. That keeps every
 * frequency where it is, but weakens fast ones: by 3% at a tenth of the input's rate.
 */
export function resample(
  times: ArrayLike<number>,
  values: ArrayLike<number>,
  rateHz: number,
): Float64Array {
  const start = times[0] ?? NaN;
  const span = (times[times.length - 1] ?? NaN) - start;
  const even = new Float64Array(span >= 0 ? Math.floor(span * rateHz + 1e-6) + 1 : 0);
  let before = 0;
  for (let index = 0; index < even.length; index++) {
    const t = start + index / rateHz;
    while ((times[before + 1] ?? Infinity) <= t) before++;
    const from = values[before] ?? NaN;
    const since = times[before] ?? NaN;
    const share = (t - since) / ((times[before + 1] ?? Infinity) - since);
    even[index] = from + share * ((values[before + 1] ?? from) - from);
  }
  return even;
}
