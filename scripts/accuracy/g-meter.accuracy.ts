import { existsSync, readFileSync } from 'node:fs';
import * as v from 'valibot';
import { LowPass } from '@/core/signal/lowPass';
import { resample } from '@/core/signal/resample';
import type { VectorSample } from '@/core/signal/source';
import { statsOf } from '@/core/signal/stats';
import {
  across,
  cross,
  degreesBetween,
  direction,
  dot,
  magnitude,
  type Vector,
} from '@/core/signal/vector';
import { findColumn, numberField, openTable, readColumns } from '@/core/tables/table';
import { STANDARD_GRAVITY } from '@/core/units';
import type { CalibratedSample } from '@/features/sensors/g-meter/live/channel';
import {
  corrected,
  correctedAtRest,
  UNCORRECTED,
} from '@/features/sensors/g-meter/calibration/correction';
import { DriveGauge } from '@/features/sensors/g-meter/drive/driveGauge';
import { FlightGauge } from '@/features/sensors/g-meter/live/flightGauge';
import { LaunchFinder, levelledBy, Leveller } from '@/features/sensors/g-meter/mount/mount';
import {
  fitSixFaces,
  missingFaces,
  PoseCollector,
  residualOf,
} from '@/features/sensors/g-meter/calibration/sixFaces';
import { ON_A_TABLE, POSE, Steadiness } from '@/features/sensors/g-meter/calibration/steadiness';
import {
  isUpward,
  levelExcess,
  speedChangeIn,
} from '@/features/sensors/g-meter/recording/speedChange';
import { totalAt } from '@/features/sensors/g-meter/recording/traces';
import { Envelope } from '@/features/sensors/kit/recordings/store/envelope';
import { readAcceleration } from '@/features/sensors/kit/acceleration/readAcceleration';
import { analysisOf, fillEnvelopes, linesIn } from '../analyse/g-meter.analyse';
import { dataPath, openFileSource } from '../lib/fileSource';
import { seededNormal } from '../lib/seededNormal';
import { atMost, judge } from '../lib/targets';

const COUNTS_A_G = 2048;

const json = (file: string): unknown => JSON.parse(readFileSync(dataPath(file), 'utf8'));
const feltOf = ({ t, ...g }: VectorSample): CalibratedSample => ({ t, now: t, g, rawAxis: 0 });
const between = (samples: VectorSample[], from: number, to: number): VectorSample[] =>
  samples.filter(({ t }) => t >= from && t <= to);

async function imported(file: string): Promise<VectorSample[]> {
  const samples: VectorSample[] = [];
  await readAcceleration(await openTable(await openFileSource(dataPath(file))), (rows) => {
    for (let at = 0; at < rows.length; at += 4) {
      const [t = NaN, x = NaN, y = NaN, z = NaN] = rows.subarray(at, at + 4);
      samples.push({ t, x, y, z });
    }
  });
  return samples;
}

async function columnsOf(file: string, ...names: RegExp[]): Promise<number[][]> {
  const table = await openTable(await openFileSource(dataPath(file)));
  const found = names.flatMap((name) => findColumn(table, name) ?? []);
  return readColumns(
    table,
    found.map((column) => numberField(column)),
  );
}

/** For files that the app's import cannot time or scale. Rows that lack an axis are dropped. */
function samplesOf([times = [], ...axes]: number[][], perS: number, perG: number): VectorSample[] {
  return times.flatMap((time, row) => {
    const [x = NaN, y = NaN, z = NaN] = axes.map((values) => (values[row] ?? NaN) / perG);
    return Number.isNaN(x + y + z) ? [] : { t: time / perS, x, y, z };
  });
}

function firstFound(
  finder: { add: (sample: VectorSample) => Vector | null },
  samples: VectorSample[],
): Vector {
  for (const sample of samples) {
    const found = finder.add(sample);
    if (found) return found;
  }
  throw new Error(`${finder.constructor.name} found nothing.`);
}

function collected(samples: VectorSample[]): Vector[] {
  const poses = new PoseCollector();
  for (const sample of samples) poses.add(sample);
  return poses.means;
}

function sixFaces(name: string, samples: VectorSample[]): Vector {
  // Stillness is judged as the data's own notes define it.
  const steadiness = new Steadiness({ ...POSE, tolerance: 0.012 });
  const poses: { from: number; to: number; means: Vector[] }[] = [];
  for (const sample of samples) {
    const mean = steadiness.add(sample);
    if (!mean) continue;
    let pose = poses.at(-1);
    if (!pose || degreesBetween(mean, pose.means[0] ?? mean) > 5) {
      poses.push((pose = { from: sample.t - 2 * POSE.seconds, to: NaN, means: [] }));
    }
    pose.means.push(mean);
    pose.to = sample.t + POSE.seconds;
  }
  const still = poses.flatMap(({ means }) => means);
  const fit = fitSixFaces(collected(samples));
  const raw = residualOf(still, UNCORRECTED).toFixed(4);
  atMost(
    `${name}, ${still.length} still means (raw ${raw} g)`,
    residualOf(still, fit),
    0.002,
    'g RMS',
    4,
  );

  const leftOut = poses.flatMap(({ from, to, means }) => {
    const others = collected(samples.filter(({ t }) => t < from || t > to));
    return missingFaces(others).length > 0 ? [] : residualOf(means, fitSixFaces(others));
  });
  if (leftOut.length > 0) {
    atMost(
      `${name}, worst of ${leftOut.length} poses left out`,
      Math.max(...leftOut),
      0.003,
      'g',
      4,
    );
  }
  return fit.bias;
}

