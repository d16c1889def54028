import { add, degreesBetween, scale } from '@/core/signal/vector';
import { Alarm } from './alarm';
import { clipLevel, largestAxis } from '../events/clipping';
import { DriveGauge } from '../drive/driveGauge';
import { FlightGauge } from './flightGauge';
import { EDGES, forwardFromEdge, LaunchFinder, Leveller } from '../mount/mount';
import { TotalGauge } from './totalGauge';

const RAW = { cornerHz: Infinity, range: null };
const MOUNT = { up: { x: 0, y: 0.8, z: 0.6 }, forward: { x: 0, y: 0.6, z: -0.8 } };
const inCar = (ahead, right) =>
  add(add(MOUNT.up, scale(MOUNT.forward, ahead)), { x: right, y: 0, z: 0 });
const flat = (z) => ({ x: 0, y: 0, z });

let now = 0;
function during(seconds, g, take) {
  const results = [];
  for (let n = 0; n < seconds * 100; n++) {
    now += 0.01;
    results.push(take(now, typeof g === 'function' ? g(n / 100) : g));
  }
  return results.find(Boolean);
}
const feed = (gauge, seconds, g) =>
  during(seconds, g, (t, value) => gauge.add({ t, now, g: value, rawAxis: largestAxis(value) }));
const find = (finder, seconds, g) => during(seconds, g, (t, value) => finder.add({ t, ...value }));

test('a corner of a minute is still a corner', () => {
  const gauge = new DriveGauge({ ...RAW, cornerHz: 2 }, MOUNT);
  feed(gauge, 60, inCar(0, -0.45));
  const { sample, peaks, moved } = gauge.view(now);
  expect([sample.value, peaks.left, peaks.right]).toEqual([
    expect.closeTo(0.45),
    expect.closeTo(0.45),
    0,
  ]);
  expect(moved).toBe(false);
});

test('an engine’s shaking leaves no filtered peak, at the start or after a pause', () => {
  const gauge = new DriveGauge({ ...RAW, cornerHz: 2 }, MOUNT);
  const idling = (t) => inCar(0.4 * Math.cos(170 * t), 0);
  feed(gauge, 2, idling);
  now += 30;
  feed(gauge, 2, idling);
  expect(gauge.view(now).max).toBeLessThan(0.03);
});

test('Flight notices a phone laid down another way, but not inverted flight', () => {
  const gauge = new FlightGauge(RAW, flat(1));
  const movedAfter = (g) => (feed(gauge, 5, g), gauge.view(now).moved);
  expect([flat(2), MOUNT.up, flat(-1), flat(1)].map(movedAfter)).toEqual([
    false,
    true,
    false,
    false,
  ]);
});

test('each axis keeps its extremes until a reset', () => {
  const gauge = new TotalGauge(RAW, true);
  for (const g of [{ x: -3, y: 0.5, z: 0 }, flat(1)]) feed(gauge, 0.01, g);
  expect(gauge.view(now)).toMatchObject({
    lowest: { x: -3, y: 0, z: 0 },
    highest: { x: 0, y: 0.5, z: 1 },
  });
  gauge.reset(now);
  feed(gauge, 0.01, flat(1));
  expect(gauge.view(now).lowest).toEqual(flat(1));
});

test('levelling ignores an engine, and a launch must be straight', () => {
  const leveller = new Leveller();
  expect(find(leveller, 5, (t) => inCar(0.3 * Math.sin(3 * t), 0))).toBeUndefined();
  const up = find(leveller, 5, (t) => inCar(0.2 * Math.sin(170 * t), 0));
  expect(degreesBetween(up, MOUNT.up)).toBeLessThan(1.5);

  const launch = new LaunchFinder(MOUNT);
  expect(find(launch, 8, (t) => inCar(0.15 * Math.cos(t), 0.15 * Math.sin(t)))).toBeUndefined();
  find(launch, 3, inCar(0, 0));
  const withGearChange = (t) => inCar(t > 1.5 && t < 2.5 ? 0 : 0.2, 0);
  expect(degreesBetween(find(launch, 4.5, withGearChange), MOUNT.forward)).toBeLessThan(1);
});

test('an edge that points up cannot be forward', () => {
  const usable = EDGES.filter((edge) => forwardFromEdge(edge, flat(1))).map(({ label }) => label);
  expect(usable).toEqual(['Top edge', 'Bottom edge', 'Left edge', 'Right edge']);
});

test('tell-tales reset to the present load', () => {
  const gauge = new FlightGauge(RAW, flat(1));
  for (const load of [4.5, -1.5, 1.8]) feed(gauge, 1, flat(load));
  expect(gauge.view(now)).toMatchObject({ min: -1.5, max: 4.5 });
  gauge.reset(now);
  expect(gauge.view(now)).toMatchObject({ min: 1.8, max: 1.8 });
});

test('only the real limit marks a peak as clipped', () => {
  expect([clipLevel(3.99, 4), clipLevel(4, 16), clipLevel(7.95, 4), clipLevel(9)]).toEqual([
    3.96,
    Infinity,
    7.92,
    Infinity,
  ]);
  const gauge = new TotalGauge(RAW, true);
  for (const load of [2, 5, 1]) feed(gauge, 0.1, flat(load));
  expect(gauge.view(now).clipped).toBe(false);
  for (const load of [-16, 1]) feed(gauge, 0.1, flat(load));
  expect(gauge.view(now)).toMatchObject({ clipped: true, clipping: false, max: 16 });
});

test('without gravity, a turned phone reads 0 and a rising one its push, despite a biased gyroscope', () => {
  const gauge = new TotalGauge(RAW, false);
  const turn = (seconds, rate, g) =>
    during(seconds, g, (t, value) => {
      gauge.gravity.turn({ t, x: rate + 0.02, y: 0, z: 0 });
      gauge.add({ t, now, g: value, rawAxis: 1 });
    });
  turn(15, 0, flat(1));
  gauge.reset(now);
  turn(1, Math.PI / 2, (t) => ({
    x: 0,
    y: Math.sin((t * Math.PI) / 2),
    z: Math.cos((t * Math.PI) / 2),
  }));
  expect(gauge.view(now).max).toBeLessThan(0.03);
  turn(10, 0, { x: 0, y: 1.1, z: 0 });
  expect(gauge.view(now).sample.value).toBeCloseTo(0.1);
});

test('the alarm sounds for one sample, and repeats at its own pace', () => {
  const sound = jest.fn();
  const alarm = new Alarm(sound);
  alarm.trip(now);
  expect([sound.mock.calls.length, alarm.isOn(now + 1), alarm.isOn(now + 2)]).toEqual([
    1,
    true,
    false,
  ]);
  during(2, null, (t) => alarm.trip(t));
  expect(sound).toHaveBeenCalledTimes(4);
});

test('a still phone gives a mean finer than its noise, until it moves', () => {
  const gauge = new TotalGauge(RAW, true);
  feed(gauge, 3, (t) => flat(1.003 + 0.01 * Math.sin(t * 170)));
  expect(gauge.view(now).steady).toBeCloseTo(1.003, 3);
  feed(gauge, 0.2, flat(1.3));
  expect(gauge.view(now).steady).toBeUndefined();
});
