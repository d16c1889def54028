import type { VectorSample } from '@/core/signal/source';
import {
  add,
  cross,
  direction,
  magnitude,
  scale,
  subtract,
  ZERO,
  type Vector,
} from '@/core/signal/vector';

/** How slowly the estimate drifts towards the accelerometer, with a gyroscope and without. */
const SETTLE_S = { turning: 2, blind: 0.4 };
const PAUSE_S = 0.5;
/** A reading further than this from 1 g says little about which way is up. */
const TRUSTED_G = 0.15;
/** Slower turning than this, in rad/s, is taken for the gyroscope's own bias. */
const DRIFT = { largest: 0.05, settleS: 2 };

/** Follows gravity as a unit vector: turned by the gyroscope, and steered by the accelerometer. */
export class GravityTracker {
  private up: Vector | null = null;
  private drift = ZERO;
  private feltAt = NaN;
  private turnedAt = NaN;

  turn(spin: VectorSample): void {
    const step = spin.t - this.turnedAt;
    this.turnedAt = spin.t;
    if (!this.up || !(step > 0 && step < PAUSE_S)) return;
    const rate = subtract(spin, this.drift);
    if (magnitude(spin) < DRIFT.largest) {
      this.drift = add(this.drift, scale(rate, step / DRIFT.settleS));
    }
    this.up = direction(add(this.up, scale(cross(this.up, rate), step)));
  }

  /** Call it when the gyroscope stops. */
  stopTurning(): void {
    this.turnedAt = NaN;
  }

  next(t: number, felt: Vector): Vector {
    const step = t - this.feltAt;
    this.feltAt = t;
    if (!this.up || !(step < PAUSE_S)) {
      this.up = direction(felt);
    } else if (Math.abs(magnitude(felt) - 1) < TRUSTED_G) {
      const settleS = Number.isNaN(this.turnedAt) ? SETTLE_S.blind : SETTLE_S.turning;
      this.up = direction(add(this.up, scale(felt, step / settleS)));
    }
    return this.up ?? ZERO;
  }
}
