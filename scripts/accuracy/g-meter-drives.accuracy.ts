import { existsSync, readFileSync } from 'node:fs';
import * as v from 'valibot';
import { statsOf } from '@/core/signal/stats';
import { speed } from '@/core/units';
import { AccelerationLog } from '@/features/sensors/g-meter/gps/accelerationLog';
import { pairsOf, type TrackFix } from '@/features/sensors/g-meter/gps/track';
import { lapsOf } from '@/features/sensors/g-meter/laps/lapTimer';
import { findRuns } from '@/features/sensors/g-meter/runs/findRuns';
import { GOALS, speedGoal } from '@/features/sensors/g-meter/runs/goal';
import { analysisOf } from '../analyse/g-meter.analyse';
import { dataPath } from '../lib/fileSource';
import { seededNormal } from '../lib/seededNormal';
import { atMost, judge } from '../lib/targets';
import { judgeInside, ninetyFifth } from './g-meter/errors';

const numbers = <Key extends string>(...keys: Key[]): v.GenericSchema<Record<Key, number>> =>
  v.object(v.entriesFromList(keys, v.number()));
const TruthSchema = v.object({
  gps_hz: v.number(),
  gate: numbers('lat', 'lon', 'heading_deg'),
  logger_lap_times_s: v.array(v.number()),
  computed_runs: v.array(numbers('from_kmh', 'to_kmh', 't_from', 't_to', 'time_s')),
});

interface Drive {
  truth: v.InferOutput<typeof TruthSchema>;
  track: TrackFix[];
  log: AccelerationLog;
  /** The file's first time, from which the app counts. */
  originS: number;
}

/** Errors in seconds, NaN where no time was given. */
interface Trial {
  error: number;
  uncertainty: number;
  byGpsAlone: number;
}

const PHONE = { delayS: 0.5, noise: 0.15 };
const normal = seededNormal(20_270_109);

async function driveIn(file: string): Promise<Drive> {
  const text = (name: string): string => readFileSync(dataPath('drive-laps', name), 'utf8');
  const truth = v.parse(v.record(v.string(), TruthSchema), JSON.parse(text('truth.json')))[file];
  if (!truth) throw new Error(`No truth for ${file}`);
  const log = new AccelerationLog();
  const { track } = await analysisOf(dataPath('drive-laps', file), {}, log);
  return { truth, track, log, originS: parseFloat(text(file).split('\n', 2)[1] ?? '') };
}

const atOneHertz = ({ track, truth: { gps_hz: hz } }: Drive): TrackFix[][] =>
  Array.from({ length: hz }, (_, offset) => track.filter((_, index) => index % hz === offset));

function judgeLaps(name: string, drive: Drive, withinS: number): void {
  const { gate, logger_lap_times_s: times } = drive.truth;
  const found = atOneHertz(drive).map((track) =>
    lapsOf(track, { latitude: gate.lat, longitude: gate.lon, heading: gate.heading_deg }),
  );
  const miscounted = found.filter(({ length }) => length !== times.length).length;
  const worst = Math.max(
    ...found.flatMap((laps) => laps.map(({ timeS }, lap) => Math.abs(timeS - (times[lap] ?? NaN)))),
  );
  judge(
    `${name}, ${times.length} laps at each of ${found.length} offsets`,
    `${worst.toFixed(3)} s at worst, ${miscounted} miscounted`,
    `${withinS} s, none`,
    worst <= withinS && miscounted === 0,
  );
}

/** When straight lines between the fixes pass a speed, nearest to a time. */
function passingByGps(track: TrackFix[], kmh: number, nearS: number): number {
  const mark = speed.kmh.toBase(kmh);
  const [nearest = NaN] = pairsOf(track)
    .filter(([from, to]) => from.speed < mark !== to.speed < mark)
    .map(([from, to]) => from.t + ((to.t - from.t) * (mark - from.speed)) / (to.speed - from.speed))
    .sort((a, b) => Math.abs(a - nearS) - Math.abs(b - nearS));
  return nearest;
}

