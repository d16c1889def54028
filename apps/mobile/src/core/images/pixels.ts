export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** Red, green, blue and alpha bytes, row by row with no padding. */
export interface Pixels extends Size {
  data: Uint8Array | Uint8ClampedArray;
}

export interface Rgb {
  red: number;
  green: number;
  blue: number;
}

/** The size whose longer edge is at most `side`. Nothing is enlarged. */
export function fitWithin({ width, height }: Size, side: number): Size {
  const scale = Math.min(1, side / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

export function turnedSize({ width, height }: Size, radians: number): Size {
  const [sin, cos] = [Math.abs(Math.sin(radians)), Math.abs(Math.cos(radians))];
  return {
    width: Math.max(1, Math.round(width * cos + height * sin)),
    height: Math.max(1, Math.round(width * sin + height * cos)),
  };
}

export function greyOf(red: number, green: number, blue: number): number {
  return 0.299 * red + 0.587 * green + 0.114 * blue;
}

export function meanColor({ data }: Pixels): Rgb {
  let [red, green, blue] = [0, 0, 0];
  for (let at = 0; at < data.length; at += 4) {
    red += data[at]!;
    green += data[at + 1]!;
    blue += data[at + 2]!;
  }
  const count = data.length / 4;
  return { red: red / count, green: green / count, blue: blue / count };
}

/** One byte a pixel. */
export function greyLevels({ data }: Pixels): Uint8ClampedArray {
  const levels = new Uint8ClampedArray(data.length / 4);
  for (let pixel = 0, at = 0; pixel < levels.length; pixel++, at += 4) {
    levels[pixel] = greyOf(data[at]!, data[at + 1]!, data[at + 2]!);
  }
  return levels;
}

/** The means of square cells of `edge` pixels, for one value a pixel. A ragged rim is left out. */
export function cellMeans(
  values: ArrayLike<number>,
  { width, height }: Size,
  edge: number,
): { means: Float32Array; across: number; down: number } {
  const [across, down] = [Math.floor(width / edge), Math.floor(height / edge)];
  const means = new Float32Array(across * down);
  const share = 1 / edge ** 2;
  for (let y = 0; y < down * edge; y++) {
    const row = Math.floor(y / edge) * across;
    for (let cell = row, at = y * width; cell < row + across; cell++) {
      let sum = 0;
      for (const end = at + edge; at < end; at++) sum += values[at]!;
      means[cell]! += sum * share;
    }
  }
  return { means, across, down };
}