async function calibration(): Promise<void> {
  for (const phone of ['Nexus5_d1', 'iPhone5_d3']) {
    sixFaces(phone, await imported(`accel-rest-phones/${phone}_accelerometer.txt`));
  }
  // The file states no rate. Any near 100 Hz gives the same poses.
  const file = 'accel-six-position/annotated_session.csv';
  const axes = await columnsOf(file, /^acc x/, /^acc y/, /^acc z/);
  const rowNumbers = axes[0]?.map((_, row) => row) ?? [];
  const { x, y, z } = sixFaces('Six-position', samplesOf([rowNumbers, ...axes], 100, COUNTS_A_G));
  const published = v.parse(
    v.object({ b_a: v.array(v.number()) }),
    json('accel-six-position/example_cal.json'),
  );
  const errors = [x, y, z].map((bias, axis) =>
    Math.abs(bias * COUNTS_A_G - (published.b_a[axis] ?? NaN)),
  );
  atMost('Six-position, bias against the published', Math.max(...errors), 1, 'counts', 2);
}

async function drops(): Promise<void> {
  const Computed = v.record(v.string(), v.object({ low_g_s: v.optional(v.number()) }));
  for (const [file, truth] of Object.entries(
    v.parse(Computed, json('drop-free-fall/computed.json')),
  )) {
    const { events } = await analysisOf(dataPath('drop-free-fall', file));
    if (truth.low_g_s === undefined) {
      atMost(file, events.length, 0, 'events');
      continue;
    }
    const [flight] = events
      .filter(({ kind }) => kind === 'free-fall')
      .sort((a, b) => b.durationS - a.durationS);
    const ending = flight && events[events.indexOf(flight) + 1];
    const errorMs = Math.abs((flight?.durationS ?? NaN) - truth.low_g_s) * 1000;
    judge(
      file,
      `flight ${errorMs.toFixed(1)} ms off, then ${ending?.clipped ? 'a clipped' : 'an unclipped'} ${ending?.kind}`,
      '15 ms at most, then a clipped impact',
      errorMs <= 15 && ending?.kind === 'impact' && ending.clipped,
    );
  }
}

/** Rotations spread over all attitudes, the same at every run. */
function* attitudes(count: number): Generator<(a: Vector) => Vector> {
  const normal = seededNormal(20_270_106);
  const any = (): Vector => ({ x: normal(), y: normal(), z: normal() });
  for (let made = 0; made < count; made++) {
    const first = direction(any());
    const second = first && direction(across(any(), first));
    if (!first || !second) continue;
    yield (a) => ({ x: dot(a, first), y: dot(a, second), z: dot(a, cross(first, second)) });
  }
}

async function car(): Promise<void> {
  const file = 'car-comma2k19/IMU_accelerometer.csv';
  const drive = await imported(file);
  const [[origin = NaN] = []] = await columnsOf(file, /^t$/);
  const [times = [], speeds = []] = await columnsOf('car-comma2k19/CAN_speed.csv', /^t$/, /^speed/);
  const rateHz = 100;
  const start = (times[0] ?? NaN) - origin;
  const filter = new LowPass(1);
  const truth = resample(times, speeds, rateHz).map((speed, index, all) => {
    const gained = index > 0 ? speed - (all[index - 1] ?? NaN) : 0;
    return filter.next(index / rateHz, (gained * rateHz) / STANDARD_GRAVITY);
  });
  const end = drive.at(-1)?.t ?? NaN;

  const results = [...attitudes(10)].map((turn) => {
    const samples = drive.map((sample) => ({ t: sample.t, ...turn(sample) }));
    const { up } = levelledBy(firstFound(new Leveller(), between(samples, 44, 50)));
    const forward = firstFound(new LaunchFinder({ up }), between(samples, 0, 8));
    const gauge = new DriveGauge({ cornerHz: 1, range: null }, { up, forward });
    const errors = samples.flatMap((sample) => {
      gauge.add(feltOf(sample));
      const ahead = gauge.view(sample.t).trail.at(-1)?.ahead ?? NaN;
      const judged = sample.t >= 1 && sample.t <= end - 1;
      return judged ? ahead - (truth[Math.round((sample.t - start) * rateHz)] ?? NaN) : [];
    });
    return { rms: statsOf(errors).rms, angle: degreesBetween(forward, turn({ x: 1, y: 0, z: 0 })) };
  });
  const worst = (key: 'rms' | 'angle'): number => Math.max(...results.map((result) => result[key]));
  atMost(
    `Car, forward load in the worst of ${results.length} mounts`,
    worst('rms'),
    0.04,
    'g RMS',
    4,
  );
  atMost('Car, forward axis', worst('angle'), 10, 'degrees', 1);
}

