import type { SpectralPeak } from '@/core/signal/spectrum';
import type { Answers } from '@/core/tables/questions';
import { openTable, type RowSink } from '@/core/tables/table';
import { speed } from '@/core/units';
import { Analyser, type Analysis } from '@/features/sensors/g-meter/events/events';
import { AccelerationLog } from '@/features/sensors/g-meter/gps/accelerationLog';
import { hasPlace, trackOf, type TrackFix } from '@/features/sensors/g-meter/gps/track';
import { lapsOf, type Gate } from '@/features/sensors/g-meter/laps/lapTimer';
import { circumstancesOf } from '@/features/sensors/g-meter/recording/circumstances';
import { importDrive } from '@/features/sensors/g-meter/recording/importDrive';
import { PHONE_AXES } from '@/features/sensors/g-meter/recording/traces';
import { findRuns } from '@/features/sensors/g-meter/runs/findRuns';
import { speedGoal, type Goal } from '@/features/sensors/g-meter/runs/goal';
import { ACCELERATION_IN_ZIP } from '@/features/sensors/kit/acceleration/readAcceleration';
import {
  detailFor,
  frequenciesOf,
  pointsFor,
} from '@/features/sensors/kit/recordings/analysis/frequencies';
import type { Trace } from '@/features/sensors/kit/recordings/kind';
import { Envelope } from '@/features/sensors/kit/recordings/store/envelope';
import type { TimeSpan } from '@/features/sensors/kit/recordings/store/rows';
import { openFileSource } from '../lib/fileSource';

export const FLAGS = { gate: 'LAT,LON,HEADING', run: 'FROM-TO', range: 'FROM-TO' };

type Flags = Answers & Partial<typeof FLAGS>;

const rounded = (value: number, digits: number): number => Number(value.toFixed(digits));

async function read(
  filePath: string,
  answers: Answers | undefined,
  sink: RowSink,
): ReturnType<typeof importDrive> {
  return importDrive(
    await openTable(await openFileSource(filePath), { zipped: ACCELERATION_IN_ZIP, answers }),
    sink,
  );
}

export async function analysisOf(
  filePath: string,
  answers?: Answers,
  log?: AccelerationLog,
): Promise<Analysis & { track: TrackFix[] }> {
  let analyser = new Analyser();
  const { notes, fixRows } = await read(filePath, answers, (rows) => {
    analyser.add(rows);
    log?.addRows(rows);
  });
  // Only the end of a file shows that it lacks gravity, and so has no free falls.
  if (!circumstancesOf(notes).hasGravity) {
    analyser = new Analyser({ hasGravity: false });
    await read(filePath, answers, (rows) => analyser.add(rows));
  }
  return { ...analyser.result(), track: trackOf(fixRows) };
}

/** Fills each trace's envelope, where it has one, in one pass. */
export async function fillEnvelopes(
  filePath: string,
  answers: Answers,
  traces: Pick<Trace, 'value'>[],
  envelopes: (Envelope | undefined)[],
): Promise<void> {
  if (!envelopes.some(Boolean)) return;
  await read(filePath, answers, (rows) =>
    traces.forEach(({ value }, at) => envelopes[at]?.add(rows, { stride: 4, holds: false, value })),
  );
}

/** The lines that the app lists for each axis over a range. */
export async function linesIn(
  filePath: string,
  answers: Answers,
  range: TimeSpan,
  rateHz: number,
): Promise<SpectralPeak[]> {
  const samples = (range.to - range.from) * rateHz;
  const axes = PHONE_AXES.map(() => new Envelope(range, pointsFor(samples)));
  await fillEnvelopes(filePath, answers, PHONE_AXES, axes);
  const details = axes
    .map((axis) => detailFor(axis, samples))
    .map((part) => part && new Envelope(part.span, part.slices));
  await fillEnvelopes(filePath, answers, PHONE_AXES, details);
  return axes.flatMap((axis, at) => frequenciesOf(axis, details[at]).lines);
}

