import { stepsOf } from '@/core/signal/stats';
import { speed } from '@/core/units';
import { lapsOf } from '@/features/sensors/g-meter/laps/lapTimer';
import { findRuns } from '@/features/sensors/g-meter/runs/findRuns';
import { GOALS, isBraking, speedGoal, type Goal } from '@/features/sensors/g-meter/runs/goal';
import type { Run } from '@/features/sensors/g-meter/runs/timeRun';
import { STEPS_A_SECOND, type Moment } from '@/testing/drives';
import { atMost } from '../lib/targets';
import { anyLaps, anyLaunchAndStop } from './g-meter/cars';
import { between } from './g-meter/chance';
import { judgeInside, ninetyFifth } from './g-meter/errors';
import { anyAccelerometer, fixesOf, RECEIVERS, type Receiver } from './g-meter/phones';

const [LAUNCHES, CIRCUITS] = [100, 30];
const WRONG_LAP_S = 5;
const TRIED = [
  ...GOALS.filter(({ name }) => !name.endsWith('mph')),
  speedGoal(0, 30, speed.kmh),
  speedGoal(80, 120, speed.kmh),
  speedGoal(110, 50, speed.kmh),
];

interface Trial {
  goal: Goal;
  truth: Record<'timeS' | 'distanceM' | 'slope', number>;
  runs: Run[];
}

/** The moment at which a rising measure passes zero. */
function passing(truth: Moment[], measure: (moment: Moment) => number): Moment | undefined {
  const at = truth.findIndex((moment) => measure(moment) > 0);
  const [before, after] = [truth[at - 1], truth[at]];
  if (!before || !after) return undefined;
  const share = measure(before) / (measure(before) - measure(after));
  const mixed = (key: keyof Moment): number => before[key] + share * (after[key] - before[key]);
  return { ...before, t: mixed('t'), distance: mixed('distance') };
}

function trueRun(truth: Moment[], goal: Goal): Trial['truth'] | undefined {
  const fastest = truth.reduce((a, b) => (b.speed > a.speed ? b : a));
  const [part, sign] = isBraking(goal) ? [truth.slice(truth.indexOf(fastest)), -1] : [truth, 1];
  const atSpeed = (mark: number): Moment | undefined =>
    passing(part, (now) => sign * (now.speed - (mark || 1e-9)));
  const from = atSpeed(goal.from);
  const to =
    'to' in goal ? atSpeed(goal.to) : passing(part, (now) => now.distance - goal.distanceM);
  if (!from || !to) return undefined;
  const distanceM = to.distance - from.distance;
  return { timeS: to.t - from.t, distanceM, slope: (to.altitude - from.altitude) / distanceM };
}

async function trialsWith(receiver: () => Receiver): Promise<Trial[]> {
  const trials: Trial[] = [];
  for (let drive = 0; drive < LAUNCHES; drive++) {
    const moments = anyLaunchAndStop();
    const [track, log] = [fixesOf(moments, receiver()), anyAccelerometer(moments)];
    for (const goal of TRIED) {
      const truth = trueRun(moments, goal);
      if (truth) trials.push({ goal, truth, ...(await findRuns(goal, track, () => log)) });
    }
  }
  return trials;
}

async function judgeRuns(name: string, receiver: () => Receiver): Promise<void> {
  const trials = await trialsWith(receiver);
  const errorOf = ({ truth, runs: [run] }: Trial, key: keyof Trial['truth']): number =>
    Math.abs((run?.[key] ?? NaN) - truth[key]);
  const errors = trials.map((trial) => errorOf(trial, 'timeS'));
  const timed = errors.filter((error) => error >= 0);
  const worst = Math.max(...timed).toFixed(2);
  atMost(
    `${name}, 95% of ${trials.length} runs (${timed.length} timed, ${worst} s at worst)`,
    ninetyFifth(errors),
    0.15,
    's',
    3,
  );
  judgeInside(
    `${name}, true time`,
    trials.flatMap((trial) => trial.runs.map((run) => errorOf(trial, 'timeS') <= run.uncertaintyS)),
  );
  judgeInside(
    `${name}, true braking distance`,
    trials
      .filter(({ goal }) => isBraking(goal))
      .flatMap((trial) => trial.runs.map((run) => errorOf(trial, 'distanceM') <= run.uncertaintyM)),
  );
  const slopes = trials.map((trial) => errorOf(trial, 'slope')).filter((error) => error >= 0);
  console.log(
    `     95% of ${slopes.length} slopes: ${(100 * ninetyFifth(slopes)).toFixed(1)} points`,
  );
}

/** The error of each lap found on one circuit, and how many were driven. */
function lapErrorsWith(receiver: Receiver): { errors: number[]; driven: number } {
  const { truth, lengthM } = anyLaps();
  // Away from the start, which would begin a lap of its own.
  const lineM = between(0.05, 0.95) * lengthM;
  // A crossing counts only with time for a fix after it.
  const crossings = Array.from(
    { length: ((truth.at(-3 * STEPS_A_SECOND)?.distance ?? 0) - lineM) / lengthM + 2 },
    (_, lap) => passing(truth, ({ distance }) => distance - lineM - lap * lengthM),
  );
  const [line] = crossings;
  const times = crossings.map((crossing) => crossing?.t ?? NaN);
  const laps = line ? lapsOf(fixesOf(truth, receiver), { ...line, heading: line.bearing }) : [];
  const driven = crossings.length - 2;
  const errors = laps.flatMap(({ atS, timeS }) => {
    const lap = times.findIndex((t) => Math.abs(t - atS) < WRONG_LAP_S);
    return lap < driven ? Math.abs(timeS - (stepsOf(times)[lap] ?? Infinity)) : [];
  });
  return { errors, driven };
}

function judgeLaps(name: string, receiver: () => Receiver, withinS?: number): void {
  const circuits = Array.from({ length: CIRCUITS }, () => lapErrorsWith(receiver()));
  const errors = circuits.flatMap((circuit) => circuit.errors);
  const driven = circuits.reduce((sum, circuit) => sum + circuit.driven, 0);
  const invented = errors.filter((error) => error > WRONG_LAP_S).length;
  atMost(`${name}, ${errors.length} of ${driven} laps timed`, invented, 0, 'invented');
  if (withinS) atMost(`${name}, 95% of laps`, ninetyFifth(errors), withinS, 's', 3);
}

async function main(): Promise<void> {
  await judgeRuns('Open sky', RECEIVERS.openSky);
  await judgeRuns('Smoothed speeds', RECEIVERS.smoothing);
  const poor = await trialsWith(RECEIVERS.poor);
  atMost(
    `Poor reception, of ${poor.length} runs`,
    poor.flatMap(({ runs }) => runs).length,
    0,
    'timed',
  );
  judgeLaps('Open sky', RECEIVERS.openSky, 0.15);
  judgeLaps('Smoothed speeds', RECEIVERS.smoothing, 0.15);
  judgeLaps('Poor reception', RECEIVERS.poor);
}

void main();
