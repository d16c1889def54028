import { speed } from '@/core/units';
import { simulateDrive } from '@/testing/drives';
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

test('the slope comes from altitudes, or else from the load', async () => {
  const uphill = simulateDrive(20, push, { slope: 0.05 });
  expect((await runsIn(TO_100, uphill)).runs[0].slope).toBeCloseTo(0.05);
  const track = uphill.track.map((fix) => ({ ...fix, altitude: -fix.latitude * 111_195 * 0.02 }));
  expect((await runsIn(TO_100, { ...uphill, track })).runs[0].slope).toBeCloseTo(-0.02);
});

test.each([
  ['vague fixes', (fix) => [{ ...fix, accuracy: 40 }]],
  ['lost fixes', (fix) => (fix.t > 8.5 && fix.t < 11.5 ? [] : [fix])],
  ['speeds that its positions belie', (fix) => [{ ...fix, speed: fix.speed * 0.8 }]],
])('gives no time from %s', async (_, spoil) => {
  const track = drive.track.flatMap(spoil);
  expect(await runsIn(TO_100, { ...drive, track })).toEqual({ runs: [], untimed: 1 });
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
    recent.addSample(now + 500, now, { x, y, z });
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
