import { sumOfProducts } from '@/core/signal/leastSquares';
import type { Measurements, Point } from './measurements';

// Speed is modelled as a Gaussian process: an unknown mix of the three integrated axes, which takes
// care of mount and gain; a straight line, for the starting speed and the bias; and a slow wander,
// for slopes and body pitch. Fixes measure it late, smoothed and with noise.

export interface Tuning {
  /** How far the fixes' speeds lag, their smoothing included. */
  delayS: number;
  /** The time constant with which the receiver smooths its speeds. */
  smoothingS: number;
  /** How fast the unexplained acceleration changes, in (m/s²)² a second. */
  wander: number;
  /** Of a fix's speed, in m/s. */
  noise: number;
  /** False where vibration has left the accelerometer with nothing to add. */
  usesAccelerometer: boolean;
}

const NOISE_AT_REST = 0.02;
/** Variances wide enough to leave the starting speed and the bias to the fixes. */
const FREE = { speed: 1e4, bias: 25 };

function covariance(a: Point, b: Point, { wander, usesAccelerometer }: Tuning): number {
  const early = Math.min(a.t, b.t);
  const wandered = (early * early * (3 * Math.max(a.t, b.t) - early)) / 6;
  const felt = usesAccelerometer ? a.x * b.x + a.y * b.y + a.z * b.z : 0;
  return felt + FREE.speed + FREE.bias * a.t * b.t + wander * wandered;
}

/** Solves `lower · x = values` in place, for as many rows as `values` has. */
function solveLower(lower: number[][], values: number[]): number[] {
  for (let at = 0; at < values.length; at++) {
    const row = lower[at] as number[];
    let rest = values[at] as number;
    for (let before = 0; before < at; before++) {
      rest -= (row[before] as number) * (values[before] as number);
    }
    values[at] = rest / (row[at] as number);
  }
  return values;
}

/** Solves `transpose(lower) · x = values` in place. */
function solveUpper(lower: number[][], values: number[]): number[] {
  for (let at = values.length - 1; at >= 0; at--) {
    const row = lower[at] as number[];
    const solved = ((values[at] as number) /= row[at] as number);
    for (let before = 0; before < at; before++) {
      (values[before] as number) -= (row[before] as number) * solved;
    }
  }
  return values;
}

/** The speed at any moment on the accelerometer's clock, under one tuning. */
export class SpeedFit {
  readonly logLikelihood: number;
  private readonly points: Point[];
  /** The Cholesky factor of the fixes' covariance. */
  private readonly lower: number[][] = [];
  /** What each fix's covariance with a moment counts for in the speed there. */
  private readonly weights: number[];

  constructor(
    private readonly measured: Measurements,
    readonly tuning: Tuning,
    private readonly moving = { from: -Infinity, to: Infinity },
  ) {
    const { speeds, pointAt } = measured;
    const { delayS, smoothingS, noise } = tuning;
    const points = (this.points = speeds.map(({ t, atRest }) =>
      pointAt(t - delayS, atRest ? 0 : smoothingS),
    ));
    // A receiver carries part of an error on to its next fixes, and more if it smooths.
    const errorLastsS = 0.5 + 2 * smoothingS;
    let logDeterminant = 0;
    points.forEach((point, at) => {
      const row = points.slice(0, at + 1).map((other, before) => {
        const shared =
          speeds[at]?.atRest || speeds[before]?.atRest
            ? Number(at === before) * NOISE_AT_REST ** 2
            : noise * noise * Math.exp((other.t - point.t) / errorLastsS);
        return covariance(point, other, tuning) + shared;
      });
      const own = row.pop() as number;
      solveLower(this.lower, row);
      const variance = own - sumOfProducts(row, row);
      this.lower.push([...row, Math.sqrt(variance)]);
      logDeterminant += Math.log(variance);
    });
    const whitened = solveLower(
      this.lower,
      speeds.map(({ speed, atRest }) => (atRest ? 0 : speed)),
    );
    this.logLikelihood = -(logDeterminant + sumOfProducts(whitened, whitened)) / 2;
    this.weights = solveUpper(this.lower, whitened);
  }

  speedAt(t: number): number {
    if (t < this.moving.from || t > this.moving.to) return 0;
    const point = this.measured.pointAt(t);
    return sumOfProducts(
      this.points.map((other) => covariance(point, other, this.tuning)),
      this.weights,
    );
  }

  /** The standard deviation of a sum of speeds, each at its time and with its factor. */
  spreadOf(terms: readonly (readonly [t: number, factor: number])[]): number {
    const points = terms.map(([t]) => this.measured.pointAt(t));
    const factors = terms.map(([, factor]) => factor);
    const against = (other: Point): number =>
      sumOfProducts(
        factors,
        points.map((point) => covariance(point, other, this.tuning)),
      );
    const explained = solveLower(this.lower, this.points.map(against));
    return Math.sqrt(
      Math.max(
        0,
        sumOfProducts(factors, points.map(against)) - sumOfProducts(explained, explained),
      ),
    );
  }
}
