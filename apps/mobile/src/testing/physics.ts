import { readFileSync } from 'node:fs';
import type { VectorSample } from '@/core/signal/source';
import { add, scale, type Vector } from '@/core/signal/vector';

// What sensors would read in known situations, worked out apart from the code under test.

const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** From −1 to 1, the same for each seed. */
export function seededNoise(seed: number): () => number {
  let state = seed * 7919 + 1;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2 ** 30 - 1;
}

export interface Sampling {
  rateHz?: number;
  seconds?: number;
  /** How far each sample may be from its place, in steps. */
  jitter?: number;
  /** The share of samples that is lost. */
  dropped?: number;
  /** The largest error on each axis. */
  noise?: number;
  /** Timestamps are rounded to this many seconds. */
  tick?: number;
  seed?: number;
}

export function sampled(signal: (t: number) => Vector, sampling: Sampling = {}): VectorSample[] {
  const { rateHz = 200, seconds = 4, jitter = 0, dropped = 0, noise = 0, tick = 1e-9 } = sampling;
  const random = seededNoise(sampling.seed ?? 1);
  return Array.from({ length: Math.round(seconds * rateHz) }, (_, index) => {
    const t = (index + 1 + jitter * random()) / rateHz;
    const error = scale({ x: random(), y: random(), z: random() }, noise);
    return { t: Math.round(t / tick) * tick, ...add(signal(t), error) };
  }).filter(() => Math.abs(random()) >= dropped);
}

/** In g, face up, with each tone given as its frequency and RMS velocity in mm/s. */
export function vibrating(...tones: [number, number][]): (t: number) => Vector {
  return (t) => {
    let g = 0;
    for (const [hz, mmS] of tones) {
      g += (Math.SQRT2 * mmS * 2 * Math.PI * hz * Math.sin(2 * Math.PI * hz * t + hz)) / 9806.65;
    }
    return { x: 0.36 * g, y: 0.48 * g, z: 1 + 0.8 * g };
  };
}

/** In µT, of a dipole that passes once a turn: one lobe, between two of the other sign. */
export function passingMagnet(turns: number, sharpness: number): Vector {
  const off = sharpness * Math.sin(Math.PI * turns);
  return { x: 20, y: 400 - (80 * (1 - 2 * off ** 2)) / (1 + off ** 2) ** 2.5, z: -30 };
}

/**
 * For a phone turned to a heading, then pitched up, then rolled, then leant sideways in the plane of
 * its screen, in a field that dips 65°.
 */
export function posed(
  heading: number,
  pitch = 0,
  roll = 0,
  lean = 0,
): { up: Vector; field: Vector } {
  function turn(a: number, b: number, degrees: number): [number, number] {
    const [cos, sin] = [Math.cos(radians(degrees)), Math.sin(radians(degrees))];
    return [a * cos + b * sin, b * cos - a * sin];
  }
  function inPhone(east: number, north: number, up: number): Vector {
    const [right, ahead] = turn(east, north, -heading);
    const [top, out] = turn(ahead, up, pitch);
    const [z, side] = turn(out, right, roll);
    const [x, y] = turn(side, top, lean);
    return { x, y, z };
  }
  const dip = radians(65);
  return { up: inPhone(0, 0, 1), field: inPhone(0, 48 * Math.cos(dip), -48 * Math.sin(dip)) };
}

/** IEC 61672's table of A-weights: exact frequency in Hz, and dB. */
export const A_CURVE = [
  -26.2, -22.5, -19.1, -16.1, -13.4, -10.9, -8.6, -6.6, -4.8, -3.2, -1.9, -0.8, 0, 0.6, 1, 1.2, 1.3,
  1.2, 1, 0.5, -0.1, -1.1,
].map((db, band): [number, number] => [1000 * 10 ** ((band - 12) / 10), db]);

export function sineBlock(
  hz: number,
  amplitude: number,
  from: number,
  length: number,
): Float32Array {
  return Float32Array.from(
    { length },
    (_, index) => amplitude * Math.sin((2 * Math.PI * hz * (from + index)) / 48_000),
  );
}

/** A recording with lines of `t x y z`. */
export function readVectors(filePath: string): VectorSample[] {
  const lines = readFileSync(filePath, 'utf8').trim().split('\n');
  return lines.map((line) => {
    const [t = NaN, x = NaN, y = NaN, z = NaN] = line.split(' ').map(Number);
    return { t, x, y, z };
  });
}
