import { RunningStats } from '@/core/signal/stats';
import type { AccelerationLog } from '../gps/accelerationLog';
import { isStill, type TrackFix } from '../gps/track';
import { measurementsOf, type Measurements } from './measurements';
import { SpeedFit, type Tuning } from './speedFit';

const DELAYS = Array.from({ length: 18 }, (_, step) => ({ delayS: step / 10 - 0.2 }));
const FINE_DELAYS_S = [-0.08, -0.06, -0.04, -0.02, 0, 0.02, 0.04, 0.06, 0.08];
const SMOOTHINGS = [0, 0.2, 0.35, 0.5, 0.65, 0.8, 1].map((smoothingS) => ({ smoothingS }));
const WANDERS = [0.0003, 0.003, 0.03, 0.3, 3, 30];
const SPREADS = WANDERS.flatMap((wander) =>
  [0.1, 0.17, 0.3, 0.6].map((noise) => ({ wander, noise })),
);
const USUAL: Tuning = {
  delayS: 0,
  smoothingS: 0,
  wander: 0.01,
  noise: 0.17,
  usesAccelerometer: true,
};
const GPS_ALONE = { ...USUAL, usesAccelerometer: false };
/** In log likelihood. The choice of a delay and a smoothing gains this much from vibration alone. */
const LEAST_ADVANTAGE = 3;

const likeliest = (fits: SpeedFit[]): SpeedFit =>
  fits.reduce((best, fit) => (fit.logLikelihood > best.logLikelihood ? fit : best));

/** A measure of the tunings, each weighted by how likely it makes the fixes. */
function weighed(fits: SpeedFit[], measure: (tuning: Tuning) => number): RunningStats {
  const [stats, best] = [new RunningStats(), likeliest(fits)];
  for (const { tuning, logLikelihood } of fits) {
    stats.add(measure(tuning), Math.exp(logLikelihood - best.logLikelihood));
  }
  return stats;
}

/** A smooth curve would round off the corner at rest, so it is drawn only from one stop to the next. */
function fitByGps(fixes: readonly TrackFix[], measured: Measurements, movingAtS: number): SpeedFit {
  const still = fixes.filter(isStill).map(({ t }) => t);
  const from = Math.max(...still.filter((t) => t < movingAtS));
  const to = Math.min(...still.filter((t) => t > movingAtS));
  const moving = { ...measured, speeds: measured.speeds.filter(({ t }) => t > from && t < to) };
  return likeliest(
    WANDERS.map((wander) => new SpeedFit(moving, { ...GPS_ALONE, wander }, { from, to })),
  );
}

/** The likeliest fit, and those whose delay or smoothing is a standard deviation away. */
export function fitSpeed(
  fixes: readonly TrackFix[],
  log: AccelerationLog,
  movingAtS: number,
): { best: SpeedFit; rivals: SpeedFit[] } {
  const measured = measurementsOf(fixes, log);
  const tried = (base: Tuning, changes: Partial<Tuning>[]): SpeedFit[] =>
    changes.map((change) => new SpeedFit(measured, { ...base, ...change }));
  const near = (base: Tuning, steps: number[]): SpeedFit =>
    likeliest(
      tried(
        base,
        steps.map((step) => ({ delayS: base.delayS + step })),
      ),
    );

  const delayed = likeliest(tried(USUAL, DELAYS)).tuning;
  const rough = likeliest(SMOOTHINGS.map((each) => near({ ...delayed, ...each }, [0, 0.1]))).tuning;
  const bySpread = tried(rough, SPREADS);
  const alone = likeliest(tried(GPS_ALONE, SPREADS));
  if (likeliest(bySpread).logLikelihood < alone.logLikelihood + LEAST_ADVANTAGE) {
    return { best: fitByGps(fixes, measured, movingAtS), rivals: [] };
  }
  // A few fixes may agree by luck, so the likeliest spreads alone would promise too much.
  const spread = {
    noise: weighed(bySpread, ({ noise }) => noise).rms,
    wander: weighed(bySpread, ({ wander }) => Math.sqrt(wander)).mean ** 2,
  };
  const byDelay = tried({ ...rough, ...spread }, DELAYS);
  const close = near(likeliest(byDelay).tuning, FINE_DELAYS_S).tuning;
  const bySmoothing = SMOOTHINGS.map((each) => near({ ...close, ...each }, [-0.03, 0, 0.03]));
  const best = likeliest(bySmoothing);
  const doubted = (fits: SpeedFit[], key: 'delayS' | 'smoothingS'): Partial<Tuning> => ({
    [key]: best.tuning[key] + weighed(fits, (tuning) => tuning[key] - best.tuning[key]).rms,
  });
  return {
    best,
    rivals: tried(best.tuning, [doubted(byDelay, 'delayS'), doubted(bySmoothing, 'smoothingS')]),
  };
}
