import { speed } from '@/core/units';
import { METRES_A_DEGREE, simulateDrive } from '@/testing/drives';
import { AccelerationLog } from '../gps/accelerationLog';
import { RecentDrive } from '../gps/recentDrive';
import { findRuns } from './findRuns';
import { GOALS, speedGoal } from './goal';
import { LiveRun } from './liveRun';

const [TO_100, , , QUARTER, BRAKING] = GOALS;
/** A launch at 6 s with a change of gear, then a stop from 26 s. */
const push = (t, v) => (t < 6 || (t > 9 && t < 9.4) ? 0 : t < 26 ? 5 - v / 12 : -8);
const drive = simulateDrive(38, push, { delayS: 0.7 });
const first = (test) => drive.truth.find(test);
const northBy = (metres, fix) => ({ ...fix, latitude: fix.latitude + metres / METRES_A_DEGREE });

function runsIn(goal, { rows, track } = drive) {
  const log = new AccelerationLog();
  log.addRows(rows);
  return findRuns(goal, track, () => log);
}

test.each([
  [TO_100, ({ t }) => t === 6, (now) => now.speed >= 100 / 3.6],
  [QUARTER, ({ t }) => t === 6, ({ distance }) => distance >= 402.336],
  [speedGoal(80, 120, speed.kmh), (now) => now.speed >= 80 / 3.6, (now) => now.speed >= 120 / 3.6],
  [BRAKING, (now) => now.t > 26 && now.speed <= 100 / 3.6, (now) => now.t > 26 && now.speed === 0],
])('times %j through late fixes', async (goal, starts, ends) => {
  const [from, to] = [first(starts), first(ends)];
  expect((await runsIn(goal)).runs).toMatchObject([
    {
      atS: expect.closeTo(from.t, 1),
      timeS: expect.closeTo(to.t - from.t, 1),
      distanceM: expect.closeTo(to.distance - from.distance, -0.3),
      endSpeed: expect.closeTo(to.speed, 0.5),
    },
  ]);
});

test('the slope comes from altitudes, or without them or on a short run from the load', async () => {
  const uphill = simulateDrive(20, push, { slope: 0.05 });
  expect((await runsIn(TO_100, uphill)).runs[0].slope).toBeCloseTo(0.05);
  const track = uphill.track.map((fix) => ({
    ...fix,
    altitude: -fix.latitude * METRES_A_DEGREE * 0.02,
  }));
  expect((await runsIn(TO_100, { ...uphill, track })).runs[0].slope).toBeCloseTo(-0.02);
  const short = await runsIn(speedGoal(0, 30, speed.kmh), { ...uphill, track });
  expect(short.runs[0].slope).toBeCloseTo(0.05, 1.5);
});

test.each([
  ['vague fixes', (fix) => [{ ...fix, accuracy: 40 }]],
  ['lost fixes', (fix) => (fix.t > 8.5 && fix.t < 11.5 ? [] : [fix])],
  ['speeds that its positions belie', (fix) => [{ ...fix, speed: fix.speed * 0.8 }]],
  [
    'positions that stray from speeds which the accelerometer bears out',
    (fix) => [northBy(fix.speed && 5 * Math.sin(fix.t / 2), fix)],
  ],
])('gives no time from %s', async (_, spoil) => {
  const track = drive.track.flatMap(spoil);
  expect(await runsIn(TO_100, { ...drive, track })).toEqual({ runs: [], untimed: 1 });
});

let level = 0;
const smoothedSpeeds = drive.truth.map((now) => (level += (now.speed - level) / 60));

test.each([
  [
    'smoothed speeds that read as rest below a walk',
    (fix, at) => ({ ...fix, speed: [smoothedSpeeds[100 * at + 30], 0].find((v) => !v || v > 1.4) }),
  ],
  ['noise at rest', (fix, at) => ({ ...fix, speed: fix.speed || [0.35, 0.55, 0.3][at % 3] })],
  ['positions that only jitter', (fix, at) => northBy(at % 2, fix)],
  ['a log whose position never changes', (fix) => ({ ...fix, latitude: 1 })],
])('times a launch and a stop through %s', async (_, spoil) => {
  const spoilt = { ...drive, track: drive.track.map(spoil) };
  expect((await runsIn(TO_100, spoilt)).runs[0].timeS).toBeCloseTo(7.86, 1);
  expect((await runsIn(BRAKING, spoilt)).runs[0].timeS).toBeCloseTo(3.47, 1);
});

test('a body that rocks back after a stop does not lengthen it', async () => {
  let pitch = 0;
  const rows = drive.truth.flatMap(({ t, ahead }) => {
    pitch += (0.08 * ahead - pitch) / 20;
    return [t, 0, ahead + pitch, 1];
  });
  expect((await runsIn(BRAKING, { ...drive, rows })).runs[0].timeS).toBeCloseTo(3.47, 1);
});

test('a phone that was mounted just before still gives the time', async () => {
  const late = simulateDrive(24, (t, v) => push(t - 5, v), { delayS: 0.7 });
  const rows = late.rows.map((value, at) => (at < 4 * 600 ? [value, 0.7, 0, 0.7][at % 4] : value));
  expect((await runsIn(TO_100, { ...late, rows })).runs[0].timeS).toBeCloseTo(7.86, 1);
});

test('a run that was given up is none', async () => {
  const lifted = simulateDrive(30, (t) => (t < 3 ? 0 : t > 7 && t < 10 ? -2 : 3));
  expect(await runsIn(TO_100, lifted)).toEqual({ runs: [], untimed: 0 });
});

test('live, it arms at rest, starts before GPS knows, gives one result and arms again', () => {
  const [recent, run] = [new RecentDrive(), new LiveRun(TO_100)];
  const [phases, results, fixes] = [[], [], [...drive.track]];
  for (let at = 0; at < drive.rows.length; at += 4) {
    const [now, x, y, z] = drive.rows.slice(at, at + 4);
    // The first samples are delivered late, as while the screen opens.
    recent.addSample(now + 500, Math.max(now, 1.8), { x, y, z });
    if (fixes[0]?.t <= now) {
      recent.addFix(fixes[0]);
      run.addFix(fixes.shift());
    }
    results.push(run.takeResult(recent, now));
    const { phase } = run.stateAt(recent, now);
    if (phases.at(-1)?.[0] !== phase) phases.push([phase, Math.floor(now)]);
  }
  expect(phases).toEqual([
    ['waiting', 0],
    ['armed', 1],
    ['running', 6],
    ['finishing', 15],
    ['waiting', 17],
    ['armed', 33],
  ]);
  expect(results.filter(Boolean)).toMatchObject([{ timeS: expect.closeTo(7.86, 1) }]);
});
