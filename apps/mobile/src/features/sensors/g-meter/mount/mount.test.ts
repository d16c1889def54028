import { degreesBetween } from '@/core/signal/vector';
import { LEANING, simulateDrive } from '@/testing/drives';
import { DriveGauge } from '../drive/driveGauge';
import { Analyser } from '../events/events';
import { AccelerationLog } from '../gps/accelerationLog';
import { circumstancesOf, withMount } from '../recording/circumstances';
import { findLevel, findPush } from './findMount';
import { settled } from './mount';
import { mountFromGps } from './roadFit';

const FLAT = { fromS: 0, up: { x: 0, y: 0, z: 1 }, forward: { x: 0, y: 1, z: 0 } };
const tilted = (degrees) => [0, -Math.sin(degrees / 57.3), Math.cos(degrees / 57.3)];
const [REST, BRAKE] = [
  [0, 0, 1],
  [0, -0.8, 1],
];

/** Each pose is [seconds, [x, y, z]], reached over half a second. */
function rowsOf(poses, gain = 1) {
  const rows = [];
  for (const [index, [seconds, pose]] of poses.entries()) {
    const before = poses[index - 1]?.[1] ?? pose;
    for (let step = 0; step < seconds * 100; step++) {
      const eased = pose.map(
        (part, axis) => part + (before[axis] - part) * Math.max(0, 1 - step / 50),
      );
      rows.push([rows.length / 100, ...eased.map((part) => part * gain)]);
    }
  }
  return rows;
}

function logOf(rows) {
  const log = new AccelerationLog();
  log.addRows(rows.flat());
  return log;
}

function recorded(rows, mounts) {
  const analyser = new Analyser({ mounts });
  analyser.add(rows.flat());
  const { drive, events } = analyser.result();
  return { ...drive, kinds: events.map(({ kind }) => kind) };
}

function live(rows, mount) {
  const gauge = new DriveGauge({ cornerHz: 2, range: null }, mount);
  for (const [t, x, y, z] of rows) gauge.add({ t, now: t, g: { x, y, z }, rawAxis: 1 });
  return gauge.view(rows.length / 100);
}

test('lifting the phone to read it counts neither live nor in a recording, and driving on does', () => {
  const lifted = [
    [0.6, [0.9, -0.9, 1]],
    [3, tilted(60)],
    [0.6, [0, -1, 1]],
  ];
  const rows = rowsOf([[2, REST], [2, BRAKE], [2, REST], ...lifted, [2, REST], [2, [-0.5, 0, 1]]]);
  const peaks = { braking: 0.8, accelerating: 0, left: 0.5, right: 0 };
  const near = Object.fromEntries(
    Object.entries(peaks).map(([key, g]) => [key, expect.closeTo(g, 1.4)]),
  );
  expect(live(rows, FLAT).peaks).toEqual(near);
  expect(recorded(rows, [FLAT])).toMatchObject({ peaks: near, kinds: ['braking', 'cornering'] });
});

test('nor does a slight tilt in an unsteady hand, once parked', () => {
  const held = [20, 27, 20, 27, 20].map((degrees) => [0.7, tilted(degrees)]);
  expect(recorded(rowsOf([[4, REST], ...held]), [FLAT])).toMatchObject({
    peaks: { braking: expect.closeTo(0) },
    kinds: [],
  });
});

test.each([9, 13, 17])('nor does a brief tilt of %d°, though as small a push does', (degrees) => {
  const [, ahead] = tilted(degrees);
  const peaksOf = (pose) => {
    const rows = rowsOf([
      [4, REST],
      [1.5, pose],
      [4, REST],
    ]);
    return [live(rows, FLAT).peaks.braking, recorded(rows, [FLAT]).peaks.braking];
  };
  expect(Math.max(...peaksOf(tilted(degrees)))).toBeLessThan(0.05);
  expect(Math.min(...peaksOf([0, ahead, 1]))).toBeCloseTo(-ahead, 1);
});

test.each([1, 1.05, 0.96])(
  'a phone that reads %d g and sits 18° off has moved, but not one that brakes',
  (restG) => {
    const mount = { ...FLAT, restG };
    expect(live(rowsOf([[4, tilted(18)]], restG), mount)).toMatchObject({
      moved: true,
      peaks: { braking: 0 },
    });
    expect(live(rowsOf([[9, [0, -0.31, 1]]], restG), mount).moved).toBe(false);
  },
);

test.each([[{}], [{ up: [0, 0, 1], forward: [0, 1, 0] }]])(
  'a mount set while recording takes over from %j',
  (notes) => {
    const seated = [0, 0.8, 0.6];
    const rows = rowsOf([
      [8, seated],
      [2, [0, 0.5, 1]],
      [2, seated],
    ]);
    const guessed = withMount(notes, settled(LEANING, false), 6);
    expect(recorded(rows, circumstancesOf(withMount(guessed, LEANING, 11)).mounts)).toMatchObject({
      kinds: ['braking'],
      peaks: { braking: expect.closeTo(0.5, 1.4), accelerating: expect.closeTo(0, 1.4) },
    });
  },
);

test.each([0.45, 0.25])('a steady bend of %d g is not rest', (g) => {
  const log = logOf(
    rowsOf([
      [6, [g, 0, 1]],
      [5, REST],
      [4, [0, 0.3, 1]],
    ]),
  );
  expect(degreesBetween(findLevel(log, 15).up, FLAT.up)).toBeLessThan(1);
  expect(degreesBetween(findPush(log, FLAT.up, 8, 15).push, FLAT.forward)).toBeLessThan(1);
  expect(findLevel(logOf(rowsOf([[9, [0.45, 0, 1]]])), 9)).toBeNull();
});

test('GPS finds forward from a brake, and finds nothing at a constant speed', () => {
  const { rows, track } = simulateDrive(30, (t) => (t < 8 ? 3 : t > 22 && t < 26 ? -3 : 0), {
    delayS: 0.6,
  });
  const mount = mountFromGps(track.slice(12), logOf(rows));
  for (const axis of ['up', 'forward'])
    expect(degreesBetween(mount[axis], LEANING[axis])).toBeLessThan(1);
  expect(mountFromGps(track.slice(10, 20), logOf(rows))).toBeNull();
});