/** Of the strongest line on any axis. The total would halve the period of a sideways swing. */
async function periodIn(
  filePath: string,
  answers: Answers,
  { from, to }: TimeSpan,
  { durationS, rateHz }: Analysis,
): Promise<number | null> {
  if (from >= durationS)
    throw new Error(
      `--range counts from the first sample, and this file lasts ${rounded(durationS, 3)} s.`,
    );
  const lines = await linesIn(filePath, answers, { from, to: Math.min(to, durationS) }, rateHz);
  const [strongest] = lines.sort((a, b) => b.amplitude - a.amplitude);
  return strongest ? rounded(1 / strongest.hz, 6) : null;
}

function numbersIn(text: string, separator: string, count: number): number[] {
  const numbers = text.split(separator).map((part) => (part.trim() ? Number(part) : NaN));
  return numbers.length === count && numbers.every(Number.isFinite) ? numbers : [];
}

function gateFrom(text: string): Gate {
  const [latitude = NaN, longitude = NaN, heading = NaN] = numbersIn(text, ',', 3);
  if (Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180)
    return { latitude, longitude, heading };
  throw new Error(
    '--gate takes a latitude, a longitude and a heading in degrees, such as 49.3278,8.5658,334.',
  );
}

function goalFrom(text: string): Goal {
  const [from = 0, to = 0] = numbersIn(text, '-', 2);
  if (from !== to) return speedGoal(from, to, speed.kmh);
  throw new Error('--run takes two different speeds in km/h, such as 0-100 or 100-0.');
}

function rangeFrom(text: string): TimeSpan {
  const [from = 0, to = 0] = numbersIn(text, '-', 2);
  if (from < to) return { from, to };
  throw new Error('--range takes an earlier and a later time in seconds, such as 2-12.5.');
}

function lapsIn(track: TrackFix[], gate: Gate): unknown {
  if (!track.some(hasPlace)) throw new Error('--gate needs columns of latitude and longitude.');
  return lapsOf(track, gate).map(({ atS, timeS }) => ({
    atS: rounded(atS, 3),
    timeS: rounded(timeS, 3),
  }));
}

async function runsIn(track: TrackFix[], goal: Goal, log: AccelerationLog): Promise<object> {
  if (!track.some((fix) => fix.speed >= 0))
    throw new Error('--run needs a column of speed from GPS.');
  const { runs, untimed } = await findRuns(goal, track, () => log);
  return {
    runs: runs.map(({ atS, timeS, distanceM, uncertaintyS }) => ({
      atS: rounded(atS, 3),
      timeS: rounded(timeS, 3),
      distanceM: rounded(distanceM, 1),
      uncertaintyS: rounded(uncertaintyS, 3),
    })),
    untimedRuns: untimed,
  };
}

export default async function analyse(filePath: string, flags: Flags): Promise<unknown> {
  const gate = flags.gate === undefined ? undefined : gateFrom(flags.gate);
  const goal = flags.run === undefined ? undefined : goalFrom(flags.run);
  const range = flags.range === undefined ? undefined : rangeFrom(flags.range);
  // Only laps and runs depend on the speed's unit, so nothing else asks for it.
  const answers = gate || goal ? flags : { 'speed-unit': 'm/s', ...flags };
  const log = goal && new AccelerationLog();
  const analysis = await analysisOf(filePath, answers, log);
  const { samples, durationS, rateHz, peakG, clipped, events, track } = analysis;
  return {
    samples,
    durationS: rounded(durationS, 6),
    rateHz: rounded(rateHz, 3),
    peakG: rounded(peakG, 4),
    clipped,
    events: events.map((event) => ({
      kind: event.kind,
      atS: rounded(event.atS, 4),
      durationS: rounded(event.durationS, 4),
    })),
    ...(gate && { laps: lapsIn(track, gate) }),
    ...(log && (await runsIn(track, goal, log))),
    ...(range && { periodS: await periodIn(filePath, answers, range, analysis) }),
  };
}