async function lift(): Promise<void> {
  const columns = await columnsOf(
    'lift-ride/skyscrapper_up.csv',
    /time/,
    /^acc x/,
    /^acc y/,
    /^acc z/,
  );
  // The phone is put down before these seconds, and picked up after them.
  const raw = between(samplesOf(columns, 1000, STANDARD_GRAVITY), 4, 34.5);
  const correction = correctedAtRest(firstFound(new Steadiness(ON_A_TABLE), raw), UNCORRECTED);
  const ride = raw.map((sample) => ({ t: sample.t, ...corrected(sample, correction) }));
  const gauge = new FlightGauge(
    { cornerHz: 2, range: null },
    levelledBy(firstFound(new Leveller(), ride)).up,
  );

  const intervals: { sign: number; from: number; to: number }[] = [];
  for (const sample of ride) {
    const excess = gauge.add(feltOf(sample)) - 1;
    const sign = Math.abs(excess) > 0.04 ? Math.sign(excess) : 0;
    const interval = intervals.at(-1);
    if (interval?.sign === sign) interval.to = sample.t;
    else intervals.push({ sign, from: sample.t, to: sample.t });
  }
  const felt = intervals.filter(({ sign }) => sign !== 0);
  const { min, max } = gauge.view(0);
  const told = felt.map(
    ({ sign, from, to }) =>
      `${sign > 0 ? 'heavier' : 'lighter'} from ${from.toFixed(1)} to ${to.toFixed(1)} s`,
  );
  judge(
    'Lift going up',
    `${told.join(', ')}; tell-tales ${max.toFixed(3)} and ${min.toFixed(3)} g`,
    'heavier, then lighter',
    felt.map(({ sign }) => sign).join() === '1,-1',
  );
}

async function liftSpeed(): Promise<void> {
  const [file, answers] = [dataPath('lift-ride/skyscrapper_up.csv'), { 'time-unit': 'ms' }];
  const { rest, durationS, samples } = await analysisOf(file, answers);
  if (!rest) throw new Error('The lift is never at rest.');
  const [whole, range] = [
    { from: 0, to: durationS },
    { from: 4, to: 34.5 },
  ];
  const [total, excess] = [new Envelope(whole, samples), new Envelope(whole, samples)];
  await fillEnvelopes(
    file,
    answers,
    [{ value: totalAt }, { value: levelExcess(rest) }],
    [total, excess],
  );
  const found = speedChangeIn({ envelope: total, overview: total, range }, magnitude(rest));
  const largest = isUpward(found, excess, range) ? found.largest : NaN;
  atMost(
    `Lift’s top speed, ${largest.toFixed(2)} m/s against 4.01`,
    Math.abs(largest / 4.01 - 1) * 100,
    5,
    '%',
    1,
  );
}

/** The frequencies that the app lists for each axis of a whole file. */
async function listedIn(name: string, column?: string): Promise<number[]> {
  const [file, answers] = [
    dataPath('oscillation', name),
    { column, unit: 'm/s2', gravity: 'removed' },
  ];
  const { durationS, rateHz } = await analysisOf(file, answers);
  const lines = await linesIn(file, answers, { from: 0, to: durationS }, rateHz);
  return lines.map(({ hz }) => hz);
}

async function oscillation(): Promise<void> {
  const [swingHz = NaN] = await listedIn('swing-a.csv', '2');
  atMost(
    `Swing’s period, ${(1 / swingHz).toFixed(3)} s against 2.745`,
    Math.abs(0.364276 / swingHz - 1) * 100,
    0.5,
    '%',
    2,
  );
  const known = { 'washer-slow.csv': [5, 50], 'washer-fast.csv': [19.15, 57.45] };
  for (const [name, lines] of Object.entries(known)) {
    const listed = await listedIn(name);
    const errors = lines.map((hz) => Math.min(...listed.map((each) => Math.abs(each - hz))));
    atMost(`${name}, lines at ${lines.join(' and ')} Hz`, Math.max(...errors), 0.1, 'Hz', 3);
  }
}

async function main(): Promise<void> {
  if (!existsSync(dataPath())) return console.log('Skipped, since ../shared/data is absent.');
  for (const check of [calibration, drops, car, lift, liftSpeed, oscillation]) await check();
}

void main();