/** Each known run at each offset, with fixes as late and as noisy as a phone's. */
async function trialsOf(drive: Drive): Promise<Trial[]> {
  const trials: Trial[] = [];
  for (const { from_kmh, to_kmh, t_from, t_to, time_s } of drive.truth.computed_runs) {
    const [from, to] = [t_from - drive.originS, t_to - drive.originS];
    for (const sharp of atOneHertz(drive)) {
      const track = sharp
        .filter(({ t }) => t > from - 20 && t < to + 5)
        .map((fix) => ({
          ...fix,
          t: fix.t + PHONE.delayS,
          speed: Math.abs(fix.speed + PHONE.noise * normal()),
        }));
      const { runs } = await findRuns(
        speedGoal(from_kmh, to_kmh, speed.kmh),
        track,
        () => drive.log,
      );
      const run = runs.find(({ atS }) => Math.abs(atS - from) < 3);
      trials.push({
        error: Math.abs((run?.timeS ?? NaN) - time_s),
        uncertainty: run?.uncertaintyS ?? NaN,
        byGpsAlone: Math.abs(
          passingByGps(track, to_kmh, to + PHONE.delayS) -
            passingByGps(track, from_kmh, from + PHONE.delayS) -
            time_s,
        ),
      });
    }
  }
  return trials;
}

function judgeCars(trials: Trial[]): void {
  const alone = ninetyFifth(trials.map(({ byGpsAlone }) => byGpsAlone)).toFixed(2);
  atMost(
    `Cars, 95% of ${trials.length} runs (GPS alone ${alone} s)`,
    ninetyFifth(trials.map(({ error }) => error)),
    0.15,
    's',
    3,
  );
  judgeInside(
    'Cars, truth',
    trials.map(({ error, uncertainty }) => error <= uncertainty),
  );
}

async function judgeBadReception({ track, log }: Drive): Promise<void> {
  const speeds = Array.from({ length: 33 }, (_, step) => 5 * step);
  const pairs = speeds.flatMap((from) =>
    speeds.filter((to) => to !== from).map((to) => speedGoal(from, to, speed.kmh)),
  );
  let [timed, refused] = [0, 0];
  for (const goal of [...GOALS, ...pairs]) {
    const { runs, untimed } = await findRuns(goal, track, () => log);
    [timed, refused] = [timed + runs.length, refused + untimed];
  }
  atMost(`Bad reception, of ${timed + refused} runs`, timed, 0, 'timed');
}

async function main(): Promise<void> {
  if (!existsSync(dataPath())) return console.log('Skipped, since ../shared/data is absent.');
  const cars = [await driveIn('car-hockenheim-a.csv'), await driveIn('car-hockenheim-b.csv')];
  const [kart, model] = [await driveIn('kart-orlando.csv'), await driveIn('model-car.csv')];
  cars.forEach((car, index) => judgeLaps(`Car ${index + 1}`, car, 0.15));
  judgeLaps('Kart', kart, 0.15);
  judgeLaps('Model car', model, 0.25);

  const trials: Trial[] = [];
  for (const car of cars) trials.push(...(await trialsOf(car)));
  judgeCars(trials);
  const ofKart = await trialsOf(kart);
  const rms = (key: keyof Trial): number => statsOf(ofKart.map((trial) => trial[key])).rms;
  atMost(
    'Kart’s run, against GPS alone',
    rms('error'),
    Number(rms('byGpsAlone').toFixed(3)),
    's RMS',
    3,
  );
  const ofModel = (await trialsOf(model)).filter(({ error }) => error >= 0);
  atMost(
    `Model car’s run of 1 s, timed at ${ofModel.length} offsets`,
    ofModel.filter(({ error, uncertainty }) => error > uncertainty).length,
    0,
    'wrong',
  );
  await judgeBadReception(await driveIn('car-phone-gps.csv'));
}

void main();
