/** In samples: 5 to 12.5 ms, which holds a whole number of cycles of any voice. */
const SHORTEST_CUT = 80;
const LONGEST_CUT = 200;
const FADE = 80;
/** 40 dB below full scale. */
const QUIET = 330;

export const isQuiet = (samples: Int16Array): boolean =>
  samples.every((sample) => Math.abs(sample) < QUIET);

function mismatch(samples: Int16Array, lag: number): number {
  let sum = 0;
  for (let at = 0; at < FADE; at += 2) sum += Math.abs(samples[at]! - samples[at + lag]!);
  return sum;
}

/** Fades from the start of a frame into the place where its wave repeats, so that the cut is not heard. */
export function shorten(samples: Int16Array<ArrayBuffer>): Int16Array<ArrayBuffer> {
  if (samples.length < LONGEST_CUT + FADE) return samples;
  let [cut, least] = [0, Infinity];
  for (let lag = SHORTEST_CUT; lag <= LONGEST_CUT; lag++) {
    const sum = mismatch(samples, lag);
    if (sum < least) [cut, least] = [lag, sum];
  }
  const shorter = samples.slice(cut);
  for (let at = 0; at < FADE; at++)
    shorter[at] = samples[at]! + ((shorter[at]! - samples[at]!) * at) / FADE;
  return shorter;
}
