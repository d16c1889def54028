import type { Vector } from './vector';

/** Past this share of the sample rate, a corner cannot be realised and samples pass as they are. */
const HIGHEST_CORNER = 0.45;

/**
 * A second-order Butterworth low-pass. Its state is integrated over each real time step, so the
 * corner holds at uneven rates. It starts settled on its first sample, and again after a pause.
 */
export class LowPass {
  private time = NaN;
  private input = 0;
  private level = 0;
  private slope = 0;

  /** A corner of `Infinity` filters nothing. */
  constructor(readonly cornerHz: number) {}

  next(t: number, value: number): number {
    const cycles = (t - this.time) * this.cornerHz;
    if (cycles >= 0 && cycles < HIGHEST_CORNER) {
      const k = Math.tan(Math.PI * cycles);
      const slopes =
        (2 * this.slope + k * (this.input + value - 2 * this.level)) / (1 + Math.SQRT2 * k + k * k);
      this.level += k * slopes;
      this.slope = slopes - this.slope;
    } else {
      this.level = value;
      this.slope = 0;
    }
    this.time = t;
    this.input = value;
    return this.level;
  }
}

export class VectorLowPass {
  private readonly x: LowPass;
  private readonly y: LowPass;
  private readonly z: LowPass;

  constructor(readonly cornerHz: number) {
    this.x = new LowPass(cornerHz);
    this.y = new LowPass(cornerHz);
    this.z = new LowPass(cornerHz);
  }

  next(t: number, { x, y, z }: Vector): Vector {
    return { x: this.x.next(t, x), y: this.y.next(t, y), z: this.z.next(t, z) };
  }
}
