import { METRES_A_DEGREE, simulateDrive } from '@/testing/drives';
import { compareLaps } from './compareLaps';
import { lapsOf } from './lapTimer';
import { LiveLaps } from './liveLaps';
import { gateOf, lineAt } from './startLine';

/** A circuit of 500 m: 20 m/s from 8 s, then 25 m/s from 61 s. */
const push = (t) => ((t >= 4 && t < 8) || (t >= 60 && t < 61) ? 5 : 0);
const { track } = simulateDrive(125, push, { radius: 250 / Math.PI });
const standing = lineAt(track[1], track[0]);
const gate = gateOf(standing, track);
const times = (laps) => laps.map(({ timeS }) => Number(timeS.toFixed(1)));

test('a line set while standing takes its heading from the first pass, live as in a recording', () => {
  const live = new LiveLaps(standing);
  const completed = track.filter((_, at) => live.follow(track.slice(0, at + 1)));
  expect([standing.heading, completed.length]).toEqual([undefined, 5]);
  expect(times(live.timer.laps).slice(1)).toEqual([25, 20.9, 20, 20]);
  expect(lapsOf(track, gate)).toEqual(live.timer.laps);
});

test('the far side of the circuit, the other way round and a parked car make no lap', () => {
  expect(lapsOf(track, { ...gate, heading: 180 })).toEqual([]);
  const wandering = track.map(({ t }) => ({
    ...track[0],
    t,
    latitude: 0.01 + Math.sin(t) / 30_000,
  }));
  expect(lapsOf(wandering, gate)).toEqual([]);
});

test.each([
  ['lost', () => []],
  ['vague', (fix) => [{ ...fix, accuracy: 40 }]],
  ['stray', (fix) => [{ ...fix, longitude: fix.longitude - 20 / METRES_A_DEGREE }]],
])('with %s fixes at the line, two laps do not pass for one', (_, spoil) => {
  const spoilt = track.flatMap((fix) => (fix.t > 75 && fix.t < 79 ? spoil(fix) : [fix]));
  expect(times(lapsOf(spoilt, gate)).slice(1)).toEqual([25, 20]);
});

test('two laps are compared at the same places', () => {
  const [, slow, , quick] = lapsOf(track, gate);
  const { distances, speeds, gaps } = compareLaps(track, quick, slow);
  const half = distances.findIndex((metres) => metres >= distances.at(-1) / 2);
  expect(distances.at(-1)).toBeCloseTo(500, -1);
  expect([speeds[0][half], speeds[1][half], gaps[half], gaps.at(-1)]).toEqual(
    [25, 20, 2.5, 5].map((value) => expect.closeTo(value, 1)),
  );
});
