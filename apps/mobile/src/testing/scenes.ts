/** Seeded random numbers: `next` from 0 to 1, and `normal` with a standard deviation of 1. */
export function randomFrom(seed: number) {
  let state = seed;
  const next = () => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  };
  const normal = () => Math.sqrt(-2 * Math.log(1 - next())) * Math.cos(2 * Math.PI * next());
  return { next, normal };
}

/** A frame whose pixels are a grey level or `[red, green, blue]`. */
export function frameOf(paint: (x, y) => number | number[], width = 64, height = 48) {
  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  for (let at = 0; at < width * height; at++) {
    const value = paint(at % width, Math.floor(at / width));
    data.set(typeof value === 'number' ? [value, value, value] : value, at * 4);
  }
  return { data, width, height };
}

/** Patches of grey from 30 to 220, as furniture and walls make. */
export function room(x: number, y: number, patch = 7) {
  return (
    30 + 190 * randomFrom(Math.floor(x / patch) * 7919 + Math.floor(y / patch) * 104_729).next()
  );
}
