import { sumOfProducts } from '@/core/signal/leastSquares';
import { RunningStats } from '@/core/signal/stats';
import { scale, subtract, type Vector } from '@/core/signal/vector';
import { STANDARD_GRAVITY } from '@/core/units';
import type { AccelerationLog } from '../gps/accelerationLog';
import { STILL_SPEED, type TrackFix } from '../gps/track';

// Speed is modelled as a Gaussian process: an unknown mix of the three integrated axes, which takes
// care of mount and gain; a straight line, for the starting speed and the bias; and a slow wander,
// for slopes and body pitch. Fixes measure it late and with noise. The tuning is the one that
// makes the fixes likeliest.

export interface Tuning {
  delayS: number;
  /** How fast the unexplained acceleration changes, in (m/s²)² a second. */
  wander: number;
  /** Of a fix's speed, in m/s. */
  noise: number;
  /** False where vibration has left the accelerometer with nothing to add. */
  usesAccelerometer: boolean;
}

/** Times from the first fix, and the axes' integrals in m/s. */
type Point = Vector & { t: number };

const DELAYS_S = Array.from({ length: 18 }, (_, step) => step / 10 - 0.2);
const FINE_DELAYS_S = [-0.06, -0.04, -0.02, 0, 0.02, 0.04, 0.06];
const WANDERS = [0.0003, 0.003, 0.03, 0.3, 3, 30];
const NOISES = [0.1, 0.17, 0.3, 0.6];
const USUAL: Tuning = { delayS: 0.3, wander: 0.01, noise: 0.17, usesAccelerometer: true };
const NOISE_AT_REST = 0.02;
/** Variances wide enough to leave the starting speed and the bias to the fixes. */
const FREE = { speed: 1e4, bias: 25 };
/** The model's clock starts this long before the first fix, so that it never reads below zero. */
const LEAD_S = 5;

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

/** The speed at any moment on the accelerometer's clock, under one tuning. */
export class SpeedFit {
  readonly logLikelihood: number;
  private readonly points: Point[];
  /** The Cholesky factor of the fixes' covariance. */
  private readonly lower: number[][] = [];
  private readonly whitened: number[];

  constructor(
    speeds: readonly { t: number; speed: number; atRest: boolean }[],
    private readonly pointAt: (t: number) => Point,
    readonly tuning: Tuning,
    private readonly moving = { from: -Infinity, to: Infinity },
  ) {
    this.points = speeds.map(({ t }) => pointAt(t - tuning.delayS));
    let logDeterminant = 0;
    for (const [at, point] of this.points.entries()) {
      const row = this.weightsOf(point, at);
      const noise = speeds[at]?.atRest ? NOISE_AT_REST : tuning.noise;
      const unexplained = covariance(point, point, tuning) - sumOfProducts(row, row);
      const variance = Math.max(0, unexplained) + noise * noise;
      this.lower.push([...row, Math.sqrt(variance)]);
      logDeterminant += Math.log(variance);
    }
    this.whitened = solveLower(
      this.lower,
      speeds.map(({ speed, atRest }) => (atRest ? 0 : speed)),
    );
    this.logLikelihood = -(logDeterminant + sumOfProducts(this.whitened, this.whitened)) / 2;
  }

  speedAt(t: number): number {
    if (t < this.moving.from || t > this.moving.to) return 0;
    return sumOfProducts(this.weightsOf(this.pointAt(t)), this.whitened);
  }

  /** The standard deviation of a sum of speeds, each at its time and with its factor. */
  spreadOf(terms: readonly (readonly [t: number, factor: number])[]): number {
    const points = terms.map(([t]) => this.pointAt(t));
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

  private weightsOf(point: Point, count = this.points.length): number[] {
    return solveLower(
      this.lower,
      this.points.slice(0, count).map((other) => covariance(point, other, this.tuning)),
    );
  }
}

const likeliest = (fits: SpeedFit[]): SpeedFit =>
  fits.reduce((best, fit) => (fit.logLikelihood > best.logLikelihood ? fit : best));

/** The likeliest fit, and the one whose delay is a standard deviation longer. */
export function fitSpeed(
  fixes: readonly TrackFix[],
  log: AccelerationLog,
  movingAtS: number,
): { best: SpeedFit; later: SpeedFit } {
  const [first = NaN, last = NaN] = [fixes[0]?.t, fixes.at(-1)?.t];
  const [origin, mean] = [log.integralAt(first), log.meanBetween(first, last)];
  // Taking out the mean, gravity above all, keeps the numbers small. The bias makes up for it.
  const pointAt = (t: number): Point => ({
    t: t - first + LEAD_S,
    ...scale(
      subtract(subtract(log.integralAt(t), origin), scale(mean, t - first)),
      STANDARD_GRAVITY,
    ),
  });
  // A speed cannot be negative, so noise at rest would read as creeping.
  const speeds = fixes.map(({ t, speed }) => ({
    t,
    speed,
    atRest: fixes.every((other) => Math.abs(other.t - t) > 1.2 || other.speed < STILL_SPEED),
  }));
  const tried = (base: Tuning, changes: Partial<Tuning>[]): SpeedFit[] =>
    changes.map((change) => new SpeedFit(speeds, pointAt, { ...base, ...change }));
  const delays = DELAYS_S.map((delayS) => ({ delayS }));

  const rough = likeliest(tried(USUAL, delays)).tuning;
  const spreads = WANDERS.flatMap((wander) => NOISES.map((noise) => ({ wander, noise })));
  const { tuning } = likeliest([
    ...tried(rough, spreads),
    ...tried({ ...USUAL, delayS: 0, usesAccelerometer: false }, spreads),
  ]);
  if (!tuning.usesAccelerometer) {
    // A smooth curve would round off the corner at rest, so it is drawn only from one stop to the next.
    const still = speeds.filter(({ speed }) => speed <= STILL_SPEED).map(({ t }) => t);
    const from = Math.max(...still.filter((t) => t < movingAtS));
    const to = Math.min(...still.filter((t) => t > movingAtS));
    const moving = speeds.filter(({ t }) => t > from && t < to);
    const alone = likeliest(
      spreads.map(
        (spread) => new SpeedFit(moving, pointAt, { ...tuning, ...spread }, { from, to }),
      ),
    );
    return { best: alone, later: alone };
  }
  const byDelay = tried(tuning, delays);
  const near = likeliest(byDelay).tuning.delayS;
  const best = likeliest(
    tried(
      tuning,
      FINE_DELAYS_S.map((step) => ({ delayS: near + step })),
    ),
  );
  const doubt = new RunningStats();
  for (const fit of byDelay) {
    doubt.add(
      fit.tuning.delayS - best.tuning.delayS,
      Math.exp(fit.logLikelihood - best.logLikelihood),
    );
  }
  return {
    best,
    later: new SpeedFit(speeds, pointAt, { ...tuning, delayS: best.tuning.delayS + doubt.rms }),
  };
}
